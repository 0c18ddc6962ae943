import type { ColumnMapping } from './column-mapping';
import { unescapeFormula } from './formula-escaping';
import { IMPORT_FIELDS, type ImportField } from './header-synonyms';

/** A row's text by field. An unmapped field or an empty cell is ''. */
export type RowFields = Record<ImportField, string>;

const EMPTY_CELL = /^([-–—]|#N\/A)$/;

export function getRowFields(
  cells: readonly string[],
  mapping: ColumnMapping,
): RowFields {
  const fields = {} as RowFields;
  for (const field of IMPORT_FIELDS) {
    const column = mapping[field];
    const cell = column === undefined ? '' : cells[column];
    fields[field] = !cell || EMPTY_CELL.test(cell) ? '' : unescapeFormula(cell);
  }
  return fields;
}
