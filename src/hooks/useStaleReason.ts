import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/rootReducer';
import { useDebouncedValue } from './useDebouncedValue';

const SLOW_REQUEST_THRESHOLD_MS = 3000;

/** Returns why `queries` cannot be refreshed, or null if they can. */
export function useStaleReason(
  queries: Array<{ error?: unknown; isFetching: boolean }>,
): 'offline' | 'failed' | 'slow' | null {
  const isOnline = useAppSelector(selectIsOnline);
  const isFetching = queries.some(query => query.isFetching);
  const isSlow =
    useDebouncedValue(isFetching, SLOW_REQUEST_THRESHOLD_MS, false) &&
    isFetching;
  if (!isOnline) {
    return 'offline';
  }
  if (queries.some(query => query.error)) {
    return 'failed';
  }
  return isSlow ? 'slow' : null;
}
