import { Injectable } from '@nestjs/common';
import { getMarketId, Market } from '../catalog/market.entity';
import { getMarketKey } from '../catalog/ref-id';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { groupBy } from '../common/collections';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import {
  findTierActivity,
  type MarketRecords,
  type PointFigures,
  type PointLayer,
  type SalesLayer,
} from './market-activity';
import { createCardmarketLayer, IS_KEY_OF_MARKET } from './price-layer';
import type { PriceTarget } from './price-target';
import { SALES_WINDOW_DAYS } from './sales-points';
import { querySales } from './sales-query';

interface MarketWithPoints extends Market {
  csvPoints: PointLayer[];
}

interface MarketOverview extends MarketWithPoints {
  guidePoint: PointFigures | null;
  hasSales: boolean;
}

function formatGuideColumn(name: string): string {
  return `CASE WHEN uses_holo_fields THEN holo_${name} ELSE ${name} END`;
}

// Selects the newest guide point of a row of `markets`. The inner LIMIT keeps the planner on one
// key lookup for each guide, newest first.
const GUIDE_POINT_QUERY = `
  SELECT json_build_object('day', guide.date - DATE 'epoch', 'askLowCents', ask_low,
    'soldAverageCents', sold_average, 'salesCount7d', NULL)
  FROM (SELECT date FROM price_guides ORDER BY date DESC) AS guide, LATERAL (
    SELECT ${formatGuideColumn('ask_low_cents')} AS ask_low, ${formatGuideColumn('trend_cents')} AS trend,
      ${formatGuideColumn('sold_average_cents')} AS sold_average
    FROM guide_points WHERE date = guide.date AND product_id = cardmarket_id LIMIT 1
  ) AS point
  WHERE cardmarket_id IS NOT NULL AND num_nonnulls(ask_low, trend, sold_average) > 0
  ORDER BY guide.date DESC LIMIT 1`;

// Selects the newest point of each layer of a row of `markets`, from the day in $3 on.
const CSV_POINTS_QUERY = `SELECT coalesce(json_agg(points), '[]') FROM (
  SELECT DISTINCT ON (market_key, language, tier, source) language, tier, source,
    CASE WHEN market_key = markets.market_key THEN 'csv_trend' ELSE 'pricecharting' END AS kind,
    date - DATE 'epoch' AS day, ask_low_cents AS "askLowCents",
    sold_average_cents AS "soldAverageCents", sales_count AS "salesCount7d"
  FROM price_points
  WHERE ${IS_KEY_OF_MARKET}
    AND (finish = markets.finish
      OR finish = '' AND (finish_index = 0 OR market_key <> markets.market_key))
    AND date >= DATE 'epoch' + $3::integer
    AND num_nonnulls(ask_low_cents, trend_cents, sold_average_cents, sales_count) > 0
  ORDER BY market_key, language, tier, source, date DESC, file_modified_at DESC, finish DESC) AS points`;

@Injectable()
export class MarketActivityService {
  constructor(private readonly database: Database) {}

  /** Returns the newest points and the sales of a market. A null `finish` is the default. */
  async findRecords(
    refId: string,
    finish: string | null,
    newestMarketDay: EpochDay,
  ): Promise<MarketRecords | null> {
    const [market] = await this.database.query<MarketOverview>(
      `SELECT ${this.database.getSelectList(Market)}, (${GUIDE_POINT_QUERY}) AS "guidePoint",
         (${CSV_POINTS_QUERY}) AS "csvPoints",
         EXISTS (SELECT FROM market_sales WHERE market_key = $1) AS "hasSales"
       FROM markets WHERE market_key = $1 AND coalesce(finish = $2, finish_index = 0)`,
      [getMarketKey(refId), finish || null, 0],
    );
    if (!market) {
      return null;
    }
    const sales = market.hasSales
      ? await this.querySalesLayers([market], 0)
      : undefined;
    const pointLayers = market.csvPoints;
    const salesLayers = sales?.get(getMarketId(market)) ?? [];
    if (market.guidePoint) {
      pointLayers.push({
        ...market.guidePoint,
        ...createCardmarketLayer(market),
      });
    }
    return { refId, market, pointLayers, salesLayers, newestMarketDay };
  }

  /** Returns the sales of each target's first tier in the week to the newest market day, if known. */
  async getWeeklySalesCounts(
    targets: readonly PriceTarget[],
    newestMarketDay: EpochDay | null,
  ): Promise<(number | null)[]> {
    if (newestMarketDay === null) {
      return targets.map(() => null);
    }
    const firstDay = newestMarketDay - SALES_WINDOW_DAYS + 1;
    const markets = await this.database.query<MarketWithPoints>(
      `SELECT ${this.database.getSelectList(Market)}, (${CSV_POINTS_QUERY}) AS "csvPoints" FROM markets
         WHERE market_key = ANY(${formatKeyArray(1)}::text[]) AND (
           EXISTS (SELECT FROM price_points
             WHERE market_key = markets.market_key AND date = DATE 'epoch' + $3::integer AND sales_count IS NOT NULL)
           OR EXISTS (SELECT FROM market_sales WHERE market_key = markets.market_key AND date >= $2))`,
      [
        targets.map(target => getMarketKey(target.refId)),
        toCalendarDate(firstDay),
        newestMarketDay,
      ],
    );
    if (markets.length === 0) {
      return targets.map(() => null);
    }
    const marketsByKey = groupBy(markets, market => market.marketKey);
    const salesLayers = await this.querySalesLayers(markets, firstDay);
    return targets.map(({ refId, finish, tiers }) => {
      const market = marketsByKey
        .get(getMarketKey(refId))
        ?.find(candidate =>
          finish ? candidate.finish === finish : candidate.finishIndex === 0,
        );
      const activity =
        market &&
        findTierActivity(
          {
            refId,
            market,
            pointLayers: market.csvPoints,
            salesLayers: salesLayers.get(getMarketId(market)) ?? [],
            newestMarketDay,
          },
          tiers[0],
        );
      return activity?.latestPoint.salesCount7d ?? null;
    });
  }

  private async querySalesLayers(
    markets: readonly Market[],
    firstDay: EpochDay,
  ): Promise<Map<string, SalesLayer[]>> {
    const rows = await querySales(
      this.database,
      markets.map(market => market.marketKey),
      firstDay,
    );
    return groupBy(
      rows.map(row => ({ ...row, kind: 'sales_average' as const, source: '' })),
      getMarketId,
    );
  }
}
