import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JOB_PRIORITY, JobQueue } from '../jobs/job-queue';
import { PriceService } from '../prices/price.service';
import { ItemStore } from './item-store';
import { SeriesCache } from './series-cache';
import { SnapshotUpdater } from './snapshot-updater';
import {
  hasCurrentSnapshots,
  VaultCacheService,
  type VaultOwner,
} from './vault-cache.service';

const JOB_NAME = 'update_snapshots';

// A batch holds its owners' profile locks, so its size bounds how long a user's write can wait.
const ITEMS_PER_BATCH = 10_000;
const MIN_VAULT_WEIGHT = 100;

// A smaller vault's item figures are recomputed by its next read, which stays fast. That spares
// the daily rewrite of every item of every user who does not open the app.
const LARGE_VAULT_ITEM_COUNT = 500;

/** Both ends are included. */
interface OwnerRange {
  firstOwnerId: string;
  lastOwnerId: string;
}

@Injectable()
export class SnapshotJobService {
  constructor(
    private readonly database: Database,
    private readonly queue: JobQueue,
    private readonly prices: PriceService,
    private readonly seriesCache: SeriesCache,
    private readonly items: ItemStore,
    private readonly snapshotUpdater: SnapshotUpdater,
    private readonly caches: VaultCacheService,
  ) {}

  /** Queues an update of every vault, in batches that any worker process can take. */
  async enqueueSnapshotJobs(): Promise<void> {
    const ranges = await this.database.query<OwnerRange>(
      `SELECT min(owner_id) AS "firstOwnerId", max(owner_id) AS "lastOwnerId"
       FROM (
         SELECT owner_id::text COLLATE "C",
           div(sum(greatest(count(*), $1)) OVER (ORDER BY owner_id), $2) AS batch_index
         FROM vault_items GROUP BY vault_items.owner_id
       ) AS vaults
       GROUP BY batch_index`,
      [MIN_VAULT_WEIGHT, ITEMS_PER_BATCH],
    );
    await this.database.runInTransaction(async () => {
      for (const range of ranges) {
        await this.queue.enqueue(JOB_NAME, range, {
          priority: JOB_PRIORITY.batch,
        });
      }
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
        for (const owner of await this.lockOwners([id])) {
          await this.caches.refreshVault(owner);
        }
      });
    }
  }

  private async updateSnapshots(ownerIds: string[]): Promise<void> {
    const owners = await this.lockOwners(ownerIds);
    const market = await this.prices.getState();
    const vaults = (await this.caches.loadVaultStates(owners)).filter(
      vault => !hasCurrentSnapshots(vault, market),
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
      market,
    );
    const holdings = updates.flatMap(({ ownerId, history }) =>
      (holdingsByOwner.get(ownerId) ?? []).map(item => ({ item, history })),
    );
    const seriesList = await this.seriesCache.loadSteps(
      holdings.map(({ item }) => item),
      market.revision,
    );
    holdings.forEach(({ item, history }, index) =>
      history.addItem(item, seriesList[index]),
    );
    await this.snapshotUpdater.saveUpdates(updates);
  }

  /** Takes the locks of `ProfileService.lockProfile` in id order. Deleted accounts are absent. */
  private lockOwners(ids: string[]): Promise<VaultOwner[]> {
    return this.database.query(
      'SELECT id, timezone FROM profiles WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
      [ids],
    );
  }
}
