import { appendFileSync } from 'node:fs';
import type { LoadOptions } from '../../src/market-load/market-load.service';
import { setUpMarketServer } from '../support/market-queries';
import { setUpReusedDirectory } from '../support/reused-directory';

const { server } = setUpMarketServer();
const { getFilePath, updateDirectory } = setUpReusedDirectory(server);

const GUIDE_HEADER = 'id,console-name,product-name,loose-price';
const SALES_HEADER = 'card_id,finish,tier,date,currency,source';
const PRICE_HEADER =
  'card_id,finish,tier,date,currency,ask_low,sold_avg,sales_count_7d';

/** By last column: the file name, the header, and a row in which `#` stands for its number. */
const LAYOUTS = {
  trend: [
    'prices/a.csv',
    `${PRICE_HEADER},source,trend`,
    'en:tst-#,,raw_NM,2026-08-21,EUR,,,,Shop,',
  ],
  source: [
    'prices/a.csv',
    `${PRICE_HEADER},trend,source`,
    'en:tst-#,,raw_NM,2026-08-21,EUR,,,,5,',
  ],
  sales_count_7d: [
    'prices/a.csv',
    `trend,source,${PRICE_HEADER}`,
    '5,Shop,en:tst-#,,raw_NM,2026-08-21,EUR,,,',
  ],
  price: [
    'sales/a.csv',
    `${SALES_HEADER},price`,
    'en:tst-#,,raw_NM,2026-08-21,EUR,Shop,',
  ],
  sale_id: [
    'sales/a.csv',
    `${SALES_HEADER},price,sale_id`,
    'en:tst-#,,raw_NM,2026-08-21,EUR,Shop,5,',
  ],
  product_id: ['products/links.csv', 'card_id,finish,product_id', 'en:tst-#,,'],
  usd: ['rates/eurofxref-hist.csv', 'Date,JPY,USD,', '2026-08-1#,186.75,'],
  loose_price: [
    'prices/pricecharting_2026-08-21.csv',
    GUIDE_HEADER,
    '#,Set,Card,',
  ],
};

async function loadFile(name: string, content: string, options?: LoadOptions) {
  const { files } = await updateDirectory(
    { files: { [name]: content } },
    options,
  );
  return files.find(file => file.name === name)!;
}

/** Loads a file whose last column holds `cells`. It has no final line break. */
function loadLastColumn(
  columnName: keyof typeof LAYOUTS,
  cells: readonly string[],
  options?: LoadOptions,
) {
  const [name, header, row] = LAYOUTS[columnName];
  const rows = cells.map(
    (cell, index) => row.replace('#', String(index + 1)) + cell,
  );
  return loadFile(name, [header, ...rows].join('\r\n'), options);
}

/** Each of `rows` is a card number, a day of August and an optional tier. */
function loadPrices(rows: string[], options?: LoadOptions) {
  const lines = rows.map(row => {
    const [number, day, tier = 'raw_NM'] = row.split(' ');
    return `en:tst-${number},,${tier},2026-08-${day},EUR,,,,${number},Shop\n`;
  });
  return loadFile(
    'prices/a.csv',
    `${PRICE_HEADER},trend,source\n${lines.join('')}`,
    options,
  );
}

function createRows(count: number, suffix: string) {
  return Array.from({ length: count }, (_, index) => `${index + 1}${suffix}`);
}

async function countPrices() {
  return (await server.database.query('SELECT FROM price_points')).length;
}

beforeEach(() => updateDirectory({ rates: { '2026-08-20': { USD: 2 } } }));

describe('a file with no final line break', () => {
  test.each([
    ['trend', ['12']],
    ['trend', ['7', '1234.5']],
    ['trend', ['7.00', '']],
    ['trend', ['700', '12']],
    ['trend', ['"7,50"', '1.23']],
    ['price', ['64.00', '12']],
    ['loose_price', ['$6.00', '$12']],
    ['source', ['Auction house', 'Auct']],
    ['sale_id', ['lot-1182', 'lot-12']],
    ['sale_id', ['lot-1182', '']],
    ['product_id', ['273699', '6602']],
    ['usd', ['1.1711', '1.16']],
    ['usd', ['1.17,', '1.16']],
  ] as const)(
    'is refused if its %s column ends in %j',
    async (columnName, cells) => {
      const report = await loadLastColumn(columnName, cells);

      expect(report.error).toMatch(
        `may be truncated: it ends with no line break after "${cells.at(-1)}" in column ${columnName}`,
      );
    },
  );

  test.each([
    ['trend', ['7', '1234.50']],
    ['trend', ['7', '12']],
    ['sales_count_7d', ['4', '3']],
    ['trend', ['7.00', '"12"']],
    ['trend', ['7 €', '12 €']],
    ['trend', ['7.00', '', '']],
    ['loose_price', ['$6.00', '$12.00']],
    ['source', ['Shop']],
    ['source', ['Auction house', 'Shop']],
    ['source', ['eBay UK', 'eBay', 'eBay']],
    ['sale_id', ['lot-9', 'lot-10']],
    ['sale_id', ['lot-1182', '', '']],
    ['product_id', ['273699', 'none']],
    ['usd', ['1.1711', '1.1634']],
    ['usd', ['1.1711,', '1.16,']],
  ] as const)(
    'loads if its %s column ends in %j',
    async (columnName, cells) => {
      expect(await loadLastColumn(columnName, cells)).toMatchObject({
        status: 'loaded',
        skippedRowCount: 0,
      });
    },
  );

  test('is refused if it ends inside the last line of its previous version', async () => {
    await loadLastColumn('product_id', ['273699\n']);

    const report = await loadLastColumn('product_id', ['2736']);

    expect(report.status).toBe('failed');
  });

  test('is refused if its previous version had one, and its last cell may be longer', async () => {
    await loadLastColumn('sale_id', ['lot-1\n']);

    const report = await loadLastColumn('sale_id', [
      'lot-9',
      'lot-10',
      'lot-2',
    ]);

    expect(report.status).toBe('failed');
  });

  test('loads if its previous version had one, and other rows have the same last cell', async () => {
    await loadLastColumn('sale_id', ['lot-1\n']);

    const report = await loadLastColumn('sale_id', ['', 'lot-10', '']);

    expect(report.status).toBe('loaded');
  });

  test('loads with a doubtful last cell when forced', async () => {
    const report = await loadLastColumn('trend', ['12'], { isForced: true });

    expect(report.status).toBe('loaded');
  });

  test('loads if it ends in the last line of its previous version', async () => {
    await loadLastColumn('trend', ['7', '12\n']);

    const report = await loadLastColumn('trend', ['8', '12']);

    expect(report.status).toBe('loaded');
  });
});

describe('a price file that is cut off at a line break', () => {
  test.each([
    [
      'has its new day first',
      ['1 21', '2 21', '3 21', '1 19', '2 19', '3 19', '1 20'],
    ],
    ['is grouped by card', ['1 19', '1 20', '1 21', '1 22']],
    ['is in another order', ['3 20', '1 19']],
  ])('withdraws nothing if it %s', async (_, rows) => {
    await loadPrices(['1 19', '1 20', '2 19', '2 20', '3 19', '3 20']);

    await loadPrices(rows);

    expect(
      await server.database.query(
        "SELECT FROM price_points WHERE date < '2026-08-21'",
      ),
    ).toHaveLength(6);
  });

  test('is distinguished from one whose last row got another tier', async () => {
    await loadPrices(['1 20', '2 20 PSA_9']);

    await loadPrices(['1 20', '2 20 PSA_10']);

    expect(await countPrices()).toBe(2);
  });

  test('is refused if its previous version went on with many cards', async () => {
    await loadPrices(createRows(50, ' 20'));

    const report = await loadPrices(createRows(25, ' 21'));

    expect(report.error).toMatch(
      'ends at line 26, where its previous version went on with 25 more cards',
    );
  });

  test('is distinguished from one that drops a small share of its cards', async () => {
    await loadPrices(createRows(300, ' 20'));

    const report = await loadPrices(createRows(280, ' 21'));

    expect(report.status).toBe('loaded');
  });

  test('loads when forced', async () => {
    await loadPrices(createRows(50, ' 20'));

    await loadPrices(createRows(25, ' 21'), { isForced: true });

    expect(await countPrices()).toBe(75);
  });

  test('is distinguished from one that holds only the changed prices', async () => {
    await loadPrices(createRows(100, ' 20'));

    const report = await loadPrices(
      createRows(50, ' 21').filter((_, index) => index % 2 === 0),
    );

    expect(report.status).toBe('loaded');
  });

  test("is refused if it is a PriceCharting guide with the first half of the last one's products", async () => {
    const loadGuide = (day: number, rowCount: number) =>
      loadFile(
        `prices/pricecharting_2026-08-${day}.csv`,
        `${GUIDE_HEADER}\n${createRows(rowCount, ',Set,Card,$5.00\n').join('')}`,
      );
    await loadGuide(20, 50);

    const report = await loadGuide(21, 25);

    expect(report.error).toMatch('may be truncated');
  });
});

test("an export of each card's latest prices keeps the oldest if the newest is invalid", async () => {
  await loadPrices(['1 19', '1 20', '2 19']);

  await loadPrices(['1 20', '1 99', '2 19']);

  expect(await countPrices()).toBe(3);
});

test('a file that grows during the load is refused', async () => {
  const appendRow = () =>
    appendFileSync(
      getFilePath('prices/a.csv'),
      'en:tst-2,,raw_NM,2026-08-20,EUR,,,,2,Shop\n',
    );

  const report = await loadPrices(['1 20'], { onProgress: appendRow });

  expect(report.error).toMatch('changed during the load');
});
