import {
  type DecimalSeparator,
  parseAmount,
} from '../../common/amount-parsing';
import { findDelimiter, readCsvRows } from '../../common/csv';
import { InputError, quoteValue } from '../../common/input-error';
import type { FileContext } from '../load-context';
import {
  getLastLine,
  isLastCellComplete,
  type LastCell,
} from './csv-truncation';

/** A title or a note may come before the header. */
const MAX_HEADER_LINE = 20;

/** The last row's shape is compared with this many rows at the end of the file. */
const COMPARED_ROW_COUNT = 1000;

const BATCH_SIZE = 500;

export interface CsvFormat {
  requiredColumns: readonly string[];
  /** Returns true for a column of amounts or rates. */
  isFigureColumn?: (columnName: string) => boolean;
}

/** `Card ID`, `card-id` and `card_id` name the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s-]+/g, '_');
}

export class TableRow {
  constructor(
    readonly line: number,
    /** In lower case, with underscores between words. */
    readonly columnNames: readonly string[],
    readonly cells: readonly string[],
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

function parseRowCells<Row>(
  row: TableRow,
  parseRow: (row: TableRow) => Row[],
): Row[] {
  const { cells, columnNames } = row;
  if (
    cells.length < columnNames.length ||
    cells.slice(columnNames.length).some(Boolean)
  ) {
    throw new InputError(
      `Expected ${columnNames.length} cells; found ${cells.length}.`,
    );
  }
  return parseRow(row);
}

/** Rejects a file that may end inside the last of `rows`. */
function assertLastRowComplete(
  rows: readonly TableRow[],
  lastLine: string,
  { isFigureColumn }: CsvFormat,
  { previousLastLine, isForced }: FileContext,
): void {
  const lastRow = rows.at(-1);
  if (!lastRow || lastLine.endsWith('\n')) {
    return;
  }
  const { line, cells, columnNames } = lastRow;
  const otherRows = rows.slice(0, -1);
  const hasTrailingDelimiter = (row: TableRow): boolean =>
    row.cells.length > columnNames.length && row.cells.at(-1) === '';
  if (cells.length < columnNames.length) {
    throw new InputError(`The file is truncated: it ends inside line ${line}.`);
  }
  if (isForced || hasTrailingDelimiter(lastRow)) {
    return;
  }
  const columnIndex = columnNames.length - 1;
  const lacksTrailingDelimiter =
    otherRows.length > 0 && otherRows.every(hasTrailingDelimiter);
  const lastCell: LastCell = {
    text: cells[columnIndex],
    isFigure: isFigureColumn?.(columnNames[columnIndex]) ?? false,
    otherTexts: otherRows.map(row => row.cells[columnIndex] ?? ''),
    lastLine,
    previousLastLine,
  };
  if (lacksTrailingDelimiter || !isLastCellComplete(lastCell)) {
    throw new InputError(
      `The file may be truncated: it ends with no line break after ${quoteValue(lastCell.text)} in column ${columnNames[columnIndex]} of line ${line}. If that value is complete, add a line break after it or load with --force.`,
    );
  }
}

/**
 * Yields, in batches, the records that `parseRow` returns for each row below the header. A row with
 * the wrong number of cells, or for which `parseRow` throws an InputError, is reported and skipped.
 */
export async function* readCsvTable<Row>(
  text: string,
  format: CsvFormat,
  context: FileContext,
  parseRow: (row: TableRow) => Row[],
): AsyncGenerator<Row[]> {
  // Spreadsheets that write decimal commas separate cells with something else.
  const decimalSeparator = findDelimiter(text) === ',' ? '.' : undefined;
  let columnNames: string[] = [];
  let missingColumns = format.requiredColumns;
  const lastRows: TableRow[] = [];
  const batch: Row[] = [];
  for await (const { line, cells } of readCsvRows(text)) {
    if (missingColumns.length === 0) {
      const row = new TableRow(line, columnNames, cells, decimalSeparator);
      if (lastRows.push(row) > COMPARED_ROW_COUNT) {
        lastRows.shift();
      }
      batch.push(
        ...context.report.readRow(line, () => parseRowCells(row, parseRow)),
      );
      if (batch.length >= BATCH_SIZE) {
        yield batch.splice(0);
      }
    } else if (line <= MAX_HEADER_LINE) {
      const names = cells.map(normalizeColumnName);
      const missing = format.requiredColumns.filter(
        name => !names.includes(normalizeColumnName(name)),
      );
      if (missing.length < missingColumns.length) {
        missingColumns = missing;
        columnNames = names.slice(0, names.findLastIndex(Boolean) + 1);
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
  assertLastRowComplete(lastRows, getLastLine(text), format, context);
  yield batch;
}
