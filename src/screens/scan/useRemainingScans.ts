import { useToday } from '../../hooks/useToday';
import { useGetAccountQuery } from '../../store/accountApi';

/** Returns today's remaining scans, or null if they are unlimited or not known. */
export function useRemainingScans(): number | null {
  const { data: account } = useGetAccountQuery();
  const today = useToday();
  // Offline, the cached count may be that of an earlier day.
  return account?.today === today ? account.remainingScans : null;
}
