import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PlansModule } from '../plans/plans.module';
import { PricesModule } from '../prices/prices.module';
import { ValuationModule } from '../valuation/valuation.module';
import { AlertDeliveryService } from './alert-delivery.service';
import { AlertJobService } from './alert-job.service';
import { RuleChecker } from './rule-checker';
import { RuleStore } from './rule-store';
import { TargetService } from './target.service';

/** The part that operator commands need too. It queues e-mail, which only the server sends. */
@Module({
  imports: [PlansModule, CatalogModule, PricesModule, ValuationModule],
  providers: [
    AlertDeliveryService,
    AlertJobService,
    RuleChecker,
    RuleStore,
    TargetService,
  ],
  exports: [AlertJobService, RuleStore, TargetService],
})
export class AlertChecksModule {}
