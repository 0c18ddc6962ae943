import { createSharedArray } from '../shared-arrays';
import { copyDescriptor, DESCRIPTOR_LENGTH } from './features';
import { NearestList } from './nearest-list';
import {
  countNodes,
  getFirstChild,
  TREE_DEPTH,
  type VocabularyTree,
} from './vocabulary-tree';

const FEATURES_PER_WORD = 70;
const SAMPLES_PER_WORD = 8;
const SAMPLES_PER_CENTER = 80;
const ITERATION_COUNT = 3;
const MIN_BRANCH_COUNT = 2;

/** Returns at most `sampleCount` evenly spaced indexes below `totalCount`. */
function sampleIndexes(totalCount: number, sampleCount: number): number[] {
  const length = Math.min(totalCount, sampleCount);
  return Array.from({ length }, (_, index) =>
    Math.floor((index * totalCount) / length),
  );
}

/** Partitions `members`, which are indexes of `descriptors`, by their nearest center. */
function assignToCenters(
  descriptors: Int32Array,
  members: number[],
  centers: Int32Array,
): number[][] {
  const centerCount = centers.length / DESCRIPTOR_LENGTH;
  const clusters = Array.from({ length: centerCount }, (): number[] => []);
  const nearest = new NearestList(1);
  for (const member of members) {
    nearest.startSearch(descriptors, member);
    nearest.scanRange(centers, 0, centerCount);
    clusters[nearest.indexes[0]].push(member);
  }
  return clusters;
}

/** Returns the descriptor in which each bit has the value that most members have. */
function getMajorityDescriptor(
  descriptors: Int32Array,
  members: number[],
): Int32Array {
  return new Int32Array(DESCRIPTOR_LENGTH).map((_, offset) => {
    let majorityBits = 0;
    for (let bit = 0; bit < 32; bit++) {
      let setCount = 0;
      for (let index = 0; index < members.length; index++) {
        const bits = descriptors[members[index] * DESCRIPTOR_LENGTH + offset];
        setCount += (bits >>> bit) & 1;
      }
      majorityBits |= Number(setCount * 2 > members.length) << bit;
    }
    return majorityBits;
  });
}

/** K-majority clustering (k-means for bit strings). Writes the result to `centers`. */
function fitCenters(
  descriptors: Int32Array,
  members: number[],
  centers: Int32Array,
): void {
  const centerCount = centers.length / DESCRIPTOR_LENGTH;
  sampleIndexes(members.length, centerCount).forEach((index, center) =>
    copyDescriptor(descriptors, members[index], centers, center),
  );
  const samples = sampleIndexes(
    members.length,
    centerCount * SAMPLES_PER_CENTER,
  ).map(index => members[index]);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const clusters = assignToCenters(descriptors, samples, centers);
    clusters.forEach((cluster, center) => {
      // Two members have no majority where they differ.
      if (cluster.length > 2) {
        const majority = getMajorityDescriptor(descriptors, cluster);
        copyDescriptor(majority, 0, centers, center);
      }
    });
  }
}

/** Trains a tree whose word count is proportional to the number of descriptors. */
export function trainVocabularyTree(descriptors: Int32Array): VocabularyTree {
  const featureCount = descriptors.length / DESCRIPTOR_LENGTH;
  const branchCount = Math.max(
    MIN_BRANCH_COUNT,
    Math.round((featureCount / FEATURES_PER_WORD) ** (1 / TREE_DEPTH)),
  );
  const tree = createSharedArray(
    countNodes(branchCount, TREE_DEPTH) * DESCRIPTOR_LENGTH,
  );

  function splitNode(node: number, members: number[], depth: number): void {
    const firstChild = getFirstChild(node, branchCount);
    const centers = tree.subarray(
      firstChild * DESCRIPTOR_LENGTH,
      (firstChild + branchCount) * DESCRIPTOR_LENGTH,
    );
    fitCenters(descriptors, members, centers);
    if (depth + 1 < TREE_DEPTH) {
      assignToCenters(descriptors, members, centers).forEach((cluster, index) =>
        splitNode(firstChild + index, cluster, depth + 1),
      );
    }
  }

  const sampleCount = branchCount ** TREE_DEPTH * SAMPLES_PER_WORD;
  splitNode(0, sampleIndexes(featureCount, sampleCount), 0);
  return tree;
}
