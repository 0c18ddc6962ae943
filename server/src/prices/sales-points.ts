import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';

export const SALES_WINDOW_DAYS = 7;
const MEDIAN_SALE_COUNT = 5;
const MAX_NAMED_SOURCES = 3;

export interface Sale {
  day: EpochDay;
  cents: Cents;
  source: string;
}

/** The sales of the 7 days that end on `day`. */
export interface SalesPoint {
  day: EpochDay;
  saleCount: number;
  averageCents: Cents;
  /** The median of the last five sales up to `day`, however old. */
  medianCents: Cents;
  source: string;
}

function getAverageCents(sales: readonly Sale[]): Cents {
  const totalCents = sales.reduce((sum, sale) => sum + sale.cents, 0);
  return Math.round(totalCents / sales.length);
}

function getMedianCents(sales: readonly Sale[]): Cents {
  const sorted = sales.toSorted((first, second) => first.cents - second.cents);
  const middle = (sorted.length - 1) / 2;
  return getAverageCents([
    sorted[Math.floor(middle)],
    sorted[Math.ceil(middle)],
  ]);
}

function joinSources(sales: readonly Sale[]): string {
  const names = [...new Set(sales.map(sale => sale.source))].sort();
  return names.length > MAX_NAMED_SOURCES
    ? `${names.slice(0, MAX_NAMED_SOURCES).join(', ')}, …`
    : names.join(', ');
}

/** Returns a point for each sale's day and the six days after it. `sales` are oldest first. */
export function createSalesPoints(sales: readonly Sale[]): SalesPoint[] {
  const points: SalesPoint[] = [];
  let windowStart = 0;
  sales.forEach((sale, index) => {
    const windowEnd = index + 1;
    const endDay = Math.min(
      sale.day + SALES_WINDOW_DAYS,
      sales[windowEnd]?.day ?? Infinity,
    );
    for (let day = sale.day; day < endDay; day++) {
      while (sales[windowStart].day <= day - SALES_WINDOW_DAYS) {
        windowStart++;
      }
      const windowSales = sales.slice(windowStart, windowEnd);
      points.push({
        day,
        saleCount: windowSales.length,
        averageCents: getAverageCents(windowSales),
        medianCents: getMedianCents(
          sales.slice(Math.max(windowEnd - MEDIAN_SALE_COUNT, 0), windowEnd),
        ),
        source: joinSources(windowSales),
      });
    }
  });
  return points;
}
