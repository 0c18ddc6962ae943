import { advanceDate, getToday } from '../domain/calendar';
import { useGetAccountQuery } from '../store/accountApi';

/** Returns today's date in the profile's time zone: the server's, plus the days since it was fetched. */
export function useToday(): string {
  const { data: account, fulfilledTimeStamp } = useGetAccountQuery();
  return account && fulfilledTimeStamp
    ? advanceDate(account.today, fulfilledTimeStamp, account.timezone)
    : getToday();
}
