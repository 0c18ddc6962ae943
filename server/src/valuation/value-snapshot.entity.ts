import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';
import { Profile } from '../profiles/profile.entity';

/**
 * A vault on one day. Every figure is a sum over items, so a write adds its difference.
 * A day on which nothing was owned, added or removed has no row.
 */
@Entity('value_snapshots')
export class ValueSnapshot {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @PrimaryColumn('date')
  date!: CalendarDate;

  @Column('bigint')
  totalCents!: Cents;

  /** Of the items that have a price on this day. */
  @Column('bigint')
  costCents!: Cents;

  @Column('bigint')
  marketMoveCents!: Cents;

  /** The previous day's value of the items that `marketMoveCents` covers. */
  @Column('bigint')
  moveBaseCents!: Cents;

  @Column('bigint')
  addedCents!: Cents;

  @Column('bigint')
  removedCents!: Cents;

  @Column('bigint')
  newlyPricedCents!: Cents;

  @Column('integer')
  unitCount!: number;

  @Column('integer')
  addedUnitCount!: number;

  @Column('integer')
  removedUnitCount!: number;
}

export type DailyValue = Omit<ValueSnapshot, 'ownerId'>;
