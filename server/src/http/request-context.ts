import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error';
import type { Profile } from '../profiles/profile.entity';
import type { UserRevisions } from '../revisions/revision.service';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

/** `profile`, `revisions` and `sessionId` are set on every route that is not `@Public()`. */
export interface ApiRequest extends FastifyRequest {
  profile?: Profile;
  revisions?: UserRevisions;
  sessionId?: string;
  rawBody?: string;
  file?: Express.Multer.File;
}

export class UnauthorizedError extends ApiError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export function getRequest(context: ExecutionContext): ApiRequest {
  return context.switchToHttp().getRequest<ApiRequest>();
}

export function getIdempotencyKey(request: ApiRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString() || undefined;
  if (key && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      400,
      'invalid_request',
      `Idempotency-Key is longer than ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`,
    );
  }
  return key;
}

export const CurrentProfile = createParamDecorator(
  (_: unknown, context: ExecutionContext) => getRequest(context).profile,
);

/** The revisions when the request arrived. A write reads them again under its lock. */
export const CurrentRevisions = createParamDecorator(
  (_: unknown, context: ExecutionContext) => getRequest(context).revisions,
);

export const CurrentSessionId = createParamDecorator(
  (_: unknown, context: ExecutionContext) => getRequest(context).sessionId,
);

export const IdempotencyKey = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    getIdempotencyKey(getRequest(context)),
);
