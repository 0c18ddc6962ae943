import { type NamedArrays, readArrayFile, readFingerprint } from './array-file';

/** Leaves room for the file to grow. Pages that are never written take no physical memory. */
const CAPACITY_FACTOR = 2;

/**
 * Keeps one index file in shared memory, and notices when any process has replaced it. The new
 * file overwrites the same memory: a second buffer would double it until every thread that saw
 * the first one had collected its garbage.
 */
export class IndexFileCache<Arrays extends NamedArrays> {
  private buffer = new SharedArrayBuffer(0);
  private fingerprint: string | null = null;
  private content: Arrays | null = null;
  private readonly runningOperations = new Set<Promise<unknown>>();
  private previousStart: Promise<unknown> = Promise.resolve();

  constructor(private readonly filePath: string) {}

  /** `content` is null while the file does not exist, and valid only until `operation` ends. */
  async runWithContent<Result>(
    operation: (content: Arrays | null) => Promise<Result>,
  ): Promise<Result> {
    // Operations run concurrently but start one at a time, so none starts during a refresh.
    const start = this.previousStart.then(async () => {
      await this.refreshContent();
      const result = operation(this.content);
      this.runningOperations.add(result);
      return { result };
    });
    this.previousStart = Promise.allSettled([start]);
    const { result } = await start;
    return result.finally(() => this.runningOperations.delete(result));
  }

  private async refreshContent(): Promise<void> {
    const fingerprint = await readFingerprint(this.filePath);
    if (fingerprint === this.fingerprint) {
      return;
    }
    await Promise.allSettled(this.runningOperations);
    // If the read fails, the buffer holds parts of both files.
    this.fingerprint = null;
    this.content = null;
    this.content = await readArrayFile<Arrays>(this.filePath, byteCount =>
      this.reserveBuffer(byteCount),
    );
    this.fingerprint = fingerprint;
  }

  private reserveBuffer(byteCount: number): SharedArrayBuffer {
    if (this.buffer.byteLength < byteCount) {
      this.buffer = new SharedArrayBuffer(byteCount * CAPACITY_FACTOR);
    }
    return this.buffer;
  }
}
