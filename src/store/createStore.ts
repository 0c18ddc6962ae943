import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { ApiClient } from '../services/ApiClient';
import type { Services } from '../services/Services';
import { api, queryCacheRestored, type ThunkDependencies } from './api';
import {
  loadQueryCache,
  loadSlices,
  persistQueryCache,
  persistSlices,
} from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { sessionExpired } from './sessionSlice';
import { restoreSession } from './sessionThunks';

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store with the state, cached responses and session that the device holds. */
export async function createStore(services: Services): Promise<AppStore> {
  const [preloadedState, queryCache] = await Promise.all([
    loadSlices(services.storage),
    loadQueryCache(services.storage),
  ]);
  const apiClient = new ApiClient(services, () =>
    store.dispatch(sessionExpired()),
  );
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { apiClient, services } },
        // These development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  if (queryCache) {
    store.dispatch(queryCacheRestored(queryCache));
  }
  persistSlices(store, services.storage);
  persistQueryCache(store, services.storage);
  await store.dispatch(restoreSession());
  return store;
}
