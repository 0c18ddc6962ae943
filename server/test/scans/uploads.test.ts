import { createImage } from '../support/image-fixture';
import {
  getRemainingScans,
  postScan,
  setUpScanServer,
  spyOnRecognition,
  consumeScans,
} from './scan-fixture';

const server = setUpScanServer();

async function createTruncatedImage(format: 'jpeg' | 'png') {
  const image = await createImage(1200, 1600).toFormat(format).toBuffer();
  return image.subarray(0, Math.floor(image.length * 0.8));
}

describe('an unusable file', () => {
  test.each([
    ['text', async () => Buffer.from('name,number'), 415, 'image_unsupported'],
    ['an empty file', async () => Buffer.alloc(0), 400, 'file_empty'],
    [
      'a truncated JPEG',
      () => createTruncatedImage('jpeg'),
      400,
      'image_damaged',
    ],
    [
      'a truncated PNG',
      () => createTruncatedImage('png'),
      400,
      'image_damaged',
    ],
    [
      '13 MB',
      async () => Buffer.alloc(13 * 1024 * 1024),
      413,
      'file_too_large',
    ],
    [
      '56 megapixels',
      () => createImage(8000, 7000).jpeg().toBuffer(),
      413,
      'image_too_large',
    ],
  ])(
    '%s is refused before recognition',
    async (_name, createFile, statusCode, code) => {
      const { body } = await postScan(await server.createUser(), {
        image: await createFile(),
      });

      expect(body).toMatchObject({ statusCode, code });
      expect(spyOnRecognition(server)).not.toHaveBeenCalled();
    },
  );
});

describe('Idempotency-Key', () => {
  test('parallel requests with one key make one scan, counted once', async () => {
    const user = await server.createUser();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postScan(user, { key: 'frame-1' })),
    );

    expect(responses.map(({ body }) => body)).toEqual(
      Array(5).fill(responses[0].body),
    );
    expect(await getRemainingScans(user)).toBe(19);
  });

  test("the day's last scan can be repeated at the limit", async () => {
    const user = await server.createUser();
    await consumeScans(user, 19);
    const { body: scan } = await postScan(user, { key: 'frame-1' });

    const { body } = await postScan(user, { key: 'frame-1' });

    expect(body).toMatchObject({ id: scan.id, status: 'matched' });
  });

  test('a key that is reused for another image is refused', async () => {
    const user = await server.createUser();
    await postScan(user, { key: 'frame-1' });
    const image = await createImage(80, 60).jpeg().toBuffer();

    const { status } = await postScan(user, { key: 'frame-1', image });

    expect(status).toBe(422);
  });

  test('two users with the same key get separate scans', async () => {
    const first = await postScan(await server.createUser(), { key: 'frame-1' });
    const second = await postScan(await server.createUser(), {
      key: 'frame-1',
    });

    expect(second.status).toBe(200);
    expect(second.body.id).not.toBe(first.body.id);
  });
});
