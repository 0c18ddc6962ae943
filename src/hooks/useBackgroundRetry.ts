import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  type AppThunk,
  selectIsInForeground,
  selectIsOnline,
} from '../store/rootReducer';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/**
 * Dispatches `sendWork()` while `hasWork` is true: at once, on reconnect, on return to the
 * foreground, and with exponential backoff in between. `sendWork` must be stable and never reject.
 */
export function useBackgroundRetry(
  hasWork: boolean,
  sendWork: () => AppThunk,
): void {
  const dispatch = useAppDispatch();
  const canSend = useAppSelector(
    state => selectIsOnline(state) && selectIsInForeground(state),
  );

  useEffect(() => {
    if (!hasWork || !canSend) {
      return undefined;
    }
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function runAttempt(retryDelayMs: number): Promise<void> {
      await dispatch(sendWork());
      if (isActive) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_DELAY_MS);
        timer = setTimeout(() => runAttempt(nextDelayMs), retryDelayMs);
      }
    }

    void runAttempt(INITIAL_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [hasWork, canSend, sendWork, dispatch]);
}
