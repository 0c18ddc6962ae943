import { refreshStatistics } from '../../database/statistics';
import type { FileContext } from '../load-context';
import {
  hasSharedDate,
  type MarketChange,
  PREVIOUS_SALES,
  RETURNING_MARKET_CHANGE,
} from './previous-version';
import {
  isCorrection,
  type SalesDifference,
  type UnsharedSale,
} from './sales-correction';

type Version = 'previous_sales' | 'new_sales';

const NEW_SALES =
  'SELECT DISTINCT ON (sale_key) * FROM staged_rows ORDER BY sale_key, row_index DESC';
const WITH_VERSIONS = `WITH previous_sales AS (${PREVIOUS_SALES}), new_sales AS (${NEW_SALES})`;

function queryUnsharedSales(
  { database, fileId }: FileContext,
  version: Version,
  otherVersion: Version,
): Promise<UnsharedSale[]> {
  return database.query(
    `${WITH_VERSIONS}
     SELECT sale_key AS "saleKey", market_key AS "marketKey", finish, tier, date, line, position,
       substring(original_amounts FROM ',(.*)') AS "originalPrice"
     FROM (
       SELECT sale.*, other.line AS other_line, count(other.line) OVER (ORDER BY sale.line) AS position
       FROM ${version} AS sale FULL JOIN ${otherVersion} AS other USING (sale_key)
     ) AS sales
     WHERE other_line IS NULL ORDER BY line`,
    [fileId],
  );
}

async function querySalesDifference(
  context: FileContext,
  missingSales: readonly UnsharedSale[],
  hasSkippedNewRow: boolean,
): Promise<SalesDifference> {
  const [summary] = await context.database.query<
    Pick<
      SalesDifference,
      'sharedCount' | 'firstSharedDate' | 'previousLastDate'
    >
  >(
    `${WITH_VERSIONS}
     SELECT count(*) FILTER (WHERE is_shared) AS "sharedCount",
       min(new_sales.date) FILTER (WHERE is_shared) AS "firstSharedDate",
       max(previous_sales.date) AS "previousLastDate"
     FROM previous_sales FULL JOIN new_sales USING (sale_key),
       LATERAL (SELECT num_nulls(previous_sales.line, new_sales.line) = 0) AS shared (is_shared)`,
    [context.fileId],
  );
  const addedSales = await queryUnsharedSales(
    context,
    'new_sales',
    'previous_sales',
  );
  return { ...summary, missingSales, addedSales, hasSkippedNewRow };
}

/** Replaces the file's listing with its staged rows and the listed sales of `keptKeys`. */
async function updateListing(
  { database, fileId }: FileContext,
  keptKeys: readonly string[] = [],
): Promise<void> {
  await database.query(
    'DELETE FROM listed_sales WHERE file_id = $1 AND sale_key NOT IN (SELECT unnest($2::text[]))',
    [fileId, keptKeys],
  );
  await database.query(
    `INSERT INTO listed_sales (file_id, sale_key, line)
     SELECT file_id, sale_key, line FROM (${NEW_SALES}) AS sales`,
  );
  await refreshStatistics(database, ['listed_sales']);
}

/** Deletes those of `saleKeys` that no file of the directory lists. */
function deleteUnlistedSales(
  { database, storedPaths }: FileContext,
  saleKeys: readonly string[],
): Promise<MarketChange[]> {
  return database.query(
    `DELETE FROM market_sales WHERE sale_key = ANY($1) AND NOT EXISTS (
       SELECT FROM listed_sales JOIN loaded_files ON loaded_files.id = listed_sales.file_id
       WHERE listed_sales.sale_key = market_sales.sale_key AND path = ANY($2))
     ${RETURNING_MARKET_CHANGE}`,
    [saleKeys, storedPaths],
  );
}

/** Deletes the stored sales that the staged file lacks, if it is a correction and not a new batch. */
export async function deleteCorrectedSales(
  context: FileContext,
): Promise<MarketChange[]> {
  const { report } = context;
  const unsharedSales = (await hasSharedDate(context, PREVIOUS_SALES))
    ? await queryUnsharedSales(context, 'previous_sales', 'new_sales')
    : [];
  const skippedLines = new Set(report.skippedLines);
  const mistypedSales = unsharedSales.filter(({ line }) =>
    skippedLines.has(line),
  );
  const missingSales = unsharedSales.filter(
    ({ line }) => !skippedLines.has(line),
  );
  const hasSkippedNewRow = skippedLines.size > mistypedSales.length;
  const isNewBatch =
    missingSales.length > 0 &&
    !isCorrection(
      await querySalesDifference(context, missingSales, hasSkippedNewRow),
    );
  if (isNewBatch) {
    report.notices.push(
      `Sales kept from the previous version: ${missingSales.length}. To withdraw a sale, repeat its row with true in a column named withdrawn.`,
    );
    await updateListing(context);
    return [];
  }
  // A sale whose row became invalid stays listed, so that the next edit can correct it.
  await updateListing(
    context,
    mistypedSales.map(sale => sale.saleKey),
  );
  const deletions = await deleteUnlistedSales(
    context,
    missingSales.map(sale => sale.saleKey),
  );
  if (deletions.length > 0) {
    report.notices.push(`Sales replaced or withdrawn: ${deletions.length}.`);
  }
  return deletions;
}
