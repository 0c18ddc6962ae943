import { createStats } from './stats';
import { CARD_ROWS, SUBJECT_ROWS } from './tables';
import type {
  ProductKind,
  SampleCard,
  SampleProduct,
  SampleSet,
  Subject,
} from './types';
import { createTranslations } from './vocabulary';

const SETS = {
  fw01: {
    id: 'fw01',
    code: 'EMG',
    names: createTranslations(
      'Ember Grove',
      'Gluthain',
      'Bosquet de Braise',
      'Bosco di Brace',
      'Arboleda de Ascuas',
    ),
    languages: ['en', 'de', 'fr', 'it', 'es'],
    officialCount: 20,
    releaseDate: '2024-03-22',
    expansionId: 9901,
  },
  fw02: {
    id: 'fw02',
    code: 'TDT',
    names: createTranslations(
      'Tidal Thunder',
      'Gezeitendonner',
      'Tonnerre des Marées',
    ),
    languages: ['en', 'de', 'fr'],
    officialCount: 24,
    releaseDate: '2024-09-13',
    expansionId: 9902,
  },
  fw03: {
    id: 'fw03',
    code: 'MNV',
    names: createTranslations('Moonlit Vale', 'Mondscheintal', 'Val de Lune'),
    languages: ['en', 'de', 'fr'],
    officialCount: 21,
    releaseDate: '2025-03-28',
    expansionId: 9903,
  },
} satisfies Record<string, SampleSet>;

export const PRODUCT_KIND_NAMES: Record<ProductKind, string> = {
  pack: 'Booster',
  box: 'Booster Box',
  eliteTrainerBox: 'Elite Trainer Box',
};

function getSubject(englishName: string): Subject {
  const row = SUBJECT_ROWS.find(({ en }) => en === englishName);
  if (!row) {
    throw new Error(`subjects.csv has no row with en="${englishName}"`);
  }
  const { en, de, fr, it, es, stage, element, parts } = row;
  const [main, light, accent, iris] = row.colors;
  return {
    // Italian and Spanish cards print a creature's English name.
    names: { en, de, fr, it: it || en, es: es || en },
    stage,
    element,
    palette: { main, light, accent, iris },
    parts,
  };
}

function createProduct(
  productId: number,
  set: SampleSet,
  kind: ProductKind,
  coverName: string,
  basePriceEur: number,
): SampleProduct {
  const name = `${set.names.en} ${PRODUCT_KIND_NAMES[kind]}`;
  return {
    productId,
    name,
    kind,
    set,
    cover: getSubject(coverName),
    basePriceEur,
  };
}

export const SAMPLE_SETS: SampleSet[] = Object.values(SETS);

export const SAMPLE_CARDS: SampleCard[] = CARD_ROWS.map(row => {
  const subject = getSubject(row.subject);
  return {
    ...subject,
    parts: row.alternateParts ?? subject.parts,
    id: `${row.set}-${row.number}`,
    localId: row.number,
    set: SETS[row.set],
    rarity: row.rarity,
    finishes: row.finishes,
    stats: subject.stage === 'item' ? null : createStats(subject),
    basePriceEur: row.basePriceEur,
    hasImage: row.hasImage,
  };
});

export const SAMPLE_PRODUCTS: SampleProduct[] = [
  createProduct(9901901, SETS.fw01, 'box', 'Pyrrhalon', 289),
  createProduct(9901902, SETS.fw01, 'eliteTrainerBox', 'Solvarra', 94),
  createProduct(9901903, SETS.fw01, 'pack', 'Verdantler', 8.5),
  createProduct(9902901, SETS.fw02, 'box', 'Tempestrel', 176),
  createProduct(9902902, SETS.fw02, 'eliteTrainerBox', 'Narvalanche', 61),
  createProduct(9902903, SETS.fw02, 'pack', 'Fulgurion', 5.4),
  createProduct(9903901, SETS.fw03, 'box', 'Lunamira', 148),
  createProduct(9903902, SETS.fw03, 'eliteTrainerBox', 'Nocturnarch', 52),
  createProduct(9903903, SETS.fw03, 'pack', 'Wraithlume', 4.6),
];
