import { type EpochDay, toCalendarDate } from '../../common/calendar';
import { groupBy, splitIntoBatches } from '../../common/collections';
import type { Database } from '../../database/database';
import { GUIDE_FIELDS } from '../../prices/guide-series.entity';
import {
  encodeGuideSteps,
  getSegment,
  type GuideStep,
} from '../../prices/series-encoding';
import type { LoadContext } from '../load-context';
import { compareSnapshots } from './guide-snapshot';

const FIELD_COUNT = Object.keys(GUIDE_FIELDS).length;
const SERIES_BATCH_SIZE = 10_000;

interface GuideDay {
  day: EpochDay;
  /** The day of the guide before. For the first guide it is 0, which has no guide. */
  previousDay: EpochDay;
}

interface SeriesSteps {
  productId: number;
  field: number;
  steps: GuideStep[];
}

async function querySnapshot(
  database: Database,
  day: EpochDay,
): Promise<Buffer> {
  const [guide] = await database.query<{ snapshot: Buffer }>(
    'SELECT snapshot FROM price_guides WHERE date = $1',
    [toCalendarDate(day)],
  );
  return guide?.snapshot ?? Buffer.alloc(0);
}

/** Returns the changes of consecutive `guideDays`, by series. */
async function collectSteps(
  database: Database,
  guideDays: readonly GuideDay[],
): Promise<SeriesSteps[]> {
  const seriesByKey = new Map<number, SeriesSteps>();
  let previous = await querySnapshot(database, guideDays[0].previousDay);
  for (const { day } of guideDays) {
    const current = await querySnapshot(database, day);
    for (const { productId, field, value } of compareSnapshots(
      previous,
      current,
    )) {
      const key = productId * FIELD_COUNT + field;
      const series = seriesByKey.get(key);
      if (series) {
        series.steps.push({ day, value });
      } else {
        seriesByKey.set(key, { productId, field, steps: [{ day, value }] });
      }
    }
    previous = current;
  }
  return [...seriesByKey.values()];
}

/** Appends the changes of `guideDays`, and returns the products whose reverse listing changed. */
async function appendSteps(
  database: Database,
  segment: number,
  guideDays: readonly GuideDay[],
): Promise<number[]> {
  const changedSeries = await collectSteps(database, guideDays);
  for (const batch of splitIntoBatches(changedSeries, SERIES_BATCH_SIZE)) {
    await database.query(
      `INSERT INTO guide_series AS stored (segment, product_id, field, steps)
       SELECT $1, unnest($2::integer[]), unnest($3::smallint[]), unnest($4::bytea[])
       ON CONFLICT (product_id, field, segment) DO UPDATE SET steps = stored.steps || excluded.steps`,
      [
        segment,
        batch.map(series => series.productId),
        batch.map(series => series.field),
        batch.map(series => encodeGuideSteps(series.steps)),
      ],
    );
  }
  return changedSeries
    .filter(series => series.field === GUIDE_FIELDS.holoListing)
    .map(series => series.productId);
}

async function isReverseListingAwaited(
  database: Database,
  productIds: readonly number[],
): Promise<boolean> {
  const rows = await database.query(
    'SELECT FROM markets WHERE cardmarket_id = ANY($1) AND awaits_reverse_listing LIMIT 1',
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
      needsRelinking ||= await isReverseListingAwaited(database, productIds);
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
