import { Module } from '@nestjs/common';
import { PricesModule } from '../prices/prices.module';
import { ValuationModule } from '../valuation/valuation.module';
import { MarketLoadService } from './market-load.service';

@Module({
  imports: [PricesModule, ValuationModule],
  providers: [MarketLoadService],
  exports: [MarketLoadService],
})
export class MarketLoadModule {}
