import type { Tier } from './tier';

export interface PriceTarget {
  refId: string;
  /** Null for a card's default finish, and for a sealed product. */
  finish: string | null;
  /** On each day, the first of these that has a price gives the value. */
  tiers: readonly Tier[];
}
