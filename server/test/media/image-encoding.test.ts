import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { reencodeImage } from '../../src/media/image-encoding';
import { createImage } from '../support/image-fixture';

const readResult = async (image: Buffer, maxSidePixels = 100) =>
  sharp(await reencodeImage(image, maxSidePixels)).metadata();

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'] as const)(
  'converts %s to JPEG',
  async format => {
    const image = await createImage().toFormat(format).toBuffer();
    expect(await readResult(image)).toMatchObject({
      format: 'jpeg',
      width: 60,
      height: 40,
    });
  },
);

test('scales the longer side down to maxSidePixels', async () => {
  const image = await createImage(400, 200).jpeg().toBuffer();
  expect(await readResult(image)).toMatchObject({ width: 100, height: 50 });
});

test('applies the EXIF orientation', async () => {
  const image = await createImage()
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await readResult(image)).toMatchObject({ width: 40, height: 60 });
});

test('removes the GPS position and all other metadata', async () => {
  const image = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const { exif, icc, xmp } = await readResult(image);
  expect([exif, icc, xmp]).toEqual([undefined, undefined, undefined]);
});

test.each([
  ['text', 'name,set\nEmberfox,TST'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s as unsupported', async (_, content) => {
  await expect(reencodeImage(Buffer.from(content), 100)).rejects.toMatchObject({
    statusCode: 415,
    code: 'image_unsupported',
  });
});

test.each(['jpeg', 'png', 'webp'] as const)(
  'refuses a truncated %s as damaged',
  async format => {
    const image = await sharp(randomBytes(200 * 200 * 3), {
      raw: { width: 200, height: 200, channels: 3 },
    })
      .toFormat(format)
      .toBuffer();
    await expect(
      reencodeImage(image.subarray(0, image.length * 0.8), 100),
    ).rejects.toMatchObject({ statusCode: 400, code: 'image_damaged' });
  },
);

test('accepts an image of exactly 50,000,000 pixels', async () => {
  const image = await createImage(10_000, 5000).jpeg().toBuffer();
  expect(await readResult(image)).toMatchObject({ width: 100, height: 50 });
});

test('refuses an image of just over 50,000,000 pixels', async () => {
  const image = await createImage(10_001, 5000).jpeg().toBuffer();
  await expect(reencodeImage(image, 100)).rejects.toMatchObject({
    statusCode: 413,
    code: 'image_too_large',
  });
});
