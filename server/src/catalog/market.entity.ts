import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The `finish` of a sealed product's market, and of an input row that names no finish. */
export const NO_FINISH = '';

/** One finish of a card, or a sealed product, with the verified products that price it. */
@Entity('markets')
export class Market {
  @PrimaryColumn('text', { collation: 'C' })
  marketKey!: string;

  @PrimaryColumn('text')
  finish!: string;

  /** The default finish has index 0. */
  @Column('integer')
  finishIndex!: number;

  @Index()
  @Column('integer', { nullable: true })
  cardmarketId!: number | null;

  /** Whether prices come from the guide's `-holo` fields. */
  @Column('boolean')
  usesHoloFields!: boolean;

  /** The card's finishes or fields change if a guide gives this product a `low-holo`. */
  @Column('boolean')
  awaitsReverseListing!: boolean;

  /** A first edition whose Cardmarket product also covers another print. */
  @Column('boolean')
  isSharedFirstEdition!: boolean;

  @Column('integer', { nullable: true })
  tcgplayerId!: number | null;

  @Column('integer', { nullable: true })
  pricechartingId!: number | null;
}

export type MarketIdentity = Pick<Market, 'marketKey' | 'finish'>;

/** Returns a string that identifies a market in a Map. */
export function getMarketId({ marketKey, finish }: MarketIdentity): string {
  return `${marketKey}|${finish}`;
}
