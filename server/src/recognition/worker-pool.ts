import { Inject, Injectable, Logger, Optional } from '@nestjs/common';
import { Piscina } from 'piscina';

/** Injection token of the Node options for worker threads. Without it they inherit the process's. */
export const WORKER_EXEC_ARGV = Symbol('WORKER_EXEC_ARGV');

/** Several times what a task needs. Under a higher limit, V8 lets more garbage accumulate. */
const MAX_HEAP_MEGABYTES = 256;

type WorkerModule<Exports> = Record<keyof Exports, (input: never) => unknown>;

/**
 * Runs the exported functions of one module on threads, which start with the first task. A thread that
 * crashes fails its current task and is replaced.
 */
export class WorkerPool<Exports extends WorkerModule<Exports>> {
  private piscina?: Piscina;

  constructor(
    private readonly filename: string,
    private readonly threadCount: number,
    private readonly execArgv?: string[],
  ) {}

  /** Aborting `signal` terminates the task's thread. */
  runTask<Name extends keyof Exports & string>(
    name: Name,
    input: Parameters<Exports[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Exports[Name]>>> {
    this.piscina ??= this.startThreads();
    // Named per task, a module that fails to load rejects the task instead of stalling the pool.
    return this.piscina.run(input, { filename: this.filename, name, signal });
  }

  /** Waits for the running tasks, and rejects the waiting ones. */
  async stopThreads(): Promise<void> {
    await this.piscina?.close({ force: true });
  }

  private startThreads(): Piscina {
    // ONNX Runtime reads the real environment, which only the main thread can change.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    const piscina = new Piscina({
      minThreads: this.threadCount,
      maxThreads: this.threadCount,
      // An idle thread must keep running its event loop to free native memory.
      atomics: 'disabled',
      execArgv: this.execArgv,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    });
    piscina.on('error', error => Logger.error(error, WorkerPool.name));
    return piscina;
  }
}

@Injectable()
export class WorkerPoolFactory {
  constructor(
    @Optional() @Inject(WORKER_EXEC_ARGV) private readonly execArgv?: string[],
  ) {}

  createPool<Exports extends WorkerModule<Exports>>(
    filename: string,
    threadCount: number,
  ): WorkerPool<Exports> {
    return new WorkerPool(filename, threadCount, this.execArgv);
  }
}
