import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { getMarketKey } from '../catalog/ref-id';
import type { EpochDay } from '../common/calendar';
import { Database } from '../database/database';
import { RevisionLruCache } from '../revisions/revision-lru-cache';
import { type Revisions, RevisionService } from '../revisions/revision.service';
import { queryMarketLayers } from './market-layers-query';
import { type PriceCoverage, queryPriceCoverage } from './price-coverage';
import { getBaseTier } from './price-layer';
import { getCurrentQuote, type PriceQuote } from './price-quote';
import type { PriceSeries } from './price-series';
import type { PriceTarget } from './price-target';
import {
  decodeBatch,
  groupTargets,
  listIndexBatches,
  type SeriesBatch,
} from './series-batch';

// About 20 MB. The whole catalog has about 40,000 markets.
const MAX_CACHED_QUOTE_COUNT = 60_000;

const NO_COVERAGE: SeriesBatch['coverage'] = {
  guideRanges: [],
  newestMarketDay: null,
};

function toDefaultTarget(refId: string): PriceTarget {
  return { refId, finish: null, tiers: [getBaseTier(refId)] };
}

@Injectable()
export class PriceService {
  private readonly defaultQuotes = new RevisionLruCache({
    maxSize: MAX_CACHED_QUOTE_COUNT,
    getKey: (refId: string) => refId,
    loadValues: refIds => this.getQuotes(refIds.map(toDefaultTarget)),
  });
  private coverage?: PriceCoverage;

  constructor(
    private readonly database: Database,
    private readonly revisions: RevisionService,
  ) {}

  /** Returns the earliest day whose prices may have changed after `sinceRevision`, if any did. */
  async getFirstChangedDay(sinceRevision: number): Promise<EpochDay | null> {
    const [{ day }] = await this.database.query<{ day: EpochDay | null }>(
      `SELECT min(first_changed_date) - DATE 'epoch' AS day
       FROM price_revisions WHERE revision > $1`,
      [sinceRevision],
    );
    return day;
  }

  /** Returns the series of each target, or null where it has no price. Equal targets share one. */
  async loadSeries(
    targets: readonly PriceTarget[],
  ): Promise<(PriceSeries | null)[]> {
    return decodeBatch(await this.readBatch(targets));
  }

  /**
   * Maps any number of `items` with the series of their targets, and keeps their order. It holds
   * only one batch of series at a time, and a load can commit between two batches.
   */
  async mapWithSeries<Item extends { refId: string }, Result>(
    items: readonly Item[],
    getTargets: (item: Item) => PriceTarget[],
    mapItem: (
      item: Item,
      seriesList: (PriceSeries | null)[],
      index: number,
    ) => Result,
  ): Promise<Result[]> {
    const targetLists = items.map(getTargets);
    const results = new Array<Result>(items.length);
    let previousMapping: Promise<void> | undefined;

    async function mapBatch(
      indexes: number[],
      batch: SeriesBatch,
    ): Promise<void> {
      // Lets the next query start first, so that PostgreSQL runs it during this work.
      await setImmediate();
      const seriesList = decodeBatch(batch);
      for (const index of indexes) {
        const itemSeries = seriesList.splice(0, targetLists[index].length);
        results[index] = mapItem(items[index], itemSeries, index);
      }
    }

    for (const indexes of listIndexBatches(items)) {
      const targets = indexes.flatMap(index => targetLists[index]);
      const [batch] = await Promise.all([
        this.readBatch(targets),
        previousMapping,
      ]);
      previousMapping = mapBatch(indexes, batch);
    }
    await previousMapping;
    return results;
  }

  async getQuotes(
    targets: readonly PriceTarget[],
  ): Promise<(PriceQuote | null)[]> {
    const batch = await this.readBatch(targets);
    return decodeBatch(batch).map(
      series =>
        series && getCurrentQuote(series, batch.coverage.newestMarketDay),
    );
  }

  /** Quotes the default finish as `raw_NM`, or a sealed product. Unpriced refIds are absent. */
  async getDefaultQuotes(
    refIds: readonly string[],
    knownRevisions?: Revisions,
  ): Promise<Map<string, PriceQuote>> {
    const { priceRevision } =
      knownRevisions ?? (await this.revisions.getRevisions());
    const { languagePricedMarketKeys } = await this.getCoverage(priceRevision);
    // Unless one of them has a price of its own, the languages of a market share one quote.
    const quotedRefIds = refIds.map(refId => {
      const marketKey = getMarketKey(refId);
      return languagePricedMarketKeys.has(marketKey) ? refId : marketKey;
    });
    const quotes = await this.defaultQuotes.getValues(
      quotedRefIds,
      priceRevision,
    );
    return new Map(
      quotes.flatMap((quote, index) => (quote ? [[refIds[index], quote]] : [])),
    );
  }

  /** Returns the coverage of `priceRevision`, or of a later one if a load has committed since. */
  async getCoverage(priceRevision: number): Promise<PriceCoverage> {
    if (!this.coverage || this.coverage.priceRevision < priceRevision) {
      this.coverage = await queryPriceCoverage(this.database);
    }
    return this.coverage;
  }

  /** Reads again if a load commits meanwhile, so the rows and the coverage are of one revision. */
  private async readBatch(
    targets: readonly PriceTarget[],
  ): Promise<SeriesBatch> {
    const targetGroups = groupTargets(targets);
    const rows =
      targets.length > 0
        ? await queryMarketLayers(this.database, targetGroups)
        : [];
    if (rows.length === 0) {
      return { targets, targetGroups, rows, coverage: NO_COVERAGE };
    }
    const coverage = await this.getCoverage(rows[0].priceRevision);
    return coverage.priceRevision === rows[0].priceRevision
      ? { targets, targetGroups, rows, coverage }
      : this.readBatch(targets);
  }
}
