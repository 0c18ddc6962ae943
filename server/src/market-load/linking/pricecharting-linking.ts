import { foldText } from '../../catalog/fold-text';
import type { Market } from '../../catalog/market.entity';
import { getOnlyItem, groupBy } from '../../common/collections';
import { isBaseFinish, isReverseFinish } from './finishes';
import type { LinkCard } from './link-card';
import type { PricechartingProduct } from './pricecharting-product.entity';
import { getNameKey } from './product-names';

/** `Charizard [1st Edition] #4` */
const PRODUCT_NAME =
  /^(?<name>[^[#]*)(?:\[(?<label>[^\]]*)\] ?)?(?:#(?<number>\S+))?$/;

export interface CardMarkets {
  card: LinkCard;
  /** The default finish is first. */
  markets: Market[];
}

function getNumberKey(number: string): string {
  return number.toLowerCase().replace(/(?<!\d)0+(?=\d)/, '');
}

function getCardKey(setName: string, number: string, name: string): string {
  const setKey = foldText(setName).replace(
    /\bpokemon\b|scarlet violet (?=151)| /g,
    '',
  );
  return [setKey, getNumberKey(number), getNameKey(name)].join('|');
}

/** Reduces a finish key or a label to the words that distinguish a print: `masterball`, `1stedition`. */
function getPrintKey(text: string): string {
  const key = foldText(text).replace(/\b(normal|holo|reverse|foil)\b| /g, '');
  // Every first edition of Base Set is shadowless, so the guide does not say so.
  return key
    .replace('shadowless1stedition', '1stedition')
    .replace('copyright', '');
}

function findMarket(
  markets: readonly Market[],
  label: string = '',
): Market | undefined {
  const printKey = getPrintKey(label);
  const matches = markets.filter(
    market => getPrintKey(market.finish) === printKey,
  );
  if (/reverse/i.test(label)) {
    return getOnlyItem(
      matches.filter(market => isReverseFinish(market.finish)),
    );
  }
  if (printKey !== '') {
    return getOnlyItem(matches);
  }
  if (label !== '') {
    return matches.find(market => market.finish === 'holo');
  }
  return isBaseFinish(markets[0].finish) ? markets[0] : getOnlyItem(markets);
}

/**
 * Sets `pricechartingId` on each market that exactly one product matches: by TCGplayer id and
 * number, or else by set name, number and card name.
 */
export function linkPricechartingProducts(
  cards: readonly CardMarkets[],
  products: readonly PricechartingProduct[],
): void {
  const englishCards = cards.filter(({ card }) => card.language === 'en');
  const cardsByKey = groupBy(englishCards, ({ card }) =>
    getCardKey(card.setName, card.number, card.name),
  );
  const claimsByTcgplayerId = groupBy(
    cards.flatMap(entry =>
      [
        ...new Set(entry.markets.flatMap(market => market.tcgplayerId ?? [])),
      ].map(id => ({ id, entry })),
    ),
    claim => claim.id,
  );

  function findProductMarket(
    product: PricechartingProduct,
  ): Market | undefined {
    const parts = PRODUCT_NAME.exec(product.name)?.groups;
    if (!parts || /\b(chinese|korean)\b/i.test(product.setName)) {
      return undefined;
    }
    const isJapanese = /\bjapanese\b/i.test(product.setName);
    const idMatches = (claimsByTcgplayerId.get(product.tcgplayerId ?? 0) ?? [])
      .map(claim => claim.entry)
      .filter(({ card }) => (card.language === 'ja') === isJapanese)
      .filter(({ card }) =>
        parts.number
          ? getNumberKey(card.number) === getNumberKey(parts.number)
          : getNameKey(card.name) === getNameKey(parts.name),
      );
    const nameMatches =
      cardsByKey.get(
        getCardKey(product.setName, parts.number ?? '', parts.name.trim()),
      ) ?? [];
    const match = getOnlyItem(idMatches) ?? getOnlyItem(nameMatches);
    return match && findMarket(match.markets, parts.label);
  }

  for (const [market, matches] of groupBy(products, findProductMarket)) {
    if (market) {
      market.pricechartingId = getOnlyItem(matches)?.id ?? null;
    }
  }
}
