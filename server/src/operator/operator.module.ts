import { type DynamicModule, Module } from '@nestjs/common';
import { AlertChecksModule } from '../alerts/alert-checks.module';
import { SystemClock } from '../common/clock';
import { ConfigModule } from '../config/config.module';
import { parseDatabaseSettings, parseLoadSettings } from '../config/settings';
import { DatabaseModule } from '../database/database.module';
import { JobsModule } from '../jobs/jobs.module';
import { PlansModule } from '../plans/plans.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { RevisionsModule } from '../revisions/revisions.module';
import { DoubtfulLinksCommand } from './doubtful-links.command';
import { GrantProCommand } from './grant-pro.command';
import { LoadModule } from './load.module';
import { MigrateModule } from './migrate.module';

const DATABASE_ONLY_COMMANDS = ['grant-pro', 'doubtful-links'];

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    ProfilesModule,
    PlansModule,
    RevisionsModule,
    AlertChecksModule,
    MigrateModule,
  ],
  providers: [DoubtfulLinksCommand, GrantProCommand],
})
export class OperatorModule {
  /** Reads from `environment` only the settings that the command uses. */
  static forCommand(
    commandName: string,
    environment: NodeJS.ProcessEnv,
  ): DynamicModule {
    const clock = new SystemClock();
    return {
      module: OperatorModule,
      imports: DATABASE_ONLY_COMMANDS.includes(commandName)
        ? [ConfigModule.forRoot(parseDatabaseSettings(environment), clock)]
        : [
            ConfigModule.forRoot(parseLoadSettings(environment), clock),
            LoadModule,
          ],
    };
  }
}
