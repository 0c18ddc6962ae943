import type { Recognition } from '../../src/recognition/recognition';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { createImage } from '../support/image-fixture';
import { loadMarket } from '../support/market-fixture';
import {
  setUpTestServer,
  TEST_TODAY,
  type TestServer,
  type TestUser,
} from '../support/test-server';

export const CARD = 'en:tst-1';
export const UNPRICED_CARD = 'en:tst-2';

export function createRecognition(
  confidence = 0.9,
  slab: Recognition['slab'] = null,
): Recognition {
  return { candidates: [{ refId: CARD, confidence }], slab };
}

export async function postScan(
  user: TestUser,
  { image, key }: { image?: Buffer; key?: string } = {},
) {
  const file = image ?? (await createImage(60, 80).jpeg().toBuffer());
  return user.api
    .post('/scans')
    .set(key ? { 'Idempotency-Key': key } : {})
    .attach('image', file, 'frame.jpg');
}

export async function getScan(user: TestUser, id: string) {
  return (await user.api.get(`/scans/${id}`).expect(200)).body;
}

export async function getRemainingScans(user: TestUser) {
  return (await user.api.get('/me')).body.remainingScans;
}

export async function consumeScans(user: TestUser, scanCount: number) {
  for (let index = 0; index < scanCount; index++) {
    await postScan(user);
  }
}

export function spyOnRecognition(server: TestServer) {
  return jest.spyOn(server.app.get(RecognitionService), 'recognizeImage');
}

export function setWorkersBusy(server: TestServer, areBusy: boolean) {
  jest
    .spyOn(server.app.get(RecognitionService), 'hasIdleCapacity')
    .mockReturnValue(!areBusy);
}

/** A server whose recogniser is idle and matches CARD, until a test says otherwise. */
export function setUpScanServer(
  options?: Parameters<typeof setUpTestServer>[0],
) {
  const server = setUpTestServer(options);
  beforeAll(() =>
    loadMarket(server, {
      cards: [
        { refId: CARD, name: 'Emberfox', finishes: ['normal', 'reverse'] },
        { refId: 'de:tst-1', name: 'Glutfuchs' },
        { refId: UNPRICED_CARD, name: 'Tidepup' },
      ],
      sealed: [{ productId: 900, name: 'Test Booster Box' }],
      prices: [
        { refId: CARD, trend: { [TEST_TODAY]: 10 } },
        { refId: CARD, finish: 'reverse', trend: { [TEST_TODAY]: 14 } },
        { refId: CARD, tier: 'PSA_10', trend: { [TEST_TODAY]: 80 } },
        { refId: 'de:tst-1', isLanguageOnly: true, trend: { [TEST_TODAY]: 7 } },
      ],
    }),
  );
  beforeEach(() => {
    spyOnRecognition(server).mockReset().mockResolvedValue(createRecognition());
    setWorkersBusy(server, false);
  });
  return server;
}
