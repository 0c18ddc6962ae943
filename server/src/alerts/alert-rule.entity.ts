import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { EpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import { Profile } from '../profiles/profile.entity';
import { VaultItem } from '../valuation/vault-item.entity';
import { Watch } from './watch.entity';

export const DIRECTIONS = ['up', 'down', 'both'] as const;

/** Exactly one of `vaultItemId` and `watchId` is set. */
@Entity('alert_rules')
@Index(['ownerId', 'sequence'])
@Index(['ownerId'], { where: 'is_held_by_cooldown' })
export class AlertRule {
  @PrimaryColumn('uuid')
  id!: string;

  /** The order of insertion. */
  @Column({ type: 'bigint', generated: 'increment' })
  sequence!: number;

  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => VaultItem, { onDelete: 'CASCADE' })
  vaultItemId!: string | null;

  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => Watch, { onDelete: 'CASCADE' })
  watchId!: string | null;

  /** In tenths of a percent, so that the comparison needs only integers. */
  @Column('integer')
  thresholdPermille!: number;

  @Column('text')
  direction!: (typeof DIRECTIONS)[number];

  @Column('integer')
  cooldownHours!: number;

  @Column('boolean')
  enabled!: boolean;

  /** The unit price that a move is measured from. Null while the target has no price. */
  @Column('bigint', { nullable: true })
  baseCents!: Cents | null;

  /** The day on which the source gave `baseCents`. */
  @Column('integer', { nullable: true })
  baseDay!: EpochDay | null;

  /** Identifies the card, tier, source and linked products that `baseCents` came from. */
  @Column('text', { nullable: true })
  baseKey!: string | null;

  @Column('timestamptz', { nullable: true })
  lastFiredAt!: Date | null;

  /** True if the rule would have fired at its last check but for the cooldown. */
  @Column('boolean', { default: false })
  isHeldByCooldown!: boolean;
}
