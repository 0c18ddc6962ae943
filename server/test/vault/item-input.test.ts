import { randomUUID } from 'node:crypto';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createItemBody,
  createSealedProduct,
  createVault,
  getDateDaysAgo,
  getTotals,
} from '../support/vault-fixture';

const server = setUpTestServer();

let refId: string;

beforeAll(async () => {
  refId = await createCard(server, {
    raw_NM: { 2: 10, 0: 12 },
    PSA_10: { 0: 80 },
  });
});

test.each([
  [{ grader: 'PSA', grade: 9.5 }, 'invalid_grade'],
  [{ grader: 'BGS', grade: 9.3 }, 'invalid_grade'],
  [{ grader: 'PSA' }, 'invalid_grade'],
  [{ grade: 10 }, 'invalid_grade'],
  [{ condition: 'NM', grader: 'PSA', grade: 10 }, 'invalid_grade'],
  [{ refId: 'en:missing-1' }, 'unknown_ref'],
  [{ refType: 'sealed' }, 'unknown_ref'],
  [{ finish: 'reverse' }, 'unknown_finish'],
  [{ acquiredAt: getDateDaysAgo(-1) }, 'date_in_future'],
  [{ acquiredAt: '2026-02-30' }, 'invalid_request'],
  [{ acquiredAt: '0001-01-01' }, 'invalid_request'],
  [{ quantity: 0 }, 'invalid_request'],
  [{ quantity: 1000 }, 'invalid_request'],
  [{ purchasePriceEur: '-1' }, 'invalid_request'],
  [{ purchasePriceEur: '1.005' }, 'invalid_request'],
  [{ openedAt: TEST_TODAY }, 'invalid_request'],
])('an item with %j is refused as %s', async (fields, code) => {
  const { api } = await createVault(server);

  const response = await api
    .post('/vault/items')
    .send(createItemBody(refId, fields));

  expect(response.body).toMatchObject({ statusCode: 400, code });
});

test.each([
  [{ grade: 9.5 }, 'invalid_grade'],
  [{ disposedAt: TEST_TODAY }, 'invalid_request'],
  [{ salePriceEur: '5' }, 'invalid_request'],
  [{ state: 'sold' }, 'invalid_request'],
])(
  'an edit of an owned PSA 10 with %j is refused as %s',
  async (changes, code) => {
    const vault = await createVault(server);
    const { id } = await vault.addItem(refId, { grader: 'PSA', grade: 10 });

    await expect(vault.updateItem(id, changes)).rejects.toThrow(code);
  },
);

test('a sealed product cannot have a grade', async () => {
  const vault = await createVault(server);
  const productRefId = await createSealedProduct(server, { 0: 100 });

  await expect(
    vault.addItem(productRefId, { grader: 'PSA', grade: 10 }),
  ).rejects.toThrow('invalid_grade');
});

test('the largest purchase is exact to the cent', async () => {
  const vault = await createVault(server, { plan: 'pro' });

  await vault.addItem(refId, { quantity: 999, purchasePriceEur: '9999999.99' });

  expect((await vault.getSummary()).costEur).toBe('9989999990.01');
});

test('an edit keeps the fields that it does not name', async () => {
  const vault = await createVault(server);
  const item = await vault.addItem(refId, {
    condition: 'LP',
    purchasePriceEur: '5',
  });

  expect(await vault.updateItem(item.id, { note: 'Binder 2' })).toEqual({
    ...item,
    note: 'Binder 2',
  });
});

test('an edit can clear the purchase price', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(refId, { purchasePriceEur: '5' });

  expect(await vault.updateItem(id, { purchasePriceEur: null })).toMatchObject({
    purchasePriceEur: null,
    costEur: '12.00',
  });
});

test('an edit can replace the card', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(refId);

  await vault.updateItem(id, {
    refId: await createCard(server, { raw_NM: { 0: 99 } }),
  });

  expect(await getTotals(vault)).toEqual(['99.00']);
});

test('an edit can refer to an id that the client chose', async () => {
  const vault = await createVault(server);
  const id = randomUUID();
  await vault.addItem(refId, { id });

  expect((await vault.updateItem(id, { quantity: 2 })).valueEur).toBe('24.00');
});

test("a client-chosen id cannot overwrite another user's item", async () => {
  const owner = await createVault(server);
  const otherUser = await createVault(server);
  const item = await owner.addItem(refId);

  await expect(
    otherUser.addItem(refId, { id: item.id, quantity: 5 }),
  ).rejects.toThrow('item_exists');

  expect(await owner.getItem(item.id)).toEqual(item);
});

test.each([
  ['get', ''],
  ['get', '/history'],
  ['patch', ''],
  ['delete', ''],
  ['post', '/restore'],
  ['post', '/sale'],
  ['post', '/opening'],
  ['delete', '/disposal'],
] as const)(
  "%s /vault/items/:id%s does not find another user's item",
  async (method, suffix) => {
    const { id } = await (await createVault(server)).addItem(refId);
    const { api } = await createVault(server);

    const response = await api[method](`/vault/items/${id}${suffix}`).send({
      quantity: 1,
      disposedAt: TEST_TODAY,
    });

    expect(response.status).toBe(404);
  },
);

test('an add that is sent twice with one Idempotency-Key acts once', async () => {
  const vault = await createVault(server);
  const sendRequest = () =>
    vault.api
      .post('/vault/items')
      .set('Idempotency-Key', 'add-1')
      .send(createItemBody(refId));

  await Promise.all([sendRequest().expect(201), sendRequest().expect(201)]);

  expect((await vault.getSummary()).unitCount).toBe(1);
});

test('a batch returns its items in order', async () => {
  const { api } = await createVault(server);
  const items = [1, 2].map(quantity => createItemBody(refId, { quantity }));

  const response = await api.post('/vault/items/batch').send({ items });

  expect(response.body.items).toMatchObject([
    { valueEur: '12.00' },
    { valueEur: '24.00' },
  ]);
});

test('a batch with one invalid item adds nothing', async () => {
  const vault = await createVault(server);
  const items = [createItemBody(refId), createItemBody('en:missing-1')];

  await vault.api.post('/vault/items/batch').send({ items }).expect(400);

  expect(await vault.listItems()).toEqual([]);
});

test('a preview shows the figures that the saved item gets', async () => {
  const vault = await createVault(server);
  const fields = {
    quantity: 2,
    grader: 'PSA',
    grade: 10,
    purchasePriceEur: '50',
  };

  const { body } = await vault.api
    .get('/vault/preview')
    .query({ refId, ...fields });

  expect(body).toMatchObject({ valueEur: '160.00', profitEur: '60.00' });
  expect(await vault.addItem(refId, fields)).toMatchObject(body);
});

test('a preview of a sale shows its proceeds and realised profit', async () => {
  const { api } = await createVault(server);

  const { body } = await api
    .get('/vault/preview')
    .query({ refId, quantity: 2, purchasePriceEur: '10', salePriceEur: '15' });

  expect(body).toMatchObject({ proceedsEur: '30.00', profitEur: '10.00' });
});

test("an item's history starts at its first price", async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(refId, {
    quantity: 2,
    acquiredAt: '2020-03-01',
  });

  expect((await vault.api.get(`/vault/items/${id}/history`)).body).toEqual({
    points: [
      { date: getDateDaysAgo(2), valueEur: '20.00' },
      { date: getDateDaysAgo(1), valueEur: '20.00' },
      { date: TEST_TODAY, valueEur: '24.00' },
    ],
    marketMoveEur: '4.00',
    marketMovePercent: 20,
  });
});
