import { MarketOverviewService } from '../../src/prices/market-overview.service';
import { loadMarket } from '../support/market-fixture';
import {
  setUpTestServer,
  TEST_TODAY,
  type TestUser,
} from '../support/test-server';

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  await loadMarket(server, {
    cards: [
      { refId: 'en:tst-1', finishes: ['normal', 'reverse'] },
      { refId: 'en:tst-2' },
      { refId: 'en:tst-3', productId: 103 },
      { refId: 'ja:tst-1' },
    ],
    sealed: [{ productId: 900, name: 'Test Booster Box' }],
    guides: { [TEST_TODAY]: [{ idProduct: 103, trend: 5, low: 3, avg7: 4.5 }] },
    prices: [
      {
        refId: 'en:tst-1',
        trend: { '2026-07-20': 7, '2026-08-15': 8, [TEST_TODAY]: 10 },
      },
      { refId: 'en:tst-1', finish: 'reverse', trend: { [TEST_TODAY]: 14 } },
      { refId: 'de:tst-1', isLanguageOnly: true, trend: { [TEST_TODAY]: 16 } },
      {
        refId: 'en:tst-1',
        tier: 'raw_LP',
        trend: { '2026-08-21': 7.5, [TEST_TODAY]: 7.5 },
      },
      {
        refId: 'en:tst-1',
        tier: 'PSA_10',
        trend: { [TEST_TODAY]: 80 },
        askLow: 90,
      },
      { refId: 'en:tst-1', tier: 'BGS_9.5', trend: { '2026-04-10': 40 } },
      { refId: 'sealed:900', trend: { [TEST_TODAY]: 120 } },
    ],
    sales: [
      { refId: 'en:tst-1', tier: 'PSA_10', date: '2026-08-18', price: 70 },
      { refId: 'en:tst-1', tier: 'PSA_10', date: '2026-08-20', price: 85 },
    ],
  });
  user = await server.createUser();
});

async function getCardPrices(refId, finish?) {
  const response = await user.api
    .get(`/cards/${refId}/prices`)
    .query({ finish })
    .expect(200);
  return response.body;
}

async function getTierPrice(tier, refId = 'en:tst-1') {
  return (await getCardPrices(refId)).tiers.find(price => price.tier === tier);
}

test('only tiers with their own price are listed, with their multiple of raw', async () => {
  const { tiers } = await getCardPrices('en:tst-1');

  expect(
    tiers.map(price => [price.tier, price.valueEur, price.multipleOfRaw]),
  ).toEqual([
    ['raw_NM', '10.00', null],
    ['raw_LP', '7.50', 0.75],
    ['PSA_10', '80.00', 8],
    ['BGS_9.5', '40.00', 4],
  ]);
});

test('a finish has its own prices', async () => {
  expect(await getCardPrices('en:tst-1', 'reverse')).toMatchObject({
    finish: 'reverse',
    tiers: [{ tier: 'raw_NM', valueEur: '14.00' }],
  });
});

test('an empty finish is the default one', async () => {
  expect((await getCardPrices('en:tst-1', '')).finish).toBe('normal');
});

test('a price for one language outranks the shared one', async () => {
  expect(await getTierPrice('raw_NM', 'de:tst-1')).toMatchObject({
    valueEur: '16.00',
    isSharedAcrossLanguages: false,
  });
});

test('a Japanese card has neither western prices nor western printings', async () => {
  expect(await getCardPrices('ja:tst-1')).toMatchObject({
    tiers: [],
    printings: [{ refId: 'ja:tst-1' }],
  });
});

test.each([
  ['a rising price', 'raw_NM', { amountEur: '2.00', percent: 25 }],
  ['a flat price', 'raw_LP', { amountEur: '0.00', percent: 0 }],
  ['a price that is only carried forward', 'BGS_9.5', null],
])('the 7-day change of %s', async (_description, tier, expectedChange) => {
  expect((await getTierPrice(tier)).change7d).toEqual(expectedChange);
});

test('a first price has no 7-day change', async () => {
  expect((await getTierPrice('raw_NM', 'en:tst-3')).change7d).toBeNull();
});

test('the chart has 30 days and ends on the newest market day', async () => {
  const { points } = await getTierPrice('raw_NM');

  expect(points).toHaveLength(30);
  expect(points[0]).toEqual({ date: '2026-07-24', valueEur: '7.00' });
  expect(points[29]).toEqual({ date: TEST_TODAY, valueEur: '10.00' });
});

test('the chart has no point before the first price', async () => {
  const { points } = await getTierPrice('raw_LP');

  expect(points.map(point => point.date)).toEqual(['2026-08-21', TEST_TODAY]);
});

test('an old price keeps its own date', async () => {
  expect(await getTierPrice('BGS_9.5')).toMatchObject({
    date: '2026-04-10',
    isOld: true,
  });
});

test('individual sales are listed newest first and counted', async () => {
  expect(await getTierPrice('PSA_10')).toMatchObject({
    salesCount7d: 2,
    recentSales: [
      { amountEur: '85.00', date: '2026-08-20' },
      { amountEur: '70.00', date: '2026-08-18' },
    ],
  });
});

test('a Cardmarket price has an ask and an average, but no sale or count', async () => {
  expect(await getTierPrice('raw_NM', 'en:tst-3')).toMatchObject({
    lowestAsk: { amountEur: '3.00', source: 'Cardmarket', date: TEST_TODAY },
    soldAverage: { amountEur: '4.50' },
    salesCount7d: null,
    recentSales: [],
  });
});

test('a sealed product has the one tier "sealed"', async () => {
  expect(await getCardPrices('sealed:900')).toMatchObject({
    finish: null,
    tiers: [{ tier: 'sealed', valueEur: '120.00', multipleOfRaw: null }],
  });
});

test('a card with no price has no tiers', async () => {
  expect((await getCardPrices('en:tst-2')).tiers).toEqual([]);
});

test('a load that commits during the read shows in the entry and in the prices', async () => {
  const refId = 'en:tst-5';
  await loadMarket(server, { cards: [{ refId, name: 'Before' }] });
  const overviews = server.app.get(MarketOverviewService);
  jest
    .spyOn(overviews, 'findOverview')
    .mockImplementationOnce(async (...args) => {
      await loadMarket(server, {
        cards: [{ refId, name: 'After' }],
        prices: [{ refId, trend: { [TEST_TODAY]: 3 } }],
      });
      return overviews.findOverview(...args);
    });

  expect(await getCardPrices(refId)).toMatchObject({
    entry: { name: 'After' },
    tiers: [{ valueEur: '3.00' }],
  });
});

test.each([
  ['en:tst-99/prices', 404, 'not_found'],
  ['tst-1/prices', 404, 'not_found'],
  ['en:tst-1/prices?finish=holo', 400, 'unknown_finish'],
  ['en:%00/prices', 400, 'invalid_request'],
])('/cards/%s answers %i %s', async (path, status, code) => {
  const { body } = await user.api.get(`/cards/${path}`).expect(status);

  expect(body.code).toBe(code);
});
