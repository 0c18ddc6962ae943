import type { DailyValue } from './daily-value';

/** The stored form of a `DailyValue`. A change to its order needs a migration. */
export type EncodedSnapshot = number[];

export function encodeSnapshot(value: DailyValue): EncodedSnapshot {
  return [
    value.day,
    value.totalCents,
    value.costCents,
    value.marketMoveCents,
    value.moveBaseCents,
    value.addedCents,
    value.removedCents,
    value.newlyPricedCents,
    value.unitCount,
    value.addedUnitCount,
    value.removedUnitCount,
  ];
}

export function decodeSnapshot(numbers: EncodedSnapshot): DailyValue {
  return {
    day: numbers[0],
    totalCents: numbers[1],
    costCents: numbers[2],
    marketMoveCents: numbers[3],
    moveBaseCents: numbers[4],
    addedCents: numbers[5],
    removedCents: numbers[6],
    newlyPricedCents: numbers[7],
    unitCount: numbers[8],
    addedUnitCount: numbers[9],
    removedUnitCount: numbers[10],
  };
}
