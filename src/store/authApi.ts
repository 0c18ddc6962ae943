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
  }),
});

export const { useRequestCodeMutation, useSubmitCodeMutation } = authApi;
