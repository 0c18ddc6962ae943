import type { Rectangle } from '../vision/geometry';
import type { Bitmap } from '../vision/opencv';

export interface CellCorrelation {
  correlation: number;
  /** Low where either bitmap is flat, as between lines of text or under glare. */
  energy: number;
}

export function splitIntoCells(
  { left, top, right, bottom }: Rectangle,
  columnCount: number,
  rowCount: number,
): Rectangle[] {
  const width = (right - left) / columnCount;
  const height = (bottom - top) / rowCount;
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = left + (index % columnCount) * width;
    const y = top + Math.floor(index / columnCount) * height;
    return { left: x, top: y, right: x + width, bottom: y + height };
  });
}

/** Correlates two grayscale bitmaps of one size. The values of `measurePixel` must average 0. */
export function correlateCell(
  first: Bitmap,
  second: Bitmap,
  cell: Rectangle,
  measurePixel: (data: Uint8Array, offset: number) => number,
): CellCorrelation {
  let product = 0;
  let firstEnergy = 1;
  let secondEnergy = 1;
  for (let y = cell.top; y < cell.bottom; y++) {
    for (let x = cell.left; x < cell.right; x++) {
      const firstValue = measurePixel(first.data, y * first.width + x);
      const secondValue = measurePixel(second.data, y * first.width + x);
      product += firstValue * secondValue;
      firstEnergy += firstValue * firstValue;
      secondEnergy += secondValue * secondValue;
    }
  }
  const energy = Math.sqrt(firstEnergy * secondEnergy);
  return { correlation: product / energy, energy };
}
