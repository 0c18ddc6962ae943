import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Inject,
  Injectable,
  Logger,
  type OnModuleDestroy,
} from '@nestjs/common';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type WorkerEvents,
} from 'graphile-worker';
import { Pool } from 'pg';
import { SETTINGS, type Settings } from '../config/settings';
import {
  CONNECTION_OPTIONS,
  ignoreErrorEvents,
} from '../database/connection-options';
import { HeartbeatService } from './heartbeat.service';
import { JobHandlerRegistry } from './job-handler-registry';

const RESTART_DELAY_MS = 1_000;

/** Resolves when the worker pool that emits `events` has finished its last job. */
function waitForPoolExit(events: WorkerEvents): Promise<unknown> {
  return Promise.race([
    once(events, 'pool:release'),
    // After failing to write a result, graphile-worker 0.17 may never release the pool.
    Promise.all([
      once(events, 'pool:fatalError'),
      once(events, 'pool:gracefulShutdown:complete'),
    ]),
  ]);
}

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly shutdownController = new AbortController();
  private readonly connectionPool: Pool;
  private supervisionLoop?: Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly registry: JobHandlerRegistry,
    private readonly heartbeats: HeartbeatService,
  ) {
    this.connectionPool = new Pool({
      ...CONNECTION_OPTIONS,
      connectionString: settings.DATABASE_URL,
      // One more connection listens for new jobs.
      max: settings.JOB_CONCURRENCY + 1,
    })
      .on('connect', ignoreErrorEvents)
      .on('error', error =>
        this.logger.warn({ err: error }, 'An idle job queue connection failed'),
      );
  }

  /** Processes queued and scheduled jobs until shutdown. */
  async startWorkers(): Promise<void> {
    this.supervisionLoop = this.superviseRunner(await this.startRunner());
  }

  /** Runs every due job that this process has a handler for, then returns. */
  async runDueJobs(): Promise<void> {
    const options = this.createOptions();
    const failure = once(options.events, 'pool:fatalError').then(
      ([{ error }]) => Promise.reject(error),
    );
    await Promise.race([runOnce(options), failure]);
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    await this.supervisionLoop;
    await this.connectionPool.end();
  }

  /**
   * Replaces a runner that fails to fetch a job or to record its result. Either failure can leave
   * the job locked, and {@link HeartbeatService} unlocks it only once that runner has stopped.
   */
  private async superviseRunner(firstRunner: Runner): Promise<void> {
    const shutdown = once(this.shutdownController.signal, 'abort');
    let runner: Runner | null = firstRunner;
    while (runner) {
      const poolExit = waitForPoolExit(runner.events);
      const fetchFailure = once(runner.events, 'worker:getJob:error');
      await Promise.race([shutdown, poolExit, fetchFailure]);
      // `stop` rejects if the runner has already stopped itself.
      runner.stop().catch(() => undefined);
      await poolExit;
      runner = await this.restartRunner();
    }
  }

  /** Retries until the database answers. Returns null at shutdown. */
  private async restartRunner(): Promise<Runner | null> {
    while (!this.shutdownController.signal.aborted) {
      await sleep(RESTART_DELAY_MS);
      try {
        return await this.startRunner();
      } catch (error) {
        this.logger.warn({ err: error }, 'Cannot restart the job workers');
      }
    }
    return null;
  }

  private startRunner(): Promise<Runner> {
    const cronItems = this.registry
      .listHandlers()
      .flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { jobKey: name } }]
          : [],
      );
    return run({
      ...this.createOptions(),
      parsedCronItems: parseCronItems(cronItems),
    });
  }

  private createOptions(): RunnerOptions & { events: WorkerEvents } {
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', async ({ workerPool }) => {
      this.heartbeats.startHeartbeat(workerPool.id);
      await waitForPoolExit(events);
      this.heartbeats.stopHeartbeat(workerPool.id);
    });
    return {
      pgPool: this.connectionPool,
      concurrency: this.settings.JOB_CONCURRENCY,
      noHandleSignals: true,
      // Unbatched, a job's result is written without being awaited: shutdown can lose the write,
      // and a lost connection ends the process with an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      events,
      taskList: Object.fromEntries(
        this.registry
          .listHandlers()
          .map(({ name, handleJob }) => [name, handleJob]),
      ),
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error' || level === 'warning') {
          this.logger.warn(message);
        }
      }),
    };
  }
}
