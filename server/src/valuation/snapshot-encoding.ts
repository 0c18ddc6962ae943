import type { EpochDay } from '../common/calendar';
import type { DailyValue } from './daily-value';

// A change needs a migration. The JSON of a segment must fit in one 8 kB database page.
const SEGMENT_DAY_COUNT = 32;

/** The stored form of a `DailyValue`: its day, then its figures. A change to their order needs a migration. */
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

export function getSnapshotSegment(day: EpochDay): number {
  return Math.floor(day / SEGMENT_DAY_COUNT);
}

export function getSnapshotDay(snapshot: EncodedSnapshot): EpochDay {
  return snapshot[0];
}

/** False for a day on which nothing was owned, added or removed. */
export function hasFigures(snapshot: EncodedSnapshot): boolean {
  return snapshot.some((figure, index) => index > 0 && figure !== 0);
}

/** Adds up the figures of equal days, and returns one snapshot for each day, in order. */
export function sumByDay(snapshots: EncodedSnapshot[]): EncodedSnapshot[] {
  const sums: EncodedSnapshot[] = [];
  for (const snapshot of snapshots.toSorted(
    (first, second) => getSnapshotDay(first) - getSnapshotDay(second),
  )) {
    const sum = sums.at(-1);
    if (sum && getSnapshotDay(sum) === getSnapshotDay(snapshot)) {
      for (let index = 1; index < sum.length; index++) {
        sum[index] += snapshot[index];
      }
    } else {
      sums.push([...snapshot]);
    }
  }
  return sums;
}
