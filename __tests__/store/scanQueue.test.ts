import type { Files } from '../../src/services/Files';
import { api } from '../../src/store/api';
import { createStore } from '../../src/store/createStore';
import { selectOutboxCount } from '../../src/store/outboxSlice';
import { flushScanQueue } from '../../src/store/scanQueueThunks';
import { scanRetried } from '../../src/store/scanStackSlice';
import {
  addStackToVault,
  queueFrame,
  removeStackEntries,
} from '../../src/store/scanStackThunks';
import { selectUnsentCount } from '../../src/store/unsentWork';
import { createMemoryServices } from '../support/memoryServices';
import {
  API_URL,
  createErrorResponse,
  mockServer,
  NO_RESPONSE,
} from '../support/mockServer';
import { createScan } from '../support/scanFixtures';

const FRAME = {
  uri: 'file:///frame.jpg',
  name: 'frame.jpg',
  mimeType: 'image/jpeg',
};
const TODAY = '2026-08-22';
const MATCHED = { status: 200, data: createScan() };
const QUEUED = {
  status: 202,
  data: createScan({ status: 'queued', candidates: [] }),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runRetries = () => jest.advanceTimersByTimeAsync(10_000);

/** The server gives `responses` in order, and then repeats the last one. */
async function startApp(...responses: Array<{ status: number }>) {
  const requests = mockServer(() =>
    responses.length > 1 ? responses.shift()! : responses[0],
  );
  const services = createMemoryServices(API_URL);
  services.files = { appendToForm: async () => undefined } as unknown as Files;
  const store = await createStore(services);
  return {
    store,
    services,
    requests,
    getStack: () => store.getState().scanStack,
    async captureFrame() {
      await store.dispatch(queueFrame(FRAME));
      await runRetries();
    },
  };
}

describe('the frame queue', () => {
  test('sends nothing while offline', async () => {
    const { store, requests, captureFrame } = await startApp(MATCHED);
    store.dispatch(api.internalActions.onOffline());

    await captureFrame();

    expect(requests).toEqual([]);
    expect(selectUnsentCount(store.getState())).toBe(1);
  });

  test('resends a frame after a restart under the same key', async () => {
    const { services, requests, captureFrame } = await startApp(NO_RESPONSE);
    await captureFrame();
    const laterRequests = mockServer(() => MATCHED);
    const restartedStore = await createStore(services);

    await restartedStore.dispatch(flushScanQueue());

    expect(laterRequests[0].headers['Idempotency-Key']).toBe(
      requests[0].headers['Idempotency-Key'],
    );
  });

  test('polls after a 202 until the scan is finished', async () => {
    const { requests, captureFrame, getStack } = await startApp(
      QUEUED,
      QUEUED,
      MATCHED,
    );

    await captureFrame();

    expect(requests.map(({ url }) => url)).toEqual([
      '/scans',
      '/scans/scan-1',
      '/scans/scan-1',
    ]);
    expect(getStack().entries[0].card?.refId).toBe('en:tst-1');
  });

  test.each([
    ['a 403', createErrorResponse(403, 'plan_limit'), 'limit'],
    [
      'a withheld result',
      { status: 202, data: { ...QUEUED.data, isOverLimit: true } },
      'limit',
    ],
    ['a 429', createErrorResponse(429, 'rate_limited'), 'connection'],
    ['a 500', createErrorResponse(500, 'server_error'), 'connection'],
  ])(
    'keeps the frame and pauses after %s',
    async (_name, response, pauseReason) => {
      const { captureFrame, getStack } = await startApp(response);

      await captureFrame();

      expect(getStack()).toMatchObject({
        pauseReason,
        entries: [{ status: 'pending' }],
      });
    },
  );

  test('continues after a refused frame', async () => {
    const { captureFrame, getStack } = await startApp(
      createErrorResponse(400, 'image_damaged'),
      MATCHED,
    );

    await captureFrame();
    await captureFrame();

    expect(getStack().entries).toMatchObject([
      { status: 'failed', refusal: { code: 'image_damaged' } },
      { status: 'matched' },
    ]);
  });

  test('retries a failed scan under a new key', async () => {
    const failedResponse = {
      status: 200,
      data: createScan({ status: 'failed', candidates: [] }),
    };
    const { store, requests, captureFrame, getStack } = await startApp(
      failedResponse,
      MATCHED,
    );
    await captureFrame();

    store.dispatch(scanRetried(getStack().entries[0].id));
    await store.dispatch(flushScanQueue());

    expect(requests[1].headers['Idempotency-Key']).not.toBe(
      requests[0].headers['Idempotency-Key'],
    );
  });

  test('deletes the frame of a removed entry', async () => {
    const { store, services, captureFrame, getStack } = await startApp(MATCHED);
    await captureFrame();
    const [{ id }] = getStack().entries;

    await store.dispatch(removeStackEntries([id]));

    expect(await services.imageStore.load(id)).toBeNull();
  });
});

describe('adding the stack', () => {
  test('leaves unsure scans in it', async () => {
    const unsureResponse = {
      status: 200,
      data: createScan({ status: 'unmatched' }),
    };
    const { store, captureFrame, getStack } = await startApp(
      MATCHED,
      unsureResponse,
      { status: 201 },
    );
    await captureFrame();
    await captureFrame();

    await store.dispatch(addStackToVault(TODAY));

    expect(getStack().entries).toMatchObject([{ status: 'unmatched' }]);
  });

  test('keeps its cards if the vault is full', async () => {
    const { store, captureFrame, getStack } = await startApp(
      MATCHED,
      createErrorResponse(403, 'plan_limit'),
    );
    await captureFrame();

    await expect(store.dispatch(addStackToVault(TODAY))).rejects.toMatchObject({
      code: 'plan_limit',
    });

    expect(getStack().entries).toHaveLength(1);
  });

  test('a restart during the request finds the cards only in the outbox', async () => {
    const { store, services, captureFrame } = await startApp(
      MATCHED,
      NO_RESPONSE,
    );
    await captureFrame();

    void store.dispatch(addStackToVault(TODAY));
    const state = (await createStore(services)).getState();

    expect(state.scanStack.entries).toEqual([]);
    expect(selectOutboxCount(state)).toBe(1);
  });
});
