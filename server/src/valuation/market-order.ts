import { getMarketKey } from '../catalog/ref-id';
import { splitIntoBatches } from '../common/collections';

const BATCH_SIZE = 1000;

/**
 * Maps `items` in batches of neighbouring markets, and returns the results in the order of `items`.
 * Neighbours share database pages, and only one batch's price series are in memory at a time.
 */
export async function mapInMarketOrder<Item extends { refId: string }, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[], indexes: number[]) => Promise<Result[]>,
): Promise<Result[]> {
  const keys = items.map(item => getMarketKey(item.refId));
  const sortedIndexes = [...keys.keys()].sort(
    (left, right) =>
      Number(keys[left] > keys[right]) - Number(keys[left] < keys[right]),
  );
  const results = new Array<Result>(items.length);
  for (const indexes of splitIntoBatches(sortedIndexes, BATCH_SIZE)) {
    const batch = indexes.map(index => items[index]);
    const batchResults = await mapBatch(batch, indexes);
    indexes.forEach((index, batchIndex) => {
      results[index] = batchResults[batchIndex];
    });
  }
  return results;
}
