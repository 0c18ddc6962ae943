import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { LessThan } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import { UnauthorizedError } from '../http/request-context';
import { JobHandler } from '../jobs/job-handler.decorator';
import { Profile } from '../profiles/profile.entity';
import {
  USER_REVISIONS_QUERY,
  type UserRevisions,
} from '../revisions/revision.service';
import type { TokensDto } from './auth.dto';
import { Session } from './session.entity';
import { TokenService } from './token.service';

const SESSION_IDLE_TIMEOUT_DAYS = 90;

interface SessionProfile extends Profile {
  sessionId: string;
  /** Read with the session, so that a cached response needs no other query. */
  revisions: UserRevisions;
}

@Injectable()
export class SessionService {
  /** Every signed-in request calls this. */
  readonly findSessionProfile = this.database.createBatchedReader(
    (sessionIds: readonly string[]) => this.readSessionProfiles(sessionIds),
  );

  constructor(
    private readonly database: Database,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  async createSession(profileId: string): Promise<TokensDto> {
    const id = randomUUID();
    const refreshToken = this.tokens.createRefreshToken(id, randomUUID());
    await this.database.manager.insert(Session, {
      id,
      profileId,
      refreshTokenHash: this.tokens.hashValues(refreshToken),
      expiresAt: this.getExpiry(),
    });
    return {
      profileId,
      accessToken: await this.tokens.createAccessToken(profileId, id),
      refreshToken,
    };
  }

  /**
   * Replaces `currentToken`. A retry with the same `idempotencyKey` derives the same successor,
   * so a lost response signs nobody out. Any other reuse indicates theft and ends the session.
   */
  async rotateTokens(
    currentToken: string,
    idempotencyKey: string = randomUUID(),
  ): Promise<TokensDto> {
    const sessionId = this.tokens.verifyRefreshToken(currentToken);
    if (!sessionId) {
      throw new UnauthorizedError('refreshToken is invalid.');
    }
    const refreshToken = this.tokens.createRefreshToken(
      sessionId,
      currentToken + idempotencyKey,
    );
    const [session] = await this.database.query<{ profileId: string }>(
      `UPDATE sessions SET refresh_token_hash = $3, expires_at = $5
       WHERE id = $1 AND refresh_token_hash IN ($2, $3) AND expires_at > $4
       RETURNING profile_id AS "profileId"`,
      [
        sessionId,
        this.tokens.hashValues(currentToken),
        this.tokens.hashValues(refreshToken),
        this.clock.now(),
        this.getExpiry(),
      ],
    );
    if (!session) {
      await this.deleteSession(sessionId);
      throw new UnauthorizedError(
        'refreshToken is expired, revoked or already used.',
      );
    }
    return {
      profileId: session.profileId,
      accessToken: await this.tokens.createAccessToken(
        session.profileId,
        sessionId,
      ),
      refreshToken,
    };
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.manager.delete(Session, { id: sessionId });
  }

  @JobHandler({ name: 'delete_expired_sessions', schedule: '20 3 * * *' })
  async deleteExpiredSessions(): Promise<void> {
    await this.database.manager.delete(Session, {
      expiresAt: LessThan(this.clock.now()),
    });
  }

  private async readSessionProfiles(
    sessionIds: readonly string[],
  ): Promise<(SessionProfile | undefined)[]> {
    const rows = await this.database.query<SessionProfile>(
      `SELECT sessions.id AS "sessionId", ${this.database.getSelectList(Profile)},
         (SELECT to_json(revisions) FROM (${USER_REVISIONS_QUERY}) AS revisions) AS revisions
       FROM sessions JOIN profiles ON profiles.id = profile_id WHERE sessions.id = ANY(${formatKeyArray(1)}::uuid[])`,
      [sessionIds],
    );
    const profilesBySessionId = new Map(rows.map(row => [row.sessionId, row]));
    return sessionIds.map(id => profilesBySessionId.get(id));
  }

  private getExpiry(): Date {
    return addDays(this.clock.now(), SESSION_IDLE_TIMEOUT_DAYS);
  }
}
