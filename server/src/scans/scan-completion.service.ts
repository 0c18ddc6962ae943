import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../database/database';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import type { Recognition } from '../recognition/recognition';
import { RecognitionService } from '../recognition/recognition.service';
import { getFinalStatus } from './scan-status';
import { Scan } from './scan.entity';

/** A scan, and its owner with the scan count that includes it. */
export interface OwnedScan {
  scan: Scan;
  owner: Profile;
}

/** The steps that a request and a job share. */
@Injectable()
export class ScanCompletionService {
  private readonly logger = new Logger(ScanCompletionService.name);

  constructor(
    private readonly database: Database,
    private readonly plans: PlanService,
    private readonly recognizer: RecognitionService,
  ) {}

  /** Resolves to null if the worker crashes or times out. Call it outside a transaction. */
  async recognizeImage(image: Buffer): Promise<Recognition | null> {
    try {
      return await this.recognizer.recognizeImage(image);
    } catch (error) {
      this.logger.error({ err: error }, 'Recognition failed');
      return null;
    }
  }

  /**
   * Stores the result, deletes the frame and counts a match. With no scan left, the result is
   * withheld instead. The caller's transaction holds the lock of `owner`.
   */
  async completeScan(
    { scan, owner }: OwnedScan,
    recognition: Recognition | null,
  ): Promise<OwnedScan> {
    const isWithheld =
      recognition !== null && this.plans.getRemainingScans(owner) === 0;
    const status: Scan['status'] = isWithheld
      ? 'withheld'
      : getFinalStatus(recognition);
    const changes = { status, recognition, frame: null };
    await this.database.manager.update(Scan, scan.id, changes);
    return {
      scan: { ...scan, ...changes },
      owner: status === 'matched' ? await this.plans.consumeScan(owner) : owner,
    };
  }
}
