import { Injectable } from '@nestjs/common';
import {
  getMarketId,
  Market,
  type MarketIdentity,
} from '../catalog/market.entity';
import { getMarketKey } from '../catalog/ref-id';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { groupBy } from '../common/collections';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import {
  findTierActivity,
  type MarketRecords,
  type PointLayer,
  type SalesLayer,
  type TierActivity,
} from './market-activity';
import { createCardmarketLayer, PRICECHARTING_KEY_PREFIX } from './price-layer';
import type { PriceTarget } from './price-target';
import { PriceService } from './price.service';
import { SALES_WINDOW_DAYS } from './sales-points';
import { querySales } from './sales-query';
import { CARD_TIERS, type Tier } from './tier';

@Injectable()
export class MarketActivityService {
  constructor(
    private readonly database: Database,
    private readonly prices: PriceService,
  ) {}

  /** Returns the latest point and recent sales of each tier that has any. A null `finish` is the default. */
  async getActivity(
    refId: string,
    finish: string | null,
  ): Promise<Map<Tier, TierActivity>> {
    const records = await this.database.runInTransaction(
      () => this.queryRecords(refId, finish),
      'REPEATABLE READ',
    );
    const activityByTier = new Map<Tier, TierActivity>();
    for (const tier of [...CARD_TIERS, 'sealed' as const]) {
      const activity = records && findTierActivity(records, tier);
      if (activity) {
        activityByTier.set(tier, activity);
      }
    }
    return activityByTier;
  }

  /** Returns the sales of each target's first tier in the week to the newest market day, if known. */
  getWeeklySalesCounts(
    targets: readonly PriceTarget[],
  ): Promise<(number | null)[]> {
    return this.database.runInTransaction(async () => {
      const { newestMarketDay } = await this.prices.getState();
      if (newestMarketDay === null) {
        return targets.map(() => null);
      }
      const firstDay = newestMarketDay - SALES_WINDOW_DAYS + 1;
      const markets = await this.database.query<Market>(
        `SELECT ${this.database.getSelectList(Market)} FROM markets
         WHERE market_key = ANY($1) AND (
           EXISTS (SELECT FROM price_points
             WHERE market_key = markets.market_key AND date = $2 AND sales_count IS NOT NULL)
           OR EXISTS (SELECT FROM market_sales WHERE market_key = markets.market_key AND date >= $3))`,
        [
          targets.map(target => getMarketKey(target.refId)),
          toCalendarDate(newestMarketDay),
          toCalendarDate(firstDay),
        ],
      );
      const marketsByKey = groupBy(markets, market => market.marketKey);
      const pointLayers = await this.queryCsvPoints(markets, newestMarketDay);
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
              pointLayers: pointLayers.get(getMarketId(market)) ?? [],
              salesLayers: salesLayers.get(getMarketId(market)) ?? [],
              newestMarketDay,
            },
            tiers[0],
          );
        return activity?.latestPoint.salesCount7d ?? null;
      });
    }, 'REPEATABLE READ');
  }

  private async queryRecords(
    refId: string,
    finish: string | null,
  ): Promise<MarketRecords | null> {
    const { newestMarketDay } = await this.prices.getState();
    const [market] = await this.database.query<Market>(
      `SELECT ${this.database.getSelectList(Market)} FROM markets
       WHERE market_key = $1 AND coalesce(finish = $2, finish_index = 0)`,
      [getMarketKey(refId), finish || null],
    );
    if (!market || newestMarketDay === null) {
      return null;
    }
    const csvPoints = await this.queryCsvPoints([market], 0);
    const guidePoints = await this.queryGuidePoints(market);
    const salesLayers = await this.querySalesLayers([market], 0);
    return {
      refId,
      market,
      pointLayers: [
        ...(csvPoints.get(getMarketId(market)) ?? []),
        ...guidePoints,
      ],
      salesLayers: salesLayers.get(getMarketId(market)) ?? [],
      newestMarketDay,
    };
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

  /** Returns the newest point of each layer from `firstDay` on, by market id. */
  private async queryCsvPoints(
    markets: readonly Market[],
    firstDay: EpochDay,
  ): Promise<Map<string, PointLayer[]>> {
    const rows = await this.database.query<PointLayer & MarketIdentity>(
      `SELECT markets.market_key AS "marketKey", markets.finish, point.*
       FROM unnest(${formatKeyArray(1)}, ${formatKeyArray(2)}) AS requested (market_key, finish)
       JOIN markets USING (market_key, finish), LATERAL (
         SELECT DISTINCT ON (market_key, language, tier, source) language, tier, source,
           CASE WHEN market_key = markets.market_key THEN 'csv_trend' ELSE 'pricecharting' END AS kind,
           date - DATE 'epoch' AS day, ask_low_cents AS "askLowCents",
           sold_average_cents AS "soldAverageCents", sales_count AS "salesCount7d"
         FROM price_points
         WHERE market_key IN (markets.market_key, '${PRICECHARTING_KEY_PREFIX}' || pricecharting_id)
           AND (finish = markets.finish
             OR finish = '' AND (finish_index = 0 OR market_key <> markets.market_key))
           AND date >= DATE 'epoch' + $3::integer
           AND num_nonnulls(ask_low_cents, trend_cents, sold_average_cents, sales_count) > 0
         ORDER BY market_key, language, tier, source, date DESC, file_modified_at DESC, finish DESC
       ) AS point`,
      [
        markets.map(market => market.marketKey),
        markets.map(market => market.finish),
        firstDay,
      ],
    );
    return groupBy(rows, getMarketId);
  }

  /** Returns the newest guide point of `market`, if it has one. */
  private async queryGuidePoints(market: Market): Promise<PointLayer[]> {
    const prefix = market.usesHoloFields ? 'holo_' : '';
    // The inner LIMIT keeps the planner on one key lookup for each guide, newest first.
    const points = await this.database.query<PointLayer>(
      `SELECT guide.date - DATE 'epoch' AS day, "askLowCents", "soldAverageCents", NULL AS "salesCount7d"
       FROM (SELECT date FROM price_guides ORDER BY date DESC) AS guide, LATERAL (
         SELECT ${prefix}ask_low_cents AS "askLowCents", ${prefix}trend_cents AS "trendCents",
           ${prefix}sold_average_cents AS "soldAverageCents"
         FROM guide_points WHERE date = guide.date AND product_id = $1 LIMIT 1
       ) AS point
       WHERE num_nonnulls("askLowCents", "trendCents", "soldAverageCents") > 0
       ORDER BY guide.date DESC LIMIT 1`,
      [market.cardmarketId],
    );
    return points.map(point => ({
      ...point,
      ...createCardmarketLayer(market),
    }));
  }
}
