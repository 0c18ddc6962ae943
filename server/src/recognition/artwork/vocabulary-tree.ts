import { DESCRIPTOR_LENGTH } from './features';
import { NearestList } from './nearest-list';

export const TREE_DEPTH = 3;

/**
 * Clusters of similar descriptors, nested three levels deep. A leaf is a "visual word". The
 * array holds one center descriptor per node in breadth-first order, from the root at 0.
 */
export type VocabularyTree = Int32Array;

export function countNodes(branchCount: number, depth: number): number {
  return (branchCount ** (depth + 1) - 1) / (branchCount - 1);
}

export function getFirstChild(node: number, branchCount: number): number {
  return node * branchCount + 1;
}

function getBranchCount(tree: VocabularyTree): number {
  return Math.floor((tree.length / DESCRIPTOR_LENGTH) ** (1 / TREE_DEPTH));
}

export function countWords(tree: VocabularyTree): number {
  return getBranchCount(tree) ** TREE_DEPTH;
}

/**
 * Returns a function that finds the words nearest to a descriptor. It follows the
 * `beamWidths[level]` nearest nodes of each level, and reuses its result array.
 */
export function createWordFinder(
  tree: VocabularyTree,
  beamWidths: number[],
): (descriptors: Int32Array, index: number) => Int32Array {
  const branchCount = getBranchCount(tree);
  const firstLeaf = countNodes(branchCount, TREE_DEPTH - 1);
  const root = { indexes: Int32Array.of(0), length: 1 };
  const beams = beamWidths.map(width => new NearestList(width));
  const words = new Int32Array(
    Math.min(beamWidths[TREE_DEPTH - 1], countWords(tree)),
  );

  return (descriptors, index) => {
    let parents = root;
    for (const beam of beams) {
      beam.startSearch(descriptors, index);
      for (let rank = 0; rank < parents.length; rank++) {
        const firstChild = getFirstChild(parents.indexes[rank], branchCount);
        beam.scanRange(tree, firstChild, firstChild + branchCount);
      }
      parents = beam;
    }
    for (let rank = 0; rank < words.length; rank++) {
      words[rank] = parents.indexes[rank] - firstLeaf;
    }
    return words;
  };
}

/** Returns the nearest word of each descriptor. */
export function quantizeDescriptors(
  tree: VocabularyTree,
  descriptors: Int32Array,
): Int32Array {
  const findWords = createWordFinder(tree, [1, 1, 1]);
  return new Int32Array(descriptors.length / DESCRIPTOR_LENGTH).map(
    (_, index) => findWords(descriptors, index)[0],
  );
}
