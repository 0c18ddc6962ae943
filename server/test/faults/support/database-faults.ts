import { escapeIdentifier } from 'pg';
import {
  getDatabaseName,
  runAdminQuery,
} from '../../../../dev/server/databases';
import type { TestServer } from '../../support/test-server';
import { LOCK_APPLICATION_NAME } from './locks';
import { waitUntil } from './wait-until';

/** Terminates the connections to the database of `server`, except those of `acquireLock`. */
export async function terminateConnections({ settings }: TestServer) {
  const [{ pids }] = (await runAdminQuery(
    `SELECT array_agg(pid) AS pids FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend' AND application_name <> $2`,
    [getDatabaseName(settings.DATABASE_URL), LOCK_APPLICATION_NAME],
  )) as { pids: number[] }[];
  await runAdminQuery('SELECT pg_terminate_backend(unnest($1::integer[]))', [
    pids,
  ]);
  await waitUntil('the terminated backends exit', async () => {
    const rows = await runAdminQuery(
      'SELECT 1 FROM pg_stat_activity WHERE pid = ANY($1)',
      [pids],
    );
    return rows.length === 0;
  });
}

function setConnectionsAllowed({ settings }: TestServer, isAllowed: boolean) {
  const name = escapeIdentifier(getDatabaseName(settings.DATABASE_URL));
  return runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
}

/** Runs `operation` while the database of `server` has no connection and accepts none. */
export async function runDuringOutage<Result>(
  server: TestServer,
  operation: () => PromiseLike<Result>,
) {
  await setConnectionsAllowed(server, false);
  try {
    await terminateConnections(server);
    return await operation();
  } finally {
    await setConnectionsAllowed(server, true);
  }
}
