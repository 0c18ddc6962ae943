import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { EpochDay } from '../common/calendar';
import { Database } from '../database/database';
import { PriceService } from '../prices/price.service';
import type { DayRange } from '../prices/series-encoding';
import type { Revisions } from '../revisions/revision.service';
import type { Holding } from './item-value';
import { SnapshotStore, type SnapshotUpdate } from './snapshot-store';
import {
  createContext,
  getSnapshotRange,
  getValuationDay,
} from './valuation-context';
import { ValueHistory } from './value-history';
import { VaultCache } from './vault-cache.entity';

export interface VaultState {
  ownerId: string;
  /** Today in the owner's time zone. */
  localDay: EpochDay;
  cache: VaultCache | undefined;
  market: Revisions;
}

export interface VaultUpdate extends SnapshotUpdate {
  cache: VaultCache;
}

/** A snapshot depends on no later price, so those before the first changed price stay valid. */
function getFirstInvalidDay(
  cache: VaultCache | undefined,
  range: DayRange,
  firstChangedDays: Map<number, EpochDay | null>,
): EpochDay {
  if (!cache || cache.firstDay > range.firstDay) {
    return range.firstDay;
  }
  const firstInvalidDay = Math.min(
    firstChangedDays.get(cache.priceRevision) ?? Infinity,
    Math.min(cache.lastDay, range.lastDay) + 1,
  );
  return Math.max(firstInvalidDay, range.firstDay);
}

/** Recomputes the snapshots that new prices or a new date have invalidated. */
@Injectable()
export class SnapshotUpdater {
  constructor(
    private readonly database: Database,
    private readonly prices: PriceService,
    private readonly snapshots: SnapshotStore,
  ) {}

  /**
   * Returns an update for each vault. The caller, which holds each owner's profile lock, adds the
   * vault's items to its `history` and then saves it.
   */
  async createUpdates(
    vaults: readonly VaultState[],
    holdingsByOwner: ReadonlyMap<string, readonly Holding[]>,
  ): Promise<VaultUpdate[]> {
    const firstChangedDays = await this.loadFirstChangedDays(vaults);
    return vaults.map(vault => {
      const { ownerId, localDay, cache, market } = vault;
      const day = getValuationDay(holdingsByOwner.get(ownerId) ?? [], localDay);
      const range = getSnapshotRange(createContext(vault, day));
      const firstDay = getFirstInvalidDay(cache, range, firstChangedDays);
      return {
        ownerId,
        validRange: { ...range, lastDay: firstDay - 1 },
        history: new ValueHistory({ ...range, firstDay }),
        cache: {
          ownerId,
          localDay,
          ...range,
          priceRevision: market.priceRevision,
          hasItemFigures: false,
          catalogRevision: cache?.catalogRevision ?? null,
          itemsVersion: randomUUID(),
        },
      };
    });
  }

  async saveUpdates(updates: readonly VaultUpdate[]): Promise<void> {
    const caches = updates.map(update => update.cache);
    await this.snapshots.replaceSnapshots(updates);
    await this.database.manager.upsert(VaultCache, caches, ['ownerId']);
  }

  private async loadFirstChangedDays(
    vaults: readonly VaultState[],
  ): Promise<Map<number, EpochDay | null>> {
    const revisions = vaults.flatMap(vault => vault.cache?.priceRevision ?? []);
    const daysByRevision = new Map<number, EpochDay | null>();
    for (const revision of new Set(revisions)) {
      const day = await this.prices.getFirstChangedDay(revision);
      daysByRevision.set(revision, day);
    }
    return daysByRevision;
  }
}
