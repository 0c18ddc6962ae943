import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { InputError } from './input-error';

export interface CsvRow {
  /** The line on which the row starts, counted from 1. */
  line: number;
  /** As a spreadsheet shows it: a `sep=` line is hidden, and a cell can hold several lines. */
  rowNumber: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATOR_HINT = /^"?sep=(.)"?(?=[\r\n])/i;
const LINE_BREAK = /\r\n|\n|\r/;
const SAMPLE_LENGTH = 16_384;
const CHUNK_BYTES = 65_536;

/** Returns the delimiter that the header, the first line with several cells, uses most. */
export function findDelimiter(text: string): string {
  const hint = SEPARATOR_HINT.exec(text);
  if (hint) {
    return hint[1];
  }
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '_')
    .split(LINE_BREAK);
  for (const minimumCellCount of [3, 2]) {
    for (const [index, line] of lines.entries()) {
      const cellCounts = DELIMITERS.map(
        delimiter => line.split(delimiter).filter(cell => cell.trim()).length,
      );
      const highestCount = Math.max(...cellCounts);
      const bestDelimiter = DELIMITERS[cellCounts.indexOf(highestCount)];
      // Unlike a title with a comma, a header shares its delimiter with every complete line below it.
      const isTwoColumnHeader =
        highestCount === 2 &&
        lines.slice(index + 1, -1).every(row => row.includes(bestDelimiter));
      if (highestCount >= minimumCellCount || isTwoColumnHeader) {
        return bestDelimiter;
      }
    }
  }
  return DELIMITERS[0];
}

function* splitIntoChunks(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}

function countLines(record: string[]): number {
  return record.reduce(
    (lineCount, cell) =>
      LINE_BREAK.test(cell)
        ? lineCount + cell.split(LINE_BREAK).length - 1
        : lineCount,
    1,
  );
}

/** Yields the non-empty rows of `text`, the header included, with each cell trimmed. */
export async function* readCsvRows(text: string): AsyncGenerator<CsvRow> {
  const bytes = Buffer.from(text.replace(SEPARATOR_HINT, ''));
  const records: AsyncIterable<string[]> = Readable.from(
    splitIntoChunks(bytes),
  ).pipe(
    parse({
      delimiter: findDelimiter(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    }),
  );
  let line = 1;
  let rowNumber = SEPARATOR_HINT.test(text) ? 0 : 1;
  try {
    for await (const record of records) {
      const cells = record.map(cell => cell.trim());
      if (cells.some(cell => cell !== '')) {
        yield { line, rowNumber, cells };
      }
      line += countLines(record);
      rowNumber++;
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new InputError(`The CSV is malformed or truncated: ${error.message}`)
      : error;
  }
}
