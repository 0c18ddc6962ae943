import { Column, Entity, PrimaryColumn } from 'typeorm';

export const CARDMARKET_CATEGORIES = {
  single: 51,
  booster: 52,
  display: 53,
  eliteTrainerBox: 1016,
} as const;

/** An entry of Cardmarket's list of singles or of non-singles. */
@Entity('cardmarket_products')
export class CardmarketProduct {
  @PrimaryColumn('integer')
  id!: number;

  /** A single's name ends in its abilities and attacks: `Mew [Clairvoyance | Psychic]`. */
  @Column('text')
  name!: string;

  @Column('integer')
  categoryId!: number;

  @Column('integer', { nullable: true })
  expansionId!: number | null;
}
