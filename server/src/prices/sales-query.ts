import type { EpochDay } from '../common/calendar';
import type { Database } from '../database/database';
import type { Sale } from './sales-points';

/** The sales of one market, language and tier, oldest first. */
export interface TierSales {
  marketKey: string;
  finish: string;
  language: string;
  tier: string;
  sales: Sale[];
}

// A sale with no id counts once even if one file names the default finish and another leaves it
// empty. Its key ends in the finish, so appending the default finish makes the two keys equal.
/** Selects `TierSales` from the rows of `market_sales AS sale` that meet `saleCondition`. */
export function formatSalesQuery(saleCondition: string): string {
  return `SELECT market_key AS "marketKey", finish, language, tier,
      json_agg(
        json_build_object('day', date - DATE 'epoch', 'cents', price_cents, 'source', source)
        ORDER BY date, sale_key) AS sales
    FROM (
      SELECT DISTINCT ON (1) sale_key || coalesce(default_market.finish, '') AS sale_key,
        sale.market_key, coalesce(default_market.finish, sale.finish) AS finish,
        language, tier, date, price_cents, source, is_withdrawn
      FROM market_sales AS sale
      LEFT JOIN markets AS default_market ON sale.finish = ''
        AND default_market.market_key = sale.market_key AND default_market.finish_index = 0
      WHERE ${saleCondition}
      ORDER BY 1, is_withdrawn DESC, sale.finish DESC
    ) AS unique_sales
    WHERE NOT is_withdrawn
    GROUP BY market_key, finish, language, tier`;
}

export function querySales(
  database: Database,
  marketKeys: readonly string[],
  firstDay: EpochDay = 0,
): Promise<TierSales[]> {
  return database.query(
    formatSalesQuery(
      `sale.market_key = ANY($1) AND date >= DATE 'epoch' + $2::integer`,
    ),
    [marketKeys, firstDay],
  );
}
