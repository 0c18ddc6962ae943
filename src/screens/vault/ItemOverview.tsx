import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CatalogImage from '../../components/catalog/CatalogImage';
import LongName from '../../components/catalog/LongName';
import TierBadge from '../../components/catalog/TierBadge';
import { getChangeColor } from '../../components/ChangeText';
import Stat from '../../components/Stat';
import StatRow from '../../components/StatRow';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { formatEntrySubtitle } from '../../i18n/catalogLabels';
import { formatPriceSource, NO_FIGURE } from '../../i18n/priceLabels';
import {
  formatItemStatus,
  formatItemValue,
  formatProfit,
  getProfitLabel,
} from '../../i18n/vaultLabels';
import { SPACING } from '../../theme';
import type { VaultItem } from '../../types/vault';
import ItemChart from './ItemChart';

const IMAGE_WIDTH = 84;

interface ItemOverviewProps {
  item: VaultItem;
}

const ItemOverview: FC<ItemOverviewProps> = ({ item }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entry, quantity, costEur, costSource, profitEur } = item;
  const price = item.state === 'owned' ? item.price : null;
  const unitPriceEur = price?.valueEur ?? item.salePriceEur;
  // The source line already marks an old price.
  const statusText = price
    ? price.estimateReason && t(`price.estimateReasons.${price.estimateReason}`)
    : formatItemStatus(t, formatter, item);
  return (
    <Surface style={styles.overview}>
      <LongName name={entry.name} headerButtonCount={1} />
      <View style={styles.top}>
        <CatalogImage entry={entry} width={IMAGE_WIDTH} />
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {formatEntrySubtitle(t, entry, item.finish)}
          </AppText>
          <AppText variant="headline">
            {formatItemValue(formatter, item)}
          </AppText>
          <View style={styles.tierLine}>
            {item.state !== 'opened' && <TierBadge tier={item.tier} />}
            {quantity > 1 && unitPriceEur !== null && (
              <AppText variant="caption">
                {`${quantity} × ${formatter.formatEuros(unitPriceEur)}`}
              </AppText>
            )}
            {statusText ? (
              <AppText variant="caption">{statusText}</AppText>
            ) : null}
          </View>
          {price && (
            <AppText
              variant="footnote"
              color={price.isOld ? 'warning' : 'textSecondary'}
            >
              {formatPriceSource(t, formatter, price)}
            </AppText>
          )}
        </View>
      </View>
      <ItemChart item={item} />
      <StatRow>
        <Stat
          label={t('vault.cost')}
          value={costEur ? formatter.formatEuros(costEur) : NO_FIGURE}
        />
        <Stat
          label={getProfitLabel(t, profitEur)}
          value={formatProfit(formatter, item)}
          color={getChangeColor(profitEur ?? 0)}
        />
      </StatRow>
      {costSource && costSource !== 'purchase_price' && (
        <AppText variant="footnote" color="textSecondary">
          {t(`item.costSources.${costSource}`)}
        </AppText>
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  top: { flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
  tierLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

export default ItemOverview;
