import { Column } from 'typeorm';

/** The columns that tell which CSV file a stored row came from. */
export abstract class CsvRecord {
  /** The currency and amounts as written. While they stay the same, so do the stored euros. */
  @Column('text')
  originalAmounts!: string;

  @Column('integer')
  fileId!: number;

  @Column('integer')
  line!: number;

  /** Where two files hold the same row, the one modified later holds. */
  @Column('timestamptz')
  fileModifiedAt!: Date;
}
