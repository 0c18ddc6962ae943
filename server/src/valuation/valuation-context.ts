import { type EpochDay, toEpochDay } from '../common/calendar';
import type { DayRange } from '../prices/series-encoding';
import type { Revisions } from '../revisions/revision.service';
import type { Holding } from './item-value';

export const PERIOD_DAY_COUNTS = {
  '7d': 7,
  '30d': 30,
  '90d': 90,
  '1y': 365,
} as const;
export type Period = keyof typeof PERIOD_DAY_COUNTS;

export interface ValuationContext extends Revisions {
  /** The day on which items are valued and the vault's chart ends. */
  day: EpochDay;
  /** Today in the owner's time zone. An item's date can hold `day` ahead of it. */
  localDay: EpochDay;
  /** The day on which "today", 7 days and 30 days end. */
  periodEndDay: EpochDay;
}

/**
 * Returns `localDay`, unless a move to a more western time zone has put an item's date after it.
 * The vault then stays on that date, so that each owned item counts and no sold one does.
 */
export function getValuationDay(
  holdings: readonly Holding[],
  localDay: EpochDay,
): EpochDay {
  const latestDate = holdings
    .map(item => item.disposedAt ?? item.acquiredAt)
    .reduce((latest, date) => (date > latest ? date : latest), '');
  return latestDate ? Math.max(localDay, toEpochDay(latestDate)) : localDay;
}

export function createContext(
  { market, localDay }: { market: Revisions; localDay: EpochDay },
  day: EpochDay,
): ValuationContext {
  const periodEndDay = Math.min(market.newestMarketDay ?? day, day);
  return { day, localDay, periodEndDay, ...market };
}

export function getPeriodRange(period: Period, lastDay: EpochDay): DayRange {
  return { firstDay: lastDay - PERIOD_DAY_COUNTS[period] + 1, lastDay };
}

/** Returns the days that need a snapshot: those of the longest chart and of the 7-day change. */
export function getSnapshotRange(context: ValuationContext): DayRange {
  return {
    firstDay: Math.min(
      getPeriodRange('1y', context.day).firstDay,
      getPeriodRange('7d', context.periodEndDay).firstDay,
    ),
    lastDay: context.day,
  };
}
