import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';
import type { EstimateReason } from '../prices/price-quote.dto';
import type { Tier } from '../prices/tier';
import { Profile } from '../profiles/profile.entity';

/** A fired alert. It copies its target, so a later edit of the rule or the item cannot change it. */
@Entity('alerts')
@Index(['ownerId', 'id'])
@Index(['deliveredAt', 'ownerId'])
export class Alert {
  /** One user's alerts are delivered in the order of their ids. */
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: number;

  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  refId!: string;

  @Column('text', { nullable: true })
  finish!: string | null;

  @Column('text')
  tier!: Tier;

  @Column('bigint')
  baseCents!: Cents;

  @Column('bigint')
  priceCents!: Cents;

  @Column('date')
  priceDate!: CalendarDate;

  @Column('text')
  source!: string;

  @Column('text', { nullable: true })
  estimateReason!: EstimateReason | null;

  /** Null while quiet hours hold the alert. */
  @Column('timestamptz', { nullable: true })
  deliveredAt!: Date | null;

  /** True until a device has shown the alert as a notification. */
  @Column('boolean', { default: false })
  isPushPending!: boolean;

  /** The attempt that sent the alert's e-mail. Null until one has. */
  @Column('uuid', { nullable: true })
  mailAttemptId!: string | null;
}
