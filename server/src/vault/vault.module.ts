import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PlansModule } from '../plans/plans.module';
import { ValuationModule } from '../valuation/valuation.module';
import { HistoryService } from './history.service';
import { ItemReadService } from './item-read.service';
import { ItemsController } from './items.controller';
import { RankingService } from './ranking.service';
import { VaultResponseCache } from './response-cache';
import { SummaryService } from './summary.service';
import { VaultController } from './vault.controller';

@Module({
  imports: [PlansModule, CatalogModule, ValuationModule],
  controllers: [VaultController, ItemsController],
  providers: [
    HistoryService,
    ItemReadService,
    RankingService,
    SummaryService,
    VaultResponseCache,
  ],
  exports: [RankingService, VaultResponseCache],
})
export class VaultModule {}
