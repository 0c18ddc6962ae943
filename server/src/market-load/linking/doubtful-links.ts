import { splitRefId } from '../../catalog/ref-id';
import { groupBy } from '../../common/collections';
import type { Database } from '../../database/database';
import { listUnlinkedCards } from './cardmarket-linking';
import type { CardmarketProduct } from './cardmarket-product.entity';
import { acceptsCardProduct } from './finishes';
import type { LinkCard, LinkDoubt } from './link-card';
import { type LinkedCatalog, queryLinkedCatalog } from './linked-catalog';

export interface DoubtfulLink {
  refId: string;
  finish: string;
  cardName: string;
  doubt: LinkDoubt | 'no_product';
  catalogProductId?: number;
  suggestion?: CardmarketProduct;
  /** The unlinked products with the card's name, attacks and expansion. */
  candidateIds: number[];
}

interface Suggestion {
  productId: number | null;
  candidateIds: number[];
}

const numberCollator = new Intl.Collator('en', { numeric: true });

/** Pairs same-named cards and products in order. That is usually right, but not always. */
function suggestProducts({
  cards,
  index,
}: LinkedCatalog): Map<LinkCard, Suggestion> {
  const suggestions = new Map<LinkCard, Suggestion>();
  const groups = groupBy(listUnlinkedCards(cards, index), ({ productIds }) =>
    productIds.join(),
  );
  for (const group of groups.values()) {
    group
      .sort((first, second) =>
        numberCollator.compare(first.card.number, second.card.number),
      )
      .forEach(({ card, productIds }, cardIndex) =>
        suggestions.set(card, {
          productId:
            productIds.length === group.length ? productIds[cardIndex] : null,
          candidateIds: productIds,
        }),
      );
  }
  return suggestions;
}

/** Lists each unlinked default finish, and each other finish whose catalog product was rejected. */
function listDoubtfulLinks(catalog: LinkedCatalog): DoubtfulLink[] {
  const suggestions = suggestProducts(catalog);
  return catalog.cards.flatMap(card =>
    card.links
      .filter(
        (link, finishIndex) =>
          link.productId === null &&
          !link.isOperatorLink &&
          (finishIndex === 0 || link.rejection),
      )
      .map((link): DoubtfulLink => {
        const suggestion =
          link === card.links[0] || acceptsCardProduct(link.finish)
            ? suggestions.get(card)
            : undefined;
        return {
          refId: `${card.language}:${splitRefId(card.marketKey).id}`,
          finish: link.finish,
          cardName: card.name,
          doubt: link.rejection?.doubt ?? 'no_product',
          catalogProductId: link.rejection?.productId,
          suggestion: catalog.index.findProduct(suggestion?.productId ?? null),
          candidateIds: suggestion?.candidateIds ?? [],
        };
      }),
  );
}

export async function queryDoubtfulLinks(
  database: Database,
): Promise<DoubtfulLink[]> {
  return listDoubtfulLinks(
    await database.runInTransaction(
      () => queryLinkedCatalog(database),
      'REPEATABLE READ',
    ),
  );
}
