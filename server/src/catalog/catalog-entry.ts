import {
  CARD_LANGUAGES,
  type CardLanguage,
  type CatalogEntry,
} from './catalog-entry.dto';
import type {
  CatalogSubset,
  SnapshotCard,
  SnapshotImage,
  SnapshotProduct,
} from './catalog-snapshot';
import type { Market } from './market.entity';
import { getMarketKey, isWesternLanguage, splitRefId } from './ref-id';

export interface CardPrinting {
  refId: string;
  language: CardLanguage;
}

/** Formats a collector number as printed: `4/102`, `025/165`, `TG05/TG30`, or a promo's `XY100`. */
export function formatPrintedNumber(
  number: string,
  setId: string,
  officialCount: number | null,
): string {
  const isPromoSet = /^[a-z]+p$|-P$/.test(setId);
  const match = /^([A-Z]*)(\d+)[a-z]?$/.exec(number);
  if (isPromoSet || !officialCount || !match) {
    return number;
  }
  const [, prefix, digits] = match;
  // A prefixed number inside a main set, such as SH2, has a total that the catalog lacks.
  if (!setId.toUpperCase().endsWith(prefix)) {
    return number;
  }
  const totalWidth = digits.startsWith('0') ? digits.length : 0;
  return `${number}/${prefix}${String(officialCount).padStart(totalWidth, '0')}`;
}

function getImageUrl(fileName: string | undefined): string | null {
  return fileName ? `/images/${fileName}` : null;
}

function toCardEntry(
  refId: string,
  card: SnapshotCard,
  markets: readonly Market[],
  image: SnapshotImage | undefined,
): CatalogEntry {
  return {
    refId,
    refType: 'card',
    name: card.name,
    setId: card.setId,
    setCode: card.set?.abbreviation ?? card.setId,
    setName: card.set?.name ?? card.setName,
    number: card.number,
    printedNumber: formatPrintedNumber(
      card.number,
      card.setId,
      card.setOfficialCount,
    ),
    language: splitRefId(refId).prefix as CardLanguage,
    rarity: card.rarity,
    productType: null,
    finishes: markets.map(market => market.finish),
    imageUrl: getImageUrl(image?.fileName),
    thumbnailUrl: getImageUrl(image?.thumbnailFileName),
  };
}

function toSealedEntry(
  product: SnapshotProduct,
  image: SnapshotImage | undefined,
): CatalogEntry {
  return {
    refId: product.refId,
    refType: 'sealed',
    name: product.name,
    setId: product.setId,
    setCode: product.set?.abbreviation ?? product.setId,
    setName: product.set?.name ?? null,
    number: null,
    printedNumber: null,
    language: product.language,
    rarity: null,
    productType: product.productType,
    finishes: [],
    imageUrl: getImageUrl(image?.fileName),
    thumbnailUrl: getImageUrl(image?.thumbnailFileName),
  };
}

/** Falls back to the English row, whose refId is the market key. */
function findPrintingRow<Row extends { refId: string }>(
  rows: readonly Row[] | undefined,
  refId: string,
  marketKey: string,
): Row | undefined {
  return (
    rows?.find(row => row.refId === refId) ??
    rows?.find(row => row.refId === marketKey)
  );
}

/** A western printing that the catalog lacks is derived from the English card. */
export function findCatalogEntry(
  catalog: CatalogSubset,
  refId: string,
): CatalogEntry | undefined {
  const marketKey = getMarketKey(refId);
  const images = catalog.imagesByMarketKey.get(marketKey);
  const image = findPrintingRow(images, refId, marketKey) ?? images?.[0];
  const card = findPrintingRow(
    catalog.cardsByMarketKey.get(marketKey),
    refId,
    marketKey,
  );
  if (card) {
    return toCardEntry(
      refId,
      card,
      catalog.marketsByKey.get(marketKey) ?? [],
      image,
    );
  }
  const product = catalog.sealedProductsByRefId.get(refId);
  return product && toSealedEntry(product, image);
}

/** Lists the languages in which the card `refId` can be shown and owned. */
export function listCardPrintings(
  catalog: CatalogSubset,
  refId: string,
): CardPrinting[] {
  const cards = catalog.cardsByMarketKey.get(getMarketKey(refId)) ?? [];
  const languages = cards.map(card => card.language);
  const { id } = splitRefId(refId);
  return CARD_LANGUAGES.filter(
    language =>
      languages.includes(language) ||
      (languages.includes('en') && isWesternLanguage(language)),
  ).map(language => ({ refId: `${language}:${id}`, language }));
}
