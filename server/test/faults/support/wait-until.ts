import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 50_000;

export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(
        `Timed out after ${TIMEOUT_MS} ms waiting until ${description}.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
