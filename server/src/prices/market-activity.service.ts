import { Injectable } from '@nestjs/common';
import { getMarketId, Market } from '../catalog/market.entity';
import { getMarketKey } from '../catalog/ref-id';
import { toCalendarDate } from '../common/calendar';
import { groupBy } from '../common/collections';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import type { Revisions } from '../revisions/revision.service';
import {
  findTierActivity,
  type PointLayer,
  toSalesLayer,
} from './market-activity';
import { formatCsvPointsQuery } from './points-query';
import type { PriceTarget } from './price-target';
import { SALES_WINDOW_DAYS } from './sales-points';
import { querySales } from './sales-query';
import type { DayRange } from './series-encoding';

interface MarketWithPoints extends Market {
  csvPoints: PointLayer[];
}

// The upper bound tells the planner that few sales match.
const SOLD_MARKETS_QUERY = `
  SELECT json_agg(market_key) AS "marketKeys" FROM (
    SELECT market_key FROM price_points WHERE date = $2 AND sales_count IS NOT NULL
    UNION SELECT market_key FROM market_sales WHERE date BETWEEN $1 AND $2
  ) AS markets`;

@Injectable()
export class MarketActivityService {
  private soldMarkets?: { priceRevision: number; keys: Set<string> };

  constructor(private readonly database: Database) {}

  /** Returns the sales of each target's first tier in the week to the newest market day, if known. */
  async getWeeklySalesCounts(
    targets: readonly PriceTarget[],
    { priceRevision, newestMarketDay }: Revisions,
  ): Promise<(number | null)[]> {
    if (newestMarketDay === null) {
      return targets.map(() => null);
    }
    const firstDay = newestMarketDay - SALES_WINDOW_DAYS + 1;
    const soldKeys = await this.getSoldMarketKeys(priceRevision, {
      firstDay,
      lastDay: newestMarketDay,
    });
    const marketKeys = targets
      .map(target => getMarketKey(target.refId))
      .filter(key => soldKeys.has(key));
    if (marketKeys.length === 0) {
      return targets.map(() => null);
    }
    const markets = await this.database.query<MarketWithPoints>(
      `SELECT ${this.database.getSelectList(Market)},
         (${formatCsvPointsQuery('date >= $2')}) AS "csvPoints"
       FROM markets WHERE market_key = ANY(${formatKeyArray(1)}::text[])`,
      [marketKeys, toCalendarDate(newestMarketDay)],
    );
    const marketsByKey = groupBy(markets, market => market.marketKey);
    const salesByMarketId = groupBy(
      await querySales(this.database, marketKeys, firstDay),
      getMarketId,
    );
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
            salesLayers:
              salesByMarketId.get(getMarketId(market))?.map(toSalesLayer) ?? [],
            newestMarketDay,
          },
          tiers[0],
        );
      return activity?.latestPoint.salesCount7d ?? null;
    });
  }

  /** Returns the markets with a sale or a sales count in `week`. Most have none, and need no query. */
  private async getSoldMarketKeys(
    priceRevision: number,
    week: DayRange,
  ): Promise<Set<string>> {
    if (this.soldMarkets?.priceRevision !== priceRevision) {
      const [{ marketKeys }] = await this.database.query<{
        marketKeys: string[] | null;
      }>(SOLD_MARKETS_QUERY, [
        toCalendarDate(week.firstDay),
        toCalendarDate(week.lastDay),
      ]);
      this.soldMarkets = { priceRevision, keys: new Set(marketKeys) };
    }
    return this.soldMarkets.keys;
  }
}
