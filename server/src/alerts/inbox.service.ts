import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { LessThan, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock';
import { formatEuros } from '../common/money';
import { toPage } from '../common/page';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import type { Profile } from '../profiles/profile.entity';
import { getPercentOf } from '../common/percent';
import type { MailJob } from './alert-delivery.service';
import type { AlertDto, AlertPageDto, DueAlertsDto } from './alert.dto';
import { Alert } from './alert.entity';
import { Device } from './device.entity';
import { isQuietTime } from './quiet-hours';
import { TargetService } from './target.service';

const PAGE_SIZE = 50;
const MAX_NOTIFICATION_COUNT = 5;
const RETENTION_DAYS = 90;

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly targets: TargetService,
  ) {}

  async listAlerts(ownerId: string, cursor: number): Promise<AlertPageDto> {
    const alerts = await this.queryAlerts(
      'owner_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3',
      [ownerId, cursor, PAGE_SIZE + 1],
    );
    return toPage(alerts, PAGE_SIZE, alert => String(alert.id));
  }

  listUnmailedAlerts({
    profileId,
    firstAlertId,
    lastAlertId,
  }: MailJob): Promise<AlertDto[]> {
    return this.queryAlerts(
      `owner_id = $1 AND id BETWEEN $2 AND $3 AND mail_attempt_id IS NULL
       ORDER BY abs(price_cents - base_cents) DESC, id`,
      [profileId, firstAlertId, lastAlertId],
    );
  }

  /** Returns the alerts that no device has shown yet. */
  async listDueAlerts(profile: Profile): Promise<DueAlertsDto> {
    if (!profile.pushAlertsEnabled || isQuietTime(profile, this.clock.now())) {
      return { items: [], totalCount: 0 };
    }
    const rows = await this.database.query<{ id: number }>(
      'SELECT id FROM alerts WHERE owner_id = $1 AND is_push_pending ORDER BY id DESC',
      [profile.id],
    );
    const newestIds = rows.slice(0, MAX_NOTIFICATION_COUNT).map(row => row.id);
    return {
      items: await this.queryAlerts('id = ANY($1) ORDER BY id DESC', [
        newestIds,
      ]),
      totalCount: rows.length,
    };
  }

  async acknowledgeAlerts(
    ownerId: string,
    lastShownAlertId: number,
  ): Promise<void> {
    await this.database.manager.update(
      Alert,
      { ownerId, isPushPending: true, id: LessThanOrEqual(lastShownAlertId) },
      { isPushPending: false },
    );
  }

  /** A session has one token, and a token moves to the session that registered it last. */
  async registerDevice(sessionId: string, token: string): Promise<void> {
    await this.database.manager.delete(Device, { sessionId });
    // The SELECT finds no row if a parallel request has signed the session out.
    await this.database.query(
      `INSERT INTO devices (token, session_id) SELECT $1, id FROM sessions WHERE id = $2
       ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
      [token, sessionId],
    );
  }

  @JobHandler({ name: 'delete_old_alerts', schedule: '40 3 * * *' })
  async deleteOldAlerts(): Promise<void> {
    await this.database.manager.delete(Alert, {
      deliveredAt: LessThan(subDays(this.clock.now(), RETENTION_DAYS)),
    });
  }

  private async queryAlerts(
    condition: string,
    parameters: unknown[],
  ): Promise<AlertDto[]> {
    const alerts = await this.database.query<Alert & { deliveredAt: Date }>(
      `SELECT ${this.database.getSelectList(Alert)} FROM alerts
       WHERE delivered_at IS NOT NULL AND ${condition}`,
      parameters,
    );
    return (await this.targets.attachEntries(alerts)).map(alert => ({
      id: alert.id,
      entry: alert.entry,
      finish: alert.finish,
      tier: alert.tier,
      price: {
        valueEur: formatEuros(alert.priceCents),
        estimateReason: alert.estimateReason,
        source: alert.source,
        date: alert.priceDate,
      },
      basePriceEur: formatEuros(alert.baseCents),
      // A price is never zero.
      changePercent: getPercentOf(
        alert.priceCents - alert.baseCents,
        alert.baseCents,
      )!,
      deliveredAt: alert.deliveredAt.toISOString(),
    }));
  }
}
