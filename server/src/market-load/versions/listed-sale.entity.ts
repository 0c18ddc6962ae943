import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A row of the last loaded version of a sales file. Several files can list one sale. */
@Entity('listed_sales')
export class ListedSale {
  @PrimaryColumn('integer')
  fileId!: number;

  @PrimaryColumn('text', { collation: 'C' })
  saleKey!: string;

  @Column('integer')
  line!: number;
}
