import { createHmac, timingSafeEqual, webcrypto } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock';
import { SETTINGS, type Settings } from '../config/settings';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const JWT_ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sid: string;
  exp: number;
}

/** Signs and verifies with JWT_SECRET. */
@Injectable()
export class TokenService {
  private readonly jwtKey: Promise<webcrypto.CryptoKey>;
  /** Spares the signature check only. Every request still looks up its session. */
  private readonly claimsByToken = new LRUCache<string, Claims>({
    max: MAX_CACHED_TOKEN_COUNT,
  });

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    this.jwtKey = webcrypto.subtle.importKey(
      'raw',
      Buffer.from(settings.JWT_SECRET),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  /** Keyed, so that a database dump does not allow an offline search of six-digit codes. */
  hashValues(...values: string[]): string {
    return createHmac('sha256', this.settings.JWT_SECRET)
      .update(JSON.stringify(values))
      .digest('base64url');
  }

  async createAccessToken(
    profileId: string,
    sessionId: string,
  ): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: JWT_ALGORITHM })
      .setSubject(profileId)
      .setIssuedAt(this.clock.now())
      .setExpirationTime(
        addMinutes(this.clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES),
      )
      .sign(await this.jwtKey);
  }

  /** Returns the session id of a valid, unexpired `accessToken`. */
  async verifyAccessToken(accessToken: string): Promise<string | null> {
    const currentDate = this.clock.now();
    const cachedClaims = this.claimsByToken.get(accessToken);
    if (cachedClaims && fromUnixTime(cachedClaims.exp) > currentDate) {
      return cachedClaims.sid;
    }
    try {
      const { payload } = await jwtVerify<Claims>(
        accessToken,
        await this.jwtKey,
        { algorithms: [JWT_ALGORITHM], currentDate },
      );
      this.claimsByToken.set(accessToken, payload);
      return payload.sid;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return null;
      }
      throw error;
    }
  }

  /** The same `sessionId` and `seed` always give the same token. */
  createRefreshToken(sessionId: string, seed: string): string {
    return this.signRefreshToken(
      sessionId,
      this.hashValues('refresh-nonce', seed),
    );
  }

  /** Returns the session id of a `refreshToken` that this server issued, current or rotated. */
  verifyRefreshToken(refreshToken: string): string | null {
    const [sessionId, nonce = ''] = refreshToken.split('.');
    const expected = Buffer.from(this.signRefreshToken(sessionId, nonce));
    const actual = Buffer.from(refreshToken);
    return actual.length === expected.length &&
      timingSafeEqual(actual, expected)
      ? sessionId
      : null;
  }

  private signRefreshToken(sessionId: string, nonce: string): string {
    return [
      sessionId,
      nonce,
      this.hashValues('refresh-signature', sessionId, nonce),
    ].join('.');
  }
}
