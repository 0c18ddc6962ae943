import type { PhotoReader, TextBox } from '../ocr/photo-reader';
import type { TextLine } from '../ocr/text-line';
import {
  CARD_ASPECT_RATIO,
  cropRegion,
  type Rectangle,
  type Transform,
} from '../vision/geometry';

/** A part of a card's plane in which text is detected. */
export interface Band {
  /** In the card's unit coordinates. */
  bounds: Rectangle;
  /** The resolution, as the card's width in pixels. Smaller print needs more. */
  cardWidth: number;
  /** Reveals lines that blur or glare has faded. They are still read from the original pixels. */
  isSharpened?: boolean;
}

export function detectBand(
  reader: PhotoReader,
  cardRegion: Transform,
  { bounds, cardWidth, isSharpened }: Band,
): Promise<TextBox[]> {
  return reader.detectBoxes(
    cropRegion(cardRegion, bounds),
    {
      width: (bounds.right - bounds.left) * cardWidth,
      height: ((bounds.bottom - bounds.top) * cardWidth) / CARD_ASPECT_RATIO,
    },
    isSharpened,
  );
}

/** Reads a rectangle in the card's unit coordinates as one line, with no detection. */
export function readStrip(
  reader: PhotoReader,
  cardRegion: Transform,
  strip: Rectangle,
): Promise<TextLine> {
  const region = cropRegion(cardRegion, strip);
  const aspectRatio =
    (CARD_ASPECT_RATIO * (strip.right - strip.left)) /
    (strip.bottom - strip.top);
  return reader.readBox({ region, aspectRatio }, aspectRatio);
}
