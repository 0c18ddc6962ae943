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

/** Whether anything was owned, added or removed on the day. */
export function hasUnits(value: DailyValue): boolean {
  return (
    value.unitCount !== 0 ||
    value.addedUnitCount !== 0 ||
    value.removedUnitCount !== 0
  );
}

/** `first` and `second` are of the same day. */
export function addDailyValues(
  first: DailyValue,
  second: DailyValue,
): DailyValue {
  return {
    day: first.day,
    totalCents: first.totalCents + second.totalCents,
    costCents: first.costCents + second.costCents,
    marketMoveCents: first.marketMoveCents + second.marketMoveCents,
    moveBaseCents: first.moveBaseCents + second.moveBaseCents,
    addedCents: first.addedCents + second.addedCents,
    removedCents: first.removedCents + second.removedCents,
    newlyPricedCents: first.newlyPricedCents + second.newlyPricedCents,
    unitCount: first.unitCount + second.unitCount,
    addedUnitCount: first.addedUnitCount + second.addedUnitCount,
    removedUnitCount: first.removedUnitCount + second.removedUnitCount,
  };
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
