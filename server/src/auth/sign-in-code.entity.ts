import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import type { UiLanguage } from '../common/schemas';

@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: number;

  @Column('text')
  @Index()
  email!: string;

  @Column('text')
  language!: UiLanguage;

  /** Null, like `expiresAt`, until the mail job sends the code. */
  @Column('text', { nullable: true })
  codeHash!: string | null;

  @Column('integer', { default: 0 })
  attemptCount!: number;

  @Column('boolean', { default: false })
  isUsed!: boolean;

  @Column('timestamptz')
  requestedAt!: Date;

  @Column('timestamptz', { nullable: true })
  expiresAt!: Date | null;
}
