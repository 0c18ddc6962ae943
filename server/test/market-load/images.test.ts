import { readFile } from 'node:fs/promises';
import { CatalogService } from '../../src/catalog/catalog.service';
import { decodeReference } from '../../src/recognition/vision/decode';
import { createImage } from '../support/image-fixture';
import { setUpMarketServer } from '../support/market-queries';
import { setUpReusedDirectory } from '../support/reused-directory';

const { server } = setUpMarketServer();
const { updateDirectory } = setUpReusedDirectory(server);

const START_OF_SCAN = Buffer.from([0xff, 0xda]);

async function loadImage(extension: string, bytes: Buffer) {
  const { files } = await updateDirectory({
    cards: [{ refId: 'en:tst-1' }],
    files: { [`images/en/tst-1.${extension}`]: bytes },
  });
  return files.find(file => file.name === 'images')!;
}

async function readStoredImage() {
  const [image] = await server.app.get(CatalogService).listReferenceImages();
  return readFile(image.absolutePath);
}

test('a JPEG with padding between its segments loads', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const index = jpeg.indexOf(START_OF_SCAN);
  const paddedJpeg = Buffer.concat([
    jpeg.subarray(0, index),
    Buffer.alloc(2),
    jpeg.subarray(index),
  ]);

  await loadImage('jpg', paddedJpeg);

  expect(await readStoredImage()).toEqual(paddedJpeg);
});

test.each(['jpeg', 'png', 'webp'] as const)(
  'a truncated %s image is reported',
  async format => {
    const bytes = await createImage(600, 800).toFormat(format).toBuffer();

    const report = await loadImage(format, bytes.subarray(0, -200));

    expect(report.problems[0].message).toMatch('truncated');
  },
);

test('of two formats of an image, the newer file holds', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  await loadImage('webp', await createImage().webp().toBuffer());

  await loadImage('jpg', jpeg);

  expect(await readStoredImage()).toEqual(jpeg);
});

test('an image with an EXIF orientation is indexed upright', async () => {
  const upsideDownImage = await createImage(1, 1)
    .extend({ bottom: 1, background: 'white' })
    .withMetadata({ orientation: 3 })
    .png()
    .toBuffer();

  const { data } = await decodeReference(upsideDownImage, {
    width: 1,
    height: 2,
  });

  expect(data[0]).toBe(255);
});
