import {
  composeTransforms,
  createScaling,
  measureRegion,
  type Point,
  type Size,
  type Transform,
} from './geometry';
import {
  type Bitmap,
  copyToBitmap,
  createMat,
  cv,
  type Mat,
  runWithCleanup,
} from './opencv';

// Regions address pixel corners, and OpenCV addresses pixel centers.
const CENTER_TO_CORNER: Transform = [1, 0, 0.5, 0, 1, 0.5, 0, 0, 1];
const CORNER_TO_CENTER: Transform = [1, 0, -0.5, 0, 1, -0.5, 0, 0, 1];

/** A decoded RGB photo from which any region can be extracted as an upright bitmap. */
export class Photo {
  readonly size: Size;
  /** The region that covers the whole photo. */
  readonly region: Transform;
  /** Level `n` is 2ⁿ times smaller. Sampling from the nearest level avoids aliasing. */
  private readonly levels: Mat[];
  private readonly grayscaleByLevel = new Map<Mat, Mat>();

  constructor(bitmap: Bitmap) {
    this.size = { width: bitmap.width, height: bitmap.height };
    this.region = createScaling(bitmap.width, bitmap.height);
    this.levels = [createMat(bitmap)];
  }

  containsPoint({ x, y }: Point): boolean {
    return x >= 0 && y >= 0 && x < this.size.width && y < this.size.height;
  }

  extractColor(region: Transform, size: Size): Bitmap {
    return this.warpRegion(this.selectLevel(region, size), region, size);
  }

  extractGrayscale(region: Transform, size: Size): Bitmap {
    const level = this.selectLevel(region, size);
    let grayscale = this.grayscaleByLevel.get(level);
    if (!grayscale) {
      grayscale = new cv.Mat();
      this.grayscaleByLevel.set(level, grayscale);
      cv.cvtColor(level, grayscale, cv.COLOR_RGB2GRAY);
    }
    return this.warpRegion(grayscale, region, size);
  }

  releaseMemory(): void {
    [...this.levels, ...this.grayscaleByLevel.values()].forEach(mat =>
      mat.delete(),
    );
  }

  private warpRegion(source: Mat, region: Transform, size: Size): Bitmap {
    const outputToSource = [
      CORNER_TO_CENTER,
      createScaling(
        source.cols / this.size.width,
        source.rows / this.size.height,
      ),
      region,
      createScaling(1 / size.width, 1 / size.height),
      CENTER_TO_CORNER,
    ].reduce(composeTransforms);
    return runWithCleanup(track => {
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

  /** Returns the smallest level in which `region` still has at least `size` pixels. */
  private selectLevel(region: Transform, size: Size): Mat {
    const { width, height } = measureRegion(region);
    const reduction = Math.min(width / size.width, height / size.height);
    const levelIndex = Math.max(0, Math.floor(Math.log2(reduction)));
    while (this.levels.length <= levelIndex) {
      const larger = this.levels[this.levels.length - 1];
      const smaller = new cv.Mat();
      this.levels.push(smaller);
      const halfSize = new cv.Size(
        Math.ceil(larger.cols / 2),
        Math.ceil(larger.rows / 2),
      );
      cv.resize(larger, smaller, halfSize);
    }
    return this.levels[levelIndex];
  }
}
