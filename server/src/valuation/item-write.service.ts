import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { toCalendarDate } from '../common/calendar';
import { Clock } from '../common/clock';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { ItemChangeService } from './item-change.service';
import {
  applyItemChanges,
  assertValidItem,
  countOwnedUnits,
  createItem,
  type ItemChanges,
  type ItemInput,
} from './item-rules';
import { ItemStore } from './item-store';
import type { ValuedItem } from './item-valuer';
import { VaultCacheService } from './vault-cache.service';

/** Adds and edits items. Each method runs in a transaction that holds the profile's lock. */
@Injectable()
export class ItemWriteService {
  constructor(
    private readonly clock: Clock,
    private readonly plans: PlanService,
    private readonly catalog: CatalogService,
    private readonly items: ItemStore,
    private readonly caches: VaultCacheService,
    private readonly changes: ItemChangeService,
  ) {}

  /** Returns the number of units that the plan still allows. */
  async getRemainingCapacity(profile: Profile): Promise<number> {
    const unitCount = await this.items.countOwnedUnits(profile.id);
    return Math.max(0, this.plans.getLimits(profile).vaultUnits - unitCount);
  }

  /** Adds all of `inputs` or none, and returns the items in the same order. */
  async addItems(
    profile: Profile,
    inputs: readonly ItemInput[],
  ): Promise<ValuedItem[]> {
    if (inputs.length === 0) {
      return [];
    }
    const context = await this.caches.refreshVault(profile);
    const entries = await this.catalog.getEntries(
      inputs.map(input => input.refId).sort(),
      context,
    );
    const ownerId = profile.id;
    const createdAt = this.clock.now();
    const today = toCalendarDate(context.day);
    const insertedItems = inputs.map(input => {
      const metadata = { id: input.id ?? randomUUID(), ownerId, createdAt };
      const item = createItem(input, entries.get(input.refId), metadata);
      assertValidItem(item, today);
      return item;
    });
    const unitCount = await this.items.countOwnedUnits(ownerId);
    this.plans.assertVaultCapacity(
      profile,
      unitCount + countOwnedUnits(insertedItems),
    );
    return this.changes.applyChange(
      { ownerId, insertedItems },
      context,
      entries,
    );
  }

  async updateItem(
    profile: Profile,
    id: string,
    changes: ItemChanges,
  ): Promise<ValuedItem> {
    const item = await this.items.getItem(profile.id, id);
    const context = await this.caches.refreshVault(profile);
    const refId = changes.refId ?? item.refId;
    const entries = await this.catalog.getEntries([refId], context);
    const updatedItem = applyItemChanges(item, changes, entries.get(refId));
    assertValidItem(updatedItem, toCalendarDate(context.day));

    // A vault above its limit is read-only, even for an edit that would shrink it.
    const addedUnitCount = Math.max(
      0,
      countOwnedUnits([updatedItem]) - countOwnedUnits([item]),
    );
    const unitCount = await this.items.countOwnedUnits(profile.id);
    this.plans.assertVaultCapacity(profile, unitCount + addedUnitCount);
    const [valuedItem] = await this.changes.applyChange(
      {
        ownerId: profile.id,
        previousItems: [item],
        updatedItems: [updatedItem],
      },
      context,
      entries,
    );
    return valuedItem;
  }
}
