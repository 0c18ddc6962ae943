import { Module } from '@nestjs/common';
import { ExchangeRateService } from './exchange-rate.service';
import { MarketActivityService } from './market-activity.service';
import { MarketOverviewService } from './market-overview.service';
import { PriceService } from './price.service';

const PROVIDERS = [
  ExchangeRateService,
  MarketActivityService,
  MarketOverviewService,
  PriceService,
];

@Module({ providers: PROVIDERS, exports: PROVIDERS })
export class PricesModule {}
