import { getErrorMessage } from '../../common/error-message';
import { extractReferenceFeatures } from '../artwork/feature-extraction';
import type { Features } from '../artwork/features';
import {
  quantizeDescriptors,
  type VocabularyTree,
} from '../artwork/vocabulary-tree';
import { waitForOpenCv } from '../vision/opencv';

export async function extractImage(filePath: string): Promise<Features> {
  await waitForOpenCv();
  return extractReferenceFeatures(filePath).catch(error => {
    throw new Error(
      `Cannot index image ${filePath}: ${getErrorMessage(error)}`,
    );
  });
}

export function quantizeBatch(task: {
  tree: VocabularyTree;
  descriptors: Int32Array;
}): Int32Array {
  return quantizeDescriptors(task.tree, task.descriptors);
}
