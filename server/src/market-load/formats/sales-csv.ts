import { InputError } from '../../common/input-error';
import { stageRows } from '../../database/staged-rows';
import { MarketSale } from '../../prices/market-sale.entity';
import {
  type CsvFormat,
  readCsvTable,
  type TableRow,
} from '../files/csv-table';
import type { FileContext } from '../load-context';
import { SALE_ID_PREFIX } from '../versions/sales-correction';
import { createAmountReader } from './csv-amounts';
import {
  getCsvRecord,
  MARKET_COLUMNS,
  parseBoolean,
  parseMarketFields,
  parseRequiredText,
} from './csv-fields';
import { storeStagedSales } from './csv-storage';

const SALES_FORMAT: CsvFormat = {
  requiredColumns: [...MARKET_COLUMNS, 'price'],
  isFigureColumn: name => name === 'price',
};

export async function loadSalesCsv(
  text: string,
  context: FileContext,
): Promise<void> {
  const readAmounts = await createAmountReader(context);
  let hasWithdrawnColumn = false;

  function parseSale(row: TableRow): MarketSale[] {
    hasWithdrawnColumn = row.columnNames.includes('withdrawn');
    const fields = parseMarketFields(row, context);
    const { cents, originalAmounts } = readAmounts(row, ['price'], fields);
    const [priceCents] = cents;
    if (priceCents === null) {
      throw new InputError('price: A sale needs a price above 0.');
    }
    const saleKey = row.getText('sale_id')
      ? `${SALE_ID_PREFIX}${row.parseCell('sale_id', parseRequiredText)}|`
      : [fields.refId, fields.tier, originalAmounts, fields.finish].join('|');
    return [
      {
        saleKey,
        priceCents,
        originalAmounts,
        isWithdrawn: row.parseCell('withdrawn', parseBoolean),
        ...fields,
        ...getCsvRecord(row, context),
      },
    ];
  }

  await stageRows(
    context.database,
    MarketSale,
    readCsvTable(text, SALES_FORMAT, context, parseSale),
  );
  await storeStagedSales(context, hasWithdrawnColumn);
}
