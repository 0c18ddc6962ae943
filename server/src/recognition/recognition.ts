import type { Grader } from '../prices/tier';

/** The lowest confidence at which a scan counts as a match. */
export const SURE_CONFIDENCE = 0.6;

export interface RecognizedCandidate {
  refId: string;
  /** Estimated probability that both the card and its language are correct. */
  confidence: number;
}

export interface RecognizedSlab {
  grader: Grader;
  grade: number;
}

export interface Recognition {
  /** At most three, by descending confidence. */
  candidates: RecognizedCandidate[];
  slab: RecognizedSlab | null;
}
