import { decodeReference } from '../vision/decode';
import type { Point, Size } from '../vision/geometry';
import {
  type Bitmap,
  createMat,
  cv,
  type Mat,
  runWithCleanup,
} from '../vision/opencv';
import {
  type Features,
  OCTAVE_SCALE,
  packKeypoint,
  REFERENCE_SIZE,
} from './features';

const CONTRAST_CLIP_LIMIT = 2;
const CONTRAST_TILE_COUNT = 4;
const EDGE_MARGIN = 16;
/** More corners are detected than kept, so that low-contrast cells get their share. */
const OVERSAMPLING_FACTOR = 4;

export interface ExtractionOptions {
  featureCount: number;
  octaveCount: number;
  /** The least contrast of a corner, in gray levels. */
  cornerThreshold: number;
  /** Features are spread over a grid. A cell's share is its row weight times its column weight. */
  gridRowWeights: number[];
  gridColumnWeights: number[];
}

/** The top half of a card holds the artwork, which is the same in every language. */
const REFERENCE_OPTIONS: ExtractionOptions = {
  featureCount: 360,
  octaveCount: 5,
  cornerThreshold: 12,
  gridRowWeights: [2, 4, 4, 1.5, 1, 1],
  gridColumnWeights: [1, 1, 1, 1],
};

type CornerVector = InstanceType<typeof cv.KeyPointVector>;

interface Corner {
  pt: Point;
  octave: number;
  response: number;
}

/** The package's typings omit these methods. */
interface Orb {
  setFastThreshold(threshold: number): void;
  detect(image: Mat, corners: CornerVector): void;
  compute(image: Mat, corners: CornerVector, descriptors: Mat): void;
  delete(): void;
}

/** Keeps the strongest corners of each grid cell and octave, so that text cannot take them all. */
function selectSpreadCorners(
  corners: Corner[],
  { width, height }: Size,
  { featureCount, gridRowWeights, gridColumnWeights }: ExtractionOptions,
): Corner[] {
  const countsByCell = new Map<number, number>();
  return corners
    .sort((first, second) => second.response - first.response)
    .map(corner => {
      const row = Math.floor((corner.pt.y / height) * gridRowWeights.length);
      const column = Math.floor(
        (corner.pt.x / width) * gridColumnWeights.length,
      );
      const cell =
        (corner.octave * gridRowWeights.length + row) *
          gridColumnWeights.length +
        column;
      const rankInCell = (countsByCell.get(cell) ?? 0) + 1;
      countsByCell.set(cell, rankInCell);
      const cellWeight =
        (gridRowWeights[row] * gridColumnWeights[column]) /
        OCTAVE_SCALE ** corner.octave;
      return { corner, order: rankInCell / cellWeight };
    })
    .sort((first, second) => first.order - second.order)
    .slice(0, featureCount)
    .map(({ corner }) => corner);
}

/** Equalizes the local contrast of a grayscale bitmap and extracts its ORB features. */
export function extractFeatures(
  bitmap: Bitmap,
  options: ExtractionOptions,
): Features {
  return runWithCleanup(track => {
    const image = track(createMat(bitmap));
    const tiles = new cv.Size(CONTRAST_TILE_COUNT, CONTRAST_TILE_COUNT);
    track(new cv.CLAHE(CONTRAST_CLIP_LIMIT, tiles)).apply(image, image);

    const orb = track(
      new cv.ORB(
        options.featureCount * OVERSAMPLING_FACTOR,
        OCTAVE_SCALE,
        options.octaveCount,
        EDGE_MARGIN,
      ) as unknown as Orb,
    );
    orb.setFastThreshold(options.cornerThreshold);
    const detected = track(new cv.KeyPointVector());
    orb.detect(image, detected);
    const corners = Array.from({ length: detected.size() }, (_, index) =>
      detected.get(index),
    );

    const selected = track(new cv.KeyPointVector());
    for (const corner of selectSpreadCorners(corners, bitmap, options)) {
      selected.push_back(corner);
    }
    const descriptors = track(new cv.Mat());
    // compute() reorders `selected`, so the keypoints are read back afterwards.
    orb.compute(image, selected, descriptors);
    return {
      descriptors: new Int32Array(descriptors.data.slice().buffer),
      keypoints: Int32Array.from({ length: selected.size() }, (_, index) => {
        const { pt, angle, octave } = selected.get(index);
        const radians = (angle * Math.PI) / 180;
        return packKeypoint({ x: pt.x, y: pt.y, angle: radians, octave });
      }),
    };
  });
}

export async function extractReferenceFeatures(
  filePath: string,
): Promise<Features> {
  const bitmap = await decodeReference(filePath, REFERENCE_SIZE);
  return extractFeatures(bitmap, REFERENCE_OPTIONS);
}
