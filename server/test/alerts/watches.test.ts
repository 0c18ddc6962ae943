import { MAX_WATCH_COUNT } from '../../src/alerts/watch.service';
import { CARD_TIERS } from '../../src/prices/tier';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer } from '../support/test-server';
import { createCard } from '../support/vault-fixture';

const server = setUpTestServer();
let refId: string;

beforeAll(async () => {
  refId = await createCard(server, {
    raw_NM: { 7: 10, 0: 12 },
    PSA_10: { 7: 100, 0: 80 },
  });
});

test("a free user's watch shows the price and weekly move of its tier", async () => {
  const { api } = await server.createUser();

  await api.post('/watches').send({ refId, tier: 'PSA_10' });

  expect((await api.get('/watches')).body.items).toMatchObject([
    {
      entry: { refId },
      finish: 'normal',
      price: { valueEur: '80.00' },
      change7dPercent: -20,
    },
  ]);
});

test('parallel requests for one target create one watch', async () => {
  const { api } = await server.createUser();

  await Promise.all(
    [{}, { finish: 'normal' }, { tier: 'raw_NM' }].map(fields =>
      api.post('/watches').send({ refId, ...fields }),
    ),
  );

  expect((await api.get('/watches')).body.items).toHaveLength(1);
});

test('the pages list each watch once, newest first', async () => {
  const { api } = await server.createUser();
  for (const tier of CARD_TIERS) {
    await api.post('/watches').send({ refId, tier });
  }

  const { body: firstPage } = await api.get('/watches');
  const { body: lastPage } = await api
    .get('/watches')
    .query({ cursor: firstPage.nextCursor });

  expect(
    [...firstPage.items, ...lastPage.items].map(watch => watch.tier),
  ).toEqual(CARD_TIERS.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  [{ refId: 'en:none-1' }, 'unknown_ref'],
  [{ finish: 'reverse' }, 'unknown_finish'],
  [{ tier: 'sealed' }, 'invalid_request'],
  [{ tier: 'PSA_11' }, 'invalid_request'],
])('a watch with %j is refused with %s', async (fields, code) => {
  const { api } = await server.createUser();

  const { body } = await api.post('/watches').send({ refId, ...fields });

  expect(body).toMatchObject({ statusCode: 400, code });
});

test.each(['abc', '-1', '1.5', '1e30'])(
  'the cursor %s is refused',
  async cursor => {
    const { api } = await server.createUser();

    expect((await api.get('/watches').query({ cursor })).status).toBe(400);
  },
);

test('a watch is still found after the catalog drops its finish', async () => {
  const { api } = await server.createUser();
  const target = { refId: 'en:drop-1', finish: 'holo', tier: 'raw_NM' };
  await loadMarket(server, {
    cards: [{ refId: target.refId, finishes: ['holo'] }],
  });
  const { body: watch } = await api.post('/watches').send(target);
  await loadMarket(server, {
    cards: [{ refId: target.refId, finishes: ['normal'] }],
  });

  const { body } = await api.get('/alert-rules/target').query(target);

  expect(body).toMatchObject({
    watchId: watch.id,
    entry: { finishes: ['normal'] },
  });
});

test('a watch above the maximum count is refused', async () => {
  const { id, api } = await server.createUser();
  await server.database.query(
    `INSERT INTO watches (id, owner_id, ref_id, tier)
     SELECT gen_random_uuid(), $1, 'sealed:' || generate_series(1, $2::integer), 'sealed'`,
    [id, MAX_WATCH_COUNT],
  );

  const { body } = await api.post('/watches').send({ refId });

  expect(body).toMatchObject({ statusCode: 409, code: 'watch_limit' });
});
