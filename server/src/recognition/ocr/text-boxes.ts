import {
  createRotatedRegion,
  type Size,
  type Transform,
} from '../vision/geometry';
import { cv, runWithCleanup } from '../vision/opencv';

const MIN_TEXT_PROBABILITY = 0.25;
const MIN_CORE_SIDE = 2;
/** The model marks only the core of a line. This is PaddleOCR's "unclip" ratio. */
const EXPANSION_RATIO = 1.6;
/** A box that is less elongated, such as one digit, is taken to be upright. */
const MIN_VERTICAL_ELONGATION = 2.5;

type RotatedRectangle = ReturnType<typeof cv.minAreaRect>;

function expandCore({ center, size, angle }: RotatedRectangle): Transform {
  // OpenCV's angle is in (0°, 90°]. Choose the equivalent rectangle nearest to horizontal.
  const isSteep = angle > 45;
  const coreWidth = (isSteep ? size.height : size.width) + 1;
  const coreHeight = (isSteep ? size.width : size.height) + 1;
  const radians = ((isSteep ? angle - 90 : angle) * Math.PI) / 180;
  const growth =
    (EXPANSION_RATIO * coreWidth * coreHeight) / (coreWidth + coreHeight);
  const [width, height] = [coreWidth + growth, coreHeight + growth];
  return height > width * MIN_VERTICAL_ELONGATION
    ? createRotatedRegion(
        center,
        { width: height, height: width },
        radians + Math.PI / 2,
      )
    : createRotatedRegion(center, { width, height }, radians);
}

/** Turns the detection model's per-pixel text probabilities into one region per line. */
export function findTextBoxes(
  probabilities: Float32Array,
  { width, height }: Size,
): Transform[] {
  return runWithCleanup(track => {
    const mask = track(new cv.Mat(height, width, cv.CV_32FC1));
    mask.data32F.set(probabilities);
    cv.threshold(mask, mask, MIN_TEXT_PROBABILITY, 1, cv.THRESH_BINARY);
    mask.convertTo(mask, cv.CV_8U);
    const contours = track(new cv.MatVector());
    const hierarchy = track(new cv.Mat());
    cv.findContours(
      mask,
      contours,
      hierarchy,
      cv.RETR_EXTERNAL,
      cv.CHAIN_APPROX_SIMPLE,
    );
    return Array.from({ length: contours.size() }, (_, index) =>
      cv.minAreaRect(track(contours.get(index))),
    )
      .filter(({ size }) => Math.min(size.width, size.height) >= MIN_CORE_SIDE)
      .map(expandCore);
  });
}
