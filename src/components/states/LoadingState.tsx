import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useColors } from '../../theme';

const LoadingState: FC = () => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});

export default LoadingState;
