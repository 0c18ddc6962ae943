import type { PhotoReader, TextBox } from '../ocr/photo-reader';
import type { TextLine } from '../ocr/text-line';
import { sumValues } from '../ranking/evidence';
import type { LocatedLine } from '../slabs/label-reading';
import {
  cropRegion,
  getAngleDifference,
  getRegionCorners,
  measureRegion,
  rotateRegionHalfTurn,
  type Size,
  type Transform,
} from '../vision/geometry';

const SURVEY_PIXEL_COUNT = 300_000;
const DETAIL_PIXEL_COUNT = 380_000;
const FOOTER_PIXEL_COUNT = 200_000;
const FOOTER_ASPECT_RATIO = 5.5;
const MIN_LINE_ASPECT_RATIO = 2.2;
const MAX_ANGLE_DIFFERENCE = Math.PI / 12;
const MIN_LINE_COUNT = 2;
const ORIENTATION_SAMPLE_COUNT = 3;
const ORIENTATION_ASPECT_RATIO = 5;
const UPRIGHT_LEGIBILITY_LEAD = 2;
const DECISIVE_LEGIBILITY_LEAD = 4;
/** Small print that the survey missed lies within this share of the text area's longer side. */
const AREA_MARGIN = 0.14;
const MAX_ASPECT_RATIO = 10;
const LARGE_LINE_COUNT = 5;
const FOOTER_LINE_COUNT = 7;
const MAX_LINE_COUNT = 16;

function detectInRegion(
  reader: PhotoReader,
  region: Transform,
  pixelCount: number,
): Promise<TextBox[]> {
  const { width, height } = measureRegion(region);
  const scale = Math.sqrt(pixelCount / (width * height));
  const size: Size = { width: width * scale, height: height * scale };
  return reader.detectBoxes(region, size);
}

function getAngle(box: TextBox): number {
  return measureRegion(box.region).angle;
}

/** Returns the largest group of parallel lines, longest first. */
function findParallelLines(boxes: TextBox[]): TextBox[] {
  const lines = boxes
    .filter(box => box.aspectRatio >= MIN_LINE_ASPECT_RATIO)
    .sort((first, second) => second.aspectRatio - first.aspectRatio);
  const groups = lines.map(seed =>
    lines.filter(
      line =>
        getAngleDifference(getAngle(line), getAngle(seed), Math.PI) <
        MAX_ANGLE_DIFFERENCE,
    ),
  );
  return groups.sort((first, second) => second.length - first.length)[0] ?? [];
}

function scoreLegibility({ text, confidence }: TextLine): number {
  return text.length * confidence ** 4;
}

/** Detection cannot tell upright text from upside-down text, so some lines are read both ways. */
async function findTextAngle(
  reader: PhotoReader,
  lines: TextBox[],
): Promise<number> {
  const angle = getAngle(lines[0]);
  const samples = lines
    .toSorted((first, second) => second.height - first.height)
    .slice(0, ORIENTATION_SAMPLE_COUNT);
  // Most photos are upright, which decides when neither way is legible, as with kana.
  const leads = [UPRIGHT_LEGIBILITY_LEAD * Math.cos(angle)];
  for (const box of samples) {
    const scores: number[] = [];
    for (const region of [box.region, rotateRegionHalfTurn(box.region)]) {
      const line = await reader.readBox(
        { ...box, region },
        ORIENTATION_ASPECT_RATIO,
      );
      scores.push(scoreLegibility(line));
    }
    leads.push((scores[0] - scores[1]) * Math.cos(getAngle(box) - angle));
    if (Math.abs(sumValues(leads)) >= DECISIVE_LEGIBILITY_LEAD) {
      break;
    }
  }
  return sumValues(leads) >= 0 ? angle : angle + Math.PI;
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

/** Returns the upright region that holds a photo's text, or null if it has hardly any. */
export async function findTextArea(
  reader: PhotoReader,
): Promise<Transform | null> {
  const lines = findParallelLines(
    await detectInRegion(reader, reader.photo.region, SURVEY_PIXEL_COUNT),
  );
  return lines.length < MIN_LINE_COUNT
    ? null
    : encloseLines(lines, await findTextAngle(reader, lines));
}

/** Names and moves are the largest words on a card, and shorter than its rule text. */
function getReadingPriority({ height, aspectRatio }: TextBox): number {
  const isWord =
    aspectRatio >= MIN_LINE_ASPECT_RATIO && aspectRatio <= MAX_ASPECT_RATIO;
  return isWord ? height : height / 2;
}

/** Detects the small print around the lowest line at a higher resolution, short lines first. */
async function detectFooter(
  reader: PhotoReader,
  area: Transform,
  boxes: TextBox[],
): Promise<TextBox[]> {
  const lines = boxes.filter(box => box.aspectRatio >= MIN_LINE_ASPECT_RATIO);
  const lowestY = Math.max(0, ...lines.map(line => line.center.y));
  const { width, height } = measureRegion(area);
  const halfHeight = width / height / FOOTER_ASPECT_RATIO / 2;
  const footer = cropRegion(area, {
    left: 0,
    top: lowestY - halfHeight,
    right: 1,
    bottom: lowestY + halfHeight,
  });
  return (await detectInRegion(reader, footer, FOOTER_PIXEL_COUNT))
    .filter(box => box.aspectRatio >= MIN_LINE_ASPECT_RATIO)
    .sort((first, second) => first.aspectRatio - second.aspectRatio);
}

async function* readBoxes(
  reader: PhotoReader,
  boxes: TextBox[],
): AsyncGenerator<LocatedLine> {
  for (const box of boxes) {
    const line = await reader.readBox(box, MAX_ASPECT_RATIO);
    yield { line, region: box.region };
  }
}

/** Reads the lines of a text area one at a time, for as long as the caller iterates. */
export async function* readTextArea(
  reader: PhotoReader,
  area: Transform,
): AsyncGenerator<LocatedLine> {
  const boxes = await detectInRegion(reader, area, DETAIL_PIXEL_COUNT);
  boxes.sort(
    (first, second) => getReadingPriority(second) - getReadingPriority(first),
  );
  yield* readBoxes(reader, boxes.slice(0, LARGE_LINE_COUNT));
  const footerBoxes = await detectFooter(reader, area, boxes);
  yield* readBoxes(reader, footerBoxes.slice(0, FOOTER_LINE_COUNT));
  yield* readBoxes(reader, boxes.slice(LARGE_LINE_COUNT, MAX_LINE_COUNT));
}
