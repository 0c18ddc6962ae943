import { Market } from '../../catalog/market.entity';
import { SealedProduct } from '../../catalog/sealed-product.entity';
import type { Database } from '../../database/database';
import {
  stageRows,
  upsertRows,
  upsertStagedRows,
} from '../../database/staged-rows';
import { GUIDE_FIELDS } from '../../prices/guide-series.entity';
import { getPricechartingKey } from '../../prices/price-layer';
import type { LoadContext } from '../load-context';
import { createCardMarkets } from './card-markets';
import type { LinkCard } from './link-card';
import { queryLinkedCatalog } from './linked-catalog';
import { linkPricechartingProducts } from './pricecharting-linking';
import { PricechartingProduct } from './pricecharting-product.entity';
import { createSealedMarket, createSealedProducts } from './sealed-products';

async function createMarkets(
  database: Database,
  cards: readonly LinkCard[],
): Promise<Market[]> {
  const [{ productIds }] = await database.query<{
    productIds: number[] | null;
  }>(
    `SELECT json_agg(product_id) AS "productIds" FROM guide_series
     WHERE field = ${GUIDE_FIELDS.holoListing}`,
  );
  const reverseProductIds = new Set(productIds);
  const cardMarkets = cards.map(card => ({
    card,
    markets: createCardMarkets(card, reverseProductIds),
  }));
  linkPricechartingProducts(
    cardMarkets,
    await database.query(
      `SELECT ${database.getSelectList(PricechartingProduct)} FROM pricecharting_products`,
    ),
  );
  return cardMarkets.flatMap(({ markets }) => markets);
}

/** Derives sealed products, finishes and links again. Returns the number of changed markets. */
export async function updateMarkets({
  database,
  changes,
}: LoadContext): Promise<number> {
  const { cards, sets, products, index } = await queryLinkedCatalog(database);
  const sealedProducts = createSealedProducts(
    products,
    sets,
    index.expansionBySetKey,
  );
  const addedProductCount =
    sealedProducts.length - (await database.manager.count(SealedProduct));
  const changedProductCount = await upsertRows(
    database,
    SealedProduct,
    sealedProducts,
  );
  await stageRows(database, Market, [
    ...(await createMarkets(database, cards)),
    ...sealedProducts.map(createSealedMarket),
  ]);

  // CSV rows that name no finish follow the card's default finish.
  const newDefaults = await database.query<{ marketKey: string }>(
    `SELECT market_key AS "marketKey" FROM (
       SELECT market_key, finish FROM staged_rows WHERE finish_index = 0
       EXCEPT SELECT market_key, finish FROM markets WHERE finish_index = 0
     ) AS changed
     WHERE market_key IN (SELECT market_key FROM csv_series)`,
  );
  newDefaults.forEach(({ marketKey }) => changes.addMarketChange(marketKey, 0));

  // A PriceCharting product's series is kept up to date only while it is linked.
  const newLinks = await database.query<{ id: number }>(
    `SELECT pricecharting_id AS id FROM staged_rows WHERE pricecharting_id IS NOT NULL
     EXCEPT SELECT pricecharting_id FROM markets`,
  );
  newLinks.forEach(({ id }) =>
    changes.addMarketChange(getPricechartingKey(id), 0),
  );

  const deletedRows = await database.query(
    `DELETE FROM markets WHERE NOT EXISTS (
       SELECT FROM staged_rows WHERE (market_key, finish) = (markets.market_key, markets.finish))
     RETURNING 1`,
  );
  const changedMarketCount =
    deletedRows.length + (await upsertStagedRows(database, Market));
  changes.hasCatalogAdditions ||= addedProductCount > 0;
  changes.hasCatalogChanged ||=
    Math.max(changedMarketCount, changedProductCount) > addedProductCount;
  return changedMarketCount;
}
