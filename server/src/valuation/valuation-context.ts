import type { EpochDay } from '../common/calendar';
import type { DayRange } from '../prices/series-encoding';
import type { Revisions } from '../revisions/revision.service';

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
