import { Reflector } from '@nestjs/core';

export interface JobHandlerOptions {
  name: string;
  /** A crontab expression in UTC. The job is then also queued on this schedule. */
  schedule?: string;
}

/** Marks a provider's method as a job handler. Delivery is at least once, so it must be idempotent. */
export const JobHandler = Reflector.createDecorator<JobHandlerOptions>();
