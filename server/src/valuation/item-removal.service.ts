import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { NotFoundError } from '../common/api-error';
import { toCalendarDate } from '../common/calendar';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { type ItemChange, ItemChangeService } from './item-change.service';
import { assertDisposable, assertValidItem, canMergeItems } from './item-rules';
import { ItemStore } from './item-store';
import type { ValuedItem } from './item-valuer';
import { getValuationDay } from './valuation-context';
import { VaultCacheService } from './vault-cache.service';
import type { ItemFields } from './vault-item.entity';

export interface Disposal extends Pick<
  ItemFields,
  'quantity' | 'disposedAt' | 'salePriceCents'
> {
  state: 'sold' | 'opened';
  /** The id of the new item, if `quantity` is only a part of the item. */
  splitItemId?: string;
}

/**
 * Sells, opens and deletes items, and undoes each. Each method runs in a transaction that holds
 * the profile's lock.
 */
@Injectable()
export class ItemRemovalService {
  constructor(
    private readonly plans: PlanService,
    private readonly items: ItemStore,
    private readonly caches: VaultCacheService,
    private readonly changes: ItemChangeService,
  ) {}

  /** Returns the sold or opened item. */
  async disposeItem(
    profile: Profile,
    id: string,
    { splitItemId = randomUUID(), ...disposal }: Disposal,
  ): Promise<ValuedItem> {
    const item = await this.items.getItem(profile.id, id);
    assertDisposable(item, disposal.quantity);
    const disposedItem = {
      ...item,
      ...disposal,
      unitCountBeforeRemoval: await this.items.countOwnedUnits(profile.id),
    };
    if (disposal.quantity === item.quantity) {
      return this.replaceItem(profile, item, disposedItem);
    }
    return this.saveChange(profile, {
      previousItems: [item],
      updatedItems: [{ ...item, quantity: item.quantity - disposal.quantity }],
      insertedItems: [{ ...disposedItem, id: splitItemId, splitFromId: id }],
    });
  }

  /** Returns the owned item, which is the one that it was split from if the two can merge. */
  async undoDisposal(profile: Profile, id: string): Promise<ValuedItem> {
    const item = await this.items.getItem(profile.id, id);
    if (item.state !== 'owned') {
      await this.assertUndoCapacity(profile, item);
    }
    const source =
      item.splitFromId &&
      (await this.items.findItem(profile.id, item.splitFromId));
    if (source && canMergeItems(source, item)) {
      const quantity = source.quantity + item.quantity;
      return this.saveChange(profile, {
        previousItems: [source, item],
        updatedItems: [{ ...source, quantity }],
      });
    }
    return this.replaceItem(profile, item, {
      ...item,
      state: 'owned',
      disposedAt: null,
      salePriceCents: null,
      splitFromId: null,
    });
  }

  async deleteItem(profile: Profile, id: string): Promise<void> {
    const item = await this.getItemInAnyState(profile, id);
    if (item.state === 'deleted') {
      return;
    }
    await this.replaceItem(profile, item, {
      ...item,
      state: 'deleted',
      stateBeforeDeletion: item.state,
      unitCountBeforeRemoval:
        item.state === 'owned'
          ? await this.items.countOwnedUnits(profile.id)
          : item.unitCountBeforeRemoval,
    });
  }

  async restoreItem(profile: Profile, id: string): Promise<ValuedItem> {
    const item = await this.getItemInAnyState(profile, id);
    if (item.stateBeforeDeletion === 'owned') {
      await this.assertUndoCapacity(profile, item);
    }
    return this.replaceItem(profile, item, {
      ...item,
      state: item.stateBeforeDeletion ?? item.state,
      stateBeforeDeletion: null,
    });
  }

  /** After Pro lapses, an undo may still take the vault back to its size before the removal. */
  private async assertUndoCapacity(
    profile: Profile,
    item: ItemFields,
  ): Promise<void> {
    const unitCount =
      (await this.items.countOwnedUnits(profile.id)) + item.quantity;
    if (unitCount > (item.unitCountBeforeRemoval ?? 0)) {
      this.plans.assertVaultCapacity(profile, unitCount);
    }
  }

  private async getItemInAnyState(
    profile: Profile,
    id: string,
  ): Promise<ItemFields> {
    const item = await this.items.findItem(profile.id, id);
    if (!item) {
      throw new NotFoundError('Vault item', id);
    }
    return item;
  }

  private replaceItem(
    profile: Profile,
    previousItem: ItemFields,
    updatedItem: ItemFields,
  ): Promise<ValuedItem> {
    return this.saveChange(profile, {
      previousItems: [previousItem],
      updatedItems: [updatedItem],
    });
  }

  /** Returns the inserted item if there is one, else the updated item. */
  private async saveChange(
    profile: Profile,
    change: Omit<ItemChange, 'ownerId'>,
  ): Promise<ValuedItem> {
    const {
      previousItems = [],
      insertedItems = [],
      updatedItems = [],
    } = change;
    const context = await this.caches.refreshVault(profile);
    // A stored date stays valid, even if a move west has put it after today.
    const today = toCalendarDate(getValuationDay(previousItems, context.day));
    for (const item of [...insertedItems, ...updatedItems]) {
      assertValidItem(item, today);
    }
    const [valuedItem] = await this.changes.applyChange(
      { ownerId: profile.id, ...change },
      context,
    );
    return valuedItem;
  }
}
