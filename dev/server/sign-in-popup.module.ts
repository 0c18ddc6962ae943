import { Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';

/** In a browser, social sign-in runs in a popup, which must keep its opener across the redirect. */
@Module({})
export class SignInPopupModule {
  constructor({ httpAdapter }: HttpAdapterHost) {
    httpAdapter
      .getInstance<FastifyInstance>()
      .addHook('preHandler', async (request, reply) => {
        if (request.routeOptions.url === '/auth/social/:providerId/callback') {
          reply.raw.removeHeader('Cross-Origin-Opener-Policy');
        }
      });
  }
}
