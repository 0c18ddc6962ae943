import { InputError } from '../../common/input-error';
import type { MarketSale } from '../../prices/market-sale.entity';
import { readCsvTable, type TableRow } from '../files/csv-table';
import type { FileContext } from '../load-context';
import { createAmountReader } from './csv-amounts';
import {
  getCsvRecord,
  MARKET_COLUMNS,
  parseMarketFields,
  parseRequiredText,
} from './csv-fields';
import { storeSales } from './csv-storage';

const SALE_COLUMNS = [...MARKET_COLUMNS, 'price'];

export async function loadSalesCsv(
  text: string,
  context: FileContext,
): Promise<void> {
  const readAmounts = await createAmountReader(context);

  function parseSale(row: TableRow): MarketSale[] {
    const fields = parseMarketFields(row, context);
    const { cents, originalAmounts } = readAmounts(row, ['price'], fields);
    const [priceCents] = cents;
    if (priceCents === null) {
      throw new InputError('price: A sale needs a price above 0.');
    }
    const saleKey = row.getText('sale_id')
      ? `id|${row.parseCell('sale_id', parseRequiredText)}|`
      : [fields.refId, fields.tier, originalAmounts, fields.finish].join('|');
    return [
      {
        saleKey,
        priceCents,
        originalAmounts,
        ...fields,
        ...getCsvRecord(row, context),
      },
    ];
  }

  await storeSales(
    context,
    readCsvTable(text, SALE_COLUMNS, context.report, parseSale),
  );
}
