import { Injectable } from '@nestjs/common';
import { getMarketKey } from '../catalog/ref-id';
import type { EpochDay } from '../common/calendar';
import { groupBy, splitIntoBatches } from '../common/collections';
import { Database } from '../database/database';
import { RevisionLruCache } from '../revisions/revision-lru-cache';
import { type Revisions, RevisionService } from '../revisions/revision.service';
import { decodeLayers, queryMarketLayers } from './market-layers-query';
import { type PriceCoverage, queryPriceCoverage } from './price-coverage';
import { getBaseTier } from './price-layer';
import { getCurrentQuote, type PriceQuote } from './price-quote';
import type { PriceSeries } from './price-series';
import type { PriceTarget } from './price-target';
import { resolveSeries } from './series-resolution';

/** Bounds the time for which decoding blocks the event loop. */
const MARKET_BATCH_SIZE = 2000;

// About 20 MB. The whole catalog has about 40,000 markets.
const MAX_CACHED_QUOTE_COUNT = 60_000;

type SeriesConverter<Result> = (
  series: PriceSeries,
  newestMarketDay: EpochDay | null,
) => Result;

function toDefaultTarget(refId: string): PriceTarget {
  return { refId, finish: null, tiers: [getBaseTier(refId)] };
}

/** Combines the targets of one refId and finish into one that needs all their tiers. */
function mergeTargets(targets: PriceTarget[]): PriceTarget {
  const [{ refId, finish }] = targets;
  return { refId, finish, tiers: targets.flatMap(target => target.tiers) };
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
  loadSeries(targets: readonly PriceTarget[]): Promise<(PriceSeries | null)[]> {
    return this.mapSeries(targets, series => series);
  }

  getQuotes(targets: readonly PriceTarget[]): Promise<(PriceQuote | null)[]> {
    return this.mapSeries(targets, getCurrentQuote);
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
    if (this.coverage?.priceRevision !== priceRevision) {
      this.coverage = await queryPriceCoverage(this.database);
    }
    return this.coverage;
  }

  /** Reads again if a load commits meanwhile, so all results are of one revision in any transaction. */
  private async mapSeries<Result>(
    targets: readonly PriceTarget[],
    convertSeries: SeriesConverter<Result>,
  ): Promise<(Result | null)[]> {
    const results = new Map<PriceTarget, Result | null>();
    const groups = groupBy(
      targets,
      ({ refId, finish }) => `${refId}|${finish ?? ''}`,
    );
    let coverage: PriceCoverage | undefined;
    for (const batch of splitIntoBatches(
      [...groups.values()],
      MARKET_BATCH_SIZE,
    )) {
      const rows = await queryMarketLayers(
        this.database,
        batch.map(mergeTargets),
      );
      for (const row of rows) {
        coverage ??= await this.getCoverage(row.priceRevision);
        if (coverage.priceRevision !== row.priceRevision) {
          return this.mapSeries(targets, convertSeries);
        }
        const { guideRanges, newestMarketDay } = coverage;
        const layers = decodeLayers(row, guideRanges);
        const targetsByTiers = groupBy(batch[row.targetIndex], target =>
          target.tiers.join(),
        );
        for (const equalTargets of targetsByTiers.values()) {
          const series = resolveSeries(
            equalTargets[0],
            row,
            layers,
            newestMarketDay,
          );
          const result = series && convertSeries(series, newestMarketDay);
          equalTargets.forEach(target => results.set(target, result));
        }
      }
    }
    return targets.map(target => results.get(target) ?? null);
  }
}
