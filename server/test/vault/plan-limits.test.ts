import { PlanService } from '../../src/plans/plan.service';
import { setUpTestServer } from '../support/test-server';
import {
  createCard,
  createItemBody,
  createVault,
  getTotals,
} from '../support/vault-fixture';

const server = setUpTestServer();

let refId: string;

beforeAll(async () => {
  refId = await createCard(server, { raw_NM: { 0: 1 }, PSA_10: { 0: 9 } });
});

/** A vault with items of 400 and 5 units, whose Pro plan has expired. `id` is the smaller item. */
async function createLapsedVault() {
  const vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(refId, { quantity: 400 });
  const { id } = await vault.addItem(refId, { quantity: 5 });
  await server.app.get(PlanService).grantPro(vault.id, new Date('2026-08-01'));
  return { vault, id };
}

test('a free vault refuses its 301st unit with the reason for the Paywall', async () => {
  const vault = await createVault(server);
  await vault.addItem(refId, { quantity: 300 });

  const response = await vault.api
    .post('/vault/items')
    .send(createItemBody(refId));

  expect(response.body).toMatchObject({
    statusCode: 403,
    code: 'plan_limit',
    details: { reason: 'vault' },
  });
});

test('a Pro vault refuses its 20,001st unit', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  const items = Array(40).fill(createItemBody(refId, { quantity: 500 }));
  await vault.api.post('/vault/items/batch').send({ items }).expect(201);

  await expect(vault.addItem(refId)).rejects.toThrow('plan_limit');
});

test('30 parallel adds of 15 units stop at 300', async () => {
  const vault = await createVault(server);

  await Promise.allSettled(
    Array.from({ length: 30 }, () => vault.addItem(refId, { quantity: 15 })),
  );

  expect((await vault.getSummary()).unitCount).toBe(300);
  expect(await getTotals(vault)).toEqual(['300.00']);
});

test('an edit cannot raise the quantity past the limit', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(refId);

  await expect(vault.updateItem(id, { quantity: 301 })).rejects.toThrow(
    'plan_limit',
  );
});

test('undoing a deletion cannot exceed the limit', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(refId, { quantity: 300 });
  await vault.deleteItem(id);
  await vault.addItem(refId);

  await expect(vault.restoreItem(id)).rejects.toThrow('plan_limit');
});

test('undoing a sale cannot exceed the limit', async () => {
  const vault = await createVault(server);
  const soldItem = await vault.sellItem(
    (await vault.addItem(refId, { quantity: 300 })).id,
  );
  await vault.addItem(refId);

  await expect(vault.undoDisposal(soldItem.id)).rejects.toThrow('plan_limit');
});

test('the free plan has no all-PSA-10 figures', async () => {
  const vault = await createVault(server);
  await vault.addItem(refId);

  expect((await vault.getSummary()).allPsa10Eur).toBeNull();
  expect((await vault.api.get('/vault/all-psa10')).status).toBe(403);
});

describe('after Pro lapses above the free limit', () => {
  test('the vault can be viewed', async () => {
    const { vault } = await createLapsedVault();

    expect((await vault.getSummary()).totalEur).toBe('405.00');
  });

  test('adding is refused', async () => {
    const { vault } = await createLapsedVault();

    await expect(vault.addItem(refId)).rejects.toThrow('plan_limit');
  });

  test('editing is refused', async () => {
    const { vault, id } = await createLapsedVault();

    await expect(vault.updateItem(id, { note: 'Binder' })).rejects.toThrow(
      'plan_limit',
    );
  });

  test('selling works', async () => {
    const { vault, id } = await createLapsedVault();

    await vault.sellItem(id);

    expect((await vault.getSummary()).unitCount).toBe(404);
  });

  test('deleting works', async () => {
    const { vault, id } = await createLapsedVault();

    await vault.deleteItem(id);

    expect((await vault.getSummary()).unitCount).toBe(400);
  });

  test('a deletion can be undone', async () => {
    const { vault, id } = await createLapsedVault();
    await vault.deleteItem(id);

    await vault.restoreItem(id);

    expect((await vault.getSummary()).unitCount).toBe(405);
  });
});
