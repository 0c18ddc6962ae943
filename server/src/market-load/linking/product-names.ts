import { distance } from 'fastest-levenshtein';
import { foldText } from '../../catalog/fold-text';
import type { LinkCard } from './link-card';

type NamedCard = Pick<LinkCard, 'name' | 'moveNames'>;

/** The share of an attack's letters that may differ, since both lists have typing errors. */
const MAX_MOVE_DISTANCE_RATIO = 0.2;

const MOVE_LIST = /\s*\[([^\]]{3,})\]$/;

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
      .replace(/ E4\b/, ' 4')
      .replace(
        / Lv\.\s?(\d+|X)|δ( Delta Species)?| (Gold )?Star$| Prism Star$|^Basic | - .*| \(.*\)/gi,
        '',
      ),
  );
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
  return distance(first, second) <= MAX_MOVE_DISTANCE_RATIO * first.length;
}

/**
 * Compares an English card with the name of a product. `exact` means the same name and the same
 * attacks. `compatible` allows for one list naming or translating a part differently.
 */
export function compareProductName(
  card: NamedCard,
  productName: string,
): 'exact' | 'compatible' | 'different' {
  const cardKey = getNameKey(card.name);
  const [productKey, keyWithBrackets] = getProductNameKeys(productName);
  if (cardKey === keyWithBrackets) {
    return 'exact';
  }
  const cardMoves = card.moveNames.map(compactText);
  const productMoves =
    MOVE_LIST.exec(productName)?.[1].split('|').map(compactText) ?? [];
  const sharedCount = cardMoves.filter(move =>
    productMoves.some(other => isSameMove(move, other)),
  ).length;
  const hasSameMoves =
    sharedCount === cardMoves.length && sharedCount === productMoves.length;
  if (cardKey !== productKey) {
    const isNameContained =
      productKey.includes(cardKey) || cardKey.includes(productKey);
    return isNameContained && hasSameMoves && sharedCount > 0
      ? 'compatible'
      : 'different';
  }
  if (hasSameMoves) {
    return 'exact';
  }
  return sharedCount > 0 || cardMoves.length === 0 || productMoves.length === 0
    ? 'compatible'
    : 'different';
}
