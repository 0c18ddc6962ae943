import { toCalendarDate } from '../common/calendar';
import { refreshStatistics } from '../database/statistics';
import { updateMarkets } from './linking/markets-update';
import type { LoadContext } from './load-context';
import { updateCsvSeries } from './series/csv-series-update';
import { updateGuideSeries } from './series/guide-series-update';

// Points from sales end on the newest market day, so moving it changes the days in between too.
const INSERT_PRICE_REVISION = `
  INSERT INTO price_revisions (revision, first_changed_date, newest_market_date)
  SELECT coalesce(previous.revision, 0) + 1,
    least($1::date, previous.newest_market_date + 1, newest.date + 1), newest.date
  FROM (
    SELECT greatest(
      (SELECT max(date) FROM price_guides),
      (SELECT max(date) FROM market_sales WHERE NOT is_withdrawn),
      (SELECT max(date) FROM price_points
       WHERE num_nonnulls(ask_low_cents, trend_cents, sold_average_cents, sales_count) > 0)
    ) AS date
  ) AS newest
  LEFT JOIN (SELECT * FROM price_revisions ORDER BY revision DESC LIMIT 1) AS previous ON true`;

async function addRevisions({ database, changes }: LoadContext): Promise<void> {
  if (changes.hasCatalogChanged || changes.hasCatalogAdditions) {
    await database.query(
      'INSERT INTO catalog_revisions SELECT coalesce(max(revision), 0) + 1 FROM catalog_revisions',
    );
  }
  const changedDays = changes.hasCatalogChanged
    ? [0]
    : [
        ...changes.guideDays.keys(),
        ...new Set(changes.firstDayByMarketKey.values()),
      ];
  if (changedDays.length > 0) {
    await database.query(INSERT_PRICE_REVISION, [
      toCalendarDate(Math.min(...changedDays)),
    ]);
  }
}

/** Updates the links, series and revisions that the loaded files affect. Returns the number of changed markets. */
export async function updateDerivedData(context: LoadContext): Promise<number> {
  const { database, changes, reportProgress } = context;
  let needsRelinking = changes.hasCatalogChanged || changes.haveProductsChanged;
  let changedMarketCount = 0;
  if (changes.guideDays.size > 0) {
    reportProgress('Updating Cardmarket price series');
    needsRelinking = (await updateGuideSeries(context)) || needsRelinking;
  }
  if (needsRelinking) {
    reportProgress('Linking finishes to products');
    await refreshStatistics(database, ['cards', 'card_sets']);
    changedMarketCount = await updateMarkets(context);
    await refreshStatistics(database, [
      'markets',
      'sealed_products',
      'catalog_images',
    ]);
  }
  if (changes.firstDayByMarketKey.size > 0) {
    reportProgress('Updating CSV price series');
    await updateCsvSeries(context);
    await refreshStatistics(database, ['csv_series']);
  }
  await addRevisions(context);
  return changedMarketCount;
}
