import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { parseTier } from '../../domain/grading';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTier } from '../../i18n/catalogLabels';
import { formatPriceAmount, formatPriceSource } from '../../i18n/priceLabels';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { TierPrice } from '../../types/prices';

interface PriceLadderRowProps {
  price: TierPrice;
  /** The value as a share of the highest tier's. */
  barRatio: number;
  isSelected: boolean;
  onPress(): void;
}

const PriceLadderRow: FC<PriceLadderRowProps> = ({
  price,
  barRatio,
  isSelected,
  onPress,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { condition } = parseTier(price.tier);
  const bar = <View style={[styles.bar, { width: `${barRatio * 100}%` }]} />;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.line}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'primary' : 'text'}
          style={styles.tier}
        >
          {condition
            ? t('card.rawTier', { condition })
            : formatTier(t, price.tier)}
        </AppText>
        <View style={styles.track}>{!isLargeText && bar}</View>
        <AppText variant="bodyStrong" align="right" style={styles.amount}>
          {formatPriceAmount(formatter, price)}
        </AppText>
      </View>
      {isLargeText && bar}
      <View style={styles.line}>
        <AppText variant="footnote" color="textSecondary" style={styles.source}>
          {formatPriceSource(t, formatter, price)}
        </AppText>
        {price.multipleOfRaw !== null && (
          <AppText variant="footnote" color="textSecondary">
            {t('card.multipleOfRaw', {
              multiple: formatter.formatNumber(price.multipleOfRaw),
            })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: -SPACING.md,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  selectedRow: { backgroundColor: colors.primaryMuted },
  line: { flexDirection: 'row', gap: SPACING.sm },
  // Equal columns give every row's bar the same scale.
  tier: { minWidth: '24%' },
  track: { flex: 1, justifyContent: 'center' },
  bar: {
    height: 6,
    marginVertical: SPACING.xs,
    minWidth: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chart,
    opacity: 0.6,
  },
  amount: { minWidth: '33%' },
  source: { flex: 1 },
}));

export default PriceLadderRow;
