import type { Rectangle, Size } from '../vision/geometry';
import {
  type Bitmap,
  copyToBitmap,
  createMat,
  cv,
  runWithCleanup,
} from '../vision/opencv';
import { correlateCell, splitIntoCells } from './cell-correlation';
import type { Similarity } from './comparison';

export const COMPARISON_SIZE: Size = { width: 120, height: 168 };

const NOISE_KERNEL_SIZE = 3;
const LIGHTING_KERNEL_SIZE = 9;
const CONTRAST_KERNEL_SIZE = 17;
/** In gray levels. Keeps the noise of flat areas from being amplified to full contrast. */
const CONTRAST_FLOOR = 1.5;
const DETAIL_GAIN = 40;
const MID_GRAY = 128;
/** The remaining cells may be hidden by glare, a stamp or a finger. */
const COUNTED_CELL_SHARE = 0.8;

// In pixels of COMPARISON_SIZE.
const ARTWORK_CELLS = splitIntoCells(
  { left: 15, top: 27, right: 105, bottom: 78 },
  5,
  3,
);
const LAYOUT_CELLS = [
  ...splitIntoCells({ left: 4, top: 4, right: 116, bottom: 24 }, 4, 1),
  ...splitIntoCells({ left: 4, top: 80, right: 116, bottom: 164 }, 4, 4),
];

/** Keeps the edges of a grayscale bitmap, and removes its brightness and contrast. */
export function extractDetail(bitmap: Bitmap): Bitmap {
  return runWithCleanup(track => {
    const createKernel = (size: number): Size => new cv.Size(size, size);
    const image = track(createMat(bitmap));
    const lighting = track(new cv.Mat());
    const contrast = track(new cv.Mat());
    image.convertTo(image, cv.CV_32F);
    cv.GaussianBlur(image, image, createKernel(NOISE_KERNEL_SIZE), 0);
    cv.blur(image, lighting, createKernel(LIGHTING_KERNEL_SIZE));
    cv.absdiff(image, lighting, contrast);
    cv.blur(contrast, contrast, createKernel(CONTRAST_KERNEL_SIZE));
    contrast.convertTo(contrast, cv.CV_32F, 1, CONTRAST_FLOOR);
    cv.subtract(image, lighting, image);
    cv.divide(image, contrast, image);
    image.convertTo(image, cv.CV_8U, DETAIL_GAIN, MID_GRAY);
    return copyToBitmap(image);
  });
}

function measureDetail(data: Uint8Array, offset: number): number {
  return data[offset] - MID_GRAY;
}

/** Compares two aligned results of `extractDetail`, both of COMPARISON_SIZE. */
export function compareDetail(first: Bitmap, second: Bitmap): Similarity {
  const averageBestCells = (cells: Rectangle[]): number => {
    const correlations = cells
      .map(
        cell => correlateCell(first, second, cell, measureDetail).correlation,
      )
      .sort((lower, higher) => higher - lower)
      .slice(0, Math.round(cells.length * COUNTED_CELL_SHARE));
    const total = correlations.reduce((sum, value) => sum + value, 0);
    return total / correlations.length;
  };
  return {
    artwork: averageBestCells(ARTWORK_CELLS),
    layout: averageBestCells(LAYOUT_CELLS),
  };
}
