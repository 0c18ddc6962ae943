import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Database } from '../database/database';
import { ColumnSet, toColumnArrays } from '../valuation/column-set';
import { AlertRule } from './alert-rule.entity';
import type { TargetedRule } from './rule-evaluation';

const STATE_PROPERTIES = [
  'id',
  'baseCents',
  'baseDay',
  'baseKey',
  'lastFiredAt',
  'isHeldByCooldown',
] as const;

// The rule of a sold, opened or deleted item is kept for an undo, but no query returns it.
const ACTIVE_RULES = `alert_rules
  LEFT JOIN vault_items ON vault_items.id = vault_item_id
  LEFT JOIN watches ON watches.id = watch_id
  WHERE (watch_id IS NOT NULL OR vault_items.state = 'owned')`;

@Injectable()
export class RuleStore {
  private readonly stateColumns: ColumnSet;

  constructor(
    private readonly database: Database,
    dataSource: DataSource,
  ) {
    this.stateColumns = new ColumnSet(dataSource, AlertRule, STATE_PROPERTIES);
  }

  /** `targetId` is the id of a vault item or of a watch. */
  async findRule(
    ownerId: string,
    targetId: string,
  ): Promise<TargetedRule | undefined> {
    const [rule] = await this.queryRules(
      'alert_rules.owner_id = $1 AND (vault_item_id = $2 OR watch_id = $2)',
      [ownerId, targetId],
    );
    return rule;
  }

  listNewestRules(
    ownerId: string,
    beforeSequence: number,
    limit: number,
  ): Promise<TargetedRule[]> {
    return this.queryRules(
      `alert_rules.owner_id = $1 AND alert_rules.sequence < $2
       ORDER BY alert_rules.sequence DESC LIMIT $3`,
      [ownerId, beforeSequence, limit],
    );
  }

  listEnabledRules(ownerIds: string[]): Promise<TargetedRule[]> {
    return this.queryRules('alert_rules.owner_id = ANY($1) AND enabled', [
      ownerIds,
    ]);
  }

  listHeldRules(ownerIds: string[]): Promise<TargetedRule[]> {
    return this.queryRules(
      'alert_rules.owner_id = ANY($1) AND is_held_by_cooldown',
      [ownerIds],
    );
  }

  async listOwnersWithEndedCooldown(now: Date): Promise<string[]> {
    const rows = await this.database.query<{ ownerId: string }>(
      `SELECT DISTINCT alert_rules.owner_id AS "ownerId" FROM ${ACTIVE_RULES}
       AND is_held_by_cooldown AND last_fired_at + make_interval(hours => cooldown_hours) <= $1`,
      [now],
    );
    return rows.map(row => row.ownerId);
  }

  async clearCooldownHolds(ownerIds: string[]): Promise<void> {
    await this.database.query(
      'UPDATE alert_rules SET is_held_by_cooldown = false WHERE owner_id = ANY($1) AND is_held_by_cooldown',
      [ownerIds],
    );
  }

  async invalidateBases(ownerId: string): Promise<void> {
    await this.database.manager.update(
      AlertRule,
      { ownerId },
      { baseDay: null },
    );
  }

  /** Writes the base, the firing time and the cooldown flag of each rule. */
  async updateStates(rules: AlertRule[]): Promise<void> {
    const columns = this.stateColumns;
    await this.database.query(
      `UPDATE alert_rules SET ${columns.formatList(name => `${name} = input.${name}`)}
       FROM ${columns.inputTable} WHERE alert_rules.id = input.id`,
      toColumnArrays(rules, STATE_PROPERTIES),
    );
  }

  private queryRules(
    condition: string,
    parameters: unknown[],
  ): Promise<TargetedRule[]> {
    return this.database.query(
      `SELECT ${this.database.getSelectList(AlertRule)},
         coalesce(vault_items.ref_id, watches.ref_id) AS "refId",
         coalesce(vault_items.finish, watches.finish) AS finish,
         coalesce(vault_items.tier, watches.tier) AS tier
       FROM ${ACTIVE_RULES} AND ${condition}`,
      parameters,
    );
  }
}
