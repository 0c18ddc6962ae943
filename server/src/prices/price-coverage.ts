import type { Database } from '../database/database';
import { type Revisions, REVISIONS_QUERY } from '../revisions/revision.service';
import { ALL_LANGUAGES } from './price-layer';
import { SALES_WINDOW_DAYS } from './sales-points';
import type { DayRange } from './series-encoding';

/** The days, languages and markets that have data at one revision. */
export interface PriceCoverage extends Revisions {
  /** The ranges of consecutive days that have a Cardmarket guide. */
  guideRanges: DayRange[];
  /** The markets that have a price for one language alone. */
  languagePricedMarketKeys: Set<string>;
  /** The markets that have a sale or a sales count in the week to the newest market day. */
  recentlySoldMarketKeys: Set<string>;
}

interface CoverageRow extends Revisions {
  guideRanges: DayRange[] | null;
  languagePricedKeys: string[] | null;
  recentlySoldKeys: string[] | null;
}

// One statement, so that all parts are of the revision that it returns.
const COVERAGE_QUERY = `
  SELECT revisions.*,
    (SELECT json_agg(ranges ORDER BY "firstDay") FROM (
       SELECT min(date) - DATE 'epoch' AS "firstDay", max(date) - DATE 'epoch' AS "lastDay"
       FROM (
         SELECT date, date - row_number() OVER (ORDER BY date)::integer AS range_key FROM price_guides
       ) AS guides
       GROUP BY range_key
     ) AS ranges) AS "guideRanges",
    (SELECT json_agg(DISTINCT market_key) FROM csv_series WHERE language <> '${ALL_LANGUAGES}')
      AS "languagePricedKeys",
    (SELECT json_agg(market_key) FROM (
       SELECT market_key FROM price_points
       WHERE date = DATE 'epoch' + "newestMarketDay" AND sales_count IS NOT NULL
       UNION SELECT market_key FROM market_sales
       WHERE date > DATE 'epoch' + "newestMarketDay" - ${SALES_WINDOW_DAYS}
     ) AS markets) AS "recentlySoldKeys"
  FROM (${REVISIONS_QUERY}) AS revisions`;

export async function queryPriceCoverage(
  database: Database,
): Promise<PriceCoverage> {
  const [{ guideRanges, languagePricedKeys, recentlySoldKeys, ...revisions }] =
    await database.query<CoverageRow>(COVERAGE_QUERY);
  return {
    ...revisions,
    guideRanges: guideRanges ?? [],
    languagePricedMarketKeys: new Set(languagePricedKeys),
    recentlySoldMarketKeys: new Set(recentlySoldKeys),
  };
}
