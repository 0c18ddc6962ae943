import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../store/hooks';
import { useGetCopyItemsQuery } from '../store/vaultCopyApi';
import { type CopyDownload, selectVaultCopy } from '../store/vaultCopySlice';
import type { VaultItem } from '../types/vault';

// A stored chunk never changes.
const QUERY_OPTIONS = {
  refetchOnFocus: false,
  refetchOnReconnect: false,
  refetchOnMountOrArgChange: false,
};

interface VaultCopy {
  /** Undefined until loaded, and if the device has no copy. */
  items: VaultItem[] | undefined;
  isLoading: boolean;
  download: CopyDownload | null;
}

/** Loads the vault's offline copy from storage while `isNeeded` is true. */
export function useVaultCopy(isNeeded: boolean): VaultCopy {
  const { chunkKeys, download } = useAppSelector(selectVaultCopy);
  const query = useGetCopyItemsQuery(
    isNeeded && download ? chunkKeys : skipToken,
    QUERY_OPTIONS,
  );
  return { items: query.currentData, isLoading: query.isFetching, download };
}
