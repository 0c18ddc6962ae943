import { crc32 } from 'node:zlib';

/** Hashes two integers to [0, 1) with the MurmurHash3 finalizer. */
export function getUniformValue(seed: number, index: number): number {
  let hash = seed ^ Math.imul(index, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns value noise in [-1, 1) that is continuous in `position`. */
export function getNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const start = getUniformValue(seed, index);
  const end = getUniformValue(seed, index + 1);
  return 2 * (start + (end - start) * (position - index)) - 1;
}

/** A pseudorandom sequence that is the same for the same `key`. */
export class Random {
  private readonly seed: number;
  private index = 0;

  constructor(key: string) {
    this.seed = crc32(key);
  }

  getNumber(minimum: number, maximum: number): number {
    this.index += 1;
    return (
      minimum + (maximum - minimum) * getUniformValue(this.seed, this.index)
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))];
  }
}
