import type { CardSet } from '../../catalog/card-set.entity';
import type {
  CardLanguage,
  ProductType,
} from '../../catalog/catalog-entry.dto';
import { type Market, NO_FINISH } from '../../catalog/market.entity';
import { splitRefId } from '../../catalog/ref-id';
import type { SealedProduct } from '../../catalog/sealed-product.entity';
import { groupBy } from '../../common/collections';
import {
  CARDMARKET_CATEGORIES,
  type CardmarketProduct,
} from './cardmarket-product.entity';
import { getSetKey } from './link-card';

/** Null stands for a language that the catalog does not have. */
const LANGUAGE_PATTERNS: [RegExp, CardLanguage | null][] = [
  [/\b(Chinese|Korean|Thai|Indonesian)\b/i, null],
  [/\b(Japanese|JP)\b/i, 'ja'],
  [/\bEnglish\b/i, 'en'],
  [/\bGerman\b/i, 'de'],
  [/\bFrench\b/i, 'fr'],
  [/\bItalian\b/i, 'it'],
  [/\bSpanish\b/i, 'es'],
  [/\bPortuguese\b/i, 'pt'],
];

/** Cardmarket's categories also hold cases and bundles, which are not boxes. */
export function getProductType({
  name,
  categoryId,
}: Pick<CardmarketProduct, 'name' | 'categoryId'>): ProductType {
  if (/\b(case|bundle)\b/i.test(name)) {
    return 'other';
  }
  switch (categoryId) {
    case CARDMARKET_CATEGORIES.booster:
      return 'pack';
    case CARDMARKET_CATEGORIES.display:
      return /\bbooster (box|display)\b(?! set)/i.test(name)
        ? 'booster_box'
        : 'other';
    case CARDMARKET_CATEGORIES.eliteTrainerBox:
      return 'etb';
    default:
      return 'other';
  }
}

function getProductLanguage(name: string, set?: CardSet): CardLanguage | null {
  // A quoted part is a title, such as that of a championship deck.
  const unquotedName = name.replace(/".*"/, '');
  const match = LANGUAGE_PATTERNS.find(([pattern]) =>
    pattern.test(unquotedName),
  );
  if (match) {
    return match[1];
  }
  return set?.language === 'ja' ? 'ja' : null;
}

export function createSealedProducts(
  products: readonly CardmarketProduct[],
  sets: readonly CardSet[],
  expansionBySetKey: ReadonlyMap<string, number>,
): SealedProduct[] {
  // An expansion also covers a set's galleries, so the largest English set names it.
  const setsByExpansion = groupBy(
    sets.toSorted(
      (first, second) =>
        Number(second.language === 'en') - Number(first.language === 'en') ||
        Number(second.cardmarketExpansionId !== null) -
          Number(first.cardmarketExpansionId !== null) ||
        (second.totalCount ?? 0) - (first.totalCount ?? 0),
    ),
    set => expansionBySetKey.get(getSetKey(set.language, set.id)),
  );
  return products
    .filter(product => product.categoryId !== CARDMARKET_CATEGORIES.single)
    .map(product => {
      const set = product.expansionId
        ? setsByExpansion.get(product.expansionId)?.[0]
        : undefined;
      return {
        refId: `sealed:${product.id}`,
        name: product.name,
        productType: getProductType(product),
        language: getProductLanguage(product.name, set),
        setLanguage: set?.language ?? null,
        setId: set?.id ?? null,
      };
    });
}

export function createSealedMarket({ refId }: SealedProduct): Market {
  return {
    marketKey: refId,
    finish: NO_FINISH,
    finishIndex: 0,
    cardmarketId: Number(splitRefId(refId).id),
    usesHoloFields: false,
    awaitsReverseListing: false,
    isSharedFirstEdition: false,
    tcgplayerId: null,
    pricechartingId: null,
  };
}
