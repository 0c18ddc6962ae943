import type { ColumnMapping } from './column-mapping';
import { unescapeFormula } from './formula-escaping';
import { IMPORT_FIELDS, type ImportField } from './header-synonyms';

/** A row's text by field. An unmapped field or an empty cell is ''. */
export type RowFields = Record<ImportField, string>;

const EMPTY_CELL = /^([-–—?]|#?n\/a)$/i;
// The export escapes a note of "-", so every exported note is read back unchanged.
const EMPTY_NOTE = /^-$/;

export function getRowFields(
  cells: readonly string[],
  mapping: ColumnMapping,
): RowFields {
  const fields = {} as RowFields;
  for (const field of IMPORT_FIELDS) {
    const column = mapping[field];
    const cell = column === undefined ? '' : cells[column];
    const isEmpty =
      !cell || (field === 'note' ? EMPTY_NOTE : EMPTY_CELL).test(cell);
    fields[field] = isEmpty ? '' : unescapeFormula(cell);
  }
  return fields;
}
