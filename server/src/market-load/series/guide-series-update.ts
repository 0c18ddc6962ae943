import { type EpochDay, toCalendarDate } from '../../common/calendar';
import { groupBy } from '../../common/collections';
import type { Database } from '../../database/database';
import { GUIDE_FIELDS } from '../../prices/guide-series.entity';
import { getSegment } from '../../prices/series-encoding';
import type { LoadContext } from '../load-context';

interface GuideDay {
  day: EpochDay;
  /** The day of the guide before. For the first guide it is 0, which has no points. */
  previousDay: EpochDay;
}

/** Returns a query for the fields that differ between a guide and the one before it. */
function createChangesQuery({ day, previousDay }: GuideDay): string {
  const selectPoints = (pointDay: EpochDay): string =>
    `SELECT product_id, trend_cents, holo_trend_cents, holo_ask_low_cents
     FROM guide_points WHERE date = '${toCalendarDate(pointDay)}'`;
  return `
    SELECT product_id, field, ${day} AS day, coalesce(value, 0) AS value
    FROM (${selectPoints(day)}) AS current
    FULL JOIN (${selectPoints(previousDay)}) AS previous USING (product_id),
    LATERAL (VALUES
      (${GUIDE_FIELDS.trend}, current.trend_cents, previous.trend_cents),
      (${GUIDE_FIELDS.holoTrend}, current.holo_trend_cents, previous.holo_trend_cents),
      (${GUIDE_FIELDS.holoListing}, (current.holo_ask_low_cents > 0)::integer,
        (previous.holo_ask_low_cents > 0)::integer)
    ) AS fields (field, value, previous_value)
    WHERE value IS DISTINCT FROM previous_value
      AND (current.trend_cents, current.holo_trend_cents, current.holo_ask_low_cents > 0)
        IS DISTINCT FROM
        (previous.trend_cents, previous.holo_trend_cents, previous.holo_ask_low_cents > 0)`;
}

/** Appends the changes of `guideDays`, and returns the products whose reverse listing changed. */
async function appendSteps(
  database: Database,
  segment: number,
  guideDays: readonly GuideDay[],
): Promise<number[]> {
  const [{ productIds }] = await database.query<{
    productIds: number[] | null;
  }>(
    `WITH written AS (
       INSERT INTO guide_series AS stored (product_id, field, segment, steps)
       SELECT product_id, field, $1, string_agg(int4send(day) || int4send(value), '' ORDER BY day)
       FROM (${guideDays.map(createChangesQuery).join(' UNION ALL ')}) AS changes
       GROUP BY product_id, field
       ON CONFLICT (product_id, field, segment) DO UPDATE SET steps = stored.steps || excluded.steps
       RETURNING product_id, field
     )
     SELECT json_agg(product_id) AS "productIds" FROM written WHERE field = ${GUIDE_FIELDS.holoListing}`,
    [segment],
  );
  return productIds ?? [];
}

/** Returns whether one of `productIds` prices a card that does not read its `-holo` fields yet. */
async function hasUnusedReverseListing(
  database: Database,
  productIds: readonly number[],
): Promise<boolean> {
  const rows = await database.query(
    `SELECT FROM markets WHERE cardmarket_id = ANY($1)
     GROUP BY cardmarket_id HAVING NOT bool_or(uses_holo_fields) LIMIT 1`,
    [productIds],
  );
  return rows.length > 0;
}

/**
 * Brings guide_series up to date with the changed guides. A new last day is appended; a late or
 * corrected one rebuilds its segment. Returns whether finishes or links may change as a result.
 */
export async function updateGuideSeries({
  database,
  changes,
}: LoadContext): Promise<boolean> {
  const guideDays = await database.query<GuideDay>(
    `SELECT day, lag(day, 1, 0) OVER (ORDER BY day) AS "previousDay"
     FROM (SELECT date - DATE 'epoch' AS day FROM price_guides) AS guides ORDER BY day`,
  );
  let needsRelinking = false;
  for (const [segment, days] of groupBy(guideDays, ({ day }) =>
    getSegment(day),
  )) {
    const firstStaleIndex = days.findIndex(
      ({ day, previousDay }) =>
        changes.guideDays.has(day) || changes.guideDays.has(previousDay),
    );
    if (firstStaleIndex < 0) {
      continue;
    }
    const staleDays = days.slice(firstStaleIndex);
    if (staleDays.every(({ day }) => changes.guideDays.get(day) === 'added')) {
      const productIds = await appendSteps(database, segment, staleDays);
      needsRelinking ||= await hasUnusedReverseListing(database, productIds);
    } else {
      await database.query('DELETE FROM guide_series WHERE segment = $1', [
        segment,
      ]);
      await appendSteps(database, segment, days);
      needsRelinking = true;
    }
  }
  return needsRelinking;
}
