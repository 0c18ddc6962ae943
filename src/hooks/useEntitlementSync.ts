import { isAfter } from 'date-fns/isAfter';
import { useEffect, useRef } from 'react';
import { isTransientFailure, toApiFailure } from '../services/ApiFailure';
import { useGetAccountQuery } from '../store/accountApi';
import { useRedeemReceiptMutation } from '../store/plansApi';
import { useServices } from './useServices';

/**
 * Sends the server a receipt that it lacks: a renewal, or a purchase whose request failed.
 * It runs after each fetch of the account, so at start, on foreground and on reconnect.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { data: account, fulfilledTimeStamp } = useGetAccountQuery();
  const [redeemReceipt] = useRedeemReceiptMutation();
  const sentReceiptRef = useRef<string | null>(null);
  const planExpiresAt = account?.planExpiresAt ?? 0;

  useEffect(() => {
    async function sendNewerReceipt(): Promise<void> {
      const entitlement = await billing?.entitlement().catch(() => null);
      if (
        !entitlement ||
        entitlement.receipt === sentReceiptRef.current ||
        !isAfter(entitlement.expiresAt, planExpiresAt)
      ) {
        return;
      }
      sentReceiptRef.current = entitlement.receipt;
      const { error } = await redeemReceipt(entitlement.receipt);
      if (error && isTransientFailure(toApiFailure(error))) {
        sentReceiptRef.current = null;
      }
    }

    if (fulfilledTimeStamp) {
      void sendNewerReceipt();
    }
  }, [billing, fulfilledTimeStamp, planExpiresAt, redeemReceipt]);
}
