import type { FC } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { getChangeColor } from '../../../components/ChangeText';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatPriceCaveat,
  formatPriceSource,
} from '../../../i18n/priceLabels';
import { formatItemValue, formatProfit } from '../../../i18n/vaultLabels';
import { SPACING } from '../../../theme';
import type { ItemFormValues } from './itemFormValues';
import { usePreview } from './usePreview';

interface ValuePreviewProps {
  control: Control<ItemFormValues>;
  isSale: boolean;
}

/** Shows, before saving, what the item will be worth or what its sale brings. */
const ValuePreview: FC<ValuePreviewProps> = ({ control, isSale }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const preview = usePreview(control);
  if (!preview) {
    return null;
  }
  const { price, costEur, costSource, profitEur } = preview;
  // With no purchase price, an item acquired today always has a profit of zero.
  const showsProfit =
    profitEur !== null &&
    (costSource === 'purchase_price' || Number(profitEur) !== 0);
  const priceText =
    formatPriceCaveat(t, formatter, price) ??
    (price && formatPriceSource(t, formatter, price));
  const costText =
    costEur && `${t('vault.cost')} ${formatter.formatEuros(costEur)}`;
  return (
    <View role="group" aria-label={t('item.preview')} style={styles.preview}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">
          {t(isSale ? 'item.proceeds' : 'item.currentValue')}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {isSale ? costText : priceText}
        </AppText>
      </View>
      <View aria-live="polite" style={styles.figures}>
        <AppText variant="bodyStrong">
          {formatItemValue(formatter, preview)}
        </AppText>
        {showsProfit && (
          <AppText variant="footnote" color={getChangeColor(profitEur)}>
            {formatProfit(formatter, preview)}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
});

export default ValuePreview;
