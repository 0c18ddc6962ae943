import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectNextPendingEntry } from '../store/outboxSlice';
import { flushOutbox } from '../store/outboxThunks';
import {
  DEFAULT_LIST_QUERY,
  selectSummaryQuery,
  vaultApi,
} from '../store/vaultApi';
import { refreshVaultCopy } from '../store/vaultCopyThunks';
import { useBackgroundRetry } from './useBackgroundRetry';

/** Sends the outbox, and keeps on the device what Home and Vault need offline. */
export function useVaultSync(): void {
  const { endpoints } = vaultApi;
  endpoints.getVaultSummary.useQuerySubscription();
  endpoints.getVaultHistory.useQuerySubscription('30d');
  endpoints.getVaultMovers.useQuerySubscription();
  endpoints.getVaultSets.useQuerySubscription();
  endpoints.listVaultItems.useInfiniteQuerySubscription(DEFAULT_LIST_QUERY);

  const dispatch = useAppDispatch();
  const summaryTime = useAppSelector(
    state => selectSummaryQuery(state).fulfilledTimeStamp,
  );
  useEffect(() => {
    void dispatch(refreshVaultCopy());
  }, [summaryTime, dispatch]);

  const hasPendingWrite = useAppSelector(
    state => selectNextPendingEntry(state) !== undefined,
  );
  useBackgroundRetry(hasPendingWrite, flushOutbox);
}
