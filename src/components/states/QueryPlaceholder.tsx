import type { FC } from 'react';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import type { QueryStatus } from './StaleDataBanner';

interface QueryPlaceholderProps {
  query: QueryStatus;
}

/** The loading or error state of a query that has no data yet. */
const QueryPlaceholder: FC<QueryPlaceholderProps> = ({ query }) =>
  query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );

export default QueryPlaceholder;
