import { isWesternLanguage, splitRefId } from '../catalog/ref-id';
import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import {
  ALL_LANGUAGES,
  formatSource,
  getPriceLanguages,
  type MarketLinks,
  type PriceKind,
  type PriceLayer,
  selectLayers,
} from './price-layer';
import type { EstimateReason, PriceBasis } from './price-quote.dto';
import type { PriceOrigin, PriceSeries } from './price-series';
import type { PriceTarget } from './price-target';
import type { PriceRun } from './series-encoding';
import { isGradedTier, type Tier } from './tier';

const MAX_CONTINUOUS_GAP_DAYS = 30;

const BASIS_BY_KIND: Record<PriceKind, PriceBasis> = {
  csv_average: 'sold_average',
  sales_average: 'sold_average',
  csv_trend: 'trend',
  cardmarket: 'trend',
  pricecharting: 'trend',
  sales_median: 'sales_median',
};

type TierSelection = Pick<PriceTarget, 'refId' | 'tiers'>;

export interface SeriesLayer extends PriceLayer {
  runs: PriceRun[];
}

interface LayerCursor {
  layer: SeriesLayer;
  runIndex: number;
  origin: PriceOrigin;
}

/** Individual sales are one source, whichever marketplaces a week's sales came from. */
function isSameSource(first: PriceLayer, second: PriceLayer): boolean {
  return (
    first.tier === second.tier &&
    first.language === second.language &&
    (first.source === second.source ||
      (first.kind.startsWith('sales_') && second.kind.startsWith('sales_')))
  );
}

/** Labels the `raw_NM` price where it values an item of `ownTier`. */
export function getRawFallbackReason(ownTier: Tier): EstimateReason {
  return isGradedTier(ownTier)
    ? 'estimated_from_raw'
    : 'not_adjusted_for_condition';
}

function getEstimateReason(
  target: TierSelection,
  market: MarketLinks,
  tier: Tier,
  layer: PriceLayer,
): EstimateReason | null {
  const [ownTier] = target.tiers;
  if (tier !== ownTier && tier === 'raw_NM') {
    return getRawFallbackReason(ownTier);
  }
  return layer.kind === 'cardmarket' && market.isSharedFirstEdition
    ? 'shared_first_edition'
    : null;
}

function createCursor(
  target: TierSelection,
  market: MarketLinks,
  tier: Tier,
  layer: SeriesLayer,
): LayerCursor {
  return {
    layer,
    runIndex: 0,
    origin: {
      tier,
      estimateReason: getEstimateReason(target, market, tier, layer),
      source: formatSource(layer),
      basis: BASIS_BY_KIND[layer.kind],
      isSharedAcrossLanguages:
        layer.language === ALL_LANGUAGES &&
        isWesternLanguage(splitRefId(target.refId).prefix),
    },
  };
}

/** A PriceCharting link does not affect the prices of other sources. */
function getLinkKey(market: MarketLinks, layer: PriceLayer): string {
  const pricechartingId =
    layer.kind === 'pricecharting' ? market.pricechartingId : null;
  return [market.cardmarketId, market.usesHoloFields, pricechartingId].join(
    '|',
  );
}

class SeriesBuilder {
  readonly series: PriceSeries;
  private lastCursor?: LayerCursor;
  private lastCents = 0;

  constructor(private readonly market: MarketLinks) {
    this.series = {
      days: [],
      cents: [],
      isNewlyPriced: [],
      origins: [],
      lastObservedDay: 0,
      linkKey: '',
    };
  }

  /** Appends the days before `endDay`. On each, the first of `cursors` with a value gives it. */
  appendLayers(cursors: LayerCursor[], endDay: EpochDay): void {
    let day = 0;
    while (day < endDay) {
      // The next day on which another value or layer can take over.
      let nextDay = endDay;
      for (const cursor of cursors) {
        const { runs } = cursor.layer;
        while (
          cursor.runIndex < runs.length &&
          runs[cursor.runIndex].lastDay < day
        ) {
          cursor.runIndex++;
        }
        if (cursor.runIndex === runs.length) {
          continue;
        }
        const run = runs[cursor.runIndex];
        if (run.firstDay <= day) {
          nextDay = Math.min(nextDay, run.lastDay + 1);
          this.appendValue(day, nextDay - 1, run.cents, cursor);
          break;
        }
        nextDay = Math.min(nextDay, run.firstDay);
      }
      day = nextDay;
    }
  }

  private appendValue(
    firstDay: EpochDay,
    lastDay: EpochDay,
    cents: Cents,
    cursor: LayerCursor,
  ): void {
    const { series } = this;
    const isNewlyPriced =
      !this.lastCursor ||
      !isSameSource(cursor.layer, this.lastCursor.layer) ||
      firstDay - series.lastObservedDay > MAX_CONTINUOUS_GAP_DAYS;
    if (
      isNewlyPriced ||
      cents !== this.lastCents ||
      cursor !== this.lastCursor
    ) {
      series.days.push(firstDay);
      series.cents.push(cents);
      series.isNewlyPriced.push(isNewlyPriced);
      series.origins.push(cursor.origin);
    }
    if (isNewlyPriced) {
      series.linkKey = getLinkKey(this.market, cursor.layer);
    }
    series.lastObservedDay = lastDay;
    this.lastCursor = cursor;
    this.lastCents = cents;
  }
}

/**
 * Combines the `layers` of `market` into the series of `target`. Prices carry forward, so a
 * preferred tier or language takes over permanently on the day of its first price.
 */
export function resolveSeries(
  target: TierSelection,
  market: MarketLinks,
  layers: readonly SeriesLayer[],
  newestMarketDay: EpochDay | null,
): PriceSeries | null {
  if (newestMarketDay === null) {
    return null;
  }
  const languages = getPriceLanguages(target.refId);
  const periods: { cursors: LayerCursor[]; endDay: EpochDay }[] = [];
  let endDay = newestMarketDay + 1;
  for (const tier of target.tiers) {
    for (const language of languages) {
      const tierLayers = selectLayers(layers, market, tier, language);
      if (tierLayers.length === 0) {
        continue;
      }
      const cursors = tierLayers.map(layer =>
        createCursor(target, market, tier, layer),
      );
      periods.unshift({ cursors, endDay });
      endDay = Math.min(
        endDay,
        ...cursors.map(({ layer }) => layer.runs[0].firstDay),
      );
    }
  }
  const builder = new SeriesBuilder(market);
  periods.forEach(period =>
    builder.appendLayers(period.cursors, period.endDay),
  );
  return builder.series.days.length > 0 ? builder.series : null;
}
