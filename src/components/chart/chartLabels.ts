import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';
import type { ChartGeometry, ChartPoint } from './chartGeometry';

const DAY_MS = 24 * 60 * 60 * 1000;
// Over fewer days, the middle of the axis can lie visibly between two dates.
const MIN_DAYS_FOR_MIDDLE_LABEL = 14;

/** Returns the dates at the start, the middle and the end of the horizontal axis. */
export function getAxisDates(points: readonly ChartPoint[]): string[] {
  const startDate = points[0].date;
  const endDate = points[points.length - 1].date;
  const spanMs = Date.parse(endDate) - Date.parse(startDate);
  if (spanMs === 0) {
    return [startDate];
  }
  if (spanMs < MIN_DAYS_FOR_MIDDLE_LABEL * DAY_MS) {
    return [startDate, endDate];
  }
  const middleTime = new Date(Date.parse(startDate) + spanMs / 2);
  return [startDate, middleTime.toISOString().slice(0, 10), endDate];
}

export function formatTickLabels(
  formatter: Formatter,
  ticks: ChartGeometry['ticks'],
): string[] {
  const hasCents = ticks.some(({ cents }) => cents % 100 !== 0);
  return ticks.map(({ cents }) =>
    hasCents
      ? formatter.formatEuros(cents / 100)
      : formatter.formatWholeEuros(cents / 100),
  );
}

/** Returns what a screen reader announces. At least one point must have a value. */
export function describeChart(
  t: TFunction,
  formatter: Formatter,
  label: string,
  points: readonly ChartPoint[],
): string {
  const pricedPoints = points.filter(point => point.valueEur !== null);
  const values = pricedPoints.map(point => Number(point.valueEur));
  const lastIndex = values.length - 1;
  return t(lastIndex === 0 ? 'chart.singleValue' : 'chart.summary', {
    label,
    startDate: formatter.formatFullDate(pricedPoints[0].date),
    startValue: formatter.formatEuros(values[0]),
    endDate: formatter.formatFullDate(pricedPoints[lastIndex].date),
    endValue: formatter.formatEuros(values[lastIndex]),
    lowValue: formatter.formatEuros(Math.min(...values)),
    highValue: formatter.formatEuros(Math.max(...values)),
  });
}
