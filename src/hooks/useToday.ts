import { getToday } from '../domain/calendar';
import { useGetAccountQuery } from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/rootReducer';

/** Returns today's date in the profile's time zone, by the server's clock when it is reachable. */
export function useToday(): string {
  const { data: account, isError } = useGetAccountQuery();
  const isOnline = useAppSelector(selectIsOnline);
  return account && isOnline && !isError
    ? account.today
    : getToday(account?.timezone);
}
