import { createStore } from '../../src/store/createStore';
import { flushOutbox, submitVaultWrite } from '../../src/store/outboxThunks';
import { signOut } from '../../src/store/sessionThunks';
import { vaultApi } from '../../src/store/vaultApi';
import { copyInvalidated } from '../../src/store/vaultCopySlice';
import {
  listStoredChunkKeys,
  loadItems,
} from '../../src/store/vaultCopyStorage';
import {
  LIFETIME_PER_PAGE_MS,
  refreshVaultCopy,
  RETRY_DELAY_MS,
} from '../../src/store/vaultCopyThunks';
import { createMemoryServices } from '../support/memoryServices';
import { API_URL } from '../support/mockServer';
import { createVaultItem, mockVault } from '../support/mockVault';

const ITEM_ID = 'item0x';
const ITEM_URL = `/vault/items/${ITEM_ID}`;

jest.useFakeTimers();

const runRequests = () => jest.advanceTimersByTimeAsync(10_000);
const waitOneSecond = () => new Promise(resolve => setTimeout(resolve, 1000));

async function startApp(itemCount: number) {
  const vault = mockVault(itemCount);
  const services = createMemoryServices(API_URL);
  const store = await createStore(services);

  async function startRefresh() {
    await store.dispatch(
      vaultApi.endpoints.getVaultSummary.initiate(undefined, {
        forceRefetch: true,
      }),
    );
    await runRequests();
    void store.dispatch(refreshVaultCopy());
  }
  const refreshCopy = () => startRefresh().then(runRequests);

  await refreshCopy();
  return {
    vault,
    store,
    startRefresh,
    refreshCopy,
    submitWrite: write =>
      store.dispatch(submitVaultWrite({ itemId: ITEM_ID, ...write })),
    loadCopy: () =>
      loadItems(services.storage, store.getState().vaultCopy.chunkKeys),
    listChunkKeys: () => listStoredChunkKeys(services.storage),
  };
}

describe('a download', () => {
  test('stores every page', async () => {
    const { vault, loadCopy } = await startApp(450);

    expect(await loadCopy()).toEqual(vault.items);
  });

  test('is not repeated for an unchanged vault', async () => {
    const { vault, refreshCopy } = await startApp(1);

    jest.advanceTimersByTime(LIFETIME_PER_PAGE_MS);
    await refreshCopy();

    expect(vault.countDownloadedPages()).toBe(1);
  });

  test("follows another device's change only once the copy has expired", async () => {
    const { vault, refreshCopy, loadCopy } = await startApp(450);
    vault.items.pop();

    await refreshCopy();
    expect(await loadCopy()).toHaveLength(450);

    jest.advanceTimersByTime(3 * LIFETIME_PER_PAGE_MS);
    await refreshCopy();
    expect(await loadCopy()).toHaveLength(449);
  });

  test('follows a new market day at once, and deletes the previous copy', async () => {
    const { vault, refreshCopy, loadCopy, listChunkKeys } = await startApp(1);
    vault.priceDate = '2026-08-23';
    vault.items = [createVaultItem(ITEM_ID, { valueEur: '2.00' })];

    await refreshCopy();

    expect(await loadCopy()).toEqual(vault.items);
    expect(await listChunkKeys()).toHaveLength(1);
  });

  test('that fails midway leaves only the previous copy', async () => {
    const { vault, refreshCopy, loadCopy, listChunkKeys } = await startApp(450);
    vault.priceDate = '2026-08-23';
    vault.waitForPage = async () => (vault.isReachable = false);

    await refreshCopy();

    expect(vault.isReachable).toBe(false);
    expect(await loadCopy()).toHaveLength(450);
    expect(await listChunkKeys()).toHaveLength(3);
  });

  test('that failed is repeated only after a delay', async () => {
    const { vault, refreshCopy, loadCopy } = await startApp(450);
    vault.priceDate = '2026-08-23';
    vault.waitForPage = async () => (vault.isReachable = false);
    await refreshCopy();
    vault.waitForPage = async () => undefined;
    vault.isReachable = true;
    vault.items.pop();

    await refreshCopy();
    expect(await loadCopy()).toHaveLength(450);

    jest.advanceTimersByTime(RETRY_DELAY_MS);
    await refreshCopy();
    expect(await loadCopy()).toHaveLength(449);
  });

  test('is repeated if the copy was invalidated while it ran', async () => {
    const { vault, store, startRefresh, refreshCopy } = await startApp(1);
    vault.priceDate = '2026-08-23';
    vault.waitForPage = waitOneSecond;
    await startRefresh();

    store.dispatch(copyInvalidated());
    await refreshCopy();

    expect(vault.countDownloadedPages()).toBe(3);
  });

  test('follows a retried write, whose response may have old prices', async () => {
    const { vault, store, submitWrite, refreshCopy } = await startApp(1);
    vault.isReachable = false;
    void submitWrite({ type: 'delete' });
    await runRequests();
    vault.isReachable = true;

    await store.dispatch(flushOutbox());
    await refreshCopy();

    expect(vault.countDownloadedPages()).toBe(2);
  });

  test('keeps a write that was sent while it ran', async () => {
    const { vault, startRefresh, submitWrite, loadCopy } = await startApp(1);
    vault.priceDate = '2026-08-23';
    vault.waitForPage = waitOneSecond;

    await startRefresh();
    await submitWrite({ type: 'delete' });
    await runRequests();

    expect(vault.countDownloadedPages()).toBe(2);
    expect(await loadCopy()).toEqual([]);
  });

  test('that outlasts a sign-out leaves nothing stored', async () => {
    const { vault, store, startRefresh, listChunkKeys } = await startApp(450);
    vault.priceDate = '2026-08-23';
    vault.waitForPage = waitOneSecond;

    await startRefresh();
    await store.dispatch(signOut());
    await runRequests();

    expect(vault.countDownloadedPages()).toBe(4);
    expect(await listChunkKeys()).toEqual([]);
    expect(store.getState().vaultCopy.download).toBeNull();
  });
});

describe('without a download, the copy takes', () => {
  test('an added item', async () => {
    const { vault, submitWrite, loadCopy } = await startApp(1);
    const newItem = createVaultItem('new');
    vault.responses['post /vault/items/batch'] = { items: [newItem] };

    await submitWrite({ type: 'add', items: [] });

    expect(await loadCopy()).toEqual([...vault.items, newItem]);
  });

  test('an edit', async () => {
    const { vault, submitWrite, loadCopy } = await startApp(1);
    const editedItem = createVaultItem(ITEM_ID, { quantity: 5 });
    vault.responses[`patch ${ITEM_URL}`] = editedItem;

    await submitWrite({ type: 'update' });

    expect(await loadCopy()).toEqual([editedItem]);
  });

  test('both items of a partial sale', async () => {
    const { vault, submitWrite, loadCopy } = await startApp(1);
    const remainder = createVaultItem(ITEM_ID, { quantity: 1 });
    const soldItem = createVaultItem('sold', { quantity: 1, state: 'sold' });
    vault.responses[`post ${ITEM_URL}/sale`] = soldItem;
    vault.responses[`get ${ITEM_URL}`] = remainder;

    await submitWrite({ type: 'sell' });

    expect(await loadCopy()).toEqual([remainder, soldItem]);
  });

  test('the merged item of an undone sale', async () => {
    const { vault, submitWrite, loadCopy } = await startApp(2);
    const mergedItem = { ...vault.items[1], quantity: 4 };
    vault.responses[`delete ${ITEM_URL}/disposal`] = mergedItem;

    await submitWrite({ type: 'undoDisposal' });

    expect(await loadCopy()).toEqual([mergedItem]);
  });
});
