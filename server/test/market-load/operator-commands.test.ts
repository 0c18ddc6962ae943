import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import {
  type FixtureMarket,
  writeMarketDirectory,
} from '../support/market-directory';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';
import { runOperator } from '../support/operator';

const { server, getValue } = setUpMarketServer();

async function runLoad(market: FixtureMarket) {
  const directory = await mkdtemp(
    path.join(server.settings.MEDIA_DIR, 'market-'),
  );
  await writeMarketDirectory(directory, market);
  return runOperator(server, 'load', directory);
}

test('load prints a summary with each bad row', async () => {
  const { stdout } = await runLoad({
    cards: [{ refId: 'en:tst-1' }],
    prices: [
      { refId: 'en:tst-1', trend: { '2025-01-01': 5, '2025-01-02': 'five' } },
    ],
  });

  expect(stdout).toContain(
    [
      'prices/prices.csv: 2 read, 1 changed, 1 skipped',
      '  prices/prices.csv, line 3: trend: "five" is not an amount of 0 or more.',
      'Files: 2 loaded, 0 unchanged, 0 ignored, 0 failed',
      'Finishes and links: 1 changed',
      'Newest market day: 2025-01-01',
    ].join('\n'),
  );
});

test('load exits with code 1 and names a file that failed', async () => {
  await expect(
    runLoad({ files: { 'prices/price_guide_6.json': '{"version":' } }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('prices/price_guide_6.json was not loaded'),
  });
});

test('the output of doubtful-links loads as links.csv', async () => {
  await loadMarket(server, {
    cards: ['en:tst-1', 'en:tst-2'].map(refId => ({
      refId,
      name: 'Potion',
      productId: 1,
    })),
    sets: [{ id: 'tst', expansionId: 70 }],
    singles: [1, 2].map(productId => ({
      productId,
      name: 'Potion',
      expansionId: 70,
    })),
    guides: { '2026-08-22': [{ idProduct: 2, trend: 7 }] },
  });
  const { stdout } = await runOperator(server, 'doubtful-links');

  await loadMarket(server, { files: { 'products/links.csv': stdout } });

  expect(await getValue('en:tst-2')).toBe('7.00');
});
