import { Client } from 'pg';
import type { TestServer } from '../../support/test-server';
import { waitUntil } from './wait-until';

export const LOCK_APPLICATION_NAME = 'test-lock';

/** Holds the locks of `sql` in an open transaction, which stops an operation at an exact statement. */
export async function acquireLock(
  server: { settings: { DATABASE_URL: string } },
  sql: string,
  parameters: unknown[] = [],
) {
  const client = new Client({
    connectionString: server.settings.DATABASE_URL,
    application_name: LOCK_APPLICATION_NAME,
  });
  // After a failed test, dropping the database terminates this connection.
  client.on('error', () => undefined);
  await client.connect();
  await client.query('BEGIN');
  await client.query(sql, parameters);

  async function hasBlockedStatement() {
    const { rowCount } = await client.query(
      'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount !== 0;
  }

  return {
    waitForBlockedStatement: () =>
      waitUntil(`"${sql}" blocks a statement`, hasBlockedStatement),
    commit: () => client.query('COMMIT').finally(() => client.end()),
    release: () => client.end(),
  };
}

/** Blocks every write and job of one user. */
export function acquireProfileLock(server: TestServer, profileId: string) {
  return acquireLock(
    server,
    'SELECT 1 FROM profiles WHERE id = $1 FOR NO KEY UPDATE',
    [profileId],
  );
}
