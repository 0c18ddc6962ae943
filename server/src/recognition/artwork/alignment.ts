import {
  CARD_ASPECT_RATIO,
  composeTransforms,
  createScaling,
  getRegionCorners,
  measureRegion,
  type Point,
  type Transform,
} from '../vision/geometry';
import { type Bitmap, createMat, cv, runWithCleanup } from '../vision/opencv';
import type { Photo } from '../vision/photo';
import {
  createPointMat,
  fitTransform,
  type PointPair,
} from '../vision/transform-fitting';
import { type Similarity, sumSimilarity } from './comparison';
import {
  compareDetail,
  COMPARISON_SIZE,
  extractDetail,
} from './pixel-comparison';

const MIN_CARD_WIDTH = 40;
const MAX_STRETCH = 2.2;
const TRACKING_WINDOW_SIZE = 17;
const TRACKING_PYRAMID_DEPTH = 1;
const TRACKING_TOLERANCE = 1.2;
const MAX_REFINEMENT_COUNT = 3;
/** A refinement that raises the similarity by less than this is the last one. */
const MIN_SIMILARITY_GAIN = 0.12;

/** A 6 × 9 grid over COMPARISON_SIZE. */
const TRACKED_POINTS: Point[] = Array.from({ length: 54 }, (_, index) => ({
  x: 12 + (index % 6) * 19,
  y: 12 + Math.floor(index / 6) * 18,
}));

export interface Alignment {
  /** The card's region in the photo. */
  region: Transform;
  /** The photo's grayscale pixels in that region, and their detail. */
  pixels: Bitmap;
  detail: Bitmap;
  similarity: Similarity;
}

/** Rejects regions that no photo of a card gives: mirrored, folded, tiny or very narrow. */
export function isPlausibleCardRegion(region: Transform): boolean {
  const corners = getRegionCorners(region);
  const isConvex = corners.every((corner, index) => {
    const next = corners[(index + 1) % 4];
    const opposite = corners[(index + 2) % 4];
    return (
      (next.x - corner.x) * (opposite.y - next.y) >
      (next.y - corner.y) * (opposite.x - next.x)
    );
  });
  const { width, height } = measureRegion(region);
  const stretch = width / height / CARD_ASPECT_RATIO;
  return (
    isConvex &&
    width >= MIN_CARD_WIDTH &&
    Math.max(stretch, 1 / stretch) <= MAX_STRETCH
  );
}

/** Finds where each grid point of `reference` lies in `detail` (Lucas–Kanade optical flow). */
function trackPoints(reference: Bitmap, detail: Bitmap): PointPair[] {
  return runWithCleanup(track => {
    const targets = track(new cv.Mat());
    const statuses = track(new cv.Mat());
    cv.calcOpticalFlowPyrLK(
      track(createMat(reference)),
      track(createMat(detail)),
      track(createPointMat(TRACKED_POINTS)),
      targets,
      statuses,
      track(new cv.Mat()),
      new cv.Size(TRACKING_WINDOW_SIZE, TRACKING_WINDOW_SIZE),
      TRACKING_PYRAMID_DEPTH,
    );
    const coordinates = targets.data32F;
    return TRACKED_POINTS.map((source, index) => ({
      source,
      target: { x: coordinates[index * 2], y: coordinates[index * 2 + 1] },
    })).filter((_, index) => statuses.data[index] === 1);
  });
}

function refineRegion(
  { region, detail }: Alignment,
  reference: Bitmap,
): Transform | null {
  const pairs = trackPoints(reference, detail);
  const correction = fitTransform(pairs, TRACKING_TOLERANCE);
  const { width, height } = COMPARISON_SIZE;
  return (
    correction &&
    [
      region,
      createScaling(1 / width, 1 / height),
      correction,
      createScaling(width, height),
    ].reduce(composeTransforms)
  );
}

/** Adjusts `initialRegion` until the photo's pixels fit the detail of a reference image. */
export function alignToReference(
  photo: Photo,
  initialRegion: Transform,
  reference: Bitmap,
): Alignment {
  const compareRegion = (region: Transform): Alignment => {
    const pixels = photo.extractGrayscale(region, COMPARISON_SIZE);
    const detail = extractDetail(pixels);
    return {
      region,
      pixels,
      detail,
      similarity: compareDetail(detail, reference),
    };
  };

  let best = compareRegion(initialRegion);
  for (let step = 0; step < MAX_REFINEMENT_COUNT; step++) {
    const region = refineRegion(best, reference);
    if (!region || !isPlausibleCardRegion(region)) {
      break;
    }
    const refined = compareRegion(region);
    const gain =
      sumSimilarity(refined.similarity) - sumSimilarity(best.similarity);
    if (gain > 0) {
      best = refined;
    }
    if (gain < MIN_SIMILARITY_GAIN) {
      break;
    }
  }
  return best;
}
