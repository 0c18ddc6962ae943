import type { VaultSummary } from '../types/vault';

/** A vault with only sold or opened items still has a history, so it is not empty. */
export function isVaultEmpty(summary: VaultSummary): boolean {
  return summary.itemCount + summary.soldCount + summary.openedCount === 0;
}
