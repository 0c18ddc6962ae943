import { gzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { createMarketFiles } from '../support/market-directory';
import { loadMarket, tryLoadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import { createVault, type VaultClient } from '../support/vault-fixture';
import {
  corruptBytes,
  invalidCell,
  replaceOneValue,
} from './support/invalid-values';
import {
  getRunParameters,
  PROPERTY_TIMEOUT_MS,
} from './support/run-parameters';

const refId = 'en:tst-1';
const RECORD_COUNT = { minLength: 1, maxLength: 30, size: 'max' } as const;

// One valid file of each format.
const VALID_FILES = createMarketFiles({
  cards: [
    {
      refId,
      name: 'Emberfox',
      finishes: ['normal', 'reverse'],
      productId: 101,
      hp: 60,
      attacks: ['Flare'],
    },
  ],
  sets: [
    {
      id: 'tst',
      name: 'Ember Skies',
      abbreviation: 'EMS',
      releaseDate: '2026-01-01',
      expansionId: 7,
    },
  ],
  singles: [{ productId: 101, name: 'Emberfox [Flare]', expansionId: 7 }],
  sealed: [{ productId: 900, name: 'Ember Skies Booster Box', expansionId: 7 }],
  links: [{ refId, finish: 'reverse', productId: 101 }],
  rates: { '2026-08-21': { USD: 1.25 } },
  guides: {
    [TEST_TODAY]: [
      { idProduct: 101, trend: 10, low: 8, avg7: 9, 'trend-holo': 12 },
    ],
  },
  prices: [
    {
      refId,
      tier: 'PSA_10',
      currency: 'USD',
      trend: { [TEST_TODAY]: 90 },
      askLow: 80,
      soldAverage: 85,
      salesCount: 3,
    },
  ],
  sales: [
    { refId, tier: 'PSA_9', date: TEST_TODAY, price: 40, saleId: 'sale-1' },
  ],
  files: {
    [`prices/pricecharting_${TEST_TODAY}.csv`]:
      'id,tcg-id,product-name,console-name,loose-price,graded-price\n77,501,Emberfox #1,Pokemon Ember Skies,$6.00,$50.00\n',
  },
});
const READ_PATHS = [
  `/cards/${refId}/prices`,
  '/search?q=ember',
  '/search/sets',
  '/vault/history',
  '/insights',
];

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const server = setUpTestServer();
let vault: VaultClient;

beforeAll(async () => {
  await loadMarket(server, { files: VALID_FILES });
  vault = await createVault(server, { plan: 'pro' });
  await vault.addItem(refId, { grader: 'PSA', grade: 10 });
  await vault.addItem('sealed:900');
});

beforeEach(() => loadMarket(server, { files: VALID_FILES }));

function generateRecords<Value>(
  validRecord: Value,
  replacement?: fc.Arbitrary<unknown>,
) {
  return fc.array(
    replaceOneValue(fc.constant(validRecord), replacement),
    RECORD_COUNT,
  );
}

/** Generates well-formed files in which each record has one invalid value. */
function generateInvalidRecords(
  fileName: string,
  validText: string,
): fc.Arbitrary<string> {
  if (fileName.endsWith('.csv')) {
    const [header, row] = parse(validText);
    return generateRecords(row, invalidCell).map(rows =>
      stringify([header, ...rows]),
    );
  }
  const document = JSON.parse(validText);
  if (fileName.endsWith('.jsonl')) {
    return generateRecords(document).map(records =>
      records.map(record => JSON.stringify(record)).join('\n'),
    );
  }
  const listKey = Object.keys(document).find(key =>
    Array.isArray(document[key]),
  )!;
  return fc
    .oneof(
      generateRecords(document[listKey][0]).map(records => ({
        ...document,
        [listKey]: records,
      })),
      replaceOneValue(fc.constant(document)),
    )
    .map(value => JSON.stringify(value));
}

async function expectLoadToBeReported(
  fileName: string,
  content: Buffer | string,
) {
  const report = await tryLoadMarket(server, {
    files: { [fileName]: content },
  });

  expect(['loaded', 'failed']).toContain(report.files[0].status);
  await Promise.all(READ_PATHS.map(path => vault.api.get(path).expect(200)));
}

describe.each(Object.entries(VALID_FILES))('%s', (fileName, validContent) => {
  test('with invalid values is reported, and breaks no read', () =>
    fc.assert(
      fc.asyncProperty(
        generateInvalidRecords(fileName, validContent.toString()),
        content => expectLoadToBeReported(fileName, content),
      ),
      getRunParameters(12),
    ));

  test('with corrupt bytes is reported, and breaks no read', () =>
    fc.assert(
      fc.asyncProperty(corruptBytes(Buffer.from(validContent)), content =>
        expectLoadToBeReported(fileName, content),
      ),
      getRunParameters(10),
    ));
});

test('a corrupt gzip file is reported, and breaks no read', () =>
  fc.assert(
    fc.asyncProperty(
      corruptBytes(gzipSync(VALID_FILES['prices/prices.csv'])),
      content => expectLoadToBeReported('prices/prices.csv.gz', content),
    ),
    getRunParameters(10),
  ));
