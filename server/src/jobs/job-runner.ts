import { EventEmitter } from 'node:events';
import {
  Inject,
  Injectable,
  Logger,
  type OnModuleDestroy,
} from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type WorkerEvents,
} from 'graphile-worker';
import { SETTINGS, type Settings } from '../config/settings';
import { HeartbeatService } from './heartbeat.service';
import { JobHandler, type JobHandlerOptions } from './job-handler.decorator';

interface DiscoveredHandler extends JobHandlerOptions {
  handleJob: (payload: unknown) => Promise<void>;
}

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly heartbeatDisposers: Array<() => Promise<void>> = [];
  private runner?: Runner;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly discovery: DiscoveryService,
    private readonly metadataScanner: MetadataScanner,
    private readonly reflector: Reflector,
    private readonly heartbeats: HeartbeatService,
  ) {}

  /** Processes queued and scheduled jobs until shutdown. */
  async startWorkers(): Promise<void> {
    const cronItems = this.discoverHandlers().flatMap(({ name, schedule }) =>
      schedule
        ? [{ task: name, match: schedule, options: { jobKey: name } }]
        : [],
    );
    this.runner = await run({
      ...this.createOptions(),
      parsedCronItems: parseCronItems(cronItems),
    });
  }

  /** Runs every due job that this process has a handler for, then returns. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.createOptions());
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
    await Promise.all(this.heartbeatDisposers.map(dispose => dispose()));
  }

  private createOptions(): RunnerOptions {
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => {
      this.heartbeatDisposers.push(
        this.heartbeats.startHeartbeat(workerPool.id),
      );
    });
    return {
      connectionString: this.settings.DATABASE_URL,
      concurrency: this.settings.JOB_CONCURRENCY,
      maxPoolSize: this.settings.JOB_CONCURRENCY + 1,
      noHandleSignals: true,
      events,
      taskList: Object.fromEntries(
        this.discoverHandlers().map(({ name, handleJob }) => [name, handleJob]),
      ),
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error' || level === 'warning') {
          this.logger.warn(message);
        }
      }),
    };
  }

  private discoverHandlers(): DiscoveredHandler[] {
    return this.discovery
      .getProviders()
      .filter(
        ({ instance, metatype }) =>
          instance && instance.constructor === metatype,
      )
      .flatMap(({ instance }) =>
        this.metadataScanner
          .getAllMethodNames(Object.getPrototypeOf(instance))
          .flatMap(methodName => {
            const options = this.reflector.get(
              JobHandler,
              instance[methodName],
            );
            return options
              ? [
                  {
                    ...options,
                    handleJob: (payload: unknown) =>
                      instance[methodName](payload),
                  },
                ]
              : [];
          }),
      );
  }
}
