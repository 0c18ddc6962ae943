import { Inject, Injectable, Logger, Optional } from '@nestjs/common';
import { Piscina } from 'piscina';

/** Injection token of the Node options for worker threads. Without it they inherit the process's. */
export const WORKER_EXEC_ARGV = Symbol('WORKER_EXEC_ARGV');

type WorkerModule<Exports> = Record<keyof Exports, (input: never) => unknown>;

/**
 * Runs the exported functions of one module on threads, which start on demand. A thread that
 * crashes fails its current task and is replaced.
 */
export class WorkerPool<Exports extends WorkerModule<Exports>> {
  private readonly piscina: Piscina;

  constructor(
    private readonly filename: string,
    maxThreads: number,
    execArgv?: string[],
  ) {
    // ONNX Runtime reads the real environment, which only the main thread can change.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    this.piscina = new Piscina({
      minThreads: 0,
      maxThreads,
      idleTimeout: Infinity,
      // An idle thread must keep running its event loop to free native memory.
      atomics: 'disabled',
      execArgv,
    });
    this.piscina.on('error', error => Logger.error(error, WorkerPool.name));
  }

  /** Aborting `signal` terminates the task's thread. */
  runTask<Name extends keyof Exports & string>(
    name: Name,
    input: Parameters<Exports[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Exports[Name]>>> {
    // Named per task, a module that fails to load rejects the task instead of stalling the pool.
    return this.piscina.run(input, { filename: this.filename, name, signal });
  }

  /** Waits for the running tasks, and rejects the waiting ones. */
  stopThreads(): Promise<void> {
    return this.piscina.close({ force: true });
  }
}

@Injectable()
export class WorkerPoolFactory {
  constructor(
    @Optional() @Inject(WORKER_EXEC_ARGV) private readonly execArgv?: string[],
  ) {}

  createPool<Exports extends WorkerModule<Exports>>(
    filename: string,
    maxThreads: number,
  ): WorkerPool<Exports> {
    return new WorkerPool(filename, maxThreads, this.execArgv);
  }
}
