import type { Rectangle } from './geometry';
import {
  type Bitmap,
  copyToBitmap,
  createMat,
  cv,
  type Mat,
  runWithCleanup,
} from './opencv';

const CHANNEL_COUNT = 3;
const STRIP_HEIGHT = 64;
/** In pixels. */
const SHARPENING_RADIUS = 1.2;
const SHARPENING_AMOUNT = 2;

/** Copies a rectangle of whole pixels from an RGB bitmap into a new Mat. */
export function cropToMat(
  { data, width }: Bitmap,
  { left, top, right, bottom }: Rectangle,
): Mat {
  const mat = new cv.Mat(bottom - top, right - left, cv.CV_8UC3);
  const matData = mat.data;
  const rowLength = (right - left) * CHANNEL_COUNT;
  for (let y = top; y < bottom; y++) {
    const start = (y * width + left) * CHANNEL_COUNT;
    matData.set(data.subarray(start, start + rowLength), (y - top) * rowLength);
  }
  return mat;
}

/** Halves both sides of an RGB bitmap, a strip at a time. An odd last row or column is dropped. */
export function halveBitmap(source: Bitmap): Bitmap {
  const width = Math.floor(source.width / 2);
  const height = Math.floor(source.height / 2);
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let top = 0; top < height; top += STRIP_HEIGHT) {
    const bottom = Math.min(height, top + STRIP_HEIGHT);
    const bounds = {
      left: 0,
      top: 2 * top,
      right: 2 * width,
      bottom: 2 * bottom,
    };
    runWithCleanup(track => {
      const strip = track(cropToMat(source, bounds));
      cv.resize(strip, strip, new cv.Size(width, bottom - top));
      data.set(strip.data, top * width * CHANNEL_COUNT);
    });
  }
  return { data, width, height };
}

/** Amplifies fine detail (unsharp mask). */
export function sharpenBitmap(bitmap: Bitmap): Bitmap {
  return runWithCleanup(track => {
    const image = track(createMat(bitmap));
    const blurred = track(new cv.Mat());
    cv.GaussianBlur(image, blurred, new cv.Size(0, 0), SHARPENING_RADIUS);
    cv.addWeighted(
      image,
      1 + SHARPENING_AMOUNT,
      blurred,
      -SHARPENING_AMOUNT,
      0,
      image,
    );
    return copyToBitmap(image);
  });
}
