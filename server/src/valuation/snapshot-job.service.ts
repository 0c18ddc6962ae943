import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JOB_PRIORITY, JobQueue } from '../jobs/job-queue';
import {
  type BatchSize,
  listOwnerRanges,
  type OwnerRange,
} from '../profiles/owner-ranges';
import { ProfileService } from '../profiles/profile.service';
import { ItemStore } from './item-store';
import { SeriesCache } from './series-cache';
import { SnapshotUpdater } from './snapshot-updater';
import { hasCurrentSnapshots, VaultCacheService } from './vault-cache.service';

const JOB_NAME = 'update_snapshots';

const BATCH_SIZE: BatchSize = { rowCount: 10_000, ownerCount: 100 };

// A smaller vault's item figures are recomputed by its next read, which stays fast. That spares
// the daily rewrite of every item of every user who does not open the app.
const LARGE_VAULT_ITEM_COUNT = 500;

@Injectable()
export class SnapshotJobService {
  constructor(
    private readonly database: Database,
    private readonly queue: JobQueue,
    private readonly profiles: ProfileService,
    private readonly seriesCache: SeriesCache,
    private readonly items: ItemStore,
    private readonly snapshotUpdater: SnapshotUpdater,
    private readonly caches: VaultCacheService,
  ) {}

  /** Queues an update of every vault, in batches that any worker process can take. */
  async enqueueSnapshotJobs(): Promise<void> {
    const ranges = await listOwnerRanges(
      this.database,
      'vault_items',
      BATCH_SIZE,
    );
    await this.queue.enqueueAll(JOB_NAME, ranges, {
      priority: JOB_PRIORITY.batch,
    });
  }

  @JobHandler({ name: JOB_NAME })
  async updateVaults(range: OwnerRange): Promise<void> {
    const vaults = await this.database.query<{ id: string; isLarge: boolean }>(
      `SELECT owner_id AS id, count(*) >= $3 AS "isLarge" FROM vault_items
       WHERE owner_id BETWEEN $1 AND $2 GROUP BY owner_id`,
      [range.firstOwnerId, range.lastOwnerId, LARGE_VAULT_ITEM_COUNT],
    );
    const smallVaults = vaults.filter(vault => !vault.isLarge);
    await this.database.runInTransaction(() =>
      this.updateSnapshots(smallVaults.map(vault => vault.id)),
    );
    for (const { id } of vaults.filter(vault => vault.isLarge)) {
      await this.database.runInTransaction(async () => {
        for (const owner of await this.profiles.lockProfiles([id])) {
          await this.caches.refreshVault(owner);
        }
      });
    }
  }

  private async updateSnapshots(ownerIds: string[]): Promise<void> {
    const owners = await this.profiles.lockProfiles(ownerIds);
    const vaults = (await this.caches.loadVaultStates(owners)).filter(
      vault => !hasCurrentSnapshots(vault),
    );
    if (vaults.length === 0) {
      return;
    }
    const holdingsByOwner = await this.items.listHoldings(
      vaults.map(vault => vault.ownerId),
    );
    const updates = await this.snapshotUpdater.createUpdates(
      vaults,
      holdingsByOwner,
    );
    const holdings = updates.flatMap(({ ownerId, history }) =>
      (holdingsByOwner.get(ownerId) ?? []).map(item => ({ item, history })),
    );
    const seriesList = await this.seriesCache.loadSteps(
      holdings.map(({ item }) => item),
      vaults[0].market.priceRevision,
    );
    holdings.forEach(({ item, history }, index) =>
      history.addItem(item, seriesList[index]),
    );
    await this.snapshotUpdater.saveUpdates(updates);
  }
}
