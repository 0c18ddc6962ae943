import { foldText } from '../../catalog/fold-text';
import { CURRENCIES } from '../values/currencies';
import { findDialect } from './dialects';
import {
  HEADER_SYNONYMS,
  IMPORT_FIELDS,
  type ImportField,
  PLAIN_PRICE_HEADERS,
} from './header-synonyms';

/** The column index of each mapped field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const UNIT_SUFFIX = new RegExp(
  `( (in|en|euros?|cents|pennies|${CURRENCIES.join('|')}))+$`,
  'i',
);

/** Drops case, accents, spacing, parentheses and a unit: `Prix d'achat (€)` gives `prixdachat`. */
export function toHeaderKey(header: string): string {
  return foldText(header.replace(/\([^()]*\)/g, '').replace('#', ' number'))
    .replace(UNIT_SUFFIX, '')
    .replaceAll(' ', '');
}

export function guessMapping(headers: readonly string[]): ColumnMapping {
  const headerKeys = headers.map(toHeaderKey);
  const dialect = findDialect(headerKeys);
  const synonyms = { ...HEADER_SYNONYMS, ...dialect.headers };
  if (!dialect.isPlainPriceMarketPrice) {
    synonyms.price += ` ${PLAIN_PRICE_HEADERS}`;
  }
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    // A column serves one field: "Edition" is the set unless the file has a set column too.
    const mappedColumns = Object.values(mapping);
    const column = synonyms[field]
      .split(' ')
      .map(synonym => headerKeys.indexOf(synonym))
      .find(index => index >= 0 && !mappedColumns.includes(index));
    if (column !== undefined) {
      mapping[field] = column;
    }
  }
  return mapping;
}
