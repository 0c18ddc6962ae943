import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { splitIntoBatches } from '../common/collections';
import type { Cents } from '../common/money';
import { PriceService } from '../prices/price.service';
import { RevisionCache } from '../revisions/revision-cache';
import { type Revisions, RevisionService } from '../revisions/revision.service';
import { buildSearchIndex } from './index-builder';
import { QueryMatcher } from './query-matcher';
import type { IndexState } from './ranking';
import { type MarketValues, ValueOrder } from './value-order';

const REFRESH_INTERVAL_MS = 10_000;

/** Bounds the time for which decoding price series blocks the event loop. */
const QUOTE_BATCH_SIZE = 500;

/** Keeps the search index in step with loads by any process. */
@Injectable()
export class SearchIndexService implements OnModuleDestroy {
  private readonly logger = new Logger(SearchIndexService.name);
  private readonly cache = new RevisionCache(() => this.buildState());
  private refreshTimer?: NodeJS.Timeout;
  private pendingRefresh?: Promise<void>;

  constructor(
    private readonly revisions: RevisionService,
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
  ) {}

  /** Returns the index of the current catalog. Its value order is that of the last refresh. */
  getState({ catalogRevision }: Revisions): Promise<IndexState> {
    return this.cache.getValue(catalogRevision);
  }

  /** Rebuilds whatever a load has made stale. */
  async refreshIndex(): Promise<void> {
    const revisions = await this.revisions.getRevisions();
    const state = await this.getState(revisions);
    if (revisions.priceRevision !== state.valueOrder.priceRevision) {
      const values = await this.loadMarketValues(
        state.index.documents.map(document => document.marketKey),
      );
      state.valueOrder = new ValueOrder(state.index.documents, values);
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
    const snapshot = await this.catalog.getSnapshot();
    const [index, values] = await Promise.all([
      buildSearchIndex(snapshot),
      this.loadMarketValues([...snapshot.marketsByKey.keys()]),
    ]);
    return {
      index,
      matcher: new QueryMatcher(index),
      valueOrder: new ValueOrder(index.documents, values),
    };
  }

  /** This also fills the cache of quotes from which search results are priced. */
  private async loadMarketValues(marketKeys: string[]): Promise<MarketValues> {
    const { priceRevision } = await this.revisions.getRevisions();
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
