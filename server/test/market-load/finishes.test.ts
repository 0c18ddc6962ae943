import {
  getFinishKey,
  sortDefaultFirst,
} from '../../src/market-load/linking/finishes';
import type { FixtureCard } from '../support/market-directory';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getEntry, getQuote, getValue } = setUpMarketServer();

const refId = 'en:tst-1';
const REVERSE_ROW = {
  idProduct: 1,
  trend: 0.36,
  'low-holo': 0.5,
  'trend-holo': 1.86,
};

function loadCard(
  card: Omit<FixtureCard, 'refId'>,
  rows: Record<string, number>[] = [REVERSE_ROW],
) {
  return loadMarket(server, {
    cards: [{ refId, ...card }],
    guides: { '2026-08-21': rows },
  });
}

test.each([
  [{ type: 'holo', subtype: 'unlimited', size: 'standard' }, 'holo'],
  [{ type: 'reverse', foil: 'masterball' }, 'reverse-masterball'],
  [
    { type: 'holo', subtype: 'shadowless', stamp: ['1st-edition'] },
    'holo-shadowless-1st-edition',
  ],
  [
    { type: 'normal', stamp: ['set-logo', 'staff'], size: 'jumbo' },
    'normal-set-logo-staff-jumbo',
  ],
  [{ type: 'básico', size: 'estándar' }, 'normal'],
])('the variant %j has the finish key %s', (variant, expected) => {
  expect(getFinishKey(variant)).toBe(expected);
});

test.each([
  [['reverse', 'holo', 'normal'], 'normal'],
  [['holo-cosmos', 'reverse'], 'reverse'],
  [['holo-cosmos', 'normal-jumbo'], 'holo-cosmos'],
  [[], 'normal'],
])('the default of %j is %s', (finishes, expected) => {
  expect(sortDefaultFirst(finishes)[0]).toBe(expected);
});

test.each([
  ['normal', '0.36'],
  ['reverse', '1.86'],
  ['reverse-masterball', null],
  ['normal-staff', null],
])(
  'a card-level product prices the %s finish at %s',
  async (finish, expected) => {
    await loadCard({
      productId: 1,
      finishes: ['normal', 'reverse', 'reverse-masterball', 'normal-staff'],
    });

    expect(await getValue(refId, { finish })).toBe(expected);
  },
);

test('a stamped finish that repeats the plain product has no price', async () => {
  await loadCard({ finishes: { normal: 1, 'normal-staff': 1 } });

  expect(await getValue(refId, { finish: 'normal-staff' })).toBeNull();
});

describe('a reverse finish', () => {
  test('with a product of its own reads the holo fields', async () => {
    await loadCard({ finishes: { normal: 1, 'reverse-masterball': 2 } }, [
      { idProduct: 2, trend: 0.25, 'low-holo': 4, 'trend-holo': 8.52 },
    ]);

    expect(await getValue(refId, { finish: 'reverse-masterball' })).toBe(
      '8.52',
    );
  });

  test('reads the plain fields if its own product never has a low-holo', async () => {
    await loadCard({ finishes: { reverse: 1 } }, [
      { idProduct: 1, trend: 603.05, 'trend-holo': 72.02 },
    ]);

    expect(await getValue(refId)).toBe('603.05');
  });

  test('never takes the price of the plain print that shares its product', async () => {
    await loadCard({ finishes: { normal: 1, reverse: 1 } }, [
      { idProduct: 1, trend: 5 },
    ]);

    expect(await getValue(refId, { finish: 'reverse' })).toBeNull();
  });

  test('moves to the holo fields when a later guide has a low-holo', async () => {
    await loadCard({ finishes: { reverse: 1 } }, [{ idProduct: 1, trend: 5 }]);

    await loadMarket(server, { guides: { '2026-08-22': [REVERSE_ROW] } });

    expect(await getValue(refId)).toBe('1.86');
  });
});

describe('a first edition', () => {
  test.each([
    ['that shares its product is an estimate', 1, 'shared_first_edition'],
    ['with a product of its own is no estimate', 2, null],
  ])('%s', async (_, holoProductId, estimateReason) => {
    await loadCard({
      finishes: { holo: holoProductId, 'holo-1st-edition': 1 },
    });

    expect(await getQuote(refId, { finish: 'holo-1st-edition' })).toMatchObject(
      { valueEur: '0.36', estimateReason },
    );
  });

  test('priced by its own CSV row is no estimate', async () => {
    const finish = 'holo-1st-edition';
    await loadCard({ finishes: { holo: 1, [finish]: 1 } });

    await loadMarket(server, {
      prices: [{ refId, finish, trend: { '2026-08-22': 90 } }],
    });

    expect(await getQuote(refId, { finish })).toMatchObject({
      valueEur: '90.00',
      estimateReason: null,
    });
  });
});

describe('placeholder variants', () => {
  const placeholderCard = { productId: 1, hasPlaceholderVariants: true };

  test.each([
    ['Common', ['normal', 'reverse']],
    ['Ultra Rare', ['normal']],
    ['Secret Rare', ['normal']],
  ])(
    'with a low-holo, a card of rarity %s has the finishes %j',
    async (rarity, finishes) => {
      await loadCard({ ...placeholderCard, rarity });

      expect(await getEntry(refId)).toMatchObject({ finishes });
    },
  );

  test('a card with real variants gains no finish', async () => {
    await loadCard({ productId: 1, finishes: ['holo'] });

    expect(await getEntry(refId)).toMatchObject({ finishes: ['holo'] });
  });

  test('a price for an unknown finish applies once the card gains it', async () => {
    await loadCard(placeholderCard, [{ idProduct: 1, trend: 0.36 }]);
    await loadMarket(server, {
      prices: [
        {
          refId,
          finish: 'reverse',
          tier: 'PSA_10',
          trend: { '2026-08-01': 60 },
        },
      ],
    });

    await loadMarket(server, { guides: { '2026-08-22': [REVERSE_ROW] } });

    expect(await getValue(refId, { finish: 'reverse', tier: 'PSA_10' })).toBe(
      '60.00',
    );
  });

  test('a price with no finish follows the default finish when the catalog corrects it', async () => {
    await loadMarket(server, {
      cards: [{ refId, ...placeholderCard }],
      prices: [{ refId, trend: { '2026-08-01': 60 } }],
    });

    await loadMarket(server, { cards: [{ refId, finishes: ['holo'] }] });

    expect(await getValue(refId, { finish: 'holo' })).toBe('60.00');
  });

  test('a copy saved under the placeholder finish keeps its price after that correction', async () => {
    await loadCard(placeholderCard);

    await loadCard({ finishes: { holo: 1 } });

    expect(await getValue(refId, { finish: 'normal' })).toBe('0.36');
  });
});
