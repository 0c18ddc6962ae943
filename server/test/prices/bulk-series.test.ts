import type { PriceTarget } from '../../src/prices/price-target';
import { PriceService } from '../../src/prices/price.service';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';

const server = setUpTestServer();

/** More cards than one batch holds. Each costs its number in euros. */
const CARDS = Array.from({ length: 400 }, (_, index) => ({
  refId: `en:tst-${400 - index}`,
  euros: 400 - index,
}));

function getTargets({ refId }: { refId: string }): PriceTarget[] {
  return [
    { refId, finish: null, tiers: ['PSA_10'] },
    { refId, finish: null, tiers: ['raw_NM'] },
  ];
}

beforeAll(() =>
  loadMarket(server, {
    cards: CARDS.map(({ refId }) => ({ refId })),
    prices: CARDS.map(({ refId, euros }) => ({
      refId,
      trend: { [TEST_TODAY]: euros },
    })),
  }),
);

test('each item gets the series of its own targets, in the order of the items', async () => {
  const results = await server.app
    .get(PriceService)
    .mapWithSeries(CARDS, getTargets, (_card, seriesList) =>
      seriesList.map(series => series && series.cents[0]),
    );

  expect(results).toEqual(CARDS.map(card => [null, card.euros * 100]));
});

test('an error of the mapping function ends the mapping', async () => {
  const mapItem = jest.fn(() => {
    throw new Error('Mapping failed');
  });

  await expect(
    server.app.get(PriceService).mapWithSeries(CARDS, getTargets, mapItem),
  ).rejects.toThrow('Mapping failed');
  expect(mapItem).toHaveBeenCalledTimes(1);
});
