import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { CardLanguage } from './catalog-entry.dto';

/** A print variant as TCGdex states it. Its product ids are unverified. */
export interface CardVariant {
  /** In the card's language, so only an English or Japanese card's is a finish key. */
  finish: string;
  /** The same in every language. Null for a placeholder variant. */
  variantId: string | null;
  cardmarketId: number | null;
  tcgplayerId: number | null;
}

/** One printing of a card in one language. */
@Entity('cards')
export class Card {
  @PrimaryColumn('text', { collation: 'C' })
  refId!: string;

  @Index()
  @Column({ type: 'text', collation: 'C' })
  marketKey!: string;

  @Column('text')
  language!: CardLanguage;

  @Column('text')
  setId!: string;

  @Column('text')
  setName!: string;

  /** The denominator of the printed number. */
  @Column('integer', { nullable: true })
  setOfficialCount!: number | null;

  @Column('text')
  number!: string;

  @Column('text')
  name!: string;

  @Column('text', { nullable: true })
  rarity!: string | null;

  @Column('text', { nullable: true })
  category!: string | null;

  @Column('text', { nullable: true })
  illustrator!: string | null;

  @Column('integer', { nullable: true })
  hp!: number | null;

  @Column('text', { nullable: true })
  regulationMark!: string | null;

  @Column('jsonb')
  dexIds!: number[];

  @Column('jsonb')
  attacks!: { name: string; damage: string | null }[];

  @Column('jsonb')
  abilities!: string[];

  @Column('jsonb')
  variants!: CardVariant[];

  @Column('integer', { nullable: true })
  cardmarketId!: number | null;

  @Column('integer', { nullable: true })
  tcgplayerId!: number | null;
}
