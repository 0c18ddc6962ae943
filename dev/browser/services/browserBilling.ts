import type { Billing, Entitlement } from '../../../src/services/Billing';
import { devApi } from '../devApi';

const ENTITLEMENT_STORAGE_KEY = 'foilworth.billing.entitlement';

async function loadEntitlement(): Promise<Entitlement | null> {
  return JSON.parse(localStorage.getItem(ENTITLEMENT_STORAGE_KEY) ?? 'null');
}

/** Charges nothing. Only the dev server accepts its receipts. */
export const browserBilling: Billing = {
  getPlans: async () => [
    { id: 'yearly', period: 'year', priceEur: '39.99' },
    { id: 'monthly', period: 'month', priceEur: '4.99' },
  ],
  async purchase(planId) {
    const { data: entitlement } = await devApi.post<Entitlement>('/purchases', {
      planId,
    });
    localStorage.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
    return entitlement;
  },
  restore: loadEntitlement,
  entitlement: loadEntitlement,
};
