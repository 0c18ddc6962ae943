import {
  createRecordTable,
  createSharedArray,
  type RecordTable,
  sortByKey,
} from '../shared-arrays';
import {
  copyDescriptor,
  DESCRIPTOR_LENGTH,
  type Features,
  selectFeatures,
} from './features';
import { trainVocabularyTree } from './vocabulary-training';
import { countWords, type VocabularyTree } from './vocabulary-tree';

export interface ReferenceImage {
  /** The printing that the image shows. */
  refId: string;
  /** Relative to the media directory. */
  path: string;
}

/**
 * An inverted file: the features of all reference images, sorted by visual word. Those of word
 * `w` occupy `wordOffsets[w]` to `wordOffsets[w + 1]`. The records are the ReferenceImages.
 */
export type ArtworkIndex = RecordTable & {
  tree: VocabularyTree;
  wordOffsets: Int32Array;
  descriptors: Int32Array;
  keypoints: Int32Array;
  imageIndexes: Int32Array;
  /** The positions of image `i`'s features, from `imageOffsets[i]` to `imageOffsets[i + 1]`. */
  positions: Int32Array;
  imageOffsets: Int32Array;
};

type Quantizer = (
  tree: VocabularyTree,
  descriptors: Int32Array,
) => Int32Array | Promise<Int32Array>;

/** Trains a new vocabulary on every build, so the result does not depend on the load order. */
export async function buildArtworkIndex(
  entries: { image: ReferenceImage; features: Features }[],
  quantizeDescriptors: Quantizer,
): Promise<ArtworkIndex> {
  const imageOffsets = createSharedArray(entries.length + 1);
  entries.forEach(({ features }, index) => {
    imageOffsets[index + 1] = imageOffsets[index] + features.keypoints.length;
  });
  const featureCount = imageOffsets[entries.length];
  const descriptors = createSharedArray(featureCount * DESCRIPTOR_LENGTH);
  entries.forEach(({ features }, imageIndex) =>
    descriptors.set(
      features.descriptors,
      imageOffsets[imageIndex] * DESCRIPTOR_LENGTH,
    ),
  );
  const tree = trainVocabularyTree(descriptors);
  const words = await quantizeDescriptors(tree, descriptors);

  // `descriptors` is now overwritten in word order.
  const { offsets, positions } = sortByKey(words, countWords(tree));
  const keypoints = createSharedArray(featureCount);
  const imageIndexes = createSharedArray(featureCount);
  entries.forEach(({ features }, imageIndex) => {
    features.keypoints.forEach((keypoint, index) => {
      const position = positions[imageOffsets[imageIndex] + index];
      copyDescriptor(features.descriptors, index, descriptors, position);
      keypoints[position] = keypoint;
      imageIndexes[position] = imageIndex;
    });
  });
  return {
    ...createRecordTable(entries.map(({ image }) => image)),
    tree,
    wordOffsets: offsets,
    descriptors,
    keypoints,
    imageIndexes,
    positions,
    imageOffsets,
  };
}

export function getImageFeatures(
  index: ArtworkIndex,
  imageIndex: number,
): Features {
  const positions = index.positions.subarray(
    index.imageOffsets[imageIndex],
    index.imageOffsets[imageIndex + 1],
  );
  return selectFeatures(index, positions);
}
