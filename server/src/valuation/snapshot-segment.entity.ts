import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';
import type { EncodedSnapshot } from './snapshot-encoding';

/** A vault's snapshots within one segment, so that a back-dated write changes few rows. */
@Entity('snapshot_segments')
export class SnapshotSegment {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  /** See `getSnapshotSegment`. */
  @PrimaryColumn('smallint')
  segment!: number;

  /** In order of days. A day on which nothing was owned, added or removed is absent. */
  @Column('json')
  snapshots!: EncodedSnapshot[];
}
