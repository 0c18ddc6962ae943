import { getMarketKey } from '../catalog/ref-id';
import { groupBy, splitIntoBatches } from '../common/collections';

// The series of a batch this small are garbage before the collector has to move them.
const BATCH_SIZE = 150;

/**
 * Maps `items` in batches of neighbouring markets, and returns the results in the order of `items`.
 * Neighbours share database pages, and only a batch's price series are in memory at a time.
 */
export async function mapInMarketOrder<Item extends { refId: string }, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[], indexes: number[]) => Promise<Result[]>,
): Promise<Result[]> {
  const indexesByKey = groupBy(items.keys(), index =>
    getMarketKey(items[index].refId),
  );
  const sortedIndexes = [...indexesByKey.keys()]
    .sort()
    .flatMap(key => indexesByKey.get(key)!);
  const batches = splitIntoBatches(sortedIndexes, BATCH_SIZE);
  const results = new Array<Result>(items.length);

  // An error closes the shared generator, which ends the other loop too.
  async function mapRemainingBatches(): Promise<void> {
    for (const indexes of batches) {
      const batchResults = await mapBatch(
        indexes.map(index => items[index]),
        indexes,
      );
      indexes.forEach((index, batchIndex) => {
        results[index] = batchResults[batchIndex];
      });
    }
  }

  // With two loops, PostgreSQL reads one batch while this process computes another.
  const loops = [mapRemainingBatches(), mapRemainingBatches()];
  // After an error, neither loop may outlive the caller's transaction.
  await Promise.allSettled(loops);
  await Promise.all(loops);
  return results;
}
