export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, as a decimal string. */
  priceEur: string;
}

/** The store's proof of a subscription. Only the server decides what it grants. */
export interface Entitlement {
  receipt: string;
  /** An ISO 8601 timestamp. */
  expiresAt: string;
}

export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  /** Resolves to null if the user cancels. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** Queries the store account, which may prompt for its password. Null if it has no purchase. */
  restore(): Promise<Entitlement | null>;
  /** Resolves to the newest entitlement that the device holds, without a prompt. */
  entitlement(): Promise<Entitlement | null>;
}
