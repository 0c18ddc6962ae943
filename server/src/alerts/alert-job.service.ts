import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { splitIntoBatches } from '../common/collections';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JOB_PRIORITY, JobQueue } from '../jobs/job-queue';
import { PlanService } from '../plans/plan.service';
import {
  type BatchSize,
  listOwnerRanges,
  type OwnerRange,
} from '../profiles/owner-ranges';
import type { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import { AlertDeliveryService } from './alert-delivery.service';
import { RuleChecker } from './rule-checker';
import { RuleStore } from './rule-store';

export const CHECK_JOB_NAME = 'check_alert_rules';
export const RELEASE_JOB_NAME = 'release_held_alerts';

const BATCH_SIZE: BatchSize = { rowCount: 10_000, ownerCount: 1000 };

/** Decides when rules are checked: after a load, at the end of a cooldown, and on renewal. */
@Injectable()
export class AlertJobService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queue: JobQueue,
    private readonly profiles: ProfileService,
    private readonly plans: PlanService,
    private readonly rules: RuleStore,
    private readonly checker: RuleChecker,
    private readonly delivery: AlertDeliveryService,
  ) {}

  onModuleInit(): void {
    this.plans.addUpgradeListener(profileId =>
      this.checker.resetBases(profileId),
    );
  }

  /** Queues a check of every rule, in batches that any worker process can take. */
  async enqueueCheckJobs(): Promise<void> {
    const ranges = await listOwnerRanges(
      this.database,
      'alert_rules',
      BATCH_SIZE,
    );
    await this.queue.enqueueAll(CHECK_JOB_NAME, ranges, {
      priority: JOB_PRIORITY.batch,
    });
  }

  @JobHandler({ name: CHECK_JOB_NAME })
  checkOwnerRange({ firstOwnerId, lastOwnerId }: OwnerRange): Promise<void> {
    return this.database.runInTransaction(async () => {
      const rows = await this.database.query<{ id: string }>(
        'SELECT DISTINCT owner_id AS id FROM alert_rules WHERE owner_id BETWEEN $1 AND $2',
        [firstOwnerId, lastOwnerId],
      );
      const owners = await this.profiles.lockProfiles(rows.map(row => row.id));
      await this.checker.checkRules(
        await this.rules.listEnabledRules(this.getProOwnerIds(owners)),
      );
      await this.delivery.deliverAlerts(owners);
    });
  }

  /**
   * Handles the end of cooldowns and of quiet hours. It polls, because a job timed in advance
   * would follow neither the injected clock nor a later change of the profile or the rule.
   */
  @JobHandler({ name: RELEASE_JOB_NAME, schedule: '* * * * *' })
  async releaseHeldAlerts(): Promise<void> {
    const dueOwnerIds = new Set([
      ...(await this.rules.listOwnersWithEndedCooldown(this.clock.now())),
      ...(await this.delivery.listOwnersWithDueAlerts()),
    ]);
    for (const ownerIds of splitIntoBatches(
      [...dueOwnerIds],
      BATCH_SIZE.ownerCount,
    )) {
      await this.database.runInTransaction(async () => {
        const owners = await this.profiles.lockProfiles(ownerIds);
        const proOwnerIds = this.getProOwnerIds(owners);
        await this.rules.clearCooldownHolds(
          ownerIds.filter(id => !proOwnerIds.includes(id)),
        );
        await this.checker.checkRules(
          await this.rules.listHeldRules(proOwnerIds),
        );
        await this.delivery.deliverAlerts(owners);
      });
    }
  }

  private getProOwnerIds(owners: Profile[]): string[] {
    return owners
      .filter(owner => this.plans.hasFeature(owner, 'alerts'))
      .map(owner => owner.id);
  }
}
