import { type EpochDay, toCalendarDate, toEpochDay } from '../common/calendar';
import { formatEuros } from '../common/money';
import { toPercent } from '../common/percent';
import type { ValuedItemWithSeries } from '../valuation/item-valuer';
import { sumPeriod } from '../valuation/period-change';
import { ValueHistory } from '../valuation/value-history';
import type { ItemHistoryDto } from './item.dto';

/** Returns the item's value on each day up to `today` on which it counted and had a price. */
export function getItemHistory(
  { item, series }: ValuedItemWithSeries,
  today: EpochDay,
): ItemHistoryDto {
  const firstPriceDay = series?.days[0] ?? Infinity;
  const firstDay = Math.max(toEpochDay(item.acquiredAt), firstPriceDay);
  const lastDay = item.disposedAt ? toEpochDay(item.disposedAt) - 1 : today;
  if (firstDay > lastDay) {
    return {
      points: [],
      marketMoveEur: formatEuros(0),
      marketMovePercent: null,
    };
  }
  const history = new ValueHistory({ firstDay, lastDay });
  history.addItem(item, series);
  const dailyValues = history.getDailyValues();
  const { marketMoveCents, marketMoveRatio } = sumPeriod(dailyValues);
  return {
    points: dailyValues.map(({ day, totalCents }) => ({
      date: toCalendarDate(day),
      valueEur: formatEuros(totalCents),
    })),
    marketMoveEur: formatEuros(marketMoveCents),
    marketMovePercent: toPercent(marketMoveRatio),
  };
}
