import { Injectable } from '@nestjs/common';
import { getMarketKey } from '../catalog/ref-id';
import { Database } from '../database/database';
import { type Revisions, REVISIONS_QUERY } from '../revisions/revision.service';
import {
  type MarketRecords,
  type PointFigures,
  type PointLayer,
  toSalesLayer,
} from './market-activity';
import {
  decodeLayers,
  type EncodedLayers,
  formatLayerColumns,
} from './market-layers-query';
import { formatCsvPointsQuery, GUIDE_POINT_QUERY } from './points-query';
import type { PriceCoverage } from './price-coverage';
import { createCardmarketLayer, getBaseTier } from './price-layer';
import type { PriceSeries } from './price-series';
import { PriceService } from './price.service';
import { formatSalesQuery, type TierSales } from './sales-query';
import { resolveSeries } from './series-resolution';
import { CARD_TIERS, getFileTiers, type Tier } from './tier';

/** All prices and sales of one market, at one revision. */
export interface MarketOverview extends MarketRecords {
  revisions: Revisions;
  /** The tiers that have a price of their own, in the order of `CARD_TIERS`. */
  seriesByTier: Map<Tier, PriceSeries>;
}

interface OverviewRow extends EncodedLayers, Revisions {
  guidePoint: PointFigures | null;
  csvPoints: PointLayer[];
  tierSales: TierSales[] | null;
}

const OVERVIEW_QUERY = `
  ${REVISIONS_QUERY}, ${formatLayerColumns()},
    (${GUIDE_POINT_QUERY}) AS "guidePoint", (${formatCsvPointsQuery()}) AS "csvPoints",
    (SELECT json_agg(tier_sales) FROM (${formatSalesQuery('sale.market_key = $1')}) AS tier_sales
     WHERE tier_sales.finish = markets.finish) AS "tierSales"
  FROM markets WHERE market_key = $1 AND coalesce(finish = $2, finish_index = 0)`;

function resolveTierSeries(
  refId: string,
  row: OverviewRow,
  { guideRanges, newestMarketDay }: PriceCoverage,
): Map<Tier, PriceSeries> {
  const layers = decodeLayers(row, guideRanges);
  const pricedFileTiers = new Set(layers.map(layer => layer.tier));
  const tiers: readonly Tier[] =
    getBaseTier(refId) === 'sealed' ? ['sealed'] : CARD_TIERS;
  const seriesByTier = new Map<Tier, PriceSeries>();
  for (const tier of tiers) {
    const series =
      getFileTiers(tier).some(fileTier => pricedFileTiers.has(fileTier)) &&
      resolveSeries({ refId, tiers: [tier] }, row, layers, newestMarketDay);
    if (series) {
      seriesByTier.set(tier, series);
    }
  }
  return seriesByTier;
}

function listPointLayers(row: OverviewRow): PointLayer[] {
  return row.guidePoint
    ? [
        ...row.csvPoints,
        Object.assign(createCardmarketLayer(row), row.guidePoint),
      ]
    : row.csvPoints;
}

@Injectable()
export class MarketOverviewService {
  constructor(
    private readonly database: Database,
    private readonly prices: PriceService,
  ) {}

  /** A null `finish` is the default. Returns null if the market does not exist. */
  async findOverview(
    refId: string,
    finish: string | null,
  ): Promise<MarketOverview | null> {
    const [row] = await this.database.query<OverviewRow>(OVERVIEW_QUERY, [
      getMarketKey(refId),
      finish || null,
    ]);
    if (!row) {
      return null;
    }
    const coverage = await this.prices.getCoverage(row.priceRevision);
    if (coverage.priceRevision !== row.priceRevision) {
      return this.findOverview(refId, finish);
    }
    return {
      refId,
      market: row,
      pointLayers: listPointLayers(row),
      salesLayers: row.tierSales?.map(toSalesLayer) ?? [],
      newestMarketDay: row.newestMarketDay ?? 0,
      revisions: row,
      seriesByTier: resolveTierSeries(refId, row, coverage),
    };
  }
}
