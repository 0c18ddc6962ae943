import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { Cents } from '../common/money';
import type { Tier } from '../prices/tier';
import { Profile } from '../profiles/profile.entity';
import { VaultItem } from '../valuation/vault-item.entity';
import { Upload } from './upload.entity';

/** A shared pull. It copies the item's public fields, so that reading a post never reads a vault. */
@Entity('posts')
@Index(['authorId', 'sequence'])
export class Post {
  @PrimaryColumn('uuid')
  id!: string;

  /** The order of posting, and the page cursor. */
  @Column({ type: 'bigint', generated: 'increment' })
  @Index()
  sequence!: number;

  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  authorId!: string;

  @Column('uuid', { nullable: true })
  @Index()
  @ForeignKey(() => VaultItem, { onDelete: 'SET NULL' })
  vaultItemId!: string | null;

  @Column('uuid')
  @Index()
  @ForeignKey(() => Upload, { onDelete: 'CASCADE' })
  uploadId!: string;

  @Column('text')
  caption!: string;

  @Column('text')
  refId!: string;

  @Column('text', { nullable: true })
  finish!: string | null;

  @Column('text')
  tier!: Tier;

  /** The price of one unit at the time of posting. */
  @Column('bigint', { nullable: true })
  valueCents!: Cents | null;

  @Column('boolean')
  isEstimated!: boolean;

  @Column('text', { nullable: true })
  priceSource!: string | null;

  @Column('date', { nullable: true })
  priceDate!: CalendarDate | null;

  @Column('timestamptz')
  createdAt!: Date;
}
