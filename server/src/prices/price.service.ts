import { Injectable } from '@nestjs/common';
import type { EpochDay } from '../common/calendar';
import { groupBy, splitIntoBatches } from '../common/collections';
import { Database } from '../database/database';
import { queryGuideRanges, queryMarketLayers } from './market-layers-query';
import { getBaseTier } from './price-layer';
import { getCurrentQuote, type PriceQuote } from './price-quote';
import type { PriceSeries } from './price-series';
import type { PriceTarget } from './price-target';
import { resolveSeries } from './series-resolution';

/** Bounds the time for which decoding blocks the event loop. */
const MARKET_BATCH_SIZE = 2000;

export interface PriceState {
  /** Increases in the transaction of any change to a series, a link or the catalog. */
  revision: number;
  newestMarketDay: EpochDay | null;
}

type SeriesConverter<Result> = (
  series: PriceSeries,
  newestMarketDay: EpochDay,
) => Result;

@Injectable()
export class PriceService {
  private readonly readBatchedState = this.database.createBatchedReader(
    async (keys: readonly 'state'[]) => {
      const state = await this.queryState();
      return keys.map(() => state);
    },
  );

  constructor(private readonly database: Database) {}

  getState(): Promise<PriceState> {
    return this.readBatchedState('state');
  }

  private async queryState(): Promise<PriceState> {
    const [state] = await this.database.query<PriceState>(
      `SELECT revision, newest_market_date - DATE 'epoch' AS "newestMarketDay"
       FROM price_revisions ORDER BY revision DESC LIMIT 1`,
    );
    return state ?? { revision: 0, newestMarketDay: null };
  }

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
  ): Promise<Map<string, PriceQuote>> {
    const quotes = await this.getQuotes(
      refIds.map(refId => ({
        refId,
        finish: null,
        tiers: [getBaseTier(refId)],
      })),
    );
    return new Map(
      quotes.flatMap((quote, index) => (quote ? [[refIds[index], quote]] : [])),
    );
  }

  /** Reads again if a load commits meanwhile, so all results are of one revision in any transaction. */
  private async mapSeries<Result>(
    targets: readonly PriceTarget[],
    convertSeries: SeriesConverter<Result>,
  ): Promise<(Result | null)[]> {
    if (targets.length === 0) {
      return [];
    }
    const { revision, newestMarketDay } = await this.getState();
    if (newestMarketDay === null) {
      return targets.map(() => null);
    }
    const results = await this.readSeries(
      targets,
      newestMarketDay,
      convertSeries,
    );
    const isConsistent = revision === (await this.getState()).revision;
    return isConsistent ? results : this.mapSeries(targets, convertSeries);
  }

  private async readSeries<Result>(
    targets: readonly PriceTarget[],
    newestMarketDay: EpochDay,
    convertSeries: SeriesConverter<Result>,
  ): Promise<(Result | null)[]> {
    const results = new Map<PriceTarget, Result | null>();
    const groups = groupBy(
      targets,
      ({ refId, finish }) => `${refId}|${finish ?? ''}`,
    );
    const guideRanges = await queryGuideRanges(this.database);
    for (const batch of splitIntoBatches(
      [...groups.values()],
      MARKET_BATCH_SIZE,
    )) {
      const marketTargets = batch.map(group => ({
        refId: group[0].refId,
        finish: group[0].finish,
        tiers: group.flatMap(target => target.tiers),
      }));
      const markets = await queryMarketLayers(
        this.database,
        marketTargets,
        guideRanges,
      );
      for (const { targetIndex, market, layers } of markets) {
        const targetsByTiers = groupBy(batch[targetIndex], target =>
          target.tiers.join(),
        );
        for (const equalTargets of targetsByTiers.values()) {
          const series = resolveSeries(
            equalTargets[0],
            market,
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
