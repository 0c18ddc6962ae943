import type { CatalogEntry } from './catalog-entry.dto';

export interface CatalogEntryRow extends Omit<
  CatalogEntry,
  'printedNumber' | 'imageUrl' | 'thumbnailUrl'
> {
  setOfficialCount: number | null;
  fileName: string | null;
  thumbnailFileName: string | null;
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

function getImageUrl(fileName: string | null): string | null {
  return fileName && `/images/${fileName}`;
}

export function toCatalogEntry(row: CatalogEntryRow): CatalogEntry {
  return {
    refId: row.refId,
    refType: row.refType,
    name: row.name,
    setId: row.setId,
    setCode: row.setCode,
    setName: row.setName,
    number: row.number,
    printedNumber:
      row.number &&
      row.setId &&
      formatPrintedNumber(row.number, row.setId, row.setOfficialCount),
    language: row.language,
    rarity: row.rarity,
    productType: row.productType,
    finishes: row.finishes,
    imageUrl: getImageUrl(row.fileName),
    thumbnailUrl: getImageUrl(row.thumbnailFileName),
  };
}
