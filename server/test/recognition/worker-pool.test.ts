import { WorkerPool } from '../../src/recognition/worker-pool';
import { TYPESCRIPT_EXEC_ARGV } from '../support/worker-hook.module';
import type * as FaultyWorker from './support/faulty.worker';

let pool: WorkerPool<typeof FaultyWorker>;
beforeEach(() => {
  pool = new WorkerPool(
    require.resolve('./support/faulty.worker'),
    1,
    TYPESCRIPT_EXEC_ARGV,
  );
});
afterEach(() => pool.stopThreads());

test('a crashed thread fails its task, and a new thread runs the waiting one', async () => {
  const crashingTask = pool.runTask('exitThread', 3);
  const waitingTask = pool.runTask('doubleNumber', 21);
  await expect(crashingTask).rejects.toThrow('exited with code: 3');
  expect(await waitingTask).toBe(42);
});

test('a blocked thread is replaced when its task times out', async () => {
  await pool.runTask('doubleNumber', 1);
  const blockedTask = pool.runTask(
    'blockThread',
    undefined,
    AbortSignal.timeout(100),
  );
  await expect(blockedTask).rejects.toThrow('aborted');
  expect(await pool.runTask('doubleNumber', 21)).toBe(42);
});
