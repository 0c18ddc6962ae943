import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { findCatalogEntry } from '../catalog/catalog-entry';
import { CatalogService } from '../catalog/catalog.service';
import { NotFoundError } from '../common/api-error';
import { toEpochDay } from '../common/calendar';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import type { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import { type Revisions, REVISIONS_QUERY } from '../revisions/revision.service';
import { getItemLabels } from './item-columns';
import { getItemFigures } from './item-figures';
import { ItemStore } from './item-store';
import { ItemValuer } from './item-valuer';
import { SnapshotStore } from './snapshot-store';
import { SnapshotUpdater, type VaultState } from './snapshot-updater';
import {
  createContext,
  getSnapshotRange,
  type ValuationContext,
} from './valuation-context';
import { VaultCache } from './vault-cache.entity';

export type VaultOwner = Pick<Profile, 'id' | 'timezone'>;

export function hasCurrentSnapshots({
  cache,
  localDay,
  market,
}: VaultState): boolean {
  return (
    cache?.priceRevision === market.priceRevision && cache.localDay === localDay
  );
}

/** Whether only the date has advanced, past no price and no item's date. */
function canCarryForward({ cache, localDay, market }: VaultState): boolean {
  return (
    cache?.priceRevision === market.priceRevision &&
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
  private readonly loadVaultState = this.database.createBatchedReader(
    (owners: readonly VaultOwner[]) => this.loadVaultStates(owners),
  );

  constructor(
    private readonly database: Database,
    private readonly profiles: ProfileService,
    private readonly catalog: CatalogService,
    private readonly items: ItemStore,
    private readonly valuer: ItemValuer,
    private readonly snapshots: SnapshotStore,
    private readonly snapshotUpdater: SnapshotUpdater,
  ) {}

  /** Recomputes whatever is stale. Every read and write of a vault calls this first. */
  async refreshVault(owner: VaultOwner): Promise<ValuationContext> {
    const vault = await this.loadVaultState(owner);
    if (vault.cache?.hasItemFigures && hasCurrentSnapshots(vault)) {
      return createContext(vault, vault.cache.lastDay);
    }
    return this.database.runInTransaction(() => this.lockAndRefresh(owner.id));
  }

  async loadVaultStates(owners: readonly VaultOwner[]): Promise<VaultState[]> {
    const [{ caches, ...market }] = await this.database.query<
      Revisions & { caches: VaultCache[] | null }
    >(
      `${REVISIONS_QUERY}, (SELECT json_agg(caches) FROM (
         SELECT ${this.database.getSelectList(VaultCache)} FROM vault_caches
         WHERE owner_id = ANY(${formatKeyArray(1)}::uuid[])
       ) AS caches) AS caches`,
      [owners.map(owner => owner.id)],
    );
    const cachesByOwner = new Map(caches?.map(cache => [cache.ownerId, cache]));
    return owners.map(owner => ({
      ownerId: owner.id,
      localDay: toEpochDay(this.profiles.getToday(owner)),
      cache: cachesByOwner.get(owner.id),
      market,
    }));
  }

  private async lockAndRefresh(ownerId: string): Promise<ValuationContext> {
    const owner = await this.profiles.lockProfile(ownerId);
    if (!owner) {
      throw new NotFoundError('Profile', ownerId);
    }
    // Read again under the lock: a parallel request may have done the work.
    const vault = await this.loadVaultState(owner);
    const { cache, localDay } = vault;
    if (cache?.hasItemFigures && hasCurrentSnapshots(vault)) {
      return createContext(vault, cache.lastDay);
    }
    if (cache?.hasItemFigures && canCarryForward(vault)) {
      const context = createContext(vault, localDay);
      await this.snapshots.carryForward(ownerId, cache.lastDay, localDay);
      await this.database.manager.update(VaultCache, ownerId, {
        localDay,
        itemsVersion: randomUUID(),
        ...getSnapshotRange(context),
      });
      return context;
    }
    return this.recomputeVault(vault);
  }

  private async recomputeVault(vault: VaultState): Promise<ValuationContext> {
    const items = await this.items.listSourceFields(vault.ownerId);
    const [update] = await this.snapshotUpdater.createUpdates(
      [vault],
      new Map([[vault.ownerId, items]]),
    );
    const context = createContext(vault, update.cache.lastDay);
    const { catalogRevision } = vault.market;
    const catalog =
      update.cache.catalogRevision === catalogRevision
        ? undefined
        : await this.catalog.getSubset(
            items.map(item => item.refId),
            context,
          );
    const rows = await this.valuer.mapPricedItems(
      items,
      context,
      pricedItem => {
        const { item, series } = pricedItem;
        update.history.addItem(item, series);
        return {
          id: item.id,
          figures: getItemFigures(pricedItem, context),
          labels:
            catalog &&
            getItemLabels(item, findCatalogEntry(catalog, item.refId)!),
        };
      },
    );

    await this.items.updateCachedColumns(rows);
    const cache = { ...update.cache, hasItemFigures: true, catalogRevision };
    await this.snapshotUpdater.saveUpdates([{ ...update, cache }]);
    return context;
  }
}
