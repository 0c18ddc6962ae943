import type { Schemas } from '../types/api';
import { api } from './api';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, Schemas['RequestCodeDto']>({
      query: data => ({ url: '/auth/code', method: 'POST', data }),
    }),
    submitCode: build.mutation<Schemas['TokensDto'], Schemas['LoginDto']>({
      query: data => ({ url: '/auth/login', method: 'POST', data }),
    }),
    listProviders: build.query<Schemas['ProvidersDto'], void>({
      query: () => ({ url: '/auth/social/providers' }),
    }),
    startSocialSignIn: build.mutation<Schemas['SignInFlowDto'], string>({
      query: providerId => ({
        url: `/auth/social/${providerId}/flows`,
        method: 'POST',
      }),
    }),
    finishSocialSignIn: build.mutation<
      Schemas['TokensDto'],
      Schemas['SocialLoginDto']
    >({
      query: data => ({ url: '/auth/social', method: 'POST', data }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useSubmitCodeMutation,
  useListProvidersQuery,
  useStartSocialSignInMutation,
  useFinishSocialSignInMutation,
} = authApi;
