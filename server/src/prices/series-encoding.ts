// Series are stored as big-endian 32-bit integers, which SQL writes with int4send().
//   guide_series.steps: (day, cents) for each change. 0 cents means that guides stop giving a value.
//   csv_series.runs:    (firstDay, lastDay, cents) for each run.
import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';

/** A series has one row for each span of this many days, so a load rewrites only short rows. */
export const SEGMENT_DAYS = 32;

const STEP_BYTES = 8;
const RUN_BYTES = 12;

export interface DayRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** A value that a source gave on every day of a range. */
export interface PriceRun extends DayRange {
  cents: Cents;
}

export interface GuideStep {
  day: EpochDay;
  value: number;
}

export function getSegment(day: EpochDay): number {
  return Math.floor(day / SEGMENT_DAYS);
}

export function encodeRuns(runs: readonly PriceRun[]): Buffer {
  const bytes = Buffer.alloc(runs.length * RUN_BYTES);
  runs.forEach((run, index) => {
    bytes.writeInt32BE(run.firstDay, index * RUN_BYTES);
    bytes.writeInt32BE(run.lastDay, index * RUN_BYTES + 4);
    bytes.writeInt32BE(run.cents, index * RUN_BYTES + 8);
  });
  return bytes;
}

export function decodeRuns(bytes: Buffer): PriceRun[] {
  const runs: PriceRun[] = [];
  for (let offset = 0; offset < bytes.length; offset += RUN_BYTES) {
    runs.push({
      firstDay: bytes.readInt32BE(offset),
      lastDay: bytes.readInt32BE(offset + 4),
      cents: bytes.readInt32BE(offset + 8),
    });
  }
  return runs;
}

export function encodeGuideSteps(steps: readonly GuideStep[]): Buffer {
  const bytes = Buffer.allocUnsafe(steps.length * STEP_BYTES);
  steps.forEach(({ day, value }, index) => {
    bytes.writeInt32BE(day, index * STEP_BYTES);
    bytes.writeInt32BE(value, index * STEP_BYTES + 4);
  });
  return bytes;
}

/** Converts guide steps to runs. `guideRanges` are the ranges of consecutive days with a guide. */
export function decodeGuideSteps(
  bytes: Buffer,
  guideRanges: readonly DayRange[],
): PriceRun[] {
  const runs: PriceRun[] = [];
  let offset = 0;
  let cents = 0;
  for (const range of guideRanges) {
    let firstDay = range.firstDay;
    for (; offset < bytes.length; offset += STEP_BYTES) {
      const stepDay = bytes.readInt32BE(offset);
      if (stepDay > range.lastDay) {
        break;
      }
      if (cents > 0 && stepDay > firstDay) {
        runs.push({ firstDay, lastDay: stepDay - 1, cents });
      }
      firstDay = stepDay;
      cents = bytes.readInt32BE(offset + 4);
    }
    if (cents > 0) {
      runs.push({ firstDay, lastDay: range.lastDay, cents });
    }
  }
  return runs;
}
