import { type IndexedCard, isJapaneseCard } from '../cards/indexed-card';
import { type Evidence, scaleToRange, sumValues } from './evidence';
import type { Transcript } from './transcript';

/** Such as 4/102, TG12/TG30, a promo's SWSH294, or 121/131 with its slash lost. */
const COLLECTOR_NUMBER =
  /\d\/[a-z]{0,2}\d\d|swsh\d{3}|^(sm|xy|bw|dp|hgss)\d{2,3}$|(?<!\d\d)[0-2]\d\d[0-2]\d[1-9]\D?$/;
/** With fewer digits, a number that lost its slash could be a year. */
const MIN_UNSLASHED_LENGTH = 5;
const MIN_WORD_SCORE = 0.15;
const MIN_NAME_PART_LENGTH = 5;
/** A number becomes evidence against other cards as its line's confidence rises over this range. */
const SIMILAR_NUMBER_CONFIDENCE_RANGE = [0.65, 0.9];
/** Even an unclear reading seldom gets most digits wrong. */
const OTHER_NUMBER_CONFIDENCE_RANGE = [0.4, 0.8];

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

/** A name's prefix or suffix, such as "Hisuian", is printed smaller and may be illegible. */
function hasNamePart(card: IndexedCard, { lines }: Transcript): boolean {
  return lines.some(
    ({ text }) =>
      text.length >= MIN_NAME_PART_LENGTH &&
      card.printings.some(({ phrases }) => phrases[0]?.includes(text)),
  );
}

/** Evidence from the text that a card shares with its reprints. */
export function collectDesignEvidence(
  card: IndexedCard,
  cardText: Transcript,
): Evidence {
  const [name, ...moves] = scorePhrases(card, cardText);
  // The catalog gives some Trainer cards 0 hit points.
  const hitPoints = card.hp ? String(card.hp) : null;
  const statistics = new Set([hitPoints, ...card.damages]);
  const hasWords =
    Math.max(name, ...moves) >= MIN_WORD_SCORE || hasNamePart(card, cardText);
  const legibility = Math.max(
    cardText.matchTerm(hitPoints),
    cardText.weighTerm(card.printedNumbers[0]),
  );
  return {
    name,
    missingWords: isJapaneseCard(card) || hasWords ? 0 : legibility,
    moves: sumValues(moves),
    illustrator: cardText.weighTerm(card.illustrator),
    statistics: sumValues(
      [...statistics].map(term => cardText.weighTerm(term)),
    ),
  };
}

/** Scores from 0 to 1 how surely a collector number was read that is not the card's. */
function scoreNumberConflict(
  cardText: Transcript,
  numberMatch: number,
): number {
  const confidences = cardText.lines
    .filter(line => COLLECTOR_NUMBER.test(line.text))
    .map(line => line.confidence);
  const confidence = Math.max(0, ...confidences);
  if (numberMatch === 0) {
    return scaleToRange(confidence, OTHER_NUMBER_CONFIDENCE_RANGE);
  }
  // The cube makes one clearly different digit count almost as much as seven.
  return (
    scaleToRange(confidence, SIMILAR_NUMBER_CONFIDENCE_RANGE) *
    (1 - numberMatch ** 3)
  );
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
  // The slash is the thinnest character, and the first that blur erases.
  const unslashedNumbers = printedNumbers
    .map(term => term.replace('/', ''))
    .filter(term => term.length >= MIN_UNSLASHED_LENGTH);
  const numberMatch = Math.max(
    codedNumber,
    ...[...printedNumbers, ...unslashedNumbers].map(term =>
      cardText.matchTerm(term),
    ),
  );
  const setSize = /\/.+/.exec(printedNumbers[0])?.[0] ?? null;
  const setTerms = [setSize, setCode, year?.toString() ?? null];
  return {
    // Digits alone may just as well be hit points or damage.
    number: Math.max(
      codedNumber,
      ...printedNumbers
        .filter(term => /\D/.test(term))
        .concat(unslashedNumbers)
        .map(term => cardText.weighTerm(term)),
    ),
    numberConflict: scoreNumberConflict(cardText, numberMatch),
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
