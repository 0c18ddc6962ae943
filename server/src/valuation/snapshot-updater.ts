import { Injectable } from '@nestjs/common';
import { type EpochDay, toEpochDay } from '../common/calendar';
import { Database } from '../database/database';
import { PriceService, type PriceState } from '../prices/price.service';
import type { DayRange } from '../prices/series-encoding';
import { SnapshotStore, type SnapshotUpdate } from './snapshot-store';
import { createContext, getSnapshotRange } from './valuation-context';
import { computeDailyValues, type PricedHolding } from './value-history';
import { VaultCache } from './vault-cache.entity';

export interface VaultState {
  ownerId: string;
  /** Today in the owner's time zone. */
  localDay: EpochDay;
  cache: VaultCache | undefined;
}

interface PricedVault extends VaultState {
  /** All items that are not deleted. */
  holdings: readonly PricedHolding[];
}

/**
 * Returns `localDay`, unless a move to a more western time zone has put an item's date after it.
 * The vault then stays on that date, so that each owned item counts and no sold one does.
 */
function getValuationDay(
  holdings: readonly PricedHolding[],
  localDay: EpochDay,
): EpochDay {
  const latestDate = holdings
    .map(({ item }) => item.disposedAt ?? item.acquiredAt)
    .reduce((latest, date) => (date > latest ? date : latest), '');
  return latestDate ? Math.max(localDay, toEpochDay(latestDate)) : localDay;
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

  /** The caller holds each owner's profile lock. Returns the new caches in the order of `vaults`. */
  async updateSnapshots(
    vaults: readonly PricedVault[],
    market: PriceState,
  ): Promise<VaultCache[]> {
    const firstChangedDays = await this.loadFirstChangedDays(vaults);
    const updates: SnapshotUpdate[] = [];
    const caches: VaultCache[] = [];
    for (const { ownerId, localDay, cache, holdings } of vaults) {
      const range = getSnapshotRange(
        createContext(market, getValuationDay(holdings, localDay)),
      );
      const firstDay = getFirstInvalidDay(cache, range, firstChangedDays);
      updates.push({
        ownerId,
        validRange: { ...range, lastDay: firstDay - 1 },
        dailyValues: computeDailyValues(holdings, { ...range, firstDay }),
      });
      caches.push({
        ownerId,
        localDay,
        ...range,
        priceRevision: market.revision,
        hasItemFigures: false,
        catalogRevision: cache?.catalogRevision ?? null,
      });
    }
    await this.snapshots.replaceSnapshots(updates);
    await this.database.manager.upsert(VaultCache, caches, ['ownerId']);
    return caches;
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
