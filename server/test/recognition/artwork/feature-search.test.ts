import { getUniformValue } from '../../../../dev/sample-market/random';
import {
  type ArtworkIndex,
  buildArtworkIndex,
  getImageFeatures,
} from '../../../src/recognition/artwork/artwork-index';
import { searchFeatures } from '../../../src/recognition/artwork/feature-search';
import {
  DESCRIPTOR_LENGTH,
  type Features,
  packKeypoint,
  unpackKeypoint,
} from '../../../src/recognition/artwork/features';
import { NearestList } from '../../../src/recognition/artwork/nearest-list';
import {
  mayLieOnCard,
  voteOnPose,
} from '../../../src/recognition/artwork/pose-voting';
import {
  countWords,
  quantizeDescriptors,
} from '../../../src/recognition/artwork/vocabulary-tree';

const FEATURE_COUNT = 200;
const BEAM_WIDTHS = [4, 9, 12];

function createFeatures(seed: number): Features {
  return {
    keypoints: Int32Array.from({ length: FEATURE_COUNT }, (_, index) => index),
    descriptors: Int32Array.from(
      { length: FEATURE_COUNT * DESCRIPTOR_LENGTH },
      (_, index) => getUniformValue(seed, index) * 2 ** 32,
    ),
  };
}

function buildIndex(imageCount: number) {
  const entries = Array.from({ length: imageCount }, (_, seed) => ({
    image: { refId: `en:tst-${seed}`, path: `${seed}.png` },
    features: createFeatures(seed),
  }));
  return buildArtworkIndex(entries, quantizeDescriptors);
}

test('a keypoint at the largest coordinates survives packing', () => {
  const keypoint = { x: 2047, y: 2046, angle: Math.PI, octave: 7 };
  expect(unpackKeypoint(packKeypoint(keypoint))).toEqual(keypoint);
});

test('NearestList keeps the descriptors that differ in the fewest bits', () => {
  const descriptors = Int32Array.from(
    [-1, 0b111, 0, 1].flatMap(bits => Array(DESCRIPTOR_LENGTH).fill(bits)),
  );
  const nearest = new NearestList(3);
  nearest.startSearch(descriptors, 2);
  nearest.scanRange(descriptors, 0, 4);
  expect([...nearest.indexes]).toEqual([2, 3, 1]);
  expect([...nearest.distances]).toEqual([0, 8, 24]);
});

describe('the artwork index', () => {
  let index: ArtworkIndex;
  beforeAll(async () => {
    index = await buildIndex(60);
  });

  test('finds an image from features with an eighth of their bits flipped', () => {
    const query = createFeatures(17);
    query.descriptors = query.descriptors.map(bits => bits ^ 0x01010101);
    const [best] = searchFeatures(index, query, BEAM_WIDTHS);
    expect(best.imageIndex).toBe(17);
    expect(best.matches.length).toBeGreaterThan(FEATURE_COUNT / 2);
  });

  test('finds nothing for unrelated features', () => {
    expect(searchFeatures(index, createFeatures(1000), BEAM_WIDTHS)).toEqual(
      [],
    );
  });

  test("returns an image's features in their original order", () => {
    const { descriptors, keypoints } = getImageFeatures(index, 42);
    expect([...descriptors]).toEqual([...createFeatures(42).descriptors]);
    expect([...keypoints]).toEqual([...createFeatures(42).keypoints]);
  });

  test('has more words for more images', async () => {
    expect(countWords((await buildIndex(2)).tree)).toBe(8);
    expect(countWords(index.tree)).toBe(216);
  });

  test('can be searched when it has no image', async () => {
    expect(
      searchFeatures(await buildIndex(0), createFeatures(1), BEAM_WIDTHS),
    ).toEqual([]);
  });
});

describe('voteOnPose', () => {
  /** The card is turned by a quarter in the query. */
  function createMatch(x: number, y: number) {
    return {
      reference: { x, y, angle: 0, octave: 0 },
      query: { x: 400 - y, y: x, angle: Math.PI / 2, octave: 0 },
      weight: 10,
    };
  }
  const matches = [
    createMatch(40, 80),
    createMatch(200, 90),
    createMatch(120, 300),
  ];

  test('drops a match whose position contradicts the others', () => {
    const misplacedMatch = {
      ...createMatch(50, 100),
      query: createMatch(240, 340).query,
    };
    expect(voteOnPose([misplacedMatch, ...matches]).matches).toEqual(matches);
  });

  test('counts one corner once', () => {
    expect(voteOnPose([...matches, createMatch(41, 81)]).score).toBe(
      voteOnPose(matches).score,
    );
  });

  test('scores the matches inside the illustration separately', () => {
    expect(voteOnPose(matches).artworkScore).toBe(
      voteOnPose(matches.slice(0, 2)).score,
    );
  });

  test('prefers three weak matches that agree to one of their total weight', () => {
    expect(voteOnPose(matches).score).toBeGreaterThan(
      voteOnPose([{ ...matches[0], weight: 30 }]).score,
    );
  });

  test.each([
    ['the far corner', true, createMatch(250, 350)],
    ['a point beyond it', false, createMatch(350, 450)],
  ])('mayLieOnCard of %s is %s', (_, expected, { query }) => {
    expect(mayLieOnCard(query, matches[0])).toBe(expected);
  });
});
