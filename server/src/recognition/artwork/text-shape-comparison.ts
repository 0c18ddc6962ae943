import type { Bitmap } from '../vision/opencv';
import {
  type CellCorrelation,
  correlateCell,
  splitIntoCells,
} from './cell-correlation';

// In pixels of COMPARISON_SIZE.
const NAME_CELLS = splitIntoCells(
  { left: 21, top: 5, right: 72, bottom: 19 },
  3,
  2,
);
const RULE_TEXT_CELLS = splitIntoCells(
  { left: 18, top: 92, right: 102, bottom: 148 },
  4,
  7,
);
/** In pixels: about the width of one letter. */
const STROKE_SPACING = 2;
/** Relative to the reference image. A flatter area is covered, or outside the photo. */
const MIN_VISIBLE_CONTRAST = 0.03;

/** Translations put their lines at the same heights, so only change along a row tells them apart. */
function measureStroke(data: Uint8Array, offset: number): number {
  return (
    2 * data[offset] -
    data[offset - STROKE_SPACING] -
    data[offset + STROKE_SPACING]
  );
}

function sumEnergy(cells: CellCorrelation[]): number {
  return cells.reduce((sum, { energy }) => sum + energy, 0);
}

/** The better half, by energy, may be symbols and background that all languages share. */
function averageWorseHalf(cells: CellCorrelation[]): number {
  const halfEnergy = sumEnergy(cells) / 2;
  const sortedCells = cells.toSorted(
    (first, second) => first.correlation - second.correlation,
  );
  let remainingEnergy = halfEnergy;
  let total = 0;
  for (const { correlation, energy } of sortedCells) {
    const countedEnergy = Math.min(energy, remainingEnergy);
    total += correlation * countedEnergy;
    remainingEnergy -= countedEnergy;
  }
  return total / halfEnergy;
}

/**
 * Correlates the shapes of the name and rule text in two aligned grayscale bitmaps of
 * COMPARISON_SIZE. This needs no legible letter, so it tells languages apart in a blurred photo.
 * Returns null if the photo does not show both.
 */
export function compareTextShape(
  photo: Bitmap,
  reference: Bitmap,
): number | null {
  let similarity = 1;
  for (const cells of [NAME_CELLS, RULE_TEXT_CELLS]) {
    const [photoCells, referenceCells] = [photo, reference].map(bitmap =>
      cells.map(cell => correlateCell(bitmap, reference, cell, measureStroke)),
    );
    if (
      sumEnergy(photoCells) <
      MIN_VISIBLE_CONTRAST * sumEnergy(referenceCells)
    ) {
      return null;
    }
    similarity = Math.min(similarity, averageWorseHalf(photoCells));
  }
  return similarity;
}
