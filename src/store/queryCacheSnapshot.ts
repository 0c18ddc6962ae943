import { QueryStatus } from '@reduxjs/toolkit/query';
import type { QueryCacheState } from './api';

// Android cannot read a stored value above about 2 MB.
const MAX_SNAPSHOT_LENGTH = 600_000;
const MAX_LIST_ITEM_COUNT = 300;
// Stored first, so that Home and Vault always open offline.
const PRIORITY_TAGS = ['Account', 'KeepOffline'];
// A few images would fill the snapshot, and the vault's offline copy is already stored.
const EXCLUDED_ENDPOINTS = ['getImage', 'getCopyItems'];

type Queries = QueryCacheState['queries'];

interface PagedData {
  pages: Array<{ items: unknown[] }>;
  pageParams: unknown[];
}

function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, up to MAX_LIST_ITEM_COUNT items. */
function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) {
    return data;
  }
  let itemCount = 0;
  const pages = data.pages.filter(page => {
    itemCount += page.items.length;
    return itemCount <= MAX_LIST_ITEM_COUNT;
  });
  return { pages, pageParams: data.pageParams.slice(0, pages.length) };
}

function sortKeysByPriority({ queries, provided }: QueryCacheState): string[] {
  const getPriority = (key: string): number =>
    Number(
      provided.keys[key as never]?.some(tag =>
        PRIORITY_TAGS.includes(tag.type),
      ) ?? false,
    );
  const getFetchTime = (key: string): number =>
    queries[key]?.fulfilledTimeStamp ?? 0;
  return Object.keys(queries).sort(
    (left, right) =>
      getPriority(right) - getPriority(left) ||
      getFetchTime(right) - getFetchTime(left),
  );
}

/** Returns the most useful cached responses that fit in one stored value. */
export function createQueryCacheSnapshot(
  cache: QueryCacheState,
): QueryCacheState {
  const queries: Queries = {};
  let snapshotLength = 0;
  for (const key of sortKeysByPriority(cache)) {
    const query = cache.queries[key];
    if (
      query?.data === undefined ||
      EXCLUDED_ENDPOINTS.some(name => name === query.endpointName)
    ) {
      continue;
    }
    // A response stays usable even if its latest refetch is pending or has failed.
    const entry = {
      ...query,
      status: QueryStatus.fulfilled,
      error: undefined,
      data: limitPages(query.data),
    };
    const entryLength = JSON.stringify(entry).length;
    if (snapshotLength + entryLength <= MAX_SNAPSHOT_LENGTH) {
      queries[key] = entry as Queries[string];
      snapshotLength += entryLength;
    }
  }
  return { ...cache, queries, mutations: {}, subscriptions: {} };
}
