import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';

/** A vault on one day. Every figure is a sum over items, so a write adds its difference. */
export class DailyValue {
  totalCents: Cents = 0;
  /** Of the items that have a price on this day. */
  costCents: Cents = 0;
  marketMoveCents: Cents = 0;
  /** The previous day's value of the items that `marketMoveCents` covers. */
  moveBaseCents: Cents = 0;
  addedCents: Cents = 0;
  removedCents: Cents = 0;
  newlyPricedCents: Cents = 0;
  unitCount = 0;
  addedUnitCount = 0;
  removedUnitCount = 0;

  constructor(readonly day: EpochDay) {}
}

/** Returns the balances of `source`, with no change, on the later `day`. */
export function repeatBalances(source: DailyValue, day: EpochDay): DailyValue {
  return Object.assign(new DailyValue(day), {
    totalCents: source.totalCents,
    costCents: source.costCents,
    moveBaseCents: source.totalCents,
    unitCount: source.unitCount,
  });
}
