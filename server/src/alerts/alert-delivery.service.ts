import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { JOB_PRIORITY, JobQueue } from '../jobs/job-queue';
import type { Profile } from '../profiles/profile.entity';
import { isQuietTime, type QuietHours } from './quiet-hours';

export const MAIL_JOB_NAME = 'send_alert_mail';
// The queue's exponential backoff spreads these attempts over about a day.
export const MAIL_JOB_OPTIONS = {
  priority: JOB_PRIORITY.batch,
  maxAttempts: 14,
};

/** One e-mail about the alerts of a user in an id range. Both ends are included. */
export interface MailJob {
  profileId: string;
  firstAlertId: number;
  lastAlertId: number;
}

@Injectable()
export class AlertDeliveryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queue: JobQueue,
  ) {}

  /** Lists the users who have held alerts and whose quiet hours have ended. */
  async listOwnersWithDueAlerts(): Promise<string[]> {
    const now = this.clock.now();
    const owners = await this.database.query<QuietHours & { id: string }>(
      `SELECT id, quiet_start AS "quietStart", quiet_end AS "quietEnd", timezone FROM profiles
       WHERE id IN (SELECT owner_id FROM alerts WHERE delivered_at IS NULL)`,
    );
    return owners
      .filter(owner => !isQuietTime(owner, now))
      .map(owner => owner.id);
  }

  /**
   * Moves held alerts to the inbox and queues their e-mail, except during quiet hours.
   * The caller's transaction must hold the profile locks of `owners`.
   */
  async deliverAlerts(owners: Profile[]): Promise<void> {
    const now = this.clock.now();
    const ownerIds = owners
      .filter(owner => !isQuietTime(owner, now))
      .map(owner => owner.id);
    const mailJobs = await this.database.query<MailJob>(
      `WITH delivered AS (
         UPDATE alerts SET delivered_at = $2, is_push_pending = push_alerts_enabled
         FROM profiles WHERE profiles.id = owner_id AND owner_id = ANY($1) AND delivered_at IS NULL
         RETURNING alerts.id, owner_id, email_alerts_enabled)
       SELECT owner_id AS "profileId", min(id) AS "firstAlertId", max(id) AS "lastAlertId"
       FROM delivered WHERE email_alerts_enabled GROUP BY owner_id`,
      [ownerIds, now],
    );
    await this.queue.enqueueAll(MAIL_JOB_NAME, mailJobs, MAIL_JOB_OPTIONS);
  }
}
