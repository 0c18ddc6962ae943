import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
} from '@nestjs/common';
import { Database } from '../database/database';

const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_SECONDS = 45;

/** Unlocks the jobs of a dead worker pool, which graphile-worker alone keeps locked for 4 hours. */
@Injectable()
export class HeartbeatService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(HeartbeatService.name);
  private readonly timersByPoolId = new Map<string, NodeJS.Timeout>();
  private readonly pendingHeartbeats = new Set<Promise<void>>();

  constructor(private readonly database: Database) {}

  startHeartbeat(poolId: string): void {
    const sendTrackedHeartbeat = (): void => {
      const heartbeat = this.sendHeartbeat(poolId).finally(() =>
        this.pendingHeartbeats.delete(heartbeat),
      );
      this.pendingHeartbeats.add(heartbeat);
    };
    sendTrackedHeartbeat();
    this.timersByPoolId.set(
      poolId,
      setInterval(sendTrackedHeartbeat, HEARTBEAT_INTERVAL_MS),
    );
  }

  stopHeartbeat(poolId: string): void {
    clearInterval(this.timersByPoolId.get(poolId));
    this.timersByPoolId.delete(poolId);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingHeartbeats);
  }

  private async sendHeartbeat(poolId: string): Promise<void> {
    try {
      await this.database.query(
        `INSERT INTO worker_heartbeats (pool_id, updated_at) VALUES ($1, now())
         ON CONFLICT (pool_id) DO UPDATE SET updated_at = now()`,
        [poolId],
      );
      // A pool that died before its first heartbeat was last alive when it locked the job.
      await this.database.query(
        `WITH deleted AS (
           DELETE FROM worker_heartbeats WHERE updated_at < now() - make_interval(secs => $1))
         SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
         FROM graphile_worker.jobs LEFT JOIN worker_heartbeats ON pool_id = locked_by
         WHERE coalesce(worker_heartbeats.updated_at, locked_at) < now() - make_interval(secs => $1)
         HAVING count(*) > 0`,
        [HEARTBEAT_TIMEOUT_SECONDS],
      );
    } catch (error) {
      this.logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }
}
