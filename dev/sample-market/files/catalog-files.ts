import { SAMPLE_CARDS, SAMPLE_PRODUCTS, SAMPLE_SETS } from '../catalog';
import type {
  Finish,
  ProductKind,
  SampleCard,
  SampleLanguage,
  SampleSet,
} from '../types';
import {
  ELEMENT_NAMES,
  LABELS,
  RARITY_NAMES,
  STAGE_NAMES,
  ILLUSTRATORS,
} from '../vocabulary';
import type { TextFile } from './sync-directory';

const SINGLE_CATEGORY = { idCategory: 51, categoryName: 'Pokémon Single' };
const SEALED_CATEGORIES: Record<ProductKind, typeof SINGLE_CATEGORY> = {
  pack: { idCategory: 52, categoryName: 'Pokémon Booster' },
  box: { idCategory: 53, categoryName: 'Pokémon Display' },
  eliteTrainerBox: {
    idCategory: 1016,
    categoryName: 'Pokémon Elite Trainer Boxes',
  },
};

/** As on Cardmarket, only a special finish has a product of its own. */
function getProductId(card: SampleCard, finish: Finish): number {
  const finishOffset = finish === 'holo-cosmos' ? 500 : 0;
  return card.set.expansionId * 1000 + finishOffset + Number(card.localId);
}

function getSetCards(set: SampleSet): SampleCard[] {
  return SAMPLE_CARDS.filter(card => card.set === set);
}

function createSetSummary(set: SampleSet, language: SampleLanguage): object {
  return {
    cardCount: { official: set.officialCount, total: getSetCards(set).length },
    id: set.id,
    name: set.names[language],
  };
}

function createSetRecord(set: SampleSet, language: SampleLanguage): object {
  return {
    ...createSetSummary(set, language),
    cards: getSetCards(set).map(({ id, localId, names }) => ({
      id,
      localId,
      name: names[language],
    })),
    releaseDate: set.releaseDate,
    serie: { id: 'fw', name: 'Foilworth' },
    abbreviation: { official: set.code },
    thirdParty: { cardmarket: set.expansionId },
  };
}

function createCategoryFields(
  { stats, stage, element }: SampleCard,
  language: SampleLanguage,
): object {
  if (!stats) {
    return {
      category: LABELS.trainer[language],
      trainerType: STAGE_NAMES[stage][language],
    };
  }
  return {
    category: LABELS.creature[language],
    hp: stats.hp,
    types: [ELEMENT_NAMES[element][language]],
    stage: STAGE_NAMES[stage][language],
    attacks: stats.attacks.map(attack => ({
      cost: attack.cost.map(energy => ELEMENT_NAMES[energy][language]),
      name: attack.names[language],
      damage: attack.damage,
    })),
    weaknesses: [
      { type: ELEMENT_NAMES[stats.weakness][language], value: '×2' },
    ],
    retreat: stats.retreatCost,
  };
}

function createCardRecord(card: SampleCard, language: SampleLanguage): object {
  const variants = card.finishes.map(finish => {
    const [type, foil] = finish.split('-');
    return {
      type,
      size: 'standard',
      foil,
      thirdParty: { cardmarket: getProductId(card, finish) },
      variantId: `sample-${finish}`,
    };
  });
  const variantTypes = variants.map(variant => variant.type);
  return {
    id: card.id,
    illustrator: ILLUSTRATORS[card.rarity],
    localId: card.localId,
    name: card.names[language],
    rarity: RARITY_NAMES[card.rarity][language],
    set: createSetSummary(card.set, language),
    variants: {
      firstEdition: false,
      holo: variantTypes.includes('holo'),
      normal: variantTypes.includes('normal'),
      reverse: variantTypes.includes('reverse'),
      wPromo: false,
    },
    variants_detailed: variants,
    ...createCategoryFields(card, language),
  };
}

function createJsonLinesFile(name: string, records: object[]): TextFile {
  return {
    name,
    content: records.map(record => `${JSON.stringify(record)}\n`).join(''),
  };
}

function createProductListFile(name: string, products: object[]): TextFile {
  const createdAt = '2025-03-28T03:00:00+0100';
  return { name, content: JSON.stringify({ version: 1, createdAt, products }) };
}

/** Returns TCGdex card and set files for every language. */
export function createCatalogFiles(): TextFile[] {
  const languages = new Set(SAMPLE_SETS.flatMap(set => set.languages));
  return [...languages].flatMap(language => {
    const sets = SAMPLE_SETS.filter(set => set.languages.includes(language));
    return [
      createJsonLinesFile(
        `sets.${language}.jsonl`,
        sets.map(set => createSetRecord(set, language)),
      ),
      createJsonLinesFile(
        `cards.${language}.jsonl`,
        sets.flatMap(getSetCards).map(card => createCardRecord(card, language)),
      ),
    ];
  });
}

/** Returns Cardmarket's lists of singles and sealed products. */
export function createProductFiles(): TextFile[] {
  const singles = SAMPLE_CARDS.flatMap(card => {
    const attackNames = card.stats?.attacks
      .map(attack => attack.names.en)
      .join(' | ');
    const productIds = new Set(
      card.finishes.map(finish => getProductId(card, finish)),
    );
    return [...productIds].map(idProduct => ({
      idProduct,
      name: attackNames ? `${card.names.en} [${attackNames}]` : card.names.en,
      ...SINGLE_CATEGORY,
      idExpansion: card.set.expansionId,
    }));
  });
  const sealedProducts = SAMPLE_PRODUCTS.map(product => ({
    idProduct: product.productId,
    name: product.name,
    ...SEALED_CATEGORIES[product.kind],
    idExpansion: product.set.expansionId,
    idMetacard: 0,
    dateAdded: `${product.set.releaseDate} 00:00:00`,
  }));
  return [
    createProductListFile('products_singles_6.json', singles),
    createProductListFile('products_nonsingles_6.json', sealedProducts),
  ];
}
