import { useGetAccountQuery } from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { flushScanQueue } from '../store/scanQueueThunks';
import {
  selectNextPendingScan,
  selectPauseReason,
} from '../store/scanStackSlice';
import { useBackgroundRetry } from './useBackgroundRetry';

/** Identifies queued frames once the connection, a new day or an upgrade allows it. */
export function useScanQueue(): void {
  const isAtLimit = useGetAccountQuery().data?.remainingScans === 0;
  const hasPendingScan = useAppSelector(
    state => selectNextPendingScan(state) !== undefined,
  );
  const isPausedAtLimit =
    useAppSelector(selectPauseReason) === 'limit' && isAtLimit;
  useBackgroundRetry(hasPendingScan && !isPausedAtLimit, flushScanQueue);
}
