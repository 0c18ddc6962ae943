import { copyDescriptor, DESCRIPTOR_LENGTH } from './features';

const DESCRIPTOR_BIT_COUNT = DESCRIPTOR_LENGTH * 32;
/** The distances of a descriptor's two halves seldom differ by more, so one half can rule it out. */
const HALF_DISTANCE_TOLERANCE = 12;

/** The number of set bits in each 16-bit value. JavaScript has no popcount instruction. */
const BIT_COUNTS = new Uint8Array(2 ** 16);
for (let value = 1; value < BIT_COUNTS.length; value++) {
  BIT_COUNTS[value] = BIT_COUNTS[value >>> 1] + (value & 1);
}

function countBits(value: number): number {
  return BIT_COUNTS[value & 0xffff] + BIT_COUNTS[value >>> 16];
}

/**
 * The descriptors nearest to a query, nearest first. The distance of two descriptors is the
 * number of bits in which they differ (Hamming distance).
 */
export class NearestList {
  readonly indexes: Int32Array<ArrayBuffer>;
  readonly distances: Int32Array;
  length = 0;
  private readonly query = new Int32Array(DESCRIPTOR_LENGTH);

  constructor(private readonly capacity: number) {
    this.indexes = new Int32Array(capacity);
    this.distances = new Int32Array(capacity);
  }

  /** Empties the list, and makes descriptor `index` of `descriptors` the query. */
  startSearch(descriptors: Int32Array, index: number): void {
    copyDescriptor(descriptors, index, this.query, 0);
    this.length = 0;
  }

  /** Compares the query with descriptors `start` to `end`. Unrolled, it runs twice as fast. */
  scanRange(descriptors: Int32Array, start: number, end: number): void {
    const { query } = this;
    let limit = this.getDistanceLimit();
    for (let index = start; index < end; index++) {
      const offset = index * query.length;
      const halfDistance =
        countBits(query[0] ^ descriptors[offset]) +
        countBits(query[2] ^ descriptors[offset + 2]) +
        countBits(query[4] ^ descriptors[offset + 4]) +
        countBits(query[6] ^ descriptors[offset + 6]);
      if (2 * halfDistance > limit + HALF_DISTANCE_TOLERANCE) {
        continue;
      }
      const distance =
        halfDistance +
        countBits(query[1] ^ descriptors[offset + 1]) +
        countBits(query[3] ^ descriptors[offset + 3]) +
        countBits(query[5] ^ descriptors[offset + 5]) +
        countBits(query[7] ^ descriptors[offset + 7]);
      if (distance < limit) {
        this.insertEntry(index, distance);
        limit = this.getDistanceLimit();
      }
    }
  }

  /** Only a descriptor that is nearer than this enters the list. */
  private getDistanceLimit(): number {
    return this.length < this.capacity
      ? DESCRIPTOR_BIT_COUNT + 1
      : this.distances[this.capacity - 1];
  }

  private insertEntry(index: number, distance: number): void {
    const { indexes, distances } = this;
    this.length = Math.min(this.length + 1, this.capacity);
    let position = this.length - 1;
    for (; position > 0 && distances[position - 1] > distance; position--) {
      indexes[position] = indexes[position - 1];
      distances[position] = distances[position - 1];
    }
    indexes[position] = index;
    distances[position] = distance;
  }
}
