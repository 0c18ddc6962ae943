import type { CalendarDate, EpochDay } from '../common/calendar';
import type { Database } from '../database/database';
import type { EuroConverter } from '../prices/euro-converter';
import type { FileReport } from './load-report';

/** What the files of a load changed, and so what must be derived again. */
export class MarketChanges {
  /** A card, set, finish or link changed, which can affect any day of any vault. */
  hasCatalogChanged = false;
  /** An image or a new sealed product was stored, which affects no vault. */
  hasCatalogAdditions = false;
  /** A product list or the operator's links changed. */
  haveProductsChanged = false;
  readonly guideDays = new Map<EpochDay, 'added' | 'replaced'>();
  /** The first day with a changed CSV price or sale, by market key. */
  readonly firstDayByMarketKey = new Map<string, EpochDay>();

  addMarketChange(marketKey: string, day: EpochDay): void {
    const firstDay = this.firstDayByMarketKey.get(marketKey) ?? day;
    this.firstDayByMarketKey.set(marketKey, Math.min(firstDay, day));
  }
}

export interface LoadContext {
  database: Database;
  changes: MarketChanges;
  isDryRun: boolean;
  isForced: boolean;
  minFileAgeMs: number;
  /** The latest date that a price may have. */
  latestDate: CalendarDate;
  getConverter(): Promise<EuroConverter>;
  reportProgress(message: string): void;
}

export interface FileContext extends LoadContext {
  fileId: number;
  fileModifiedAt: Date;
  /** The last line of the version of this file that was loaded before, if any. */
  previousLastLine: string | null;
  /** The paths of the directory's files, as `loaded_files` has them. */
  storedPaths: readonly string[];
  report: FileReport;
  /** Set if a row lacked an exchange rate, so that the next load reads the file again. */
  hasUnconvertedRows: boolean;
}

/** Stores the content of one file. An InputError rejects the whole file. */
export type FileLoader = (text: string, context: FileContext) => Promise<void>;
