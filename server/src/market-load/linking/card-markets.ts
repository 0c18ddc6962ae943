import type { Market } from '../../catalog/market.entity';
import { isBaseFinish, isFirstEdition, isReverseFinish } from './finishes';
import type { LinkCard } from './link-card';

/** Sellers list such cards as reverse by mistake. None was printed as one. */
const RARITY_WITHOUT_REVERSE = /ultra|secret/i;

/** Placeholder variants say nothing about a reverse print, so Cardmarket's listings decide. */
function canGainReverse(card: LinkCard): boolean {
  return (
    card.hasOnlyPlaceholders &&
    !RARITY_WITHOUT_REVERSE.test(card.rarity ?? '') &&
    !card.links.some(link => isReverseFinish(link.finish))
  );
}

/** Returns the markets of a linked card. `reverseProductIds` have a `low-holo` in some guide. */
export function createCardMarkets(
  card: LinkCard,
  reverseProductIds: ReadonlySet<number | null>,
): Market[] {
  const [defaultLink] = card.links;
  const links =
    canGainReverse(card) && reverseProductIds.has(defaultLink.productId)
      ? [...card.links, { ...defaultLink, finish: 'reverse' }]
      : card.links;
  return links.map((link, finishIndex) => {
    const { finish, productId } = link;
    const isReverse = isReverseFinish(finish);
    const sharingLinks = links.filter(
      other => other !== link && other.productId === productId,
    );
    // A product has two sets of prices: one for reverse prints and one for all others.
    const sharesPrices = sharingLinks.some(
      other =>
        isReverseFinish(other.finish) === isReverse &&
        !isFirstEdition(other.finish),
    );
    const isPriced =
      productId !== null &&
      (!sharesPrices ||
        link.isOperatorLink ||
        isBaseFinish(finish) ||
        isFirstEdition(finish));
    const isListedAsReverse = reverseProductIds.has(productId);
    // A reverse print that has its product to itself can be listed under the plain fields.
    const usesHoloFields =
      isPriced &&
      isReverse &&
      (isListedAsReverse ||
        sharingLinks.some(other => !isReverseFinish(other.finish)));
    return {
      marketKey: card.marketKey,
      finish,
      finishIndex,
      cardmarketId: isPriced ? productId : null,
      usesHoloFields,
      awaitsReverseListing:
        isPriced &&
        !isListedAsReverse &&
        (isReverse ? !usesHoloFields : canGainReverse(card)),
      isSharedFirstEdition:
        isPriced && isFirstEdition(finish) && sharingLinks.length > 0,
      tcgplayerId: link.tcgplayerId,
      pricechartingId: null,
    };
  });
}
