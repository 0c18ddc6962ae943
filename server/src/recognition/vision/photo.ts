import { cropToMat, halveBitmap } from './bitmap';
import {
  composeTransforms,
  createScaling,
  createTranslation,
  getRegionCorners,
  measureRegion,
  type Point,
  type Rectangle,
  type Size,
  type Transform,
} from './geometry';
import { type Bitmap, copyToBitmap, cv, runWithCleanup } from './opencv';

// Regions address pixel corners, and OpenCV addresses pixel centers.
const CENTER_TO_CORNER = createTranslation(0.5, 0.5);
const CORNER_TO_CENTER = createTranslation(-0.5, -0.5);

/** Returns the non-empty range of pixels, within `length`, that interpolation may read. */
function getPixelRange(coordinates: number[], length: number): number[] {
  const clampToPixel = (value: number): number =>
    Math.min(length - 1, Math.max(0, Math.floor(value)));
  return [
    clampToPixel(Math.min(...coordinates) - 1),
    clampToPixel(Math.max(...coordinates) + 1) + 1,
  ];
}

function getPixelBounds(region: Transform, { width, height }: Size): Rectangle {
  const corners = getRegionCorners(region);
  const [left, right] = getPixelRange(
    corners.map(({ x }) => x),
    width,
  );
  const [top, bottom] = getPixelRange(
    corners.map(({ y }) => y),
    height,
  );
  return { left, top, right, bottom };
}

/**
 * A decoded RGB photo from which any region can be extracted as an upright bitmap. OpenCV gets
 * only the pixels of that region, because its WebAssembly heap never shrinks.
 */
export class Photo {
  readonly size: Size;
  /** The region that covers the whole photo. */
  readonly region: Transform;
  /** Level `n` is 2ⁿ times smaller. Sampling from the nearest level avoids aliasing. */
  private readonly levels: Bitmap[];

  constructor(bitmap: Bitmap) {
    this.size = { width: bitmap.width, height: bitmap.height };
    this.region = createScaling(bitmap.width, bitmap.height);
    this.levels = [bitmap];
  }

  containsPoint({ x, y }: Point): boolean {
    return x >= 0 && y >= 0 && x < this.size.width && y < this.size.height;
  }

  extractColor(region: Transform, size: Size): Bitmap {
    return this.warpRegion(region, size);
  }

  extractGrayscale(region: Transform, size: Size): Bitmap {
    return this.warpRegion(region, size, cv.COLOR_RGB2GRAY);
  }

  private warpRegion(
    region: Transform,
    size: Size,
    colorConversion?: number,
  ): Bitmap {
    const levelIndex = this.selectLevelIndex(region, size);
    const level = this.getLevel(levelIndex);
    const scale = 1 / 2 ** levelIndex;
    const levelRegion = composeTransforms(createScaling(scale, scale), region);
    const bounds = getPixelBounds(levelRegion, level);
    const outputToSource = [
      CORNER_TO_CENTER,
      createTranslation(-bounds.left, -bounds.top),
      levelRegion,
      createScaling(1 / size.width, 1 / size.height),
      CENTER_TO_CORNER,
    ].reduce(composeTransforms);
    return runWithCleanup(track => {
      const source = track(cropToMat(level, bounds));
      if (colorConversion !== undefined) {
        cv.cvtColor(source, source, colorConversion);
      }
      const output = track(new cv.Mat());
      cv.warpPerspective(
        source,
        output,
        track(cv.matFromArray(3, 3, cv.CV_64F, outputToSource)),
        new cv.Size(size.width, size.height),
        cv.INTER_LINEAR | cv.WARP_INVERSE_MAP,
        cv.BORDER_REPLICATE,
      );
      return copyToBitmap(output);
    });
  }

  /** Selects the smallest level in which `region` still has at least `size` pixels. */
  private selectLevelIndex(region: Transform, size: Size): number {
    const { width, height } = measureRegion(region);
    const reduction = Math.min(
      width / size.width,
      height / size.height,
      this.size.width,
      this.size.height,
    );
    return Math.max(0, Math.floor(Math.log2(reduction)));
  }

  private getLevel(levelIndex: number): Bitmap {
    this.levels[levelIndex] ??= halveBitmap(this.getLevel(levelIndex - 1));
    return this.levels[levelIndex];
  }
}
