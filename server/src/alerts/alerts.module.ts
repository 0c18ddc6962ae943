import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { PlansModule } from '../plans/plans.module';
import { ValuationModule } from '../valuation/valuation.module';
import { AlertChecksModule } from './alert-checks.module';
import { AlertMailService } from './alert-mail.service';
import { AlertRuleService } from './alert-rule.service';
import { AlertRulesController } from './alert-rules.controller';
import { AlertsController } from './alerts.controller';
import { InboxService } from './inbox.service';
import { WatchService } from './watch.service';
import { WatchesController } from './watches.controller';

@Module({
  imports: [MailModule, PlansModule, ValuationModule, AlertChecksModule],
  controllers: [AlertRulesController, AlertsController, WatchesController],
  providers: [AlertMailService, AlertRuleService, InboxService, WatchService],
})
export class AlertsModule {}
