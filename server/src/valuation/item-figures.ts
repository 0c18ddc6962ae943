import type { Cents } from '../common/money';
import { getPriceOnDay, type PriceSeries } from '../prices/price-series';
import type { ItemFigures, SourceFields } from './item-columns';
import { getPeriodMove, valueItem } from './item-value';
import { PERIOD_DAY_COUNTS, type ValuationContext } from './valuation-context';

export interface PricedItem<Item extends SourceFields = SourceFields> {
  item: Item;
  series: PriceSeries | null;
  psa10Series: PriceSeries | null;
  /** Of the item's own tier: raw sales say nothing about how often a graded copy sells. */
  weeklySalesCount: number | null;
}

/** Returns the figures that are cached in the item's row. */
export function getItemFigures(
  { item, series, psa10Series, weeklySalesCount }: PricedItem,
  { day, periodEndDay }: ValuationContext,
): ItemFigures {
  const value = valueItem(item, series, day);
  const psa10Cents = psa10Series && getPriceOnDay(psa10Series, day);
  const getMoveCents = (dayCount: number): Cents | null =>
    getPeriodMove(item, series, periodEndDay, dayCount)?.cents ?? null;
  return {
    valueCents: value.valueCents,
    profitCents: value.profitCents,
    isEstimated: value.isEstimated,
    psa10ValueCents: psa10Cents && psa10Cents * item.quantity,
    weekMoveCents: getMoveCents(PERIOD_DAY_COUNTS['7d']),
    monthMoveCents: getMoveCents(PERIOD_DAY_COUNTS['30d']),
    weeklySalesCount,
  };
}
