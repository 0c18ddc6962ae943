import { setImmediate } from 'node:timers/promises';
import { mapInMarketOrder } from '../../src/valuation/market-order';

const ITEMS = Array.from({ length: 2000 }, (_, index) => ({
  refId: `en:tst-${(index * 7919) % 1500}`,
  index,
}));

test('results keep the order of the items', async () => {
  const indexes = await mapInMarketOrder(ITEMS, async batch =>
    batch.map(item => item.index),
  );

  expect(indexes).toEqual([...ITEMS.keys()]);
});

test('an error ends the mapping once the batch in progress has finished', async () => {
  const events: string[] = [];
  const mapBatch = jest
    .fn(async batch => {
      await setImmediate();
      events.push('batch finished');
      return batch;
    })
    .mockRejectedValueOnce(new Error('Connection lost'));

  await mapInMarketOrder(ITEMS, mapBatch).catch(error =>
    events.push(error.message),
  );

  expect(events).toEqual(['batch finished', 'Connection lost']);
});
