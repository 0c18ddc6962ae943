import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';

/** A day for which a Cardmarket price guide is loaded. */
@Entity('price_guides')
export class PriceGuide {
  @PrimaryColumn('date')
  date!: CalendarDate;

  /** The guide's own timestamp. Of two guides for one day, the later one holds. */
  @Column('timestamptz')
  createdAt!: Date;

  /** A hash of the stored points, so that the same guide under another name changes nothing. */
  @Column('text')
  contentHash!: string;

  /** See market-load/series/guide-snapshot.ts. */
  @Column('bytea', { select: false })
  snapshot!: Buffer;

  @Column('integer')
  fileId!: number;

  /** Decides between two files with the same `createdAt`. */
  @Column('timestamptz')
  fileModifiedAt!: Date;
}
