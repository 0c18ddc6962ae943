import { type DynamicModule, Module } from '@nestjs/common';
import { AlertChecksModule } from '../alerts/alert-checks.module';
import type { Clock } from '../common/clock';
import { ConfigModule } from '../config/config.module';
import type { Settings } from '../config/settings';
import { DatabaseModule } from '../database/database.module';
import { JobsModule } from '../jobs/jobs.module';
import { MarketLoadModule } from '../market-load/market-load.module';
import { PlansModule } from '../plans/plans.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { RevisionsModule } from '../revisions/revisions.module';
import { DoubtfulLinksCommand } from './doubtful-links.command';
import { GrantProCommand } from './grant-pro.command';
import { LoadCommand } from './load.command';
import { MigrateModule } from './migrate.module';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    ProfilesModule,
    PlansModule,
    RevisionsModule,
    AlertChecksModule,
    MarketLoadModule,
    MigrateModule,
  ],
  providers: [DoubtfulLinksCommand, GrantProCommand, LoadCommand],
})
export class OperatorModule {
  static forRoot(settings: Settings, clock: Clock): DynamicModule {
    return {
      module: OperatorModule,
      imports: [ConfigModule.forRoot(settings, clock)],
    };
  }
}
