import { summarizeStack } from '../../src/domain/scanStack';
import { createStore } from '../../src/store/createStore';
import { cardChosen, entriesAdded } from '../../src/store/scanStackSlice';
import {
  repriceStack,
  selectHasStalePrices,
} from '../../src/store/stackPriceThunks';
import { vaultApi } from '../../src/store/vaultApi';
import { createMemoryServices } from '../support/memoryServices';
import {
  API_URL,
  createErrorResponse,
  mockServer,
  NO_RESPONSE,
} from '../support/mockServer';
import { createCard, createEntry } from '../support/scanFixtures';

const PRICE_DATE = '2026-08-22';
const LATENCY_MS = 100;

jest.useFakeTimers();

const respondWithNewPrice = params => ({
  status: 200,
  data: createCard({ ...params, valueEur: '12.00' }),
});

/** An entry whose card cost €10 on the previous market day. */
function createStaleEntry(id, refId = 'en:tst-1') {
  const card = createCard({ refId });
  return { ...createEntry(card, [card]), id, priceDate: '2026-08-21' };
}

async function startRepricing(entries, respond = respondWithNewPrice) {
  const requests = mockServer(async ({ url, params }) => {
    if (url === '/vault/summary') {
      return { status: 200, data: { priceDate: PRICE_DATE } };
    }
    await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
    return respond(params);
  });
  const store = await createStore(createMemoryServices(API_URL));
  await store.dispatch(vaultApi.endpoints.getVaultSummary.initiate());
  requests.length = 0;
  store.dispatch(entriesAdded(entries));
  void store.dispatch(repriceStack());
  await jest.advanceTimersByTimeAsync(0);
  const getEntries = () => store.getState().scanStack.entries;
  return {
    store,
    requests,
    getEntries,
    getTotal: () => summarizeStack(getEntries()).total?.valueEur,
  };
}

async function runRepricing(entries, respond?) {
  const app = await startRepricing(entries, respond);
  await jest.advanceTimersByTimeAsync(60_000);
  return app;
}

test('a stack from an earlier market day takes the current prices', async () => {
  const { getTotal } = await runRepricing([
    createStaleEntry('a'),
    createStaleEntry('b', 'en:tst-2'),
  ]);

  expect(getTotal()).toBe('24.00');
});

test('a stack that release 1.0.0 stored takes the current prices', async () => {
  const { getTotal } = await runRepricing([
    { ...createEntry(createCard()), id: 'a' },
  ]);

  expect(getTotal()).toBe('12.00');
});

test('the candidates of an unmatched scan take the current prices', async () => {
  const { getEntries } = await runRepricing([
    { ...createStaleEntry('a'), card: null },
  ]);

  expect(getEntries()[0]).toMatchObject({
    card: null,
    candidates: [{ price: { valueEur: '12.00' } }],
  });
});

test('a stack of the newest market day sends no request', async () => {
  const { requests } = await runRepricing([
    { ...createStaleEntry('a'), priceDate: PRICE_DATE },
  ]);

  expect(requests).toHaveLength(0);
});

test('duplicates share one request', async () => {
  const { requests } = await runRepricing([
    createStaleEntry('a'),
    createStaleEntry('b'),
  ]);

  expect(requests).toHaveLength(1);
});

test('a full stack is requested one entry at a time', async () => {
  const entries = Array.from({ length: 200 }, (_, index) =>
    createStaleEntry(`entry-${index}`, `en:tst-${index}`),
  );

  const { requests, getTotal } = await startRepricing(entries);
  expect(requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(200 * LATENCY_MS);
  expect(getTotal()).toBe('2400.00');
});

test('a correction during the request is kept', async () => {
  const { store, getTotal } = await startRepricing([createStaleEntry('a')]);

  store.dispatch(
    cardChosen({
      entryId: 'a',
      card: createCard({ tier: 'PSA_10', valueEur: '80.00' }),
    }),
  );
  await jest.advanceTimersByTimeAsync(LATENCY_MS);

  expect(getTotal()).toBe('80.00');
});

test('without the server, the prices stay and count as stale', async () => {
  const { store, getTotal } = await runRepricing(
    [createStaleEntry('a')],
    () => NO_RESPONSE,
  );

  expect(getTotal()).toBe('10.00');
  expect(selectHasStalePrices(store.getState())).toBe(true);
});

test('a card that has left the catalog loses its price', async () => {
  const { getEntries } = await runRepricing([createStaleEntry('a')], () =>
    createErrorResponse(404, 'not_found'),
  );

  expect(getEntries()[0].card).toMatchObject({
    refId: 'en:tst-1',
    price: null,
  });
});
