import { Column, Entity, PrimaryColumn } from 'typeorm';
import { CsvRecord } from '../../prices/csv-record';

/** A row of links.csv. It outranks the catalog's product id. */
@Entity('operator_links')
export class OperatorLink extends CsvRecord {
  @PrimaryColumn('text', { collation: 'C' })
  marketKey!: string;

  /** Empty for the card's default finish. */
  @PrimaryColumn('text')
  finish!: string;

  /** Null if no product may price the finish. */
  @Column('integer', { nullable: true })
  productId!: number | null;

  /** False once the operator has withdrawn the link. */
  @Column('boolean')
  isActive!: boolean;
}
