import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Surface from '../../components/Surface';
import { summarizeStack } from '../../domain/scanStack';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPriceAmount } from '../../i18n/priceLabels';
import { useAppSelector } from '../../store/hooks';
import { selectHasStalePrices } from '../../store/stackPriceThunks';
import { SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';

interface StackTotalProps {
  entries: StackEntry[];
}

const StackTotal: FC<StackTotalProps> = ({ entries }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cardCount, unpricedCount, total } = summarizeStack(entries);
  const hasStalePrices = useAppSelector(selectHasStalePrices);
  const unidentifiedCount = entries.length - cardCount;
  return (
    <Surface style={styles.surface}>
      <AppText variant="caption" color="textSecondary">
        {t('scan.cardCount', { count: cardCount })}
      </AppText>
      <AppText variant="display">{formatPriceAmount(formatter, total)}</AppText>
      {hasStalePrices && (
        <AppText variant="caption" color="textSecondary">
          {t('scan.review.stalePrices')}
        </AppText>
      )}
      {unpricedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('scan.review.unpriced', { count: unpricedCount })}
        </AppText>
      )}
      {unidentifiedCount > 0 && (
        <AppText variant="caption" color="warning">
          {t('scan.review.unidentified', { count: unidentifiedCount })}
        </AppText>
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  surface: { marginBottom: SPACING.lg },
});

export default StackTotal;
