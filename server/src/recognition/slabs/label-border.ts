import { cropRegion, type Transform } from '../vision/geometry';
import type { Photo } from '../vision/photo';

/** The title line and the strip above it, in units of the line's box. */
const STRIP_BOUNDS = { left: 0, top: -1.5, right: 1, bottom: 1 };
const STRIP_SIZE = { width: 16, height: 50 };
const TITLE_CENTER_ROW = 40;
/** Measured against the label's own white, so that warm light does not count as red. */
const MIN_REDNESS_LEAD = 0.09;

/** Tells whether a red stripe, as on PSA's labels, runs just above a label's title line. */
export function hasRedBorderAbove(photo: Photo, title: Transform): boolean {
  const strip = cropRegion(title, STRIP_BOUNDS);
  const { data, width, height } = photo.extractColor(strip, STRIP_SIZE);
  const rednessByRow = Array.from({ length: height }, (_, row) => {
    const sums = [0, 0, 0];
    for (let offset = 0; offset < width * 3; offset++) {
      sums[offset % 3] += data[row * width * 3 + offset];
    }
    const [red, green, blue] = sums;
    // Subtracting the green-blue difference excludes gold, orange and magenta.
    const excess = red - Math.max(green, blue) - Math.abs(green - blue);
    return excess / (red + green + blue + 1);
  });
  const lead = Math.max(...rednessByRow) - rednessByRow[TITLE_CENTER_ROW];
  return lead >= MIN_REDNESS_LEAD;
}
