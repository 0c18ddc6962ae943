import type { PricePoint } from '../../prices/price-point.entity';
import {
  type CsvFormat,
  readCsvTable,
  type TableRow,
} from '../files/csv-table';
import type { FileContext } from '../load-context';
import { createAmountReader } from './csv-amounts';
import {
  getCsvRecord,
  MARKET_COLUMNS,
  parseMarketFields,
  parseOptionalWholeNumber,
} from './csv-fields';
import { storePricePoints } from './csv-storage';

const AMOUNT_COLUMNS = ['ask_low', 'trend', 'sold_avg'];
const PRICE_FORMAT: CsvFormat = {
  requiredColumns: [...MARKET_COLUMNS, ...AMOUNT_COLUMNS, 'sales_count_7d'],
  isFigureColumn: name => AMOUNT_COLUMNS.includes(name),
};

export async function loadPriceCsv(
  text: string,
  context: FileContext,
): Promise<void> {
  const readAmounts = await createAmountReader(context);

  function parsePoint(row: TableRow): PricePoint[] {
    const fields = parseMarketFields(row, context);
    const { cents, originalAmounts } = readAmounts(row, AMOUNT_COLUMNS, fields);
    const [askLowCents, trendCents, soldAverageCents] = cents;
    return [
      {
        askLowCents,
        trendCents,
        soldAverageCents,
        salesCount: row.parseCell('sales_count_7d', parseOptionalWholeNumber),
        originalAmounts,
        ...fields,
        ...getCsvRecord(row, context),
      },
    ];
  }

  await storePricePoints(
    context,
    readCsvTable(text, PRICE_FORMAT, context, parsePoint),
  );
}
