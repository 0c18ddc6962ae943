import { useAppDispatch } from '../store/hooks';
import { flushOutbox } from '../store/outboxThunks';
import { DEFAULT_LIST_QUERY, vaultApi } from '../store/vaultApi';

const REFETCH = { subscribe: false, forceRefetch: true };

/**
 * Returns a function that refetches `screenQuery` with the default queries of both Home and Vault,
 * so that the two never disagree. It also sends the outbox without waiting for its backoff.
 */
export function useVaultRefresh(screenQuery: {
  refetch(): unknown;
}): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const { endpoints } = vaultApi;
  return () => {
    void dispatch(flushOutbox());
    return Promise.all([
      screenQuery.refetch(),
      dispatch(endpoints.getVaultSummary.initiate(undefined, REFETCH)),
      dispatch(endpoints.getVaultHistory.initiate('30d', REFETCH)),
      dispatch(endpoints.getVaultMovers.initiate(undefined, REFETCH)),
      dispatch(endpoints.listVaultItems.initiate(DEFAULT_LIST_QUERY, REFETCH)),
    ]);
  };
}
