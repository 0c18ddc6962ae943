import { getMarketKey, splitRefId } from '../../catalog/ref-id';
import { type Comparison, isSameArtwork } from '../artwork/comparison';
import {
  type CardIndex,
  findCard,
  listRelatedCards,
} from '../cards/card-index';
import { type IndexedCard, isJapaneseCard } from '../cards/indexed-card';
import { type Evidence, scaleToRange } from './evidence';

/** Artwork evidence rises from 0 to 1 between these correlations. */
const ARTWORK_RANGE = [0.35, 0.8];
/** Evidence for and against an image's language rises from 0 to 1 between these correlations. */
const SAME_TEXT_SHAPE_RANGE = [0.35, 0.65];
const OTHER_TEXT_SHAPE_RANGE = [0.45, 0.15];
/** The chance that any of the cards related to a matched one really has its artwork. */
const RELATED_ARTWORK_PROBABILITY = 0.5;

export interface ArtworkCandidate {
  card: IndexedCard;
  evidence: Evidence;
}

function getImageLanguage({ image }: Comparison): string {
  return splitRefId(image.refId).prefix;
}

function describeComparison(
  card: IndexedCard,
  comparison: Comparison,
  comparisons: Comparison[],
): ArtworkCandidate {
  const { layout } = comparison.similarity;
  const artwork = scaleToRange(comparison.similarity.artwork, ARTWORK_RANGE);
  if (artwork === 0) {
    return { card, evidence: { isArtworkDifferent: 1 } };
  }
  const language = getImageLanguage(comparison);
  // An image in another language fits better or worse merely because of its text.
  const rivalLayouts = comparisons
    .filter(
      other => isSameArtwork(other) && getImageLanguage(other) === language,
    )
    .map(other => other.similarity.layout);
  return {
    card,
    evidence: {
      artwork,
      layoutDeficit: Math.max(layout, ...rivalLayouts) - layout,
    },
  };
}

/** Evidence from the shape of the text on the matched images that are in `language`. */
export function collectTextShapeEvidence(
  comparisons: Comparison[],
  language: string,
): Evidence {
  const similarities = comparisons
    .filter(isSameArtwork)
    .filter(comparison => getImageLanguage(comparison) === language)
    .flatMap(comparison => comparison.textShapeSimilarity ?? []);
  if (similarities.length === 0) {
    return {};
  }
  const similarity = Math.max(...similarities);
  return {
    textShape: scaleToRange(similarity, SAME_TEXT_SHAPE_RANGE),
    textShapeConflict: scaleToRange(similarity, OTHER_TEXT_SHAPE_RANGE),
  };
}

/** Lists the compared cards, and the reprints and translations that may share their artwork. */
export function listArtworkCandidates(
  index: CardIndex,
  comparisons: Comparison[],
): ArtworkCandidate[] {
  const candidates = new Map<string, ArtworkCandidate>();
  for (const comparison of comparisons) {
    const card = findCard(index, getMarketKey(comparison.image.refId));
    if (card && !candidates.has(card.marketKey)) {
      const candidate = describeComparison(card, comparison, comparisons);
      candidates.set(card.marketKey, candidate);
    }
  }
  const matches = [...candidates.values()].filter(
    ({ evidence }) => evidence.artwork,
  );
  for (const match of matches) {
    const relatedCards = listRelatedCards(index, match.card).filter(
      card => !candidates.has(card.marketKey),
    );
    for (const card of relatedCards) {
      const peerCount = relatedCards.filter(
        other => isJapaneseCard(other) === isJapaneseCard(card),
      ).length;
      const artworkShareLog = Math.log(RELATED_ARTWORK_PROBABILITY / peerCount);
      const evidence = { ...match.evidence, artworkShareLog };
      candidates.set(card.marketKey, { card, evidence });
    }
  }
  return [...candidates.values()];
}
