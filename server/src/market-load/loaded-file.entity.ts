import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('loaded_files')
export class LoadedFile {
  @PrimaryGeneratedColumn()
  id!: number;

  /** Absolute, without a `.gz` suffix. */
  @Column('text', { unique: true })
  path!: string;

  /** Changes when the file does. Null while rows lack an exchange rate, so that it is read again. */
  @Column('text', { nullable: true })
  version!: string | null;

  /** Helps to tell whether the next version is truncated. */
  @Column('text', { nullable: true })
  lastLine!: string | null;
}
