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
import { PriceService } from './price.service';
import { SALES_WINDOW_DAYS } from './sales-points';
import { querySales } from './sales-query';

interface MarketWithPoints extends Market {
  csvPoints: PointLayer[];
}

@Injectable()
export class MarketActivityService {
  constructor(
    private readonly database: Database,
    private readonly prices: PriceService,
  ) {}

  /** Returns the sales of each target's first tier in the week to the newest market day, if known. */
  async getWeeklySalesCounts(
    targets: readonly PriceTarget[],
    { priceRevision, newestMarketDay }: Revisions,
  ): Promise<(number | null)[]> {
    const { recentlySoldMarketKeys } =
      await this.prices.getCoverage(priceRevision);
    const marketKeys = targets
      .map(target => getMarketKey(target.refId))
      .filter(key => recentlySoldMarketKeys.has(key));
    if (newestMarketDay === null || marketKeys.length === 0) {
      return targets.map(() => null);
    }
    const firstDay = newestMarketDay - SALES_WINDOW_DAYS + 1;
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
}
