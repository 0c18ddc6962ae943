import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createItemBody,
  createSealedProduct,
  createVault,
  getDateDaysAgo,
} from '../support/vault-fixture';

const server = setUpTestServer();

async function createCardWithSales(
  price: number,
  salesCount: number,
  date = TEST_TODAY,
) {
  const refId = await createCard(server);
  await loadMarket(server, {
    prices: [{ refId, trend: { [date]: price }, salesCount }],
  });
  return refId;
}

test('Insights need Pro', async () => {
  const { api } = await createVault(server);

  expect((await api.get('/insights')).body).toMatchObject({
    statusCode: 403,
    details: { reason: 'insights' },
  });
});

test('an empty vault has no groups and no score', async () => {
  const vault = await createVault(server, { plan: 'pro' });

  expect(await vault.getInsights()).toMatchObject({
    totalEur: '0.00',
    bySet: [],
    byGrade: [],
    liquidity: { score: null },
  });
});

test('the value is broken down by set, by grade and by singles against sealed', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  const refId = await createCard(server, {
    raw_NM: { 0: 10 },
    PSA_10: { 0: 50 },
  });
  await vault.addItem(refId, { quantity: 2 });
  await vault.addItem(refId, { grader: 'PSA', grade: 10 });
  await vault.addItem(await createSealedProduct(server, { 0: 30 }));

  expect(await vault.getInsights()).toMatchObject({
    bySet: [
      { key: 'tst', valueEur: '70.00', unitCount: 3 },
      { key: 'other', valueEur: '30.00' },
    ],
    byGrade: [
      { key: 'PSA_10', sharePercent: 50 },
      { key: 'sealed', sharePercent: 30 },
      { key: 'raw_NM', sharePercent: 20 },
    ],
    byType: [
      { key: 'card', valueEur: '70.00' },
      { key: 'sealed', valueEur: '30.00' },
    ],
  });
});

test('sets after the tenth are merged into one group', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  const refIds = Array.from({ length: 12 }, (_, index) => `en:set${index}-1`);
  await loadMarket(server, {
    cards: refIds.map(refId => ({ refId, name: refId })),
    prices: refIds.map((refId, index) => ({
      refId,
      trend: { [TEST_TODAY]: index + 1 },
    })),
  });
  await vault.api
    .post('/vault/items/batch')
    .send({ items: refIds.map(refId => createItemBody(refId)) });

  const { bySet } = await vault.getInsights();

  expect(bySet.slice(10)).toMatchObject([
    { key: 'other', valueEur: '3.00', unitCount: 2 },
  ]);
});

test('movers are given for 7 and 30 days', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  const refId = await createCard(server, { raw_NM: { 30: 10, 15: 20, 0: 18 } });
  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(30) });

  expect(await vault.getInsights()).toMatchObject({
    movers7d: { up: [], down: [{ changeEur: '-2.00' }] },
    movers30d: { up: [{ changeEur: '8.00' }], down: [] },
  });
});

test('liquidity is averaged by value over the items that have sales data', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(await createCardWithSales(30, 2));
  await vault.addItem(await createCardWithSales(10, 50));
  await vault.addItem(await createCard(server, { raw_NM: { 0: 60 } }));

  // (30 × 20 points + 10 × 100 points) / 40.
  expect((await vault.getInsights()).liquidity).toEqual({
    score: 40,
    salesPerWeek: 14,
    coveragePercent: 40,
  });
});

test('a sales count of zero scores zero', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(await createCardWithSales(30, 0));

  expect((await vault.getInsights()).liquidity).toMatchObject({
    score: 0,
    coveragePercent: 100,
  });
});

test("an earlier day's sales count is unknown, not zero", async () => {
  const vault = await createVault(server, { plan: 'pro' });
  await createCard(server, { raw_NM: { 0: 1 } });
  await vault.addItem(await createCardWithSales(30, 5, getDateDaysAgo(1)));

  expect((await vault.getInsights()).liquidity).toMatchObject({
    score: null,
    coveragePercent: 0,
  });
});

test('raw sales do not count for a graded copy', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(await createCardWithSales(30, 5), {
    grader: 'PSA',
    grade: 10,
  });

  expect((await vault.getInsights()).liquidity.score).toBeNull();
});
