import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Database } from '../database/database';
import { PRICECHARTING_KEY_PREFIX } from '../prices/price-layer';
import type { PriceSteps } from './item-value';
import { ItemValuer, type SeriesTarget } from './item-valuer';
import { type CsvLayer, type SeriesEntry, SeriesIndex } from './series-index';

// A step takes 6 bytes. A year of the whole catalog has about 5 million.
const MAX_STEP_COUNT = 25_000_000;
const IDLE_TIMEOUT_MS = 30_000;

/** Shares price series among the snapshot batches of one load, in which most cards recur. */
@Injectable()
export class SeriesCache {
  private readonly indexByRevision = new LRUCache<number, SeriesIndex>({
    max: 1,
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    fetchMethod: async () => new SeriesIndex(await this.listCsvLayers()),
    ignoreFetchAbort: true,
  });

  constructor(
    private readonly database: Database,
    private readonly valuer: ItemValuer,
  ) {}

  /** Returns prices of `revision` or later, in the order of `items`. */
  async loadSteps(
    items: readonly SeriesTarget[],
    revision: number,
  ): Promise<(PriceSteps | null)[]> {
    const seriesIndex = await this.indexByRevision.forceFetch(revision);
    const missingItems = new Map<SeriesEntry, SeriesTarget>();
    const entries = items.map(item => {
      const entry = seriesIndex.getEntry(item);
      if (entry.steps === undefined) {
        missingItems.set(entry, item);
      }
      return entry;
    });

    const loadedSteps = await this.valuer.mapWithSeries(
      [...missingItems.values()],
      (_item, series) => series && seriesIndex.compactSeries(series),
    );
    [...missingItems.keys()].forEach((entry, index) => {
      entry.steps = loadedSteps[index];
    });
    if (seriesIndex.stepCount > MAX_STEP_COUNT) {
      this.indexByRevision.delete(revision);
    }
    return entries.map(entry => entry.steps ?? null);
  }

  private listCsvLayers(): Promise<CsvLayer[]> {
    return this.database.query(
      `SELECT coalesce(markets.market_key, layers.market_key) AS "marketKey", language, tier
       FROM (SELECT DISTINCT market_key, language, tier FROM csv_series) AS layers
       LEFT JOIN markets ON layers.market_key = $1 || pricecharting_id`,
      [PRICECHARTING_KEY_PREFIX],
    );
  }
}
