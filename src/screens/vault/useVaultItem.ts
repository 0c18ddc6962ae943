import { useMemo } from 'react';
import type { QueryStatus } from '../../components/states/StaleDataBanner';
import { applyWrite, isWriteToItem } from '../../domain/vaultWrites';
import { useAppSelector } from '../../store/hooks';
import { selectOutboxEntries } from '../../store/outboxSlice';
import { selectListedItem, useGetVaultItemQuery } from '../../store/vaultApi';
import { selectCopyItem } from '../../store/vaultCopyApi';
import { selectVaultCopy } from '../../store/vaultCopySlice';
import type { VaultItem } from '../../types/vault';

interface VaultItemResult {
  query: QueryStatus;
  /** As the server last gave it. */
  savedItem: VaultItem | undefined;
  /** With the outbox's pending writes applied. It is `savedItem` itself if there are none. */
  item: VaultItem | undefined;
}

export function useVaultItem(itemId: string): VaultItemResult {
  const query = useGetVaultItemQuery(itemId, {
    refetchOnMountOrArgChange: true,
  });
  const entries = useAppSelector(selectOutboxEntries);
  const listedItem = useAppSelector(state => selectListedItem(state, itemId));
  const copyItem = useAppSelector(state => selectCopyItem(state, itemId));
  const { download } = useAppSelector(selectVaultCopy);
  // Without the server, lists show the copy, which has this device's latest writes.
  const fallbackItem = query.error
    ? (copyItem ?? listedItem)
    : (listedItem ?? copyItem);
  const savedItem = query.currentData ?? fallbackItem;
  const fulfilledTimeStamp =
    copyItem && savedItem === copyItem
      ? download?.startTime
      : query.fulfilledTimeStamp;
  const item = useMemo(
    () =>
      savedItem &&
      entries
        .filter(entry => !entry.refusal && isWriteToItem(entry.write, itemId))
        .map(entry => entry.write)
        .reduce(applyWrite, savedItem),
    [savedItem, entries, itemId],
  );
  return { query: { ...query, fulfilledTimeStamp }, savedItem, item };
}
