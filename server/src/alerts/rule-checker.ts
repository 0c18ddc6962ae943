import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { toCalendarDate } from '../common/calendar';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { getCurrentQuote } from '../prices/price-quote';
import type { PriceSeries } from '../prices/price-series';
import { ColumnSet, toColumnArrays } from '../valuation/column-set';
import { ItemValuer } from '../valuation/item-valuer';
import { Alert } from './alert.entity';
import { createBase, evaluateRule, type TargetedRule } from './rule-evaluation';
import { RuleStore } from './rule-store';

const NEW_ALERT_PROPERTIES = [
  'ownerId',
  'refId',
  'finish',
  'tier',
  'baseCents',
  'priceCents',
  'priceDate',
  'source',
  'estimateReason',
] as const;

type NewAlert = Pick<Alert, (typeof NEW_ALERT_PROPERTIES)[number]>;

function createAlert(rule: TargetedRule, series: PriceSeries): NewAlert {
  const quote = getCurrentQuote(series, null);
  return {
    ownerId: rule.ownerId,
    refId: rule.refId,
    finish: rule.finish,
    tier: rule.tier,
    baseCents: rule.baseCents!,
    priceCents: quote.cents,
    priceDate: toCalendarDate(quote.day),
    source: quote.source,
    estimateReason: quote.estimateReason,
  };
}

function resetBase(
  rule: TargetedRule,
  series: PriceSeries | null,
): TargetedRule {
  return { ...rule, ...createBase(rule, series) };
}

function checkRule(
  rule: TargetedRule,
  series: PriceSeries | null,
  now: Date,
): { changedRule?: TargetedRule; alert?: NewAlert } {
  const outcome = series && evaluateRule(rule, series, now);
  if (series && outcome === 'fire') {
    return {
      changedRule: { ...resetBase(rule, series), lastFiredAt: now },
      alert: createAlert(rule, series),
    };
  }
  if (outcome === 'reset_base') {
    return { changedRule: resetBase(rule, series) };
  }
  const isHeldByCooldown = outcome === 'cooldown';
  return isHeldByCooldown === rule.isHeldByCooldown
    ? {}
    : { changedRule: { ...rule, isHeldByCooldown } };
}

/** Each method runs in a transaction that holds the profile locks of the rules' owners. */
@Injectable()
export class RuleChecker {
  private readonly alertColumns: ColumnSet;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly valuer: ItemValuer,
    private readonly rules: RuleStore,
    dataSource: DataSource,
  ) {
    this.alertColumns = new ColumnSet(dataSource, Alert, NEW_ALERT_PROPERTIES);
  }

  /** Firing moves the base to the current price, so a repeated check stores no second alert. */
  async checkRules(rules: TargetedRule[]): Promise<void> {
    const now = this.clock.now();
    const results = await this.valuer.mapWithSeries(rules, (rule, series) =>
      checkRule(rule, series, now),
    );
    await this.rules.updateStates(
      results.flatMap(result => result.changedRule ?? []),
    );
    await this.insertAlerts(results.flatMap(result => result.alert ?? []));
  }

  async resetBases(ownerId: string): Promise<void> {
    // This covers the rules of sold and deleted items, which an undo can bring back.
    await this.rules.invalidateBases(ownerId);
    const rules = await this.rules.listEnabledRules([ownerId]);
    await this.rules.updateStates(
      await this.valuer.mapWithSeries(rules, resetBase),
    );
  }

  private async insertAlerts(alerts: NewAlert[]): Promise<void> {
    const columns = this.alertColumns;
    await this.database.query(
      `INSERT INTO alerts (${columns.nameList}) SELECT * FROM ${columns.inputTable}`,
      toColumnArrays(alerts, NEW_ALERT_PROPERTIES),
    );
  }
}
