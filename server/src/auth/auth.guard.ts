import {
  applyDecorators,
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import { getRequest, UnauthorizedError } from '../http/request-context';
import { SessionService } from './session.service';
import { TokenService } from './token.service';

const IsPublic = Reflector.createDecorator<boolean>();

/** Opens a route to callers with no token. In OpenAPI its security requirement is empty. */
export function Public(): MethodDecorator {
  return applyDecorators(IsPublic(true), ApiSecurity({}));
}

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokenService,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(IsPublic, context.getHandler())) {
      return true;
    }
    const request = getRequest(context);
    const accessToken =
      request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const sessionId =
      accessToken && (await this.tokens.verifyAccessToken(accessToken));
    const profile =
      sessionId && (await this.sessions.findSessionProfile(sessionId));
    if (!sessionId || !profile) {
      throw new UnauthorizedError(
        'The bearer token is missing, expired or revoked.',
      );
    }
    request.sessionId = sessionId;
    request.profile = profile;
    request.revisions = profile.revisions;
    return true;
  }
}
