import { Injectable } from '@nestjs/common';
import type { Cents } from '../common/money';
import { ItemStore } from './item-store';
import { ItemValuer, toValuedItem, type ValuedItem } from './item-valuer';
import { SnapshotStore } from './snapshot-store';
import { VaultCacheService, type VaultOwner } from './vault-cache.service';

/** Gives other features current values. */
@Injectable()
export class ValuationService {
  constructor(
    private readonly items: ItemStore,
    private readonly valuer: ItemValuer,
    private readonly snapshots: SnapshotStore,
    private readonly caches: VaultCacheService,
  ) {}

  async getValuedItem(owner: VaultOwner, id: string): Promise<ValuedItem> {
    const item = await this.items.getItem(owner.id, id);
    const context = await this.caches.refreshVault(owner);
    const [valuedItem] = await this.valuer.valueItems([item], context);
    return valuedItem;
  }

  /** Lists the owned items in the order in which they were added. */
  async listOwnedItems(owner: VaultOwner): Promise<ValuedItem[]> {
    const ownedItems = await this.items.listOwnedItems(owner.id);
    const context = await this.caches.refreshVault(owner);
    const entries = await this.valuer.loadEntries(ownedItems, context);
    return this.valuer.mapWithSeries(ownedItems, (item, series) =>
      toValuedItem({ item, series }, entries, context),
    );
  }

  async getTotalCents(owner: VaultOwner): Promise<Cents> {
    const { day } = await this.caches.refreshVault(owner);
    const [snapshot] = await this.snapshots.listSnapshots(owner.id, {
      firstDay: day,
      lastDay: day,
    });
    return snapshot?.totalCents ?? 0;
  }
}
