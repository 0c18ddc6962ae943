import { rm } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { createMarketFiles } from '../support/market-directory';
import { setUpMarketServer } from '../support/market-queries';
import { setUpReusedDirectory } from '../support/reused-directory';

const { server, getValue, listSteps } = setUpMarketServer();
const { getFilePath, updateDirectory } = setUpReusedDirectory(server);

const refId = 'en:tst-1';
const otherRefId = 'en:tst-2';
const price = { refId, trend: { '2026-08-21': 10 } };
const otherPrice = { refId: otherRefId, trend: { '2026-08-21': 20 } };

async function loadArchiveAndCorrection() {
  const archive = createMarketFiles({ prices: [price] })['prices/prices.csv'];
  await updateDirectory({
    files: { 'prices/prices.csv.gz': gzipSync(archive) },
  });
  await updateDirectory({ prices: [{ refId, trend: { '2026-08-21': 11 } }] });
}

beforeEach(() =>
  updateDirectory({ cards: [{ refId }, { refId: otherRefId }] }),
);

test("an export of each card's latest price keeps the earlier prices", async () => {
  await updateDirectory({ prices: [price, otherPrice] });

  await updateDirectory({
    prices: [{ refId, trend: { '2026-08-22': 11 } }, otherPrice],
  });

  expect(await listSteps(refId)).toEqual([
    '2026-08-21 10.00 new',
    '2026-08-22 11.00',
  ]);
});

test('a repeated download keeps the rows of an earlier version of the file', async () => {
  await updateDirectory({ prices: [price] });
  await updateDirectory({ prices: [otherPrice] });

  await updateDirectory({ prices: [otherPrice] });

  expect(await getValue(refId)).toBe('10.00');
});

test("removing a card's first price withdraws it", async () => {
  const laterPrice = { refId, trend: { '2026-08-22': 11 } };
  await updateDirectory({ prices: [price, laterPrice, otherPrice] });

  await updateDirectory({ prices: [laterPrice, otherPrice] });

  expect(await listSteps(refId)).toEqual(['2026-08-22 11.00 new']);
});

test('a cumulative file withdraws a removed price while it gains a day', async () => {
  const firstPrice = { refId, trend: { '2026-08-20': 9 } };
  await updateDirectory({ prices: [firstPrice, price, otherPrice] });

  await updateDirectory({
    prices: [firstPrice, { refId, trend: { '2026-08-22': 9 } }, otherPrice],
  });

  expect(await listSteps(refId)).toEqual(['2026-08-20 9.00 new']);
});

test('a gzipped archive does not replace the newer file of the same name', async () => {
  await loadArchiveAndCorrection();

  await updateDirectory({});

  expect(await getValue(refId)).toBe('11.00');
});

test('an invalid correction keeps the stored price', async () => {
  await updateDirectory({ prices: [price, otherPrice] });

  await updateDirectory({
    prices: [{ refId, trend: { '2026-08-21': '1x' } }, otherPrice],
  });

  expect(await getValue(refId)).toBe('10.00');
});

test('deleting the newer file does not restore the prices of its gzipped archive', async () => {
  await loadArchiveAndCorrection();
  await rm(getFilePath('prices/prices.csv'));

  await updateDirectory({});

  expect(await getValue(refId)).toBe('11.00');
});

test('days that are appended one by one are stored as a rebuild stores them', async () => {
  const listSeries = () => server.database.query('SELECT * FROM csv_series');
  const loadPrice = (day: number, trend: number) =>
    updateDirectory({
      prices: [{ refId, trend: { [`2026-08-${day}`]: trend } }],
    });
  for (const [day, trend] of [
    [17, 5],
    [18, 5],
    [19, 6],
    [21, 6],
    [22, 6],
  ]) {
    await loadPrice(day, trend);
  }
  const appendedSeries = await listSeries();

  await loadPrice(17, 4);
  await loadPrice(17, 5);

  expect(await listSeries()).toEqual(appendedSeries);
});
