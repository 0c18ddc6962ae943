import sharp from 'sharp';
import { renderSampleCard } from '../../../../dev/sample-market';
import {
  alignToReference,
  isPlausibleCardRegion,
} from '../../../src/recognition/artwork/alignment';
import {
  COMPARISON_SIZE,
  extractDetail,
} from '../../../src/recognition/artwork/pixel-comparison';
import {
  decodePhoto,
  decodeReference,
} from '../../../src/recognition/vision/decode';
import {
  createRotatedRegion,
  createScaling,
  getRegionCorners,
} from '../../../src/recognition/vision/geometry';
import { waitForOpenCv } from '../../../src/recognition/vision/opencv';
import { Photo } from '../../../src/recognition/vision/photo';

// The card spans (100, 100) to (415, 540) in the photo.
const ROUGH_REGION = createRotatedRegion(
  { x: 262, y: 315 },
  { width: 325, height: 430 },
  0.02,
);

let photo: Photo;
beforeAll(async () => {
  await waitForOpenCv();
  const dimImage = await sharp(await renderSampleCard('en:fw01-003', 315))
    .extend(100)
    .linear(0.4, 20)
    .toBuffer();
  photo = new Photo(await decodePhoto(dimImage, 1000));
});

async function alignToCard(refId: string) {
  const pixels = await decodeReference(
    await renderSampleCard(refId, 160),
    COMPARISON_SIZE,
  );
  return alignToReference(photo, ROUGH_REGION, extractDetail(pixels));
}

test('alignment moves a rough region onto the card', async () => {
  const { x, y } = getRegionCorners(
    (await alignToCard('en:fw01-003')).region,
  )[2];
  expect(Math.hypot(x - 415, y - 540)).toBeLessThan(2);
});

test('the same artwork correlates strongly in dim light', async () => {
  expect((await alignToCard('en:fw01-003')).similarity.artwork).toBeGreaterThan(
    0.85,
  );
});

test('other artwork correlates weakly', async () => {
  expect((await alignToCard('en:fw01-015')).similarity.artwork).toBeLessThan(
    0.35,
  );
});

test.each([
  ['an upright card', true, createScaling(315, 440)],
  ['a mirrored card', false, createScaling(-315, 440)],
  ['a very narrow card', false, createScaling(100, 440)],
  ['a card 20 pixels wide', false, createScaling(20, 28)],
])('isPlausibleCardRegion of %s is %s', (_, isPlausible, region) => {
  expect(isPlausibleCardRegion(region)).toBe(isPlausible);
});
