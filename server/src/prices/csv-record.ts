import { Column } from 'typeorm';

/** The columns that tell which line of which CSV file a stored row came from. */
export abstract class CsvRecord {
  @Column('integer')
  fileId!: number;

  @Column('integer')
  line!: number;

  /** Where two files hold a row with the same key, the one modified later holds. */
  @Column('timestamptz')
  fileModifiedAt!: Date;
}

export abstract class ConvertedCsvRecord extends CsvRecord {
  /** The date, currency and amounts as written. While they stay the same, so do the stored euros. */
  @Column('text')
  originalAmounts!: string;
}
