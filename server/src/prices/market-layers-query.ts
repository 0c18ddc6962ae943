import { NO_FINISH } from '../catalog/market.entity';
import { getMarketKey } from '../catalog/ref-id';
import type { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import { REVISIONS_QUERY } from '../revisions/revision.service';
import { GUIDE_FIELDS } from './guide-series.entity';
import {
  createCardmarketLayer,
  IS_KEY_OF_MARKET,
  type MarketLinks,
  type PriceLayer,
} from './price-layer';
import type { PriceTarget } from './price-target';
import { type DayRange, decodeGuideSteps, decodeRuns } from './series-encoding';
import type { SeriesLayer } from './series-resolution';
import { getFileTiers, type Tier } from './tier';

export interface EncodedLayers extends MarketLinks {
  guideStepsBase64: string | null;
  csvLayers: (PriceLayer & { runsBase64: string })[] | null;
}

export interface MarketLayersRow extends EncodedLayers {
  /** The index of the target group that this market prices. */
  groupIndex: number;
  priceRevision: number;
}

/** Returns the SELECT list that gives the `EncodedLayers` of a row of `markets`. */
export function formatLayerColumns(tierCondition: string = 'true'): string {
  return `markets.market_key AS "marketKey",
    cardmarket_id AS "cardmarketId", pricecharting_id AS "pricechartingId",
    uses_holo_fields AS "usesHoloFields", is_shared_first_edition AS "isSharedFirstEdition",
    (SELECT encode(string_agg(steps, '' ORDER BY segment), 'base64') FROM guide_series
     WHERE product_id = cardmarket_id AND field = CASE WHEN uses_holo_fields
       THEN ${GUIDE_FIELDS.holoTrend} ELSE ${GUIDE_FIELDS.trend} END) AS "guideStepsBase64",
    (SELECT json_agg(layers) FROM (
       SELECT language, tier, kind, source,
         encode(string_agg(runs, '' ORDER BY segment), 'base64') AS "runsBase64"
       FROM csv_series
       WHERE ${IS_KEY_OF_MARKET}
         AND (kind = 'pricecharting' OR finish = markets.finish)
         AND ${tierCondition}
       GROUP BY language, tier, kind, source
     ) AS layers) AS "csvLayers"`;
}

// `normal` is always the default of a card that has it. It is also the placeholder finish, so a copy
// saved under it keeps its price when a later catalog shows that the card's only print is holo.
const MARKET_LAYERS_QUERY = `
  SELECT requested.ordinal - 1 AS "groupIndex",
    (SELECT "priceRevision" FROM (${REVISIONS_QUERY}) AS revisions),
    ${formatLayerColumns(`tier = ANY(${formatKeyArray(3)}::text[])`)}
  FROM unnest(${formatKeyArray(1)}, ${formatKeyArray(2)}) WITH ORDINALITY AS requested (market_key, finish, ordinal)
  CROSS JOIN LATERAL (
    SELECT * FROM markets WHERE market_key = requested.market_key
      AND (finish = requested.finish OR (finish_index = 0 AND requested.finish IN ('', 'normal')))
    LIMIT 1
  ) AS markets`;

/** Returns a row for each group whose market exists. The targets of a group share their market. */
export function queryMarketLayers(
  database: Database,
  targetGroups: readonly PriceTarget[][],
): Promise<MarketLayersRow[]> {
  const tiers = new Set<Tier>();
  for (const targets of targetGroups) {
    targets.forEach(target => target.tiers.forEach(tier => tiers.add(tier)));
  }
  return database.query(MARKET_LAYERS_QUERY, [
    targetGroups.map(([target]) => getMarketKey(target.refId)),
    targetGroups.map(([target]) => target.finish ?? NO_FINISH),
    [...tiers].flatMap(getFileTiers),
  ]);
}

export function decodeLayers(
  row: EncodedLayers,
  guideRanges: readonly DayRange[],
): SeriesLayer[] {
  const layers = (row.csvLayers ?? []).map(
    ({ runsBase64, ...layer }): SeriesLayer => ({
      runs: decodeRuns(Buffer.from(runsBase64, 'base64')),
      ...layer,
    }),
  );
  if (row.guideStepsBase64) {
    const guideSteps = Buffer.from(row.guideStepsBase64, 'base64');
    layers.push({
      runs: decodeGuideSteps(guideSteps, guideRanges),
      ...createCardmarketLayer(row),
    });
  }
  return layers;
}
