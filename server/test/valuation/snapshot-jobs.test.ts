import { toEpochDay } from '../../src/common/calendar';
import { SnapshotJobService } from '../../src/valuation/snapshot-job.service';
import { SnapshotStore } from '../../src/valuation/snapshot-store';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createItemBody,
  createVault,
  getDateDaysAgo,
  toPriceRows,
} from '../support/vault-fixture';

const server = setUpTestServer();
const acquiredAt = getDateDaysAgo(1);

/** Reads the store, because a request would recompute stale snapshots itself. */
async function listStoredTotals(owner: { id: string }) {
  const today = toEpochDay(TEST_TODAY);
  const snapshots = await server.app
    .get(SnapshotStore)
    .listSnapshots(owner.id, { firstDay: today - 400, lastDay: today + 400 });
  return snapshots.map(snapshot => snapshot.totalCents);
}

async function createVaultWithItem(refId: string, fields: object = {}) {
  const vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(refId, { acquiredAt, ...fields });
  return vault;
}

async function loadRawPriceToday(refId: string, price: number) {
  await loadMarket(server, {
    prices: toPriceRows(refId, { raw_NM: { 0: price } }),
  });
  await server.runJobs();
}

test("a load stores each user's snapshot of the new day", async () => {
  const refId = await createCard(server, { raw_NM: { 1: 10 } });
  const vaults = [
    await createVaultWithItem(refId),
    await createVaultWithItem(refId, { quantity: 3 }),
  ];

  await loadRawPriceToday(refId, 12);

  expect(await Promise.all(vaults.map(listStoredTotals))).toEqual([
    [1000, 1200],
    [3000, 3600],
  ]);
});

test('running the jobs again changes nothing', async () => {
  const refId = await createCard(server, { raw_NM: { 1: 10 } });
  const vault = await createVaultWithItem(refId);
  await loadRawPriceToday(refId, 12);

  await server.app.get(SnapshotJobService).enqueueSnapshotJobs();
  await server.runJobs();

  expect(await listStoredTotals(vault)).toEqual([1000, 1200]);
});

test('vaults of one batch each get the price of their own tier and language', async () => {
  const refId = await createCard(server, {
    raw_NM: { 1: 10 },
    PSA_10: { 1: 80 },
    ANY_9: { 1: 30 },
  });
  const germanRefId = refId.replace('en:', 'de:');
  await loadMarket(server, {
    prices: [
      { refId: germanRefId, isLanguageOnly: true, trend: { [acquiredAt]: 7 } },
    ],
  });
  const vaults = [
    await createVaultWithItem(refId, { condition: 'LP' }),
    await createVaultWithItem(refId, { grader: 'PSA', grade: 10 }),
    await createVaultWithItem(refId, { grader: 'CGC', grade: 9 }),
    await createVaultWithItem(germanRefId),
  ];

  await loadRawPriceToday(refId, 12);

  const totals = await Promise.all(vaults.map(listStoredTotals));
  expect(totals.map(history => history.at(-1))).toEqual([
    1200, 8000, 3000, 700,
  ]);
});

test('a grade that only PriceCharting prices does not share the raw price in a batch', async () => {
  const refId = 'en:pch-3';
  await loadMarket(server, {
    sets: [{ id: 'pch', name: 'Ember Skies' }],
    cards: [{ refId, name: 'Potion' }],
  });
  const vaults = [
    await createVaultWithItem(refId),
    await createVaultWithItem(refId, { grader: 'PSA', grade: 9 }),
  ];

  await loadMarket(server, {
    rates: { [TEST_TODAY]: { USD: 2 } },
    files: {
      [`prices/pricecharting_${TEST_TODAY}.csv`]:
        'id,console-name,product-name,loose-price,graded-price\n7,Pokemon Ember Skies,Potion #3,$6.00,$50.00\n',
    },
  });
  await server.runJobs();

  expect(await Promise.all(vaults.map(listStoredTotals))).toEqual([
    [0, 300],
    [0, 2500],
  ]);
});

test("a load recomputes a large vault's item figures before any read", async () => {
  const refId = await createCard(server, { raw_NM: { 1: 10 } });
  const vault = await createVault(server, { plan: 'pro' });
  const items = Array(200).fill(createItemBody(refId));
  for (let batchIndex = 0; batchIndex < 3; batchIndex++) {
    await vault.api.post('/vault/items/batch').send({ items }).expect(201);
  }

  await loadRawPriceToday(refId, 12);

  expect(
    await server.database.query(
      'SELECT DISTINCT value_cents AS cents FROM vault_items WHERE owner_id = $1',
      [vault.id],
    ),
  ).toEqual([{ cents: 1200 }]);
});

test('the batches together cover every vault', async () => {
  const refId = await createCard(server, { raw_NM: { 1: 10 } });
  const owners = await server.database.query<{ id: string }>(
    `WITH owners AS (
       INSERT INTO profiles (email, handle, display_name, timezone, language, created_at)
       SELECT index || '@example.com', 'user' || index, '', 'UTC', 'en', now()
       FROM generate_series(1, 350) AS index RETURNING id)
     INSERT INTO vault_items (id, owner_id, state, ref_type, ref_id, tier, quantity, acquired_at, created_at)
     SELECT id, id, 'owned', 'card', $1, 'raw_NM', 1, $2, now() FROM owners RETURNING id`,
    [refId, TEST_TODAY],
  );

  await loadRawPriceToday(refId, 43.21);

  expect(await Promise.all(owners.map(listStoredTotals))).toEqual(
    Array(350).fill([4321]),
  );
});
