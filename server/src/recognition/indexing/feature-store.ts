import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { DESCRIPTOR_LENGTH, type Features } from '../artwork/features';
import {
  countRecords,
  createRecordTable,
  readRecord,
  type RecordTable,
} from '../shared-arrays';
import { readArrayFile, writeArrayFile } from './array-file';

/** By image path. Images are named by their content, so an entry never goes stale. */
export type FeaturesByPath = Map<string, Features>;

type BatchRecord = [imagePath: string, featureCount: number];

function concatenateArrays(arrays: Int32Array[]): Int32Array {
  const result = new Int32Array(
    arrays.reduce((length, array) => length + array.length, 0),
  );
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

/** Stores a batch in a file of its own, so that an interrupted load keeps its finished batches. */
export function writeFeatureBatch(
  directory: string,
  batch: FeaturesByPath,
): Promise<void> {
  const records = Array.from(
    batch,
    ([imagePath, { keypoints }]): BatchRecord => [imagePath, keypoints.length],
  );
  const features = [...batch.values()];
  const batchId = randomUUID();
  return writeArrayFile(path.join(directory, `${batchId}.bin`), batchId, {
    ...createRecordTable(records),
    keypoints: concatenateArrays(features.map(entry => entry.keypoints)),
    descriptors: concatenateArrays(features.map(entry => entry.descriptors)),
  });
}

async function readFeatureBatch(filePath: string): Promise<FeaturesByPath> {
  const file = await readArrayFile<RecordTable & Features>(filePath);
  const batch: FeaturesByPath = new Map();
  let start = 0;
  for (let index = 0; file && index < countRecords(file); index++) {
    const [imagePath, featureCount] = readRecord<BatchRecord>(file, index);
    const end = start + featureCount;
    batch.set(imagePath, {
      keypoints: file.keypoints.subarray(start, end),
      descriptors: file.descriptors.subarray(
        start * DESCRIPTOR_LENGTH,
        end * DESCRIPTOR_LENGTH,
      ),
    });
    start = end;
  }
  return batch;
}

/** Reads the stored features of `imagePaths`, and deletes the batches that hold none of them. */
export async function loadStoredFeatures(
  directory: string,
  imagePaths: Set<string>,
): Promise<FeaturesByPath> {
  const featuresByPath: FeaturesByPath = new Map();
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    const batch = fileName.endsWith('.bin')
      ? await readFeatureBatch(filePath)
      : [];
    const usedEntries = [...batch].filter(([imagePath]) =>
      imagePaths.has(imagePath),
    );
    usedEntries.forEach(entry => featuresByPath.set(...entry));
    if (usedEntries.length === 0) {
      await rm(filePath);
    }
  }
  return featuresByPath;
}
