import { IS_KEY_OF_MARKET } from './price-layer';

function formatGuideColumn(name: string): string {
  return `CASE WHEN uses_holo_fields THEN holo_${name} ELSE ${name} END`;
}

// Selects the newest guide point of a row of `markets`. The inner LIMIT keeps the planner on one
// key lookup for each guide, newest first.
export const GUIDE_POINT_QUERY = `
  SELECT json_build_object('day', guide.date - DATE 'epoch', 'askLowCents', ask_low,
    'soldAverageCents', sold_average, 'salesCount7d', NULL)
  FROM (SELECT date FROM price_guides ORDER BY date DESC) AS guide, LATERAL (
    SELECT ${formatGuideColumn('ask_low_cents')} AS ask_low, ${formatGuideColumn('trend_cents')} AS trend,
      ${formatGuideColumn('sold_average_cents')} AS sold_average
    FROM guide_points WHERE date = guide.date AND product_id = cardmarket_id LIMIT 1
  ) AS point
  WHERE cardmarket_id IS NOT NULL AND num_nonnulls(ask_low, trend, sold_average) > 0
  ORDER BY guide.date DESC LIMIT 1`;

/** Selects the newest point that meets `dateCondition` in each layer of a row of `markets`. */
export function formatCsvPointsQuery(dateCondition: string = 'true'): string {
  return `SELECT coalesce(json_agg(points), '[]') FROM (
  SELECT DISTINCT ON (market_key, language, tier, source) language, tier, source,
    CASE WHEN market_key = markets.market_key THEN 'csv_trend' ELSE 'pricecharting' END AS kind,
    date - DATE 'epoch' AS day, ask_low_cents AS "askLowCents",
    sold_average_cents AS "soldAverageCents", sales_count AS "salesCount7d"
  FROM price_points
  WHERE ${IS_KEY_OF_MARKET}
    AND (finish = markets.finish
      OR finish = '' AND (finish_index = 0 OR market_key <> markets.market_key))
    AND ${dateCondition}
    AND num_nonnulls(ask_low_cents, trend_cents, sold_average_cents, sales_count) > 0
  ORDER BY market_key, language, tier, source, date DESC, file_modified_at DESC, finish DESC) AS points`;
}
