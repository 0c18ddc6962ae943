import { getProductType } from '../../src/market-load/linking/sealed-products';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getActivity, getEntry } = setUpMarketServer();

const sets = [
  { id: 'tst', language: 'en', name: 'Ember Skies', expansionId: 70 },
  { id: 'TST', language: 'ja', name: '炎の空', expansionId: 71 },
];

test.each([
  ['Ember Skies Booster', 52, 'pack'],
  ['Ember Skies Booster Box (18 Boosters)', 53, 'booster_box'],
  ['Ember Skies 6 Booster Box Case', 53, 'other'],
  ['Ember Skies Booster Bundle', 53, 'other'],
  ['Ember Skies Elite Trainer Box', 1016, 'etb'],
  ['Ember Skies 10 Elite Trainer Box Case', 1016, 'other'],
  ['Emberfox Tin', 1014, 'other'],
])('%s in category %d has the type %s', (name, categoryId, expected) => {
  expect(getProductType({ name, categoryId })).toBe(expected);
});

test.each([
  ['Ember Skies Booster', 70, { language: null, setName: 'Ember Skies' }],
  [
    'Ember Skies German Booster',
    70,
    { language: 'de', setName: 'Ember Skies' },
  ],
  ['Flame Sky Booster', 71, { language: 'ja', setName: '炎の空' }],
  ['Flame Sky Korean Booster', 71, { language: null }],
  ['Ember Skies JP Booster', 99, { language: 'ja', setName: null }],
])('%s in expansion %d is %j', async (name, expansionId, expected) => {
  await loadMarket(server, {
    sets,
    sealed: [{ productId: 900, name, expansionId }],
  });

  expect(await getEntry('sealed:900')).toMatchObject(expected);
});

test("a sealed product's sold average is the guide's avg", async () => {
  await loadMarket(server, {
    sealed: [{ productId: 900, name: 'Ember Skies Booster Box' }],
    guides: {
      '2026-08-22': [
        {
          idProduct: 900,
          idCategory: 53,
          avg: 110,
          trend: 120,
          'trend-holo': 7,
        },
      ],
    },
  });

  const activity = await getActivity('sealed:900', { tier: 'sealed' });

  expect(activity!.latestPoint).toMatchObject({
    soldAverageCents: 11000,
  });
});
