import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createBatchLoader } from '../../src/database/batch-loader';

/** Returns a reader whose batches end only when the test settles them. */
function createReader() {
  const batches: { keys: readonly string[]; resolve; reject }[] = [];
  const loader = createBatchLoader(
    (keys: readonly string[]) =>
      new Promise<string[]>((resolve, reject) =>
        batches.push({ keys, resolve, reject }),
      ),
  );

  async function waitForBatch(index: number) {
    while (!batches[index]) {
      await yieldToEventLoop();
    }
    return batches[index];
  }

  return { readValue: (key: string) => loader.load(key), waitForBatch };
}

test('the calls made during a read share the next one', async () => {
  const { readValue, waitForBatch } = createReader();
  readValue('a');
  const firstBatch = await waitForBatch(0);

  readValue('a');
  await yieldToEventLoop();
  readValue('b');
  firstBatch.resolve(['old']);

  expect((await waitForBatch(1)).keys).toEqual(['a', 'b']);
});

test('a failed read does not fail the next one', async () => {
  const { readValue, waitForBatch } = createReader();
  const firstValue = readValue('a');
  const firstBatch = await waitForBatch(0);
  const secondValue = readValue('b');

  firstBatch.reject(new Error('Connection lost'));
  await expect(firstValue).rejects.toThrow('Connection lost');
  (await waitForBatch(1)).resolve(['value']);

  expect(await secondValue).toBe('value');
});

test('a read that never ends does not block the next one', async () => {
  const { readValue, waitForBatch } = createReader();
  readValue('a');
  await waitForBatch(0);

  const secondValue = readValue('b');
  (await waitForBatch(1)).resolve(['value']);

  expect(await secondValue).toBe('value');
});
