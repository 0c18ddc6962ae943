import { type EpochDay, toCalendarDate, toEpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import { findStepIndex, type PriceSeries } from '../prices/price-series';
import type { DayRange } from '../prices/series-encoding';
import { getUnitCost, type Holding } from './item-value';
import type { ValueSnapshot } from './value-snapshot.entity';

export type DailyValue = Omit<ValueSnapshot, 'ownerId'>;

export interface PricedHolding {
  item: Holding;
  series: PriceSeries | null;
}

class DailyChange {
  marketMoveCents: Cents = 0;
  addedCents: Cents = 0;
  removedCents: Cents = 0;
  newlyPricedCents: Cents = 0;
  /** The previous day's value of the items that were newly priced. */
  newlyPricedBaseCents: Cents = 0;
  costChangeCents: Cents = 0;
  addedUnitCount = 0;
  removedUnitCount = 0;
}

/** Index 0 of `changes` is `openingDay`, which collects everything acquired by then. */
function addHoldingChanges(
  changes: DailyChange[],
  openingDay: EpochDay,
  { item: holding, series }: PricedHolding,
): void {
  const { quantity, acquiredAt, disposedAt } = holding;
  const lastDay = openingDay + changes.length - 1;
  const addedDay = Math.max(toEpochDay(acquiredAt), openingDay);
  const removedDay = disposedAt ? toEpochDay(disposedAt) : Infinity;
  if (addedDay > lastDay || removedDay <= openingDay) {
    return;
  }
  const addition = changes[addedDay - openingDay];
  const removal = removedDay <= lastDay && changes[removedDay - openingDay];
  addition.addedUnitCount += quantity;
  if (removal) {
    removal.removedUnitCount += quantity;
  }
  if (!series || addedDay === removedDay) {
    return;
  }

  const firstIndex = findStepIndex(series, addedDay);
  const lastIndex = findStepIndex(series, Math.min(removedDay - 1, lastDay));
  let valueCents = 0;
  let costCents = 0;
  if (firstIndex >= 0) {
    valueCents = series.cents[firstIndex] * quantity;
    costCents = getUnitCost(holding, series, firstIndex).cents * quantity;
    addition.addedCents += valueCents;
    addition.costChangeCents += costCents;
  }
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const change = changes[series.days[index] - openingDay];
    const nextValueCents = series.cents[index] * quantity;
    if (series.isNewlyPriced[index]) {
      const nextCostCents =
        getUnitCost(holding, series, index).cents * quantity;
      change.newlyPricedCents += nextValueCents - valueCents;
      change.newlyPricedBaseCents += valueCents;
      change.costChangeCents += nextCostCents - costCents;
      costCents = nextCostCents;
    } else {
      change.marketMoveCents += nextValueCents - valueCents;
    }
    valueCents = nextValueCents;
  }
  if (removal) {
    removal.removedCents += valueCents;
    removal.costChangeCents -= costCents;
  }
}

/**
 * Values `holdings` on each day from `firstDay` to `lastDay`. The result is linear in the
 * quantities, so a negative quantity subtracts an item. The running time depends on the number of
 * price changes in the range, not on items times days.
 */
export function computeDailyValues(
  holdings: readonly PricedHolding[],
  { firstDay, lastDay }: DayRange,
): DailyValue[] {
  const openingDay = firstDay - 1;
  const changes = Array.from(
    { length: lastDay - openingDay + 1 },
    () => new DailyChange(),
  );
  for (const holding of holdings) {
    addHoldingChanges(changes, openingDay, holding);
  }

  let totalCents = 0;
  let costCents = 0;
  let unitCount = 0;
  const dailyValues = changes.map((change, index): DailyValue => {
    const { newlyPricedBaseCents, costChangeCents, ...parts } = change;
    const moveBaseCents =
      totalCents - parts.removedCents - newlyPricedBaseCents;
    totalCents += getTotalChange(parts);
    costCents += costChangeCents;
    unitCount += parts.addedUnitCount - parts.removedUnitCount;
    const date = toCalendarDate(openingDay + index);
    return { date, totalCents, costCents, unitCount, moveBaseCents, ...parts };
  });
  return dailyValues.slice(1);
}

export type ChangeParts = Pick<
  DailyValue,
  'marketMoveCents' | 'addedCents' | 'removedCents' | 'newlyPricedCents'
>;

export function getTotalChange(parts: ChangeParts): Cents {
  return (
    parts.marketMoveCents +
    parts.addedCents -
    parts.removedCents +
    parts.newlyPricedCents
  );
}

export interface PeriodChange extends ChangeParts {
  /** Each day's market move over its base, compounded. Null if no day has a base. */
  marketMoveRatio: number | null;
}

export function sumPeriod(dailyValues: readonly DailyValue[]): PeriodChange {
  const sumPart = (name: keyof ChangeParts): Cents =>
    dailyValues.reduce((sum, value) => sum + value[name], 0);
  const growthFactors = dailyValues
    .filter(value => value.moveBaseCents > 0)
    .map(value => 1 + value.marketMoveCents / value.moveBaseCents);
  return {
    marketMoveCents: sumPart('marketMoveCents'),
    addedCents: sumPart('addedCents'),
    removedCents: sumPart('removedCents'),
    newlyPricedCents: sumPart('newlyPricedCents'),
    marketMoveRatio:
      growthFactors.length > 0
        ? growthFactors.reduce((product, factor) => product * factor) - 1
        : null,
  };
}
