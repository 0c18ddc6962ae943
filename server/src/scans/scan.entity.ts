import { Column, Entity, ForeignKey, PrimaryColumn, Unique } from 'typeorm';
import { Profile } from '../profiles/profile.entity';
import type { Recognition } from '../recognition/recognition';
import type { ScanStatus } from './scan-status';

@Entity('scans')
@Unique(['ownerId', 'idempotencyKey'])
export class Scan {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text', { nullable: true })
  idempotencyKey!: string | null;

  /** Detects an Idempotency-Key that is reused for another image. */
  @Column('text')
  imageHash!: string;

  /** `withheld` means recognised, but neither counted nor revealed because of the daily limit. */
  @Column('text')
  status!: ScanStatus | 'withheld';

  @Column('jsonb', { nullable: true })
  recognition!: Recognition | null;

  /** Present only until the job has run. As a column, it commits and is deleted with its scan. */
  @Column('bytea', { nullable: true, select: false })
  frame!: Buffer | null;

  @Column('integer', { default: 0 })
  attemptCount!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
