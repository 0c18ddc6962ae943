import type { Transform } from '../vision/geometry';
import type { ReferenceImage } from './artwork-index';

/** The same artwork mostly correlates above 0.8, and another below 0.3. */
const MIN_ARTWORK_SIMILARITY = 0.55;
/** A card with the same frame correlates above this. */
const MIN_LAYOUT_SIMILARITY = 0.4;
const PRECISE_LAYOUT_SIMILARITY = 0.7;

/** Correlations from -1 to 1. Unrelated images score near 0. */
export interface Similarity {
  /** Of the illustration window. */
  artwork: number;
  /** Of the rest of the card: its frame, symbols and text. */
  layout: number;
}

/** How similar a region of the photo is to a reference image. */
export interface Comparison {
  image: ReferenceImage;
  region: Transform;
  similarity: Similarity;
  /** The same wording mostly correlates above 0.45, and a translation below 0.3. */
  textShapeSimilarity: number | null;
}

export function sumSimilarity({ artwork, layout }: Similarity): number {
  return artwork + layout;
}

export function isSameArtwork({ similarity }: Comparison): boolean {
  return similarity.artwork >= MIN_ARTWORK_SIMILARITY;
}

/** Even another card's image tells where the card is, if the two have the same frame. */
export function locatesCard(comparison: Comparison): boolean {
  return (
    isSameArtwork(comparison) ||
    comparison.similarity.layout >= MIN_LAYOUT_SIMILARITY
  );
}

export function locatesCardPrecisely(comparison: Comparison): boolean {
  return (
    isSameArtwork(comparison) ||
    comparison.similarity.layout >= PRECISE_LAYOUT_SIMILARITY
  );
}
