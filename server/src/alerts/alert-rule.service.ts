import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError, NotFoundError } from '../common/api-error';
import { formatEuros } from '../common/money';
import { toPage } from '../common/page';
import { Database } from '../database/database';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { ItemStore } from '../valuation/item-store';
import type {
  AlertRuleDto,
  AlertRulePageDto,
  AlertTargetDto,
  AlertTargetQueryDto,
  SaveAlertRuleDto,
} from './alert-rule.dto';
import { AlertRule } from './alert-rule.entity';
import {
  createBase,
  getComparableBase,
  type TargetedRule,
} from './rule-evaluation';
import { RuleStore } from './rule-store';
import { type TargetDetails, TargetService } from './target.service';
import { type AlertTarget, Watch } from './watch.entity';
import { WatchService } from './watch.service';

const PAGE_SIZE = 50;

function toRuleDto(
  rule: TargetedRule,
  { series, dto }: TargetDetails<AlertTarget>,
): AlertRuleDto {
  return {
    ...dto,
    id: rule.id,
    targetType: rule.watchId ? 'watch' : 'vault',
    targetId: rule.watchId ?? rule.vaultItemId!,
    thresholdPct: rule.thresholdPermille / 10,
    direction: rule.direction,
    cooldownHours: rule.cooldownHours,
    enabled: rule.enabled,
    basePriceEur: formatEuros(getComparableBase(rule, series)),
    lastFiredAt: rule.lastFiredAt?.toISOString() ?? null,
  };
}

@Injectable()
export class AlertRuleService {
  constructor(
    private readonly database: Database,
    private readonly plans: PlanService,
    private readonly items: ItemStore,
    private readonly watches: WatchService,
    private readonly targets: TargetService,
    private readonly rules: RuleStore,
  ) {}

  async listRules(ownerId: string, cursor: number): Promise<AlertRulePageDto> {
    const rules = await this.rules.listNewestRules(
      ownerId,
      cursor,
      PAGE_SIZE + 1,
    );
    const page = toPage(rules, PAGE_SIZE, rule => String(rule.sequence));
    const detailsList = await this.targets.loadDetails(page.items);
    return {
      ...page,
      items: detailsList.map(details => toRuleDto(details.target, details)),
    };
  }

  async getTarget(
    ownerId: string,
    { itemId, ...input }: AlertTargetQueryDto,
  ): Promise<AlertTargetDto> {
    const target = itemId
      ? await this.getOwnedItem(ownerId, itemId)
      : await this.watches.resolveTarget(ownerId, input);
    const watch = itemId ? null : await this.watches.findWatch(ownerId, target);
    const targetId = itemId ?? watch?.id;
    const rule = targetId && (await this.rules.findRule(ownerId, targetId));
    const [details] = await this.targets.loadDetails([target]);
    return {
      ...details.dto,
      watchId: watch?.id ?? null,
      rule: rule ? toRuleDto(rule, details) : null,
    };
  }

  /** Creates or updates the one rule of a target. An edit keeps the base of a running rule. */
  async saveRule(
    profile: Profile,
    input: SaveAlertRuleDto,
  ): Promise<AlertRuleDto> {
    this.plans.assertFeature(profile, 'alerts');
    const { targetType, targetId, thresholdPct, ...settings } = input;
    const isWatch = targetType === 'watch';
    const { refId, finish, tier } = isWatch
      ? await this.getWatch(profile.id, targetId)
      : await this.getOwnedItem(profile.id, targetId);
    const target = { refId, finish, tier };
    const [details] = await this.targets.loadDetails([target]);
    const previousRule = await this.rules.findRule(profile.id, targetId);
    const keepsBase =
      settings.enabled &&
      previousRule?.enabled &&
      getComparableBase(previousRule, details.series) !== null;

    const rule = await this.database.manager.save(AlertRule, {
      ...(previousRule ?? {
        id: randomUUID(),
        ownerId: profile.id,
        vaultItemId: isWatch ? null : targetId,
        watchId: isWatch ? targetId : null,
      }),
      ...settings,
      thresholdPermille: Math.round(thresholdPct * 10),
      ...(keepsBase ? {} : createBase(target, details.series)),
    });
    return toRuleDto({ ...rule, ...target }, details);
  }

  async deleteRule(ownerId: string, id: string): Promise<void> {
    await this.database.manager.delete(AlertRule, { id, ownerId });
  }

  private async getWatch(ownerId: string, id: string): Promise<AlertTarget> {
    const watch = await this.database.manager.findOneBy(Watch, { id, ownerId });
    if (!watch) {
      throw new NotFoundError('Watch', id);
    }
    return watch;
  }

  private async getOwnedItem(
    ownerId: string,
    id: string,
  ): Promise<AlertTarget> {
    const item = await this.items.getItem(ownerId, id);
    if (item.state !== 'owned') {
      throw new ApiError(
        409,
        'item_not_owned',
        `Vault item "${id}" has state "${item.state}"; expected "owned".`,
      );
    }
    return item;
  }
}
