import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createVault,
  getDateDaysAgo,
  getTotals,
} from '../support/vault-fixture';

const server = setUpTestServer();

test('profit is the value minus the purchase price times the quantity', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 0: 8.7 } });

  const item = await vault.addItem(refId, {
    quantity: 3,
    purchasePriceEur: '5.5',
  });

  expect(item).toMatchObject({
    valueEur: '26.10',
    costEur: '16.50',
    profitEur: '9.60',
    profitPercent: 58.18,
  });
});

test('with no purchase price, the cost is the price on the purchase date', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 9: 8, 5: 10, 0: 15 } });

  const item = await vault.addItem(refId, { acquiredAt: getDateDaysAgo(4) });

  expect(item).toMatchObject({
    costEur: '10.00',
    costSource: 'price_when_acquired',
    profitEur: '5.00',
  });
});

test('a graded card bought before its tier had a price costs the first graded price, not the raw one', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, {
    raw_NM: { 9: 10 },
    PSA_10: { 2: 80, 0: 85 },
  });

  const item = await vault.addItem(refId, {
    grader: 'PSA',
    grade: 10,
    acquiredAt: getDateDaysAgo(5),
  });

  expect(item).toMatchObject({
    costEur: '80.00',
    costSource: 'first_price',
    profitEur: '5.00',
  });
});

test('the cost line follows the tier that values the item on each day', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, {
    raw_NM: { 9: 10 },
    PSA_10: { 1: 80, 0: 85 },
  });

  await vault.addItem(refId, {
    grader: 'PSA',
    grade: 10,
    acquiredAt: getDateDaysAgo(2),
  });

  const { points } = await vault.getHistory();
  expect(points.map(point => point.costEur)).toEqual([
    '10.00',
    '80.00',
    '80.00',
  ]);
});

test('a purchase price of €0 is a cost, with a profit in euros and no percentage', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 0: 12 } });

  const item = await vault.addItem(refId, { purchasePriceEur: '0' });

  expect(item).toMatchObject({
    costEur: '0.00',
    costSource: 'purchase_price',
    profitEur: '12.00',
    profitPercent: null,
  });
});

test('an item with no price is in neither side of the profit', async () => {
  const vault = await createVault(server);
  await vault.addItem(await createCard(server, { raw_NM: { 0: 12 } }), {
    purchasePriceEur: '5',
  });

  await vault.addItem(await createCard(server), { purchasePriceEur: '100' });

  expect(await vault.getSummary()).toMatchObject({
    totalEur: '12.00',
    costEur: '5.00',
    profitEur: '7.00',
    unpricedCount: 1,
  });
});

test('loading new exchange rates changes no stored amount', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server);
  const priceDate = getDateDaysAgo(3);
  await loadMarket(server, {
    rates: { [getDateDaysAgo(4)]: { USD: 1.25 } },
    prices: [{ refId, currency: 'USD', trend: { [priceDate]: 100 } }],
  });
  const { id } = await vault.addItem(refId, { acquiredAt: priceDate });

  await loadMarket(server, {
    rates: { [priceDate]: { USD: 2 }, [TEST_TODAY]: { USD: 4 } },
  });
  await server.database.query('DELETE FROM vault_caches');

  expect(await vault.getItem(id)).toMatchObject({
    valueEur: '80.00',
    costEur: '80.00',
  });
  expect(await getTotals(vault)).toEqual(Array(4).fill('80.00'));
});
