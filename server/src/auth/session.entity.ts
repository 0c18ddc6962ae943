import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';

/** One signed-in device. Deleting the row ends its access and refresh tokens at once. */
@Entity('sessions')
export class Session {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @Index()
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  profileId!: string;

  @Column('text')
  refreshTokenHash!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
