import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';

/** One row for each load that changed a price, a link or the catalog. */
@Entity('price_revisions')
export class PriceRevision {
  @PrimaryColumn('integer')
  revision!: number;

  /** Prices before this date are as in the previous revision. */
  @Column('date')
  firstChangedDate!: CalendarDate;

  @Column('date', { nullable: true })
  newestMarketDate!: CalendarDate | null;
}
