import { access, constants, mkdir } from 'node:fs/promises';
import type { Server } from 'node:http';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { DataSource } from 'typeorm';
import { AppModule, type ServerOptions } from './app.module';
import { getErrorMessage } from './common/error-message';
import { JobRunner } from './jobs/job-runner';
import { RecognitionService } from './recognition/recognition.service';
import { SearchIndexService } from './search/search-index.service';

/** Keeps private responses out of HTTP caches. A route with cacheable content overrides it. */
function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.set('Cache-Control', 'no-store');
  next();
}

/** `Server.close` spares busy keep-alive connections, which could then serve requests forever. */
function closeConnectionsOnShutdown(httpServer: Server): void {
  httpServer.on('request', (_request, response) =>
    response.once('close', () => {
      if (!httpServer.listening) {
        httpServer.closeIdleConnections();
      }
    }),
  );
}

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write to MEDIA_DIR: ${getErrorMessage(cause)}`, {
      cause,
    });
  }
}

/** Creates the HTTP application. It neither listens nor runs jobs yet. */
export async function createServer(
  options: ServerOptions,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(options),
    {
      logger: false,
      abortOnError: false,
      // IdempotencyService hashes the bytes of a request.
      rawBody: true,
    },
  );
  app.useLogger(app.get(Logger));
  app.set('trust proxy', options.settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet(), disableCaching);
  closeConnectionsOnShutdown(app.getHttpServer());
  if (await app.get(DataSource).showMigrations()) {
    await app.close();
    throw new Error(
      'The database has pending migrations. Run: npm run operator -- migrate',
    );
  }
  return app;
}

export async function startServer(
  options: ServerOptions,
): Promise<NestExpressApplication> {
  await prepareMediaDirectory(options.settings.MEDIA_DIR);
  const app = await createServer(options);
  await app.init();
  await app.get(SearchIndexService).startRefreshTimer();
  await app.get(RecognitionService).startWorkers();
  await app.get(JobRunner).startWorkers();
  await app.listen(options.settings.PORT, options.settings.HOST);
  return app;
}
