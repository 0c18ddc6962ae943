import { getAngleDifference, type Point } from '../vision/geometry';
import type { FeatureMatch } from './feature-search';
import { OCTAVE_SCALE, REFERENCE_SIZE } from './features';

const MAX_SEED_COUNT = 40;
const MAX_ROTATION_DIFFERENCE = Math.PI / 6;
const MAX_OCTAVE_DIFFERENCE = 2;
/** The position tolerance is in reference pixels, and grows with distance to allow for tilt. */
const POSITION_TOLERANCE = 8;
const POSITION_TOLERANCE_PER_PIXEL = 0.35;
/** One corner is often detected in several octaves. Matches in a cell of this size vote once. */
const VOTING_CELL_SIZE = 10;
/** Added to each vote, so that several weak matches that agree outweigh one strong one. */
const AGREEMENT_WEIGHT = 6;
/** The illustration's rows, in reference pixels. */
const ARTWORK_TOP = 55;
const ARTWORK_BOTTOM = 165;

export interface PoseVote {
  matches: FeatureMatch[];
  score: number;
  /** The part of `score` from the illustration. The rest may be a frame that many cards share. */
  artworkScore: number;
}

function getRotation({ query, reference }: FeatureMatch): number {
  return query.angle - reference.angle;
}

function getOctaveShift({ query, reference }: FeatureMatch): number {
  return query.octave - reference.octave;
}

/** One match implies a rotation, scale and position of the card. Returns those that agree. */
function findAgreeingMatches(
  seed: FeatureMatch,
  matches: FeatureMatch[],
): FeatureMatch[] {
  const rotation = getRotation(seed);
  const octaveShift = getOctaveShift(seed);
  const cos = Math.cos(rotation) / OCTAVE_SCALE ** octaveShift;
  const sin = Math.sin(rotation) / OCTAVE_SCALE ** octaveShift;

  return matches.filter(match => {
    if (
      Math.abs(getOctaveShift(match) - octaveShift) > MAX_OCTAVE_DIFFERENCE ||
      getAngleDifference(getRotation(match), rotation) > MAX_ROTATION_DIFFERENCE
    ) {
      return false;
    }
    const queryX = match.query.x - seed.query.x;
    const queryY = match.query.y - seed.query.y;
    const referenceX = match.reference.x - seed.reference.x;
    const referenceY = match.reference.y - seed.reference.y;
    const error = Math.hypot(
      cos * queryX + sin * queryY - referenceX,
      cos * queryY - sin * queryX - referenceY,
    );
    const distance = Math.hypot(referenceX, referenceY);
    return error < POSITION_TOLERANCE + POSITION_TOLERANCE_PER_PIXEL * distance;
  });
}

/** Tells whether a point of the query is near enough to `match` to lie on the same card. */
export function mayLieOnCard(point: Point, match: FeatureMatch): boolean {
  const { query, reference } = match;
  const farthestCornerDistance = Math.hypot(
    Math.max(reference.x, REFERENCE_SIZE.width - reference.x),
    Math.max(reference.y, REFERENCE_SIZE.height - reference.y),
  );
  return (
    Math.hypot(point.x - query.x, point.y - query.y) <
    farthestCornerDistance * OCTAVE_SCALE ** getOctaveShift(match)
  );
}

function sumVotes(matches: FeatureMatch[]): number {
  const weightsByCell = new Map<number, number>();
  for (const { reference, weight } of matches) {
    const column = Math.floor(reference.x / VOTING_CELL_SIZE);
    const row = Math.floor(reference.y / VOTING_CELL_SIZE);
    const cell = (row << 16) | column;
    weightsByCell.set(cell, Math.max(weight, weightsByCell.get(cell) ?? 0));
  }
  return [...weightsByCell.values()].reduce(
    (sum, weight) => sum + weight + AGREEMENT_WEIGHT,
    0,
  );
}

/** Finds the largest group of one image's matches that agree on where the card is. */
export function voteOnPose(matches: FeatureMatch[]): PoseVote {
  let largestGroup: FeatureMatch[] = [];
  const seeds = matches
    .toSorted((first, second) => second.weight - first.weight)
    .slice(0, MAX_SEED_COUNT);
  for (const seed of seeds) {
    const group = findAgreeingMatches(seed, matches);
    if (group.length > largestGroup.length) {
      largestGroup = group;
    }
  }
  const artworkMatches = largestGroup.filter(
    ({ reference }) =>
      reference.y > ARTWORK_TOP && reference.y < ARTWORK_BOTTOM,
  );
  return {
    matches: largestGroup,
    score: sumVotes(largestGroup),
    artworkScore: sumVotes(artworkMatches),
  };
}
