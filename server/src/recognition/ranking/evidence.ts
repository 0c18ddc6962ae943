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
  isNoCard: 7,
  artwork: 13,
  /** How much better another card's image fits the photo. */
  similarityDeficit: -8,
  /** The card has a reference image, which was not found in the photo. */
  isArtworkAbsent: -3,
  /** The card's reference image was compared with the photo, and differs. */
  isArtworkDifferent: -6,
  name: 5,
  /** Digits were legible, but neither the Latin name nor a move was found. */
  missingWords: -2,
  moves: 4,
  illustrator: 3,
  /** Hit points and attack damage. */
  statistics: 2,
  number: 9,
  /** Another collector number was read. */
  numberConflict: -3,
  /** The set's size, code and year. */
  set: 2.5,
  /** The card's name, set and year on a slab label. */
  labelText: 2.5,
  labelNumber: 5,
  labelLanguage: 7,
  /** How much better the name and moves match in another language. */
  wordingDeficit: -6,
  stockWordDeficit: -4,
  /** Japanese characters were read, and the candidate is western. */
  japaneseScript: -2.5,
  /** The text has the same shape as on the reference image, which is in this language. */
  textShape: 2,
};

export const WEIGHTS = { ...PRIOR_WEIGHTS, ...OBSERVATION_WEIGHTS };

export type EvidenceName = keyof typeof WEIGHTS;

/** What speaks for or against one outcome. An absent value is 0. */
export type Evidence = Partial<Record<EvidenceName, number>>;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Converts the evidence of mutually exclusive outcomes to their probabilities (softmax). */
export function computeProbabilities(
  outcomes: Evidence[],
  weights = WEIGHTS,
): number[] {
  const scores = outcomes.map(evidence =>
    sumValues(
      Object.entries(evidence).map(
        ([name, value]) => weights[name as EvidenceName] * value,
      ),
    ),
  );
  const bestScore = Math.max(...scores);
  const odds = scores.map(score => Math.exp(score - bestScore));
  const totalOdds = sumValues(odds);
  return odds.map(value => value / totalOdds);
}
