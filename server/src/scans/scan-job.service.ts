import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { IsNull, LessThan, Not } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JobQueue } from '../jobs/job-queue';
import { ProfileService } from '../profiles/profile.service';
import { ScanCompletionService } from './scan-completion.service';
import { isPendingStatus } from './scan-status';
import { Scan } from './scan.entity';

const JOB_NAME = 'recognize_scan';
// Stops a frame that kills the whole process from doing so on every retry.
const MAX_ATTEMPT_COUNT = 3;
// The cleanup runs daily, so no frame reaches an age of 7 days.
const FRAME_RETENTION_HOURS = 6 * 24;
// Longer than a session lasts unused, so an offline phone's retry always finds its scan.
const SCAN_RETENTION_DAYS = 100;

interface ScanJobPayload {
  profileId: string;
  scanId: string;
}

@Injectable()
export class ScanJobService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queue: JobQueue,
    private readonly profiles: ProfileService,
    private readonly completion: ScanCompletionService,
  ) {}

  /** The default priority is below that of sign-in mail, which therefore overtakes any backlog. */
  enqueueScan(scan: Scan): Promise<void> {
    const payload: ScanJobPayload = {
      profileId: scan.ownerId,
      scanId: scan.id,
    };
    return this.queue.enqueue(JOB_NAME, payload);
  }

  @JobHandler({ name: JOB_NAME })
  async processScan({ profileId, scanId }: ScanJobPayload): Promise<void> {
    const [attempt] = await this.database.query<{
      frame: Buffer;
      attemptCount: number;
    }>(
      `UPDATE scans SET status = 'processing', attempt_count = attempt_count + 1
       WHERE id = $1 AND frame IS NOT NULL RETURNING frame, attempt_count AS "attemptCount"`,
      [scanId],
    );
    if (!attempt) {
      return;
    }
    const recognition =
      attempt.attemptCount <= MAX_ATTEMPT_COUNT
        ? await this.completion.recognizeImage(attempt.frame)
        : null;
    await this.database.runInTransaction(async () => {
      const owner = await this.profiles.lockProfile(profileId);
      const scan = await this.database.manager.findOneBy(Scan, { id: scanId });
      // The account may have been deleted, or a second delivery of the job may have finished first.
      if (owner && scan && isPendingStatus(scan.status)) {
        await this.completion.completeScan({ scan, owner }, recognition);
      }
    });
  }

  @JobHandler({ name: 'delete_expired_scans', schedule: '20 3 * * *' })
  async deleteExpiredScans(): Promise<void> {
    const now = this.clock.now();
    await this.database.manager.update(
      Scan,
      {
        frame: Not(IsNull()),
        createdAt: LessThan(subHours(now, FRAME_RETENTION_HOURS)),
      },
      { frame: null, status: 'failed' },
    );
    await this.database.manager.delete(Scan, {
      createdAt: LessThan(subDays(now, SCAN_RETENTION_DAYS)),
    });
  }
}
