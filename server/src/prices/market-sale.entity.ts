import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';
import { ConvertedCsvRecord } from './csv-record';

/** One row of the sales CSV. `finish`, `language` and `tier` are as in a price point. */
@Entity('market_sales')
@Index(['fileId'])
export class MarketSale extends ConvertedCsvRecord {
  /** The sale id, or else the card, tier, date, price and finish, with the finish last. */
  @PrimaryColumn('text', { collation: 'C' })
  saleKey!: string;

  @Index()
  @Column({ type: 'text', collation: 'C' })
  marketKey!: string;

  @Index()
  @Column('date')
  date!: CalendarDate;

  @Column('text')
  finish!: string;

  @Column('text')
  language!: string;

  @Column('text')
  tier!: string;

  @Column('text')
  source!: string;

  @Column('integer')
  priceCents!: Cents;

  /** The row is kept, so that an older file with the same sale cannot restore it. */
  @Column('boolean', { default: false })
  isWithdrawn!: boolean;
}
