import { useMemo } from 'react';
import { queryItems } from '../../domain/vaultListQuery';
import { useStaleReason } from '../../hooks/useStaleReason';
import { useVaultCopy } from '../../hooks/useVaultCopy';
import { useListVaultItemsInfiniteQuery, vaultApi } from '../../store/vaultApi';
import type { VaultItem, VaultListQuery } from '../../types/vault';
import type { PagedListProps } from '../PagedList';

export type VaultList = PagedListProps<VaultItem>['query'] & {
  /** The number of items searched, if the list comes from an offline copy that lacks some. */
  partialCount?: number;
};

/** Lists items from the server, or from the offline copy while the server does not answer. */
export function useVaultList(
  listQuery: Omit<VaultListQuery, 'refId' | 'limit'>,
): VaultList {
  const query = useListVaultItemsInfiniteQuery(listQuery);
  // The summary is polled, so it shows a lost connection before this list's request does.
  const summaryQuery = vaultApi.endpoints.getVaultSummary.useQueryState();
  const isUnreachable = useStaleReason([query, summaryQuery]) !== null;
  const isFullyCached = query.currentData !== undefined && !query.hasNextPage;
  const { items, isLoading, download } = useVaultCopy(
    isUnreachable && !isFullyCached,
  );

  const listQueryJson = JSON.stringify(listQuery);
  const data = useMemo(
    () =>
      items && {
        pages: [{ items: queryItems(items, JSON.parse(listQueryJson)) }],
      },
    [items, listQueryJson],
  );

  if (!data || !download) {
    return { ...query, isFetching: query.isFetching || isLoading };
  }
  return {
    ...query,
    data,
    currentData: data,
    hasNextPage: false,
    fulfilledTimeStamp: download.startTime,
    partialCount: download.partialCounts[listQuery.sold ? 'sold' : 'owned'],
  };
}
