import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import LineChart from '../../components/chart/LineChart';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { NO_FIGURE } from '../../i18n/priceLabels';
import { SPACING } from '../../theme';
import type { TierPrice } from '../../types/prices';

interface Figure {
  label: string;
  /** Absent where the source has no such figure. */
  value?: string;
  note?: string;
}

interface MarketPanelProps {
  price: TierPrice;
}

/** The 30-day chart of one tier, over its sold price, asking price and sales volume. */
const MarketPanel: FC<MarketPanelProps> = ({ price }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { recentSales, soldAverage, lowestAsk, salesCount7d } = price;
  const lastSale = recentSales[0] ?? null;

  const toFigure = (label: string, amount: TierPrice['lowestAsk']): Figure =>
    amount
      ? {
          label,
          value: formatter.formatEuros(amount.amountEur),
          note: `${amount.source}\n${formatter.formatDate(amount.date)}`,
        }
      : { label };

  const figures: Figure[] = [
    soldAverage && !lastSale
      ? toFigure(t('card.soldAverage'), soldAverage)
      : toFigure(t('card.lastSold'), lastSale),
    toFigure(t('card.lowestAsk'), lowestAsk),
    {
      label: t('card.weeklySales'),
      value:
        salesCount7d === null
          ? undefined
          : formatter.formatNumber(salesCount7d),
    },
  ];

  return (
    <Surface style={styles.surface}>
      <LineChart points={price.points} label={t('card.chart')} height={104} />
      <View style={isLargeText ? styles.stackedFigures : styles.figures}>
        {figures.map(({ label, value, note }) => (
          <View key={label} accessible style={!isLargeText && styles.figure}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value ?? NO_FIGURE}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {value ? note : t('card.notReported')}
            </AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  surface: { gap: SPACING.md, paddingTop: SPACING.xl },
  figures: { flexDirection: 'row', gap: SPACING.sm },
  stackedFigures: { gap: SPACING.md },
  figure: { flex: 1 },
});

export default MarketPanel;
