import type { EpochDay } from '../../common/calendar';
import { groupBy, splitIntoBatches } from '../../common/collections';
import { copyRows, type CopyValue } from '../../database/copy';
import type { Database } from '../../database/database';
import {
  getPricechartingKey,
  MIN_SALES_FOR_AVERAGE,
  PRICECHARTING_KEY_PREFIX,
  type PriceKind,
} from '../../prices/price-layer';
import { createSalesPoints, type SalesPoint } from '../../prices/sales-points';
import { querySales, type TierSales } from '../../prices/sales-query';
import {
  encodeRuns,
  getSegment,
  type PriceRun,
  SEGMENT_DAYS,
} from '../../prices/series-encoding';
import type { LoadContext } from '../load-context';
import {
  APPEND_POINT_RUNS,
  DELETE_SEGMENTS,
  SELECT_OVERLAPPED_MARKETS,
} from './csv-series-queries';

const MARKET_BATCH_SIZE = 2000;
const SERIES_COLUMNS = [
  'market_key',
  'finish',
  'language',
  'tier',
  'kind',
  'source',
  'segment',
  'runs',
];

function getSalesKind(point: SalesPoint): PriceKind {
  return point.saleCount >= MIN_SALES_FOR_AVERAGE
    ? 'sales_average'
    : 'sales_median';
}

function createSalesRuns(points: readonly SalesPoint[]): PriceRun[] {
  const runs: PriceRun[] = [];
  for (const point of points) {
    const cents =
      getSalesKind(point) === 'sales_average'
        ? point.averageCents
        : point.medianCents;
    const lastRun = runs.at(-1);
    if (lastRun?.cents === cents && lastRun.lastDay === point.day - 1) {
      lastRun.lastDay = point.day;
    } else {
      runs.push({ firstDay: point.day, lastDay: point.day, cents });
    }
  }
  return runs;
}

/** Runs may end after the newest market day. Readers clip them, so a new day needs no update. */
function createSalesRows(
  { marketKey, finish, language, tier, sales }: TierSales,
  firstSegment: number,
): CopyValue[][] {
  const pointGroups = groupBy(
    createSalesPoints(sales).filter(
      point => getSegment(point.day) >= firstSegment,
    ),
    point => [getSalesKind(point), getSegment(point.day), point.source].join(),
  );
  return [...pointGroups.values()].map(points => [
    marketKey,
    finish,
    language,
    tier,
    getSalesKind(points[0]),
    points[0].source,
    getSegment(points[0].day),
    encodeRuns(createSalesRuns(points)),
  ]);
}

async function updateSeries(
  database: Database,
  firstDayByKey: Map<string, EpochDay>,
): Promise<void> {
  const marketKeys = [...firstDayByKey.keys()];
  const getFirstSegment = (marketKey: string): number =>
    getSegment(firstDayByKey.get(marketKey) ?? 0);
  const getParameters = (keys: string[]): unknown[] => [
    keys,
    keys.map(key => firstDayByKey.get(key)),
  ];

  const overlappedMarkets = await database.query<{ marketKey: string }>(
    SELECT_OVERLAPPED_MARKETS,
    getParameters(marketKeys),
  );
  const rebuiltKeys = overlappedMarkets.map(market => market.marketKey);
  for (const key of rebuiltKeys) {
    firstDayByKey.set(key, getFirstSegment(key) * SEGMENT_DAYS);
  }
  if (rebuiltKeys.length > 0) {
    await database.query(DELETE_SEGMENTS, getParameters(rebuiltKeys));
  }
  await database.query(APPEND_POINT_RUNS, getParameters(marketKeys));
  const salesRows = (await querySales(database, marketKeys)).flatMap(
    tierSales =>
      createSalesRows(tierSales, getFirstSegment(tierSales.marketKey)),
  );
  await copyRows(database, 'csv_series', SERIES_COLUMNS, salesRows);
}

/** Appends each market's new days to csv_series, or rebuilds it from the segment of its first change. */
export async function updateCsvSeries({
  database,
  changes,
}: LoadContext): Promise<void> {
  const linkedProducts = await database.query<{ id: number }>(
    'SELECT pricecharting_id AS id FROM markets WHERE pricecharting_id IS NOT NULL',
  );
  const linkedKeys = new Set(
    linkedProducts.map(({ id }) => getPricechartingKey(id)),
  );
  // A PriceCharting product that prices no card gets its series once it is linked.
  const staleMarkets = [...changes.firstDayByMarketKey].filter(
    ([key]) => !key.startsWith(PRICECHARTING_KEY_PREFIX) || linkedKeys.has(key),
  );
  for (const batch of splitIntoBatches(staleMarkets, MARKET_BATCH_SIZE)) {
    await updateSeries(database, new Map(batch));
  }
}
