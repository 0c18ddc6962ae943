import type { UnknownAction } from '@reduxjs/toolkit';
import { queryCacheRestored, type QueryCacheState } from './api';
import type { AppThunk } from './rootReducer';

/**
 * Dispatches a focus or reconnect `event`. RTK Query then refetches the responses in use and
 * evicts all others. Those are restored here, because the app needs them offline.
 */
export function refetchActiveQueries(event: UnknownAction): AppThunk {
  return async (dispatch, getState) => {
    const cache = getState().api as QueryCacheState;
    dispatch(event);
    const evictedEntries = Object.entries(cache.queries).filter(
      ([cacheKey]) => !(cacheKey in getState().api.queries),
    );
    dispatch(
      queryCacheRestored({
        ...cache,
        queries: Object.fromEntries(evictedEntries),
        mutations: {},
      }),
    );
  };
}
