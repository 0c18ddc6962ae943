import {
  cropRegion,
  measureRegion,
  type Size,
  type Transform,
} from '../vision/geometry';

const MIN_VIEW_SIDE = 64;
/** Packed keypoints have 11 bits per coordinate. */
const MAX_VIEW_SIDE = 2047;

/** A region of the photo, and the resolution at which it is searched for artwork. */
export interface View {
  region: Transform;
  size: Size;
  featureCount: number;
  octaveCount: number;
}

export interface ViewOptions {
  pixelCount: number;
  featureCount: number;
  octaveCount: number;
  /** Multiplies the aspect ratio. */
  stretch?: number;
}

/** Finds a card that spans a third of the region's width or more. */
export const STANDARD_VIEW: ViewOptions = {
  pixelCount: 300_000,
  featureCount: 1000,
  octaveCount: 5,
};

/** Finds a card that is small in the region. */
export const FINE_VIEW: ViewOptions = {
  pixelCount: 900_000,
  featureCount: 2000,
  octaveCount: 4,
};

/** Find a card that is steeply tilted, or in a photo resized to another aspect ratio. */
export const STRETCHED_VIEWS: ViewOptions[] = [1 / 1.5, 1.5].map(stretch => ({
  ...STANDARD_VIEW,
  stretch,
}));

export function createView(
  region: Transform,
  { pixelCount, stretch = 1, ...options }: ViewOptions,
): View {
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
    region: cropRegion(cardRegion, bounds),
    size: { width: 256, height: 215 },
    featureCount: 400,
    octaveCount: 4,
  };
}
