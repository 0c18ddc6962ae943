import { PlanService } from '../../src/plans/plan.service';
import { SummaryService } from '../../src/vault/summary.service';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer } from '../support/test-server';
import { createCard, createVault, toPriceRows } from '../support/vault-fixture';

const server = setUpTestServer();

/** Creates a vault worth €10 whose summary and item list are cached. */
async function createCachedVault() {
  const refId = await createCard(server, { raw_NM: { 1: 10 } });
  const vault = await createVault(server);
  await vault.addItem(refId);
  await vault.getSummary();
  await vault.listItems();
  return { vault, refId };
}

afterEach(() => jest.restoreAllMocks());

test('an unchanged summary is not computed again', async () => {
  const { vault } = await createCachedVault();
  const getSummary = jest.spyOn(server.app.get(SummaryService), 'getSummary');

  expect((await vault.getSummary()).totalEur).toBe('10.00');
  expect(getSummary).not.toHaveBeenCalled();
});

test('each user has their own response to one URL', async () => {
  const { vault, refId } = await createCachedVault();
  const otherVault = await createVault(server);
  await otherVault.addItem(refId, { quantity: 3 });

  expect((await otherVault.getSummary()).totalEur).toBe('30.00');
  expect((await vault.getSummary()).totalEur).toBe('10.00');
});

describe('a cached response is replaced', () => {
  test('after a write', async () => {
    const { vault, refId } = await createCachedVault();

    await vault.addItem(refId);

    expect((await vault.getSummary()).totalEur).toBe('20.00');
  });

  test.each([
    ["UPDATE vault_items SET note = 'New' WHERE owner_id = $1", ['New']],
    ['DELETE FROM vault_items WHERE owner_id = $1', []],
  ])('after another process runs %s', async (sql, expectedNotes) => {
    const { vault } = await createCachedVault();

    await server.database.query(sql, [vault.id]);

    const items = await vault.listItems();
    expect(items.map(item => item.note)).toEqual(expectedNotes);
  });

  test('after a price load', async () => {
    const { vault, refId } = await createCachedVault();

    await loadMarket(server, {
      prices: toPriceRows(refId, { raw_NM: { 0: 12 } }),
    });

    expect((await vault.getSummary()).totalEur).toBe('12.00');
  });

  test('after a catalog load', async () => {
    const { vault, refId } = await createCachedVault();

    await loadMarket(server, { cards: [{ refId, name: 'Renamed' }] });

    const [item] = await vault.listItems();
    expect(item.entry.name).toBe('Renamed');
  });

  test("at midnight in the user's time zone", async () => {
    const { vault } = await createCachedVault();

    await server.setTime('2026-08-22T22:00:01Z');

    expect((await vault.getSummary()).today).toBe('2026-08-23');
  });

  test('after a move west repeats the date that ended during the request', async () => {
    await server.setTime('2026-08-22T21:59:00Z');
    const vault = await createVault(server);
    await vault.listItems();
    const summaries = server.app.get(SummaryService);
    jest
      .spyOn(summaries, 'getSummary')
      .mockImplementationOnce(async profile => {
        await server.setTime('2026-08-22T22:01:00Z');
        return summaries.getSummary(profile);
      });
    await vault.getSummary();

    await vault.api
      .patch('/me')
      .send({ timezone: 'Europe/Lisbon' })
      .expect(200);

    expect((await vault.getSummary()).today).toBe('2026-08-22');
  });

  test('after a change of plan', async () => {
    const { vault } = await createCachedVault();

    await server.app
      .get(PlanService)
      .grantPro(vault.id, new Date('2100-01-01'));

    expect((await vault.getSummary()).allPsa10Eur).toBe('10.00');
  });
});
