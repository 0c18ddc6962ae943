import {
  type CanActivate,
  type ExecutionContext,
  Inject,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  minutes,
  normalizeIp,
  ThrottlerStorageService,
} from '@nestjs/throttler';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../common/api-error';
import {
  getRateLimit,
  type RateLimitName,
  SETTINGS,
  type Settings,
} from '../config/settings';
import { getRequest } from './request-context';

const WINDOW_MS = minutes(1);

/** Selects the per-minute setting that limits a route, in place of the general one. */
export const RateLimit = Reflector.createDecorator<
  RateLimitName | 'unlimited'
>();

/**
 * Limits count per route and per user, or on public routes per IPv4 address or IPv6 /64.
 * `ThrottlerGuard` would resolve a dozen asynchronous options for each request.
 */
@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly reflector: Reflector,
    private readonly counters: ThrottlerStorageService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const limitName =
      this.reflector.get(RateLimit, handler) ??
      'RATE_LIMIT_REQUESTS_PER_MINUTE';
    if (limitName === 'unlimited') {
      return true;
    }
    const request = getRequest(context);
    const callerId = request.profile?.id ?? normalizeIp(request.ip);
    const { isBlocked, timeToBlockExpire } = await this.counters.increment(
      `${context.getClass().name}.${handler.name}|${callerId}`,
      WINDOW_MS,
      getRateLimit(this.settings, limitName),
      WINDOW_MS,
      limitName,
    );
    if (isBlocked) {
      context
        .switchToHttp()
        .getResponse<FastifyReply>()
        .header('Retry-After', timeToBlockExpire);
      throw new ApiError(
        429,
        'rate_limited',
        'Rate limit exceeded. See the Retry-After header.',
      );
    }
    return true;
  }
}
