import { Injectable } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { NotFoundError } from '../common/api-error';
import { toEpochDay } from '../common/calendar';
import { Database } from '../database/database';
import { PriceService, type PriceState } from '../prices/price.service';
import type { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import { FIGURE_COLUMNS, getItemLabels, LABEL_COLUMNS } from './item-columns';
import { getItemFigures } from './item-figures';
import { ItemStore } from './item-store';
import { ItemValuer } from './item-valuer';
import { SnapshotStore } from './snapshot-store';
import { SnapshotUpdater, type VaultState } from './snapshot-updater';
import { createContext, type ValuationContext } from './valuation-context';
import { VaultCache } from './vault-cache.entity';
import type { ItemFields } from './vault-item.entity';

export type VaultOwner = Pick<Profile, 'id' | 'timezone'>;

export function hasCurrentSnapshots(
  { cache, localDay }: VaultState,
  market: PriceState,
): boolean {
  return (
    cache?.priceRevision === market.revision && cache.localDay === localDay
  );
}

/** Whether only the date has advanced, past no price and no item's date. */
function canCarryForward(
  { cache, localDay }: VaultState,
  market: PriceState,
): boolean {
  return (
    cache?.priceRevision === market.revision &&
    cache.lastDay >= (market.newestMarketDay ?? 0) &&
    cache.lastDay <= localDay
  );
}

/**
 * Keeps each vault's snapshots and item figures in step with the market and the calendar.
 *
 * The price revision is always read before the prices. If a load commits in between, the
 * results carry the older revision, so the next read recomputes whatever that load changed.
 */
@Injectable()
export class VaultCacheService {
  constructor(
    private readonly database: Database,
    private readonly profiles: ProfileService,
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
    private readonly items: ItemStore,
    private readonly valuer: ItemValuer,
    private readonly snapshots: SnapshotStore,
    private readonly snapshotUpdater: SnapshotUpdater,
  ) {}

  /** Recomputes whatever is stale. Every read and write of a vault calls this first. */
  async refreshVault(owner: VaultOwner): Promise<ValuationContext> {
    const market = await this.prices.getState();
    const [vault] = await this.loadVaultStates([owner]);
    if (vault.cache?.hasItemFigures && hasCurrentSnapshots(vault, market)) {
      return createContext(market, vault.cache.lastDay);
    }
    return this.database.runInTransaction(() => this.lockAndRefresh(owner.id));
  }

  async loadVaultStates(owners: readonly VaultOwner[]): Promise<VaultState[]> {
    const caches = await this.database.query<VaultCache>(
      `SELECT ${this.database.getSelectList(VaultCache)} FROM vault_caches
       WHERE owner_id = ANY($1)`,
      [owners.map(owner => owner.id)],
    );
    const cachesByOwner = new Map(caches.map(cache => [cache.ownerId, cache]));
    return owners.map(owner => ({
      ownerId: owner.id,
      localDay: toEpochDay(this.profiles.getToday(owner)),
      cache: cachesByOwner.get(owner.id),
    }));
  }

  private async lockAndRefresh(ownerId: string): Promise<ValuationContext> {
    const owner = await this.profiles.lockProfile(ownerId);
    if (!owner) {
      throw new NotFoundError('Profile', ownerId);
    }
    // Read again under the lock: a parallel request may have done the work.
    const market = await this.prices.getState();
    const [vault] = await this.loadVaultStates([owner]);
    const { cache, localDay } = vault;
    if (cache?.hasItemFigures && hasCurrentSnapshots(vault, market)) {
      return createContext(market, cache.lastDay);
    }
    if (cache?.hasItemFigures && canCarryForward(vault, market)) {
      await this.snapshots.carryForward(ownerId, cache.lastDay, localDay);
      await this.database.manager.update(VaultCache, ownerId, {
        localDay,
        lastDay: localDay,
      });
      return createContext(market, localDay);
    }
    return this.recomputeVault(vault, market);
  }

  private async recomputeVault(
    vault: VaultState,
    market: PriceState,
  ): Promise<ValuationContext> {
    const items = await this.items.listItems(vault.ownerId);
    const pricedItems = await this.valuer.loadPrices(items);
    const [cache] = await this.snapshotUpdater.updateSnapshots(
      [{ ...vault, holdings: pricedItems }],
      market,
    );
    const context = createContext(market, cache.lastDay);
    await this.items.updateColumns(
      FIGURE_COLUMNS,
      pricedItems.map(pricedItem => ({
        id: pricedItem.item.id,
        ...getItemFigures(pricedItem, context),
      })),
    );
    const catalogRevision = await this.catalog.getRevision();
    if (cache.catalogRevision !== catalogRevision) {
      await this.updateLabels(items);
    }
    await this.database.manager.update(VaultCache, vault.ownerId, {
      hasItemFigures: true,
      catalogRevision,
    });
    return context;
  }

  private async updateLabels(items: ItemFields[]): Promise<void> {
    const entries = await this.valuer.loadEntries(items);
    await this.items.updateColumns(
      LABEL_COLUMNS,
      items.map(item => ({
        id: item.id,
        ...getItemLabels(item, entries.get(item.refId)!),
      })),
    );
  }
}
