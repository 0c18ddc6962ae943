import {
  type DecimalSeparator,
  parseAmount,
} from '../../common/amount-parsing';
import { findDelimiter, readCsvRows } from '../../common/csv';
import { InputError } from '../../common/input-error';
import type { FileReport } from '../load-report';

/** A title or a note may come before the header. */
const MAX_HEADER_LINE = 20;

/** `Card ID`, `card-id` and `card_id` name the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s-]+/g, '_');
}

export class TableRow {
  constructor(
    readonly line: number,
    /** In lower case, with underscores between words. */
    readonly columnNames: readonly string[],
    private readonly cells: readonly string[],
    private readonly decimalSeparator?: DecimalSeparator,
  ) {}

  /** Returns a cell, or an empty string if the file lacks the column. */
  getText(columnName: string): string {
    return this.cells[this.columnNames.indexOf(columnName)] ?? '';
  }

  /** Applies `parseText` to a cell, and adds the column's name to an InputError. */
  parseCell<Value>(
    columnName: string,
    parseText: (text: string) => Value,
  ): Value {
    try {
      return parseText(this.getText(columnName));
    } catch (error) {
      throw error instanceof InputError
        ? new InputError(`${columnName}: ${error.message}`)
        : error;
    }
  }

  /** Returns a cell as a decimal string, or null if it is empty or 0. */
  getAmount(columnName: string): string | null {
    const amount = this.parseCell(columnName, text =>
      text === '' || /^null$/i.test(text)
        ? '0'
        : parseAmount(text, this.decimalSeparator),
    );
    return Number(amount) === 0 ? null : amount;
  }
}

/**
 * Yields the records that `parseRow` returns for each row below the header. A row with the wrong
 * number of cells, or for which `parseRow` throws an InputError, is reported and skipped.
 */
export async function* readCsvTable<Row>(
  text: string,
  requiredColumns: readonly string[],
  report: FileReport,
  parseRow: (row: TableRow) => Row[],
): AsyncGenerator<Row> {
  // Spreadsheets that write decimal commas separate cells with something else.
  const decimalSeparator = findDelimiter(text) === ',' ? '.' : undefined;
  let columnNames: string[] = [];
  let missingColumns = requiredColumns;
  let incompleteLine: number | null = null;
  for await (const { line, cells } of readCsvRows(text)) {
    if (missingColumns.length === 0) {
      const row = new TableRow(line, columnNames, cells, decimalSeparator);
      const columnCount = columnNames.findLastIndex(Boolean) + 1;
      incompleteLine = cells.length < columnCount ? line : null;
      yield* report.readRow(line, () => {
        if (
          cells.length < columnCount ||
          cells.slice(columnCount).some(Boolean)
        ) {
          throw new InputError(
            `Expected ${columnCount} cells; found ${cells.length}.`,
          );
        }
        return parseRow(row);
      });
    } else if (line <= MAX_HEADER_LINE) {
      const names = cells.map(normalizeColumnName);
      const missing = requiredColumns.filter(
        name => !names.includes(normalizeColumnName(name)),
      );
      if (missing.length < missingColumns.length) {
        missingColumns = missing;
        columnNames = names;
      }
    } else {
      break;
    }
  }
  if (missingColumns.length > 0) {
    throw new InputError(
      `The header lacks these columns: ${missingColumns.join(', ')}.`,
    );
  }
  if (incompleteLine !== null && !/[\r\n]/.test(text.slice(-1))) {
    throw new InputError(
      `The file is truncated: it ends inside line ${incompleteLine}.`,
    );
  }
}
