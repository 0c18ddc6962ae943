import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';

/** One row of a Cardmarket guide. The date leads the key, so a new day only appends. */
@Entity('guide_points')
export class GuidePoint {
  @PrimaryColumn('date')
  date!: CalendarDate;

  @PrimaryColumn('integer')
  productId!: number;

  @Column('integer', { nullable: true })
  askLowCents!: Cents | null;

  @Column('integer', { nullable: true })
  trendCents!: Cents | null;

  @Column('integer', { nullable: true })
  soldAverageCents!: Cents | null;

  @Column('integer', { nullable: true })
  holoAskLowCents!: Cents | null;

  @Column('integer', { nullable: true })
  holoTrendCents!: Cents | null;

  @Column('integer', { nullable: true })
  holoSoldAverageCents!: Cents | null;
}
