import {
  type CalendarDate,
  type EpochDay,
  addCalendarDays,
  toCalendarDate,
  toEpochDay,
} from '../../../server/src/common/calendar';
import { getTrend, getUsdPerEuro, PRICE_SERIES } from '../price-series';
import { getUniformValue } from '../random';
import type { TextFile } from './sync-directory';

const SOURCE = 'Sample data';
const PRICE_HEADER =
  'card_id,finish,tier,date,currency,ask_low,trend,sold_avg,sales_count_7d,source';
const SALE_HEADER = 'card_id,finish,tier,date,currency,price,source,sale_id';
const DAILY_SALE_PROBABILITY = 0.1;
const WEEKEND_DAY_INDEXES = [0, 6];

// A sale on a day with no trend row would be priced by a median, under another source.
const SERIES_WITH_SALES = PRICE_SERIES.filter(
  series => series.intervalDays === 1 && series.basePriceEur >= 100,
);

/** Starts on the first of a month, so that a past month's file never changes. */
function listHistoryDays(today: CalendarDate): EpochDay[] {
  const firstMonth = addCalendarDays(today, -366).slice(0, 7);
  return listDays(toEpochDay(`${firstMonth}-01`), toEpochDay(today));
}

function listDays(firstDay: EpochDay, lastDay: EpochDay): EpochDay[] {
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
}

function createPriceLines(day: EpochDay): string[] {
  const date = toCalendarDate(day);
  return PRICE_SERIES.filter(series => day % series.intervalDays === 0).map(
    series => {
      const { refId, finish, tier, currency } = series;
      const trend = getTrend(series, day);
      const askLow = trend * 0.88;
      const soldAverage = getTrend(series, day - 3);
      return `${refId},${finish},${tier},${date},${currency},${askLow.toFixed(2)},${trend.toFixed(2)},${soldAverage.toFixed(2)},,${SOURCE}`;
    },
  );
}

function createSaleLines(day: EpochDay): string[] {
  const date = toCalendarDate(day);
  return SERIES_WITH_SALES.filter(
    series => getUniformValue(series.seriesSeed, day) < DAILY_SALE_PROBABILITY,
  ).map(series => {
    const { refId, finish, tier, currency, seriesSeed } = series;
    const price =
      getTrend(series, day) *
      (0.96 + 0.08 * getUniformValue(seriesSeed + 1, day));
    return `${refId},${finish},${tier},${date},${currency},${price.toFixed(2)},${SOURCE},sample-${seriesSeed}-${day}`;
  });
}

function createCsvFile(name: string, lines: string[]): TextFile {
  return { name, content: `${lines.join('\n')}\n` };
}

function createMonthlyFiles(
  today: CalendarDate,
  header: string,
  createLines: (day: EpochDay) => string[],
): TextFile[] {
  const linesByMonth = new Map<string, string[]>();
  for (const day of listHistoryDays(today)) {
    const month = toCalendarDate(day).slice(0, 7);
    const lines = linesByMonth.get(month) ?? [header];
    lines.push(...createLines(day));
    linesByMonth.set(month, lines);
  }
  return [...linesByMonth].map(([month, lines]) =>
    createCsvFile(`sample-${month}.csv`, lines),
  );
}

export function createPriceFiles(today: CalendarDate): TextFile[] {
  return createMonthlyFiles(today, PRICE_HEADER, createPriceLines);
}

export function createSaleFiles(today: CalendarDate): TextFile[] {
  return createMonthlyFiles(today, SALE_HEADER, createSaleLines);
}

/** Returns rates in the ECB's format: newest first, weekdays only, trailing commas. */
export function createRateFiles(today: CalendarDate): TextFile[] {
  // A history that starts on a weekend needs the rate of the Friday before.
  const firstDay = listHistoryDays(today)[0] - 2;
  const lines = listDays(firstDay, toEpochDay(today))
    .filter(
      day =>
        !WEEKEND_DAY_INDEXES.includes(
          new Date(toCalendarDate(day)).getUTCDay(),
        ),
    )
    .reverse()
    .map(day => `${toCalendarDate(day)},${getUsdPerEuro(day).toFixed(4)},`);
  return [createCsvFile('eurofxref-hist.csv', ['Date,USD,', ...lines])];
}
