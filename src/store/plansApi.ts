import { toApiFailure } from '../services/ApiFailure';
import type { BillingPlan } from '../services/Billing';
import type { Schemas } from '../types/api';
import { api, type ThunkDependencies } from './api';

const plansApi = api.injectEndpoints({
  endpoints: build => ({
    getPlanLimits: build.query<Schemas['PlansDto'], void>({
      query: () => ({ url: '/plans' }),
    }),
    listBillingPlans: build.query<BillingPlan[], void>({
      queryFn: async (_argument, { extra }) => {
        const { billing } = (extra as ThunkDependencies).services;
        try {
          return { data: (await billing?.getPlans()) ?? [] };
        } catch (error) {
          return { error: toApiFailure(error) };
        }
      },
    }),
    redeemReceipt: build.mutation<void, string>({
      query: receipt => ({
        url: '/receipts',
        method: 'POST',
        data: { receipt },
      }),
      invalidatesTags: (_result, failure) =>
        failure ? [] : ['Account', 'Vault', 'Alerts'],
    }),
  }),
});

export const {
  useGetPlanLimitsQuery,
  useListBillingPlansQuery,
  useRedeemReceiptMutation,
} = plansApi;
