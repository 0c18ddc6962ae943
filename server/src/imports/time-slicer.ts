import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

/** Returns a function for a long loop to await, so that other requests run between its slices. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async function yieldIfDue(): Promise<void> {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
  };
}
