import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';

/** The ECB's reference rates of one day. */
@Entity('exchange_rates')
export class DailyRates {
  @PrimaryColumn('date')
  date!: CalendarDate;

  /** Currency units per euro as decimal strings, by ISO 4217 code. */
  @Column('jsonb')
  rates!: Record<string, string>;
}
