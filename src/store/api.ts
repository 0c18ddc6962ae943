import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from '../services/ApiClient';
import { type ApiFailure, toApiFailure } from '../services/ApiFailure';
import type { Services } from '../services/Services';

// Unused responses are kept for offline use. A short-lived endpoint overrides this.
const CACHE_RETENTION_SECONDS = 24 * 60 * 60;
const CACHE_MAX_AGE_SECONDS = 30;

export interface ThunkDependencies {
  apiClient: ApiClient;
  services: Services;
}

export type QueryCacheState = CombinedState<EndpointDefinitions, string, 'api'>;

export const queryCacheRestored = createAction<QueryCacheState>(
  'queryCache/restored',
);

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  { extra },
) => {
  try {
    return {
      data: await (extra as ThunkDependencies).apiClient.sendRequest(request),
    };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

/** Each area adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: [
    'Account',
    'ImportRows',
    'SearchResults',
    // Every response that depends on the vault's contents.
    'Vault',
    // Never invalidated. It marks the responses that Home and Vault need to open offline.
    'KeepOffline',
    // Every response that shows a profile or a post.
    'Social',
    // Watches, alert rules and fired alerts.
    'Alerts',
  ],
  keepUnusedDataFor: CACHE_RETENTION_SECONDS,
  refetchOnMountOrArgChange: CACHE_MAX_AGE_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // By default, any slow request would delay the refetch after a save.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action =>
    queryCacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
