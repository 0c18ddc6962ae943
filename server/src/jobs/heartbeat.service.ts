import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../database/database';

const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_SECONDS = 45;

/** Unlocks the jobs of a killed process, which graphile-worker alone keeps locked for 4 hours. */
@Injectable()
export class HeartbeatService {
  private readonly logger = new Logger(HeartbeatService.name);

  constructor(private readonly database: Database) {}

  /** Reports the worker pool `poolId` as alive until the returned function is called. */
  startHeartbeat(poolId: string): () => Promise<void> {
    let lastHeartbeat = this.sendHeartbeat(poolId);
    const timer = setInterval(() => {
      lastHeartbeat = this.sendHeartbeat(poolId);
    }, HEARTBEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      return lastHeartbeat;
    };
  }

  private async sendHeartbeat(poolId: string): Promise<void> {
    try {
      await this.database.query(
        `INSERT INTO worker_heartbeats (pool_id, updated_at) VALUES ($1, now())
         ON CONFLICT (pool_id) DO UPDATE SET updated_at = now()`,
        [poolId],
      );
      await this.database.query(
        `WITH expired AS (
           DELETE FROM worker_heartbeats WHERE updated_at < now() - make_interval(secs => $1)
           RETURNING pool_id)
         SELECT graphile_worker.force_unlock_workers(array_agg(pool_id))
         FROM expired HAVING count(*) > 0`,
        [HEARTBEAT_TIMEOUT_SECONDS],
      );
    } catch (error) {
      this.logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }
}
