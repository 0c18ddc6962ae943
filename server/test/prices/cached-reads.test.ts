import { formatEuros } from '../../src/common/money';
import { PriceService } from '../../src/prices/price.service';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getEntry } = setUpMarketServer();

const REF_IDS = ['en:tst-1', 'de:tst-1', 'fr:tst-1'];

function loadPrice(refId: string, price: number, isLanguageOnly = false) {
  return loadMarket(server, {
    prices: [{ refId, isLanguageOnly, trend: { '2026-08-22': price } }],
  });
}

async function getDefaultValues() {
  const quotes = await server.app.get(PriceService).getDefaultQuotes(REF_IDS);
  return [...quotes.values()].map(quote => formatEuros(quote.cents));
}

beforeEach(async () => {
  await loadMarket(server, {
    cards: [{ refId: 'en:tst-1' }],
    prices: [{ refId: 'en:tst-1', trend: { '2026-08-21': 10 } }],
  });
  await getDefaultValues();
});

test('a load replaces the cached quotes of all languages', async () => {
  await loadPrice('en:tst-1', 12);

  expect(await getDefaultValues()).toEqual(['12.00', '12.00', '12.00']);
});

test.each([
  ['en:tst-1', ['30.00', '10.00', '10.00']],
  ['de:tst-1', ['10.00', '30.00', '10.00']],
])('a price for %s alone is not shared', async (refId, expected) => {
  await loadPrice(refId, 30, true);

  expect(await getDefaultValues()).toEqual(expected);
});

test('a card that was unknown is found after its load', async () => {
  expect(await getEntry('en:tst-2')).toBeUndefined();

  await loadMarket(server, { cards: [{ refId: 'en:tst-2', name: 'New' }] });

  expect((await getEntry('en:tst-2'))?.name).toBe('New');
});
