import { createHash, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError, NotFoundError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { UnauthorizedError } from '../http/request-context';
import { reencodeImage } from '../media/image-encoding';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import { RecognitionService } from '../recognition/recognition.service';
import {
  type OwnedScan,
  ScanCompletionService,
} from './scan-completion.service';
import { ScanJobService } from './scan-job.service';
import { isPendingStatus } from './scan-status';
import { Scan } from './scan.entity';

// Validation decodes the whole file and discards the output, which is fastest at a small size.
const VALIDATION_SIDE_PIXELS = 64;
const FRAME_SIDE_PIXELS = 1600;

type ScanRequest = Pick<Scan, 'ownerId' | 'idempotencyKey' | 'imageHash'>;

@Injectable()
export class ScanService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly plans: PlanService,
    private readonly recognizer: RecognitionService,
    private readonly completion: ScanCompletionService,
    private readonly jobs: ScanJobService,
  ) {}

  /** Recognises `image` now if a worker is free, and otherwise queues it. */
  async submitScan(
    profile: Profile,
    image: Buffer,
    idempotencyKey: string | null = null,
  ): Promise<OwnedScan> {
    const imageHash = createHash('sha256').update(image).digest('base64url');
    const request = { ownerId: profile.id, idempotencyKey, imageHash };
    const previousScan = await this.findPreviousScan(request);
    if (previousScan) {
      return this.getScan(profile, previousScan.id);
    }
    this.plans.assertScanAvailable(profile);
    await reencodeImage(image, VALIDATION_SIDE_PIXELS);

    if (this.recognizer.hasIdleCapacity()) {
      const recognition = await this.completion.recognizeImage(image);
      return this.insertScanOnce(request, null, ownedScan =>
        this.completion.completeScan(ownedScan, recognition),
      );
    }
    const frame = await reencodeImage(image, FRAME_SIDE_PIXELS);
    return this.insertScanOnce(request, frame, async ownedScan => {
      await this.jobs.enqueueScan(ownedScan.scan);
      return ownedScan;
    });
  }

  /** A withheld scan is revealed and counted by the first read that finds a scan left. */
  async getScan(profile: Profile, id: string): Promise<OwnedScan> {
    const unlockedScan = await this.loadScan(profile.id, id);
    // Polling must not compete with the job for the lock.
    if (isPendingStatus(unlockedScan.status)) {
      return { scan: unlockedScan, owner: profile };
    }
    return this.runWithOwnerLock(profile.id, async owner => {
      const scan = await this.loadScan(owner.id, id);
      return scan.status === 'withheld' &&
        this.plans.getRemainingScans(owner) !== 0
        ? this.completion.completeScan({ scan, owner }, scan.recognition)
        : { scan, owner };
    });
  }

  /** Repeats the checks of `submitScan` under the lock, since parallel requests pass them together. */
  private insertScanOnce(
    request: ScanRequest,
    frame: Buffer | null,
    onInsert: (ownedScan: OwnedScan) => Promise<OwnedScan>,
  ): Promise<OwnedScan> {
    return this.runWithOwnerLock(request.ownerId, async owner => {
      const previousScan = await this.findPreviousScan(request);
      if (previousScan) {
        return { scan: previousScan, owner };
      }
      this.plans.assertScanAvailable(owner);
      const scan: Scan = {
        ...request,
        id: randomUUID(),
        status: 'queued',
        recognition: null,
        frame,
        attemptCount: 0,
        createdAt: this.clock.now(),
      };
      await this.database.manager.insert(Scan, scan);
      return onInsert({ scan, owner });
    });
  }

  private async loadScan(ownerId: string, id: string): Promise<Scan> {
    const scan = await this.database.manager.findOneBy(Scan, { id, ownerId });
    if (!scan) {
      throw new NotFoundError('Scan', id);
    }
    return scan;
  }

  private async findPreviousScan({
    ownerId,
    idempotencyKey,
    imageHash,
  }: ScanRequest): Promise<Scan | null> {
    if (idempotencyKey === null) {
      return null;
    }
    const scan = await this.database.manager.findOneBy(Scan, {
      ownerId,
      idempotencyKey,
    });
    if (scan && scan.imageHash !== imageHash) {
      throw new ApiError(
        422,
        'invalid_request',
        `Idempotency-Key "${idempotencyKey}" was used for a different image.`,
      );
    }
    return scan;
  }

  private runWithOwnerLock(
    ownerId: string,
    operation: (owner: Profile) => Promise<OwnedScan>,
  ): Promise<OwnedScan> {
    return this.database.runInTransaction(async () => {
      const owner = await this.profiles.lockProfile(ownerId);
      if (!owner) {
        throw new UnauthorizedError('The account was deleted.');
      }
      return operation(owner);
    });
  }
}
