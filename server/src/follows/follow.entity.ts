import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';

/** `refused` records a denial, removal or block, which starts the follower's cooldown. */
export type FollowStatus = 'pending' | 'accepted' | 'refused';

@Entity('follows')
@Index(['followeeId', 'status'])
export class Follow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  followerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  followeeId!: string;

  @Column('text')
  status!: FollowStatus;

  @Column('timestamptz')
  updatedAt!: Date;
}
