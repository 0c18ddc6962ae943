import { useAppSelector } from '../store/hooks';
import { selectNextPendingEntry } from '../store/outboxSlice';
import { flushOutbox } from '../store/outboxThunks';
import { DEFAULT_LIST_QUERY, vaultApi } from '../store/vaultApi';
import { useBackgroundRetry } from './useBackgroundRetry';

/** Sends the outbox, and keeps the queries that Home and Vault need offline in the cache. */
export function useVaultSync(): void {
  const { endpoints } = vaultApi;
  endpoints.getVaultSummary.useQuerySubscription();
  endpoints.getVaultHistory.useQuerySubscription('30d');
  endpoints.getVaultMovers.useQuerySubscription();
  endpoints.listVaultItems.useInfiniteQuerySubscription(DEFAULT_LIST_QUERY);

  const hasPendingWrite = useAppSelector(
    state => selectNextPendingEntry(state) !== undefined,
  );
  useBackgroundRetry(hasPendingWrite, flushOutbox);
}
