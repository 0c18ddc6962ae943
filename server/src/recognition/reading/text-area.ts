import type { TextBox } from '../ocr/photo-reader';
import {
  createRotatedRegion,
  cropRegion,
  getRegionCenter,
  getRegionCorners,
  measureRegion,
  type Size,
  type Transform,
} from '../vision/geometry';

/** Small print that the survey missed lies within this share of the text area's longer side. */
const AREA_MARGIN = 0.14;
/** In widths of the text. */
const SURROUNDINGS_SIZE: Size = { width: 1.3, height: 2.6 };
/** As a share of the photo's shorter side. Narrower text is taken to be part of a line. */
const MIN_TEXT_WIDTH = 0.2;
/** Fewer lines are not a card's text, but at most its name, its label or a note beside it. */
const MIN_CARD_LINE_COUNT = 3;

/** Two upright regions of a photo. */
export interface TextArea {
  /** Holds the card's text. */
  textRegion: Transform;
  /** Holds the card's artwork, above or below the text. Null if it would exceed the whole photo. */
  surroundings: Transform | null;
}

/** Returns the rectangle at `angle` that encloses `lines`, with a margin. */
function encloseLines(lines: TextBox[], angle: number): Transform {
  const corners = lines.flatMap(line => getRegionCorners(line.region));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const xValues = corners.map(({ x, y }) => cos * x + sin * y);
  const yValues = corners.map(({ x, y }) => cos * y - sin * x);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const margin = Math.max(right - left, bottom - top) * AREA_MARGIN;
  return cropRegion([cos, -sin, 0, sin, cos, 0, 0, 0, 1], {
    left: left - margin / 2,
    top: top - margin / 2,
    right: right + margin,
    bottom: bottom + margin,
  });
}

export function createTextArea(
  lines: TextBox[],
  angle: number,
  photoSize: Size,
): TextArea {
  const enclosure = encloseLines(lines, angle);
  const textWidth = Math.max(
    measureRegion(enclosure).width,
    MIN_TEXT_WIDTH * Math.min(photoSize.width, photoSize.height),
  );
  const width = textWidth * SURROUNDINGS_SIZE.width;
  const height = textWidth * SURROUNDINGS_SIZE.height;
  if (width * height > photoSize.width * photoSize.height) {
    return { textRegion: enclosure, surroundings: null };
  }
  const surroundings = createRotatedRegion(
    getRegionCenter(enclosure),
    { width, height },
    angle,
  );
  const textRegion =
    lines.length < MIN_CARD_LINE_COUNT ? surroundings : enclosure;
  return { textRegion, surroundings };
}
