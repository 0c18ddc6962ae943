import { PRICECHARTING_KEY_PREFIX } from '../prices/price-layer';
import { CARDMARKET_CATEGORIES } from './linking/cardmarket-product.entity';
import type { LoadContext } from './load-context';
import type { FileReport } from './load-report';

const MAX_LISTED_ROWS = 10;

interface PendingRow {
  line: number;
  message: string;
  rowCount: number;
}

const PENDING_ROWS_QUERY = `
  SELECT line, message, count(*) OVER () AS "rowCount" FROM (
    SELECT line, format('The catalog has no %s. The row is kept until it does.',
      concat_ws(' with finish ', market_key, nullif(finish, ''))) AS message
    FROM (
      SELECT file_id, line, market_key, finish FROM price_points
      UNION ALL SELECT file_id, line, market_key, finish FROM market_sales
      UNION ALL SELECT file_id, line, market_key, finish FROM operator_links
    ) AS stored
    WHERE file_id = $1 AND NOT starts_with(market_key, $2) AND NOT EXISTS (
      SELECT FROM markets WHERE market_key = stored.market_key AND stored.finish IN (finish, ''))
    UNION
    SELECT line, 'No single card matches this product. Its prices are kept until one does.'
    FROM price_points
    WHERE file_id = $1 AND starts_with(market_key, $2) AND market_key NOT IN (
      SELECT $2 || pricecharting_id FROM markets WHERE pricecharting_id IS NOT NULL)
    UNION
    SELECT line, format('Product %s is not in the list of singles.', product_id)
    FROM operator_links
    WHERE file_id = $1 AND product_id IS NOT NULL AND NOT EXISTS (
      SELECT FROM cardmarket_products
      WHERE id = product_id AND category_id = ${CARDMARKET_CATEGORIES.single})
  ) AS pending
  ORDER BY line LIMIT ${MAX_LISTED_ROWS}`;

/** Adds to `reports` the stored CSV rows whose card, finish or product is unknown. */
export async function reportPendingRows(
  reports: readonly FileReport[],
  { database }: LoadContext,
): Promise<void> {
  for (const report of reports.filter(
    ({ fileId, name }) => fileId !== null && /\.csv/i.test(name),
  )) {
    const rows = await database.query<PendingRow>(PENDING_ROWS_QUERY, [
      report.fileId,
      PRICECHARTING_KEY_PREFIX,
    ]);
    report.pendingRowCount = rows[0]?.rowCount ?? 0;
    report.problems.push(
      ...rows.map(({ line, message }) => ({
        location: `line ${line}`,
        message,
      })),
    );
  }
}
