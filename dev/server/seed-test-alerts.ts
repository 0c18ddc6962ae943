import type { INestApplication } from '@nestjs/common';
import { DIRECTIONS } from '../../server/src/alerts/alert-rule.entity';
import { AlertRuleService } from '../../server/src/alerts/alert-rule.service';
import { Watch } from '../../server/src/alerts/watch.entity';
import { WatchService } from '../../server/src/alerts/watch.service';
import { CatalogService } from '../../server/src/catalog/catalog.service';
import { Database } from '../../server/src/database/database';
import { PlanService } from '../../server/src/plans/plan.service';
import { PriceService } from '../../server/src/prices/price.service';
import type { Profile } from '../../server/src/profiles/profile.entity';
import { ProfileService } from '../../server/src/profiles/profile.service';
import { ValuationService } from '../../server/src/valuation/valuation.service';
import { getTestEmail } from './test-accounts';

const WATCH_COUNT = 6;
const RULES_PER_TARGET_TYPE = 2;

async function listMostValuableRefIds(
  app: INestApplication,
): Promise<string[]> {
  const cards = await app.get(CatalogService).listCards();
  const quotes = await app
    .get(PriceService)
    .getDefaultQuotes(
      cards.filter(card => card.language === 'en').map(card => card.refId),
    );
  return [...quotes]
    .sort(([, left], [, right]) => right.cents - left.cents)
    .slice(0, WATCH_COUNT)
    .map(([refId]) => refId);
}

async function addWatchesAndRules(
  app: INestApplication,
  profile: Profile,
): Promise<void> {
  const watchIds: string[] = [];
  for (const refId of await listMostValuableRefIds(app)) {
    const watch = await app.get(WatchService).addWatch(profile.id, { refId });
    watchIds.push(watch.id);
  }
  const items = await app.get(ValuationService).listOwnedItems(profile);
  const idsByTargetType = {
    watch: watchIds,
    vault: items.map(({ item }) => item.id),
  };

  for (const targetType of ['vault', 'watch'] as const) {
    const targetIds = idsByTargetType[targetType].slice(
      0,
      RULES_PER_TARGET_TYPE,
    );
    for (const [index, targetId] of targetIds.entries()) {
      await app.get(AlertRuleService).saveRule(profile, {
        targetType,
        targetId,
        // The first is low enough to fire within a few days of sample prices.
        thresholdPct: index === 0 ? 2 : 10,
        direction: DIRECTIONS[index],
        cooldownHours: 24,
        enabled: true,
      });
    }
  }
}

/** Gives the `pro` test login some watches and alert rules, unless it has watches. */
export async function seedTestAlerts(app: INestApplication): Promise<void> {
  const database = app.get(Database);
  const profile = await app
    .get(ProfileService)
    .findOrCreateProfile(getTestEmail('pro'), {});
  const hasWatches = await database.manager.existsBy(Watch, {
    ownerId: profile.id,
  });
  if (!hasWatches && app.get(PlanService).hasFeature(profile, 'alerts')) {
    await database.runInTransaction(() => addWatchesAndRules(app, profile));
  }
}
