import type { TestServer } from '../../support/test-server';
import { waitUntil } from './wait-until';

/** Makes each failed job due now. */
export function skipRetryDelays({ database }: TestServer) {
  return database.query(
    `SELECT 1 FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at => now())`,
  );
}

/** Has the effect of waiting for the heartbeat timeout. A live worker pool renews its own. */
export function expireHeartbeats({ database }: TestServer) {
  return database.query(
    "UPDATE worker_heartbeats SET updated_at = now() - interval '1 minute'",
  );
}

export async function isQueueEmpty({ database }: TestServer) {
  const jobs = await database.query('SELECT 1 FROM graphile_worker.jobs');
  return jobs.length === 0;
}

export function waitForEmptyQueue(server: TestServer) {
  return waitUntil('the job queue is empty', () => isQueueEmpty(server));
}
