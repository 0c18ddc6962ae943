import { toApiFailure } from '../services/ApiFailure';
import type { VaultItem } from '../types/vault';
import { api, type ThunkDependencies } from './api';
import type { RootState } from './rootReducer';
import { copyDiscarded, selectVaultCopy } from './vaultCopySlice';
import { loadItems } from './vaultCopyStorage';

// The items take several megabytes of memory.
const ITEM_RETENTION_SECONDS = 60;

function isCurrentCopy(state: RootState, chunkKeys: string[]): boolean {
  return selectVaultCopy(state).chunkKeys[0] === chunkKeys[0];
}

const vaultCopyApi = api.injectEndpoints({
  endpoints: build => ({
    /** Reads the offline copy from storage. */
    getCopyItems: build.query<VaultItem[], string[]>({
      async queryFn(chunkKeys, { dispatch, getState, extra }) {
        const { storage } = (extra as ThunkDependencies).services;
        try {
          return { data: await loadItems(storage, chunkKeys) };
        } catch (error) {
          // A download that completed meanwhile deleted these chunks, and its own are intact.
          if (isCurrentCopy(getState() as RootState, chunkKeys)) {
            dispatch(copyDiscarded());
          }
          return { error: toApiFailure(error) };
        }
      },
      keepUnusedDataFor: ITEM_RETENTION_SECONDS,
    }),
  }),
});

export const { useGetCopyItemsQuery } = vaultCopyApi;

/** Finds an item in the offline copy, if a screen has loaded that. */
export function selectCopyItem(
  state: RootState,
  itemId: string,
): VaultItem | undefined {
  const { chunkKeys } = selectVaultCopy(state);
  return vaultCopyApi.endpoints.getCopyItems
    .select(chunkKeys)(state)
    .data?.find(item => item.id === itemId);
}
