import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { toEpochDay } from '../../src/common/calendar';
import { MarketLoadService } from '../../src/market-load/market-load.service';
import { getPriceOnDay } from '../../src/prices/price-series';
import { PriceService } from '../../src/prices/price.service';
import { getFallbackTiers } from '../../src/prices/tier';
import {
  createMarketFiles,
  writeMarketDirectory,
} from '../support/market-directory';
import { loadMarket } from '../support/market-fixture';
import { clearMarket, setUpMarketServer } from '../support/market-queries';

const { server, getActivity, getSeries } = setUpMarketServer();

const RUN_COUNT = 15;

// These cover consecutive days, a segment boundary (7 to 8 August) and a gap of over 30 days.
const DATES = [
  '2026-06-01',
  '2026-08-06',
  '2026-08-07',
  '2026-08-08',
  '2026-08-09',
  '2026-08-22',
];
const REF_IDS = ['en:tst-1', 'de:tst-1', 'en:tst-2', 'en:tst-3', 'ja:tst-1'];

const FIXED_FILES = {
  cards: [
    {
      refId: 'en:tst-1',
      name: 'Emberfox',
      productId: 1,
      hasPlaceholderVariants: true,
    },
    { refId: 'de:tst-1', name: 'Glutfuchs', productId: 1, finishes: ['holo'] },
    {
      refId: 'en:tst-2',
      name: 'Mossbear',
      productId: 1,
      finishes: ['reverse'],
    },
    { refId: 'en:tst-3', name: 'Potion' },
    { refId: 'ja:tst-1', productId: 1 },
  ],
  sets: [{ id: 'tst', language: 'en', name: 'Ember Skies', expansionId: 70 }],
  singles: [
    { productId: 1, name: 'Emberfox', expansionId: 70 },
    { productId: 2, name: 'Mossbear', expansionId: 70 },
  ],
  links: [{ refId: 'ja:tst-1', productId: 3 }],
  rates: Object.fromEntries(DATES.map(date => [date, { USD: 1.25 }])),
  files: {
    'prices/pricecharting_2026-08-07.csv':
      'id,console-name,product-name,loose-price,graded-price\n7,Pokemon Ember Skies,Potion #3,$5.00,$50.00\n',
  },
};

const dateArbitrary = fc.constantFrom(...DATES);
const amountArbitrary = fc.constantFrom(null, 10, 10, 11, 12);
const rowFields = {
  refId: fc.constantFrom(...REF_IDS),
  finish: fc.constantFrom('', 'reverse'),
  tier: fc.constantFrom('raw_NM', 'PSA_9', 'ANY_9'),
  currency: fc.constantFrom('EUR', 'USD'),
  isLanguageOnly: fc.boolean(),
};
const guideArbitrary = fc.array(
  fc.record({
    idProduct: fc.constantFrom(1, 2, 3),
    trend: amountArbitrary,
    'low-holo': amountArbitrary,
    'trend-holo': amountArbitrary,
  }),
  { minLength: 1, maxLength: 4 },
);
const pricesArbitrary = fc.array(
  fc.record({
    ...rowFields,
    trend: fc.dictionary(dateArbitrary, amountArbitrary, { minKeys: 1 }),
  }),
  { minLength: 1 },
);

const shuffledFilesArbitrary = fc
  .record({
    guides: fc.dictionary(dateArbitrary, guideArbitrary, { minKeys: 2 }),
    prices: pricesArbitrary,
    otherPrices: pricesArbitrary,
    sales: fc.array(
      fc.record({
        ...rowFields,
        date: dateArbitrary,
        price: fc.integer({ min: 1, max: 20 }),
      }),
    ),
  })
  .chain(({ otherPrices, ...market }) => {
    const otherFiles = createMarketFiles({
      prices: otherPrices.map(price => ({ ...price, source: 'Other' })),
    });
    const files = Object.entries({
      ...createMarketFiles({ ...FIXED_FILES, ...market }),
      'prices/other.csv': otherFiles['prices/prices.csv'],
    });
    return fc.shuffledSubarray(files, { minLength: files.length });
  });

async function readMarketState() {
  const markets = REF_IDS.flatMap(refId =>
    [null, 'reverse'].map(finish => ({ refId, finish })),
  );
  const targets = markets.flatMap(market =>
    (['raw_NM', 'PSA_9'] as const).map(tier => ({
      ...market,
      tiers: getFallbackTiers(tier),
    })),
  );
  return {
    markets: await server.database.query(
      'SELECT * FROM markets ORDER BY market_key, finish',
    ),
    guideSeries: await server.database.query(
      'SELECT * FROM guide_series ORDER BY product_id, field, segment',
    ),
    csvSeries: await server.database.query(
      'SELECT * FROM csv_series ORDER BY csv_series',
    ),
    series: await server.app.get(PriceService).loadSeries(targets),
    activity: await Promise.all(
      targets.map(({ refId, finish, tiers: [tier] }) =>
        getActivity(refId, { finish, tier }),
      ),
    ),
  };
}

/** Adds each batch of files to one directory and loads it, starting from an empty market. */
async function loadBatches(batches: [string, string | Buffer][][]) {
  await clearMarket(server);
  const directory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  for (const batch of batches) {
    await writeMarketDirectory(directory, { files: Object.fromEntries(batch) });
    await server.app.get(MarketLoadService).loadFiles(directory);
  }
  await rm(directory, { recursive: true });
  return readMarketState();
}

test('files loaded one by one in any order, and then again, equal one load of them all', () =>
  fc.assert(
    fc.asyncProperty(shuffledFilesArbitrary, async files => {
      const expected = await loadBatches([files]);

      expect(
        await loadBatches([...files.map(file => [file]), files.slice(0, 3)]),
      ).toEqual(expected);
    }),
    { numRuns: RUN_COUNT, endOnFailure: true },
  ));

test("a day's price is the newest value on or before it, the CSV's before Cardmarket's", () => {
  const trendsArbitrary = fc.dictionary(dateArbitrary, amountArbitrary);
  return fc.assert(
    fc.asyncProperty(
      trendsArbitrary,
      trendsArbitrary,
      async (csvTrends, guideTrends) => {
        await clearMarket(server);
        await loadMarket(server, {
          cards: [{ refId: 'en:tst-1', productId: 1 }],
          prices: [{ refId: 'en:tst-1', trend: csvTrends }],
          guides: Object.fromEntries(
            Object.entries(guideTrends).map(([date, trend]) => [
              date,
              [{ idProduct: 1, trend }],
            ]),
          ),
        });
        const values = DATES.map(date => csvTrends[date] ?? guideTrends[date]);
        const expected = DATES.map(
          (_, index) => values.slice(0, index + 1).findLast(Boolean) ?? 0,
        );

        const series = await getSeries('en:tst-1');

        expect(
          DATES.map(
            date =>
              ((series && getPriceOnDay(series, toEpochDay(date))) ?? 0) / 100,
          ),
        ).toEqual(expected);
      },
    ),
    { numRuns: RUN_COUNT },
  );
});
