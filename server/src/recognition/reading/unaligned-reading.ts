import type { PhotoReader, TextBox } from '../ocr/photo-reader';
import type { TextLine } from '../ocr/text-line';
import { sumValues } from '../ranking/evidence';
import type { LocatedLine } from '../slabs/label-reading';
import {
  cropRegion,
  getAngleDifference,
  measureRegion,
  rotateRegionHalfTurn,
  type Size,
  type Transform,
} from '../vision/geometry';
import { createTextArea, type TextArea } from './text-area';

const SURVEY_PIXEL_COUNT = 300_000;
const CENTER_BOUNDS = { left: 0.18, top: 0.18, right: 0.82, bottom: 0.82 };
const DETAIL_PIXEL_COUNT = 380_000;
const FOOTER_PIXEL_COUNT = 200_000;
const FOOTER_ASPECT_RATIO = 5.5;
const MIN_LINE_ASPECT_RATIO = 2.2;
const MAX_ANGLE_DIFFERENCE = Math.PI / 12;
const ORIENTATION_SAMPLE_COUNT = 3;
const ORIENTATION_ASPECT_RATIO = 5;
const UPRIGHT_LEGIBILITY_LEAD = 2;
const DECISIVE_LEGIBILITY_LEAD = 4;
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

/** Returns null if the photo has no text. */
export async function findTextArea(
  reader: PhotoReader,
): Promise<TextArea | null> {
  const { region } = reader.photo;
  // The print of a small card shows only in the closer survey.
  for (const surveyedRegion of [region, cropRegion(region, CENTER_BOUNDS)]) {
    const lines = findParallelLines(
      await detectInRegion(reader, surveyedRegion, SURVEY_PIXEL_COUNT),
    );
    if (lines.length > 0) {
      const angle = await findTextAngle(reader, lines);
      return createTextArea(lines, angle, reader.photo.size);
    }
  }
  return null;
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
