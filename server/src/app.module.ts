import {
  type DynamicModule,
  Module,
  type ModuleMetadata,
} from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from './account/account.module';
import { AlertsModule } from './alerts/alerts.module';
import { AuthGuard } from './auth/auth.guard';
import { AuthModule } from './auth/auth.module';
import { CardPricesModule } from './card-prices/card-prices.module';
import { CatalogModule } from './catalog/catalog.module';
import type { Clock } from './common/clock';
import { ConfigModule } from './config/config.module';
import type { Settings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { HealthModule } from './health/health.module';
import { HttpModule } from './http/http.module';
import { RateLimitGuard } from './http/rate-limit';
import { ImportsModule } from './imports/imports.module';
import { InsightsModule } from './insights/insights.module';
import { JobsModule } from './jobs/jobs.module';
import { MarketLoadModule } from './market-load/market-load.module';
import { PlansHttpModule } from './plans/plans-http.module';
import { PricesModule } from './prices/prices.module';
import { ProfilesModule } from './profiles/profiles.module';
import { RevisionsModule } from './revisions/revisions.module';
import { ScansModule } from './scans/scans.module';
import { SearchModule } from './search/search.module';
import { SocialModule } from './social/social.module';
import { VaultModule } from './vault/vault.module';

/** What an entry point injects. */
export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  /** Further modules, such as a global one that provides a ReceiptVerifier. */
  modules?: ModuleMetadata['imports'];
}

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    ProfilesModule,
    HttpModule,
    AuthModule,
    RevisionsModule,
    CatalogModule,
    PricesModule,
    SearchModule,
    CardPricesModule,
    ScansModule,
    PlansHttpModule,
    VaultModule,
    AlertsModule,
    InsightsModule,
    SocialModule,
    MarketLoadModule,
    ImportsModule,
    AccountModule,
    HealthModule,
  ],
  providers: [
    // Authentication runs first, so that rate limits count per user.
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class AppModule {
  static forRoot({
    settings,
    clock,
    modules = [],
  }: ServerOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [ConfigModule.forRoot(settings, clock), ...modules],
    };
  }
}
