// Each query takes market keys and the first stale day of each. series-encoding.ts has the layout of runs.
import {
  MIN_SALES_FOR_AVERAGE,
  PRICECHARTING_KEY_PREFIX,
} from '../../prices/price-layer';
import { SEGMENT_DAYS } from '../../prices/series-encoding';

const LAYER_KEY = 'market_key, finish, language, tier, source, segment, kind';
const STALE_MARKETS =
  'unnest($1::text[], $2::integer[]) AS stale (market_key, first_day)';

/** The markets to which the changed days cannot be appended. Points from sales depend on earlier days. */
export const SELECT_OVERLAPPED_MARKETS = `
  SELECT market_key AS "marketKey" FROM ${STALE_MARKETS}, LATERAL (
    SELECT FROM csv_series
    WHERE market_key = stale.market_key AND segment >= first_day / ${SEGMENT_DAYS}
      AND (starts_with(kind, 'sales_')
        OR substring(runs FROM length(runs) - 7 FOR 4) >= int4send(first_day))
    LIMIT 1
  ) AS overlap`;

export const DELETE_SEGMENTS = `
  DELETE FROM csv_series USING ${STALE_MARKETS}
  WHERE csv_series.market_key = ANY($1) AND csv_series.market_key = stale.market_key
    AND segment >= first_day / ${SEGMENT_DAYS}`;

const FIRST_NEW_DAY = `('x' || encode(substring(excluded.runs FOR 4), 'hex'))::bit(32)::integer`;

// The first new run extends the last stored one if that ends the day before, with the same value.
const APPENDED_RUNS = `
  CASE WHEN substring(stored.runs FROM length(stored.runs) - 7)
      = int4send(${FIRST_NEW_DAY} - 1) || substring(excluded.runs FROM 9 FOR 4)
    THEN substring(stored.runs FOR length(stored.runs) - 8) || substring(excluded.runs FROM 5)
    ELSE stored.runs || excluded.runs END`;

// Consecutive days with one value have the same difference between day and row number.
export const APPEND_POINT_RUNS = `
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
        AND date >= DATE 'epoch' + first_day
      ORDER BY 1, 2, 3, 4, 5, file_modified_at DESC, stored.finish DESC
    ) AS point
  ), numbered_points AS (
    SELECT *, day - row_number() OVER (PARTITION BY ${LAYER_KEY}, cents ORDER BY day) AS run_key
    FROM points WHERE cents IS NOT NULL
  ), runs AS (
    SELECT ${LAYER_KEY}, cents, min(day) AS first_day, max(day) AS last_day
    FROM numbered_points GROUP BY ${LAYER_KEY}, cents, run_key
  )
  INSERT INTO csv_series AS stored (${LAYER_KEY}, runs)
  SELECT ${LAYER_KEY},
    string_agg(int4send(first_day) || int4send(last_day) || int4send(cents), '' ORDER BY first_day)
  FROM runs GROUP BY ${LAYER_KEY}
  ON CONFLICT (${LAYER_KEY}) DO UPDATE SET runs = ${APPENDED_RUNS}`;
