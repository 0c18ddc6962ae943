import { createStore } from '../../src/store/createStore';
import {
  DEFAULT_LIST_QUERY,
  selectListedItem,
  vaultApi,
} from '../../src/store/vaultApi';
import { createMemoryServices } from '../support/memoryServices';
import { API_URL, mockServer } from '../support/mockServer';

const { listVaultItems } = vaultApi.endpoints;

jest.useFakeTimers();

/** Each page has one item, whose id is the page's index. */
async function loadPages(pageCount: number) {
  mockServer(({ params }) => {
    const pageIndex = Number(params.cursor ?? 0);
    const items = [{ id: String(pageIndex) }];
    return { status: 200, data: { items, nextCursor: String(pageIndex + 1) } };
  });
  const store = await createStore(createMemoryServices(API_URL));
  await store.dispatch(listVaultItems.initiate(DEFAULT_LIST_QUERY));
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
    await store.dispatch(
      listVaultItems.initiate(DEFAULT_LIST_QUERY, { direction: 'forward' }),
    );
  }
  return store;
}

test('scrolling keeps every loaded page', async () => {
  const store = await loadPages(40);

  expect(selectListedItem(store.getState(), '39')).toEqual({ id: '39' });
});

test('a refetch after a long scroll keeps every loaded page', async () => {
  const store = await loadPages(40);

  store.dispatch(vaultApi.util.invalidateTags(['Vault']));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectListedItem(store.getState(), '39')).toEqual({ id: '39' });
});

test('newer searches do not displace the default list from the stored cache', async () => {
  const note = 'x'.repeat(250_000);
  mockServer(({ params }) => ({
    status: 200,
    data: { items: [{ id: params.q ?? 'default', note }], nextCursor: null },
  }));
  const services = createMemoryServices(API_URL);
  const store = await createStore(services);
  for (const q of [undefined, 'a', 'b']) {
    await store.dispatch(listVaultItems.initiate({ ...DEFAULT_LIST_QUERY, q }));
    await jest.advanceTimersByTimeAsync(1000);
  }

  const restartedStore = await createStore(services);

  expect(selectListedItem(restartedStore.getState(), 'default')?.id).toBe(
    'default',
  );
});

test('an unrelated slow request does not delay the refetch after a write', async () => {
  const requests = mockServer(({ url }) =>
    url === '/vault/items'
      ? { status: 200, data: { items: [], nextCursor: null } }
      : new Promise(() => undefined),
  );
  const store = await createStore(createMemoryServices(API_URL));
  await store.dispatch(listVaultItems.initiate(DEFAULT_LIST_QUERY));
  void store.dispatch(vaultApi.endpoints.getVaultSets.initiate());

  store.dispatch(vaultApi.util.invalidateTags(['Vault']));
  await jest.advanceTimersByTimeAsync(1000);

  expect(requests.filter(({ url }) => url === '/vault/items')).toHaveLength(2);
});
