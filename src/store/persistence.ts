import type { Store } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { QueryCacheState } from './api';
import { createQueryCacheSnapshot } from './queryCacheSnapshot';
import { persistedReducers, type RootState } from './rootReducer';

// Changing the shape of a persisted slice needs a new version and a migration from the old keys.
const SLICE_KEY_PREFIX = 'state/v1/';
// Changing the shape of a response needs only a new version: the server has the data.
const QUERY_CACHE_KEY = 'queryCache/v1';
const QUERY_CACHE_WRITE_DELAY_MS = 250;

const SLICE_NAMES = Object.keys(persistedReducers) as Array<
  keyof typeof persistedReducers
>;

async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  const json = await storage.getItem(key);
  return json === null ? undefined : JSON.parse(json);
}

/** Rejects if storage cannot be read, so that unsent work is never overwritten by an empty state. */
export async function loadSlices(
  storage: KeyValueStorage,
): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    SLICE_NAMES.map(async name => [
      name,
      await readJson(storage, SLICE_KEY_PREFIX + name),
    ]),
  );
  return Object.fromEntries(entries);
}

export function loadQueryCache(
  storage: KeyValueStorage,
): Promise<QueryCacheState | undefined> {
  return readJson<QueryCacheState>(storage, QUERY_CACHE_KEY).catch(
    () => undefined,
  );
}

/** Writes each slice as soon as it changes. */
export function persistSlices(
  store: Store<RootState>,
  storage: KeyValueStorage,
): void {
  const savedSlices = new Map(
    SLICE_NAMES.map(name => [name, store.getState()[name]]),
  );
  store.subscribe(() => {
    for (const name of SLICE_NAMES) {
      const slice = store.getState()[name];
      if (slice !== savedSlices.get(name)) {
        savedSlices.set(name, slice);
        // After a failed write, the next action writes the slice again.
        storage
          .setItem(SLICE_KEY_PREFIX + name, JSON.stringify(slice))
          .catch(() => savedSlices.delete(name));
      }
    }
  });
}

/** Writes the query cache shortly after it changes, so that a burst of responses costs one write. */
export function persistQueryCache(
  store: Store<RootState>,
  storage: KeyValueStorage,
): void {
  let savedQueries: unknown = store.getState().api.queries;
  let isWriteScheduled = false;

  function writeSnapshot(): void {
    const cache = store.getState().api as QueryCacheState;
    isWriteScheduled = false;
    savedQueries = cache.queries;
    storage
      .setItem(QUERY_CACHE_KEY, JSON.stringify(createQueryCacheSnapshot(cache)))
      .catch(() => {
        savedQueries = undefined;
      });
  }

  store.subscribe(() => {
    if (!isWriteScheduled && store.getState().api.queries !== savedQueries) {
      isWriteScheduled = true;
      setTimeout(writeSnapshot, QUERY_CACHE_WRITE_DELAY_MS);
    }
  });
}
