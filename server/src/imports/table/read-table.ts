import { ApiError } from '../../common/api-error';
import { type CsvRow, readCsvRows } from '../../common/csv';
import { InputError } from '../../common/input-error';
import { decodeText } from '../../common/text-decoding';
import { createTimeSlicer } from '../time-slicer';
import { guessMapping } from './column-mapping';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 200;
const MAX_TITLE_ROW_COUNT = 20;
const MAX_HEADER_LENGTH = 100;
const ZIP_SIGNATURE = 'PK\x03\x04';

export interface Table {
  headers: string[];
  rows: CsvRow[];
}

export function decodeImportFile(content: Buffer): string {
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    throw new ApiError(
      400,
      'import_archive',
      'The file is a ZIP archive or a workbook. Unzip it, or save it as "CSV UTF-8".',
    );
  }
  try {
    return decodeText(content);
  } catch {
    throw new ApiError(
      400,
      'import_encoding',
      'The file is not UTF-8 text. Save it as "CSV UTF-8".',
    );
  }
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ApiError(
      413,
      'import_too_many_rows',
      `The file has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
      { maxRowCount: MAX_ROW_COUNT },
    );
  }
}

async function readRows(text: string): Promise<CsvRow[]> {
  const yieldIfDue = createTimeSlicer();
  const rows: CsvRow[] = [];
  try {
    for await (const row of readCsvRows(text)) {
      assertRowCount(rows.length - MAX_TITLE_ROW_COUNT);
      rows.push(row);
      await yieldIfDue();
    }
  } catch (error) {
    throw error instanceof InputError
      ? new ApiError(400, 'import_malformed', error.message)
      : error;
  }
  return rows;
}

function getHeaders({ cells }: CsvRow): string[] {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cell => cell.slice(0, MAX_HEADER_LENGTH));
}

/** The header is the early row that names the most fields, or else the first of the widest. */
function findHeaderIndex(rows: readonly CsvRow[]): number {
  const earlyRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1).map(getHeaders);
  const fieldCounts = earlyRows.map(
    cells => Object.keys(guessMapping(cells)).length,
  );
  const scores = fieldCounts.some(Boolean)
    ? fieldCounts
    : earlyRows.map(cells => cells.filter(Boolean).length);
  return scores.indexOf(Math.max(...scores));
}

export async function readTable(text: string): Promise<Table> {
  const allRows = await readRows(text);
  const headerIndex = findHeaderIndex(allRows);
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) {
    throw new ApiError(
      400,
      'import_no_rows',
      'The file needs a header row and at least one row below it.',
    );
  }
  assertRowCount(rows.length);
  return { headers: getHeaders(allRows[headerIndex]), rows };
}
