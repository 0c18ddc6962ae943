import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { splitIntoBatches } from '../common/collections';
import type { Cents } from '../common/money';
import { PriceService } from '../prices/price.service';
import { CatalogSnapshotService } from './catalog-snapshot.service';
import { buildSearchIndex } from './index-builder';
import { RevisionCache } from './revision-cache';
import type { SearchIndex } from './search-index';

const REFRESH_INTERVAL_MS = 10_000;

/** Bounds the time for which decoding price series blocks the event loop. */
const QUOTE_BATCH_SIZE = 500;

interface MarketValues {
  priceRevision: number;
  centsByMarketKey: Map<string, Cents>;
}

interface ValueOrder {
  priceRevision: number;
  /** Cards before sealed products, and the most valuable first. */
  documentIndexes: number[];
}

export interface IndexState {
  index: SearchIndex;
  valueOrder: ValueOrder;
}

function createValueOrder(
  { documents }: SearchIndex,
  { priceRevision, centsByMarketKey }: MarketValues,
): ValueOrder {
  const sealedFlags = documents.map(({ productType }) => (productType ? 1 : 0));
  const values = documents.map(
    ({ marketKey }) => centsByMarketKey.get(marketKey) ?? 0,
  );
  const documentIndexes = [...documents.keys()].sort(
    (first, second) =>
      sealedFlags[first] - sealedFlags[second] ||
      values[second] - values[first],
  );
  return { priceRevision, documentIndexes };
}

/** Keeps the search index in step with loads by any process. */
@Injectable()
export class SearchIndexService implements OnModuleDestroy {
  private readonly logger = new Logger(SearchIndexService.name);
  private readonly cache = new RevisionCache(() => this.buildState());
  private refreshTimer?: NodeJS.Timeout;
  private pendingRefresh?: Promise<void>;

  constructor(
    private readonly catalog: CatalogService,
    private readonly snapshots: CatalogSnapshotService,
    private readonly prices: PriceService,
  ) {}

  /** Returns the index of the current catalog. Its value order is that of the last refresh. */
  async getState(): Promise<IndexState> {
    return this.cache.getValue(await this.catalog.getRevision());
  }

  /** Rebuilds whatever a load has made stale. */
  async refreshIndex(): Promise<void> {
    const state = await this.getState();
    const { revision } = await this.prices.getState();
    if (revision !== state.valueOrder.priceRevision) {
      const values = await this.loadMarketValues(
        state.index.documents.map(document => document.marketKey),
      );
      state.valueOrder = createValueOrder(state.index, values);
    }
  }

  /** Builds the index and polls for loads, so that a search seldom waits for a rebuild. */
  async startRefreshTimer(): Promise<void> {
    await this.refreshIndex();
    this.refreshTimer = setInterval(() => {
      this.pendingRefresh ??= this.refreshIndex()
        .catch(error => this.logger.error(error))
        .finally(() => {
          this.pendingRefresh = undefined;
        });
    }, REFRESH_INTERVAL_MS).unref();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.refreshTimer);
    await this.pendingRefresh;
  }

  private async buildState(): Promise<IndexState> {
    const snapshot = await this.snapshots.getSnapshot();
    const [index, values] = await Promise.all([
      buildSearchIndex(snapshot),
      this.loadMarketValues([...snapshot.marketsByKey.keys()]),
    ]);
    return { index, valueOrder: createValueOrder(index, values) };
  }

  private async loadMarketValues(marketKeys: string[]): Promise<MarketValues> {
    const { revision: priceRevision } = await this.prices.getState();
    const centsByMarketKey = new Map<string, Cents>();
    for (const batch of splitIntoBatches(marketKeys, QUOTE_BATCH_SIZE)) {
      const quotes = await this.prices.getDefaultQuotes(batch);
      quotes.forEach(({ cents }, marketKey) =>
        centsByMarketKey.set(marketKey, cents),
      );
    }
    return { priceRevision, centsByMarketKey };
  }
}
