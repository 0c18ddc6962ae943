import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { useVaultList } from '../../src/components/vault/useVaultList';
import { useVaultSync } from '../../src/hooks/useVaultSync';
import { api } from '../../src/store/api';
import { DEFAULT_LIST_QUERY } from '../../src/store/vaultApi';
import { createMemoryServices } from '../support/memoryServices';
import { API_URL } from '../support/mockServer';
import { createVaultItem, mockVault } from '../support/mockVault';
import { advanceTime, renderAppHook } from '../support/renderAppHook';

jest.useFakeTimers();

async function renderList(itemCount: number) {
  const vault = mockVault(itemCount);
  const { storage } = createMemoryServices(API_URL);
  const { result, store } = await renderAppHook(
    () => {
      useVaultSync();
      const [q, setSearchText] = useState<string>();
      return {
        setSearchText,
        list: useVaultList({ ...DEFAULT_LIST_QUERY, q }),
      };
    },
    { storage },
  );
  await advanceTime(1000);

  /** Returns the list as it is 5 seconds after the search. */
  async function searchList(text: string) {
    act(() => result.current.setSearchText(text));
    await advanceTime(4000);
    await advanceTime(1000);
    const { currentData, partialCount } = result.current.list;
    return {
      ids: currentData?.pages[0].items.map(item => item.id),
      partialCount,
    };
  }

  function goOffline() {
    vault.isReachable = false;
    act(() => {
      store.dispatch(api.internalActions.onOffline());
    });
  }

  return { vault, store, storage, searchList, goOffline };
}

test('offline, a search finds an item beyond the cached pages', async () => {
  const { goOffline, searchList } = await renderList(450);

  goOffline();

  expect(await searchList('item449x')).toEqual({
    ids: ['item449x'],
    partialCount: undefined,
  });
});

test('a search whose request hangs is answered from the copy', async () => {
  const { vault, searchList } = await renderList(450);

  vault.waitForPage = () => new Promise(() => undefined);

  expect((await searchList('item449x')).ids).toEqual(['item449x']);
});

test('online, a search is answered by the server', async () => {
  const { vault, searchList } = await renderList(1);

  vault.items = [createVaultItem('new')];

  expect((await searchList('new')).ids).toEqual(['new']);
});

test('the copy of a vault above the limit reports how many items it has', async () => {
  const { goOffline, searchList } = await renderList(5001);

  goOffline();

  expect(await searchList('item5000x')).toEqual({
    ids: [],
    partialCount: 5000,
  });
});

test('a copy that lacks a chunk is discarded, not shown as complete', async () => {
  const { store, storage, goOffline, searchList } = await renderList(450);
  await storage.removeMany(store.getState().vaultCopy.chunkKeys.slice(-1));

  goOffline();

  expect((await searchList('item449x')).ids).toBeUndefined();
  expect(store.getState().vaultCopy.download).toBeNull();
});
