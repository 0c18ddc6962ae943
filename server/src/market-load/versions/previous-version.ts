import type { EpochDay } from '../../common/calendar';
import type { FileContext } from '../load-context';

export interface MarketChange {
  marketKey: string;
  firstDay: EpochDay;
  rowCount: number;
}

/** Makes a DELETE return a {@link MarketChange} for each row. */
export const RETURNING_MARKET_CHANGE = `RETURNING market_key AS "marketKey",
  date - DATE 'epoch' AS "firstDay", 1 AS "rowCount"`;

/** The prices of the last loaded version of the file whose id is `$1`. */
export const PREVIOUS_PRICES = `
  SELECT * FROM price_points WHERE file_id = $1
    AND file_modified_at = (SELECT max(file_modified_at) FROM price_points WHERE file_id = $1)`;

/** The sales of the last loaded version of the file whose id is `$1`. */
export const PREVIOUS_SALES = `
  SELECT sale_key, listed.line, market_key, finish, tier, date, original_amounts
  FROM listed_sales AS listed JOIN market_sales USING (sale_key) WHERE listed.file_id = $1`;

/** Returns true if the staged file shares a date with its previous version. */
export async function hasSharedDate(
  { database, fileId }: FileContext,
  previousRowsQuery: string,
): Promise<boolean> {
  const rows = await database.query(
    `SELECT FROM (${previousRowsQuery}) AS previous
     WHERE date IN (SELECT date FROM staged_rows) LIMIT 1`,
    [fileId],
  );
  return rows.length > 0;
}
