import sharp from 'sharp';
import { decodePhoto } from '../../../src/recognition/vision/decode';
import {
  cropRegion,
  rotateRegionHalfTurn,
} from '../../../src/recognition/vision/geometry';
import { waitForOpenCv } from '../../../src/recognition/vision/opencv';
import { Photo } from '../../../src/recognition/vision/photo';

describe('decodePhoto', () => {
  const createImage = () =>
    sharp({
      create: { width: 40, height: 20, channels: 4, background: 'red' },
    });

  test('applies the EXIF orientation', async () => {
    const image = await createImage()
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await decodePhoto(image, 100)).toMatchObject({
      width: 20,
      height: 40,
    });
  });

  test.each([
    ['transparent', createImage().png()],
    ['grayscale', createImage().toColourspace('b-w').png()],
    ['16-bit', createImage().toColourspace('rgb16').png()],
    ['CMYK', createImage().toColourspace('cmyk').jpeg()],
  ])('gives three bytes per pixel for a %s image', async (_, image) => {
    const { data } = await decodePhoto(await image.toBuffer(), 100);
    expect(data).toHaveLength(40 * 20 * 3);
  });
});

describe('Photo', () => {
  let photo: Photo;
  beforeAll(async () => {
    await waitForOpenCv();
    const data = Uint8Array.from(
      [10, 20, 30, 40].flatMap(gray => [gray, gray, gray]),
    );
    photo = new Photo({ data, width: 2, height: 2 });
  });

  test('extracts a cropped region', () => {
    const region = cropRegion(photo.region, {
      left: 0.5,
      top: 0,
      right: 1,
      bottom: 1,
    });
    expect([
      ...photo.extractGrayscale(region, { width: 1, height: 2 }).data,
    ]).toEqual([20, 40]);
  });

  test('extracts a rotated region upright', () => {
    const region = rotateRegionHalfTurn(photo.region);
    expect([...photo.extractGrayscale(region, photo.size).data]).toEqual([
      40, 30, 20, 10,
    ]);
  });

  test('repeats the nearest pixel for a region outside the photo', () => {
    const region = cropRegion(photo.region, {
      left: 5,
      top: 5,
      right: 6,
      bottom: 6,
    });
    expect([...photo.extractGrayscale(region, photo.size).data]).toEqual([
      40, 40, 40, 40,
    ]);
  });

  test('reduces every row of a tall photo', () => {
    const rowValues = Array.from({ length: 200 }, (_, row) => row);
    const data = Uint8Array.from(
      rowValues.flatMap(value => Array(2 * 2 * 3).fill(value)),
    );
    const tallPhoto = new Photo({ data, width: 2, height: 400 });
    const reduced = tallPhoto.extractGrayscale(tallPhoto.region, {
      width: 1,
      height: 200,
    });
    expect([...reduced.data]).toEqual(rowValues);
  });

  test('averages pixels when it reduces a region', () => {
    expect([
      ...photo.extractGrayscale(photo.region, { width: 1, height: 1 }).data,
    ]).toEqual([25]);
  });
});
