import type { Market } from '../../catalog/market.entity';
import { isBaseFinish, isFirstEdition, isReverseFinish } from './finishes';
import type { FinishLink, LinkCard } from './link-card';

/** Sellers list such cards as reverse by mistake. None was printed as one. */
const RARITY_WITHOUT_REVERSE = /ultra|secret/i;

/** Adds a reverse finish to a card with only placeholder variants if Cardmarket lists one. */
function addListedReverse(
  card: LinkCard,
  reverseProductIds: ReadonlySet<number | null>,
): FinishLink[] {
  const [defaultLink] = card.links;
  const gainsReverse =
    card.hasOnlyPlaceholders &&
    reverseProductIds.has(defaultLink.productId) &&
    !RARITY_WITHOUT_REVERSE.test(card.rarity ?? '') &&
    !card.links.some(link => isReverseFinish(link.finish));
  return gainsReverse
    ? [...card.links, { ...defaultLink, finish: 'reverse' }]
    : card.links;
}

/** Returns the markets of a linked card. `reverseProductIds` have a `low-holo` in some guide. */
export function createCardMarkets(
  card: LinkCard,
  reverseProductIds: ReadonlySet<number | null>,
): Market[] {
  const links = addListedReverse(card, reverseProductIds);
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
    return {
      marketKey: card.marketKey,
      finish,
      finishIndex,
      cardmarketId: isPriced ? productId : null,
      usesHoloFields:
        isPriced &&
        isReverse &&
        (reverseProductIds.has(productId) ||
          sharingLinks.some(other => !isReverseFinish(other.finish))),
      isSharedFirstEdition:
        isPriced && isFirstEdition(finish) && sharingLinks.length > 0,
      tcgplayerId: link.tcgplayerId,
      pricechartingId: null,
    };
  });
}
