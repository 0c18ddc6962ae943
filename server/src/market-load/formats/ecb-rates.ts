import { parseAmount } from '../../common/amount-parsing';
import { parseDate } from '../../common/date-parsing';
import { InputError, quoteValue } from '../../common/input-error';
import { stageRows, upsertStagedRows } from '../../database/staged-rows';
import { DailyRates } from '../../prices/daily-rates.entity';
import {
  type CsvFormat,
  readCsvTable,
  type TableRow,
} from '../files/csv-table';
import type { FileContext } from '../load-context';

function isCurrencyColumn(columnName: string): boolean {
  return /^[a-z]{3}$/.test(columnName);
}

const RATES_FORMAT: CsvFormat = {
  requiredColumns: ['Date'],
  isFigureColumn: isCurrencyColumn,
};

function parseRate(text: string): string {
  // Rates often have three decimals, so a single mark is never a thousands separator.
  const decimal = parseAmount(text, text.includes(',') ? ',' : '.');
  const rate = Number(decimal);
  if (!/^\d{1,8}(\.\d{1,7})?$/.test(decimal) || rate === 0) {
    throw new InputError(`${quoteValue(text)} is not a positive rate.`);
  }
  return String(rate);
}

function parseDailyRates(row: TableRow): DailyRates[] {
  const currencies = row.columnNames.filter(
    name => isCurrencyColumn(name) && !/^(N\/A)?$/i.test(row.getText(name)),
  );
  return [
    {
      date: row.parseCell('date', parseDate),
      rates: Object.fromEntries(
        currencies.map(name => [
          name.toUpperCase(),
          row.parseCell(name, parseRate),
        ]),
      ),
    },
  ];
}

export async function loadRates(
  text: string,
  context: FileContext,
): Promise<void> {
  const { database, report } = context;
  await stageRows(
    database,
    DailyRates,
    readCsvTable(text, RATES_FORMAT, context, parseDailyRates),
  );
  // A file with fewer currencies leaves the others of its days in place.
  await database.query(
    `UPDATE staged_rows AS staged SET rates = stored.rates || staged.rates
     FROM exchange_rates AS stored WHERE stored.date = staged.date`,
  );
  report.changedRowCount = await upsertStagedRows(database, DailyRates);
}
