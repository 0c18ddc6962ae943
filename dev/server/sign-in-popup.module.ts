import {
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

function removeOpenerPolicy(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.removeHeader('Cross-Origin-Opener-Policy');
  next();
}

/** In a browser, social sign-in runs in a popup, which must keep its opener across the redirect. */
@Module({})
export class SignInPopupModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(removeOpenerPolicy)
      .forRoutes('auth/social/:providerId/callback');
  }
}
