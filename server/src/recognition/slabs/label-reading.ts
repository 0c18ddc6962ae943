import type { PhotoReader } from '../ocr/photo-reader';
import type { TextLine } from '../ocr/text-line';
import { detectBand } from '../reading/card-bands';
import type { RecognizedSlab } from '../recognition';
import {
  measureRegion,
  type Transform,
  transformPoint,
} from '../vision/geometry';
import type { Photo } from '../vision/photo';
import { hasRedBorderAbove } from './label-border';
import { isLabelText, isLabelTitle, parseLabel } from './label-parsing';

const LABEL_BAND = {
  bounds: { left: -0.15, top: -0.48, right: 1.15, bottom: -0.04 },
  cardWidth: 320,
};
/** A point of the card's plane that every grader's label covers or lies above. */
const LABEL_BOTTOM = { x: 0.5, y: -0.18 };
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 16;
/** Reading stops after this many lines unless one of them belongs on a label. */
const PROBED_LINE_COUNT = 4;
const MAX_ASPECT_RATIO = 16;

export interface LocatedLine {
  line: TextLine;
  region: Transform;
}

/** Reads the slab label above a card. Returns no lines if there is none. */
export async function readLabelLines(
  reader: PhotoReader,
  cardRegion: Transform,
): Promise<LocatedLine[]> {
  if (!reader.photo.containsPoint(transformPoint(cardRegion, LABEL_BOTTOM))) {
    return [];
  }
  const boxes = await detectBand(reader, cardRegion, LABEL_BAND);
  if (boxes.length < MIN_LINE_COUNT) {
    return [];
  }
  boxes.sort((first, second) => first.center.y - second.center.y);
  const lines: LocatedLine[] = [];
  let isLabel = false;
  for (const box of boxes.slice(0, MAX_LINE_COUNT)) {
    const line = await reader.readBox(box, MAX_ASPECT_RATIO);
    lines.push({ line, region: box.region });
    isLabel ||= isLabelText(line.rawText);
    if (!isLabel && lines.length === PROBED_LINE_COUNT) {
      break;
    }
  }
  return isLabel ? lines : [];
}

export function recognizeSlab(
  photo: Photo,
  lines: LocatedLine[],
): RecognizedSlab | null {
  const title =
    lines.find(({ line }) => isLabelTitle(line.rawText)) ?? lines.at(0);
  return parseLabel(
    lines.map(({ line, region }) => ({
      rawText: line.rawText,
      height: measureRegion(region).height,
    })),
    title !== undefined && hasRedBorderAbove(photo, title.region),
  );
}
