import type { Database } from '../database/database';
import { type Revisions, REVISIONS_QUERY } from '../revisions/revision.service';
import { ALL_LANGUAGES } from './price-layer';
import type { DayRange } from './series-encoding';

/** The days and languages that have prices at one revision. */
export interface PriceCoverage extends Revisions {
  /** The ranges of consecutive days that have a Cardmarket guide. */
  guideRanges: DayRange[];
  /** The markets that have a price for one language alone. */
  languagePricedMarketKeys: Set<string>;
}

interface CoverageRow extends Revisions {
  guideRanges: DayRange[] | null;
  marketKeys: string[] | null;
}

// One statement, so that all parts are of the revision that it returns.
const COVERAGE_QUERY = `
  ${REVISIONS_QUERY},
    (SELECT json_agg(ranges ORDER BY "firstDay") FROM (
       SELECT min(date) - DATE 'epoch' AS "firstDay", max(date) - DATE 'epoch' AS "lastDay"
       FROM (
         SELECT date, date - row_number() OVER (ORDER BY date)::integer AS range_key FROM price_guides
       ) AS guides
       GROUP BY range_key
     ) AS ranges) AS "guideRanges",
    (SELECT json_agg(DISTINCT market_key) FROM csv_series WHERE language <> '${ALL_LANGUAGES}')
      AS "marketKeys"`;

export async function queryPriceCoverage(
  database: Database,
): Promise<PriceCoverage> {
  const [{ guideRanges, marketKeys, ...revisions }] =
    await database.query<CoverageRow>(COVERAGE_QUERY);
  return {
    ...revisions,
    guideRanges: guideRanges ?? [],
    languagePricedMarketKeys: new Set(marketKeys),
  };
}
