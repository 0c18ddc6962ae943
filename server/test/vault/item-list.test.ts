import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createVault,
  type VaultClient,
} from '../support/vault-fixture';

const server = setUpTestServer();

let vault: VaultClient;

async function listNames(query: object) {
  return (await vault.listItems(query)).map(item => item.entry.name);
}

beforeAll(async () => {
  const priceToday = (refId: string, price: number) => ({
    refId,
    trend: { [TEST_TODAY]: price },
  });
  await loadMarket(server, {
    sets: [
      { id: 'one', name: 'First Light' },
      { id: 'two', name: 'Deep Tide' },
    ],
    cards: [
      { refId: 'en:one-1', name: 'Émberfox' },
      { refId: 'en:one-2', name: 'Mossback' },
      { refId: 'en:two-1', name: 'Tidefin' },
      { refId: 'en:two-2', name: 'Galewing' },
    ],
    sealed: [{ productId: 900, name: 'Gift Tin' }],
    prices: [
      priceToday('en:one-1', 10),
      priceToday('en:one-2', 30),
      priceToday('en:two-2', 5),
      priceToday('sealed:900', 20),
    ],
  });
  vault = await createVault(server);
  await vault.addItem('en:one-1', {
    purchasePriceEur: '1',
    note: 'Red binder',
  });
  await vault.addItem('en:two-1');
  await vault.addItem('en:one-2', {
    purchasePriceEur: '40',
    grader: 'PSA',
    grade: 9,
  });
  await vault.addItem('sealed:900');
  await vault.sellItem((await vault.addItem('en:two-2')).id);
});

test.each([
  [{ sort: 'value' }, ['Mossback', 'Gift Tin', 'Émberfox', 'Tidefin']],
  [
    { sort: 'value', order: 'asc' },
    ['Émberfox', 'Gift Tin', 'Mossback', 'Tidefin'],
  ],
  [{ sort: 'change' }, ['Émberfox', 'Gift Tin', 'Mossback', 'Tidefin']],
  [{ sort: 'added' }, ['Gift Tin', 'Mossback', 'Tidefin', 'Émberfox']],
])('%j gives the order %j', async (query, expectedNames) => {
  expect(await listNames(query)).toEqual(expectedNames);
});

test.each([
  [{ setId: 'one' }, ['Mossback', 'Émberfox']],
  [{ refId: 'en:one-1' }, ['Émberfox']],
  [{ refId: 'de:one-1' }, ['Émberfox']],
  [{ refId: 'ja:one-1' }, []],
  [{ graded: true }, ['Mossback']],
  [{ sealed: true }, ['Gift Tin']],
  [{ unpriced: true }, ['Tidefin']],
  [{ estimated: true }, ['Mossback']],
  [{ sold: true }, ['Galewing']],
  [{ q: 'EMBER' }, ['Émberfox']],
  [{ q: 'light moss' }, ['Mossback']],
  [{ q: 'red binder' }, ['Émberfox']],
  [{ q: "x%' OR 1=1" }, []],
])('%j lists %j', async (query, expectedNames) => {
  expect(await listNames(query)).toEqual(expectedNames);
});

test.each([
  ['value', 'desc'],
  ['value', 'asc'],
  ['change', 'desc'],
  ['added', 'asc'],
])(
  'pages sorted by %s %s list each item once, with equal and missing values',
  async (sort, order) => {
    const pagedVault = await createVault(server);
    for (const refId of [
      'en:one-1',
      'en:two-1',
      'en:one-1',
      'en:two-1',
      'en:one-1',
    ]) {
      await pagedVault.addItem(refId);
    }

    const pagedItems = [];
    let cursor;
    do {
      const { body } = await pagedVault.api
        .get('/vault/items')
        .query({ sort, order, limit: 2, cursor });
      pagedItems.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);

    expect(pagedItems).toHaveLength(5);
    expect(pagedItems).toEqual(await pagedVault.listItems({ sort, order }));
  },
);

test.each([
  '/vault/items?cursor=abc',
  '/vault/items?limit=0',
  '/vault/items?sort=name',
  '/vault/items?q=a&q=b',
  '/vault/items?q=%00',
  '/vault/items/1',
  '/vault/history?range=5y',
  '/vault/movers?limit=1000',
  '/vault/preview?refId=en:one-1&quantity=x',
])('GET %s is a bad request', async url => {
  expect((await vault.api.get(url)).status).toBe(400);
});

test("the sets to filter by are those of the vault's items, by name", async () => {
  expect((await vault.api.get('/vault/sets')).body.sets).toEqual([
    { setId: 'two', setName: 'Deep Tide', unitCount: 1 },
    { setId: 'one', setName: 'First Light', unitCount: 2 },
  ]);
});

test('a Japanese set is not merged with a western set of the same id', async () => {
  await loadMarket(server, { cards: [{ refId: 'ja:one-1', name: 'ヒノコ' }] });
  const mixedVault = await createVault(server);
  await mixedVault.addItem('en:one-1');
  await mixedVault.addItem('ja:one-1');

  expect(await mixedVault.listItems({ setId: 'ja:one' })).toMatchObject([
    { refId: 'ja:one-1' },
  ]);
});

test('the summary counts cards and sealed products separately', async () => {
  expect(await vault.getSummary()).toMatchObject({
    unitCount: 4,
    cardCount: 3,
    sealedCount: 1,
  });
});

test('search finds a card by the name that a later load gave it', async () => {
  const refId = await createCard(server);
  const renamedVault = await createVault(server);
  await renamedVault.addItem(refId);

  await loadMarket(server, { cards: [{ refId, name: 'Frostpaw' }] });

  expect(await renamedVault.listItems({ q: 'frost' })).toMatchObject([
    { refId },
  ]);
});
