import type { Condition } from '../../prices/tier';
import { createSynonymLookup } from './synonym-table';

export const CONDITION_SCALES = ['american', 'cardmarket'] as const;
export type ConditionScale = (typeof CONDITION_SCALES)[number];

const findSharedCondition = createSynonymLookup({
  NM: 'NM, Near Mint, M, Mint, NM/M, NM-MT, Normal wear, New, Sealed, Neuve, Neuf, Neu, Neuwertig, Nuova, Nuovo, Nueva, Nuevo',
  LP: 'LP',
});

const findAmericanCondition = createSynonymLookup({
  LP: 'Lightly Played, Slightly Played, SP',
  MP: 'MP, Moderately Played',
  HP: 'HP, Heavily Played',
  DMG: 'DMG, Damaged, Beschädigt, Danneggiata, Dañada',
});

// The digits are Cardmarket's condition ids. Its "Light Played" lies between our MP and HP.
const findCardmarketCondition = createSynonymLookup({
  NM: 'MT, 1, 2',
  LP: 'EX, EXC, Excellent, Exzellent, Eccellente, Excelente, 3',
  MP: 'GD, Good, Gut, Très bon, Buona, Buena, 4',
  HP: 'Light Played, PL, Played, Bespielt, Bon, Moyen, Giocata, Jugada, 5, 6',
  DMG: 'PO, Poor, Abimée, 7',
});

export function parseCondition(
  text: string,
  scale: ConditionScale,
): Condition | undefined {
  const sharedCondition = findSharedCondition(text);
  if (sharedCondition === 'LP' && scale === 'cardmarket') {
    return 'HP';
  }
  return (
    sharedCondition ??
    findAmericanCondition(text) ??
    findCardmarketCondition(text)
  );
}

/** True if `text` is a grade of Cardmarket's that is stored under another name. */
export function isConvertedCondition(
  text: string,
  scale: ConditionScale,
): boolean {
  const condition = parseCondition(text, scale);
  return (
    condition !== 'NM' &&
    condition !== (findSharedCondition(text) ?? findAmericanCondition(text))
  );
}

export function dependsOnScale(text: string): boolean {
  return findSharedCondition(text) === 'LP';
}

/** Returns the scale that `texts` use, if they have words of exactly one scale. */
export function findConditionScale(
  texts: readonly string[],
): ConditionScale | undefined {
  const isAmerican = texts.some(text => findAmericanCondition(text));
  const isCardmarket = texts.some(text => findCardmarketCondition(text));
  if (isAmerican === isCardmarket) {
    return undefined;
  }
  return isAmerican ? 'american' : 'cardmarket';
}
