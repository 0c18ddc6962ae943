import { Module } from '@nestjs/common';
import { ExchangeRateService } from './exchange-rate.service';
import { MarketActivityService } from './market-activity.service';
import { PriceService } from './price.service';

@Module({
  providers: [PriceService, MarketActivityService, ExchangeRateService],
  exports: [PriceService, MarketActivityService, ExchangeRateService],
})
export class PricesModule {}
