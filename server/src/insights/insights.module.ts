import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module';
import { ValuationModule } from '../valuation/valuation.module';
import { VaultModule } from '../vault/vault.module';
import { InsightsController } from './insights.controller';
import { InsightsService } from './insights.service';

@Module({
  imports: [PlansModule, ValuationModule, VaultModule],
  controllers: [InsightsController],
  providers: [InsightsService],
})
export class InsightsModule {}
