import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { LoadedFile } from '../loaded-file.entity';

/** A row of the last loaded version of a sales file. Several files can list one sale. */
@Entity('listed_sales')
export class ListedSale {
  @PrimaryColumn('integer')
  @ForeignKey(() => LoadedFile, { onDelete: 'CASCADE' })
  fileId!: number;

  @PrimaryColumn('text', { collation: 'C' })
  saleKey!: string;

  @Column('integer')
  line!: number;
}
