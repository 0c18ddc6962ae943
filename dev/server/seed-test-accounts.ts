import type { INestApplication } from '@nestjs/common';
import { toCalendarDate, toEpochDay } from '../../server/src/common/calendar';
import { Database } from '../../server/src/database/database';
import { PlanService } from '../../server/src/plans/plan.service';
import { type Plan, Profile } from '../../server/src/profiles/profile.entity';
import { ProfileService } from '../../server/src/profiles/profile.service';
import { ItemRemovalService } from '../../server/src/valuation/item-removal.service';
import { ItemWriteService } from '../../server/src/valuation/item-write.service';
import { VaultItem } from '../../server/src/valuation/vault-item.entity';
import { createPurchases, type VaultShape } from './seed-purchases';
import { getTestEmail, TEST_PLAN_EXPIRY } from './test-accounts';

const SALE_AGE_DAYS = 12;
const SALE_PRICE_RATIO = 1.2;

interface TestAccount {
  /** Also the name of the test login. */
  plan: Plan;
  displayName: string;
  vault: VaultShape;
}

const TEST_ACCOUNTS: TestAccount[] = [
  {
    plan: 'free',
    displayName: 'Free collector',
    vault: { rawCount: 16, gradedCount: 1, sealedCount: 2, maxCents: 20_000 },
  },
  {
    plan: 'pro',
    displayName: 'Pro collector',
    vault: { rawCount: 40, gradedCount: 4, sealedCount: 4, maxCents: 200_000 },
  },
];

async function fillVault(
  app: INestApplication,
  profile: Profile,
  shape: VaultShape,
): Promise<void> {
  const today = toEpochDay(app.get(ProfileService).getToday(profile));
  const valuedItems = await app
    .get(ItemWriteService)
    .addItems(profile, await createPurchases(app, shape, today));

  const disposedAt = toCalendarDate(today - SALE_AGE_DAYS);
  const itemToSell = valuedItems.find(
    ({ item }) =>
      item.quantity > 1 &&
      item.purchasePriceCents &&
      item.acquiredAt < disposedAt,
  )?.item;
  if (itemToSell?.purchasePriceCents) {
    await app.get(ItemRemovalService).disposeItem(profile, itemToSell.id, {
      state: 'sold',
      quantity: 1,
      disposedAt,
      salePriceCents: Math.round(
        itemToSell.purchasePriceCents * SALE_PRICE_RATIO,
      ),
    });
  }
}

async function seedAccount(
  app: INestApplication,
  { plan, displayName, vault }: TestAccount,
): Promise<void> {
  const { manager } = app.get(Database);
  const profiles = app.get(ProfileService);
  const { id } = await profiles.findOrCreateProfile(getTestEmail(plan), {});
  await profiles.lockProfile(id);
  // A deleted item keeps its row, so a vault that the tester emptied stays empty.
  if (await manager.existsBy(VaultItem, { ownerId: id })) {
    return;
  }
  await manager.update(Profile, id, {
    displayName,
    handle: `${plan}_collector`,
  });
  if (plan === 'pro') {
    await app.get(PlanService).grantPro(id, TEST_PLAN_EXPIRY);
  }
  await fillVault(app, await manager.findOneByOrFail(Profile, { id }), vault);
}

/** Fills the vaults of the `free` and `pro` test logins from the loaded market, once. */
export async function seedTestAccounts(app: INestApplication): Promise<void> {
  for (const account of TEST_ACCOUNTS) {
    await app.get(Database).runInTransaction(() => seedAccount(app, account));
  }
}
