import { PlanService } from '../../src/plans/plan.service';
import type { TestUser } from '../support/test-server';
import {
  CARD,
  consumeScans,
  createRecognition,
  getRemainingScans,
  getScan,
  postScan,
  setUpScanServer,
  setWorkersBusy,
  spyOnRecognition,
} from './scan-fixture';

const BERLIN_MIDNIGHT = '2026-08-22T22:00:00Z';

// The crashed worker is logged as an error.
const server = setUpScanServer({ environment: { LOG_LEVEL: 'silent' } });

function postScansInParallel(user: TestUser, scanCount: number) {
  return Promise.all(Array.from({ length: scanCount }, () => postScan(user)));
}

test.each([
  [0.6, 'matched', 19],
  [0.59, 'unmatched', 20],
])(
  'confidence %d is %s and leaves %d scans',
  async (confidence, status, remainingScans) => {
    spyOnRecognition(server).mockResolvedValue(createRecognition(confidence));

    const { body } = await postScan(await server.createUser());

    expect(body).toMatchObject({ status, remainingScans });
  },
);

test('a scan whose worker crashes fails and is not counted', async () => {
  spyOnRecognition(server).mockRejectedValue(new Error('Worker exited.'));

  const { body } = await postScan(await server.createUser());

  expect(body).toMatchObject({ status: 'failed', remainingScans: 20 });
});

test('the 21st scan is refused', async () => {
  const user = await server.createUser();
  await consumeScans(user, 20);

  const { body } = await postScan(user);

  expect(body).toMatchObject({
    statusCode: 403,
    code: 'plan_limit',
    details: { reason: 'scans' },
  });
});

test('Pro has no limit', async () => {
  const user = await server.createUser({ plan: 'pro' });
  await consumeScans(user, 20);

  const { body } = await postScan(user);

  expect(body).toMatchObject({ status: 'matched', remainingScans: null });
});

test('a change of time zone gives no new scans', async () => {
  const user = await server.createUser();
  await consumeScans(user, 20);

  await user.api
    .patch('/me')
    .send({ timezone: 'Pacific/Kiritimati' })
    .expect(200);

  expect((await postScan(user)).status).toBe(403);
});

test('30 parallel scans give 20 results and 10 refusals', async () => {
  const responses = await postScansInParallel(await server.createUser(), 30);

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(20).fill(200),
    ...Array(10).fill(403),
  ]);
});

describe('queued scans past the limit', () => {
  async function queueThirtyScans() {
    const user = await server.createUser();
    setWorkersBusy(server, true);
    const responses = await postScansInParallel(user, 30);
    await server.runJobs();
    const readScans = () =>
      Promise.all(responses.map(({ body }) => getScan(user, body.id)));
    return { user, readScans };
  }

  test('reveal no result', async () => {
    const { readScans } = await queueThirtyScans();

    const scans = await readScans();

    expect(scans.filter(scan => scan.status !== 'matched')).toMatchObject(
      Array(10).fill({ status: 'queued', isOverLimit: true, candidates: [] }),
    );
  });

  test('are counted once, on the next day', async () => {
    const { user, readScans } = await queueThirtyScans();
    await server.setTime(BERLIN_MIDNIGHT);

    await Promise.all([readScans(), readScans()]);

    expect(await getRemainingScans(user)).toBe(10);
  });

  test('are revealed by an upgrade', async () => {
    const { user, readScans } = await queueThirtyScans();

    await server.app.get(PlanService).grantPro(user.id, new Date('2100-01-01'));

    expect(await readScans()).toMatchObject(
      Array(30).fill({ status: 'matched', candidates: [{ refId: CARD }] }),
    );
  });
});
