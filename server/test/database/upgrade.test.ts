import { readFile } from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import { skipRetryDelays } from '../faults/support/jobs';
import { startTestServer, type TestServer } from '../support/test-server';
import {
  countRowsByTable,
  FIXTURE_JWT_SECRET,
  hashMigrations,
  listReleases,
  RELEASE_DIRECTORY,
} from './release-fixture';

// Migrations moved their content to other tables. The responses below cover it.
const REPLACED_TABLES = ['value_snapshots'];

describe.each(listReleases())('release $version', release => {
  test('has no edited or deleted migration', () => {
    expect(hashMigrations()).toMatchObject(release.migrationHashes);
  });

  test('has no later migration that sorts before its own', () => {
    const releasedNames = Object.keys(release.migrationHashes).sort();

    expect(
      Object.keys(hashMigrations()).sort().slice(0, releasedNames.length),
    ).toEqual(releasedNames);
  });

  describe('after its database is migrated', () => {
    let server: TestServer;
    let api: supertest.Agent;

    beforeAll(async () => {
      server = await startTestServer({
        environment: { JWT_SECRET: FIXTURE_JWT_SECRET },
        databaseDump: await readFile(
          path.join(RELEASE_DIRECTORY, `${release.version}.sql`),
          'utf8',
        ),
      });
      const { body: tokens } = await server.anonymous
        .post('/auth/refresh')
        .send({ refreshToken: release.refreshToken })
        .expect(200);
      api = supertest
        .agent(server.url)
        .auth(tokens.accessToken, { type: 'bearer' });
    });

    afterAll(() => server.close());

    test('no table has lost a row', async () => {
      const rowCounts = await countRowsByTable(server);

      expect(
        Object.entries(release.rowCounts).filter(
          ([table, count]) =>
            !REPLACED_TABLES.includes(table) && (rowCounts[table] ?? 0) < count,
        ),
      ).toEqual([]);
    });

    test.each(Object.entries(release.responsesByPath))(
      'GET %s returns the same values',
      async (readPath, expected) => {
        const { body } = await api.get(readPath).expect(200);

        expect(body).toMatchObject(expected);
      },
    );

    test('the waiting jobs succeed', async () => {
      const listJobs = () =>
        server.database.query(
          'SELECT task_identifier, last_error FROM graphile_worker.jobs',
        );
      expect(await listJobs()).not.toEqual([]);

      await skipRetryDelays(server);
      await server.runJobs();

      expect(await listJobs()).toEqual([]);
    });
  });
});
