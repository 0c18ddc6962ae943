import { NO_FINISH } from '../../catalog/market.entity';
import { parseDate } from '../../common/date-parsing';
import { InputError } from '../../common/input-error';
import { stageRows, upsertStagedRows } from '../../database/staged-rows';
import {
  ALL_LANGUAGES,
  getPricechartingKey,
  PRICECHARTING_SOURCE,
} from '../../prices/price-layer';
import type { PricePoint } from '../../prices/price-point.entity';
import {
  type CsvFormat,
  readCsvTable,
  type TableRow,
} from '../files/csv-table';
import { PricechartingProduct } from '../linking/pricecharting-product.entity';
import type { FileContext } from '../load-context';
import { type ConvertedAmounts, createAmountReader } from './csv-amounts';
import {
  checkMarketDate,
  getCsvRecord,
  parseOptionalWholeNumber,
  parseRequiredText,
  parseWholeNumber,
} from './csv-fields';
import { storePricePoints } from './csv-storage';

// The guide reuses its video game columns for grades.
const TIER_BY_COLUMN = {
  loose_price: 'raw_NM',
  cib_price: 'ANY_7',
  new_price: 'ANY_8',
  graded_price: 'ANY_9',
  box_only_price: 'ANY_9.5',
  manual_only_price: 'PSA_10',
  bgs_10_price: 'BGS_10',
  condition_17_price: 'CGC_10',
};

const PRICE_COLUMNS = Object.entries(TIER_BY_COLUMN);

const GUIDE_FORMAT: CsvFormat = {
  requiredColumns: ['id', 'console-name', 'product-name', 'loose-price'],
  isFigureColumn: name => Object.hasOwn(TIER_BY_COLUMN, name),
};

async function storeProducts(
  { database, changes }: FileContext,
  products: readonly PricechartingProduct[],
): Promise<void> {
  await stageRows(database, PricechartingProduct, products);
  // A newer date alone changes no link.
  const changedProducts = await database.query(
    `SELECT id, set_name, name, tcgplayer_id FROM staged_rows
     EXCEPT SELECT id, set_name, name, tcgplayer_id FROM pricecharting_products LIMIT 1`,
  );
  await upsertStagedRows(
    database,
    PricechartingProduct,
    'excluded.date >= stored.date',
  );
  changes.haveProductsChanged ||= changedProducts.length > 0;
}

/** Stores prices under PriceCharting's own ids, so that cards can be linked to them later. */
export async function loadPricechartingGuide(
  text: string,
  context: FileContext,
): Promise<void> {
  const { report } = context;
  const dateMatch = /pricecharting[_-](\d{4}-?\d\d-?\d\d)[^/]*$/i.exec(
    report.name,
  );
  if (!dateMatch) {
    throw new InputError(
      'The guide has no date column, so its name must be pricecharting_YYYY-MM-DD.csv.',
    );
  }
  const date = checkMarketDate(parseDate(dateMatch[1]), context);
  const readAmounts = await createAmountReader(context);
  const products: PricechartingProduct[] = [];
  // The whole guide has one date and currency, so each distinct price is converted once.
  const amountsByText = new Map<string, ConvertedAmounts>();

  function readPrice(row: TableRow, columnName: string): ConvertedAmounts {
    const priceText = row.getText(columnName);
    const amounts =
      amountsByText.get(priceText) ??
      readAmounts(row, [columnName], { currency: 'USD', date });
    amountsByText.set(priceText, amounts);
    return amounts;
  }

  function parsePoints(row: TableRow): PricePoint[] {
    const product: PricechartingProduct = {
      id: row.parseCell('id', parseWholeNumber),
      setName: row.parseCell('console_name', parseRequiredText),
      name: row.parseCell('product_name', parseRequiredText),
      tcgplayerId: row.parseCell('tcg_id', parseOptionalWholeNumber),
      date,
    };
    const marketKey = getPricechartingKey(product.id);
    const { fileId, fileModifiedAt, line } = getCsvRecord(row, context);
    const points = PRICE_COLUMNS.map(([columnName, tier]): PricePoint => {
      const { cents, originalAmounts } = readPrice(row, columnName);
      return {
        marketKey,
        date,
        finish: NO_FINISH,
        language: ALL_LANGUAGES,
        tier,
        source: PRICECHARTING_SOURCE,
        askLowCents: null,
        trendCents: cents[0],
        soldAverageCents: null,
        salesCount: null,
        originalAmounts,
        fileId,
        fileModifiedAt,
        line,
      };
    });
    products.push(product);
    return points.filter(point => point.trendCents !== null);
  }

  await storePricePoints(
    context,
    readCsvTable(text, GUIDE_FORMAT, context, parsePoints),
  );
  await storeProducts(context, products);
}
