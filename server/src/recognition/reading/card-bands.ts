import type { PhotoReader, TextBox } from '../ocr/photo-reader';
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
}

export function detectBand(
  reader: PhotoReader,
  cardRegion: Transform,
  { bounds, cardWidth }: Band,
): Promise<TextBox[]> {
  return reader.detectBoxes(cropRegion(cardRegion, bounds), {
    width: (bounds.right - bounds.left) * cardWidth,
    height: ((bounds.bottom - bounds.top) * cardWidth) / CARD_ASPECT_RATIO,
  });
}
