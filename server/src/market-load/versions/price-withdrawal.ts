import type { FileContext } from '../load-context';
import {
  hasSharedDate,
  type MarketChange,
  PREVIOUS_PRICES,
  RETURNING_MARKET_CHANGE,
} from './previous-version';

const SERIES_COLUMNS = 'market_key, finish, language, tier, source';
const KEY_COLUMNS = `${SERIES_COLUMNS}, date`;

/** One row for each key of either version. A null line means that the version lacks the key. */
const CREATE_COMPARED_ROWS = `
  CREATE TEMPORARY TABLE compared_rows ON COMMIT DROP AS
  SELECT ${KEY_COLUMNS}, previous.line AS previous_line, staged.line AS new_line,
    coalesce(staged.original_amounts, previous.original_amounts) AS original_amounts
  FROM (${PREVIOUS_PRICES}) AS previous
  FULL JOIN (
    SELECT DISTINCT ON (${KEY_COLUMNS}) * FROM staged_rows ORDER BY ${KEY_COLUMNS}, row_index DESC
  ) AS staged USING (${KEY_COLUMNS})`;

const SAME_SERIES = `(${SERIES_COLUMNS})
  = (missing.market_key, missing.finish, missing.language, missing.tier, missing.source)`;

/** The missing rows that no new day, set or typing error explains. `$1` lists the skipped lines. */
const REMOVED_ROWS = `
  FROM compared_rows AS missing
  WHERE new_line IS NULL AND previous_line <> ALL($1::integer[])
    AND date IN (SELECT date FROM staged_rows)
    AND EXISTS (
      SELECT FROM compared_rows JOIN staged_rows USING (market_key) WHERE previous_line IS NOT NULL)
    -- An export of each card's latest prices drops its oldest rows as it gains new, maybe invalid, ones.
    AND (
      EXISTS (
        SELECT FROM compared_rows WHERE ${SAME_SERIES} AND date < missing.date AND new_line IS NOT NULL)
      OR cardinality($1::integer[]) = 0 AND NOT EXISTS (
        SELECT FROM compared_rows WHERE ${SAME_SERIES} AND date > missing.date AND previous_line IS NULL))`;

const SHARED_ROWS =
  'FROM compared_rows WHERE previous_line IS NOT NULL AND new_line IS NOT NULL';

/** In a reordered file, any missing row may have been beyond a cut. */
const IS_ORDER_UNCHANGED = `NOT EXISTS (
  SELECT FROM (
    SELECT new_line - lag(new_line) OVER (ORDER BY previous_line, new_line) AS step ${SHARED_ROWS}
  ) AS steps WHERE step < 0)`;

/** True if a later row remains, or if the row's own line remains with an edited key. */
const IS_BEFORE_FILE_END = `(
  previous_line <= (SELECT max(previous_line) ${SHARED_ROWS})
  OR (previous_line + (SELECT coalesce(max(new_line) - max(previous_line), 0) ${SHARED_ROWS}), original_amounts)
    IN (SELECT new_line, original_amounts FROM compared_rows WHERE previous_line IS NULL))`;

/** Deletes the stored prices that an edit, and not a truncation, removed from the staged file. */
export async function deleteWithdrawnPrices(
  context: FileContext,
): Promise<MarketChange[]> {
  const { database, fileId, report } = context;
  if (!(await hasSharedDate(context, PREVIOUS_PRICES))) {
    return [];
  }
  await database.query(CREATE_COMPARED_ROWS, [fileId]);
  // Without an index, the subqueries would scan the whole file for each missing row.
  await database.query('CREATE INDEX ON compared_rows (market_key)');
  await database.query('ANALYZE compared_rows');
  const [{ removedCount }] = await database.query<{ removedCount: number }>(
    `SELECT count(*) AS "removedCount" ${REMOVED_ROWS}`,
    [report.skippedLines],
  );
  const deletions = await database.query<MarketChange>(
    `DELETE FROM price_points WHERE (${KEY_COLUMNS}) IN (
       SELECT ${KEY_COLUMNS} ${REMOVED_ROWS} AND ${IS_ORDER_UNCHANGED} AND ${IS_BEFORE_FILE_END})
     ${RETURNING_MARKET_CHANGE}`,
    [report.skippedLines],
  );
  await database.query('DROP TABLE compared_rows');
  if (deletions.length > 0) {
    report.notices.push(`Prices withdrawn: ${deletions.length}.`);
  }
  if (removedCount > deletions.length) {
    report.notices.push(
      `Missing prices kept, since the file may be truncated: ${removedCount - deletions.length}. To withdraw a price, keep its row and empty its amounts.`,
    );
  }
  return deletions;
}
