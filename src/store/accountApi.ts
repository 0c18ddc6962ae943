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
      // The time zone decides which day the vault's figures end on.
      invalidatesTags: (_account, _failure, changes) =>
        changes.timezone ? ['Account', 'Vault'] : ['Account'],
    }),
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation } = accountApi;
