import type { EntityTarget } from 'typeorm';
import { toCalendarDate } from '../../common/calendar';
import type { Database } from '../../database/database';
import {
  insertStagedRows,
  stageRows,
  upsertStagedRows,
} from '../../database/staged-rows';
import { refreshStatistics } from '../../database/statistics';
import { MarketSale } from '../../prices/market-sale.entity';
import { PricePoint } from '../../prices/price-point.entity';
import type { FileContext } from '../load-context';
import { assertNoLostEnding } from '../versions/lost-ending';
import type { MarketChange } from '../versions/previous-version';
import { deleteWithdrawnPrices } from '../versions/price-withdrawal';
import { deleteCorrectedSales } from '../versions/sales-withdrawal';
import { assertNoPriceJump } from './price-jump';

const JUMP_SAMPLE_SIZE = 10_000;
const PROVENANCE_COLUMNS = ['file_id', 'line', 'file_modified_at'];

/** Returns an SQL condition that is true if the row `alias` may replace the row `stored`. */
export function getReplaceCondition(alias: string): string {
  return `(${alias}.file_id = stored.file_id OR ${alias}.file_modified_at >= stored.file_modified_at)`;
}

interface MergeTarget {
  entity: EntityTarget<PricePoint | MarketSale>;
  getReplaceCondition(alias: string): string;
  deleteWithdrawnRows(context: FileContext): Promise<MarketChange[]>;
}

const PRICE_TARGET: MergeTarget = {
  entity: PricePoint,
  getReplaceCondition,
  deleteWithdrawnRows: deleteWithdrawnPrices,
};

const SALES_TARGET: MergeTarget = {
  entity: MarketSale,
  // A withdrawal outranks a newer export that repeats the sale.
  getReplaceCondition: alias =>
    `(${alias}.file_id = stored.file_id OR (${alias}.is_withdrawn, ${alias}.file_modified_at)
       >= (stored.is_withdrawn, stored.file_modified_at))`,
  deleteWithdrawnRows: deleteCorrectedSales,
};

function listColumns(alias: string, columnNames: readonly string[]): string {
  return columnNames.map(name => `${alias}.${name}`).join(', ');
}

function createJoinCondition(columnNames: readonly string[]): string {
  return `(${listColumns('stored', columnNames)}) = (${listColumns('staged', columnNames)})`;
}

/** Returns the SQL condition that joins a `stored` row to the `staged` row with its key. */
async function createKeyCondition(
  database: Database,
  keyNames: readonly string[],
): Promise<string> {
  const condition = createJoinCondition(keyNames);
  if (!keyNames.includes('date')) {
    return condition;
  }
  // The file's date range lets PostgreSQL leave the rest of history unread.
  const [{ first, last }] = await database.query<{
    first: string;
    last: string;
  }>(
    'SELECT quote_nullable(min(date)) AS first, quote_nullable(max(date)) AS last FROM staged_rows',
  );
  return `${condition} AND stored.date BETWEEN ${first} AND ${last}`;
}

/** Merges the staged rows of one file into the table of `target`, and returns what changed. */
async function mergeRecords(
  context: FileContext,
  target: MergeTarget,
): Promise<MarketChange[]> {
  const { database } = context;
  const { tableName, columns, primaryColumns } = database.manager.getRepository(
    target.entity,
  ).metadata;
  const keyNames = primaryColumns.map(column => column.databaseName);
  const valueNames = columns
    .map(column => column.databaseName)
    .filter(name => !PROVENANCE_COLUMNS.includes(name));
  const centsNames = valueNames.filter(name => name.endsWith('_cents'));

  const keyCondition = await createKeyCondition(database, keyNames);
  // An amount is converted once: a rate loaded since then does not change it.
  await database.query(
    `UPDATE staged_rows AS staged SET (${centsNames.join(', ')}) = ROW(${listColumns('stored', centsNames)})
     FROM ${tableName} AS stored
     WHERE ${keyCondition} AND stored.original_amounts = staged.original_amounts`,
  );
  const deletions = await target.deleteWithdrawnRows(context);
  // A corrected sale can move to another card or date, which changes its former market too.
  const updates = await database.query<MarketChange>(
    `SELECT changed.market_key AS "marketKey", min(changed.date) - DATE 'epoch' AS "firstDay",
       sum(changed.row_count) AS "rowCount"
     FROM staged_rows AS staged
     LEFT JOIN ${tableName} AS stored ON ${keyCondition},
     LATERAL (VALUES (staged.market_key, staged.date, 1), (stored.market_key, stored.date, 0))
       AS changed (market_key, date, row_count)
     WHERE (${listColumns('stored', valueNames)}) IS DISTINCT FROM (${listColumns('staged', valueNames)})
       AND ${target.getReplaceCondition('staged')} IS NOT FALSE AND changed.market_key IS NOT NULL
     GROUP BY changed.market_key`,
  );
  const [{ storedCount }] = await database.query<{ storedCount: number }>(
    `SELECT count(*) AS "storedCount" FROM staged_rows AS staged JOIN ${tableName} AS stored ON ${keyCondition}`,
  );
  if (storedCount === 0) {
    await insertStagedRows(database, target.entity);
  } else {
    await upsertStagedRows(
      database,
      target.entity,
      target.getReplaceCondition('excluded'),
    );
  }
  await refreshStatistics(database, [tableName]);
  return [...deletions, ...updates];
}

function recordChanges(
  { changes, report }: FileContext,
  marketChanges: readonly MarketChange[],
): void {
  for (const { marketKey, firstDay, rowCount } of marketChanges) {
    changes.addMarketChange(marketKey, firstDay);
    report.changedRowCount += rowCount;
  }
}

export async function storeStagedSales(
  context: FileContext,
  hasWithdrawnColumn: boolean,
): Promise<void> {
  if (!hasWithdrawnColumn) {
    // An export that overwrites the file does not undo the withdrawals that were marked in it.
    await context.database.query(
      `UPDATE staged_rows AS staged SET is_withdrawn = true FROM market_sales AS stored
       WHERE ${createJoinCondition(['sale_key', 'file_id'])} AND stored.is_withdrawn`,
    );
  }
  recordChanges(context, await mergeRecords(context, SALES_TARGET));
}

export async function storePricePoints(
  context: FileContext,
  points: AsyncIterable<PricePoint[]>,
): Promise<void> {
  await stageRows(context.database, PricePoint, points);
  await assertNoLostEnding(context);
  const marketChanges = await mergeRecords(context, PRICE_TARGET);
  if (marketChanges.length > 0) {
    await assertNoPriceJump(
      context,
      `SELECT staged.date, coalesce(trend_cents, sold_average_cents) AS cents, reference_cents
       FROM (
         SELECT * FROM staged_rows WHERE date >= $1
         ORDER BY hashint4(row_index) LIMIT ${JUMP_SAMPLE_SIZE}
       ) AS staged, LATERAL (
         SELECT coalesce(trend_cents, sold_average_cents) AS reference_cents FROM price_points
         WHERE date < staged.date AND (market_key, finish, language, tier, source)
           = (staged.market_key, staged.finish, staged.language, staged.tier, staged.source)
         ORDER BY date DESC LIMIT 1
       ) AS previous`,
      [
        toCalendarDate(
          Math.min(...new Set(marketChanges.map(change => change.firstDay))),
        ),
      ],
    );
  }
  recordChanges(context, marketChanges);
}
