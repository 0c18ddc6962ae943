import path from 'node:path';
import { splitIntoBatches } from '../../common/collections';
import {
  type ArtworkIndex,
  buildArtworkIndex,
  type ReferenceImage,
} from '../artwork/artwork-index';
import { DESCRIPTOR_LENGTH, type Features } from '../artwork/features';
import type { VocabularyTree } from '../artwork/vocabulary-tree';
import type { WorkerPool } from '../worker-pool';
import { loadStoredFeatures, writeFeatureBatch } from './feature-store';
import { getIndexPaths } from './index-paths';
import type * as IndexWorker from './index.worker';

const IMAGES_PER_BATCH = 200;
const DESCRIPTORS_PER_BATCH = 250_000;

export type ProgressListener = (doneCount: number, totalCount: number) => void;

async function quantizeInParallel(
  pool: WorkerPool<typeof IndexWorker>,
  tree: VocabularyTree,
  descriptors: Int32Array,
): Promise<Int32Array> {
  const words = new Int32Array(descriptors.length / DESCRIPTOR_LENGTH);
  const batchCount = Math.ceil(words.length / DESCRIPTORS_PER_BATCH);
  await Promise.all(
    Array.from({ length: batchCount }, async (_, batchIndex) => {
      const start = batchIndex * DESCRIPTORS_PER_BATCH;
      const batch = descriptors.subarray(
        start * DESCRIPTOR_LENGTH,
        (start + DESCRIPTORS_PER_BATCH) * DESCRIPTOR_LENGTH,
      );
      words.set(
        await pool.runTask('quantizeBatch', { tree, descriptors: batch }),
        start,
      );
    }),
  );
  return words;
}

/** Builds the index of `images` on a pool of `index.worker` threads. Stored features are reused. */
export async function indexArtwork(
  pool: WorkerPool<typeof IndexWorker>,
  mediaDirectory: string,
  images: ReferenceImage[],
  onProgress?: ProgressListener,
): Promise<{ index: ArtworkIndex; extractedCount: number }> {
  const { featureDirectory } = getIndexPaths(mediaDirectory);
  const imagePaths = new Set(images.map(image => image.path));
  const featuresByPath = await loadStoredFeatures(featureDirectory, imagePaths);
  const missingPaths = [...imagePaths].filter(
    imagePath => !featuresByPath.has(imagePath),
  );

  const extractImage = async (
    imagePath: string,
  ): Promise<[string, Features]> => [
    imagePath,
    await pool.runTask('extractImage', path.join(mediaDirectory, imagePath)),
  ];
  let extractedCount = 0;
  for (const batchPaths of splitIntoBatches(missingPaths, IMAGES_PER_BATCH)) {
    const entries = await Promise.all(batchPaths.map(extractImage));
    await writeFeatureBatch(featureDirectory, new Map(entries));
    entries.forEach(entry => featuresByPath.set(...entry));
    extractedCount += entries.length;
    onProgress?.(extractedCount, missingPaths.length);
  }

  const index = await buildArtworkIndex(
    images.map(image => ({ image, features: featuresByPath.get(image.path)! })),
    (tree, descriptors) => quantizeInParallel(pool, tree, descriptors),
  );
  return { index, extractedCount };
}
