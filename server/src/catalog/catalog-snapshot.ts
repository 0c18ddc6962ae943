import type { CardSet } from './card-set.entity';
import type { Card } from './card.entity';
import type { CatalogImage } from './catalog-image.entity';
import type { Market } from './market.entity';
import { getMarketKey } from './ref-id';
import type { SealedProduct } from './sealed-product.entity';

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

export interface SnapshotProduct extends SealedProduct {
  set: CardSet | undefined;
}

export type SnapshotImage = Pick<
  CatalogImage,
  'refId' | 'fileName' | 'thumbnailFileName'
>;

/** All that the catalog has on some market keys. Its readers share it and must not mutate it. */
export interface CatalogSubset {
  /** The printings of each card. Derived printings are not listed. */
  cardsByMarketKey: ReadonlyMap<string, readonly SnapshotCard[]>;
  sealedProductsByRefId: ReadonlyMap<string, SnapshotProduct>;
  /** The finishes of each card with their product ids, the default finish first. */
  marketsByKey: ReadonlyMap<string, readonly Market[]>;
  /** In the order of their refIds. */
  imagesByMarketKey: ReadonlyMap<string, readonly SnapshotImage[]>;
}

/** The whole catalog at one revision. */
export interface CatalogSnapshot extends CatalogSubset {
  sets: readonly CardSet[];
}

/** Identifies a set in all western languages, apart from a Japanese set with the same id. */
export function getSetKey(language: string, setId: string): string {
  return getMarketKey(`${language}:${setId}`);
}
