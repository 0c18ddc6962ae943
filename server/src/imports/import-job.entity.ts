import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';
import type { Answers, ImportResultDto } from './import.dto';
import type { ColumnMapping } from './table/column-mapping';

@Entity('import_jobs')
export class ImportJob {
  @PrimaryColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  fileName!: string;

  @Column('text')
  fileHash!: string;

  /** Emptied, like `rowsJson`, once the import is confirmed. */
  @Column('text')
  fileText!: string;

  @Column('jsonb')
  mapping!: ColumnMapping;

  @Column('jsonb')
  answers!: Answers;

  /** The previewed ResolvedRows. It is text because jsonb is slow to write at this size. */
  @Column('text')
  rowsJson!: string;

  /** Null until the import is confirmed. */
  @Column('jsonb', { nullable: true })
  result!: ImportResultDto | null;

  @Column('timestamptz')
  createdAt!: Date;
}
