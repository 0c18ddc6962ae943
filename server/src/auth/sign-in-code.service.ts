import { randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { IsNull, LessThan, MoreThan } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { UiLanguage } from '../common/schemas';
import { getRateLimit, SETTINGS, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JOB_PRIORITY, JobQueue } from '../jobs/job-queue';
import { Mailer } from '../mail/mailer';
import { SignInCode } from './sign-in-code.entity';
import { createSignInMail } from './sign-in-mail';
import { TokenService } from './token.service';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RETENTION_HOURS = 2;
const SEND_CODE_JOB = 'send_sign_in_code';
// With exponential backoff, the last attempt runs about 30 minutes after the request.
const MAX_SEND_ATTEMPTS = 8;

@Injectable()
export class SignInCodeService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly mailer: Mailer,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  /** Never reads profiles, so the response cannot reveal whether `email` has an account. */
  requestCode(email: string, language: UiLanguage): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { manager } = this.database;
      const now = this.clock.now();
      await this.database.query(
        'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
        [email],
      );
      const recentCount = await manager.countBy(SignInCode, {
        email,
        requestedAt: MoreThan(subHours(now, 1)),
      });
      const limit = getRateLimit(this.settings, 'RATE_LIMIT_CODES_PER_HOUR');
      if (recentCount >= limit) {
        throw new ApiError(
          429,
          'code_send_limit',
          `email has reached the limit of ${limit} codes per hour.`,
        );
      }
      await manager.update(SignInCode, { email }, { isUsed: true });
      const { id } = await manager.save(SignInCode, {
        email,
        language,
        requestedAt: now,
      });
      await this.jobs.enqueue(
        SEND_CODE_JOB,
        { codeId: id },
        { priority: JOB_PRIORITY.interactive, maxAttempts: MAX_SEND_ATTEMPTS },
      );
    });
  }

  /** Generates the code here, so that its plain text is in no job payload. */
  @JobHandler({ name: SEND_CODE_JOB })
  async sendCode({ codeId }: { codeId: number }): Promise<void> {
    const { manager } = this.database;
    const unsentRequest = { id: codeId, isUsed: false, codeHash: IsNull() };
    const request = await manager.findOneBy(SignInCode, unsentRequest);
    if (!request) {
      return;
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const codeHash = this.tokens.hashValues(request.email, code);
    await this.mailer.sendMail(
      request.email,
      createSignInMail(request.language, code, CODE_LIFETIME_MINUTES),
      {
        key: `sign-in:${codeId}:${request.requestedAt.toISOString()}`,
        markSent: async () => {
          const { affected } = await manager.update(SignInCode, unsentRequest, {
            codeHash,
            expiresAt: addMinutes(this.clock.now(), CODE_LIFETIME_MINUTES),
          });
          return affected !== 0;
        },
        markUnsent: () =>
          manager.update(
            SignInCode,
            { id: codeId, codeHash },
            { codeHash: null, expiresAt: null },
          ),
      },
    );
  }

  /** Counts the attempt and uses up the code in one statement, so parallel guesses all count. */
  async consumeCode(email: string, code: string): Promise<void> {
    const [attempt] = await this.database.query<{ isMatch: boolean }>(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
       WHERE email = $1 AND NOT is_used AND expires_at > $3 AND attempt_count < $4
       RETURNING is_used AS "isMatch"`,
      [
        email,
        this.tokens.hashValues(email, code),
        this.clock.now(),
        MAX_ATTEMPT_COUNT,
      ],
    );
    if (!attempt?.isMatch) {
      throw new ApiError(
        401,
        'code_invalid',
        'code is wrong, expired or already used.',
      );
    }
  }

  @JobHandler({ name: 'delete_expired_sign_in_codes', schedule: '5 * * * *' })
  async deleteExpiredCodes(): Promise<void> {
    await this.database.manager.delete(SignInCode, {
      requestedAt: LessThan(subHours(this.clock.now(), RETENTION_HOURS)),
    });
  }
}
