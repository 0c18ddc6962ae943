import fc from 'fast-check';
import { ApiError } from '../../src/common/api-error';
import { reencodeImage } from '../../src/media/image-encoding';
import { indexSampleCatalog } from '../recognition/support/sample-catalog';
import { createImage } from '../support/image-fixture';
import { tryLoadMarket } from '../support/market-fixture';
import { setUpTestServer } from '../support/test-server';
import { corruptBytes } from './support/invalid-values';
import {
  getRunParameters,
  PROPERTY_TIMEOUT_MS,
} from './support/run-parameters';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const server = setUpTestServer({ environment: { SCAN_WORKER_COUNT: '1' } });

beforeAll(() => indexSampleCatalog(server, ['fw01-003']));

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'] as const)(
  'a corrupt %s upload is decoded or refused with an ApiError',
  async format => {
    const image = await createImage().toFormat(format).toBuffer();

    await fc.assert(
      fc.asyncProperty(corruptBytes(image), content =>
        reencodeImage(content, 64).then(
          Buffer.isBuffer,
          error => error instanceof ApiError,
        ),
      ),
      getRunParameters(50),
    );
  },
);

test('a blank photo of any dimensions is unmatched', async () => {
  const { api } = await server.createUser();
  const sideLength = fc.constantFrom(1, 2, 7, 33, 600, 5000);

  await fc.assert(
    fc.asyncProperty(sideLength, sideLength, async (width, height) => {
      const photo = await createImage(width, height).jpeg().toBuffer();
      const { body } = await api
        .post('/scans')
        .attach('image', photo, 'frame.jpg');
      expect(body.status).toBe('unmatched');
    }),
    getRunParameters(10),
  );
});

test.each(['jpg', 'png', 'webp'] as const)(
  'a load accounts for each corrupt %s catalog image',
  async format => {
    const image = await createImage(63, 88).toFormat(format).toBuffer();
    const contents = fc.sample(corruptBytes(image), getRunParameters(20));

    const report = await tryLoadMarket(server, {
      cards: contents.map((_, index) => ({ refId: `en:${format}-${index}` })),
      files: Object.fromEntries(
        contents.map((content, index) => [
          `images/en/${format}-${index}.${format}`,
          content,
        ]),
      ),
    });

    expect(report.files.at(-1)).toMatchObject({ rowCount: contents.length });
  },
);
