import type { Schemas } from '../types/api';
import type { paths } from '../types/api.generated';
import type {
  HistoryRange,
  ItemFigures,
  VaultHistory,
  VaultItem,
  VaultListQuery,
  VaultSummary,
} from '../types/vault';
import { api } from './api';
import { type Cursor, CURSOR_PAGING } from './cursorPaging';
import type { RootState } from './rootReducer';

export const MAX_PAGE_SIZE = 200;
// Searches and previews would otherwise fill the stored cache.
const SHORT_RETENTION_SECONDS = 30;

export const DEFAULT_LIST_QUERY = { sort: 'value', order: 'desc' } as const;

export type PreviewQuery =
  paths['/vault/preview']['get']['parameters']['query'];

const OFFLINE_TAGS = ['Vault', 'KeepOffline'] as const;

function isDefaultList({ sort, order, ...filters }: VaultListQuery): boolean {
  return (
    sort === DEFAULT_LIST_QUERY.sort &&
    order === DEFAULT_LIST_QUERY.order &&
    !Object.values(filters).some(Boolean)
  );
}

// Writes go through the outbox: see outboxThunks.ts.
export const vaultApi = api.injectEndpoints({
  endpoints: build => ({
    getVaultSummary: build.query<VaultSummary, void>({
      query: () => ({ url: '/vault/summary' }),
      // If the summary changed in a request of its own, the other cached figures are stale too.
      async onQueryStarted(
        _arg,
        { dispatch, getCacheEntry, queryFulfilled, startReason },
      ) {
        if (startReason !== 'poll' && startReason !== 'refetch') {
          return;
        }
        const previousSummary = getCacheEntry().data;
        await queryFulfilled.catch(() => undefined);
        if (getCacheEntry().data !== previousSummary) {
          dispatch(
            api.util.invalidateTags(['Vault', 'SearchResults', 'Alerts']),
          );
        }
      },
      providesTags: OFFLINE_TAGS,
    }),
    getVaultHistory: build.query<VaultHistory, HistoryRange>({
      query: range => ({ url: '/vault/history', params: { range } }),
      providesTags: OFFLINE_TAGS,
    }),
    getVaultMovers: build.query<Schemas['MoversDto'], void>({
      query: () => ({ url: '/vault/movers' }),
      providesTags: OFFLINE_TAGS,
    }),
    getVaultSets: build.query<Schemas['VaultSetsDto'], void>({
      query: () => ({ url: '/vault/sets' }),
      providesTags: OFFLINE_TAGS,
    }),
    getAllPsa10: build.query<Schemas['AllPsa10Dto'], void>({
      query: () => ({ url: '/vault/all-psa10' }),
      providesTags: ['Vault'],
    }),
    listVaultItems: build.infiniteQuery<
      Schemas['VaultItemPageDto'],
      VaultListQuery,
      Cursor
    >({
      query: ({ queryArg, pageParam }) => ({
        url: '/vault/items',
        // A refetch requests every loaded page in sequence, so later pages are few and large.
        params: pageParam
          ? { ...queryArg, cursor: pageParam, limit: MAX_PAGE_SIZE }
          : queryArg,
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      keepUnusedDataFor: SHORT_RETENTION_SECONDS,
      providesTags: (_pages, _failure, query) =>
        isDefaultList(query) ? OFFLINE_TAGS : ['Vault'],
    }),
    getVaultItem: build.query<VaultItem, string>({
      query: itemId => ({ url: `/vault/items/${encodeURIComponent(itemId)}` }),
      keepUnusedDataFor: SHORT_RETENTION_SECONDS,
      providesTags: ['Vault'],
    }),
    getItemHistory: build.query<Schemas['ItemHistoryDto'], string>({
      query: itemId => ({ url: `/vault/items/${itemId}/history` }),
      keepUnusedDataFor: SHORT_RETENTION_SECONDS,
      providesTags: ['Vault'],
    }),
    getItemPreview: build.query<ItemFigures, PreviewQuery>({
      query: params => ({ url: '/vault/preview', params }),
      keepUnusedDataFor: SHORT_RETENTION_SECONDS,
    }),
  }),
});

export const {
  useGetVaultSummaryQuery,
  useGetVaultHistoryQuery,
  useGetVaultMoversQuery,
  useGetVaultSetsQuery,
  useGetAllPsa10Query,
  useListVaultItemsInfiniteQuery,
  useGetVaultItemQuery,
  useGetItemHistoryQuery,
  useGetItemPreviewQuery,
} = vaultApi;

export const selectSummaryQuery = vaultApi.endpoints.getVaultSummary.select();

/** Returns the newest market day, if the app knows it. */
export function selectPriceDate(state: RootState): string | undefined {
  return selectSummaryQuery(state).data?.priceDate ?? undefined;
}

/** Finds an item in any cached list, so that it opens at once, and offline. */
export function selectListedItem(
  state: RootState,
  itemId: string,
): VaultItem | undefined {
  const { endpoints, util } = vaultApi;
  return util
    .selectCachedArgsForQuery(state, 'listVaultItems')
    .flatMap(
      query => endpoints.listVaultItems.select(query)(state).data?.pages ?? [],
    )
    .flatMap(page => page.items.filter(item => item.id === itemId))[0];
}
