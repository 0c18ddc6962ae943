import { type IndexedCard, isJapaneseCard } from '../cards/indexed-card';
import { type Evidence, sumValues } from './evidence';
import type { Transcript } from './transcript';

const LABEL_NUMBER = /[#=]\s*0*([a-z]*\d+)/i;
/** A small number sign is often lost, or read as a letter. */
const UNSIGNED_NUMBER = /^[\Wef]?0*([a-z]*\d{1,3})(?:$| )/i;
const MAX_GRADE = 10;
/** PSA prints the number beside the title, and the grade further down. */
const TITLE_ROW_LINE_COUNT = 2;

function hasUnsignedNumber(card: IndexedCard, { lines }: Transcript): boolean {
  const mayBeGrade = Number(card.shortNumber) <= MAX_GRADE;
  return (mayBeGrade ? lines.slice(0, TITLE_ROW_LINE_COUNT) : lines).some(
    ({ rawText }) =>
      UNSIGNED_NUMBER.exec(rawText)?.[1].toLowerCase() === card.shortNumber,
  );
}

/** Returns 1 if the label has the card's number, -1 if it has another one, and otherwise 0. */
function compareLabelNumber(card: IndexedCard, labelText: Transcript): number {
  const numbers = labelText.lines.flatMap(
    ({ rawText }) => LABEL_NUMBER.exec(rawText)?.[1].toLowerCase() ?? [],
  );
  if (
    numbers.includes(card.shortNumber) ||
    hasUnsignedNumber(card, labelText)
  ) {
    return 1;
  }
  // Labels drop a promo's prefix, and give old Japanese cards their Pokédex number.
  const isCompatible =
    isJapaneseCard(card) ||
    numbers.every(number => card.shortNumber.endsWith(number));
  return isCompatible ? 0 : -1;
}

export function collectLabelEvidence(
  card: IndexedCard,
  labelText: Transcript,
): Evidence {
  const terms = [card.name, card.setName, card.year?.toString() ?? null];
  return {
    labelNumber: compareLabelNumber(card, labelText),
    labelText: sumValues(terms.map(term => labelText.weighTerm(term))),
  };
}
