import { buildCardIndex } from '../../../src/recognition/cards/card-index';
import { selectCandidates } from '../../../src/recognition/ranking/outcomes';
import { Ranker } from '../../../src/recognition/ranking/ranker';
import { SURE_CONFIDENCE } from '../../../src/recognition/recognition';
import { createScaling } from '../../../src/recognition/vision/geometry';
import { convertRows, createRow } from '../support/catalog-rows';
import { createTextLine } from '../support/text-lines';

const OTTER = {
  name: 'Tidalotter',
  dexIds: [2002],
  hp: 90,
  attacks: [{ name: 'Riptide', damage: '40' }],
};
const ENERGY = {
  name: 'Fire Energy',
  illustrator: null,
  hp: null,
  dexIds: [],
  attacks: [],
};

const index = buildCardIndex(
  convertRows(
    [
      createRow('en:aaa-14'),
      createRow('de:aaa-14', { name: 'Glutfuchs' }),
      createRow('en:bbb-77', { setOfficialCount: 130 }),
      createRow('ja:J1-003', { name: 'ヒギツネ', setOfficialCount: 71 }),
      createRow('en:aaa-55', OTTER),
      createRow('en:nrg-002', ENERGY),
      createRow('en:nrg-010', ENERGY),
    ],
    {
      releaseDate: '2024-03-01',
      imageRefIds: ['en:aaa-14', 'en:bbb-77', 'en:aaa-55'],
    },
  ),
);
const FOX_ARTWORK = { 'en:aaa-14': 0.95, 'en:bbb-77': 0.92 };
const OTTER_ARTWORK = { 'en:aaa-55': 0.95 };
const INCONCLUSIVE_TEXT_SHAPE_SIMILARITY = 0.38;

function rankCandidates(
  similarities: Record<string, number>,
  cardLines: string[],
  labelLines: string[] = [],
  textShapeSimilarity = INCONCLUSIVE_TEXT_SHAPE_SIMILARITY,
) {
  const ranker = new Ranker(index);
  ranker.setComparisons(
    Object.entries(similarities).map(([refId, artwork]) => ({
      image: { refId, path: refId },
      region: createScaling(630, 880),
      similarity: { artwork, layout: 0.75 },
      textShapeSimilarity,
    })),
  );
  cardLines.forEach(text => ranker.addLine(createTextLine(text), 'card'));
  labelLines.forEach(text => ranker.addLine(createTextLine(text), 'label'));
  return selectCandidates(ranker.rankOutcomes());
}

function findSureRefId(...observations: Parameters<typeof rankCandidates>) {
  return rankCandidates(...observations).find(
    ({ confidence }) => confidence >= SURE_CONFIDENCE,
  )?.refId;
}

describe('reprints of one artwork', () => {
  test('are both listed, and neither is sure, while the number is unread', () => {
    const [first, second] = rankCandidates(FOX_ARTWORK, [
      'Emberfox',
      'Cinder Pounce',
      'weakness',
    ]);
    expect([first.refId, second.refId].sort()).toEqual([
      'en:aaa-14',
      'en:bbb-77',
    ]);
    expect(first.confidence).toBeLessThan(SURE_CONFIDENCE);
  });

  test.each(['077/130', '077130'])(
    'are told apart by the number %s',
    number => {
      expect(findSureRefId(FOX_ARTWORK, ['Emberfox', 'weakness', number])).toBe(
        'en:bbb-77',
      );
    },
  );

  test.each(['#77', '77', '77 EMBERFOX'])(
    'are told apart by "%s" on a slab label',
    line => {
      expect(findSureRefId(FOX_ARTWORK, ['Emberfox', 'weakness'], [line])).toBe(
        'en:bbb-77',
      );
    },
  );
});

describe('the language', () => {
  test('shows in the name', () => {
    expect(findSureRefId(FOX_ARTWORK, ['Glutfuchs', '014/102'])).toBe(
      'de:aaa-14',
    );
  });

  test.each([
    ['pt', 'fraqueza resistencia recuo'],
    ['es', 'debilidad resistencia retirada'],
    ['it', 'debolezza resistenza ritirata'],
  ])(
    'is %s for the stock words "%s", though the catalog has only English',
    (language, words) => {
      expect(findSureRefId(OTTER_ARTWORK, ['Tidalotter', words])).toBe(
        `${language}:aaa-55`,
      );
    },
  );

  test('shows in the code after the set code', () => {
    expect(findSureRefId(OTTER_ARTWORK, ['Tidalotter', 'AAA IT 055/102'])).toBe(
      'it:aaa-55',
    );
  });

  test('is that of the reference image if the text has its shape', () => {
    expect(findSureRefId(OTTER_ARTWORK, [], [], 0.7)).toBe('en:aaa-55');
  });

  test('is not sure if the text has another shape', () => {
    expect(findSureRefId(OTTER_ARTWORK, ['Tidalotter'], [], 0)).toBeUndefined();
  });

  test('shows on a slab label', () => {
    expect(
      findSureRefId(OTTER_ARTWORK, ['Tidalotter'], ['2024 TEST SET SPANISH']),
    ).toBe('es:aaa-55');
  });
});

describe('a card with no reference image', () => {
  test('is found through the artwork of its English translation', () => {
    expect(findSureRefId(FOX_ARTWORK, ['003/071'])).toBe('ja:J1-003');
  });

  test('is found by its set code and a number with no total', () => {
    expect(findSureRefId({}, ['Basic Energy', 'NRG EN', '010'])).toBe(
      'en:nrg-010',
    );
  });
});

describe('a card that the catalog lacks is not sure', () => {
  test.each(['183/264', '183264', '056/102'])(
    'when it is a reprint with the number %s',
    number => {
      expect(
        findSureRefId(OTTER_ARTWORK, ['Tidalotter', 'Riptide', number]),
      ).toBeUndefined();
    },
  );

  test('when it is a promo of a listed card', () => {
    expect(
      findSureRefId(OTTER_ARTWORK, ['Tidalotter', 'Riptide', 'SWSH294']),
    ).toBeUndefined();
  });

  test('when it is the Japanese original of a listed card', () => {
    expect(
      findSureRefId(OTTER_ARTWORK, ['90', '弱点', '抵抗力']),
    ).toBeUndefined();
  });

  test('when only its name is that of a listed card', () => {
    expect(
      findSureRefId({}, ['Tidalotter', 'Bubble Burst', 'weakness']),
    ).toBeUndefined();
  });
});

test('a card is sure when only a part of its name is legible', () => {
  expect(findSureRefId(OTTER_ARTWORK, ['Tidal', '90', 'weakness'])).toBe(
    'en:aaa-55',
  );
});

test("a slab's certificate number is not taken for a collector number", () => {
  expect(
    findSureRefId(OTTER_ARTWORK, ['Tidalotter', 'weakness', '48183264']),
  ).toBe('en:aaa-55');
});

test('text of another game gives no candidate', () => {
  expect(rankCandidates({}, ['Creature - Elf Druid', 'Add one mana'])).toEqual(
    [],
  );
});
