import type { CalendarDate } from '../common/calendar';
import { InputError } from '../common/input-error';

const MAX_LISTED_PROBLEMS = 100;

export interface RowProblem {
  /** Such as `line 12`, or `entry 12` in a JSON array. */
  location: string;
  message: string;
}

export class FileReport {
  status: 'loaded' | 'unchanged' | 'ignored' | 'failed' = 'loaded';
  /** Why the file failed or was ignored. */
  error: string | null = null;
  /** Set once the file is stored. */
  fileId: number | null = null;
  rowCount = 0;
  changedRowCount = 0;
  skippedRowCount = 0;
  /** The line numbers of the skipped rows, in a CSV or JSON Lines file. */
  readonly skippedLines: number[] = [];
  /** Rows that are stored, but whose card, finish or product is unknown. */
  pendingRowCount = 0;
  /** The first skipped rows, then the first pending ones. */
  readonly problems: RowProblem[] = [];
  /** What became of the rows that the previous version had and this one lacks. */
  readonly notices: string[] = [];

  constructor(readonly name: string) {}

  /** Counts a row and returns its records. If `parseRow` throws an InputError, the row is skipped. */
  readRow<Row>(line: number, parseRow: () => Row[]): Row[] {
    this.rowCount++;
    try {
      return parseRow();
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error;
      }
      this.skippedLines.push(line);
      this.skipRow(`line ${line}`, error.message);
      return [];
    }
  }

  assertSomeRowsValid(): void {
    if (this.rowCount > 0 && this.skippedRowCount === this.rowCount) {
      throw new InputError('No row of the file is valid.');
    }
  }

  skipRow(location: string, message: string): void {
    this.skippedRowCount++;
    if (this.problems.length < MAX_LISTED_PROBLEMS) {
      this.problems.push({ location, message });
    }
  }
}

export interface LoadReport {
  files: FileReport[];
  /** Finishes and sealed products that were added, removed or linked to another product. */
  changedMarketCount: number;
  newestMarketDate: CalendarDate | null;
}

/** Throws an error that names each file that failed. */
export function assertLoadSucceeded(report: LoadReport): void {
  const failedFiles = report.files.filter(file => file.status === 'failed');
  if (failedFiles.length > 0) {
    throw new Error(
      failedFiles
        .map(file => `${file.name} was not loaded: ${file.error}`)
        .join('\n'),
    );
  }
}
