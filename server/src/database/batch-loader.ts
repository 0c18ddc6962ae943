import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';

/** A read on a stalled connection must not hold up the later ones. */
const MAX_BATCH_DELAY_MS = 100;

/**
 * A batch is read after all its calls, so none gets an older value than a query of its own would.
 * It also waits for the previous batch, so that batches grow with the load.
 */
export function createBatchLoader<Key, Value>(
  readValues: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  let previousBatch: Promise<unknown> = Promise.resolve();

  function readBatch(keys: readonly Key[]): Promise<Value[]> {
    const values = readValues(keys);
    previousBatch = Promise.race([
      Promise.allSettled([values]),
      sleep(MAX_BATCH_DELAY_MS, undefined, { ref: false }),
    ]);
    return values;
  }

  return new DataLoader(readBatch, {
    cache: false,
    batchScheduleFn: dispatchBatch =>
      previousBatch.then(() => setImmediate(dispatchBatch)),
  });
}
