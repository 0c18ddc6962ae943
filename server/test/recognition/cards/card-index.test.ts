import {
  buildCardIndex,
  findCard,
  listRelatedCards,
} from '../../../src/recognition/cards/card-index';
import type { IndexedCard } from '../../../src/recognition/cards/indexed-card';
import { TextSearch } from '../../../src/recognition/cards/text-search';
import { convertRows, createRow } from '../support/catalog-rows';

function findPrinting(card: IndexedCard, language: string) {
  return card.printings.find(printing => printing.language === language);
}

describe('convertCatalog', () => {
  test('derives the western languages that the catalog lacks', () => {
    const [card] = convertRows([createRow('en:aa-1'), createRow('de:aa-1')]);
    const derived = card.printings.filter(printing => printing.isDerived);
    expect(derived.map(printing => printing.language).sort()).toEqual([
      'es',
      'fr',
      'it',
      'pt',
    ]);
  });

  test('derives no language from a card that has no English row', () => {
    const [card] = convertRows([createRow('fr:aa-1')]);
    expect(card.printings.map(printing => printing.language)).toEqual(['fr']);
  });

  test("takes a derived printing's wording from another card", () => {
    const [card] = convertRows([
      createRow('en:aa-1'),
      createRow('en:bb-9'),
      createRow('de:bb-9', {
        name: 'Glutfuchs',
        attacks: [{ name: 'Aschesprung', damage: '30' }],
      }),
    ]);
    expect(findPrinting(card, 'de')?.phrases).toEqual([
      'glutfuchs',
      'aschesprung',
    ]);
  });

  test('treats English moves in a German row as unknown', () => {
    const [card] = convertRows([
      createRow('en:aa-1'),
      createRow('de:aa-1', { name: 'Glutfuchs' }),
    ]);
    expect(findPrinting(card, 'de')?.phrases).toEqual(['glutfuchs', null]);
  });

  test.each([
    ['1999-01-09', ['4/102']],
    ['2021-03-01', ['004/102', '4/102']],
  ])(
    'a card released on %s may print its number as %j',
    (releaseDate, expectedNumbers) => {
      const [card] = convertRows([createRow('en:aa-4')], { releaseDate });
      expect(card.printedNumbers).toEqual(expectedNumbers);
    },
  );
});

describe('the card index', () => {
  const index = buildCardIndex(
    convertRows([
      createRow('en:aa-1'),
      createRow('en:bb-2'),
      createRow('ja:J1-003', { name: 'ヒギツネ' }),
      createRow('en:cc-4', { illustrator: 'Studio Harbor' }),
      createRow('en:aa-55', {
        name: 'Tidalotter',
        dexIds: [2002],
        attacks: [],
      }),
    ]),
  );

  test('relates a card to its reprint and its Japanese original only', () => {
    const relatedCards = listRelatedCards(index, findCard(index, 'en:aa-1')!);
    expect(relatedCards.map(card => card.marketKey)).toEqual([
      'en:bb-2',
      'ja:J1-003',
    ]);
  });

  test.each(['basictidal0tter', '055/102'])(
    'finds a card by the text %s',
    text => {
      const search = new TextSearch(index);
      search.addText(text);
      expect(search.listBestCards(1)[0].marketKey).toBe('en:aa-55');
    },
  );
});
