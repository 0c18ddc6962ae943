import { shallowEqual } from 'react-redux';
import type { ApiClient } from '../services/ApiClient';
import type { Schemas } from '../types/api';
import type {
  VaultItem,
  VaultListQuery,
  VaultSummary,
  VaultWrite,
} from '../types/vault';
import type { AppThunk } from './rootReducer';
import { createSingleFlightThunk } from './singleFlight';
import {
  DEFAULT_LIST_QUERY,
  MAX_PAGE_SIZE,
  selectSummaryQuery,
} from './vaultApi';
import {
  chunkAppended,
  copyDownloaded,
  copyInvalidated,
  downloadFailed,
  selectVaultCopy,
  type VaultCopyState,
} from './vaultCopySlice';
import {
  type CopyChunk,
  listStoredChunkKeys,
  saveChunk,
} from './vaultCopyStorage';

// A page takes about 200 kB.
const MAX_OWNED_PAGE_COUNT = 25;
const MAX_SOLD_PAGE_COUNT = 5;
// A larger copy is kept longer, so that every device makes about the same load.
export const LIFETIME_PER_PAGE_MS = 5 * 60_000;
export const RETRY_DELAY_MS = 10 * 60_000;

interface DownloadedList {
  chunkKeys: string[];
  /** The number of items downloaded, if the list has more. */
  partialCount?: number;
}

const EMPTY_LIST: DownloadedList = { chunkKeys: [] };

/** Deletes the stored chunks that the copy does not list. */
export function deleteUnusedChunks(): AppThunk {
  return async (_dispatch, getState, { services: { storage } }) => {
    const storedKeys = await listStoredChunkKeys(storage);
    const { chunkKeys } = selectVaultCopy(getState());
    await storage.removeMany(
      storedKeys.filter(key => !chunkKeys.includes(key)),
    );
  };
}

/** Resolves to the chunk's key. Rejects if `profileId` has signed out, and then stores nothing. */
function saveUserChunk(
  profileId: string | null,
  chunk: CopyChunk,
): AppThunk<string> {
  return async (_dispatch, getState, { services: { storage } }) => {
    const key = await saveChunk(storage, chunk);
    if (!profileId || getState().session.profileId !== profileId) {
      await storage.removeMany([key]);
      throw new Error(`Profile "${profileId}" is not signed in.`);
    }
    return key;
  };
}

function downloadList(
  filters: VaultListQuery,
  maxPageCount: number,
): AppThunk<DownloadedList> {
  return async (dispatch, getState, { apiClient }) => {
    const { profileId } = getState().session;
    const chunkKeys: string[] = [];
    let cursor: string | undefined;
    while (chunkKeys.length < maxPageCount) {
      const { items, nextCursor } = await apiClient.sendRequest<
        Schemas['VaultItemPageDto']
      >({
        url: '/vault/items',
        params: {
          ...DEFAULT_LIST_QUERY,
          ...filters,
          limit: MAX_PAGE_SIZE,
          cursor,
        },
      });
      chunkKeys.push(await dispatch(saveUserChunk(profileId, { items })));
      if (!nextCursor) {
        return { chunkKeys };
      }
      cursor = nextCursor;
    }
    return { chunkKeys, partialCount: maxPageCount * MAX_PAGE_SIZE };
  };
}

/** The previous copy stays in use until the new one is complete. */
function downloadCopy(summary: VaultSummary): AppThunk {
  return async (dispatch, getState) => {
    const startTime = Date.now();
    const { chunkKeys: replacedKeys, invalidationCount } =
      selectVaultCopy(getState());
    const owned =
      summary.itemCount + summary.openedCount > 0
        ? await dispatch(downloadList({}, MAX_OWNED_PAGE_COUNT))
        : EMPTY_LIST;
    const sold =
      summary.soldCount > 0
        ? await dispatch(downloadList({ sold: true }, MAX_SOLD_PAGE_COUNT))
        : EMPTY_LIST;
    const chunkKeys = [...owned.chunkKeys, ...sold.chunkKeys];
    const download = {
      summary,
      startTime,
      expiryTime: startTime + chunkKeys.length * LIFETIME_PER_PAGE_MS,
      invalidationCount,
      partialCounts: { owned: owned.partialCount, sold: sold.partialCount },
    };
    dispatch(copyDownloaded({ download, chunkKeys, replacedKeys }));
  };
}

function isDownloadDue(
  { download, invalidationCount, retryTime }: VaultCopyState,
  summary: VaultSummary,
): boolean {
  if (Date.now() < retryTime) {
    return false;
  }
  if (
    download?.invalidationCount !== invalidationCount ||
    download.summary.priceDate !== summary.priceDate
  ) {
    return true;
  }
  return (
    Date.now() >= download.expiryTime &&
    !shallowEqual(download.summary, summary)
  );
}

function downloadCopyIfDue(): AppThunk {
  return async (dispatch, getState) => {
    // A summary whose refetch is pending or has failed may be days old.
    const { isSuccess, data: summary } = selectSummaryQuery(getState());
    const { profileId } = getState().session;
    if (isSuccess && isDownloadDue(selectVaultCopy(getState()), summary)) {
      await dispatch(downloadCopy(summary))
        .finally(() => dispatch(deleteUnusedChunks()))
        .catch(() => {
          if (getState().session.profileId === profileId) {
            dispatch(downloadFailed(Date.now() + RETRY_DELAY_MS));
          }
        });
    }
  };
}

/** Downloads the offline copy if the cached summary shows that it is due. Never rejects. */
export const refreshVaultCopy = createSingleFlightThunk(downloadCopyIfDue);

async function createWriteChunk(
  apiClient: ApiClient,
  write: VaultWrite,
  response: unknown,
): Promise<CopyChunk> {
  if (write.type === 'add') {
    return { items: (response as Schemas['VaultItemsDto']).items };
  }
  if (write.type === 'delete') {
    return { items: [], removedItemId: write.itemId };
  }
  const item = response as VaultItem;
  if (item.id === write.itemId) {
    return { items: [item] };
  }
  // Selling or opening some units splits an item, and undoing that merges the two again.
  if (write.type === 'undoDisposal') {
    return { items: [item], removedItemId: write.itemId };
  }
  const remainder = await apiClient.sendRequest<VaultItem>({
    url: `/vault/items/${write.itemId}`,
  });
  return { items: [item, remainder] };
}

/** Stores the server's `response` to `write` in the offline copy. Never rejects. */
export function applyWriteToCopy(
  profileId: string | null,
  write: VaultWrite,
  response: unknown,
): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      const chunk = await createWriteChunk(apiClient, write, response);
      dispatch(chunkAppended(await dispatch(saveUserChunk(profileId, chunk))));
    } catch {
      dispatch(copyInvalidated());
    }
  };
}
