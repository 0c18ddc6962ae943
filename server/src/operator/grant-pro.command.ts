import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { Command, CommandRunner, Option } from 'nest-commander';
import type { CalendarDate } from '../common/calendar';
import { dateInputSchema } from '../common/schemas';
import { Database } from '../database/database';
import { PlanService } from '../plans/plan.service';
import { Profile } from '../profiles/profile.entity';
import { printLine } from './output';

@Command({
  name: 'grant-pro',
  arguments: '<email>',
  description: 'Set the last day of the Pro plan for an account',
})
export class GrantProCommand extends CommandRunner {
  constructor(
    private readonly database: Database,
    private readonly plans: PlanService,
  ) {
    super();
  }

  async run(
    [email]: string[],
    { until }: { until: CalendarDate },
  ): Promise<void> {
    const profile = await this.database.manager.findOneBy(Profile, {
      email: email.trim().toLowerCase(),
    });
    if (!profile) {
      throw new Error(
        `No account has email "${email}". The user must sign in once first.`,
      );
    }
    const expiresAt = endOfDay(parseISO(until, { in: tz(profile.timezone) }));
    await this.plans.grantPro(profile.id, new Date(expiresAt.getTime()));
    printLine(
      `${profile.email} has Pro until the end of ${until} (${profile.timezone}).`,
    );
  }

  @Option({
    flags: '--until <date>',
    description: 'Last day of the plan, as YYYY-MM-DD',
    required: true,
  })
  parseUntil(value: string): CalendarDate {
    if (!dateInputSchema.safeParse(value).success) {
      throw new Error(
        `--until must be a date as YYYY-MM-DD; received "${value}".`,
      );
    }
    return value;
  }
}
