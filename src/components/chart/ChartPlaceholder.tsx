import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TYPOGRAPHY } from '../../theme';
import AppText from '../AppText';
import LoadingState from '../states/LoadingState';
import { DEFAULT_PLOT_HEIGHT } from './chartGeometry';

interface ChartPlaceholderProps {
  isLoading: boolean;
}

/** Has the size of a LineChart whose data is loading or has failed to load. */
const ChartPlaceholder: FC<ChartPlaceholderProps> = ({ isLoading }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.placeholder}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('chart.unavailable')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    justifyContent: 'center',
    minHeight: DEFAULT_PLOT_HEIGHT + TYPOGRAPHY.footnote.lineHeight,
  },
});

export default ChartPlaceholder;
