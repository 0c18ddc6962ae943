import type { CardSet } from '../catalog/card-set.entity';
import type { Card } from '../catalog/card.entity';
import type { Market } from '../catalog/market.entity';
import { getMarketKey } from '../catalog/ref-id';
import type { SealedProduct } from '../catalog/sealed-product.entity';

export interface SnapshotCard extends Pick<
  Card,
  | 'refId'
  | 'marketKey'
  | 'language'
  | 'setId'
  | 'setName'
  | 'setOfficialCount'
  | 'number'
  | 'name'
  | 'rarity'
  | 'illustrator'
  | 'hp'
  | 'dexIds'
> {
  /** The set's row in the card's language, if the catalog has one. */
  set: CardSet | undefined;
}

/** The whole catalog at one revision. Its readers share it and must not mutate it. */
export interface CatalogSnapshot {
  /** The printings of each card. Derived printings are not listed. */
  cardsByMarketKey: ReadonlyMap<string, readonly SnapshotCard[]>;
  /** The finishes of each card with their product ids, the default finish first. */
  marketsByKey: ReadonlyMap<string, readonly Market[]>;
  sets: readonly CardSet[];
  sealedProducts: readonly SealedProduct[];
}

/** Identifies a set in all western languages, apart from a Japanese set with the same id. */
export function getSetKey(language: string, setId: string): string {
  return getMarketKey(`${language}:${setId}`);
}
