import sharp from 'sharp';
import { ScanJobService } from '../../src/scans/scan-job.service';
import { createImage } from '../support/image-fixture';
import {
  CARD,
  createRecognition,
  getRemainingScans,
  getScan,
  postScan,
  setUpScanServer,
  setWorkersBusy,
  spyOnRecognition,
} from './scan-fixture';

const server = setUpScanServer({ environment: { JOB_CONCURRENCY: '1' } });

afterEach(() => server.runJobs());

async function queueScan(image?: Buffer) {
  const user = await server.createUser();
  setWorkersBusy(server, true);
  const response = await postScan(user, { image });
  return { user, response, scanId: response.body.id };
}

async function readFrame(scanId: string) {
  const [{ frame }] = await server.database.query<{ frame: Buffer }>(
    'SELECT frame FROM scans WHERE id = $1',
    [scanId],
  );
  return frame;
}

/** Leaves the row as `attemptCount` killed processes would. */
function recordInterruptedAttempts(scanId: string, attemptCount: number) {
  return server.database.query(
    `UPDATE scans SET status = 'processing', attempt_count = $2 WHERE id = $1`,
    [scanId, attemptCount],
  );
}

test('busy workers give 202 and a queued scan', async () => {
  const { response } = await queueScan();

  expect(response.status).toBe(202);
  expect(response.body).toMatchObject({
    status: 'queued',
    candidates: [],
    remainingScans: 20,
  });
});

test('the job finishes and counts a queued scan', async () => {
  const { user, scanId } = await queueScan();

  await server.runJobs();

  expect(await getScan(user, scanId)).toMatchObject({
    status: 'matched',
    candidates: [{ refId: CARD }],
    remainingScans: 19,
  });
});

test('a job that is delivered twice counts once', async () => {
  const { user, scanId } = await queueScan();
  const deliverJob = () =>
    server.app.get(ScanJobService).processScan({ profileId: user.id, scanId });

  await Promise.all([deliverJob(), deliverJob()]);

  expect(await getRemainingScans(user)).toBe(19);
});

test.each([
  [1, 'matched'],
  [3, 'failed'],
])(
  'after %d interrupted attempts, the next leaves the scan %s',
  async (attemptCount, expectedStatus) => {
    const { user, scanId } = await queueScan();
    await recordInterruptedAttempts(scanId, attemptCount);

    await server.runJobs();

    expect((await getScan(user, scanId)).status).toBe(expectedStatus);
  },
);

test('sign-in mail overtakes a scan that was queued first', async () => {
  await queueScan();
  await server.anonymous.post('/auth/code').send({ email: 'ash@example.com' });
  let mailCountAtRecognition = 0;
  spyOnRecognition(server).mockImplementation(async () => {
    mailCountAtRecognition = server.mail.messages.length;
    return createRecognition();
  });

  await server.runJobs();

  expect(mailCountAtRecognition).toBe(1);
});

test("a recognition in progress does not block the user's writes", async () => {
  const user = await server.createUser();
  spyOnRecognition(server).mockImplementation(async () => {
    await user.api.patch('/me').send({ bio: 'Scanning' }).expect(200);
    return createRecognition();
  });

  expect((await postScan(user)).body.status).toBe('matched');
});

describe('a stored frame', () => {
  test('has no metadata', async () => {
    const image = await createImage(60, 80)
      .withExif({ IFD0: { Artist: 'Owner' } })
      .jpeg()
      .toBuffer();

    const { scanId } = await queueScan(image);

    expect(
      (await sharp(await readFrame(scanId)).metadata()).exif,
    ).toBeUndefined();
  });

  test('is deleted once it is recognised', async () => {
    const { scanId } = await queueScan();

    await server.runJobs();

    expect(await readFrame(scanId)).toBeNull();
  });

  test.each([
    ['is kept by the cleanup after 5 days', '2026-08-28T03:20:00Z', true],
    [
      'is deleted by the last cleanup before it is 7 days old',
      '2026-08-29T03:20:00Z',
      false,
    ],
  ])('%s', async (_name, cleanupTime, isKept) => {
    const { scanId } = await queueScan();
    server.clock.setTime(cleanupTime);

    await server.app.get(ScanJobService).deleteExpiredScans();

    expect((await readFrame(scanId)) !== null).toBe(isKept);
  });
});
