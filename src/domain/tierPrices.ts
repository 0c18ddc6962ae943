import type { CardPrices, TierPrice } from '../types/prices';

export const RAW_TIER = 'raw_NM';

export function getBaseTier(refId: string): string {
  return refId.startsWith('sealed:') ? 'sealed' : RAW_TIER;
}

/** Returns the price of `tier`, or else the estimate that the server names for it. */
export function findTierPrice(
  { tiers, fallbacks }: Pick<CardPrices, 'tiers' | 'fallbacks'>,
  tier: string,
): TierPrice | null {
  const ownPrice = tiers.find(price => price.tier === tier);
  if (ownPrice) {
    return ownPrice;
  }
  const fallback = fallbacks?.find(({ tierPrefix }) =>
    tier.startsWith(tierPrefix),
  );
  const fallbackPrice = tiers.find(
    price => price.tier === fallback?.fallbackTier,
  );
  return fallback && fallbackPrice
    ? { ...fallbackPrice, estimateReason: fallback.estimateReason }
    : null;
}
