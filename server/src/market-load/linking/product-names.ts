import { distance } from 'fastest-levenshtein';
import { foldText } from '../../catalog/fold-text';
import type { LinkCard } from './link-card';

type NamedCard = Pick<LinkCard, 'name' | 'number' | 'moveNames'>;

/**
 * How a product's name fits a card. All but `different` have the card's name.
 * - `exact`: the same abilities and attacks.
 * - `incomplete`: one list lacks some of the other's.
 * - `similar`: some are the same, or all are other translations.
 */
export type NameMatch = 'exact' | 'incomplete' | 'similar' | 'different';

/** The share of an attack's letters that may differ, since both lists have typing errors. */
const MAX_MOVE_DISTANCE_RATIO = 0.2;

/** Translations of one attack usually have a word whose first letters agree. */
const WORD_STEM_LENGTH = 3;

const MOVE_LIST = /\s*\[([^\]]{3,})\]$/;

/** Cardmarket lists these among the attacks: a half of a LEGEND card, or a subtype. */
const NOT_A_MOVE = /^(Top|Bottom|Basic|Special|Prime|Prism)$/;

const GREEK_LETTERS: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
};

const ENERGY_TYPES: Record<string, string> = {
  C: 'Colorless',
  D: 'Darkness',
  F: 'Fighting',
  G: 'Grass',
  L: 'Lightning',
  M: 'Metal',
  N: 'Dragon',
  P: 'Psychic',
  R: 'Fire',
  W: 'Water',
  Y: 'Fairy',
};

function compactText(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** Removes what Cardmarket and TCGdex write differently: levels, subtitles and symbols. */
export function getNameKey(name: string): string {
  return compactText(
    name
      .replace(
        /\[([A-Z])\](?= Energy)/,
        (text, letter) => ENERGY_TYPES[letter] ?? text,
      )
      .replace(/[αβγ]/, letter => GREEK_LETTERS[letter])
      .replace(/^Prof\./, 'Professor')
      .replace(/ E4\b/, ' 4')
      .replace(
        / Lv\.\s?(\d+|X)|δ( Delta Species)?| (Gold )?Star$| Prism Star$|^Basic | - .*| \(.*\)/gi,
        '',
      ),
  );
}

/** A letter that serves as a card's number is part of its product's name: `Unown [F]`. */
export function getCardNameKey({ name, number }: NamedCard): string {
  return getNameKey(/^[A-Z]$/.test(number) ? `${name} ${number}` : name);
}

/** Returns the name keys of a product: its last brackets hold either attacks or part of its name. */
export function getProductNameKeys(productName: string): string[] {
  return [
    ...new Set([
      getNameKey(productName.replace(MOVE_LIST, '')),
      getNameKey(productName),
    ]),
  ];
}

function isSameMove(first: string, second: string): boolean {
  return (
    distance(compactText(first), compactText(second)) <=
    MAX_MOVE_DISTANCE_RATIO * first.length
  );
}

function listWordStems(text: string): string[] {
  return foldText(text)
    .split(' ')
    .map(word => word.slice(0, WORD_STEM_LENGTH));
}

function hasCommonStem(first: string, second: string): boolean {
  return listWordStems(first).some(stem =>
    listWordStems(second).includes(stem),
  );
}

function compareMoves(
  cardMoves: readonly string[],
  productMoves: readonly string[],
): NameMatch {
  const sharedCount = cardMoves.filter(move =>
    productMoves.some(other => isSameMove(move, other)),
  ).length;
  const haveSameLength = cardMoves.length === productMoves.length;
  if (sharedCount >= Math.min(cardMoves.length, productMoves.length)) {
    return haveSameLength ? 'exact' : 'incomplete';
  }
  // Cardmarket lists a new set before its release, under provisional translations.
  const isTranslation =
    haveSameLength &&
    cardMoves.every((move, index) => hasCommonStem(move, productMoves[index]));
  return sharedCount > 0 || isTranslation ? 'similar' : 'different';
}

/** Compares an English card with a product name such as `Mew [Clairvoyance | Psychic]`. */
export function compareProductName(
  card: NamedCard,
  productName: string,
): NameMatch {
  const cardKey = getCardNameKey(card);
  const [productKey, keyWithBrackets] = getProductNameKeys(productName);
  if (cardKey === keyWithBrackets) {
    return 'exact';
  }
  const productMoves = (
    MOVE_LIST.exec(productName)?.[1].split('|') ?? []
  ).filter(move => !NOT_A_MOVE.test(move.trim()));
  return cardKey === productKey
    ? compareMoves(card.moveNames, productMoves)
    : 'different';
}
