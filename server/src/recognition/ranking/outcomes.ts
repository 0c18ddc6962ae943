import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import { splitRefId } from '../../catalog/ref-id';
import type { IndexedCard } from '../cards/indexed-card';
import type { RecognizedCandidate } from '../recognition';
import { type Evidence, sumValues } from './evidence';

const MAX_CANDIDATE_COUNT = 3;
const MIN_CANDIDATE_CONFIDENCE = 0.002;
const LIKELY_CARD_PROBABILITY = 0.9;
const SETTLED_CARD_PROBABILITY = 0.995;
const SETTLED_LANGUAGE_PROBABILITY = 0.98;
const MIN_READ_NUMBER_SCORE = 0.25;
const MIN_REPRINT_PROBABILITY = 0.05;
const MAX_NUMBER_CONFLICT = 0.6;
const MAX_AMBIGUOUS_CONFIDENCE = 0.55;

/** One explanation of a photo. With no card, it is a card that the catalog lacks, or none. */
export interface Outcome {
  card: IndexedCard | null;
  language: CardLanguage | null;
  evidence: Evidence;
  probability: number;
}

export function getOutcomeRefId({ card, language }: Outcome): string | null {
  return card && `${language}:${splitRefId(card.marketKey).id}`;
}

/** Sums the outcomes that agree with the most probable one on `property`. */
function getAgreement(
  ranking: Outcome[],
  property: 'card' | 'language',
): number {
  const value = ranking[0][property];
  const agreeing = ranking.filter(
    outcome => value && outcome[property] === value,
  );
  return sumValues(agreeing.map(outcome => outcome.probability));
}

/** A clearly read number that is one digit off may be that of a variant that the catalog lacks. */
function hasOtherNumber({ evidence }: Outcome): boolean {
  const { numberConflict = 0, labelNumber = 0 } = evidence;
  return numberConflict > MAX_NUMBER_CONFLICT && labelNumber <= 0;
}

export function isCardLikely(ranking: Outcome[]): boolean {
  return getAgreement(ranking, 'card') >= LIKELY_CARD_PROBABILITY;
}

/** Tells whether more reading is unlikely to change the card. */
export function isCardSettled(ranking: Outcome[]): boolean {
  return (
    getAgreement(ranking, 'card') >= SETTLED_CARD_PROBABILITY &&
    !hasOtherNumber(ranking[0])
  );
}

export function isLanguageSettled(ranking: Outcome[]): boolean {
  return getAgreement(ranking, 'language') >= SETTLED_LANGUAGE_PROBABILITY;
}

export function isSettled(ranking: Outcome[]): boolean {
  return isCardSettled(ranking) && isLanguageSettled(ranking);
}

/** Only the collector number or a slab label reliably tells reprints of one artwork apart. */
function hasUnresolvedReprint(outcome: Outcome, ranking: Outcome[]): boolean {
  const { number = 0, labelNumber = 0 } = outcome.evidence;
  return (
    Math.max(number, labelNumber) < MIN_READ_NUMBER_SCORE &&
    ranking.some(
      other =>
        other !== outcome &&
        other.card !== null &&
        other.language === outcome.language &&
        other.probability >= MIN_REPRINT_PROBABILITY,
    )
  );
}

export function selectCandidates(ranking: Outcome[]): RecognizedCandidate[] {
  return ranking
    .filter(
      ({ card, probability }) =>
        card && probability >= MIN_CANDIDATE_CONFIDENCE,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(outcome => {
      const maxConfidence =
        hasUnresolvedReprint(outcome, ranking) || hasOtherNumber(outcome)
          ? MAX_AMBIGUOUS_CONFIDENCE
          : 1;
      const confidence = Math.min(outcome.probability, maxConfidence);
      return {
        refId: getOutcomeRefId(outcome)!,
        confidence: Number(confidence.toFixed(3)),
      };
    });
}
