import { CardSet } from '../../catalog/card-set.entity';
import type { Database } from '../../database/database';
import { linkCardmarketProducts } from './cardmarket-linking';
import { CardmarketProduct } from './cardmarket-product.entity';
import { type LinkCard, queryLinkCards } from './link-card';
import { OperatorLink } from './operator-link.entity';
import { ProductIndex } from './product-index';

export interface LinkedCatalog {
  cards: LinkCard[];
  sets: CardSet[];
  products: CardmarketProduct[];
  index: ProductIndex;
}

/** Links the stored catalog to the stored products. The result depends on no earlier result. */
export async function queryLinkedCatalog(
  database: Database,
): Promise<LinkedCatalog> {
  const cards = await queryLinkCards(database);
  const sets = await database.manager.find(CardSet, {
    order: { language: 'ASC', id: 'ASC' },
  });
  const products = await database.query<CardmarketProduct>(
    `SELECT ${database.getSelectList(CardmarketProduct)} FROM cardmarket_products ORDER BY id`,
  );
  const operatorLinks = await database.manager.find(OperatorLink, {
    where: { isActive: true },
    order: { fileModifiedAt: 'ASC', line: 'ASC' },
  });
  const index = new ProductIndex(products, cards, sets);
  linkCardmarketProducts(
    cards,
    index,
    operatorLinks.filter(link => !index.isSealedProduct(link.productId)),
  );
  return { cards, sets, products, index };
}
