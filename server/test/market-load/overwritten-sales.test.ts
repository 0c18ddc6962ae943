import { rm } from 'node:fs/promises';
import fc from 'fast-check';
import { querySales } from '../../src/prices/sales-query';
import { getMarketKey } from '../../src/catalog/ref-id';
import { createMarketFiles } from '../support/market-directory';
import { setUpMarketServer } from '../support/market-queries';
import { setUpReusedDirectory } from '../support/reused-directory';

const { server, getValue } = setUpMarketServer();
const { getFilePath, updateDirectory } = setUpReusedDirectory(server);

const REF_IDS = ['en:tst-A', 'en:tst-B'];

/** `rows` separates sales with commas. A sale is its card, day of August, price and optional id. */
function loadSales(rows: string, fileName = 'latest', isWithdrawn?: boolean) {
  const sales = rows.split(', ').map(row => {
    const [card, day, price, saleId] = row.split(' ');
    return {
      refId: `en:tst-${card}`,
      date: `2026-08-${day}`,
      price,
      saleId,
      isWithdrawn,
    };
  });
  return updateDirectory({
    files: {
      [`sales/${fileName}.csv`]: createMarketFiles({ sales })[
        'sales/sales.csv'
      ],
    },
  });
}

async function listPrices() {
  const tiers = await querySales(server.database, REF_IDS.map(getMarketKey));
  return tiers
    .flatMap(tier => tier.sales.map(sale => sale.cents / 100))
    .sort((left, right) => left - right);
}

test.each([
  ['continues on the same day', 'A 20 1 a, A 21 2 b', 'A 21 3 c, A 21 4 d'],
  [
    'continues on the same day, with no ids',
    'A 21 1, A 21 2',
    'A 21 3, A 21 4',
  ],
  [
    'continues into the next day, with no ids',
    'A 21 1',
    'A 21 2, A 22 3, B 22 4',
  ],
  [
    'overlaps the previous one',
    'A 21 1, A 21 2, B 21 3',
    'A 21 2, B 21 3, A 21 4',
  ],
  [
    'lists the newest sales first',
    'B 21 3, A 21 2, A 21 1',
    'A 21 4, B 21 3, A 21 2',
  ],
  [
    "holds each card's last sales",
    'B 10 1, A 21 2, A 21 3',
    'B 10 1, A 21 3, A 21 4',
  ],
  [
    'holds a sale that was reported late',
    'A 21 1 a, A 19 2 b',
    'A 19 2 b, A 21 3 c, B 22 4 d',
  ],
  [
    'has no new sale',
    'A 21 1, B 21 2, B 22 3, B 22 4',
    'A 21 1, B 22 3, B 22 4',
  ],
  [
    'is cut off at a line break',
    'A 20 1, A 21 2, A 21 3, B 21 4',
    'A 20 1, A 21 2',
  ],
])(
  'a batch that %s keeps every earlier sale',
  async (_, firstRows, secondRows) => {
    await loadSales(firstRows);

    await loadSales(secondRows);

    expect(await listPrices()).toEqual([1, 2, 3, 4]);
  },
);

test("a card's next sale at the same price keeps its last one", async () => {
  await loadSales('A 21 1, B 21 2');

  await loadSales('A 22 1, B 21 2');

  expect(await listPrices()).toEqual([1, 1, 2]);
});

test('a version that adds a sale keeps every sale that has an id', () => {
  const saleArbitrary = fc.tuple(
    fc.constantFrom('A', 'B'),
    fc.constantFrom(20, 21),
  );
  return fc.assert(
    fc.asyncProperty(
      fc
        .array(saleArbitrary, { minLength: 1, maxLength: 6 })
        .map(sales =>
          sales.map(
            ([card, day], index) => `${card} ${day} ${index + 1} id${index}`,
          ),
        )
        .chain(rows => fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows))),
      async ([rows, remainingRows]) => {
        await server.database.query('DELETE FROM market_sales');
        await loadSales(rows.join(', '));

        await loadSales([...remainingRows, 'A 21 99 new'].join(', '));

        expect(await listPrices()).toHaveLength(rows.length + 1);
      },
    ),
    { numRuns: 10 },
  );
});

test.each([
  ['a price', 'A 20 1, A 21 200, B 21 3', 'A 20 1, A 21 2, B 21 3'],
  ['a card', 'A 20 1, B 21 2, B 21 3', 'A 20 1, A 21 2, B 21 3'],
  ['a date', 'A 10 1, A 21 2, B 21 3', 'A 20 1, A 21 2, B 21 3'],
  ['every price', 'A 20 100, A 21 200, B 21 300', 'A 20 1, A 21 2, B 21 3'],
  ['a missing id', 'A 20 1, A 21 2, B 21 3', 'A 20 1, A 21 2 b, B 21 3'],
  ['a truncated id', 'A 20 1, A 21 2, B 21 3 lo', 'A 20 1, A 21 2, B 21 3 lot'],
  [
    'a price, with a sale added below',
    'A 20 1, A 21 200',
    'A 20 1, A 21 2, B 22 3',
  ],
  [
    'a price, with a sale added above',
    'A 21 200, A 20 1',
    'B 22 3, A 21 2, A 20 1',
  ],
  [
    'a sale that did not happen',
    'A 20 1, A 21 9 x, A 21 2, B 21 3',
    'A 20 1, A 21 2, B 21 3',
  ],
])('an edited file corrects %s', async (_, firstRows, secondRows) => {
  await loadSales(firstRows);

  await loadSales(secondRows);

  expect(await listPrices()).toEqual([1, 2, 3]);
});

test('a batch whose only new row is invalid keeps every earlier sale', async () => {
  await loadSales('B 10 1 a, A 20 2 b, A 21 3 c');

  await loadSales('B 10 1 a, A 21 3 c, A 22 4x d');

  expect(await listPrices()).toEqual([1, 2, 3]);
});

test('a withdrawal outlasts an export that overwrites its file', async () => {
  await loadSales('A 21 900 a', 'latest', true);

  await updateDirectory({
    files: {
      'sales/latest.csv': `card_id,finish,tier,date,currency,price,source,sale_id
en:tst-A,,raw_NM,2026-08-21,EUR,900,Shop,a
en:tst-A,,raw_NM,2026-08-22,EUR,1,Shop,b
`,
    },
  });

  expect(await listPrices()).toEqual([1]);
});

test('a withdrawal is undone by false in the same file', async () => {
  await loadSales('A 21 1 a', 'latest', true);

  await loadSales('A 21 1 a', 'latest', false);

  expect(await listPrices()).toEqual([1]);
});

test('a correction still applies after an attempt with a typing error', async () => {
  await loadSales('A 20 1, A 21 200');
  await loadSales('A 20 1, A 21 2x');

  await loadSales('A 20 1, A 21 2');

  expect(await listPrices()).toEqual([1, 2]);
});

test('a correction applies after its file was renamed', async () => {
  await loadSales('A 21 100', 'former');
  await rm(getFilePath('sales/former.csv'));
  await loadSales('A 21 100');

  await loadSales('A 21 1');

  expect(await listPrices()).toEqual([1]);
});

describe.each([
  ['older', ['other', 'latest']],
  ['newer', ['latest', 'other']],
])('beside a second, %s file', (_, fileNames) => {
  async function loadBothFiles(
    rows: string,
    otherRows: string,
    isWithdrawn?: boolean,
  ) {
    for (const fileName of fileNames) {
      await (fileName === 'other'
        ? loadSales(otherRows, fileName, isWithdrawn)
        : loadSales(rows));
    }
  }

  test('a correction between rows that both files list applies', async () => {
    await loadBothFiles('A 20 1, A 21 200, B 21 3', 'A 20 1, B 21 3');

    await loadSales('A 20 1, A 21 2, B 21 3');

    expect(await listPrices()).toEqual([1, 2, 3]);
  });

  test('a removed sale stays while the second file lists it', async () => {
    await loadBothFiles('A 20 1, A 21 2, B 21 3', 'A 21 2');

    await loadSales('A 20 1, B 21 3');

    expect(await listPrices()).toEqual([1, 2, 3]);
  });

  test('a sale that the second file marks as withdrawn leaves the price', async () => {
    await updateDirectory({ cards: [{ refId: 'en:tst-A' }] });

    await loadBothFiles('A 21 10, A 21 900', 'A 21 900', true);

    expect(await getValue('en:tst-A')).toBe('10.00');
  });
});

test('the report says how to withdraw a sale that was kept', async () => {
  await loadSales('A 21 1, A 21 2');

  const report = await loadSales('A 21 1');

  expect(report.files[0].notices).toEqual([
    expect.stringMatching(
      /^Sales kept from the previous version: 1\..*withdrawn/,
    ),
  ]);
});
