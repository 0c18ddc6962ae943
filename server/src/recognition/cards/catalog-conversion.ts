import type { CardSet } from '../../catalog/card-set.entity';
import { formatPrintedNumber } from '../../catalog/catalog-entry';
import type { CatalogCard } from '../../catalog/catalog.service';
import { getMarketKey } from '../../catalog/ref-id';
import { groupBy } from '../../common/collections';
import type { ReferenceImage } from '../artwork/artwork-index';
import { normalizeText } from '../ocr/text-line';
import type { IndexedCard } from './indexed-card';
import { getPrimaryRow, listPrintings } from './printings';

const FIRST_YEAR_WITH_PADDED_NUMBERS = 2020;
const FIRST_YEAR_WITH_WESTERN_SET_CODES = 2023;
const PADDED_NUMBER_LENGTH = 3;

/** The catalog omits the leading zeros of some sets that print them. */
function listPrintedNumbers(row: CatalogCard, year: number | null): string[] {
  const printed = normalizeText(
    formatPrintedNumber(row.number, row.setId, row.setOfficialCount),
  );
  const mayBePadded =
    (year ?? Infinity) >= FIRST_YEAR_WITH_PADDED_NUMBERS &&
    /^\d+\/\d+$/.test(printed);
  const padded = printed.replace(/\d+/g, digits =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
  return mayBePadded && padded !== printed ? [padded, printed] : [printed];
}

function getPrintedSetCode(
  row: CatalogCard,
  set: CardSet | undefined,
  year: number | null,
): string | null {
  if (row.language === 'ja') {
    return normalizeText(row.setId);
  }
  const isPrinted = (year ?? Infinity) >= FIRST_YEAR_WITH_WESTERN_SET_CODES;
  return isPrinted && set?.abbreviation
    ? normalizeText(set.abbreviation)
    : null;
}

/** Merges the catalog's rows, one per language, into one IndexedCard per card, before `addTranslations`. */
export function convertCatalog(
  rows: CatalogCard[],
  sets: CardSet[],
  images: ReferenceImage[],
): IndexedCard[] {
  const setsByKey = new Map(
    sets.map(set => [`${set.language}:${set.id}`, set]),
  );
  const imagesByMarketKey = new Map(
    images.map(image => [getMarketKey(image.refId), image]),
  );
  const rowsByCard = [...groupBy(rows, row => row.marketKey).values()];

  return rowsByCard.map(cardRows => {
    const row = getPrimaryRow(cardRows);
    const set = setsByKey.get(`${row.language}:${row.setId}`);
    const year = set?.releaseDate ? Number(set.releaseDate.slice(0, 4)) : null;
    return {
      marketKey: row.marketKey,
      printings: listPrintings(cardRows),
      // The catalog calls the same card "Fire Energy" or "Basic Fire Energy".
      name: normalizeText(row.name.replace(/^Basic /, '')),
      shortNumber: normalizeText(row.number).replace(/^0+(?=\d)/, ''),
      printedNumbers: listPrintedNumbers(row, year),
      setCode: getPrintedSetCode(row, set, year),
      setName: normalizeText(row.setName),
      year,
      illustrator: normalizeText(row.illustrator ?? '') || null,
      hp: row.hp,
      damages: row.attacks.flatMap(({ damage }) => damage?.match(/\d+/) ?? []),
      dexIds: row.dexIds,
      image: imagesByMarketKey.get(row.marketKey) ?? null,
    };
  });
}
