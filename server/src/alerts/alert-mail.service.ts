import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Between, IsNull } from 'typeorm';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JobQueue } from '../jobs/job-queue';
import { Mailer, type SendRecord } from '../mail/mailer';
import { Profile } from '../profiles/profile.entity';
import {
  MAIL_JOB_NAME,
  MAIL_JOB_OPTIONS,
  type MailJob,
} from './alert-delivery.service';
import { createAlertMail } from './alert-mail';
import { Alert } from './alert.entity';
import { InboxService } from './inbox.service';
import { isQuietTime } from './quiet-hours';

const QUIET_RETRY_DELAY_SECONDS = 300;

@Injectable()
export class AlertMailService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queue: JobQueue,
    private readonly mailer: Mailer,
    private readonly inbox: InboxService,
  ) {}

  @JobHandler({ name: MAIL_JOB_NAME })
  async sendAlertMail(job: MailJob): Promise<void> {
    const profile = await this.database.manager.findOneBy(Profile, {
      id: job.profileId,
    });
    if (!profile?.emailAlertsEnabled) {
      return;
    }
    // A backlog or an SMTP outage can delay the job into the user's quiet hours.
    if (isQuietTime(profile, this.clock.now())) {
      await this.queue.enqueue(MAIL_JOB_NAME, job, {
        ...MAIL_JOB_OPTIONS,
        delaySeconds: QUIET_RETRY_DELAY_SECONDS,
      });
      return;
    }
    const alerts = await this.inbox.listUnmailedAlerts(job);
    if (alerts.length > 0) {
      await this.mailer.sendMail(
        profile.email,
        createAlertMail(profile.language, alerts),
        this.createSendRecord(job),
      );
    }
  }

  private createSendRecord({
    profileId,
    firstAlertId,
    lastAlertId,
  }: MailJob): SendRecord {
    const { manager } = this.database;
    const alerts = {
      ownerId: profileId,
      id: Between(firstAlertId, lastAlertId),
    };
    const mailAttemptId = randomUUID();
    return {
      key: `alert:${profileId}:${firstAlertId}`,
      markSent: async () => {
        const { affected } = await manager.update(
          Alert,
          { ...alerts, mailAttemptId: IsNull() },
          { mailAttemptId },
        );
        return affected !== 0;
      },
      markUnsent: () =>
        manager.update(
          Alert,
          { ...alerts, mailAttemptId },
          { mailAttemptId: null },
        ),
    };
  }
}
