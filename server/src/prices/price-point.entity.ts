import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';
import { ConvertedCsvRecord } from './csv-record';

/** One row of the price CSV, or one price of PriceCharting's guide. */
@Entity('price_points')
@Index(['fileId'])
export class PricePoint extends ConvertedCsvRecord {
  /** A catalog market key, or `pricecharting:<id>`. */
  @PrimaryColumn('text', { collation: 'C' })
  marketKey!: string;

  @PrimaryColumn('date')
  @Index()
  date!: CalendarDate;

  /** Empty for the card's default finish, whichever that is. */
  @PrimaryColumn('text', { collation: 'C' })
  finish!: string;

  /** Empty unless the price is for one western language alone. */
  @PrimaryColumn('text', { collation: 'C' })
  language!: string;

  /** A tier, or `ANY_<grade>`. */
  @PrimaryColumn('text', { collation: 'C' })
  tier!: string;

  @PrimaryColumn('text', { collation: 'C' })
  source!: string;

  @Column('integer', { nullable: true })
  askLowCents!: Cents | null;

  @Column('integer', { nullable: true })
  trendCents!: Cents | null;

  @Column('integer', { nullable: true })
  soldAverageCents!: Cents | null;

  /** Sales in the 7 days that end on `date`. Null if unknown. */
  @Column('integer', { nullable: true })
  salesCount!: number | null;
}
