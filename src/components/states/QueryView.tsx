import type { ReactNode } from 'react';
import { type QueryData, useDisplayedData } from '../../hooks/useDisplayedData';
import { isTransientFailure, toApiFailure } from '../../services/ApiFailure';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import StaleDataBanner, { type QueryStatus } from './StaleDataBanner';

interface QueryViewProps<Data> {
  query: QueryStatus & QueryData<Data>;
  /** Other queries of the screen, which share the banner. */
  secondaryQueries?: QueryStatus[];
  /** Briefly shows the previous arguments' data while new data loads, as a search does. */
  keepsPreviousData?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's loading state, error state, or data under a banner if that data is stale. */
const QueryView = <Data,>({
  query,
  secondaryQueries = [],
  keepsPreviousData,
  children,
}: QueryViewProps<Data>): ReactNode => {
  const displayedData = useDisplayedData(query);
  const data = keepsPreviousData ? displayedData : query.currentData;
  const hasFailed = Boolean(query.error) && !query.isFetching;
  // A refusal, such as lost access, must not leave the cached data on screen.
  const isRefused = hasFailed && !isTransientFailure(toApiFailure(query.error));

  if (isRefused || (hasFailed && data === undefined)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (data === undefined) {
    return <LoadingState />;
  }
  return (
    <>
      <StaleDataBanner queries={[query, ...secondaryQueries]} />
      {children(data)}
    </>
  );
};

export default QueryView;
