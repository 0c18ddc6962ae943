import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { splitIntoBatches } from '../common/collections';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JOB_PRIORITY, JobQueue } from '../jobs/job-queue';
import { PlanService } from '../plans/plan.service';
import { Profile } from '../profiles/profile.entity';
import { AlertDeliveryService } from './alert-delivery.service';
import { RuleChecker } from './rule-checker';
import { RuleStore } from './rule-store';

export const CHECK_JOB_NAME = 'check_alert_rules';
export const RELEASE_JOB_NAME = 'release_held_alerts';

// A batch holds its owners' profile locks, so its size bounds how long a user's write can wait.
const RULES_PER_BATCH = 10_000;
const OWNERS_PER_BATCH = 1000;

/** Both ends are included. */
interface OwnerRange {
  firstOwnerId: string;
  lastOwnerId: string;
}

/** Decides when rules are checked: after a load, at the end of a cooldown, and on renewal. */
@Injectable()
export class AlertJobService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queue: JobQueue,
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
    const ranges = await this.database.query<OwnerRange>(
      `SELECT min(owner_id) AS "firstOwnerId", max(owner_id) AS "lastOwnerId"
       FROM (
         SELECT owner_id::text COLLATE "C",
           div(sum(greatest(count(*), $1)) OVER (ORDER BY owner_id), $2) AS batch_index
         FROM alert_rules GROUP BY alert_rules.owner_id
       ) AS owners
       GROUP BY batch_index`,
      [RULES_PER_BATCH / OWNERS_PER_BATCH, RULES_PER_BATCH],
    );
    await this.database.runInTransaction(async () => {
      for (const range of ranges) {
        await this.queue.enqueue(CHECK_JOB_NAME, range, {
          priority: JOB_PRIORITY.batch,
        });
      }
    });
  }

  @JobHandler({ name: CHECK_JOB_NAME })
  checkOwnerRange({ firstOwnerId, lastOwnerId }: OwnerRange): Promise<void> {
    return this.database.runInTransaction(async () => {
      const rows = await this.database.query<{ id: string }>(
        'SELECT DISTINCT owner_id AS id FROM alert_rules WHERE owner_id BETWEEN $1 AND $2',
        [firstOwnerId, lastOwnerId],
      );
      const owners = await this.lockOwners(rows.map(row => row.id));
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
      OWNERS_PER_BATCH,
    )) {
      await this.database.runInTransaction(async () => {
        const owners = await this.lockOwners(ownerIds);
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

  /** Takes the locks of `ProfileService.lockProfile` in id order. Deleted accounts are absent. */
  private lockOwners(ids: string[]): Promise<Profile[]> {
    return this.database.query(
      `SELECT ${this.database.getSelectList(Profile)} FROM profiles
       WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
      [ids],
    );
  }
}
