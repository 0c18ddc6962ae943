import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import { createVault } from '../support/vault-fixture';

const server = setUpTestServer();

/** A card with no variants, in a market with no sets file and no product list. */
function loadMinimalCard(localId: string, fields: object = {}) {
  const card = {
    id: `min-${localId}`,
    localId,
    name: 'Emberfox',
    set: { id: 'min' },
    ...fields,
  };
  return loadMarket(server, {
    files: { 'catalog/cards.en.jsonl': JSON.stringify(card) },
  });
}

test('a server that has searched the empty catalog finds the first loaded card', async () => {
  const { api } = await server.createUser();
  await api.get('/search?q=emberfox').expect(200);
  await loadMinimalCard('1');

  const { body } = await api.get('/search?q=emberfox').expect(200);

  expect(body.items).toContainEqual(
    expect.objectContaining({ refId: 'en:min-1' }),
  );
});

test('a guide of one row values a minimal card', async () => {
  await loadMinimalCard('2', { thirdParty: { cardmarket: 2 } });
  await loadMarket(server, {
    guides: { [TEST_TODAY]: [{ idProduct: 2, trend: 10 }] },
  });
  const vault = await createVault(server);

  const item = await vault.addItem('en:min-2', { condition: 'NM' });

  expect(item.valueEur).toBe('10.00');
});

test('a sale that is loaded before its card prices it', async () => {
  await loadMarket(server, {
    sales: [{ refId: 'en:min-3', tier: 'PSA_10', date: TEST_TODAY, price: 80 }],
  });
  await loadMinimalCard('3');
  const { api } = await server.createUser();

  const { body } = await api.get('/cards/en:min-3/prices?finish=').expect(200);

  expect(body.tiers).toMatchObject([
    { tier: 'PSA_10', valueEur: '80.00', date: TEST_TODAY },
  ]);
});
