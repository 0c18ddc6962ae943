/** Log-odds that describe which cards people scan. No photo can estimate them, so they are set. */
export const PRIOR_WEIGHTS = {
  isNotEnglish: -1.5,
  /** The catalog has no row for the card in this language. */
  isDerived: -1.5,
  /** The catalog lacks few western cards, but about half of the Japanese ones. */
  isUnlistedWestern: -4,
  isUnlistedJapanese: -1,
  /** The share of the matched artwork that falls to a card whose own image was not compared. */
  artworkShareLog: 1,
};

/** Log-odds per unit of each observation. `bench/scan/fit-weights.ts` estimates them. */
export const OBSERVATION_WEIGHTS = {
  /** The outcome that the photo shows none of the candidates, nor anything like them. */
  isNoCard: 6.2,
  artwork: 13.5,
  /** How much better the frame and text of another card with this artwork fit the photo. */
  layoutDeficit: -8,
  /** The card has a reference image, which was not found in the photo. */
  isArtworkAbsent: -4,
  /** The card's reference image was compared with the photo, and differs. */
  isArtworkDifferent: -6.1,
  name: 6.5,
  /** Digits were legible, but neither the Latin name nor a move was found. */
  missingWords: -4,
  moves: 3.6,
  illustrator: 3.8,
  /** Hit points and attack damage. */
  statistics: 2.9,
  number: 10.1,
  /** Another collector number was read. */
  numberConflict: -5.7,
  /** The set's size, code and year. */
  set: 1.3,
  /** The card's name, set and year on a slab label. */
  labelText: 2.1,
  labelNumber: 5.9,
  labelLanguage: 8.9,
  /** How much better the name and moves match in another language. */
  wordingDeficit: -7.6,
  stockWordDeficit: -5.7,
  /** Japanese characters were read, and the candidate is western. */
  japaneseScript: -3.1,
  /** The text has the same shape as on the reference image, which is in this language. */
  textShape: 5.5,
  /** The text has another shape than on the reference image, which is in this language. */
  textShapeConflict: -2.4,
};

export const WEIGHTS = { ...PRIOR_WEIGHTS, ...OBSERVATION_WEIGHTS };

export type EvidenceName = keyof typeof WEIGHTS;

/** What speaks for or against one outcome. An absent value is 0. */
export type Evidence = Partial<Record<EvidenceName, number>>;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Maps `low` and below to 0, and `high` and above to 1. */
export function scaleToRange(value: number, [low, high]: number[]): number {
  return Math.min(1, Math.max(0, (value - low) / (high - low)));
}

/** Converts the log-odds of mutually exclusive outcomes to their probabilities. */
export function applySoftmax(scores: number[]): number[] {
  const bestScore = Math.max(...scores);
  const odds = scores.map(score => Math.exp(score - bestScore));
  const totalOdds = sumValues(odds);
  return odds.map(value => value / totalOdds);
}

/** Returns the log-odds of an outcome. */
export function scoreEvidence(evidence: Evidence): number {
  const names = Object.keys(evidence) as EvidenceName[];
  return sumValues(names.map(name => WEIGHTS[name] * evidence[name]!));
}
