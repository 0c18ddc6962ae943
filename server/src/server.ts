import { access, constants, mkdir } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Logger, PinoLogger } from 'nestjs-pino';
import { DataSource } from 'typeorm';
import { AppModule, type ServerOptions } from './app.module';
import { getErrorMessage } from './common/error-message';
import { createHttpAdapter } from './http/http-adapter';
import { logResponses } from './http/logging';
import { JobRunner } from './jobs/job-runner';
import { RecognitionService } from './recognition/recognition.service';
import { SearchIndexService } from './search/search-index.service';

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
): Promise<NestFastifyApplication> {
  const adapter = createHttpAdapter(options.settings);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(options),
    adapter,
    { logger: false, abortOnError: false, bodyParser: false },
  );
  app.useLogger(app.get(Logger));
  logResponses(adapter.getInstance(), await app.resolve(PinoLogger));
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
): Promise<NestFastifyApplication> {
  await prepareMediaDirectory(options.settings.MEDIA_DIR);
  const app = await createServer(options);
  await app.init();
  await app.get(SearchIndexService).startRefreshTimer();
  await app.get(RecognitionService).startWorkers();
  await app.get(JobRunner).startWorkers();
  await app.listen(options.settings.PORT, options.settings.HOST);
  return app;
}
