import type { Schemas } from '../types/api';
import { api } from './api';

const insightsApi = api.injectEndpoints({
  endpoints: build => ({
    getInsights: build.query<Schemas['InsightsDto'], void>({
      query: () => ({ url: '/insights' }),
      providesTags: ['Vault'],
    }),
  }),
});

export const { useGetInsightsQuery } = insightsApi;
