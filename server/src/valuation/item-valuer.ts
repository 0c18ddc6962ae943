import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { CatalogService } from '../catalog/catalog.service';
import { MarketActivityService } from '../prices/market-activity.service';
import { getCurrentQuote, type PriceQuote } from '../prices/price-quote';
import { findStepIndex, type PriceSeries } from '../prices/price-series';
import type { PriceTarget } from '../prices/price-target';
import { PriceService } from '../prices/price.service';
import { getFallbackTiers } from '../prices/tier';
import { RevisionLruCache } from '../revisions/revision-lru-cache';
import type { SourceFields } from './item-columns';
import type { PricedItem } from './item-figures';
import { type ItemValue, valueItem } from './item-value';
import type { ValuationContext } from './valuation-context';
import type { ItemFields } from './vault-item.entity';

// About 80 MB, or a year of prices for the first vault page of 400 users.
const MAX_RECENT_STEP_COUNT = 2_000_000;
// The fixed size of a cache entry, in steps.
const ENTRY_OVERHEAD_STEP_COUNT = 20;

export interface ValuedItem {
  item: ItemFields;
  entry: CatalogEntry;
  value: ItemValue & { price: PriceQuote | null };
}

export interface ValuedItemWithSeries extends ValuedItem {
  series: PriceSeries | null;
}

/** West of the market, the newest price can be dated after `context.day`. It does not apply yet. */
function getQuoteOnDay(
  series: PriceSeries,
  { day, newestMarketDay }: ValuationContext,
): PriceQuote | null {
  const quote = getCurrentQuote(series, newestMarketDay);
  if (quote.day <= day) {
    return quote;
  }
  const index = findStepIndex(series, day);
  return index < 0
    ? null
    : {
        cents: series.cents[index],
        day: series.days[index],
        isOld: false,
        ...series.origins[index],
      };
}

export type SeriesTarget = Pick<ItemFields, 'refId' | 'finish' | 'tier'>;

export function toPriceTarget({
  refId,
  finish,
  tier,
}: SeriesTarget): PriceTarget {
  return { refId, finish, tiers: getFallbackTiers(tier) };
}

function toPsa10Target({ refId, finish }: SeriesTarget): PriceTarget {
  return { refId, finish, tiers: ['PSA_10'] };
}

export function toValuedItem(
  { item, series }: Pick<PricedItem<ItemFields>, 'item' | 'series'>,
  entries: Map<string, CatalogEntry>,
  context: ValuationContext,
): ValuedItem {
  const price = series && getQuoteOnDay(series, context);
  const value = { price, ...valueItem(item, series, context.day) };
  // The catalog never deletes an entry.
  return { item, entry: entries.get(item.refId)!, value };
}

/** Loads the prices of items and applies the valuation rule. Results keep the order of `items`. */
@Injectable()
export class ItemValuer {
  /** The app reads the same items again after each write, and previews one as the user types. */
  private readonly recentSeries = new RevisionLruCache<
    SeriesTarget,
    PriceSeries | null
  >({
    maxSize: MAX_RECENT_STEP_COUNT,
    getSize: series => ENTRY_OVERHEAD_STEP_COUNT + (series?.days.length ?? 0),
    getKey: ({ refId, finish, tier }) => `${refId}|${finish}|${tier}`,
    loadValues: items => this.loadSeries(items),
  });

  constructor(
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
    private readonly activity: MarketActivityService,
  ) {}

  async valueItems(
    items: readonly ItemFields[],
    context: ValuationContext,
  ): Promise<ValuedItemWithSeries[]> {
    const entries = await this.loadEntries(items, context);
    const seriesList = await this.recentSeries.getValues(
      items,
      context.priceRevision,
    );
    return seriesList.map((series, index) => ({
      series,
      ...toValuedItem({ item: items[index], series }, entries, context),
    }));
  }

  /** Returns the series that values each item, after tier fallback. */
  loadSeries(items: readonly SeriesTarget[]): Promise<(PriceSeries | null)[]> {
    return this.prices.loadSeries(items.map(toPriceTarget));
  }

  /** Like `loadSeries`, for any number of items. `mapItem` should not retain a series. */
  mapWithSeries<Item extends SeriesTarget, Result>(
    items: readonly Item[],
    mapItem: (item: Item, series: PriceSeries | null) => Result,
  ): Promise<Result[]> {
    return this.prices.mapWithSeries(
      items,
      item => [toPriceTarget(item)],
      (item, [series]) => mapItem(item, series),
    );
  }

  loadEntries(
    items: readonly Pick<ItemFields, 'refId'>[],
    context: ValuationContext,
  ): Promise<Map<string, CatalogEntry>> {
    return this.catalog.getEntries(
      items.map(item => item.refId),
      context,
    );
  }

  /** Calls `mapItem` with each item's prices, which it should not retain: they can be large. */
  async mapPricedItems<Item extends SourceFields, Result>(
    items: readonly Item[],
    context: ValuationContext,
    mapItem: (pricedItem: PricedItem<Item>) => Result,
  ): Promise<Result[]> {
    const salesCounts = await this.activity.getWeeklySalesCounts(
      items.map(toPriceTarget),
      context,
    );
    return this.prices.mapWithSeries(
      items,
      item => [toPriceTarget(item), toPsa10Target(item)],
      (item, [series, psa10Series], index) =>
        mapItem({
          item,
          series,
          psa10Series,
          weeklySalesCount: salesCounts[index],
        }),
    );
  }
}
