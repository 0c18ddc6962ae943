import { toEpochDay } from '../../src/common/calendar';
import { getPriceChange, getPriceOnDay } from '../../src/prices/price-series';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getQuote, getSeries, getValue, listSteps } =
  setUpMarketServer();

const refId = 'en:tst-1';

beforeEach(() => loadMarket(server, { cards: [{ refId, productId: 1 }] }));

function createGuides(trendByDate: Record<string, number | null>) {
  return Object.fromEntries(
    Object.entries(trendByDate).map(([date, trend]) => [
      date,
      [{ idProduct: 1, trend }],
    ]),
  );
}

describe("a point's value", () => {
  test.each([
    ['the sold average of three sales', 10, 3, '12.00'],
    ['the trend beside two sales', 10, 2, '10.00'],
    ['the trend beside an unknown count', 10, undefined, '10.00'],
    ['nothing with two sales and no trend', null, 2, null],
    ['nothing with a trend of 0', 0, undefined, null],
  ])('is %s', async (_, trend, salesCount, expected) => {
    await loadMarket(server, {
      prices: [
        { refId, trend: { '2026-08-22': trend }, soldAverage: 12, salesCount },
      ],
    });

    expect(await getValue(refId)).toBe(expected);
  });
});

describe('over time', () => {
  test('a series holds only changes', async () => {
    await loadMarket(server, {
      guides: createGuides({
        '2026-08-01': 10,
        '2026-08-20': 10,
        '2026-08-21': 11,
        '2026-08-22': 11,
      }),
    });

    expect(await listSteps(refId)).toEqual([
      '2026-08-01 10.00 new',
      '2026-08-21 11.00',
    ]);
  });

  test.each([
    ['2026-08-09', null],
    ['2026-08-10', 1000],
    ['2030-01-01', 1000],
  ])('a price of 2026-08-10 gives %s the value %s', async (date, expected) => {
    await loadMarket(server, { guides: createGuides({ '2026-08-10': 10 }) });

    expect(getPriceOnDay((await getSeries(refId))!, toEpochDay(date))).toBe(
      expected,
    );
  });

  test('an unchanged price is dated by the last guide that gave it', async () => {
    await loadMarket(server, {
      guides: createGuides({
        '2026-08-18': 10,
        '2026-08-20': 10,
        '2026-08-22': null,
      }),
    });

    expect(await getQuote(refId)).toMatchObject({
      valueEur: '10.00',
      date: '2026-08-20',
      source: 'Cardmarket',
    });
  });

  test.each([
    ['2026-08-15', false],
    ['2026-08-14', true],
  ])('on 2026-08-22, a price of %s has isOld %s', async (date, isOld) => {
    await loadMarket(server, {
      guides: createGuides({ [date]: 10, '2026-08-22': 0 }),
    });

    expect(await getQuote(refId)).toMatchObject({ isOld });
  });

  test.each([
    ['30 days is a market move', '2026-07-23', '2026-08-22 20.00'],
    ['31 days is newly priced', '2026-07-22', '2026-08-22 20.00 new'],
  ])('a price after %s', async (_, firstDate, expected) => {
    await loadMarket(server, {
      guides: createGuides({
        [firstDate]: 10,
        '2026-08-10': null,
        '2026-08-22': 20,
      }),
    });

    expect((await listSteps(refId))[1]).toBe(expected);
  });

  test('a change leaves out a step to another source', async () => {
    await loadMarket(server, {
      guides: createGuides({ '2026-08-19': 10, '2026-08-20': 12 }),
      prices: [{ refId, trend: { '2026-08-21': 50, '2026-08-22': 55 } }],
    });

    const change = getPriceChange(
      (await getSeries(refId))!,
      toEpochDay('2026-08-15'),
      toEpochDay('2026-08-22'),
    );

    expect(change).toEqual({ cents: 700, ratio: expect.closeTo(0.32) });
  });
});

describe('between sources', () => {
  test('the price CSV outranks Cardmarket on its own day only', async () => {
    await loadMarket(server, {
      guides: createGuides({
        '2026-08-20': 10,
        '2026-08-21': 10,
        '2026-08-22': 10,
      }),
      prices: [{ refId, trend: { '2026-08-21': 15 } }],
    });

    expect(await listSteps(refId)).toEqual([
      '2026-08-20 10.00 new',
      '2026-08-21 15.00 new',
      '2026-08-22 10.00 new',
    ]);
  });

  test('a row for one western language prices the others too', async () => {
    await loadMarket(server, {
      prices: [{ refId: 'de:tst-1', trend: { '2026-08-22': 7 } }],
    });

    expect(await getQuote('fr:tst-1')).toMatchObject({
      valueEur: '7.00',
      isSharedAcrossLanguages: true,
    });
  });

  test.each([
    ['de:tst-1', '7.00', false],
    ['fr:tst-1', '10.00', true],
  ])(
    'with an older German-only price, %s is %s',
    async (printingId, valueEur, isSharedAcrossLanguages) => {
      await loadMarket(server, {
        guides: createGuides({ '2026-08-22': 10 }),
        prices: [
          {
            refId: 'de:tst-1',
            isLanguageOnly: true,
            trend: { '2026-08-20': 7 },
          },
        ],
      });

      expect(await getQuote(printingId)).toMatchObject({
        valueEur,
        isSharedAcrossLanguages,
      });
    },
  );

  test('a Japanese card never takes the price of the western card with its id', async () => {
    await loadMarket(server, {
      cards: [{ refId: 'ja:tst-1' }],
      prices: [{ refId, trend: { '2026-08-22': 7 } }],
    });

    expect(await getValue('ja:tst-1')).toBeNull();
  });

  test.each(['PSA_9', 'BGS_9', 'CGC_9'] as const)(
    'ANY_9 fills %s and says so',
    async tier => {
      await loadMarket(server, {
        prices: [
          {
            refId,
            tier: 'ANY_9',
            source: 'Auctions',
            trend: { '2026-08-22': 40 },
          },
        ],
      });

      expect(await getQuote(refId, { tier })).toMatchObject({
        valueEur: '40.00',
        tier,
        source: 'Auctions (all graders)',
      });
    },
  );

  test("a grader's own price outranks a pooled one", async () => {
    await loadMarket(server, {
      prices: [
        { refId, tier: 'PSA_9', trend: { '2026-08-22': 45 } },
        { refId, tier: 'ANY_9', trend: { '2026-08-22': 40 } },
      ],
    });

    expect(await getValue(refId, { tier: 'PSA_9' })).toBe('45.00');
  });
});

describe('tier fallback', () => {
  beforeEach(() =>
    loadMarket(server, {
      guides: createGuides({ '2026-08-19': 9, '2026-08-22': 10 }),
      prices: [{ refId, tier: 'PSA_10', trend: { '2026-08-20': 80 } }],
    }),
  );

  test.each([
    ['PSA_10', '80.00', null],
    ['PSA_9', '10.00', 'estimated_from_raw'],
    ['raw_LP', '10.00', 'not_adjusted_for_condition'],
    ['raw_NM', '10.00', null],
  ] as const)(
    '%s is worth %s with estimate reason %s',
    async (tier, valueEur, estimateReason) => {
      expect(await getQuote(refId, { tier })).toMatchObject({
        valueEur,
        estimateReason,
      });
    },
  );

  test('a graded item follows the raw price until its own tier has one', async () => {
    expect(await listSteps(refId, { tier: 'PSA_10' })).toEqual([
      '2026-08-19 9.00 new',
      '2026-08-20 80.00 new',
    ]);
  });
});
