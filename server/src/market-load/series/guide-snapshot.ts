// A snapshot packs the series fields of one guide, so that two days compare without a join.
// For each product, in ascending order, it has big-endian 32-bit integers: the id, then each field.
import type { Cents } from '../../common/money';
import { GUIDE_FIELDS } from '../../prices/guide-series.entity';

const FIELDS = Object.values(GUIDE_FIELDS);
const RECORD_BYTES = 4 * (1 + FIELDS.length);

/** The columns of guide_points after `date`. */
export type GuideRow = [
  productId: number,
  askLow: Cents | null,
  trend: Cents | null,
  soldAverage: Cents | null,
  holoAskLow: Cents | null,
  holoTrend: Cents | null,
  holoSoldAverage: Cents | null,
];

export interface FieldChange {
  productId: number;
  field: number;
  /** 0 if the guide gives none. */
  value: number;
}

function getFieldOffset(recordOffset: number, field: number): number {
  return recordOffset + 4 * (1 + field);
}

/** `rows` must be sorted by product id. */
export function encodeSnapshot(rows: readonly GuideRow[]): Buffer {
  const snapshot = Buffer.alloc(rows.length * RECORD_BYTES);
  rows.forEach(([productId, , trend, , holoAskLow, holoTrend], index) => {
    const offset = index * RECORD_BYTES;
    snapshot.writeInt32BE(productId, offset);
    snapshot.writeInt32BE(
      trend ?? 0,
      getFieldOffset(offset, GUIDE_FIELDS.trend),
    );
    snapshot.writeInt32BE(
      holoTrend ?? 0,
      getFieldOffset(offset, GUIDE_FIELDS.holoTrend),
    );
    snapshot.writeInt32BE(
      holoAskLow ? 1 : 0,
      getFieldOffset(offset, GUIDE_FIELDS.holoListing),
    );
  });
  return snapshot;
}

function readProductId(snapshot: Buffer, offset: number): number {
  return offset < snapshot.length ? snapshot.readInt32BE(offset) : Infinity;
}

/** Lists the fields whose value differs. A product that a snapshot lacks has 0 in each field. */
export function compareSnapshots(
  previous: Buffer,
  current: Buffer,
): FieldChange[] {
  const changes: FieldChange[] = [];
  let previousOffset = 0;
  let currentOffset = 0;
  while (previousOffset < previous.length || currentOffset < current.length) {
    const previousId = readProductId(previous, previousOffset);
    const currentId = readProductId(current, currentOffset);
    const productId = Math.min(previousId, currentId);
    const wasListed = previousId === productId;
    const isListed = currentId === productId;
    for (const field of FIELDS) {
      const previousValue = wasListed
        ? previous.readInt32BE(getFieldOffset(previousOffset, field))
        : 0;
      const value = isListed
        ? current.readInt32BE(getFieldOffset(currentOffset, field))
        : 0;
      if (value !== previousValue) {
        changes.push({ productId, field, value });
      }
    }
    previousOffset += wasListed ? RECORD_BYTES : 0;
    currentOffset += isListed ? RECORD_BYTES : 0;
  }
  return changes;
}
