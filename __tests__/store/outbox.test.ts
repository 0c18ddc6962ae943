import { type AppStore, createStore } from '../../src/store/createStore';
import { selectOutboxEntries, writeQueued } from '../../src/store/outboxSlice';
import {
  flushOutbox,
  retryVaultWrite,
  SUBMIT_TIMEOUT_MS,
  submitVaultWrite,
  undoVaultWrite,
} from '../../src/store/outboxThunks';
import { signOut } from '../../src/store/sessionThunks';
import { selectUnsentCount } from '../../src/store/unsentWork';
import type { ItemLabel, VaultWrite } from '../../src/types/vault';
import { createMemoryServices } from '../support/memoryServices';
import {
  API_URL,
  createErrorResponse,
  mockServer,
  NO_RESPONSE,
} from '../support/mockServer';

const SUCCESS = { status: 204 };
const REFUSAL = createErrorResponse(403, 'plan_limit');

jest.useFakeTimers();

function createWrite(
  itemId: string,
  type: 'delete' | 'restore' = 'delete',
): VaultWrite {
  return { type, itemId, label: {} as ItemLabel };
}

/** Advances the timers past the client's own retries, and returns the result of `task`. */
async function settleTask<Result>(task: Promise<Result>) {
  const [result] = await Promise.all([
    task,
    jest.advanceTimersByTimeAsync(SUBMIT_TIMEOUT_MS),
  ]);
  return result;
}

async function setUpStore(queuedItemIds: string[] = []) {
  const getResponse = jest.fn().mockReturnValue(SUCCESS);
  const requests = mockServer(getResponse);
  const services = createMemoryServices(API_URL);
  const store = await createStore(services);
  const keys = queuedItemIds.map(
    itemId => store.dispatch(writeQueued(createWrite(itemId))).payload.key,
  );
  const getUrls = () => requests.map(request => request.url);
  return { store, services, keys, requests, getResponse, getUrls };
}

function runFlush(store: AppStore) {
  return settleTask(store.dispatch(flushOutbox()));
}

function submitWrite(store: AppStore) {
  return settleTask(store.dispatch(submitVaultWrite(createWrite('new'))));
}

function getEntries(store: AppStore) {
  return selectOutboxEntries(store.getState());
}

describe('a submitted write', () => {
  test('leaves the outbox when the server accepts it', async () => {
    const { store } = await setUpStore();

    expect(await submitWrite(store)).toMatchObject({ isSent: true });
    expect(getEntries(store)).toEqual([]);
  });

  test('returns a prompt refusal to its form', async () => {
    const { store, getResponse } = await setUpStore();
    getResponse.mockReturnValue(REFUSAL);

    await expect(submitWrite(store)).rejects.toEqual(REFUSAL.data);
    expect(getEntries(store)).toEqual([]);
  });

  test.each([
    ['no response', NO_RESPONSE],
    ['a 503', createErrorResponse(503, 'server_error')],
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ['an expired session', createErrorResponse(401, 'unauthorized')],
  ])('stays pending after %s', async (_name, response) => {
    const { store, getResponse } = await setUpStore();
    getResponse.mockReturnValue(response);

    expect(await submitWrite(store)).toMatchObject({ isSent: false });
    expect(getEntries(store)).toMatchObject([{ refusal: null }]);
  });

  test('keeps a refusal that arrives after its form has closed', async () => {
    const { store, getResponse } = await setUpStore();
    getResponse.mockReturnValue(
      new Promise(resolve =>
        setTimeout(() => resolve(REFUSAL), SUBMIT_TIMEOUT_MS + 1),
      ),
    );
    await submitWrite(store);

    await jest.advanceTimersByTimeAsync(1);

    expect(getEntries(store)).toMatchObject([{ refusal: REFUSAL.data }]);
  });

  test('is sent after the writes that were queued before it', async () => {
    const { store, getUrls } = await setUpStore(['a']);

    await submitWrite(store);

    expect(getUrls()).toEqual(['/vault/items/a', '/vault/items/new']);
  });
});

test('a write keeps its Idempotency-Key across retries and a restart', async () => {
  const { store, services, keys, requests, getResponse } = await setUpStore([
    'a',
  ]);
  getResponse.mockReturnValue(NO_RESPONSE);
  await runFlush(store);
  getResponse.mockReturnValue(SUCCESS);

  await runFlush(await createStore(services));

  expect(requests.map(request => request.headers['Idempotency-Key'])).toEqual(
    Array(4).fill(keys[0]),
  );
});

test('an unanswered write blocks the writes after it', async () => {
  const { store, getResponse, getUrls } = await setUpStore(['a', 'b']);
  getResponse.mockReturnValue(NO_RESPONSE);

  await runFlush(store);

  expect(new Set(getUrls())).toEqual(new Set(['/vault/items/a']));
});

test('a refused write does not block the writes after it', async () => {
  const { store, keys, getResponse } = await setUpStore(['a', 'b']);
  getResponse.mockReturnValueOnce(REFUSAL);

  await runFlush(store);

  expect(getEntries(store)).toMatchObject([{ key: keys[0] }]);
});

test('a refused write is not sent again automatically', async () => {
  const { store, requests, getResponse } = await setUpStore(['a']);
  getResponse.mockReturnValueOnce(REFUSAL);
  await runFlush(store);

  await runFlush(store);

  expect(requests).toHaveLength(1);
});

test('a retry that is refused again stays in the outbox', async () => {
  const { store, keys, getResponse } = await setUpStore(['a']);
  getResponse.mockReturnValue(REFUSAL);
  await runFlush(store);

  await expect(store.dispatch(retryVaultWrite(keys[0]))).rejects.toEqual(
    REFUSAL.data,
  );
  expect(getEntries(store)).toHaveLength(1);
});

test('parallel flushes send each write once', async () => {
  const { store, getUrls } = await setUpStore(['a', 'b']);

  await Promise.all([runFlush(store), store.dispatch(flushOutbox())]);

  expect(getUrls()).toEqual(['/vault/items/a', '/vault/items/b']);
});

test('undo cancels a write that was never sent', async () => {
  const { store, keys } = await setUpStore(['a']);

  await store.dispatch(undoVaultWrite(keys[0], createWrite('a', 'restore')));

  expect(getEntries(store)).toEqual([]);
});

test('undo queues the inverse of a write that the server may have', async () => {
  const { store, keys, getResponse } = await setUpStore(['a']);
  getResponse.mockReturnValue(NO_RESPONSE);
  await runFlush(store);

  await store.dispatch(undoVaultWrite(keys[0], createWrite('a', 'restore')));

  expect(getEntries(store).map(entry => entry.write.type)).toEqual([
    'delete',
    'restore',
  ]);
});

test('queued writes count as unsent work', async () => {
  const { store } = await setUpStore(['a', 'b']);

  expect(selectUnsentCount(store.getState())).toBe(2);
});

test('signing out removes the outbox from the device', async () => {
  const { store, services } = await setUpStore(['a']);

  await store.dispatch(signOut());

  expect(getEntries(await createStore(services))).toEqual([]);
});
