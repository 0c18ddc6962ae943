import { foldText } from '../../catalog/fold-text';
import type { CardIndex, IndexedCard } from './card-index';
import type { CardQuery } from './card-query';
import { agreesWithName } from './name-agreement';
import { filterByRegion, filterOrKeepAll } from './filters';

type Cards = readonly IndexedCard[];

export interface CardMatch {
  cards: Cards;
  /** True if there is one card and nothing in the row contradicts it. */
  isCertain: boolean;
}

function findById(index: CardIndex, { tcgdexId, fields }: CardQuery): Cards {
  return [
    ...index.byId.getValues(tcgdexId),
    ...index.byCardmarketId.getValues(Number(fields.cardmarketId)),
    ...index.byTcgplayerId.getValues(Number(fields.tcgplayerId)),
  ];
}

function findByName(
  index: CardIndex,
  { nameKey, setKeys, fields }: CardQuery,
): Cards {
  if (setKeys.length === 0) {
    return index.byName.getValues(nameKey);
  }
  let cards: Cards = index.byName
    .getValues(nameKey)
    .filter(card => setKeys.includes(card.setKey));
  for (const attribute of ['illustrator', 'rarity'] as const) {
    const expected = foldText(fields[attribute]);
    cards = filterOrKeepAll(cards, card =>
      card.printings.some(
        printing =>
          expected && foldText(printing[attribute] ?? '') === expected,
      ),
    );
  }
  return cards;
}

function findInSetByNumber(
  index: CardIndex,
  { setKeys, numberKey, nameKey }: CardQuery,
): Cards {
  const cards = setKeys.flatMap(setKey =>
    index.byNumber.getValues(`${setKey} ${numberKey}`),
  );
  // Sources differ on a promo number's prefix: 213 or SWSH213.
  const removePrefix = (key: string): string =>
    key.replace(/^[a-z]+(?=\d)/, '');
  return cards.length > 0
    ? cards
    : index.byName
        .getValues(nameKey)
        .filter(
          card =>
            setKeys.includes(card.setKey) &&
            removePrefix(card.numberKey) === removePrefix(numberKey),
        );
}

function findInAnySetByNumber(
  index: CardIndex,
  { numberKey, setSize, nameKey }: CardQuery,
): Cards {
  return setSize
    ? index.byNumber.getValues(`${numberKey}/${setSize}`)
    : index.byName
        .getValues(nameKey)
        .filter(card => card.numberKey === numberKey);
}

/** "Charizard, Base Set, 4/130" has the printed number of the card in Base Set 2. */
function findSetSizeConflicts(
  index: CardIndex,
  { numberKey, setSize, nameKey }: CardQuery,
  [matchedCard]: Cards,
): Cards {
  const cards = index.byNumber.getValues(`${numberKey}/${setSize}`);
  return cards.includes(matchedCard)
    ? []
    : cards.filter(
        card =>
          card.isJapanese === matchedCard.isJapanese &&
          card.nameKeys.includes(nameKey),
      );
}

/** Tries the row's ids and number in its set, then its number in any set, then its name alone. */
export function matchCard(index: CardIndex, query: CardQuery): CardMatch {
  const { fields, nameKey, numberKey, setKeys, setSize, language } = query;
  const selectCards = (...lists: Cards[]): Cards =>
    filterByRegion(
      [...new Set(lists.flat())],
      language,
      card => card.isJapanese,
    );
  const keepAgreeingCards = (cards: Cards): Cards =>
    cards.filter(card => agreesWithName(index, card, nameKey));

  const idCards = findById(index, query);
  const numberCards = findInSetByNumber(index, query);
  const exactCards = filterOrKeepAll(
    selectCards(keepAgreeingCards([...idCards, ...numberCards])),
    card => idCards.includes(card) && numberCards.includes(card),
  );
  if (exactCards.length > 0) {
    const cards = selectCards(
      exactCards,
      findSetSizeConflicts(index, query, exactCards),
    );
    return { cards, isCertain: cards.length === 1 };
  }

  const hasSetText = Boolean(fields.setName || fields.setCode);
  const otherSetCards = selectCards(
    keepAgreeingCards(findInAnySetByNumber(index, query)),
  );
  if (otherSetCards.length > 0 && setKeys.length === 0) {
    // A set that the catalog lacks can reuse a name and number, but hardly the set size too.
    const isSetConfirmed = !hasSetText || Boolean(setSize && nameKey);
    const isRegionConfirmed =
      language === 'ja' ||
      !otherSetCards[0].isJapanese ||
      otherSetCards[0].nameKeys.includes(nameKey);
    return {
      cards: otherSetCards,
      isCertain:
        otherSetCards.length === 1 && isSetConfirmed && isRegionConfirmed,
    };
  }

  const cards = selectCards(
    otherSetCards,
    idCards,
    numberCards,
    findByName(index, query),
  );
  // A set or product id that the catalog lacks can stand for another print with the same name.
  const namesUnknownPrint =
    setKeys.length === 0 &&
    (hasSetText || Boolean(fields.cardmarketId || fields.tcgplayerId));
  const isNameOnly = !numberKey && idCards.length === 0 && !namesUnknownPrint;
  return { cards, isCertain: cards.length === 1 && isNameOnly };
}
