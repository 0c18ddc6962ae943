import type { Schemas } from '../types/api';
import type { paths } from '../types/api.generated';
import type { CardPrices } from '../types/prices';
import { api } from './api';
import { type Cursor, CURSOR_PAGING } from './cursorPaging';

// Every keystroke makes a cache entry, so unused results are dropped soon.
const SEARCH_RETENTION_SECONDS = 60;

export type SearchParams = NonNullable<
  paths['/search']['get']['parameters']['query']
>;
export type SearchFilters = Pick<SearchParams, 'setKey' | 'language' | 'type'>;
export type SearchPage = Schemas['SearchPageDto'];
export type SearchResult = Schemas['SearchResultDto'];

export const catalogApi = api.injectEndpoints({
  endpoints: build => ({
    searchCatalog: build.infiniteQuery<SearchPage, SearchParams, Cursor>({
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, cursor: pageParam },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      keepUnusedDataFor: SEARCH_RETENTION_SECONDS,
      providesTags: ['SearchResults'],
    }),
    getSearchSets: build.query<
      Schemas['SearchSetsDto'],
      Pick<SearchParams, 'preferredLanguage'>
    >({
      query: params => ({ url: '/search/sets', params }),
    }),
    getCardPrices: build.query<CardPrices, { refId: string; finish?: string }>({
      query: ({ refId, finish }) => ({
        url: `/cards/${encodeURIComponent(refId)}/prices`,
        params: { finish },
      }),
    }),
  }),
});

export const {
  useSearchCatalogInfiniteQuery,
  useGetSearchSetsQuery,
  useGetCardPricesQuery,
} = catalogApi;
