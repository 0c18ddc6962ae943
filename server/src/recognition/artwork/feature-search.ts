import { countRecords } from '../shared-arrays';
import type { ArtworkIndex } from './artwork-index';
import { type Features, type Keypoint, unpackKeypoint } from './features';
import { NearestList } from './nearest-list';
import { createWordFinder } from './vocabulary-tree';

const NEIGHBOR_COUNT = 24;
const MAX_HAMMING_DISTANCE = 72;
const SHORTLIST_LENGTH = 1500;
const MAX_DIRECT_HAMMING_DISTANCE = 60;

export interface FeatureMatch {
  query: Keypoint;
  reference: Keypoint;
  weight: number;
}

export interface ImageMatches {
  imageIndex: number;
  matches: FeatureMatch[];
}

interface Neighbor {
  queryIndex: number;
  featureIndex: number;
  weight: number;
}

/**
 * Finds the indexed features nearest to each query feature, at most one per image. A weight is
 * the lead over the farthest neighbor, so a feature that many cards share counts for little.
 */
function findNeighbors(
  index: ArtworkIndex,
  query: Features,
  beamWidths: number[],
): Neighbor[] {
  const { wordOffsets, descriptors, imageIndexes } = index;
  const findWords = createWordFinder(index.tree, beamWidths);
  const nearest = new NearestList(NEIGHBOR_COUNT);
  const lastQueryIndexes = new Int32Array(countRecords(index)).fill(-1);
  const neighbors: Neighbor[] = [];

  for (let queryIndex = 0; queryIndex < query.keypoints.length; queryIndex++) {
    nearest.startSearch(query.descriptors, queryIndex);
    for (const word of findWords(query.descriptors, queryIndex)) {
      nearest.scanRange(descriptors, wordOffsets[word], wordOffsets[word + 1]);
    }
    const cutoff = Math.min(
      MAX_HAMMING_DISTANCE,
      nearest.distances[nearest.length - 1],
    );
    for (let rank = 0; rank < nearest.length; rank++) {
      const featureIndex = nearest.indexes[rank];
      const imageIndex = imageIndexes[featureIndex];
      const weight = cutoff - nearest.distances[rank];
      if (weight > 0 && lastQueryIndexes[imageIndex] !== queryIndex) {
        lastQueryIndexes[imageIndex] = queryIndex;
        neighbors.push({ queryIndex, featureIndex, weight });
      }
    }
  }
  return neighbors;
}

/** Returns the images whose features are most like those of `query`, ignoring geometry. */
export function searchFeatures(
  index: ArtworkIndex,
  query: Features,
  beamWidths: number[],
): ImageMatches[] {
  const neighbors = findNeighbors(index, query, beamWidths);
  const votes = new Int32Array(countRecords(index));
  for (const { featureIndex, weight } of neighbors) {
    votes[index.imageIndexes[featureIndex]] += weight;
  }
  const minVotes = votes.toSorted().at(-SHORTLIST_LENGTH) ?? 0;

  const matchesByImage = new Map<number, FeatureMatch[]>();
  for (const { queryIndex, featureIndex, weight } of neighbors) {
    const imageIndex = index.imageIndexes[featureIndex];
    if (votes[imageIndex] >= minVotes) {
      const matches = matchesByImage.get(imageIndex) ?? [];
      matches.push({
        query: unpackKeypoint(query.keypoints[queryIndex]),
        reference: unpackKeypoint(index.keypoints[featureIndex]),
        weight,
      });
      matchesByImage.set(imageIndex, matches);
    }
  }
  return Array.from(matchesByImage, ([imageIndex, matches]) => ({
    imageIndex,
    matches,
  }));
}

/** Compares every pair of features, which finds many matches that the index search misses. */
export function matchFeaturesDirectly(
  query: Features,
  reference: Features,
): FeatureMatch[] {
  const nearest = new NearestList(1);
  const matches: FeatureMatch[] = [];
  reference.keypoints.forEach((keypoint, index) => {
    nearest.startSearch(reference.descriptors, index);
    nearest.scanRange(query.descriptors, 0, query.keypoints.length);
    const weight = MAX_DIRECT_HAMMING_DISTANCE - nearest.distances[0];
    if (nearest.length > 0 && weight > 0) {
      matches.push({
        query: unpackKeypoint(query.keypoints[nearest.indexes[0]]),
        reference: unpackKeypoint(keypoint),
        weight,
      });
    }
  });
  return matches;
}
