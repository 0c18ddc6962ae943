import { useGetAccountQuery } from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { flushScanQueue } from '../store/scanQueueThunks';
import {
  selectNextPendingScan,
  selectPauseReason,
} from '../store/scanStackSlice';
import { useBackgroundRetry } from './useBackgroundRetry';

const LIMIT_POLL_INTERVAL_MS = 60_000;

/** Identifies queued frames once the connection, a new day or an upgrade allows it. */
export function useScanQueue(): void {
  const isAtLimit = useGetAccountQuery().data?.remainingScans === 0;
  // Notices a new day while the app stays open.
  useGetAccountQuery(undefined, {
    pollingInterval: isAtLimit ? LIMIT_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const hasPendingScan = useAppSelector(
    state => selectNextPendingScan(state) !== undefined,
  );
  const isPausedAtLimit =
    useAppSelector(selectPauseReason) === 'limit' && isAtLimit;
  useBackgroundRetry(hasPendingScan && !isPausedAtLimit, flushScanQueue);
}
