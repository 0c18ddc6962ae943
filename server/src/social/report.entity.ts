import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { Profile } from '../profiles/profile.entity';
import { Post } from './post.entity';

export const REPORT_REASONS = ['spam', 'offensive', 'fraud', 'other'] as const;

@Entity('reports')
export class Report {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: number;

  @Column('uuid')
  @Index()
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  reporterId!: string;

  @Column('uuid')
  @Index()
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  reportedId!: string;

  /** Null for a report of the profile, and after the post's deletion. */
  @Column('uuid', { nullable: true })
  @Index()
  @ForeignKey(() => Post, { onDelete: 'SET NULL' })
  postId!: string | null;

  @Column('text')
  reason!: (typeof REPORT_REASONS)[number];

  /** The caption or bio at the time of the report. */
  @Column('text')
  reportedText!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
