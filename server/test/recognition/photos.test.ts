import sharp, { type Sharp } from 'sharp';
import { renderSampleCard } from '../../../dev/sample-market';
import { renderSamplePhoto } from '../../../dev/sample-market/photo/sample-photo';
import { SURE_CONFIDENCE } from '../../src/recognition/recognition';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { setUpTestServer } from '../support/test-server';
import { indexSampleCatalog } from './support/sample-catalog';
import { LABELS, renderSlabPhoto } from './support/slab-photos';

const server = setUpTestServer({ environment: { SCAN_WORKER_COUNT: '1' } });
beforeAll(() =>
  indexSampleCatalog(server, [
    'fw01-003',
    'fw01-006',
    'fw03-020',
    'fw01-010',
    'fw01-015',
    'fw01-023',
  ]),
);

function recognizeImage(image: Buffer) {
  return server.app.get(RecognitionService).recognizeImage(image);
}

async function findSureRefId(image: Buffer) {
  const { candidates } = await recognizeImage(image);
  return candidates.find(({ confidence }) => confidence >= SURE_CONFIDENCE)
    ?.refId;
}

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
}

describe('cards', () => {
  test.each(['en', 'de', 'fr', 'it', 'es'])(
    'a card is recognized in the language %s',
    async language => {
      const refId = `${language}:fw01-010`;
      expect(await findSureRefId(await renderSamplePhoto(refId))).toBe(refId);
    },
  );

  test.each<[string, (photo: Sharp) => Sharp]>([
    ['rotated by 90°', photo => photo.rotate(90)],
    ['rotated by 180°', photo => photo.rotate(180)],
    ['rotated by 270°', photo => photo.rotate(270)],
    ['stretched', photo => photo.resize(1280, 960, { fit: 'fill' })],
    ['small and off center', photo => photo.extend({ left: 1800, top: 2400 })],
  ])('a card is recognized when %s', async (_, distortPhoto) => {
    const photo = sharp(await renderSamplePhoto('de:fw01-023'));
    expect(await findSureRefId(await distortPhoto(photo).toBuffer())).toBe(
      'de:fw01-023',
    );
  });

  test.each(['en:fw01-006', 'en:fw03-020'])(
    '%s is told from the other printing of its artwork',
    async refId => {
      expect(await findSureRefId(await renderSamplePhoto(refId))).toBe(refId);
    },
  );

  test('a reprint whose number is out of the frame is not sure', async () => {
    const image = await sharp(await renderSampleCard('en:fw03-020', 630))
      .extract({ left: 0, top: 0, width: 630, height: 780 })
      .toBuffer();
    const [first, second] = (await recognizeImage(image)).candidates;
    expect([first.refId, second.refId].sort()).toEqual([
      'en:fw01-006',
      'en:fw03-020',
    ]);
    expect(first.confidence).toBeLessThan(SURE_CONFIDENCE);
  });

  test.each([0, 90, 180, 270])(
    'a card with no reference image is recognized at %d°',
    async angle => {
      const photo = sharp(await renderSamplePhoto('fr:fw02-014'));
      expect(await findSureRefId(await photo.rotate(angle).toBuffer())).toBe(
        'fr:fw02-014',
      );
    },
  );

  test('a photo of two cards gives one of them', async () => {
    const refIds = ['en:fw01-003', 'de:fw01-015'];
    const cards = await Promise.all(
      refIds.map(refId => renderSampleCard(refId, 630)),
    );
    const image = await sharp(cards, { join: { across: 2, shim: 40 } })
      .jpeg()
      .toBuffer();
    expect(refIds).toContain(await findSureRefId(image));
  });

  test.each([
    [1200, 1600],
    [1, 1],
    [8000, 2],
  ])(
    'a blank image of %d × %d pixels has no candidates',
    async (width, height) => {
      expect(
        await recognizeImage(await createBlankImage(width, height)),
      ).toEqual({ candidates: [], slab: null });
    },
  );
});

describe('slabs', () => {
  test.each([
    ['psa', { grader: 'PSA', grade: 8 }],
    ['bgs', { grader: 'BGS', grade: 9.5 }],
    ['blueCgc', { grader: 'CGC', grade: 8.5 }],
    ['currentCgc', { grader: 'CGC', grade: 10 }],
    ['tag', null],
    ['unbranded', null],
  ] as const)(
    'the %s label gives the slab %j',
    async (labelName, expectedSlab) => {
      const { candidates, slab } = await recognizeImage(
        await renderSlabPhoto(LABELS[labelName]),
      );
      expect(candidates[0].refId).toBe('en:fw01-003');
      expect(slab).toEqual(expectedSlab);
    },
  );

  test('the label of a card with no reference image is read', async () => {
    const { slab } = await recognizeImage(
      await renderSamplePhoto('en:fw02-014', 10),
    );
    expect(slab).toEqual({ grader: 'PSA', grade: 10 });
  });
});

describe('capacity', () => {
  test('there is none while each worker has two scans', async () => {
    const service = server.app.get(RecognitionService);
    const image = await renderSamplePhoto('en:fw01-003');
    const scans = Array.from(
      { length: 2 * server.settings.SCAN_WORKER_COUNT },
      () => recognizeImage(image),
    );
    expect(service.hasIdleCapacity()).toBe(false);
    await Promise.all(scans);
    expect(service.hasIdleCapacity()).toBe(true);
  });

  test('an undecodable image fails its own scan only', async () => {
    await expect(recognizeImage(Buffer.from('not an image'))).rejects.toThrow(
      'unsupported image format',
    );
    expect(await findSureRefId(await renderSamplePhoto('en:fw01-003'))).toBe(
      'en:fw01-003',
    );
  });
});
