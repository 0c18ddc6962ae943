import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import type { EstimateReason, PriceBasis } from './price-quote.dto';
import type { Tier } from './tier';

/** Where a value came from. Consecutive steps share one object. */
export interface PriceOrigin {
  tier: Tier;
  estimateReason: EstimateReason | null;
  source: string;
  basis: PriceBasis;
  isSharedAcrossLanguages: boolean;
}

/**
 * The changes of a unit price, as parallel arrays with at least one step. A step's value holds
 * from its day until the next step, and the last one holds without end.
 */
export interface PriceSeries {
  /** Strictly ascending. */
  days: EpochDay[];
  cents: Cents[];
  /**
   * True for a step that is no market move: a first price, a step to another tier or source,
   * or the first price after more than 30 days without one.
   */
  isNewlyPriced: boolean[];
  origins: PriceOrigin[];
  /** The last day on which the source gave the last step's value. */
  lastObservedDay: EpochDay;
  /**
   * Identifies the linked marketplace products. When it changes, the whole history was
   * replaced, so values from before and after the change are not comparable.
   */
  linkKey: string;
}

/** Returns the index of the step in effect on `day`, or -1 before the first price. */
export function findStepIndex(
  series: { days: ArrayLike<EpochDay> },
  day: EpochDay,
): number {
  let low = 0;
  let high = series.days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (series.days[middle] <= day) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

export function getPriceOnDay(
  series: PriceSeries,
  day: EpochDay,
): Cents | null {
  const index = findStepIndex(series, day);
  return index < 0 ? null : series.cents[index];
}

/** Returns the day of the newest step that is no market move. */
export function getLastNewlyPricedDay(series: PriceSeries): EpochDay {
  return series.days[series.isNewlyPriced.lastIndexOf(true)];
}

export interface PriceChange {
  cents: Cents;
  /** The compounded relative change: 0.2 is a rise of 20%. */
  ratio: number;
}

/** Sums the market moves of the days after `startDay` up to and including `endDay`. */
export function getPriceChange(
  series: PriceSeries,
  startDay: EpochDay,
  endDay: EpochDay,
): PriceChange {
  const firstIndex = findStepIndex(series, startDay) + 1;
  const lastIndex = findStepIndex(series, endDay);
  let cents = 0;
  let growth = 1;
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (!series.isNewlyPriced[index]) {
      cents += series.cents[index] - series.cents[index - 1];
      growth *= series.cents[index] / series.cents[index - 1];
    }
  }
  return { cents, ratio: growth - 1 };
}
