import { randomUUID } from 'node:crypto';
import {
  createLocalReceipt,
  LocalBillingModule,
} from '../../../dev/server/local-billing.module';
import { setUpTestServer, type TestUser } from '../support/test-server';

const EXPIRY = '2026-09-22T10:00:00.000Z';

function createReceipt(expiresAt = EXPIRY, purchaseId: string = randomUUID()) {
  return createLocalReceipt({ purchaseId, expiresAt: new Date(expiresAt) });
}

function redeemReceipt({ api }: TestUser, receipt: string) {
  return api.post('/receipts').send({ receipt });
}

async function getAccount({ api }: TestUser) {
  return (await api.get('/me')).body;
}

describe('with the modules of production', () => {
  const server = setUpTestServer();

  test('a dev receipt is refused and grants nothing', async () => {
    const user = await server.createUser();

    const { body } = await redeemReceipt(user, createReceipt());

    expect(body).toMatchObject({
      statusCode: 400,
      code: 'billing_unavailable',
    });
    expect((await getAccount(user)).plan).toBe('free');
  });

  test('the dev store does not exist', async () => {
    expect((await server.anonymous.post('/dev/purchases')).status).toBe(404);
  });

  test('the limits of both plans are listed', async () => {
    const { api } = await server.createUser();

    expect((await api.get('/plans')).body).toEqual({
      free: { scansPerDay: 20, vaultUnits: 300, features: [] },
      pro: {
        scansPerDay: null,
        vaultUnits: 20_000,
        features: ['alerts', 'insights'],
      },
    });
  });
});

describe('with a receipt verifier', () => {
  const server = setUpTestServer({ modules: [LocalBillingModule] });

  test('a receipt grants Pro until it expires', async () => {
    const user = await server.createUser();

    await redeemReceipt(user, createReceipt());
    expect(await getAccount(user)).toMatchObject({
      plan: 'pro',
      planExpiresAt: EXPIRY,
    });

    await server.setTime(EXPIRY);
    expect((await getAccount(user)).plan).toBe('free');
  });

  test('a renewal of the same purchase extends the plan', async () => {
    const user = await server.createUser();
    const renewedExpiry = '2026-10-22T10:00:00.000Z';
    await redeemReceipt(user, createReceipt(EXPIRY, user.id));

    await redeemReceipt(user, createReceipt(renewedExpiry, user.id));

    expect((await getAccount(user)).planExpiresAt).toBe(renewedExpiry);
  });

  test('a receipt never shortens a plan', async () => {
    const user = await server.createUser({ plan: 'pro' });
    const { planExpiresAt } = await getAccount(user);

    await redeemReceipt(user, createReceipt()).expect(204);

    expect(await getAccount(user)).toMatchObject({ planExpiresAt });
  });

  test('a receipt that several accounts send at once serves one', async () => {
    const users = await Promise.all([
      server.createUser(),
      server.createUser(),
      server.createUser(),
    ]);
    const receipt = createReceipt();

    const responses = await Promise.all(
      users.map(user => redeemReceipt(user, receipt)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      204, 409, 409,
    ]);
  });

  test('deleting an account frees its purchase', async () => {
    const [firstUser, secondUser] = await Promise.all([
      server.createUser(),
      server.createUser(),
    ]);
    const receipt = createReceipt();
    await redeemReceipt(firstUser, receipt);
    await firstUser.api.delete('/me');

    await redeemReceipt(secondUser, receipt);

    expect((await getAccount(secondUser)).plan).toBe('pro');
  });

  test.each([
    ['receipt_invalid', 'not a receipt'],
    ['receipt_expired', createReceipt('2026-08-01')],
    ['invalid_request', ''],
  ])('a bad receipt is refused with %s', async (code, receipt) => {
    const { body } = await redeemReceipt(await server.createUser(), receipt);

    expect(body).toMatchObject({ statusCode: 400, code });
  });
});
