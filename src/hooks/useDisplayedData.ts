import { useDebouncedValue } from './useDebouncedValue';

export const PREVIOUS_DATA_TIMEOUT_MS = 1000;

/** The fields of an RTK Query hook result. `data` can belong to earlier arguments. */
export interface QueryData<Data> {
  data?: Data;
  currentData?: Data;
  isFetching: boolean;
}

/**
 * Returns the data of the query's current arguments. While that loads, the previous data prevents
 * a flicker, but only until the timeout: after it, the user would take its figures for the new ones.
 */
export function useDisplayedData<Data>({
  data,
  currentData,
  isFetching,
}: QueryData<Data>): Data | undefined {
  const isLoading = isFetching && currentData === undefined;
  const hasTimedOut = useDebouncedValue(
    isLoading,
    isLoading ? PREVIOUS_DATA_TIMEOUT_MS : 0,
    false,
  );
  return isLoading && !hasTimedOut ? data : currentData;
}
