import { NestFactory } from '@nestjs/core';
import { AppModule } from '../../src/app.module';
import { loadMarket } from '../support/market-fixture';
import {
  startTestServer,
  TEST_TODAY,
  type TestServer,
} from '../support/test-server';
import {
  createCard,
  createVault,
  getDateDaysAgo,
  getTotals,
  toPriceRows,
} from '../support/vault-fixture';

// Each test has its own database, because the newest market day is global.
let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

/** One card, bought three days ago, whose newest price is €10 on that day. */
async function createPurchase() {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 3: 10 } });
  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(3) });
  return { vault, refId };
}

test('a load by another application instance shows in the next read', async () => {
  const { vault, refId } = await createPurchase();
  const app = await NestFactory.createApplicationContext(
    AppModule.forRoot(server),
    { logger: false },
  );

  await loadMarket(
    { app },
    { prices: toPriceRows(refId, { raw_NM: { 0: 15 } }) },
  );
  await app.close();

  expect(await vault.getSummary()).toMatchObject({
    totalEur: '15.00',
    changeTodayEur: '5.00',
  });
});

test('a page that was read before a load shows the new price after it', async () => {
  const { vault, refId } = await createPurchase();
  await vault.listItems();

  await loadMarket(server, {
    prices: toPriceRows(refId, { raw_NM: { 0: 15 } }),
  });

  expect(await vault.listItems()).toMatchObject([{ valueEur: '15.00' }]);
});

test('a late price file mends history', async () => {
  const { vault, refId } = await createPurchase();
  await loadMarket(server, {
    prices: toPriceRows(refId, { raw_NM: { 0: 15 } }),
  });
  await vault.getSummary();

  await loadMarket(server, {
    prices: toPriceRows(refId, { raw_NM: { 2: 12 } }),
  });

  expect(await getTotals(vault)).toEqual(['10.00', '12.00', '12.00', '15.00']);
});

test('a corrected product link replaces the whole history', async () => {
  const vault = await createVault(server);
  const refId = 'en:lnk-1';
  const guideRows = [
    { idProduct: 1, trend: 10 },
    { idProduct: 2, trend: 20 },
  ];
  await loadMarket(server, {
    cards: [{ refId, productId: 1 }],
    guides: { [getDateDaysAgo(1)]: guideRows, [TEST_TODAY]: guideRows },
  });
  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(1) });

  await loadMarket(server, { links: [{ refId, productId: 2 }] });

  expect(await getTotals(vault)).toEqual(['20.00', '20.00']);
});

test('items that are added while loads run end with the right history', async () => {
  const { vault, refId } = await createPurchase();
  let isLoading = true;
  let unitCount = 1;
  async function loadPrices() {
    for (const daysAgo of [0, 2, 1]) {
      await loadMarket(server, {
        prices: toPriceRows(refId, { raw_NM: { [daysAgo]: 13 - daysAgo } }),
      });
    }
    isLoading = false;
  }
  async function addItems() {
    for (; isLoading; unitCount++) {
      await vault.addItem(refId, { acquiredAt: getDateDaysAgo(3) });
    }
  }

  await Promise.all([loadPrices(), addItems()]);

  expect(await getTotals(vault)).toEqual(
    [10, 11, 12, 13].map(price => (price * unitCount).toFixed(2)),
  );
});

test('after midnight the chart ends on the new day', async () => {
  const { vault } = await createPurchase();

  await server.setTime('2026-08-22T22:01:00Z');

  expect((await vault.getHistory()).points.at(-1)).toMatchObject({
    date: '2026-08-23',
    totalEur: '10.00',
  });
});

test('changes end on the newest market day, which the summary names, and the chart ends today', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, {
    raw_NM: { 27: 10, 26: 12, 20: 15 },
  });

  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(60) });

  expect(await vault.getSummary()).toMatchObject({
    priceDate: getDateDaysAgo(20),
    changeTodayEur: '3.00',
    change7dEur: '5.00',
  });
  expect((await vault.getHistory()).points.at(-1).date).toBe(TEST_TODAY);
});

test('the 7-day change is kept when the newest market day is over a year old', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 505: 10, 500: 12 } });

  await vault.addItem(refId, { acquiredAt: '2020-03-01' });

  expect((await vault.getSummary()).change7dEur).toBe('2.00');
});

test("a price dated after the user's today applies from the user's midnight", async () => {
  await server.setTime('2026-08-22T03:00:00Z');
  const vault = await createVault(server, { timezone: 'America/Los_Angeles' });
  const refId = await createCard(server, { raw_NM: { 1: 10, 0: 12 } });

  const item = await vault.addItem(refId, { acquiredAt: getDateDaysAgo(1) });
  await server.setTime('2026-08-22T07:01:00Z');

  expect(item).toMatchObject({
    valueEur: '10.00',
    price: { valueEur: '10.00' },
  });
  expect((await vault.getSummary()).totalEur).toBe('12.00');
});

test("a purchase after midnight counts on the year's first day once a move west repeats the date", async () => {
  await server.setTime('2026-08-22T20:30:00Z');
  const vault = await createVault(server, { timezone: 'Europe/Helsinki' });
  const refId = await createCard(server, { raw_NM: { 400: 10, 0: 10 } });
  const purchase = { acquiredAt: getDateDaysAgo(400) };
  await vault.addItem(refId, purchase);
  await server.setTime('2026-08-22T21:30:00Z');
  await vault.addItem(refId, purchase);

  await vault.api.patch('/me').send({ timezone: 'Europe/Lisbon' }).expect(200);

  expect(await getTotals(vault, '1y')).toEqual(Array(365).fill('20.00'));
});

describe('after a move from Helsinki at 00:30 to Lisbon at 22:30', () => {
  async function createHelsinkiVault(acquiredAt: string) {
    await server.setTime('2026-08-22T21:30:00Z');
    const vault = await createVault(server, { timezone: 'Europe/Helsinki' });
    const { id } = await vault.addItem(
      await createCard(server, { raw_NM: { 0: 10 } }),
      { acquiredAt },
    );
    await vault.api
      .patch('/me')
      .send({ timezone: 'Europe/Lisbon' })
      .expect(200);
    return { vault, id };
  }

  test("the chart ends on Lisbon's date", async () => {
    const { vault } = await createHelsinkiVault('2026-08-22');

    expect((await vault.getHistory()).points).toMatchObject([
      { date: '2026-08-22' },
    ]);
  });

  test("a card bought on Helsinki's date still counts", async () => {
    const { vault } = await createHelsinkiVault('2026-08-23');

    expect((await vault.getSummary()).totalEur).toBe('10.00');
    expect(await getTotals(vault)).toEqual(['10.00']);
  });

  test('deleting that card can be undone', async () => {
    const { vault, id } = await createHelsinkiVault('2026-08-23');
    await vault.deleteItem(id);

    await vault.restoreItem(id);

    expect(await getTotals(vault)).toEqual(['10.00']);
  });

  test("back-dating that card returns the chart to Lisbon's date", async () => {
    const { vault, id } = await createHelsinkiVault('2026-08-23');

    await vault.updateItem(id, { acquiredAt: '2026-08-22' });

    expect((await vault.getHistory()).points).toMatchObject([
      { date: '2026-08-22' },
    ]);
  });
});
