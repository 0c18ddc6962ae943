import { useGetAccountQuery } from '../store/accountApi';
import { useGetVaultSummaryQuery } from '../store/vaultApi';

export const POLL_INTERVAL_MS = 60_000;
const POLL_OPTIONS = {
  pollingInterval: POLL_INTERVAL_MS,
  skipPollingIfUnfocused: true,
};

/** Detects a new date, new prices or another device's write while the app stays in the foreground. */
export function usePolling(): void {
  useGetAccountQuery(undefined, POLL_OPTIONS);
  useGetVaultSummaryQuery(undefined, POLL_OPTIONS);
}
