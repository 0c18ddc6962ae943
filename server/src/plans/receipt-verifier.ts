export interface VerifiedPurchase {
  /** Identifies the subscription. Every renewal's receipt has the same id. */
  purchaseId: string;
  expiresAt: Date;
}

/** Checks a store's receipts. An entry point provides it in a global module; the default is none. */
export abstract class ReceiptVerifier {
  /** Resolves to null if `receipt` is not genuine. Rejects if the store cannot be reached. */
  abstract verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
