import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { LessThan } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { IdempotencyRecord } from './idempotency-record.entity';
import { type ApiRequest, getIdempotencyKey } from './request-context';

// Longer than a session lasts unused, so an offline phone's retry always finds its key.
const RETENTION_DAYS = 100;

/** Hashes bytes, because the parsed body is not validated yet and can be nested to any depth. */
function hashRequest(request: ApiRequest): string {
  return createHash('sha256')
    .update(JSON.stringify([request.method, request.url]))
    .update(request.file?.buffer ?? request.rawBody ?? '')
    .digest('base64url');
}

@Injectable()
export class IdempotencyService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Calls `handleRequest`, or replays the stored response to the request's Idempotency-Key.
   * The caller holds the profile's lock, so the record and the write commit together.
   */
  async runOnce(
    profileId: string,
    request: ApiRequest,
    handleRequest: () => Promise<unknown>,
  ): Promise<unknown> {
    const key = getIdempotencyKey(request);
    if (!key) {
      return handleRequest();
    }
    const requestHash = hashRequest(request);
    const [record] = await this.database.query<IdempotencyRecord>(
      `SELECT ${this.database.getSelectList(IdempotencyRecord)} FROM idempotency_keys
       WHERE profile_id = $1 AND key = $2`,
      [profileId, key],
    );
    if (record && record.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'invalid_request',
        `Idempotency-Key "${key}" was used for a different request.`,
      );
    }
    if (record) {
      return record.responseJson === null
        ? undefined
        : JSON.parse(record.responseJson);
    }
    const response = await handleRequest();
    await this.database.query(
      `INSERT INTO idempotency_keys (profile_id, key, request_hash, response_json, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [
        profileId,
        key,
        requestHash,
        JSON.stringify(response) ?? null,
        this.clock.now(),
      ],
    );
    return response;
  }

  @JobHandler({
    name: 'delete_expired_idempotency_keys',
    schedule: '10 3 * * *',
  })
  async deleteExpiredRecords(): Promise<void> {
    await this.database.manager.delete(IdempotencyRecord, {
      createdAt: LessThan(subDays(this.clock.now(), RETENTION_DAYS)),
    });
  }
}
