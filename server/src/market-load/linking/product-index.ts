import type { CardSet } from '../../catalog/card-set.entity';
import { getOnlyItem, groupBy } from '../../common/collections';
import {
  CARDMARKET_CATEGORIES,
  type CardmarketProduct,
} from './cardmarket-product.entity';
import { getSetKey, type LinkCard } from './link-card';
import {
  compareProductName,
  getCardNameKey,
  getProductNameKeys,
} from './product-names';

/** Cardmarket's products, and the expansion that each set corresponds to. */
export class ProductIndex {
  /** A set's own id is sometimes wrong or missing, so the products of its cards decide first. */
  readonly expansionBySetKey = new Map<string, number>();

  private readonly productsById: Map<number, CardmarketProduct>;
  private readonly singlesByExpansion: Map<number | null, CardmarketProduct[]>;
  private readonly nameKeysByProduct = new Map<CardmarketProduct, string[]>();

  constructor(
    products: readonly CardmarketProduct[],
    cards: readonly LinkCard[],
    sets: readonly CardSet[],
  ) {
    this.productsById = new Map(products.map(product => [product.id, product]));
    this.singlesByExpansion = groupBy(
      products.filter(
        product => product.categoryId === CARDMARKET_CATEGORIES.single,
      ),
      product => product.expansionId,
    );
    for (const set of sets) {
      if (set.cardmarketExpansionId !== null) {
        this.expansionBySetKey.set(
          getSetKey(set.language, set.id),
          set.cardmarketExpansionId,
        );
      }
    }
    const soleClaimants = [
      ...groupBy(cards, card => card.links[0].productId).values(),
    ].flatMap(claimants => getOnlyItem(claimants) ?? []);
    for (const [setKey, setCards] of groupBy(
      soleClaimants,
      card => card.setKey,
    )) {
      const expansionId = this.findMajorityExpansion(setCards);
      if (expansionId !== undefined) {
        this.expansionBySetKey.set(setKey, expansionId);
      }
    }
  }

  findProduct(productId: number | null): CardmarketProduct | undefined {
    return productId === null ? undefined : this.productsById.get(productId);
  }

  isSealedProduct(productId: number | null): boolean {
    const product = this.findProduct(productId);
    return (
      product !== undefined &&
      product.categoryId !== CARDMARKET_CATEGORIES.single
    );
  }

  /** Returns whether `product` can be `card`. Only English names can be compared. */
  canDescribe(product: CardmarketProduct, card: LinkCard): boolean {
    return (
      product.categoryId === CARDMARKET_CATEGORIES.single &&
      (card.language !== 'en' ||
        compareProductName(card, product.name) !== 'different')
    );
  }

  /** Returns whether the card's expansion has an exact match for it, which `product` is not. */
  hasBetterMatch(product: CardmarketProduct, card: LinkCard): boolean {
    const isExact = ({ name }: CardmarketProduct): boolean =>
      compareProductName(card, name) === 'exact';
    return (
      card.language === 'en' &&
      !isExact(product) &&
      this.listMatches(card).some(isExact)
    );
  }

  /** Lists the singles in the expansion of an English card that have its name and attacks, by id. */
  listMatches(card: LinkCard): CardmarketProduct[] {
    const expansionId = this.expansionBySetKey.get(card.setKey);
    if (card.language !== 'en' || expansionId === undefined) {
      return [];
    }
    const nameKey = getCardNameKey(card);
    const productsByMatch = groupBy(
      (this.singlesByExpansion.get(expansionId) ?? []).filter(product =>
        this.getNameKeys(product).includes(nameKey),
      ),
      product => compareProductName(card, product.name),
    );
    return (
      productsByMatch.get('exact') ?? productsByMatch.get('incomplete') ?? []
    );
  }

  private getNameKeys(product: CardmarketProduct): string[] {
    let nameKeys = this.nameKeysByProduct.get(product);
    if (!nameKeys) {
      nameKeys = getProductNameKeys(product.name);
      this.nameKeysByProduct.set(product, nameKeys);
    }
    return nameKeys;
  }

  private findMajorityExpansion(
    cards: readonly LinkCard[],
  ): number | undefined {
    const expansionIds = cards.flatMap(card => {
      const product = this.findProduct(card.links[0].productId);
      return product?.expansionId && this.canDescribe(product, card)
        ? [product.expansionId]
        : [];
    });
    const groups = [...groupBy(expansionIds, id => id).values()];
    return groups.find(group => group.length * 2 > expansionIds.length)?.[0];
  }
}
