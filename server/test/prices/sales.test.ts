import { MarketActivityService } from '../../src/prices/market-activity.service';
import { RevisionService } from '../../src/revisions/revision.service';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const market = setUpMarketServer();
const { server, getQuote, getValue, listSteps } = market;

const refId = 'en:tst-1';

/** Makes 2026-08-22 the newest market day without pricing the card. */
const guides = { '2026-08-22': [{ idProduct: 99, trend: 1 }] };

beforeEach(() =>
  loadMarket(server, {
    cards: [{ refId, productId: 1, finishes: ['normal', 'reverse'] }],
  }),
);

function createSales(date: string, prices: number[]) {
  return prices.map(price => ({ refId, date, price }));
}

async function getActivity(finish?: string) {
  return (await market.getActivity(refId, { finish }))!;
}

describe('the value', () => {
  test('is the average of three sales in a week, rounded half up, rather than the trend', async () => {
    await loadMarket(server, {
      guides: { '2026-08-22': [{ idProduct: 1, trend: 50 }] },
      sales: createSales('2026-08-20', [10, 10.01, 10.02, 10.03]),
    });

    expect(await getQuote(refId)).toMatchObject({
      valueEur: '10.02',
      basis: 'sold_average',
      date: '2026-08-22',
    });
  });

  test("is that day's trend if there are only two sales", async () => {
    await loadMarket(server, {
      guides: { '2026-08-22': [{ idProduct: 1, trend: 50 }] },
      sales: createSales('2026-08-22', [10, 20]),
    });

    expect(await getQuote(refId)).toMatchObject({
      valueEur: '50.00',
      basis: 'trend',
    });
  });

  test('is the median of the last five sales if there is no trend either', async () => {
    await loadMarket(server, {
      sales: [
        ...createSales('2026-01-01', [1]),
        ...createSales('2026-02-01', [10, 20, 30, 40]),
        ...createSales('2026-08-22', [500]),
      ],
    });

    expect(await getQuote(refId)).toMatchObject({
      valueEur: '30.00',
      basis: 'sales_median',
    });
  });

  test('drops a sale from the average after seven days', async () => {
    await loadMarket(server, {
      guides,
      sales: [
        ...createSales('2026-08-10', [100]),
        ...createSales('2026-08-12', [10, 20, 30]),
      ],
    });

    expect(await listSteps(refId)).toEqual([
      '2026-08-10 100.00 new',
      '2026-08-12 40.00',
      '2026-08-17 20.00',
    ]);
  });

  test.each([
    ['the same source as a market move', 'Shop', '2026-08-22 20.00'],
    ['another source as newly priced', 'Auctions', '2026-08-22 20.00 new'],
  ])('steps from a trend to sales of %s', async (_, source, expected) => {
    await loadMarket(server, {
      prices: [{ refId, source: 'Shop', trend: { '2026-08-21': 10 } }],
      sales: [{ refId, source, date: '2026-08-22', price: 20 }],
    });

    expect((await listSteps(refId))[1]).toBe(expected);
  });

  test('is dated no later than the newest market day', async () => {
    await loadMarket(server, { sales: createSales('2026-08-10', [10]) });

    expect(await getQuote(refId)).toMatchObject({ date: '2026-08-10' });
  });

  test('is dated six days after the sale once the market has moved on', async () => {
    await loadMarket(server, { sales: createSales('2026-08-10', [10]) });

    await loadMarket(server, { guides });

    expect(await getQuote(refId)).toMatchObject({ date: '2026-08-16' });
  });
});

describe('a sale counts once', () => {
  const sale = { refId, date: '2026-08-22', price: 10 };

  test.each([
    [
      'by its id',
      { ...sale, saleId: 'a' },
      { ...sale, saleId: 'a', price: 11 },
      1,
    ],
    [
      'without an id, by card, finish, tier, date and price',
      sale,
      { ...sale, price: '10.00' },
      1,
    ],
    [
      'whether or not the default finish is named',
      sale,
      { ...sale, finish: 'normal' },
      1,
    ],
    [
      'but two ids are two sales',
      { ...sale, saleId: 'a' },
      { ...sale, saleId: 'b' },
      2,
    ],
  ])('%s', async (_, firstSale, secondSale, expectedCount) => {
    await loadMarket(server, { sales: [firstSale] });
    await loadMarket(server, { sales: [secondSale] });

    expect((await getActivity()).recentSales).toHaveLength(expectedCount);
  });

  test('and leaves its former card when it is corrected to another', async () => {
    await loadMarket(server, { guides, sales: [{ ...sale, saleId: 'a' }] });

    await loadMarket(server, {
      sales: [{ ...sale, saleId: 'a', refId: 'en:tst-2' }],
    });

    expect(await getValue(refId)).toBeNull();
  });
});

describe('the latest point', () => {
  const guideRow = {
    idProduct: 1,
    low: 1,
    trend: 2,
    avg7: 3,
    'low-holo': 4,
    'trend-holo': 5,
    'avg7-holo': 6,
  };

  test.each([
    [
      'normal',
      {
        askLowCents: 100,
        soldAverageCents: 300,
        salesCount7d: null,
      },
    ],
    [
      'reverse',
      {
        askLowCents: 400,
        soldAverageCents: 600,
        salesCount7d: null,
      },
    ],
  ])(
    "of the %s finish has Cardmarket's figures and no count",
    async (finish, expected) => {
      await loadMarket(server, {
        guides: { '2026-08-21': [guideRow], ...guides },
      });

      expect((await getActivity(finish)).latestPoint).toMatchObject(expected);
    },
  );

  test('prefers the average of real sales to an average with no count', async () => {
    await loadMarket(server, {
      guides: { '2026-08-22': [guideRow] },
      sales: createSales('2026-08-21', [9]),
    });

    expect((await getActivity()).latestPoint).toMatchObject({
      soldAverageCents: 900,
      salesCount7d: 1,
    });
  });

  test('does not carry a count forward', async () => {
    await loadMarket(server, {
      guides,
      prices: [{ refId, trend: { '2026-08-21': 10 }, salesCount: 4 }],
    });

    expect((await getActivity()).latestPoint).toMatchObject({
      salesCount7d: null,
    });
  });
});

test('recent sales are the last ten, newest first', async () => {
  const dayNumbers = Array.from({ length: 12 }, (_, index) => 10 + index);
  await loadMarket(server, {
    sales: dayNumbers.flatMap(day => createSales(`2026-08-${day}`, [day])),
  });

  const { recentSales } = await getActivity();

  expect(recentSales.map(sale => sale.cents / 100)).toEqual([
    21, 20, 19, 18, 17, 16, 15, 14, 13, 12,
  ]);
});

test('weekly counts cover the seven days to the newest market day, for each finish', async () => {
  await loadMarket(server, {
    guides,
    sales: [
      ...createSales('2026-08-15', [1]),
      ...createSales('2026-08-16', [2, 3]),
    ],
  });

  const counts = await server.app
    .get(MarketActivityService)
    .getWeeklySalesCounts(
      [null, 'reverse'].map(finish => ({ refId, finish, tiers: ['raw_NM'] })),
      await server.app.get(RevisionService).getRevisions(),
    );

  expect(counts).toEqual([2, null]);
});
