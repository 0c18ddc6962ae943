import { parseDate } from '../../common/date-parsing';
import { InputError, quoteValue } from '../../common/input-error';
import { stageRows, upsertStagedRows } from '../../database/staged-rows';
import { DailyRates } from '../../prices/daily-rates.entity';
import { readCsvTable, type TableRow } from '../files/csv-table';
import type { FileContext } from '../load-context';

/** A rate has no thousands separator, so either mark is the decimal separator. */
function parseRate(text: string): string {
  const rate = Number(text.replace(',', '.'));
  if (!/^\d{1,8}([.,]\d{1,7})?$/.test(text) || rate === 0) {
    throw new InputError(`${quoteValue(text)} is not a positive rate.`);
  }
  return String(rate);
}

function parseDailyRates(row: TableRow): DailyRates[] {
  const currencies = row.columnNames.filter(
    name => /^[a-z]{3}$/.test(name) && !/^(N\/A)?$/i.test(row.getText(name)),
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
  { database, report }: FileContext,
): Promise<void> {
  await stageRows(
    database,
    DailyRates,
    readCsvTable(text, ['Date'], report, parseDailyRates),
  );
  // A file with fewer currencies leaves the others of its days in place.
  await database.query(
    `UPDATE staged_rows AS staged SET rates = stored.rates || staged.rates
     FROM exchange_rates AS stored WHERE stored.date = staged.date`,
  );
  report.changedRowCount = await upsertStagedRows(database, DailyRates);
}
