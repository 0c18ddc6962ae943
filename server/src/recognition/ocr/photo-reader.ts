import { sharpenBitmap } from '../vision/bitmap';
import {
  composeTransforms,
  createScaling,
  cropRegion,
  getRegionCenter,
  measureRegion,
  type Point,
  type Size,
  type Transform,
} from '../vision/geometry';
import type { Photo } from '../vision/photo';
import type { OcrEngine } from './ocr-engine';
import type { TextLine } from './text-line';

const DETECTION_STRIDE = 32;
const MAX_DETECTION_SIDE = 2048;
const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;

export interface TextBox {
  /** The line's region in the photo. */
  region: Transform;
  /** Width over height. */
  aspectRatio: number;
  /** As a share of the searched region's height. */
  height: number;
  /** In the unit coordinates of the searched region. */
  center: Point;
}

function roundToStride(length: number): number {
  const strideCount = Math.round(
    Math.min(length, MAX_DETECTION_SIDE) / DETECTION_STRIDE,
  );
  return Math.max(1, strideCount) * DETECTION_STRIDE;
}

/** Finds and reads text lines in any region of one photo. */
export class PhotoReader {
  constructor(
    private readonly engine: OcrEngine,
    readonly photo: Photo,
  ) {}

  /** Detects the lines in `region`, which is resampled to about `size` pixels. */
  async detectBoxes(
    region: Transform,
    size: Size,
    isSharpened = false,
  ): Promise<TextBox[]> {
    const width = roundToStride(size.width);
    const height = roundToStride(size.height);
    const pixels = this.photo.extractColor(region, { width, height });
    const bitmap = isSharpened ? sharpenBitmap(pixels) : pixels;
    return (await this.engine.detectLines(bitmap)).map(pixelBox => {
      const unitBox = composeTransforms(
        createScaling(1 / width, 1 / height),
        pixelBox,
      );
      const boxSize = measureRegion(
        composeTransforms(createScaling(size.width, size.height), unitBox),
      );
      return {
        region: composeTransforms(region, unitBox),
        aspectRatio: boxSize.width / boxSize.height,
        height: boxSize.height / size.height,
        center: getRegionCenter(unitBox),
      };
    });
  }

  /** Reading time grows with length, so a line is cut off at `maxAspectRatio`. */
  readBox(
    box: Pick<TextBox, 'region' | 'aspectRatio'>,
    maxAspectRatio: number,
  ): Promise<TextLine> {
    const aspectRatio = Math.min(box.aspectRatio, maxAspectRatio);
    const right = aspectRatio / box.aspectRatio;
    const width = Math.round(LINE_HEIGHT * aspectRatio);
    return this.engine.readLine(
      this.photo.extractColor(
        cropRegion(box.region, { left: 0, top: 0, right, bottom: 1 }),
        { width: Math.max(MIN_LINE_WIDTH, width), height: LINE_HEIGHT },
      ),
    );
  }
}
