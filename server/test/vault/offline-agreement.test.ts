import { queryItems } from '../../../src/domain/vaultListQuery';
import { setUpTestServer } from '../support/test-server';
import {
  createCard,
  createSealedProduct,
  createVault,
  type VaultClient,
} from '../support/vault-fixture';

const server = setUpTestServer();

let vault: VaultClient;

beforeAll(async () => {
  vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 0: 10 } });
  const itemFields: [string, object][] = [
    [refId, { purchasePriceEur: '30.00', note: 'Kæreste Größe' }],
    [refId, { quantity: 2, purchasePriceEur: '1.00', note: 'подарок' }],
    [refId, { quantity: 3, purchasePriceEur: '9.00', grader: 'PSA', grade: 9 }],
    [await createSealedProduct(server, { 0: 140 }), { note: "Farfetch'd ♀" }],
    [await createCard(server), { note: 'ピカチュウ' }],
  ];
  for (const [itemRefId, fields] of itemFields) {
    await vault.addItem(itemRefId, fields);
  }
  const soldItem = await vault.addItem(refId);
  await vault.sellItem(soldItem.id, { salePriceEur: '12.00' });
});

test.each([
  { order: 'asc' },
  { sort: 'change' },
  { sort: 'change', order: 'asc' },
  { graded: true },
  { sealed: true },
  { unpriced: true },
  { estimated: true },
  { sold: true },
  { setId: 'tst' },
  { q: 'kaereste grosse' },
  { q: 'ПОДАРОК' },
  { q: 'farfetchd f' },
  { q: 'カチュ' },
  { q: 'psa 9' },
] as const)(
  "the app's offline list equals the server's for %j",
  async fields => {
    const query = { sort: 'value', ...fields } as const;
    const allItems = [
      ...(await vault.listItems()),
      ...(await vault.listItems({ sold: true })),
    ];

    const serverItems = await vault.listItems(query);

    expect(serverItems).not.toEqual([]);
    expect(queryItems(allItems, query)).toEqual(serverItems);
  },
);
