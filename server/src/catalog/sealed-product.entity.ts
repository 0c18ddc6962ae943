import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CardLanguage, ProductType } from './catalog-entry.dto';

/** Derived from Cardmarket's list of non-singles. */
@Entity('sealed_products')
export class SealedProduct {
  @PrimaryColumn('text', { collation: 'C' })
  refId!: string;

  @Column('text')
  name!: string;

  @Column('text')
  productType!: ProductType;

  @Column('text', { nullable: true })
  language!: CardLanguage | null;

  /** With `setId`, the key of the product's set. */
  @Column('text', { nullable: true })
  setLanguage!: CardLanguage | null;

  @Column('text', { nullable: true })
  setId!: string | null;
}
