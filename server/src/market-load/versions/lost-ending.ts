import { InputError } from '../../common/input-error';
import { PRICECHARTING_KEY_PREFIX } from '../../prices/price-layer';
import type { FileContext } from '../load-context';
import { PREVIOUS_PRICES } from './previous-version';

/** Fewer cards than this, before or after the new end, are no evidence of a cut. */
const MIN_CARD_COUNT = 20;
/** A file that lacks more of its earlier cards is another selection, not a shorter copy. */
const MIN_REMAINING_SHARE = 0.9;
/** A smaller loss is more likely a few cards that the source dropped. */
const MIN_LOST_SHARE = 0.1;
const SAMPLED_ROW_COUNT = 100;

/** Each PriceCharting guide has a name of its own, so the guide before it is its previous version. */
async function findPreviousFileId({
  database,
  fileId,
}: FileContext): Promise<number> {
  const [guide] = await database.query<{ fileId: number }>(
    `SELECT previous.file_id AS "fileId"
     FROM (SELECT * FROM staged_rows LIMIT ${SAMPLED_ROW_COUNT}) AS staged, LATERAL (
       SELECT file_id, date FROM price_points
       WHERE market_key = staged.market_key AND date <= staged.date ORDER BY date DESC LIMIT 1
     ) AS previous
     WHERE starts_with(staged.market_key, $1) ORDER BY previous.date DESC LIMIT 1`,
    [PRICECHARTING_KEY_PREFIX],
  );
  return guide?.fileId ?? fileId;
}

/** Rejects a price file that repeats the cards of its previous version up to a point and then ends. */
export async function assertNoLostEnding(context: FileContext): Promise<void> {
  const { database, isForced, report } = context;
  if (isForced || report.rowCount < MIN_CARD_COUNT) {
    return;
  }
  const [cut] = await database.query<{ line: number; lostCount: number }>(
    `WITH previous_cards AS (
       SELECT market_key, min(line) AS first_line
       FROM (${PREVIOUS_PRICES}) AS previous GROUP BY market_key
     ), last_row AS (SELECT market_key, line FROM staged_rows ORDER BY row_index DESC LIMIT 1),
     cards AS (
       SELECT staged.market_key IS NOT NULL AS is_remaining,
         first_line > (SELECT first_line FROM previous_cards JOIN last_row USING (market_key)) AS is_after_end
       FROM previous_cards LEFT JOIN (SELECT DISTINCT market_key FROM staged_rows) AS staged USING (market_key)
     )
     SELECT (SELECT line FROM last_row), count(*) FILTER (WHERE is_after_end) AS "lostCount"
     FROM cards
     HAVING NOT bool_or(is_after_end AND is_remaining)
       AND least(count(*) FILTER (WHERE is_after_end), count(*) FILTER (WHERE is_remaining)) >= ${MIN_CARD_COUNT}
       AND avg(is_after_end::integer) >= ${MIN_LOST_SHARE}
       AND avg(is_remaining::integer) FILTER (WHERE NOT is_after_end) >= ${MIN_REMAINING_SHARE}`,
    [await findPreviousFileId(context)],
  );
  // Bad rows after the last valid one show that the file goes on.
  if (cut && (report.skippedLines.at(-1) ?? 0) < cut.line) {
    throw new InputError(
      `The file may be truncated: it ends at line ${cut.line}, where its previous version went on with ${cut.lostCount} more cards. If they were removed on purpose, load it with --force.`,
    );
  }
}
