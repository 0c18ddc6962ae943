import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import {
  formatSource,
  getPriceLanguages,
  type MarketLinks,
  type PriceLayer,
  selectLayers,
} from './price-layer';
import { createSalesPoints, type Sale } from './sales-points';
import type { TierSales } from './sales-query';
import type { Tier } from './tier';

const RECENT_SALE_COUNT = 10;

export interface PointFigures {
  day: EpochDay;
  askLowCents: Cents | null;
  soldAverageCents: Cents | null;
  salesCount7d: number | null;
}

export interface LatestPoint extends PointFigures {
  source: string;
  /** Differs from `source` where individual sales give the average beside a file's trend. */
  soldAverageSource: string;
}

export interface TierActivity {
  /** Its `salesCount7d` is null unless it is of the newest market day. */
  latestPoint: LatestPoint;
  /** Newest first. */
  recentSales: Sale[];
}

/** The newest point of a layer. */
export type PointLayer = PriceLayer & PointFigures;
export type SalesLayer = PriceLayer & { sales: Sale[] };

export interface MarketRecords {
  refId: string;
  market: MarketLinks;
  pointLayers: PointLayer[];
  salesLayers: SalesLayer[];
  newestMarketDay: EpochDay;
}

export function toSalesLayer({ language, tier, sales }: TierSales): SalesLayer {
  return { language, tier, kind: 'sales_average', source: '', sales };
}

function toFilePoint(layer: PointLayer): LatestPoint {
  return {
    day: layer.day,
    source: formatSource(layer),
    soldAverageSource: formatSource(layer),
    askLowCents: layer.askLowCents,
    soldAverageCents: layer.soldAverageCents,
    salesCount7d: layer.salesCount7d,
  };
}

function toSalesPoints(
  layer: SalesLayer,
  newestMarketDay: EpochDay,
): LatestPoint[] {
  return createSalesPoints(layer.sales)
    .filter(point => point.day <= newestMarketDay)
    .slice(-1)
    .map(point => {
      const source = formatSource({ tier: layer.tier, source: point.source });
      return {
        day: point.day,
        source,
        soldAverageSource: source,
        askLowCents: null,
        soldAverageCents: point.averageCents,
        salesCount7d: point.saleCount,
      };
    });
}

/** Of equally new items, the first stays first. */
function sortNewestFirst<Item extends { day: EpochDay }>(
  items: Item[],
): Item[] {
  return items.toSorted((first, second) => second.day - first.day);
}

function combinePoints(
  filePoint: LatestPoint | undefined,
  salesPoint: LatestPoint | undefined,
): LatestPoint | undefined {
  if (!filePoint || !salesPoint) {
    return filePoint ?? salesPoint;
  }
  if (filePoint.day !== salesPoint.day) {
    return filePoint.day > salesPoint.day ? filePoint : salesPoint;
  }
  const averagePoint = filePoint.salesCount7d === null ? salesPoint : filePoint;
  return {
    ...filePoint,
    soldAverageCents: averagePoint.soldAverageCents,
    soldAverageSource: averagePoint.source,
    salesCount7d: averagePoint.salesCount7d,
  };
}

/** Returns the activity of `tier` in the first of the card's price languages that has any. */
export function findTierActivity(
  { refId, market, pointLayers, salesLayers, newestMarketDay }: MarketRecords,
  tier: Tier,
): TierActivity | undefined {
  for (const language of getPriceLanguages(refId)) {
    const tierSalesLayers = selectLayers(salesLayers, market, tier, language);
    const [filePoint] = sortNewestFirst(
      selectLayers(pointLayers, market, tier, language).map(toFilePoint),
    );
    const [salesPoint] = sortNewestFirst(
      tierSalesLayers.flatMap(layer => toSalesPoints(layer, newestMarketDay)),
    );
    const point = combinePoints(filePoint, salesPoint);
    if (point) {
      const sales = tierSalesLayers.flatMap(layer =>
        layer.sales
          .slice(-RECENT_SALE_COUNT)
          .reverse()
          .map(sale => ({
            ...sale,
            source: formatSource({ tier: layer.tier, source: sale.source }),
          })),
      );
      return {
        latestPoint:
          point.day === newestMarketDay
            ? point
            : { ...point, salesCount7d: null },
        recentSales: sortNewestFirst(sales).slice(0, RECENT_SALE_COUNT),
      };
    }
  }
  return undefined;
}
