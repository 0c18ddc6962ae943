import type { AlertRule, AlertTarget, Watch } from '../types/alerts';
import type { Schemas } from '../types/api';
import type { StackRoutes } from '../types/routes';
import { api } from './api';
import { type Cursor, CURSOR_PAGING } from './cursorPaging';

const TARGET_RETENTION_SECONDS = 30;

const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    listWatches: build.infiniteQuery<Schemas['WatchPageDto'], void, Cursor>({
      query: ({ pageParam: cursor }) => ({
        url: '/watches',
        params: { cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Alerts'],
    }),
    addWatch: build.mutation<Watch, Schemas['TargetInputDto']>({
      query: data => ({ url: '/watches', method: 'POST', data }),
      invalidatesTags: ['Alerts'],
    }),
    deleteWatch: build.mutation<void, string>({
      query: id => ({ url: `/watches/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Alerts'],
    }),
    listAlertRules: build.infiniteQuery<
      Schemas['AlertRulePageDto'],
      void,
      Cursor
    >({
      query: ({ pageParam: cursor }) => ({
        url: '/alert-rules',
        params: { cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Alerts', 'Vault'],
    }),
    getAlertTarget: build.query<AlertTarget, StackRoutes['AlertRule']>({
      query: ({ refId, finish, tier, itemId }) => ({
        url: '/alert-rules/target',
        params: { refId, finish, tier, itemId },
      }),
      keepUnusedDataFor: TARGET_RETENTION_SECONDS,
      providesTags: ['Alerts'],
    }),
    saveAlertRule: build.mutation<AlertRule, Schemas['SaveAlertRuleDto']>({
      query: data => ({ url: '/alert-rules', method: 'PUT', data }),
      invalidatesTags: ['Alerts'],
    }),
    deleteAlertRule: build.mutation<void, string>({
      query: id => ({ url: `/alert-rules/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Alerts'],
    }),
    listAlerts: build.infiniteQuery<Schemas['AlertPageDto'], void, Cursor>({
      query: ({ pageParam: cursor }) => ({
        url: '/alerts',
        params: { cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Alerts'],
    }),
  }),
});

export const {
  useListWatchesInfiniteQuery,
  useAddWatchMutation,
  useDeleteWatchMutation,
  useListAlertRulesInfiniteQuery,
  useGetAlertTargetQuery,
  useSaveAlertRuleMutation,
  useDeleteAlertRuleMutation,
  useListAlertsInfiniteQuery,
} = alertsApi;
