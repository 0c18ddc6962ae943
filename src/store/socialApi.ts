import type { ApiRequest } from '../services/ApiClient';
import type { Schemas } from '../types/api';
import type { CollectorListName, CollectorProfile } from '../types/social';
import { api } from './api';
import { type Cursor, CURSOR_PAGING } from './cursorPaging';

/** Another user can post, ask, approve or block at any time. */
export const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

const RELATIONSHIP_REQUESTS = {
  follow: handle => ({ method: 'POST', url: `/profiles/${handle}/follow` }),
  unfollow: handle => ({ method: 'DELETE', url: `/profiles/${handle}/follow` }),
  approve: handle => ({
    method: 'POST',
    url: `/me/follow-requests/${handle}/approve`,
  }),
  deny: handle => ({
    method: 'POST',
    url: `/me/follow-requests/${handle}/deny`,
  }),
  remove: handle => ({ method: 'DELETE', url: `/me/followers/${handle}` }),
  block: handle => ({ method: 'POST', url: `/profiles/${handle}/block` }),
  unblock: handle => ({ method: 'DELETE', url: `/profiles/${handle}/block` }),
} satisfies Record<string, (handle: string) => ApiRequest>;

export type RelationshipChange = keyof typeof RELATIONSHIP_REQUESTS;

const socialApi = api.injectEndpoints({
  endpoints: build => ({
    listFeed: build.infiniteQuery<Schemas['PostPageDto'], void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/feed', params: { cursor } }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Social'],
    }),
    listProfilePosts: build.infiniteQuery<
      Schemas['PostPageDto'],
      string,
      Cursor
    >({
      query: ({ queryArg: handle, pageParam: cursor }) => ({
        url: `/profiles/${encodeURIComponent(handle)}/posts`,
        params: { cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Social'],
    }),
    listCollectors: build.infiniteQuery<
      Schemas['CollectorPageDto'],
      CollectorListName,
      Cursor
    >({
      query: ({ queryArg: listName, pageParam: cursor }) => ({
        url: `/me/${listName}`,
        params: { cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      keepUnusedDataFor: 0,
      providesTags: ['Social'],
    }),
    getProfile: build.query<CollectorProfile, string>({
      query: handle => ({ url: `/profiles/${encodeURIComponent(handle)}` }),
      providesTags: profile =>
        profile?.isSelf ? ['Social', 'Vault'] : ['Social'],
    }),
    searchCollectors: build.query<Schemas['CollectorsDto'], string>({
      query: q => ({ url: '/profiles', params: { q } }),
      keepUnusedDataFor: 0,
      providesTags: ['Social'],
    }),
    listSuggestions: build.query<Schemas['CollectorsDto'], void>({
      query: () => ({ url: '/me/suggestions' }),
      providesTags: ['Social'],
    }),
    changeRelationship: build.mutation<
      unknown,
      { handle: string; change: RelationshipChange }
    >({
      query: ({ handle, change }) => RELATIONSHIP_REQUESTS[change](handle),
      invalidatesTags: ['Social'],
    }),
    createReport: build.mutation<
      void,
      Schemas['CreateReportDto'] & { handle: string }
    >({
      query: ({ handle, ...data }) => ({
        url: `/profiles/${handle}/reports`,
        method: 'POST',
        data,
      }),
    }),
    deletePost: build.mutation<void, string>({
      query: postId => ({ url: `/posts/${postId}`, method: 'DELETE' }),
      invalidatesTags: ['Social'],
    }),
  }),
});

export const {
  useListFeedInfiniteQuery,
  useListProfilePostsInfiniteQuery,
  useListCollectorsInfiniteQuery,
  useGetProfileQuery,
  useSearchCollectorsQuery,
  useListSuggestionsQuery,
  useChangeRelationshipMutation,
  useCreateReportMutation,
  useDeletePostMutation,
} = socialApi;
