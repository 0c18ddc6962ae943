import { getMarketKey, splitRefId } from '../catalog/ref-id';
import { groupBy } from '../common/collections';
import { ALL_LANGUAGES, getBaseTier } from '../prices/price-layer';
import type { PriceSeries } from '../prices/price-series';
import { getFileTiers, type Tier } from '../prices/tier';
import type { PriceSteps } from './item-value';
import type { SeriesTarget } from './item-valuer';

/** A language and tier for which a CSV file prices a market. */
export interface CsvLayer {
  marketKey: string;
  language: string;
  tier: string;
}

/** Shared by all items whose prices are equal on every day. */
export interface SeriesEntry {
  finish: string | null;
  language: string;
  tier: Tier;
  /** Undefined until loaded, and null if the items have no price. */
  steps: PriceSteps | null | undefined;
}

interface IndexedMarket {
  layers: CsvLayer[];
  entries: SeriesEntry[];
}

type StepPattern = Pick<PriceSteps, 'isNewlyPriced' | 'origins'>;

/** Holds price series compactly enough for the whole catalog to fit in memory. */
export class SeriesIndex {
  private readonly markets = new Map<string, IndexedMarket>();
  private readonly patterns = new Map<string, StepPattern>();
  stepCount = 0;

  constructor(layers: readonly CsvLayer[]) {
    for (const [key, group] of groupBy(layers, layer => layer.marketKey)) {
      this.markets.set(key, { layers: group, entries: [] });
    }
  }

  /** A language or tier with no price of its own shares the entry of its fallback. */
  getEntry({ refId, finish, tier: ownTier }: SeriesTarget): SeriesEntry {
    const { layers, entries } = this.getMarket(getMarketKey(refId));
    let language = ALL_LANGUAGES;
    let tier = getBaseTier(refId);
    for (const layer of layers) {
      if (layer.language && layer.language === splitRefId(refId).prefix) {
        language = layer.language;
      }
      if (tier !== ownTier && getFileTiers(ownTier).includes(layer.tier)) {
        tier = ownTier;
      }
    }
    let entry = entries.find(
      candidate =>
        candidate.finish === finish &&
        candidate.tier === tier &&
        candidate.language === language,
    );
    if (!entry) {
      entry = { finish, language, tier, steps: undefined };
      entries.push(entry);
    }
    return entry;
  }

  compactSeries(series: PriceSeries): PriceSteps {
    const { isNewlyPriced, origins } = this.getSharedPattern(series);
    this.stepCount += series.days.length;
    return {
      days: new Uint16Array(series.days),
      cents: new Int32Array(series.cents),
      isNewlyPriced,
      origins,
    };
  }

  private getMarket(marketKey: string): IndexedMarket {
    let market = this.markets.get(marketKey);
    if (!market) {
      market = { layers: [], entries: [] };
      this.markets.set(marketKey, market);
    }
    return market;
  }

  /** Most series have one tier and one newly priced step, so they can share these two arrays. */
  private getSharedPattern({
    isNewlyPriced,
    origins,
  }: PriceSeries): StepPattern {
    let key = String(origins.length);
    isNewlyPriced.forEach((isNew, index) => {
      if (isNew) {
        key += `|${index}:${origins[index].tier}`;
      }
    });
    const pattern = this.patterns.get(key) ?? { isNewlyPriced, origins };
    this.patterns.set(key, pattern);
    return pattern;
  }
}
