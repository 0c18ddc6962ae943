import { Market, NO_FINISH } from '../catalog/market.entity';
import { getMarketKey } from '../catalog/ref-id';
import { groupBy } from '../common/collections';
import type { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import { GUIDE_FIELDS } from './guide-series.entity';
import {
  createCardmarketLayer,
  getPricechartingKey,
  type PriceLayer,
} from './price-layer';
import type { PriceTarget } from './price-target';
import { type DayRange, decodeGuideSteps, decodeRuns } from './series-encoding';
import type { SeriesLayer } from './series-resolution';
import { getFileTiers } from './tier';

interface MarketRow extends Market {
  targetIndex: number;
  guideSteps: Buffer | null;
}

interface CsvSeriesRow extends PriceLayer {
  marketKey: string;
  finish: string;
  encodedRuns: Buffer;
}

export interface MarketLayers {
  /** The index of the target that this market prices. */
  targetIndex: number;
  market: Market;
  layers: SeriesLayer[];
}

// `normal` is always the default of a card that has it. It is also the placeholder finish, so a copy
// saved under it keeps its price when a later catalog shows that the card's only print is holo.
function queryMarkets(
  database: Database,
  targets: readonly PriceTarget[],
): Promise<MarketRow[]> {
  return database.query(
    `SELECT requested.ordinal - 1 AS "targetIndex", ${database.getSelectList(Market)},
       (SELECT string_agg(steps, '' ORDER BY segment) FROM guide_series
        WHERE product_id = cardmarket_id AND field = CASE WHEN uses_holo_fields
          THEN ${GUIDE_FIELDS.holoTrend} ELSE ${GUIDE_FIELDS.trend} END) AS "guideSteps"
     FROM unnest(${formatKeyArray(1)}, ${formatKeyArray(2)}) WITH ORDINALITY AS requested (market_key, finish, ordinal)
     CROSS JOIN LATERAL (
       SELECT * FROM markets WHERE market_key = requested.market_key
         AND (finish = requested.finish OR (finish_index = 0 AND requested.finish IN ('', 'normal')))
       LIMIT 1
     ) AS markets`,
    [
      targets.map(target => getMarketKey(target.refId)),
      targets.map(target => target.finish ?? NO_FINISH),
    ],
  );
}

function getSeriesKeys({ marketKey, pricechartingId }: Market): string[] {
  return pricechartingId === null
    ? [marketKey]
    : [marketKey, getPricechartingKey(pricechartingId)];
}

function queryCsvSeries(
  database: Database,
  markets: readonly Market[],
  targets: readonly PriceTarget[],
): Promise<CsvSeriesRow[]> {
  const tiers = new Set(targets.flatMap(target => target.tiers));
  return database.query(
    `SELECT requested.market_key AS "marketKey", series.*
     FROM unnest(${formatKeyArray(1)}) AS requested (market_key), LATERAL (
       SELECT finish, language, tier, kind, source,
         string_agg(runs, '' ORDER BY segment) AS "encodedRuns"
       FROM csv_series WHERE market_key = requested.market_key AND tier = ANY($2)
       GROUP BY finish, language, tier, kind, source
     ) AS series`,
    [
      [...new Set(markets.flatMap(getSeriesKeys))],
      [...tiers].flatMap(getFileTiers),
    ],
  );
}

/** Returns the ranges of consecutive days that have a Cardmarket guide. */
export function queryGuideRanges(database: Database): Promise<DayRange[]> {
  return database.query(
    `SELECT min(date) - DATE 'epoch' AS "firstDay", max(date) - DATE 'epoch' AS "lastDay"
     FROM (
       SELECT date, date - row_number() OVER (ORDER BY date)::integer AS range_key
       FROM price_guides
     ) AS guides
     GROUP BY range_key ORDER BY range_key`,
  );
}

/** Returns the market and stored layers of each target whose card and finish exist. */
export async function queryMarketLayers(
  database: Database,
  targets: readonly PriceTarget[],
  guideRanges: readonly DayRange[],
): Promise<Iterable<MarketLayers>> {
  const markets = await queryMarkets(database, targets);
  const rowsByKey = groupBy(
    await queryCsvSeries(database, markets, targets),
    row => row.marketKey,
  );
  // Decoding one market at a time keeps its runs short-lived.
  function* decodeMarkets(): Generator<MarketLayers> {
    for (const market of markets) {
      const layers: SeriesLayer[] = getSeriesKeys(market)
        .flatMap(key => rowsByKey.get(key) ?? [])
        .filter(
          row => row.kind === 'pricecharting' || row.finish === market.finish,
        )
        .map(row => ({ ...row, runs: decodeRuns(row.encodedRuns) }));
      if (market.guideSteps) {
        layers.push({
          ...createCardmarketLayer(market),
          runs: decodeGuideSteps(market.guideSteps, guideRanges),
        });
      }
      yield { targetIndex: market.targetIndex, market, layers };
    }
  }
  return decodeMarkets();
}
