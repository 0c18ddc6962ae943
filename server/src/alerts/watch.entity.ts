import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Tier } from '../prices/tier';
import { Profile } from '../profiles/profile.entity';

@Entity('watches')
@Index(['ownerId', 'refId'])
export class Watch {
  @PrimaryColumn('uuid')
  id!: string;

  /** The order of insertion. */
  @Column({ type: 'bigint', generated: 'increment' })
  sequence!: number;

  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column({ type: 'text', collation: 'C' })
  refId!: string;

  /** Null for a sealed product. */
  @Column('text', { nullable: true })
  finish!: string | null;

  @Column('text')
  tier!: Tier;
}

/** What a watch or a vault item refers to. */
export type AlertTarget = Pick<Watch, 'refId' | 'finish' | 'tier'>;
