import type { IndexedCard, IndexedPrinting } from '../cards/indexed-card';
import { type Evidence, sumValues } from './evidence';
import type { Transcript } from './transcript';

const COLLECTOR_NUMBER = /\d{1,3}\/\d{2,3}/;
/** A number in a line with less confidence than this is no evidence against any card. */
const MIN_NUMBER_CONFIDENCE = 0.8;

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
  return {
    name,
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
  const confidence = Math.max(MIN_NUMBER_CONFIDENCE, ...confidences);
  return (confidence - MIN_NUMBER_CONFIDENCE) / (1 - MIN_NUMBER_CONFIDENCE);
}

function scoreLabel(card: IndexedCard, labelText: Transcript): number {
  const hasNumber = labelText.lines.some(({ rawText }) => {
    const number = /#\s*0*([a-z]*\d+)/i.exec(rawText)?.[1];
    return number?.toLowerCase() === card.shortNumber;
  });
  const terms = [card.name, card.setName, card.year?.toString() ?? null];
  return (
    Number(hasNumber) + sumValues(terms.map(term => labelText.weighTerm(term)))
  );
}

/** Evidence from the text that tells a card from its reprints. */
export function collectEditionEvidence(
  card: IndexedCard,
  cardText: Transcript,
  labelText: Transcript,
): Evidence {
  const { printedNumbers, setCode, year } = card;
  const numberMatch = Math.max(
    ...printedNumbers.map(term => cardText.matchTerm(term)),
  );
  const setSize = /\/.+/.exec(printedNumbers[0])?.[0] ?? null;
  const setTerms = [setSize, setCode, year?.toString() ?? null];
  return {
    number: Math.max(...printedNumbers.map(term => cardText.weighTerm(term))),
    numberConflict: scoreNumberLegibility(cardText) * (1 - numberMatch),
    set: sumValues(setTerms.map(term => cardText.weighTerm(term))),
    label: scoreLabel(card, labelText),
  };
}

/** Measures how much better the card's name and moves match in a language other than this one. */
export function measureWordingDeficit(
  card: IndexedCard,
  phrases: IndexedPrinting['phrases'],
  cardText: Transcript,
): number {
  return sumValues(
    scorePhrases(card, cardText).map((bestScore, index) =>
      // A partial match in another language is what an unknown translation would give too.
      phrases[index]
        ? bestScore - cardText.weighTerm(phrases[index])
        : bestScore ** 3 / 2,
    ),
  );
}
