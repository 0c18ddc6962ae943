import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';

@Entity('idempotency_keys')
export class IdempotencyRecord {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  profileId!: string;

  @PrimaryColumn('text')
  key!: string;

  @Column('text')
  requestHash!: string;

  /** Null for a response with no body. */
  @Column('text', { nullable: true })
  responseJson!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
