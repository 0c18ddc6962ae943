import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { getMarketKey, splitRefId } from '../catalog/ref-id';
import { groupBy } from '../common/collections';
import { Database } from '../database/database';
import { PRICECHARTING_KEY_PREFIX } from '../prices/price-layer';
import type { PriceSeries } from '../prices/price-series';
import { PriceService } from '../prices/price.service';
import { getFallbackTiers, getFileTiers } from '../prices/tier';
import { toPriceTarget } from './item-valuer';
import type { ItemFields } from './vault-item.entity';

const MAX_STEP_COUNT = 5_000_000;
const IDLE_TIMEOUT_MS = 30_000;

type SeriesTarget = Pick<ItemFields, 'refId' | 'finish' | 'tier'>;

/** A language and tier for which a CSV file prices a market. */
interface CsvLayer {
  marketKey: string;
  language: string;
  tier: string;
}

interface RevisionCache {
  layersByMarket: Map<string, CsvLayer[]>;
  seriesByKey: LRUCache<string, { series: PriceSeries | null }>;
}

/** Leaves out a language or tier that has no price of its own, so that more items share a key. */
function getSeriesKey(
  { refId, finish, tier }: SeriesTarget,
  layersByMarket: Map<string, CsvLayer[]>,
): string {
  const marketKey = getMarketKey(refId);
  const layers = layersByMarket.get(marketKey);
  if (!layers) {
    return `${marketKey}|${finish}`;
  }
  const { prefix } = splitRefId(refId);
  const fileTiers = getFileTiers(tier);
  const hasLanguage = layers.some(layer => layer.language === prefix);
  const hasTier = layers.some(layer => fileTiers.includes(layer.tier));
  const pricedTier = hasTier ? tier : getFallbackTiers(tier).at(-1);
  return `${marketKey}|${finish}|${hasLanguage ? prefix : ''}|${pricedTier}`;
}

/**
 * Shares price series among the snapshot batches of one load, in which most cards recur.
 * A returned series has the item's amounts, but may have another item's estimate labels.
 */
@Injectable()
export class SeriesCache {
  private readonly cachesByRevision = new LRUCache<number, RevisionCache>({
    max: 1,
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });

  constructor(
    private readonly database: Database,
    private readonly prices: PriceService,
  ) {}

  /** Returns series of `revision` or later, in the order of `items`. */
  async loadSeries(
    items: readonly SeriesTarget[],
    revision: number,
  ): Promise<(PriceSeries | null)[]> {
    const { layersByMarket, seriesByKey } = await this.getCache(revision);
    const keys = items.map(item => getSeriesKey(item, layersByMarket));
    const entries = keys.map(key => seriesByKey.get(key));
    const missingIndexes = [...keys.keys()].filter(index => !entries[index]);
    const missingGroups = [...groupBy(missingIndexes, index => keys[index])];

    const loadedSeries = await this.prices.loadSeries(
      missingGroups.map(([, indexes]) => toPriceTarget(items[indexes[0]])),
    );
    missingGroups.forEach(([key, indexes], groupIndex) => {
      const entry = { series: loadedSeries[groupIndex] };
      seriesByKey.set(key, entry);
      for (const index of indexes) {
        entries[index] = entry;
      }
    });
    return entries.map(entry => entry?.series ?? null);
  }

  private async getCache(revision: number): Promise<RevisionCache> {
    const cache = this.cachesByRevision.get(revision) ?? {
      layersByMarket: groupBy(
        await this.listLayers(),
        layer => layer.marketKey,
      ),
      seriesByKey: new LRUCache({
        maxSize: MAX_STEP_COUNT,
        sizeCalculation: ({ series }) => series?.days.length ?? 1,
      }),
    };
    this.cachesByRevision.set(revision, cache);
    return cache;
  }

  private listLayers(): Promise<CsvLayer[]> {
    return this.database.query(
      `SELECT coalesce(markets.market_key, layers.market_key) AS "marketKey", language, tier
       FROM (SELECT DISTINCT market_key, language, tier FROM csv_series) AS layers
       LEFT JOIN markets ON layers.market_key = $1 || pricecharting_id`,
      [PRICECHARTING_KEY_PREFIX],
    );
  }
}
