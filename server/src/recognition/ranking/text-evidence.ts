import { type IndexedCard, isJapaneseCard } from '../cards/indexed-card';
import { type Evidence, scaleToRange, sumValues } from './evidence';
import type { Transcript } from './transcript';

/** Such as 4/102, TG12/TG30 or a promo's SWSH294. */
const COLLECTOR_NUMBER =
  /\d\/[a-z]{0,2}\d\d|swsh\d{3}|^(sm|xy|bw|dp|hgss)\d{2,3}$/;
const MIN_WORD_SCORE = 0.15;
const LABEL_NUMBER = /[#=]\s*0*([a-z]*\d+)/i;
/** A number becomes evidence against other cards as its line's confidence rises over this range. */
const NUMBER_CONFIDENCE_RANGE = [0.65, 0.9];

/** Scores the name and each move in whichever of the card's languages matches best. */
function scorePhrases(card: IndexedCard, cardText: Transcript): number[] {
  return card.printings[0].phrases.map((_, index) =>
    Math.max(
      ...card.printings.map(({ phrases }) =>
        cardText.weighTerm(phrases[index]),
      ),
    ),
  );
}

/** Evidence from the text that a card shares with its reprints. */
export function collectDesignEvidence(
  card: IndexedCard,
  cardText: Transcript,
): Evidence {
  const [name, ...moves] = scorePhrases(card, cardText);
  const statistics = new Set([card.hp?.toString() ?? null, ...card.damages]);
  const legibility = Math.max(
    cardText.matchTerm(card.hp?.toString() ?? null),
    cardText.weighTerm(card.printedNumbers[0]),
  );
  return {
    name,
    missingWords:
      isJapaneseCard(card) || Math.max(name, ...moves) >= MIN_WORD_SCORE
        ? 0
        : legibility,
    moves: sumValues(moves),
    illustrator: cardText.weighTerm(card.illustrator),
    statistics: sumValues(
      [...statistics].map(term => cardText.weighTerm(term)),
    ),
  };
}

/** Scores from 0 to 1 how clearly any collector number was read. */
function scoreNumberLegibility(cardText: Transcript): number {
  const confidences = cardText.lines
    .filter(line => COLLECTOR_NUMBER.test(line.text))
    .map(line => line.confidence);
  return scaleToRange(Math.max(0, ...confidences), NUMBER_CONFIDENCE_RANGE);
}

/** Returns 1 if the label has the card's number, -1 if it has another one, and otherwise 0. */
function compareLabelNumber(card: IndexedCard, labelText: Transcript): number {
  const numbers = labelText.lines.flatMap(
    ({ rawText }) => LABEL_NUMBER.exec(rawText)?.[1].toLowerCase() ?? [],
  );
  // A small number sign is often read as a letter.
  const hasMisreadSign = labelText.lines.some(
    ({ text }) => /^[ef]/.test(text) && text.slice(1) === card.shortNumber,
  );
  if (hasMisreadSign || numbers.includes(card.shortNumber)) {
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

/** Promos and basic Energy print no total: their number follows the set code, as in "SVP EN 085". */
function scoreCodedNumber(
  { setCode, printedNumbers }: IndexedCard,
  cardText: Transcript,
): number {
  const [number] = printedNumbers[0].split('/');
  return cardText.matchTerm(setCode) * cardText.matchTerm(number);
}

/** Evidence from the text that tells a card from its reprints. */
export function collectEditionEvidence(
  card: IndexedCard,
  cardText: Transcript,
): Evidence {
  const { printedNumbers, setCode, year } = card;
  const codedNumber = scoreCodedNumber(card, cardText);
  const numberMatch = Math.max(
    codedNumber,
    ...printedNumbers.map(term => cardText.matchTerm(term)),
  );
  const setSize = /\/.+/.exec(printedNumbers[0])?.[0] ?? null;
  const setTerms = [setSize, setCode, year?.toString() ?? null];
  return {
    // Digits alone may just as well be hit points or damage.
    number: Math.max(
      codedNumber,
      ...printedNumbers
        .filter(term => /\D/.test(term))
        .map(term => cardText.weighTerm(term)),
    ),
    // The cube makes one clearly different digit count almost as much as seven.
    numberConflict: scoreNumberLegibility(cardText) * (1 - numberMatch ** 3),
    set: sumValues(setTerms.map(term => cardText.weighTerm(term))),
  };
}

/** Measures how much better the card's text matches in a language other than `language`. */
export function measureWordingDeficit(
  card: IndexedCard,
  language: string,
  cardText: Transcript,
): number {
  const phrases =
    card.printings.find(other => other.language === language)?.phrases ?? [];
  const phraseDeficits = scorePhrases(card, cardText).map((bestScore, index) =>
    // A partial match in another language is what an unknown translation would give too.
    phrases[index]
      ? bestScore - cardText.weighTerm(phrases[index])
      : bestScore ** 3 / 2,
  );
  // Recent western cards print their language after the set code, as in "PAL DE".
  const scoreCode = (code: string): number =>
    cardText.matchTerm(card.setCode && card.setCode + code);
  const bestCodeScore = Math.max(
    ...card.printings.map(printing => scoreCode(printing.language)),
  );
  return sumValues(phraseDeficits) + bestCodeScore - scoreCode(language);
}
