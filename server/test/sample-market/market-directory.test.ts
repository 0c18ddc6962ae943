import { mkdir, mkdtemp, rm, stat } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  generateSampleMarket,
  SAMPLE_CARDS,
  SAMPLE_PRODUCTS,
} from '../../../dev/sample-market';
import type { LoadReport } from '../../src/market-load/load-report';
import { MarketLoadService } from '../../src/market-load/market-load.service';
import { PriceService } from '../../src/prices/price.service';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';

const IMAGE_PROCESSING_TIMEOUT_MS = 240_000;

let temporaryDirectory: string;
let marketDirectory: string;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'foilworth-sample-'));
  marketDirectory = path.join(temporaryDirectory, 'market');
  await generateSampleMarket(marketDirectory, TEST_TODAY);
}, IMAGE_PROCESSING_TIMEOUT_MS);

afterAll(() => rm(temporaryDirectory, { recursive: true }));

describe('loading the sample market', () => {
  const server = setUpTestServer();
  let report: LoadReport;

  beforeAll(async () => {
    report = await server.app
      .get(MarketLoadService)
      .loadDirectory(marketDirectory);
  }, IMAGE_PROCESSING_TIMEOUT_MS);

  it('loads every file with no bad row', () => {
    const invalidFiles = report.files.filter(
      file => file.status !== 'loaded' || file.problems.length > 0,
    );

    expect(invalidFiles).toEqual([]);
  });

  it('makes today the newest market day', () => {
    expect(report.newestMarketDate).toBe(TEST_TODAY);
  });

  it('prices every product and all cards but one from "Sample data"', async () => {
    const refIds = [
      ...SAMPLE_CARDS.map(card => `de:${card.id}`),
      ...SAMPLE_PRODUCTS.map(product => `sealed:${product.productId}`),
    ];

    const quotes = await server.app.get(PriceService).getDefaultQuotes(refIds);

    expect(
      refIds.filter(refId => quotes.get(refId)?.source !== 'Sample data'),
    ).toEqual(['de:fw03-016']);
  });
});

describe('generateSampleMarket', () => {
  it.each(['images/en/fw01-001.jpg', 'prices/sample-2026-07.csv'])(
    'does not rewrite %s on the next day',
    async fileName => {
      const filePath = path.join(marketDirectory, fileName);
      const { mtimeMs } = await stat(filePath);

      await generateSampleMarket(marketDirectory, '2026-08-23');

      expect((await stat(filePath)).mtimeMs).toBe(mtimeMs);
    },
  );

  it('removes later months when today moves back', async () => {
    await generateSampleMarket(marketDirectory, '2026-07-31');

    expect(
      existsSync(path.join(marketDirectory, 'prices/sample-2026-08.csv')),
    ).toBe(false);
  });

  it('refuses a directory that holds another market', async () => {
    const otherDirectory = path.join(temporaryDirectory, 'other');
    await mkdir(path.join(otherDirectory, 'prices'), { recursive: true });

    await expect(
      generateSampleMarket(otherDirectory, TEST_TODAY),
    ).rejects.toThrow('is not a sample market');
  });
});
