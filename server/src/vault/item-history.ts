import { type EpochDay, toEpochDay } from '../common/calendar';
import { formatEuros } from '../common/money';
import type { ValuedItem } from '../valuation/item-valuer';
import { computeDailyValues, sumPeriod } from '../valuation/value-history';
import type { ItemHistoryDto } from './item.dto';
import { toPercent } from './percent';

/** Returns the item's value on each day up to `today` on which it counted and had a price. */
export function getItemHistory(
  { item, series }: ValuedItem,
  today: EpochDay,
): ItemHistoryDto {
  const firstPriceDay = series?.days[0] ?? Infinity;
  const firstDay = Math.max(toEpochDay(item.acquiredAt), firstPriceDay);
  const lastDay = item.disposedAt ? toEpochDay(item.disposedAt) - 1 : today;
  const dailyValues =
    firstDay <= lastDay
      ? computeDailyValues([{ item, series }], { firstDay, lastDay })
      : [];
  const { marketMoveCents, marketMoveRatio } = sumPeriod(dailyValues);
  return {
    points: dailyValues.map(({ date, totalCents }) => ({
      date,
      valueEur: formatEuros(totalCents),
    })),
    marketMoveEur: formatEuros(marketMoveCents),
    marketMovePercent: toPercent(marketMoveRatio),
  };
}
