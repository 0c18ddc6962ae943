import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { MarketLoadService } from '../../src/market-load/market-load.service';
import {
  createMarketFiles,
  type FixtureMarket,
  writeMarketDirectory,
} from '../support/market-directory';
import { setUpMarketServer } from '../support/market-queries';

const { server, getValue, listSteps } = setUpMarketServer();

const refId = 'en:tst-1';
const otherRefId = 'en:tst-2';
const price = { refId, trend: { '2026-08-21': 10 } };
const otherPrice = { refId: otherRefId, trend: { '2026-08-21': 20 } };
let directory: string;

async function updateDirectory(market: FixtureMarket) {
  await writeMarketDirectory(directory, market);
  await server.app.get(MarketLoadService).loadFiles(directory);
}

async function loadArchiveAndCorrection() {
  const archive = createMarketFiles({ prices: [price] })['prices/prices.csv'];
  await updateDirectory({
    files: { 'prices/prices.csv.gz': gzipSync(archive) },
  });
  await updateDirectory({ prices: [{ refId, trend: { '2026-08-21': 11 } }] });
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  await updateDirectory({ cards: [{ refId }, { refId: otherRefId }] });
});
afterEach(() => rm(directory, { recursive: true }));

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

test('an export of the latest sales keeps the earlier sales', async () => {
  const sales = [
    { refId, date: '2026-08-21', price: 10, saleId: 'a' },
    { refId, date: '2026-08-21', price: 20, saleId: 'b' },
    { refId, date: '2026-08-22', price: 60, saleId: 'c' },
  ];
  await updateDirectory({ sales: sales.slice(0, 2) });

  await updateDirectory({ sales: sales.slice(1) });

  expect(await getValue(refId)).toBe('30.00');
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
  await rm(path.join(directory, 'prices/prices.csv'));

  await updateDirectory({});

  expect(await getValue(refId)).toBe('11.00');
});
