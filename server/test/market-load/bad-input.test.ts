import { gzipSync } from 'node:zlib';
import { formatGuide } from '../support/market-directory';
import { loadMarket, tryLoadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getValue } = setUpMarketServer();

const refId = 'en:tst-1';
const HEADER =
  'card_id,finish,tier,date,currency,ask_low,trend,sold_avg,sales_count_7d,source';
const VALID_ROW = 'en:tst-1,,raw_NM,2026-08-22,EUR,,12.50,,,Shop';
const PRICE_CSV = `${HEADER}\n${VALID_ROW}\n`;
const PRODUCT_IDS = [1, 2, 3, 4];

function createGuideRows(...trends: number[]) {
  return trends.map((trend, index) => ({ idProduct: index + 1, trend }));
}

async function loadFile(name: string, content: string | Buffer) {
  return (await tryLoadMarket(server, { files: { [name]: content } })).files[0];
}

beforeEach(() =>
  loadMarket(server, {
    cards: PRODUCT_IDS.map(productId => ({
      refId: `en:tst-${productId}`,
      productId,
    })),
    guides: { '2026-08-21': createGuideRows(10, 10, 10, 10) },
  }),
);

describe('a bad row', () => {
  test.each([
    ['tst-1,,raw_NM,2026-08-22,EUR,,5,,,Shop', 'card_id: "tst-1" is not'],
    [
      'en:tst-2,,PSA_9.5,2026-08-22,EUR,,5,,,Shop',
      'tier: "PSA_9.5" is not a tier',
    ],
    [
      'en:tst-2,,sealed,2026-08-22,EUR,,5,,,Shop',
      'sealed does not apply to en:tst-2',
    ],
    [
      'en:tst-2,,raw_NM,2026-02-30,EUR,,5,,,Shop',
      'date: "2026-02-30" is not a date',
    ],
    ['en:tst-2,,raw_NM,01/02/2026,EUR,,5,,,Shop', 'ambiguous'],
    ['en:tst-2,,raw_NM,2062-08-22,EUR,,5,,,Shop', 'and tomorrow, 2026-08-23'],
    [
      'en:tst-2,,raw_NM,2026-08-22,USD,,5,,,Shop',
      'No ECB rate for USD on 2026-08-22',
    ],
    [
      'en:tst-2,,raw_NM,2026-08-22,EUR,,-5,,,Shop',
      'trend: "-5" is not an amount',
    ],
    ['en:tst-2,,raw_NM,2026-08-22,EUR,,$5,,,Shop', 'not an amount in EUR'],
    [
      'en:tst-2,,raw_NM,2026-08-22,EUR,,99999999999,,,Shop',
      'more than 20000000 EUR',
    ],
    [
      'en:tst-2,,raw_NM,2026-08-22,EUR,,5,,2.5,Shop',
      'sales_count_7d: "2.5" is not a whole number',
    ],
    [
      'en:tst-2,,raw_NM,2026-08-22,EUR,,5,50,,,Shop',
      'Expected 10 cells; found 11',
    ],
    [
      'en:tst-2,,raw_NM,2026-08-22,EUR,,5,,,',
      'source: Expected 1 to 200 characters',
    ],
  ])('%s is reported with its line and cause', async (row, cause) => {
    const report = await loadFile('prices/shop.csv', `${PRICE_CSV}\n${row}\n`);

    expect(report).toMatchObject({
      status: 'loaded',
      changedRowCount: 1,
      problems: [
        { location: 'line 4', message: expect.stringContaining(cause) },
      ],
    });
  });

  test('of a guide is reported with its entry number', async () => {
    const report = await loadFile(
      'prices/price_guide_6.json',
      formatGuide('2026-08-22', createGuideRows(11, -1)),
    );

    expect(report.problems).toEqual([
      { location: 'entry 2', message: expect.stringContaining('trend') },
    ]);
  });
});

describe('a file is refused whole', () => {
  const guide = formatGuide('2026-08-22', createGuideRows(11, 11));

  test.each([
    [
      'truncated JSON',
      'prices/price_guide_6.json',
      guide.slice(0, -20),
      'truncated',
    ],
    [
      'truncated gzip',
      'prices/shop.csv.gz',
      gzipSync(PRICE_CSV).subarray(0, -6),
      'truncated',
    ],
    [
      'a CSV that ends inside a row',
      'prices/shop.csv',
      `${PRICE_CSV}en:tst-2,,raw_NM,2026-08-22,EUR,,1`,
      'truncated',
    ],
    [
      'a CSV that ends inside quotes',
      'prices/shop.csv',
      `${PRICE_CSV}en:tst-2,"raw`,
      'truncated',
    ],
    [
      'truncated JSON Lines',
      'catalog/cards.en.jsonl',
      '{"id":"tst-1","localId":"1","name":"A","set":{"id":"tst"}}\n{"id":',
      'truncated',
    ],
    [
      'a missing column',
      'prices/shop.csv',
      PRICE_CSV.replace('currency', 'unit'),
      'lacks these columns: currency',
    ],
    [
      'Latin-1 text',
      'prices/shop.csv',
      Buffer.from(PRICE_CSV.replace('Shop', 'Börse'), 'latin1'),
      'not UTF-8',
    ],
    ['no content', 'prices/price_guide_6.json', '', 'empty'],
    [
      'no valid row',
      'prices/price_guide_6.json',
      formatGuide('2026-08-21', [{ id: 1 }]),
      'No row',
    ],
  ])('for %s, and earlier prices stay', async (_, name, content, cause) => {
    const report = await loadFile(name, content);

    expect(report).toMatchObject({
      status: 'failed',
      error: expect.stringContaining(cause),
    });
    expect(await getValue(refId)).toBe('10.00');
  });

  test('while the other files still load', async () => {
    await tryLoadMarket(server, {
      files: { 'prices/a.csv': 'card_id,fin', 'prices/b.csv': PRICE_CSV },
    });

    expect(await getValue(refId)).toBe('12.50');
  });
});

describe('a tenfold jump', () => {
  test.each([
    ['of most prices is refused', [100, 100, 100, 10], {}, '10.00'],
    ['downwards is refused', [1, 1, 1, 10], {}, '10.00'],
    ['loads when forced', [100, 100, 100, 10], { isForced: true }, '100.00'],
    ['of one price loads', [100, 10, 10, 10], {}, '100.00'],
  ])('%s', async (_, trends, options, expected) => {
    await tryLoadMarket(
      server,
      { guides: { '2026-08-22': createGuideRows(...trends) } },
      options,
    );

    expect(await getValue(refId)).toBe(expected);
  });

  test('in a price CSV is refused, naming the day', async () => {
    const prices = PRODUCT_IDS.map(id => ({
      refId: `en:tst-${id}`,
      trend: { '2026-08-21': 5, '2026-08-22': 500 },
    }));

    const report = await tryLoadMarket(server, { prices });

    expect(report.files[0].error).toMatch(
      'On 2026-08-22, 4 of 4 compared prices jump',
    );
  });
});

test.each([
  [
    'a UTF-8 byte order mark and CRLF',
    `\ufeff${PRICE_CSV.replaceAll('\n', '\r\n')}`,
  ],
  [
    'UTF-16 and tabs',
    Buffer.from(`\ufeff${PRICE_CSV.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  [
    'German formats',
    PRICE_CSV.replaceAll(',', ';')
      .replace('12.50', '12,50 €')
      .replace('2026-08-22', '22.08.2026'),
  ],
  [
    'a title and capitalized headers',
    `Shop prices\n\n${HEADER.toUpperCase().replaceAll('_', ' ')}\n${VALID_ROW}`,
  ],
])('a price CSV with %s reads like a clean one', async (_, content) => {
  await loadFile('prices/shop.csv', content);

  expect(await getValue(refId)).toBe('12.50');
});

test("the ECB's one-day file gives a rate", async () => {
  await loadMarket(server, {
    files: {
      'rates/eurofxref.csv':
        'Date, USD, JPY, CYP, \n21 August 2026, 1.250, 186.75, N/A, \n',
    },
    prices: [{ refId, currency: 'USD', trend: { '2026-08-22': 25 } }],
  });

  expect(await getValue(refId)).toBe('20.00');
});

test('rates that a German spreadsheet saved keep their values', async () => {
  await loadFile(
    'rates/eurofxref.csv',
    'Date;USD;IDR\n21.08.2026;1,250;20.202,65\n',
  );

  expect(
    await server.database.query('SELECT rates FROM exchange_rates'),
  ).toEqual([{ rates: { USD: '1.25', IDR: '20202.65' } }]);
});
