import { Session } from 'node:inspector';
import { getHeapStatistics } from 'node:v8';

/** Less than the pixels of one 12-megapixel photo. */
const MAX_GARBAGE_BYTE_COUNT = 32e6;

/**
 * Decoded photos and model outputs live outside V8's heap, and an idle thread would keep over
 * 100 MB of them. Construct this once the thread has loaded everything that it keeps.
 */
export class GarbageCollector {
  private readonly session = new Session();
  private readonly baselineByteCount = getHeapStatistics().external_memory;

  constructor() {
    // The session is in-process, and opens no port.
    this.session.connect();
  }

  /** The collection is a separate task of the event loop, so it does not delay the caller. */
  scheduleCollectionIfNeeded(): void {
    const garbageByteCount =
      getHeapStatistics().external_memory - this.baselineByteCount;
    if (garbageByteCount > MAX_GARBAGE_BYTE_COUNT) {
      this.session.post('HeapProfiler.collectGarbage');
    }
  }
}
