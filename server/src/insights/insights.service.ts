import { Injectable } from '@nestjs/common';
import { formatEuros } from '../common/money';
import { Database } from '../database/database';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { VaultCacheService } from '../valuation/vault-cache.service';
import { RankingService } from '../vault/ranking.service';
import { getPriceDate } from '../vault/summary.service';
import { buildBreakdown, mergeSubtotals, type Subtotal } from './breakdown';
import type { InsightsDto } from './insights.dto';
import { getLiquidity, type SalesSubtotal } from './liquidity';

const MAX_SET_COUNT = 10;
const MOVER_COUNT = 5;

@Injectable()
export class InsightsService {
  constructor(
    private readonly database: Database,
    private readonly plans: PlanService,
    private readonly caches: VaultCacheService,
    private readonly rankings: RankingService,
  ) {}

  async getInsights(profile: Profile): Promise<InsightsDto> {
    this.plans.assertFeature(profile, 'insights');
    const context = await this.caches.refreshVault(profile);
    // One statement, so that all breakdowns see the same items.
    const subtotals = await this.database.query<
      Subtotal & SalesSubtotal & { isSet: boolean }
    >(
      `SELECT tier IS NULL AS "isSet", coalesce(tier, set_key) AS key, set_name AS name,
         weekly_sales_count AS "weeklySalesCount", sum(quantity) AS "unitCount",
         coalesce(sum(value_cents), 0)::bigint AS "valueCents"
       FROM vault_items WHERE owner_id = $1 AND state = 'owned'
       GROUP BY GROUPING SETS ((set_key, set_name), (tier, weekly_sales_count))`,
      [profile.id],
    );
    const sets = subtotals.filter(subtotal => subtotal.isSet);
    const tiers = subtotals.filter(subtotal => !subtotal.isSet);
    const refTypes = tiers.map(tier => ({
      ...tier,
      key: tier.key === 'sealed' ? 'sealed' : 'card',
    }));
    const total = mergeSubtotals(tiers);
    return {
      totalEur: formatEuros(total.valueCents),
      unitCount: total.unitCount,
      priceDate: getPriceDate(context),
      bySet: buildBreakdown(sets, MAX_SET_COUNT),
      byGrade: buildBreakdown(tiers),
      byType: buildBreakdown(refTypes),
      movers7d: await this.rankings.getMovers(profile.id, context, {
        period: '7d',
        limit: MOVER_COUNT,
      }),
      movers30d: await this.rankings.getMovers(profile.id, context, {
        period: '30d',
        limit: MOVER_COUNT,
      }),
      liquidity: getLiquidity(tiers),
    };
  }
}
