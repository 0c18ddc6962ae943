import { NO_FINISH } from '../../catalog/market.entity';
import { getOnlyItem, groupBy } from '../../common/collections';
import { acceptsCardProduct } from './finishes';
import { type LinkCard, rejectLink } from './link-card';
import type { OperatorLink } from './operator-link.entity';
import type { ProductIndex } from './product-index';
import { compareProductName } from './product-names';

function listProductIds(card: LinkCard): number[] {
  return [...new Set(card.links.flatMap(link => link.productId ?? []))];
}

/** Rejects the catalog's products that the product list shows to be another card or print. */
function verifyCatalogLinks(
  cards: readonly LinkCard[],
  index: ProductIndex,
): void {
  const westernExpansionIds = new Set<number | null>(
    [...index.expansionBySetKey]
      .filter(([setKey]) => !setKey.startsWith('ja:'))
      .map(([, id]) => id),
  );
  for (const card of cards) {
    const setExpansionId = index.expansionBySetKey.get(card.setKey);
    const defaultProductId = card.links[0].productId;
    const isInSetExpansion = listProductIds(card).some(
      id => index.findProduct(id)?.expansionId === setExpansionId,
    );
    for (const link of card.links) {
      const product = index.findProduct(link.productId);
      if (!product) {
        continue;
      }
      // Stamped and promotional prints are listed in other expansions, but the card itself is not.
      const isOutsideSet =
        setExpansionId !== undefined &&
        !isInSetExpansion &&
        product.id === defaultProductId;
      if (
        !index.canDescribe(product, card) ||
        (product.expansionId === setExpansionId &&
          index.hasBetterMatch(product, card))
      ) {
        rejectLink(link, 'name_mismatch');
      } else if (
        isOutsideSet ||
        (card.language === 'ja' && westernExpansionIds.has(product.expansionId))
      ) {
        rejectLink(link, 'other_expansion');
      }
    }
  }
}

/** Gives `productId` to the finishes of `card` that have no product and accept a card-level one. */
function applyCardProduct(card: LinkCard, productId: number | null): void {
  for (const link of card.links) {
    if (
      link.productId === null &&
      !link.isOperatorLink &&
      acceptsCardProduct(link.finish)
    ) {
      link.productId = productId;
    }
  }
}

/** Applies `operatorLinks`, oldest first, and returns the card that each linked product belongs to. */
function applyOperatorLinks(
  cards: readonly LinkCard[],
  operatorLinks: readonly OperatorLink[],
): Map<number | null, LinkCard> {
  const cardsByKey = new Map(cards.map(card => [card.marketKey, card]));
  const ownerByProductId = new Map<number | null, LinkCard>();
  for (const { marketKey, finish, productId } of operatorLinks) {
    const card = cardsByKey.get(marketKey);
    if (!card) {
      continue;
    }
    if (
      finish === 'reverse' &&
      card.hasOnlyPlaceholders &&
      !card.links.some(link => link.finish === finish)
    ) {
      card.links.push({ ...card.links[0], finish });
    }
    const link =
      finish === NO_FINISH
        ? card.links[0]
        : card.links.find(candidate => candidate.finish === finish);
    if (!link) {
      continue;
    }
    // The finishes that shared the default finish's product follow it to the new one.
    if (link === card.links[0] && acceptsCardProduct(link.finish)) {
      const formerProductId = link.productId;
      for (const other of card.links) {
        if (!other.isOperatorLink && other.productId === formerProductId) {
          other.productId = null;
        }
      }
      applyCardProduct(card, productId);
    }
    link.productId = productId;
    link.isOperatorLink = true;
    ownerByProductId.set(productId, card);
  }
  return ownerByProductId;
}

/** Returns the one claimant that has the product's name, attacks and expansion, if any. */
function findOnlyClaimant(
  productId: number,
  claimants: readonly LinkCard[],
  index: ProductIndex,
): LinkCard | undefined {
  const product = index.findProduct(productId);
  if (!product) {
    return undefined;
  }
  const exactMatches = claimants.filter(
    card => compareProductName(card, product.name) === 'exact',
  );
  return (
    getOnlyItem(exactMatches) ??
    getOnlyItem(
      exactMatches.filter(
        card =>
          index.expansionBySetKey.get(card.setKey) === product.expansionId,
      ),
    )
  );
}

function resolveSharedProducts(
  cards: readonly LinkCard[],
  index: ProductIndex,
  ownerByProductId: ReadonlyMap<number | null, LinkCard>,
): void {
  const claims = cards.flatMap(card =>
    listProductIds(card).map(productId => ({ card, productId })),
  );
  for (const [productId, productClaims] of groupBy(
    claims,
    claim => claim.productId,
  )) {
    if (productClaims.length === 1) {
      continue;
    }
    const claimants = productClaims.map(claim => claim.card);
    const owner =
      ownerByProductId.get(productId) ??
      findOnlyClaimant(productId, claimants, index);
    claimants
      .filter(card => card !== owner)
      .flatMap(card => card.links)
      .filter(link => link.productId === productId)
      .forEach(link => rejectLink(link, 'shared_product'));
  }
}

export interface CardCandidates {
  card: LinkCard;
  /** Products of no other card that have the card's name, attacks and expansion, in ascending order. */
  productIds: number[];
}

/** The catalog gives some cards' product to their first edition alone, though it covers both prints. */
function hasCardProduct(card: LinkCard, productId: number): boolean {
  return card.links.some(
    link =>
      link.productId === productId &&
      !link.isOperatorLink &&
      acceptsCardProduct(link.finish),
  );
}

/** Lists the cards whose default finish has no product, each with the products that fit it. */
export function listUnlinkedCards(
  cards: readonly LinkCard[],
  index: ProductIndex,
): CardCandidates[] {
  const linkedProductIds = new Set(cards.flatMap(listProductIds));
  return cards
    .filter(
      ({ links: [link] }) => link.productId === null && !link.isOperatorLink,
    )
    .map(card => ({
      card,
      productIds: index
        .listMatches(card)
        .map(product => product.id)
        .filter(id => !linkedProductIds.has(id) || hasCardProduct(card, id)),
    }));
}

/** Links a card and a product if each is the only match of the other. */
function linkByName(cards: readonly LinkCard[], index: ProductIndex): void {
  const unlinkedCards = listUnlinkedCards(cards, index);
  const matchesByProductId = groupBy(
    unlinkedCards.flatMap(({ productIds }) => productIds),
    id => id,
  );
  for (const { card, productIds } of unlinkedCards) {
    const productId = getOnlyItem(productIds);
    if (productId && matchesByProductId.get(productId)?.length === 1) {
      applyCardProduct(card, productId);
    }
  }
}

/** Updates the links of `cards` so that no product prices two different cards. */
export function linkCardmarketProducts(
  cards: readonly LinkCard[],
  index: ProductIndex,
  operatorLinks: readonly OperatorLink[],
): void {
  verifyCatalogLinks(cards, index);
  resolveSharedProducts(cards, index, applyOperatorLinks(cards, operatorLinks));
  linkByName(cards, index);
}
