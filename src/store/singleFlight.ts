import type { ApiClient } from '../services/ApiClient';
import type { AppThunk } from './rootReducer';

/** Wraps a thunk creator, so that a dispatch during a run joins that run. Each store has its own. */
export function createSingleFlightThunk(
  createThunk: () => AppThunk,
): () => AppThunk {
  const activeRuns = new WeakMap<ApiClient, Promise<void>>();
  return () =>
    (dispatch, _getState, { apiClient }) => {
      const run =
        activeRuns.get(apiClient) ??
        dispatch(createThunk()).finally(() => activeRuns.delete(apiClient));
      activeRuns.set(apiClient, run);
      return run;
    };
}
