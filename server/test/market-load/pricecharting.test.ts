import type { FixtureCard } from '../support/market-directory';
import { loadMarket, tryLoadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getQuote, getValue } = setUpMarketServer();

const refId = 'en:tst-004';
const HEADER =
  'product-name,console-name,id,tcg-id,loose-price,graded-price,manual-only-price';

function loadGuide(
  card: Partial<FixtureCard>,
  productName = 'Emberfox #4',
  setName = 'Pokemon Ember Skies',
  tcgplayerId = '',
) {
  return loadMarket(server, {
    cards: [{ refId, name: 'Emberfox', ...card }],
    sets: [{ id: 'tst', name: 'Ember Skies' }],
    rates: { '2026-08-21': { USD: 2 } },
    files: {
      'prices/pricecharting_2026-08-22.csv': `${HEADER}\n${productName},${setName},77,${tcgplayerId},$6.00,$50.00,"$1,200.50"\n`,
    },
  });
}

test.each([
  ['PSA_10', '600.25', 'PriceCharting'],
  ['CGC_9', '25.00', 'PriceCharting (all graders)'],
  ['raw_NM', '3.00', 'PriceCharting'],
] as const)('%s is %s from %s', async (tier, valueEur, source) => {
  await loadGuide({});

  expect(await getQuote(refId, { tier })).toMatchObject({
    valueEur,
    source,
    date: '2026-08-22',
  });
});

test('the ungraded price does not serve a card with a Cardmarket link', async () => {
  await loadGuide({ productId: 1 });

  expect(await getValue(refId)).toBeNull();
});

test('the price CSV outranks the guide on the same day', async () => {
  await loadGuide({});

  await loadMarket(server, {
    prices: [{ refId, tier: 'PSA_10', trend: { '2026-08-22': 500 } }],
  });

  expect(await getValue(refId, { tier: 'PSA_10' })).toBe('500.00');
});

test.each([
  ['Emberfox #4', '3.00'],
  ['Emberfox #5', null],
])(
  'a TCGplayer id on the row %s gives the price %s',
  async (productName, expected) => {
    await loadGuide({ tcgplayerId: 555 }, productName, 'Pokemon Promo', '555');

    expect(await getValue(refId)).toBe(expected);
  },
);

test('a Japanese product does not price the western card', async () => {
  await loadGuide(
    { tcgplayerId: 555 },
    'Emberfox #4',
    'Pokemon Japanese Ember Skies',
    '555',
  );

  expect(await getValue(refId)).toBeNull();
});

test.each([
  ['Emberfox #4', ['holo']],
  ['Emberfox [Reverse Holo] #4', ['reverse']],
  ['Emberfox [Master Ball] #4', ['reverse-masterball']],
  ['Emberfox [1st Edition] #4', ['holo-shadowless-1st-edition']],
  ['Emberfox [Shadowless] #4', ['holo-shadowless']],
  ['Emberfox [Prize Pack] #4', []],
])('%s prices the finishes %j', async (productName, expected) => {
  const finishes = [
    'holo',
    'reverse',
    'reverse-masterball',
    'holo-shadowless',
    'holo-shadowless-1st-edition',
  ];
  await loadGuide({ finishes }, productName);

  const values = await Promise.all(
    finishes.map(finish => getValue(refId, { finish })),
  );

  expect(finishes.filter((_, index) => values[index] !== null)).toEqual(
    expected,
  );
});

test('a guide with no date in its name is refused', async () => {
  const report = await tryLoadMarket(server, {
    files: { 'prices/pricecharting.csv': `${HEADER}\n` },
  });

  expect(report.files[0].error).toMatch('pricecharting_YYYY-MM-DD.csv');
});

test('a product that is linked later prices the card from its first guide on', async () => {
  await loadGuide({ name: 'Mossbear' });

  await loadMarket(server, {
    cards: [{ refId, name: 'Emberfox' }],
    sets: [{ id: 'tst', name: 'Ember Skies' }],
  });

  expect(await getValue(refId)).toBe('3.00');
});
