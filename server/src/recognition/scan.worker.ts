import { GarbageCollector } from './garbage-collector';
import type { RecognitionIndex } from './indexing/index-loader';
import { createOcrEngine } from './ocr/ocr-engine';
import { scanPhoto } from './photo-scan';
import { selectCandidates } from './ranking/outcomes';
import type { Recognition } from './recognition';
import { waitForOpenCv } from './vision/opencv';

const initialization = waitForOpenCv().then(async () => ({
  engine: await createOcrEngine(),
  garbageCollector: new GarbageCollector(),
}));

/** The index is in shared memory, so sending it with each task copies nothing. */
interface ScanTask {
  image: Uint8Array;
  index: RecognitionIndex;
}

export async function waitUntilReady(): Promise<void> {
  await initialization;
}

export async function runScan({
  image,
  index,
}: ScanTask): Promise<Recognition> {
  const { engine, garbageCollector } = await initialization;
  const { ranking, slab } = await scanPhoto(image, index, engine);
  garbageCollector.scheduleCollectionIfNeeded();
  return { candidates: selectCandidates(ranking), slab };
}
