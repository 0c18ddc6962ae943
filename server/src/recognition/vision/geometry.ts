export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * A perspective transform (homography) as a row-major 3×3 matrix. A region of a photo, such as
 * a card or a text line, is the transform from the unit square to its pixels in the photo:
 * (0, 0) is the region's top left corner and (1, 1) its bottom right.
 */
export type Transform = readonly number[];

/** Width over height of a standard card, 63 × 88 mm. */
export const CARD_ASPECT_RATIO = 63 / 88;

export function transformPoint(matrix: Transform, { x, y }: Point): Point {
  const divisor = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / divisor,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / divisor,
  };
}

/** Returns the transform that applies `inner`, then `outer`. */
export function composeTransforms(
  outer: Transform,
  inner: Transform,
): Transform {
  return [0, 3, 6].flatMap(row =>
    [0, 1, 2].map(
      column =>
        outer[row] * inner[column] +
        outer[row + 1] * inner[column + 3] +
        outer[row + 2] * inner[column + 6],
    ),
  );
}

export function createScaling(scaleX: number, scaleY: number): Transform {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

export function createTranslation(x: number, y: number): Transform {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

/** Returns the part of `region` that a rectangle in the region's unit coordinates covers. */
export function cropRegion(
  region: Transform,
  { left, top, right, bottom }: Rectangle,
): Transform {
  const crop = [right - left, 0, left, 0, bottom - top, top, 0, 0, 1];
  return composeTransforms(region, crop);
}

export function rotateRegionHalfTurn(region: Transform): Transform {
  return cropRegion(region, { left: 1, top: 1, right: 0, bottom: 0 });
}

/** Returns a rectangular region rotated clockwise about `center` by `angle` radians. */
export function createRotatedRegion(
  center: Point,
  { width, height }: Size,
  angle: number,
): Transform {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return cropRegion([cos, -sin, center.x, sin, cos, center.y, 0, 0, 1], {
    left: -width / 2,
    top: -height / 2,
    right: width / 2,
    bottom: height / 2,
  });
}

export function getRegionCenter(region: Transform): Point {
  return transformPoint(region, { x: 0.5, y: 0.5 });
}

function getVector(region: Transform, from: Point, to: Point): Point {
  const [start, end] = [from, to].map(point => transformPoint(region, point));
  return { x: end.x - start.x, y: end.y - start.y };
}

/** Measures `region` along its two center lines. `angle` is that of its x axis, in radians. */
export function measureRegion(region: Transform): Size & { angle: number } {
  const xAxis = getVector(region, { x: 0, y: 0.5 }, { x: 1, y: 0.5 });
  const yAxis = getVector(region, { x: 0.5, y: 0 }, { x: 0.5, y: 1 });
  return {
    width: Math.hypot(xAxis.x, xAxis.y),
    height: Math.hypot(yAxis.x, yAxis.y),
    angle: Math.atan2(xAxis.y, xAxis.x),
  };
}

/** Returns the corners of `region`, clockwise from its top left. */
export function getRegionCorners(region: Transform): Point[] {
  return [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ].map(corner => transformPoint(region, corner));
}

/** Returns the absolute difference of two angles that repeat every `period` radians. */
export function getAngleDifference(
  first: number,
  second: number,
  period = 2 * Math.PI,
): number {
  const difference = Math.abs(first - second) % period;
  return Math.min(difference, period - difference);
}
