import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import supertest from 'supertest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databases';
import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { SettableClock } from '../../../dev/server/settable-clock';
import type { ServerOptions } from '../../src/app.module';
import { SessionService } from '../../src/auth/session.service';
import { parseSettings } from '../../src/config/settings';
import { Database } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import { JobRunner } from '../../src/jobs/job-runner';
import { PlanService } from '../../src/plans/plan.service';
import { ProfileService } from '../../src/profiles/profile.service';
import { createServer } from '../../src/server';
import { WorkerHookModule } from './worker-hook.module';

export const TEST_TODAY = '2026-08-22';
export const TEST_START_TIME = `${TEST_TODAY}T10:00:00Z`;

interface TestServerOptions {
  environment?: Record<string, string>;
  modules?: ServerOptions['modules'];
  /** SQL that fills the database before the migrations run. */
  databaseDump?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

export async function restoreDump(databaseUrl: string, databaseDump: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(databaseDump);
  } finally {
    await client.end();
  }
}

/** Starts the real server on a new database. Jobs run only when a test calls `runJobs`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = await createTemporaryDatabase();
  if (options.databaseDump) {
    await restoreDump(databaseUrl, options.databaseDump);
  }
  await migrateDatabase(databaseUrl);
  const mail = await startMailCatcher();
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Foilworth <mail@foilworth.test>',
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'foilworth-media-')),
    LOG_LEVEL: 'warn',
    RATE_LIMIT_FACTOR: '1000',
    ...options.environment,
  };
  const settings = parseSettings(environment);
  const clock = new SettableClock();
  clock.setTime(TEST_START_TIME);
  const app = await createServer({
    settings,
    clock,
    modules: [WorkerHookModule, ...(options.modules ?? [])],
  });
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const clientsByProfileId = new Map<string, supertest.Agent>();

  async function authorizeClient(profileId: string, client: supertest.Agent) {
    const { accessToken } = await app
      .get(SessionService)
      .createSession(profileId);
    client.auth(accessToken, { type: 'bearer' });
  }

  return {
    app,
    url,
    environment,
    settings,
    clock,
    mail,
    database: app.get(Database),
    /** A client with no token. */
    anonymous: supertest.agent(url),

    runJobs: () => app.get(JobRunner).runDueJobs(),

    /** Creates a profile. Its `api` client sends a bearer token. */
    async createUser({
      plan = 'free',
      timezone = 'Europe/Berlin',
      email = `${randomUUID()}@example.com`,
    } = {}) {
      const { id, handle } = await app
        .get(ProfileService)
        .findOrCreateProfile(email, { timezone });
      if (plan === 'pro') {
        await app.get(PlanService).grantPro(id, new Date('2100-01-01'));
      }
      const api = supertest.agent(url);
      clientsByProfileId.set(id, api);
      await authorizeClient(id, api);
      return { id, handle, email, api };
    },

    /** Sets the clock and renews each user's access token, which would otherwise expire. */
    async setTime(time: Date | string) {
      clock.setTime(time);
      const profiles = await app
        .get(Database)
        .query<{ id: string }>('SELECT id FROM profiles WHERE id = ANY($1)', [
          [...clientsByProfileId.keys()],
        ]);
      for (const { id } of profiles) {
        await authorizeClient(id, clientsByProfileId.get(id)!);
      }
    },

    async close() {
      await app.close();
      await mail.close();
      await dropDatabase(databaseUrl);
      await rm(settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

/** Shares one server among the tests of a file, and resets its clock before each test. */
export function setUpTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => server.close());
  return server;
}
