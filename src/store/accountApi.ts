import type { Schemas } from '../types/api';
import { api } from './api';

export type Account = Schemas['AccountDto'];

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<Account, Schemas['UpdateAccountDto']>({
      query: data => ({ url: '/me', method: 'PATCH', data }),
      // Shown at once, so that a switch does not jump back until the refetch.
      onQueryStarted: (_changes, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => {
            dispatch(
              accountApi.util.updateQueryData(
                'getAccount',
                undefined,
                () => data,
              ),
            );
          },
          () => undefined,
        ),
      // The time zone decides which day the vault's figures end on.
      invalidatesTags: (_account, _failure, changes) =>
        changes.timezone ? ['Account', 'Vault'] : ['Account', 'Social'],
    }),
    listTimezones: build.query<Schemas['TimezonesDto'], void>({
      query: () => ({ url: '/timezones' }),
    }),
  }),
});

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useListTimezonesQuery,
} = accountApi;
