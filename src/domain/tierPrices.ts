import type { TierPrice } from '../types/prices';
import { parseTier } from './grading';

export const RAW_TIER = 'raw_NM';

export function getBaseTier(refId: string): string {
  return refId.startsWith('sealed:') ? 'sealed' : RAW_TIER;
}

/** Returns the price of `tier`, or else the raw price marked as an estimate. */
export function findTierPrice(
  prices: readonly TierPrice[],
  tier: string,
): TierPrice | null {
  const ownPrice = prices.find(price => price.tier === tier);
  const rawPrice = prices.find(price => price.tier === RAW_TIER);
  if (ownPrice || !rawPrice) {
    return ownPrice ?? null;
  }
  return {
    ...rawPrice,
    estimateReason: parseTier(tier).grader
      ? 'estimated_from_raw'
      : 'not_adjusted_for_condition',
  };
}
