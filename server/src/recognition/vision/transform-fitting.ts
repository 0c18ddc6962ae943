import type { Point, Transform } from './geometry';
import { cv, type Mat, runWithCleanup } from './opencv';

const MAX_ITERATION_COUNT = 200;
const RANSAC_CONFIDENCE = 0.99;
const REFINEMENT_ITERATION_COUNT = 5;
const MIN_AFFINE_PAIR_COUNT = 4;
/** With fewer pairs, the perspective terms would be fitted to noise. */
const MIN_PERSPECTIVE_PAIR_COUNT = 20;

export interface PointPair {
  source: Point;
  target: Point;
}

export function createPointMat(points: Point[]): Mat {
  const coordinates = points.flatMap(({ x, y }) => [x, y]);
  return cv.matFromArray(points.length, 1, cv.CV_32FC2, coordinates);
}

/**
 * Fits the transform that maps most source points to within `tolerance` pixels of their
 * targets, ignoring the other pairs (RANSAC). Returns null if there is none.
 */
export function fitTransform(
  pairs: PointPair[],
  tolerance: number,
): Transform | null {
  if (pairs.length < MIN_AFFINE_PAIR_COUNT) {
    return null;
  }
  return runWithCleanup(track => {
    const sources = track(createPointMat(pairs.map(pair => pair.source)));
    const targets = track(createPointMat(pairs.map(pair => pair.target)));
    const inlierMask = track(new cv.Mat());
    if (pairs.length >= MIN_PERSPECTIVE_PAIR_COUNT) {
      const perspective = track(
        cv.findHomography(
          sources,
          targets,
          cv.RANSAC,
          tolerance,
          inlierMask,
          MAX_ITERATION_COUNT,
          RANSAC_CONFIDENCE,
        ),
      );
      return perspective.empty() ? null : [...perspective.data64F];
    }
    const affine = track<Mat>(
      cv.estimateAffine2D(
        sources,
        targets,
        inlierMask,
        cv.RANSAC,
        tolerance,
        MAX_ITERATION_COUNT,
        RANSAC_CONFIDENCE,
        REFINEMENT_ITERATION_COUNT,
      ),
    );
    return affine.empty() ? null : [...affine.data64F, 0, 0, 1];
  });
}
