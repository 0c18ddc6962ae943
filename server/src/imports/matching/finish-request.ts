import { foldText } from '../../catalog/fold-text';
import { isTrueValue } from '../values/ownership';
import type { CardIndex, IndexedCard } from './card-index';
import type { CardQuery } from './card-query';
import {
  type BaseFinish,
  findBaseFinish,
  listFinishParts,
  listUnknownWords,
  namesSpecialPrint,
} from './finish-words';

// "Base Set (1st Edition & Shadowless)" holds both prints, and the finish column tells them apart.
const OPTIONAL_EDITION = /1st edition (&|and) /i;

export interface FinishRequest {
  base: BaseFinish;
  /** Parts that the finish key must contain, such as `1st-edition`. */
  requiredParts: string[];
  /** Words that may name a print, as in "(Red Cheeks)", or only the artwork, as in "(Speed Forme)". */
  optionalParts: string[];
  /** The row names a stamp or special print, so it is not a plain finish. */
  isSpecialPrint: boolean;
}

function removeWords(text: string, excludedText: string): string {
  const excludedWords = excludedText.split(' ');
  return text
    .split(' ')
    .filter(word => !excludedWords.includes(word))
    .join(' ');
}

/** Returns what the row's name has beyond the name of `card`, one qualifier a line. */
function getNameAdditions(
  index: CardIndex,
  { printings }: IndexedCard,
  { plainName, nameKey, variants, notes }: CardQuery,
): { variantText: string; noteText: string } {
  const isCatalogName = index.byName.getValues(nameKey).length > 0;
  const getCardNames = (): string =>
    foldText(printings.map(({ name }) => name).join(' '));
  return {
    // The variant in "Deoxys [Attack]" is part of the name "Deoxys Attack Forme".
    variantText: variants
      .map(text => removeWords(text, removeWords(getCardNames(), plainName)))
      .join('\n'),
    noteText: [
      ...notes,
      removeWords(plainName, isCatalogName ? nameKey : getCardNames()),
    ].join('\n'),
  };
}

/** Collects what the finish column, the flag columns, the name and the set name say. */
export function readFinishRequest(
  index: CardIndex,
  card: IndexedCard,
  query: CardQuery,
): FinishRequest {
  const { finish, isReverse, isFirstEdition, rarity, setName } = query.fields;
  const { variantText, noteText } = getNameAdditions(index, card, query);
  const finishText = [
    isTrueValue(finish) ? 'holo' : foldText(finish),
    variantText,
    isTrueValue(isReverse) ? 'reverse' : '',
    isTrueValue(isFirstEdition) ? '1st edition' : '',
    findBaseFinish(foldText(rarity)) === 'reverse' ? 'reverse' : '',
  ].join('\n');
  // A flag column can also hold words, such as "Shadowless".
  const text = [
    finishText,
    noteText,
    foldText(isReverse),
    foldText(isFirstEdition),
  ].join('\n');
  // The prefix keeps a set's name, such as Team Rocket, from matching a pattern for a whole line.
  const textWithSet = `${text}\nin ${foldText(setName.replace(OPTIONAL_EDITION, ''))}`;
  return {
    base: findBaseFinish(text),
    requiredParts: [
      ...listFinishParts(textWithSet),
      ...listUnknownWords(finishText),
    ],
    optionalParts: listUnknownWords(noteText),
    isSpecialPrint: namesSpecialPrint(textWithSet),
  };
}
