import { Reflector } from '@nestjs/core';
import {
  minutes,
  normalizeIp,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import {
  getRateLimit,
  type RateLimitName,
  type Settings,
} from '../config/settings';

/** Selects the per-minute setting that limits a route, in place of the general one. */
export const RateLimit = Reflector.createDecorator<RateLimitName>();

/** Limits count per route and per user, or on public routes per IPv4 address or IPv6 /64. */
export function createThrottlerOptions(
  settings: Settings,
  reflector: Reflector,
): ThrottlerModuleOptions {
  return {
    errorMessage: 'Rate limit exceeded. See the Retry-After header.',
    getTracker: request => request.profile?.id ?? normalizeIp(request.ip),
    generateKey: (context, tracker) =>
      `${context.getClass().name}.${context.getHandler().name}|${tracker}`,
    throttlers: [
      {
        ttl: minutes(1),
        limit: context =>
          getRateLimit(
            settings,
            reflector.get(RateLimit, context.getHandler()) ??
              'RATE_LIMIT_REQUESTS_PER_MINUTE',
          ),
      },
    ],
  };
}
