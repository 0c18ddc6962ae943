import { LRUCache } from 'lru-cache';

interface CacheOptions<Input, Value> {
  /** The limit of the sum of `getSize`, which is 1 for each value by default. */
  maxSize: number;
  getSize?(value: Value): number;
  getKey(input: Input): string;
  /** Returns one value for each of `inputs`, in the same order. */
  loadValues(inputs: Input[]): Promise<Value[]>;
}

/** Holds recently used values by revision. Callers share a value and must not mutate it. */
export class RevisionLruCache<Input, Value> {
  // The wrapper lets a value be null or undefined.
  private readonly entries: LRUCache<string, { value: Value }>;

  constructor(private readonly options: CacheOptions<Input, Value>) {
    this.entries = new LRUCache({
      maxSize: options.maxSize,
      sizeCalculation: ({ value }) => options.getSize?.(value) ?? 1,
    });
  }

  /** Returns values that are at least as new as `revision`, in the order of `inputs`. */
  async getValues(
    inputs: readonly Input[],
    revision: number,
  ): Promise<Value[]> {
    const keys = inputs.map(
      input => `${revision}|${this.options.getKey(input)}`,
    );
    const entries = keys.map(key => this.entries.get(key));
    const missingIndexes = [...keys.keys()].filter(index => !entries[index]);
    if (missingIndexes.length > 0) {
      const loadedValues = await this.options.loadValues(
        missingIndexes.map(index => inputs[index]),
      );
      missingIndexes.forEach((index, loadedIndex) => {
        entries[index] = { value: loadedValues[loadedIndex] };
        this.entries.set(keys[index], entries[index]);
      });
    }
    return entries.map(entry => entry!.value);
  }
}
