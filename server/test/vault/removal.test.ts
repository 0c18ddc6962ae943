import { randomUUID } from 'node:crypto';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createSealedProduct,
  createVault,
  getDateDaysAgo,
  getTotals,
} from '../support/vault-fixture';

const server = setUpTestServer();

/** Four units, bought at €10 three days ago and worth €12 each since. */
async function createPurchase() {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 9: 12, 0: 12 } });
  const { id } = await vault.addItem(refId, {
    quantity: 4,
    purchasePriceEur: '10',
    acquiredAt: getDateDaysAgo(3),
  });
  return { vault, id, refId };
}

test('sold in two parts: of 4 bought at €10, one at €15 and one at €8 realise €3 and leave a cost of €20', async () => {
  const { vault, id } = await createPurchase();

  await vault.sellItem(id, { salePriceEur: '15' });
  await vault.sellItem(id, { salePriceEur: '8' });

  expect(await vault.getSummary()).toMatchObject({
    realizedProfitEur: '3.00',
    costEur: '20.00',
    unitCount: 2,
    soldCount: 2,
  });
});

test('a sale keeps earlier history', async () => {
  const { vault, id } = await createPurchase();

  await vault.sellItem(id, { quantity: 3, disposedAt: getDateDaysAgo(1) });

  expect(await getTotals(vault)).toEqual(['48.00', '48.00', '12.00', '12.00']);
});

test('a sale with no price realises nothing', async () => {
  const { vault, id } = await createPurchase();

  expect(await vault.sellItem(id)).toMatchObject({
    state: 'sold',
    proceedsEur: null,
    profitEur: null,
  });
});

test('a later graded price does not change a realised profit', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, {
    raw_NM: { 9: 10 },
    PSA_10: { 0: 80 },
  });
  const { id } = await vault.addItem(refId, {
    grader: 'PSA',
    grade: 10,
    acquiredAt: getDateDaysAgo(5),
  });

  const soldItem = await vault.sellItem(id, {
    disposedAt: getDateDaysAgo(2),
    salePriceEur: '15',
  });

  expect(soldItem).toMatchObject({ profitEur: '5.00', isEstimated: true });
});

test('the client can choose the id of the sold part', async () => {
  const { vault, id } = await createPurchase();
  const splitItemId = randomUUID();

  await vault.sellItem(id, { splitItemId });

  expect(await vault.getItem(splitItemId)).toMatchObject({
    state: 'sold',
    quantity: 1,
  });
});

test("a sale's date and price can be corrected", async () => {
  const { vault, id } = await createPurchase();
  await vault.sellItem(id, { quantity: 4, salePriceEur: '150' });

  await vault.updateItem(id, {
    disposedAt: getDateDaysAgo(2),
    salePriceEur: '15',
  });

  expect((await vault.getSummary()).realizedProfitEur).toBe('20.00');
  expect(await getTotals(vault)).toEqual(['48.00', '0.00', '0.00', '0.00']);
});

test.each([1, 4])(
  'undoing a sale of %i of 4 units restores one item and its history',
  async quantity => {
    const { vault, id } = await createPurchase();
    const expectedHistory = await vault.getHistory();
    const soldItem = await vault.sellItem(id, { quantity, salePriceEur: '15' });

    await vault.undoDisposal(soldItem.id);

    expect(await vault.listItems()).toMatchObject([
      { id, quantity: 4, salePriceEur: null },
    ]);
    expect(await vault.getHistory()).toEqual(expectedHistory);
  },
);

test('an undone sale stays a separate item if the rest was edited', async () => {
  const { vault, id } = await createPurchase();
  const soldItem = await vault.sellItem(id);
  await vault.updateItem(id, { condition: 'LP' });

  await vault.undoDisposal(soldItem.id);

  expect(await vault.listItems()).toMatchObject([
    { quantity: 3, condition: 'LP' },
    { quantity: 1, condition: 'NM' },
  ]);
});

test.each([
  [{ quantity: 5 }, 'quantity_exceeds_item'],
  [{ disposedAt: getDateDaysAgo(4) }, 'disposed_before_acquired'],
  [{ disposedAt: getDateDaysAgo(-1) }, 'date_in_future'],
])('a sale with %j is refused as %s', async (fields, code) => {
  const { vault, id } = await createPurchase();

  await expect(vault.sellItem(id, fields)).rejects.toThrow(code);
});

test('parallel sales cannot sell more units than the item has', async () => {
  const { vault, id } = await createPurchase();

  await Promise.allSettled(
    Array.from({ length: 8 }, () => vault.sellItem(id, { salePriceEur: '11' })),
  );

  expect(await vault.getSummary()).toMatchObject({
    soldCount: 4,
    realizedProfitEur: '4.00',
  });
});

test('a deleted item leaves all history', async () => {
  const { vault, id } = await createPurchase();

  await vault.deleteItem(id);

  expect(await vault.listItems()).toEqual([]);
  expect(await getTotals(vault)).toEqual([]);
});

test('undoing a deletion restores the history', async () => {
  const { vault, id } = await createPurchase();
  const expectedHistory = await vault.getHistory();
  await vault.deleteItem(id);

  await vault.restoreItem(id);

  expect(await vault.getHistory()).toEqual(expectedHistory);
});

test('a deleted sale is restored as a sale', async () => {
  const { vault, id } = await createPurchase();
  const soldItem = await vault.sellItem(id, { salePriceEur: '15' });
  await vault.deleteItem(soldItem.id);

  expect(await vault.restoreItem(soldItem.id)).toEqual(soldItem);
});

test('repeating a deletion or its undo changes nothing', async () => {
  const { vault, id } = await createPurchase();

  await vault.deleteItem(id);
  await vault.deleteItem(id);
  await vault.restoreItem(id);
  await vault.restoreItem(id);

  expect(await getTotals(vault)).toEqual(Array(4).fill('48.00'));
});

test('an opened sealed product stops counting on the day it is opened and stays listed', async () => {
  const vault = await createVault(server);
  const refId = await createSealedProduct(server, { 9: 100, 0: 100 });
  const { id } = await vault.addItem(refId, { acquiredAt: getDateDaysAgo(2) });

  await vault.openItem(id, { disposedAt: getDateDaysAgo(1) });

  expect(await getTotals(vault)).toEqual(['100.00', '0.00', '0.00']);
  expect(await vault.listItems()).toMatchObject([
    { id, state: 'opened', valueEur: null },
  ]);
});

test('a sealed product that is added as opened is neither valued nor unpriced', async () => {
  const vault = await createVault(server);

  await vault.addItem(await createSealedProduct(server, { 0: 100 }), {
    openedAt: TEST_TODAY,
  });

  expect(await vault.getSummary()).toMatchObject({
    totalEur: '0.00',
    unpricedCount: 0,
    openedCount: 1,
  });
});

test('a card cannot be opened', async () => {
  const { vault, id } = await createPurchase();

  await expect(vault.openItem(id)).rejects.toThrow('cannot be opened');
});
