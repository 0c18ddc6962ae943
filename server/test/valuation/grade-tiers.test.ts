import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createSealedProduct,
  createVault,
} from '../support/vault-fixture';

const server = setUpTestServer();

const PSA_10 = { grader: 'PSA', grade: 10 };

function createGradedCard() {
  return createCard(server, { raw_NM: { 0: 10 }, PSA_10: { 0: 80 } });
}

test('a card with raw €10 and PSA 10 €80 is worth €80 as PSA 10', async () => {
  const vault = await createVault(server);

  const item = await vault.addItem(await createGradedCard(), PSA_10);

  expect(item).toMatchObject({
    valueEur: '80.00',
    isEstimated: false,
    price: { tier: 'PSA_10', date: TEST_TODAY },
  });
});

test.each([
  [{ grader: 'BGS', grade: 9.5 }, 'estimated_from_raw'],
  [{ condition: 'HP' }, 'not_adjusted_for_condition'],
])(
  '%j with no price of its own takes the raw price, labelled %s',
  async (grading, estimateReason) => {
    const vault = await createVault(server);

    const item = await vault.addItem(await createGradedCard(), grading);

    expect(item).toMatchObject({
      valueEur: '10.00',
      isEstimated: true,
      price: { tier: 'raw_NM', estimateReason },
    });
  },
);

test('the summary says how much of the total is estimated', async () => {
  const vault = await createVault(server);
  const refId = await createGradedCard();
  await vault.addItem(refId, PSA_10);
  await vault.addItem(refId, { condition: 'LP', quantity: 2 });

  expect(await vault.getSummary()).toMatchObject({
    totalEur: '100.00',
    estimatedEur: '20.00',
    estimatedCount: 1,
  });
});

test('each finish is valued in its own market', async () => {
  const vault = await createVault(server);
  const refId = 'en:fin-1';
  await loadMarket(server, {
    cards: [{ refId, name: 'Emberfox', finishes: ['normal', 'reverse'] }],
    prices: [
      { refId, trend: { [TEST_TODAY]: 0.36 } },
      { refId, finish: 'reverse', trend: { [TEST_TODAY]: 1.86 } },
    ],
  });

  await vault.addItem(refId);
  await vault.addItem(refId, { finish: 'reverse' });

  expect((await vault.getSummary()).totalEur).toBe('2.22');
});

test('grading an item replaces its condition', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(await createGradedCard(), {
    condition: 'NM',
  });

  expect(await vault.updateItem(id, PSA_10)).toMatchObject({
    condition: null,
    valueEur: '80.00',
  });
});

test('setting a condition replaces the grade', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(await createGradedCard(), PSA_10);

  expect(await vault.updateItem(id, { condition: 'NM' })).toMatchObject({
    grader: null,
    grade: null,
    valueEur: '10.00',
  });
});

test('the all-PSA-10 value keeps the current value of whatever has no PSA 10 price', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(await createGradedCard(), { quantity: 2 });
  await vault.addItem(await createCard(server, { raw_NM: { 0: 3 } }));
  await vault.addItem(await createSealedProduct(server, { 0: 100 }));

  expect((await vault.getSummary()).allPsa10Eur).toBe('263.00');
});

test('the all-PSA-10 report ranks the cards that would gain most', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  const refId = await createGradedCard();
  await vault.addItem(refId);
  await vault.addItem(refId, { quantity: 2 });
  await vault.addItem(refId, PSA_10);
  await vault.addItem(await createCard(server, { raw_NM: { 0: 3 } }));

  expect((await vault.api.get('/vault/all-psa10')).body).toMatchObject({
    gainEur: '210.00',
    cardCount: 5,
    psa10PricedCount: 4,
    topGains: [
      { psa10ValueEur: '160.00', gainEur: '140.00' },
      { psa10ValueEur: '80.00', gainEur: '70.00' },
    ],
  });
});
