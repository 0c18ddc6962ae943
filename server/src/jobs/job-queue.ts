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
  enqueue(
    name: string,
    payload: object,
    options?: EnqueueOptions,
  ): Promise<void> {
    return this.enqueueAll(name, [payload], options);
  }

  /** Queues a job for each of `payloads` in one statement. */
  async enqueueAll(
    name: string,
    payloads: readonly object[],
    options: EnqueueOptions = {},
  ): Promise<void> {
    const specs = payloads.map(payload => ({
      identifier: name,
      payload,
      job_key: options.jobKey,
      max_attempts: options.maxAttempts,
      priority: options.priority ?? JOB_PRIORITY.normal,
      // The queue's public view has each job's flags but not its payload.
      flags: 'profileId' in payload ? [payload.profileId] : null,
    }));
    await this.database.query(
      `SELECT 1 FROM graphile_worker.add_jobs(ARRAY(
         SELECT jsonb_populate_record(NULL::graphile_worker.job_spec,
           spec || jsonb_build_object('run_at', now() + make_interval(secs => $2)))
         FROM jsonb_array_elements($1) AS spec))`,
      [JSON.stringify(specs), options.delaySeconds ?? 0],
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
