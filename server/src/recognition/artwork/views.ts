import {
  cropRegion,
  measureRegion,
  type Size,
  type Transform,
} from '../vision/geometry';

const MIN_VIEW_SIDE = 64;
/** Packed keypoints have 11 bits per coordinate. */
const MAX_VIEW_SIDE = 2047;

interface SearchEffort {
  featureCount: number;
  octaveCount: number;
  /** The share of features per grid row and column. People aim the middle at the card. */
  gridWeights: number[];
  /** How many branches are followed on each level of the vocabulary tree. */
  beamWidths: number[];
  /** How many of the best-voted images are examined. */
  hypothesisCount: number;
}

/** A region of the photo, and the resolution at which it is searched for artwork. */
export interface View extends SearchEffort {
  region: Transform;
  size: Size;
}

export interface ViewOptions extends SearchEffort {
  pixelCount: number;
  /** The share of the region that is left out on each side. */
  margin: number;
  /** Multiplies the aspect ratio. */
  stretch: number;
}

/** Finds a card that spans about 40% of the region's width or more. */
export const STANDARD_VIEW: ViewOptions = {
  pixelCount: 260_000,
  margin: 0.03,
  stretch: 1,
  featureCount: 800,
  octaveCount: 6,
  gridWeights: [1, 2, 3, 3, 2, 1],
  beamWidths: [4, 9, 12],
  hypothesisCount: 8,
};

/** Finds a smaller card, or one with much glare, in the middle of the region. */
export const CENTER_VIEW: ViewOptions = {
  ...STANDARD_VIEW,
  margin: 0.18,
  featureCount: 1100,
  octaveCount: 5,
  beamWidths: [6, 16, 24],
  hypothesisCount: 16,
};

/** Finds a card that lies above or below the middle of the region. */
export const TEXT_SURROUNDINGS_VIEW: ViewOptions = {
  ...CENTER_VIEW,
  margin: 0,
  gridWeights: [1, 1, 1, 1, 1, 1],
};

/** Finds a small card anywhere in the region. */
export const FINE_VIEW: ViewOptions = {
  ...CENTER_VIEW,
  pixelCount: 1_400_000,
  margin: 0.03,
  featureCount: 4000,
  octaveCount: 4,
  gridWeights: [1, 2, 2, 2, 2, 2, 2, 2, 2, 1],
  beamWidths: STANDARD_VIEW.beamWidths,
};

/** Find a card that is steeply tilted, or in a photo resized to another aspect ratio. */
export const STRETCHED_VIEWS: ViewOptions[] = [1 / 1.5, 1.5].map(stretch => ({
  ...STANDARD_VIEW,
  margin: 0.12,
  featureCount: 1100,
  stretch,
}));

export function createView(
  outerRegion: Transform,
  { pixelCount, margin, stretch, ...options }: ViewOptions,
): View {
  const region = cropRegion(outerRegion, {
    left: margin,
    top: margin,
    right: 1 - margin,
    bottom: 1 - margin,
  });
  const size = measureRegion(region);
  const aspectRatio = (size.width / size.height) * stretch;
  const [width, height] = [aspectRatio, 1 / aspectRatio].map(ratio => {
    const side = Math.round(Math.sqrt(pixelCount * ratio));
    return Math.min(MAX_VIEW_SIDE, Math.max(MIN_VIEW_SIDE, side));
  });
  return { region, size: { width, height }, ...options };
}

/** Returns a view of a located card's artwork, upright and at the scale of the index. */
export function createCardView(cardRegion: Transform): View {
  const bounds = { left: 0, top: 0, right: 1, bottom: 0.6 };
  return {
    ...CENTER_VIEW,
    region: cropRegion(cardRegion, bounds),
    size: { width: 256, height: 215 },
    featureCount: 300,
    octaveCount: 4,
    hypothesisCount: 3,
  };
}
