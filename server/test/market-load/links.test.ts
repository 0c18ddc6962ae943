import { queryDoubtfulLinks } from '../../src/market-load/linking/doubtful-links';
import type { FixtureCard } from '../support/market-directory';
import { loadMarket, tryLoadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getQuote, getSeries, getValue } = setUpMarketServer();

const EXPANSION_ID = 70;
const FOX = {
  refId: 'en:tst-1',
  name: 'Emberfox',
  attacks: ['Singe'],
  productId: 1,
};
const FOX_REPRINT = { ...FOX, refId: 'en:tst-2' };
const FOX_PRODUCT = 'Emberfox [Singe]';

/** Loads `cards` and products with ids from 1. Product n has a trend of n euros. */
function loadProducts(
  cards: FixtureCard[],
  productNames: string[],
  expansionIds: number[] = [],
) {
  return loadMarket(server, {
    cards,
    sets: [{ id: 'tst', language: 'en', expansionId: EXPANSION_ID }],
    singles: productNames.map((name, index) => ({
      productId: index + 1,
      name,
      expansionId: expansionIds[index] ?? EXPANSION_ID,
    })),
    guides: {
      '2026-08-22': [1, 2, 3, 4].map(idProduct => ({
        idProduct,
        trend: idProduct,
        'trend-holo': idProduct * 10,
      })),
    },
  });
}

function listValues(...cards: FixtureCard[]) {
  return Promise.all(cards.map(card => getValue(card.refId)));
}

describe('a product that several cards claim', () => {
  test('prices none of them without a product list', async () => {
    await loadProducts([FOX, { ...FOX_REPRINT, name: 'Mossbear' }], []);

    expect(await listValues(FOX, FOX_REPRINT)).toEqual([null, null]);
  });

  test('prices none of them if they have the same name and attacks', async () => {
    await loadProducts([FOX, FOX_REPRINT], [FOX_PRODUCT, FOX_PRODUCT]);

    expect(await listValues(FOX, FOX_REPRINT)).toEqual([null, null]);
  });

  test.each([
    ['name', { name: 'Emberfox EX' }],
    ['attacks', { attacks: ['Tackle'] }],
    ['expansion', { refId: 'en:other-1' }],
  ])('prices the one card that its %s singles out', async (_, difference) => {
    const otherCard = { ...FOX_REPRINT, ...difference };

    await loadProducts([FOX, otherCard], [FOX_PRODUCT]);

    expect(await listValues(FOX, otherCard)).toEqual(['1.00', null]);
  });

  test('never prices a Japanese card from a western expansion', async () => {
    const japaneseCard = { ...FOX, refId: 'ja:TST-1' };

    await loadProducts([FOX, japaneseCard], [FOX_PRODUCT]);

    expect(await listValues(FOX, japaneseCard)).toEqual(['1.00', null]);
  });
});

describe("the catalog's product", () => {
  test.each([
    ['Emberfox Lv.32 [Singe]', '1.00'],
    ['Emberfox δ Delta Species [Singe]', '1.00'],
    ['Emberfox [Singeing Flame]', '1.00'],
    ['Emberfox V [Singe]', null],
    ['Emberfox [Tackle]', null],
    ['Mossbear [Singe]', null],
  ])('named %s gives the price %s', async (productName, expected) => {
    await loadProducts([FOX], [productName]);

    expect(await getValue(FOX.refId)).toBe(expected);
  });

  test('yields to an exact match when two similar cards have swapped ids', async () => {
    const cards = [
      { ...FOX, productId: 2 },
      { ...FOX_REPRINT, attacks: ['Tackle', 'Singe'] },
    ];

    await loadProducts(cards, [FOX_PRODUCT, 'Emberfox [Tackle | Singe]']);

    expect(await listValues(...cards)).toEqual(['1.00', '2.00']);
  });

  test("yields to the same card in the set's own expansion", async () => {
    const otherCard = { refId: 'en:tst-9', name: 'Potion', productId: 3 };

    await loadProducts(
      [FOX, otherCard],
      [FOX_PRODUCT, FOX_PRODUCT, 'Potion'],
      [999],
    );

    expect(await getValue(FOX.refId)).toBe('2.00');
  });

  test('given to the first edition alone is shared with the unlimited print', async () => {
    await loadProducts(
      [
        {
          ...FOX,
          productId: undefined,
          finishes: { holo: null, 'holo-1st-edition': 1 },
        },
      ],
      [FOX_PRODUCT],
    );

    expect(
      await getQuote(FOX.refId, { finish: 'holo-1st-edition' }),
    ).toMatchObject({ estimateReason: 'shared_first_edition' });
  });
});

describe('a card with no product', () => {
  test.each([
    [
      'takes the only one with its name, attacks and expansion',
      ['Emberfox [Tackle]', FOX_PRODUCT],
      '2.00',
    ],
    ['takes neither of two such products', [FOX_PRODUCT, FOX_PRODUCT], null],
  ])('%s', async (_, productNames, expected) => {
    await loadProducts([{ ...FOX, productId: undefined }], productNames);

    expect(await getValue(FOX.refId)).toBe(expected);
  });
});

describe("an operator's link", () => {
  const loadLink = (refId: string, productId: number | string) =>
    loadMarket(server, { links: [{ refId, productId }] });

  test('takes the product from the card that the catalog gave it to', async () => {
    const otherCard = { refId: 'en:tst-2', name: 'Mossbear' };
    await loadProducts([FOX, otherCard], [FOX_PRODUCT]);

    await loadLink(otherCard.refId, 1);

    expect(await listValues(FOX, otherCard)).toEqual([null, '1.00']);
  });

  test('survives a later catalog', async () => {
    await loadLink(FOX.refId, 2);

    await loadProducts([FOX], [FOX_PRODUCT]);

    expect(await getValue(FOX.refId)).toBe('2.00');
  });

  test('on the default finish moves the reverse finish too', async () => {
    await loadProducts(
      [{ ...FOX, finishes: ['normal', 'reverse'] }],
      [FOX_PRODUCT],
    );

    await loadLink(FOX.refId, 2);

    expect(await getValue(FOX.refId, { finish: 'reverse' })).toBe('20.00');
  });

  test("changes the series' link key", async () => {
    await loadProducts([FOX], [FOX_PRODUCT]);
    const formerSeries = await getSeries(FOX.refId);

    await loadLink(FOX.refId, 2);

    expect((await getSeries(FOX.refId))!.linkKey).not.toBe(
      formerSeries!.linkKey,
    );
  });

  test.each([
    ['none', null],
    ['auto', '1.00'],
  ])('replaced by "%s" gives the price %s', async (productId, expected) => {
    await loadProducts([FOX], [FOX_PRODUCT]);
    await loadLink(FOX.refId, 2);

    await loadLink(FOX.refId, productId);

    expect(await getValue(FOX.refId)).toBe(expected);
  });

  test('to a sealed product is not applied', async () => {
    await loadProducts([FOX], [FOX_PRODUCT]);

    await loadMarket(server, {
      sealed: [{ productId: 4, name: 'Booster Box' }],
      links: [{ refId: FOX.refId, productId: 4 }],
    });

    expect(await getValue(FOX.refId)).toBe('1.00');
  });

  test('of one product to a second card is reported', async () => {
    const report = await tryLoadMarket(server, { links: [FOX, FOX_REPRINT] });

    expect(report.files[0].problems[0]).toEqual({
      location: 'line 3',
      message: 'product_id: Line 2 links 1 to another card, en:tst-1.',
    });
  });
});

test('doubtful links suggest same-named products in the order of card numbers', async () => {
  await loadProducts(
    [{ ...FOX, refId: 'en:tst-10' }, FOX_REPRINT],
    [FOX_PRODUCT, FOX_PRODUCT],
  );

  const links = await queryDoubtfulLinks(server.database);

  expect(links).toMatchObject([
    { refId: 'en:tst-10', doubt: 'shared_product', suggestion: { id: 2 } },
    { refId: 'en:tst-2', doubt: 'shared_product', suggestion: { id: 1 } },
  ]);
});
