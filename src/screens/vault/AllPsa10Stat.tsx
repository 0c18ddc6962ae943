import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';

interface AllPsa10StatProps {
  /** Null on the free plan. */
  amountEur: string | null;
}

const AllPsa10Stat: FC<AllPsa10StatProps> = ({ amountEur }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();

  const handlePress = (): void =>
    amountEur
      ? navigation.navigate('AllPsa10')
      : navigation.navigate('Paywall', { reason: 'insights' });

  return (
    <Touchable onPress={handlePress} style={styles.stat}>
      <AppText variant="caption" color="textSecondary">
        {t('vault.allPsa10.title')}
      </AppText>
      <View style={styles.value}>
        {!amountEur && <Icon name="lock-outline" size={16} color="primary" />}
        <AppText variant="bodyStrong" color="primary">
          {amountEur ? formatter.formatEuros(amountEur) : t('vault.pro')}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '28%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default AllPsa10Stat;
