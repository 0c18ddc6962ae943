import { getMarketKey, splitRefId } from '../../catalog/ref-id';
import { type Comparison, sumSimilarity } from '../artwork/comparison';
import {
  type CardIndex,
  findCard,
  listRelatedCards,
} from '../cards/card-index';
import { type IndexedCard, isJapaneseCard } from '../cards/indexed-card';
import type { Evidence } from './evidence';

/** Artwork evidence rises from 0 to 1 between these correlations. */
const ARTWORK_RANGE = [0.35, 0.8];
/** The layout correlates about as well as the artwork only if the text is the same too. */
const TEXT_SHAPE_RANGE = [0.85, 1];
/** The chance that any of the cards related to a matched one really has its artwork. */
const RELATED_ARTWORK_PROBABILITY = 0.5;

export interface ArtworkCandidate {
  card: IndexedCard;
  evidence: Evidence;
  /** Applies only to the language of the compared image. */
  textShape?: { language: string; score: number };
}

function scaleToRange(value: number, [low, high]: number[]): number {
  return Math.min(1, Math.max(0, (value - low) / (high - low)));
}

function describeComparison(
  card: IndexedCard,
  { image, similarity }: Comparison,
  best: Comparison,
): ArtworkCandidate {
  const artwork = scaleToRange(similarity.artwork, ARTWORK_RANGE);
  if (artwork === 0) {
    return { card, evidence: { isArtworkDifferent: 1 } };
  }
  const similarityDeficit =
    sumSimilarity(best.similarity) - sumSimilarity(similarity);
  const layoutRatio = similarity.layout / similarity.artwork;
  return {
    card,
    evidence: { artwork, similarityDeficit },
    textShape: {
      language: splitRefId(image.refId).prefix,
      score: artwork * scaleToRange(layoutRatio, TEXT_SHAPE_RANGE),
    },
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
      const candidate = describeComparison(card, comparison, comparisons[0]);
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
