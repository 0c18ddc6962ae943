import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { RefType } from '../catalog/catalog-entry.dto';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';
import type { Condition, Grader, Tier } from '../prices/tier';
import { Profile } from '../profiles/profile.entity';

export const ITEM_STATES = ['owned', 'sold', 'opened', 'deleted'] as const;
export type ItemState = (typeof ITEM_STATES)[number];

export const MAX_ITEM_QUANTITY = 999;
export const MAX_NOTE_LENGTH = 500;

/** One purchase, or the part of one that was sold or opened. */
export class ItemFields {
  @PrimaryColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  state!: ItemState;

  @Column('text')
  refType!: RefType;

  @Column({ type: 'text', collation: 'C' })
  refId!: string;

  /** Null for a sealed product. */
  @Column('text', { nullable: true })
  finish!: string | null;

  @Column('text', { nullable: true })
  condition!: Condition | null;

  @Column('text', { nullable: true })
  grader!: Grader | null;

  @Column('real', { nullable: true })
  grade!: number | null;

  /** Derived from `refType`, `condition`, `grader` and `grade`. */
  @Column('text')
  tier!: Tier;

  @Column('integer')
  quantity!: number;

  /** Per unit. */
  @Column('bigint', { nullable: true })
  purchasePriceCents!: Cents | null;

  @Column('date')
  acquiredAt!: CalendarDate;

  /** The date of the sale or opening: the first day on which the item does not count. */
  @Column('date', { nullable: true })
  disposedAt!: CalendarDate | null;

  /** Per unit. */
  @Column('bigint', { nullable: true })
  salePriceCents!: Cents | null;

  @Column('text', { nullable: true })
  note!: string | null;

  @Column('timestamptz')
  createdAt!: Date;

  /** The item that a partial sale or opening split this one from. An undo merges it back. */
  @Column('uuid', { nullable: true })
  splitFromId!: string | null;

  @Column('text', { nullable: true })
  stateBeforeDeletion!: ItemState | null;

  /** The vault's size before this item left it. An undo may return to it despite the plan limit. */
  @Column('integer', { nullable: true })
  unitCountBeforeRemoval!: number | null;
}

/** An item with the cached columns that SQL sums, sorts and filters. `VaultCache` dates them. */
@Entity('vault_items')
export class VaultItem extends ItemFields {
  /** The order of insertion. It breaks ties in every sort. */
  @Column({ type: 'bigint', generated: 'increment' })
  sequence!: number;

  @Column('bigint', { nullable: true })
  valueCents!: Cents | null;

  @Column('bigint', { nullable: true })
  profitCents!: Cents | null;

  @Column('boolean', { default: false })
  isEstimated!: boolean;

  @Column('bigint', { nullable: true })
  psa10ValueCents!: Cents | null;

  /** The market move over 7 days. Null unless the item was owned for all of them. */
  @Column('bigint', { nullable: true })
  weekMoveCents!: Cents | null;

  /** The same over 30 days. */
  @Column('bigint', { nullable: true })
  monthMoveCents!: Cents | null;

  @Column('integer', { nullable: true })
  weeklySalesCount!: number | null;

  @Column('text', { nullable: true })
  setKey!: string | null;

  @Column('text', { nullable: true })
  setName!: string | null;

  @Column('text', { default: '' })
  searchText!: string;
}
