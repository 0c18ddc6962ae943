import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { toCalendarDate } from '../common/calendar';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { getCurrentQuote } from '../prices/price-quote';
import type { PriceSeries } from '../prices/price-series';
import { ColumnSet, toColumnArrays } from '../valuation/column-set';
import { Alert } from './alert.entity';
import { createBase, evaluateRule, type TargetedRule } from './rule-evaluation';
import { RuleStore } from './rule-store';
import { TargetService } from './target.service';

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

/** Each method runs in a transaction that holds the profile locks of the rules' owners. */
@Injectable()
export class RuleChecker {
  private readonly alertColumns: ColumnSet;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly targets: TargetService,
    private readonly rules: RuleStore,
    dataSource: DataSource,
  ) {
    this.alertColumns = new ColumnSet(dataSource, Alert, NEW_ALERT_PROPERTIES);
  }

  /** Firing moves the base to the current price, so a repeated check stores no second alert. */
  async checkRules(rules: TargetedRule[]): Promise<void> {
    const seriesList = await this.targets.loadSeries(rules);
    const now = this.clock.now();
    const alerts: NewAlert[] = [];
    const changedRules: TargetedRule[] = [];
    for (const [index, rule] of rules.entries()) {
      const series = seriesList[index];
      const outcome = series && evaluateRule(rule, series, now);
      const isHeldByCooldown = outcome === 'cooldown';
      if (series && outcome === 'fire') {
        alerts.push(createAlert(rule, series));
        changedRules.push({
          ...rule,
          ...createBase(rule, series),
          lastFiredAt: now,
        });
      } else if (outcome === 'reset_base') {
        changedRules.push({ ...rule, ...createBase(rule, series) });
      } else if (isHeldByCooldown !== rule.isHeldByCooldown) {
        changedRules.push({ ...rule, isHeldByCooldown });
      }
    }
    await this.rules.updateStates(changedRules);
    await this.insertAlerts(alerts);
  }

  async resetBases(ownerId: string): Promise<void> {
    // This covers the rules of sold and deleted items, which an undo can bring back.
    await this.rules.invalidateBases(ownerId);
    const rules = await this.rules.listEnabledRules([ownerId]);
    const seriesList = await this.targets.loadSeries(rules);
    await this.rules.updateStates(
      rules.map((rule, index) => ({
        ...rule,
        ...createBase(rule, seriesList[index]),
      })),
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
