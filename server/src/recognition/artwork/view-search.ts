import { readRecord } from '../shared-arrays';
import {
  composeTransforms,
  createScaling,
  type Transform,
} from '../vision/geometry';
import {
  type Bitmap,
  copyToBitmap,
  createMat,
  cv,
  runWithCleanup,
} from '../vision/opencv';
import type { Photo } from '../vision/photo';
import { fitTransform } from '../vision/transform-fitting';
import { isPlausibleCardRegion } from './alignment';
import {
  type ArtworkIndex,
  getImageFeatures,
  type ReferenceImage,
} from './artwork-index';
import { extractFeatures } from './feature-extraction';
import { matchFeaturesDirectly, searchFeatures } from './feature-search';
import {
  type Features,
  REFERENCE_SIZE,
  selectFeatures,
  unpackKeypoint,
} from './features';
import { mayLieOnCard, type PoseVote, voteOnPose } from './pose-voting';
import type { View } from './views';

const CORNER_THRESHOLD = 18;
const MIN_AGREEING_MATCH_COUNT = 10;
const FIT_TOLERANCE = 5;

/** A reference image that may be in the view. */
export interface Hypothesis extends PoseVote {
  image: ReferenceImage;
  features: Features;
}

/** Foil sparkle and sensor noise would give corners that no reference image has. */
function removeNoise(bitmap: Bitmap): Bitmap {
  return runWithCleanup(track => {
    const image = track(createMat(bitmap));
    cv.GaussianBlur(image, image, new cv.Size(3, 3), 0);
    return copyToBitmap(image);
  });
}

/** The features of one view of a photo, and the searches that use them. */
export class ViewSearch {
  private readonly features: Features;

  constructor(
    photo: Photo,
    private readonly view: View,
  ) {
    const pixels = photo.extractGrayscale(view.region, view.size);
    this.features = extractFeatures(removeNoise(pixels), {
      featureCount: view.featureCount,
      octaveCount: view.octaveCount,
      cornerThreshold: CORNER_THRESHOLD,
      gridRowWeights: view.gridWeights,
      gridColumnWeights: view.gridWeights,
    });
  }

  /** Returns the most likely reference images, best first. Artwork votes count twice. */
  listHypotheses(index: ArtworkIndex): Hypothesis[] {
    const sumScores = (vote: PoseVote): number =>
      vote.score + vote.artworkScore;
    return searchFeatures(index, this.features, this.view.beamWidths)
      .map(({ imageIndex, matches }) => ({
        imageIndex,
        ...voteOnPose(matches),
      }))
      .sort((first, second) => sumScores(second) - sumScores(first))
      .slice(0, this.view.hypothesisCount)
      .map(({ imageIndex, ...vote }) => ({
        ...vote,
        image: readRecord<ReferenceImage>(index, imageIndex),
        features: getImageFeatures(index, imageIndex),
      }));
  }

  /** Returns the approximate region of a reference image in the photo, or null. */
  locateReference(reference: Features): Transform | null {
    return this.fitRegion(this.features, reference);
  }

  /** Like `locateReference`, but ignores the clutter far from the hypothesis's matches. */
  locateHypothesis({ features, matches }: Hypothesis): Transform | null {
    const { keypoints } = this.features;
    const nearbyIndexes = Int32Array.from(keypoints.keys()).filter(index =>
      mayLieOnCard(unpackKeypoint(keypoints[index]), matches[0]),
    );
    return this.fitRegion(
      selectFeatures(this.features, nearbyIndexes),
      features,
    );
  }

  private fitRegion(query: Features, reference: Features): Transform | null {
    const { matches } = voteOnPose(matchFeaturesDirectly(query, reference));
    if (matches.length < MIN_AGREEING_MATCH_COUNT) {
      return null;
    }
    const referenceToView = fitTransform(
      matches.map(match => ({ source: match.reference, target: match.query })),
      FIT_TOLERANCE,
    );
    if (!referenceToView) {
      return null;
    }
    const region = [
      this.view.region,
      createScaling(1 / this.view.size.width, 1 / this.view.size.height),
      referenceToView,
      createScaling(REFERENCE_SIZE.width, REFERENCE_SIZE.height),
    ].reduce(composeTransforms);
    return isPlausibleCardRegion(region) ? region : null;
  }
}
