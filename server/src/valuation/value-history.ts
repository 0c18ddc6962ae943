import { type EpochDay, toEpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import { findStepIndex } from '../prices/price-series';
import type { DayRange } from '../prices/series-encoding';
import type { DailyValue } from './daily-value';
import { getUnitCost, type Holding, type PriceSteps } from './item-value';
import { getTotalChange } from './period-change';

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

/**
 * Sums items into a value for each day of a range. The running time depends on the number of
 * price changes in the range, not on items times days.
 */
export class ValueHistory {
  /** The day before the range. It collects everything that was acquired by then. */
  private readonly openingDay: EpochDay;
  private readonly lastDay: EpochDay;
  /** Indexed by the days since `openingDay`. */
  private readonly changes: DailyChange[];

  constructor({ firstDay, lastDay }: DayRange) {
    this.openingDay = firstDay - 1;
    this.lastDay = lastDay;
    this.changes = Array.from(
      { length: lastDay - this.openingDay + 1 },
      () => new DailyChange(),
    );
  }

  /** Every figure is linear in the quantity, so a negative quantity subtracts an item. */
  addItem(item: Holding, series: PriceSteps | null): void {
    const { quantity, acquiredAt, disposedAt } = item;
    const { changes, openingDay, lastDay } = this;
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
      costCents = getUnitCost(item, series, firstIndex).cents * quantity;
      addition.addedCents += valueCents;
      addition.costChangeCents += costCents;
    }
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const change = changes[series.days[index] - openingDay];
      const nextValueCents = series.cents[index] * quantity;
      if (series.isNewlyPriced[index]) {
        const nextCostCents = getUnitCost(item, series, index).cents * quantity;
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

  getDailyValues(): DailyValue[] {
    let totalCents = 0;
    let costCents = 0;
    let unitCount = 0;
    const dailyValues = this.changes.map((change, index): DailyValue => {
      const moveBaseCents =
        totalCents - change.removedCents - change.newlyPricedBaseCents;
      totalCents += getTotalChange(change);
      costCents += change.costChangeCents;
      unitCount += change.addedUnitCount - change.removedUnitCount;
      return {
        day: this.openingDay + index,
        totalCents,
        costCents,
        marketMoveCents: change.marketMoveCents,
        moveBaseCents,
        addedCents: change.addedCents,
        removedCents: change.removedCents,
        newlyPricedCents: change.newlyPricedCents,
        unitCount,
        addedUnitCount: change.addedUnitCount,
        removedUnitCount: change.removedUnitCount,
      };
    });
    return dailyValues.slice(1);
  }
}
