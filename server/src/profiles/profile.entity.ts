import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { UiLanguage } from '../common/schemas';

export const PLANS = ['free', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

@Entity('profiles')
export class Profile {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Verified and lower-case. It identifies the account for every sign-in method. */
  @Column('text', { unique: true })
  email!: string;

  /** The C collation lets a prefix search use the index. */
  @Column({ type: 'text', unique: true, collation: 'C' })
  handle!: string;

  @Column('text')
  displayName!: string;

  @Column('text', { nullable: true })
  avatarUrl!: string | null;

  @Column('text', { default: '' })
  bio!: string;

  @Column('boolean', { default: true })
  isPrivate!: boolean;

  @Column('boolean', { default: false })
  showVaultValue!: boolean;

  /** The plan last granted. `PlanService.getPlan` also applies `planExpiresAt`. */
  @Column('text', { default: 'free' })
  plan!: Plan;

  @Column('timestamptz', { nullable: true })
  planExpiresAt!: Date | null;

  /** Counted scans in the scan day that ends at `scanDayEndsAt`. */
  @Column('integer', { default: 0 })
  scansToday!: number;

  @Column('timestamptz', { nullable: true })
  scanDayEndsAt!: Date | null;

  /** `HH:mm` in `timezone`. */
  @Column('text', { nullable: true })
  quietStart!: string | null;

  @Column('text', { nullable: true })
  quietEnd!: string | null;

  @Column('boolean', { default: true })
  pushAlertsEnabled!: boolean;

  @Column('boolean', { default: true })
  emailAlertsEnabled!: boolean;

  @Column('text')
  timezone!: string;

  /** The language of e-mail to this user. */
  @Column('text')
  language!: UiLanguage;

  @Column('timestamptz')
  createdAt!: Date;
}
