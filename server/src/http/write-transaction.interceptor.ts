import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { KeyedMutex } from '../common/keyed-mutex';
import { Database } from '../database/database';
import { ProfileService } from '../profiles/profile.service';
import { IdempotencyService } from './idempotency.service';
import {
  type ApiRequest,
  getRequest,
  UnauthorizedError,
} from './request-context';

/** Waiting for the profile lock takes a pooled connection, so a user's further writes wait here. */
@Injectable()
export class ProfileMutex extends KeyedMutex {}

/** Exempts a slow write route. Its handler manages transactions and Idempotency-Key itself. */
export const ManualTransaction = Reflector.createDecorator<void, boolean>({
  transform: () => true,
});

/**
 * Runs each signed-in write in one transaction that holds the user's profile lock.
 * A write is therefore atomic and idempotent, and a limit check cannot race another write.
 */
@Injectable()
export class WriteTransactionInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database,
    private readonly profiles: ProfileService,
    private readonly profileMutex: ProfileMutex,
    private readonly idempotency: IdempotencyService,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = getRequest(context);
    const profileId = request.profile?.id;
    if (
      !profileId ||
      this.reflector.get(ManualTransaction, context.getHandler())
    ) {
      return next.handle();
    }
    return from(
      this.profileMutex.runExclusive(profileId, () =>
        this.runWrite(profileId, request, next),
      ),
    );
  }

  private runWrite(
    profileId: string,
    request: ApiRequest,
    next: CallHandler,
  ): Promise<unknown> {
    return this.database.runInTransaction(async () => {
      const profile = await this.profiles.lockProfile(profileId);
      if (!profile) {
        throw new UnauthorizedError('The account was deleted.');
      }
      request.profile = profile;
      return this.idempotency.runOnce(profileId, request, () =>
        lastValueFrom(next.handle()),
      );
    });
  }
}
