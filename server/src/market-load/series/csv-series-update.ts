import { groupBy, splitIntoBatches } from '../../common/collections';
import { copyRows, type CopyValue } from '../../database/copy';
import type { Database } from '../../database/database';
import {
  MIN_SALES_FOR_AVERAGE,
  PRICECHARTING_KEY_PREFIX,
  type PriceKind,
} from '../../prices/price-layer';
import { createSalesPoints, type SalesPoint } from '../../prices/sales-points';
import { querySales, type TierSales } from '../../prices/sales-query';
import {
  encodeRuns,
  getSegment,
  type PriceRun,
  SEGMENT_DAYS,
} from '../../prices/series-encoding';
import type { LoadContext } from '../load-context';

const MARKET_BATCH_SIZE = 2000;
const SERIES_COLUMNS = [
  'market_key',
  'finish',
  'language',
  'tier',
  'kind',
  'source',
  'segment',
  'runs',
];
const LAYER_KEY = 'market_key, finish, language, tier, source, segment, kind';
const STALE_MARKETS =
  'unnest($1::text[], $2::integer[]) AS stale (market_key, first_segment)';

// Consecutive days with one value have the same difference between day and row number.
const INSERT_POINT_RUNS = `
  WITH points AS (
    SELECT stale.market_key, point.*, day / ${SEGMENT_DAYS} AS segment
    FROM ${STALE_MARKETS}
    LEFT JOIN markets ON markets.market_key = stale.market_key AND finish_index = 0,
    LATERAL (
      SELECT DISTINCT ON (1, 2, 3, 4, 5) date - DATE 'epoch' AS day,
        coalesce(nullif(stored.finish, ''), markets.finish, '') AS finish, language, tier, source,
        CASE WHEN uses_average THEN sold_average_cents ELSE trend_cents END AS cents,
        CASE WHEN uses_average THEN 'csv_average'
          WHEN starts_with(stored.market_key, '${PRICECHARTING_KEY_PREFIX}') THEN 'pricecharting'
          ELSE 'csv_trend' END AS kind
      FROM price_points AS stored, LATERAL (
        SELECT sales_count >= ${MIN_SALES_FOR_AVERAGE} AND sold_average_cents IS NOT NULL AS uses_average
      ) AS basis
      WHERE stored.market_key = stale.market_key
        AND date >= DATE 'epoch' + first_segment * ${SEGMENT_DAYS}
      ORDER BY 1, 2, 3, 4, 5, file_modified_at DESC, stored.finish DESC
    ) AS point
  ), numbered_points AS (
    SELECT *, day - row_number() OVER (PARTITION BY ${LAYER_KEY}, cents ORDER BY day) AS run_key
    FROM points WHERE cents IS NOT NULL
  ), runs AS (
    SELECT ${LAYER_KEY}, cents, min(day) AS first_day, max(day) AS last_day
    FROM numbered_points GROUP BY ${LAYER_KEY}, cents, run_key
  )
  INSERT INTO csv_series (${LAYER_KEY}, runs)
  SELECT ${LAYER_KEY},
    string_agg(int4send(first_day) || int4send(last_day) || int4send(cents), '' ORDER BY first_day)
  FROM runs GROUP BY ${LAYER_KEY}`;

function getSalesKind(point: SalesPoint): PriceKind {
  return point.saleCount >= MIN_SALES_FOR_AVERAGE
    ? 'sales_average'
    : 'sales_median';
}

function createSalesRuns(points: readonly SalesPoint[]): PriceRun[] {
  const runs: PriceRun[] = [];
  for (const point of points) {
    const cents =
      getSalesKind(point) === 'sales_average'
        ? point.averageCents
        : point.medianCents;
    const lastRun = runs.at(-1);
    if (lastRun?.cents === cents && lastRun.lastDay === point.day - 1) {
      lastRun.lastDay = point.day;
    } else {
      runs.push({ firstDay: point.day, lastDay: point.day, cents });
    }
  }
  return runs;
}

/** Runs may end after the newest market day. Readers clip them, so a new day needs no update. */
function createSalesRows(
  { marketKey, finish, language, tier, sales }: TierSales,
  firstSegment: number,
): CopyValue[][] {
  const pointGroups = groupBy(
    createSalesPoints(sales).filter(
      point => getSegment(point.day) >= firstSegment,
    ),
    point => [getSalesKind(point), getSegment(point.day), point.source].join(),
  );
  return [...pointGroups.values()].map(points => [
    marketKey,
    finish,
    language,
    tier,
    getSalesKind(points[0]),
    points[0].source,
    getSegment(points[0].day),
    encodeRuns(createSalesRuns(points)),
  ]);
}

async function rebuildSeries(
  database: Database,
  firstSegmentByKey: Map<string, number>,
): Promise<void> {
  const marketKeys = [...firstSegmentByKey.keys()];
  const parameters = [marketKeys, [...firstSegmentByKey.values()]];
  await database.query(
    `DELETE FROM csv_series USING ${STALE_MARKETS}
     WHERE csv_series.market_key = stale.market_key AND segment >= first_segment`,
    parameters,
  );
  await database.query(INSERT_POINT_RUNS, parameters);
  const salesRows = (await querySales(database, marketKeys)).flatMap(
    tierSales =>
      createSalesRows(
        tierSales,
        firstSegmentByKey.get(tierSales.marketKey) ?? 0,
      ),
  );
  await copyRows(database, 'csv_series', SERIES_COLUMNS, salesRows);
}

/** Rebuilds csv_series for each changed market, from the segment of its first change on. */
export async function updateCsvSeries({
  database,
  changes,
}: LoadContext): Promise<void> {
  for (const batch of splitIntoBatches(
    [...changes.firstDayByMarketKey],
    MARKET_BATCH_SIZE,
  )) {
    await rebuildSeries(
      database,
      new Map(batch.map(([marketKey, day]) => [marketKey, getSegment(day)])),
    );
  }
}
