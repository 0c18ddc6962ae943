import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SETTINGS, type Settings } from '../config/settings';
import { IndexLoader } from './indexing/index-loader';
import type { Recognition } from './recognition';
import type * as ScanWorker from './scan.worker';
import { type WorkerPool, WorkerPoolFactory } from './worker-pool';

const SCAN_TIMEOUT_MS = 60_000;
/** One running and one waiting. A longer backlog belongs on the job queue. */
const MAX_SCANS_PER_WORKER = 2;

@Injectable()
export class RecognitionService implements OnApplicationShutdown {
  private readonly indexLoader: IndexLoader;
  private readonly pool: WorkerPool<typeof ScanWorker>;
  private pendingScanCount = 0;

  constructor(
    poolFactory: WorkerPoolFactory,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    this.indexLoader = new IndexLoader(settings.MEDIA_DIR);
    this.pool = poolFactory.createPool(
      require.resolve('./scan.worker'),
      settings.SCAN_WORKER_COUNT,
    );
  }

  /** Loads the models and the index now. Otherwise the first scan does. */
  async startWorkers(): Promise<void> {
    await Promise.all([
      this.indexLoader.runWithIndex(async () => {}),
      ...Array.from({ length: this.settings.SCAN_WORKER_COUNT }, () =>
        this.pool.runTask('waitUntilReady', undefined),
      ),
    ]);
  }

  hasIdleCapacity(): boolean {
    return (
      this.pendingScanCount <
      this.settings.SCAN_WORKER_COUNT * MAX_SCANS_PER_WORKER
    );
  }

  /** Rejects if `image` cannot be decoded, or if its worker crashes or times out. */
  async recognizeImage(image: Buffer): Promise<Recognition> {
    this.pendingScanCount++;
    try {
      return await this.indexLoader.runWithIndex(async index => {
        if (!index) {
          return { candidates: [], slab: null };
        }
        const signal = AbortSignal.timeout(SCAN_TIMEOUT_MS);
        return this.pool.runTask('runScan', { image, index }, signal);
      });
    } finally {
      this.pendingScanCount--;
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.stopThreads();
  }
}
