import { Injectable } from '@nestjs/common';
import { type CalendarDate, toCalendarDate } from '../common/calendar';
import { type Cents, formatEuros } from '../common/money';
import { getPercentOf, toPercent } from '../common/percent';
import { Database } from '../database/database';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { SnapshotStore } from '../valuation/snapshot-store';
import {
  getPeriodRange,
  type ValuationContext,
} from '../valuation/valuation-context';
import { sumPeriod } from '../valuation/period-change';
import { VaultCacheService } from '../valuation/vault-cache.service';
import { RankingService } from './ranking.service';
import type { AllPsa10Dto, VaultSummaryDto } from './report.dto';

/** Sums over the items in one state. */
class StateTotals {
  itemCount = 0;
  unitCount = 0;
  cardCount = 0;
  pricedCount = 0;
  estimatedCount = 0;
  psa10PricedCount = 0;
  valueCents: Cents = 0;
  profitCents: Cents = 0;
  estimatedCents: Cents = 0;
  allPsa10Cents: Cents = 0;
}

type VaultTotals = Record<'owned' | 'sold' | 'opened', StateTotals>;

const TOTALS_QUERY = `
  SELECT state, count(*) AS "itemCount", sum(quantity) AS "unitCount",
    count(value_cents) AS "pricedCount",
    count(*) FILTER (WHERE is_estimated) AS "estimatedCount",
    coalesce(sum(quantity) FILTER (WHERE ref_type = 'card'), 0) AS "cardCount",
    coalesce(sum(quantity) FILTER (WHERE psa10_value_cents IS NOT NULL), 0) AS "psa10PricedCount",
    coalesce(sum(value_cents), 0)::bigint AS "valueCents",
    coalesce(sum(profit_cents), 0)::bigint AS "profitCents",
    coalesce(sum(value_cents) FILTER (WHERE is_estimated), 0)::bigint AS "estimatedCents",
    coalesce(sum(coalesce(psa10_value_cents, value_cents)), 0)::bigint AS "allPsa10Cents"
  FROM vault_items WHERE owner_id = $1 GROUP BY state`;

export function getPriceDate(context: ValuationContext): CalendarDate | null {
  return context.newestMarketDay === null
    ? null
    : toCalendarDate(context.periodEndDay);
}

@Injectable()
export class SummaryService {
  constructor(
    private readonly database: Database,
    private readonly plans: PlanService,
    private readonly snapshots: SnapshotStore,
    private readonly caches: VaultCacheService,
    private readonly rankings: RankingService,
  ) {}

  async getSummary(profile: Profile): Promise<VaultSummaryDto> {
    const context = await this.caches.refreshVault(profile);
    const { owned, sold, opened } = await this.getTotals(profile.id);
    const weekSnapshots = await this.snapshots.listSnapshots(
      profile.id,
      getPeriodRange('7d', context.periodEndDay),
    );
    const weekChange = sumPeriod(weekSnapshots);
    const dayChange = sumPeriod(
      weekSnapshots.filter(snapshot => snapshot.day === context.periodEndDay),
    );
    // An item with no price has neither a value nor a profit, so its cost is left out too.
    const costCents = owned.valueCents - owned.profitCents;
    return {
      today: toCalendarDate(context.day),
      priceDate: getPriceDate(context),
      totalEur: formatEuros(owned.valueCents),
      costEur: formatEuros(costCents),
      profitEur: formatEuros(owned.profitCents),
      profitPercent: getPercentOf(owned.profitCents, costCents),
      realizedProfitEur: formatEuros(sold.profitCents),
      changeTodayEur: formatEuros(dayChange.marketMoveCents),
      changeTodayPercent: toPercent(dayChange.marketMoveRatio),
      change7dEur: formatEuros(weekChange.marketMoveCents),
      change7dPercent: toPercent(weekChange.marketMoveRatio),
      estimatedEur: formatEuros(owned.estimatedCents),
      allPsa10Eur: this.plans.hasFeature(profile, 'insights')
        ? formatEuros(owned.allPsa10Cents)
        : null,
      unitCount: owned.unitCount,
      cardCount: owned.cardCount,
      sealedCount: owned.unitCount - owned.cardCount,
      itemCount: owned.itemCount,
      unpricedCount: owned.itemCount - owned.pricedCount,
      estimatedCount: owned.estimatedCount,
      soldCount: sold.itemCount,
      openedCount: opened.itemCount,
    };
  }

  async getAllPsa10(profile: Profile): Promise<AllPsa10Dto> {
    this.plans.assertFeature(profile, 'insights');
    const context = await this.caches.refreshVault(profile);
    const { owned } = await this.getTotals(profile.id);
    return {
      allPsa10Eur: formatEuros(owned.allPsa10Cents),
      totalEur: formatEuros(owned.valueCents),
      gainEur: formatEuros(owned.allPsa10Cents - owned.valueCents),
      cardCount: owned.cardCount,
      psa10PricedCount: owned.psa10PricedCount,
      topGains: await this.rankings.listPsa10Gains(profile.id, context),
    };
  }

  private async getTotals(ownerId: string): Promise<VaultTotals> {
    const rows = await this.database.query<StateTotals & { state: string }>(
      TOTALS_QUERY,
      [ownerId],
    );
    const getStateTotals = (state: keyof VaultTotals): StateTotals =>
      rows.find(row => row.state === state) ?? new StateTotals();
    return {
      owned: getStateTotals('owned'),
      sold: getStateTotals('sold'),
      opened: getStateTotals('opened'),
    };
  }
}
