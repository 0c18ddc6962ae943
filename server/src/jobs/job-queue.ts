import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';

/** Lower values run first. */
export const JOB_PRIORITY = { interactive: 0, normal: 10, batch: 20 } as const;

interface EnqueueOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  maxAttempts?: number;
  priority?: number;
  delaySeconds?: number;
}

@Injectable()
export class JobQueue {
  constructor(private readonly database: Database) {}

  /** Queues a job in the caller's transaction, so it exists only if that transaction commits. */
  async enqueue(
    name: string,
    payload: object,
    options: EnqueueOptions = {},
  ): Promise<void> {
    await this.database.query(
      `SELECT 1 FROM graphile_worker.add_job(
         $1, $2::json, job_key => $3, max_attempts => $4, priority => $5,
         run_at => now() + make_interval(secs => $6), flags => $7)`,
      [
        name,
        JSON.stringify(payload),
        options.jobKey,
        options.maxAttempts,
        options.priority ?? JOB_PRIORITY.normal,
        options.delaySeconds ?? 0,
        // The queue's public view has each job's flags but not its payload.
        'profileId' in payload ? [payload.profileId] : null,
      ],
    );
  }

  /** Removes the waiting jobs whose payload has this `profileId`. */
  async deleteProfileJobs(profileId: string): Promise<void> {
    await this.database.query(
      `SELECT 1 FROM graphile_worker.complete_jobs(
         ARRAY(SELECT id FROM graphile_worker.jobs WHERE flags ? $1))`,
      [profileId],
    );
  }
}
