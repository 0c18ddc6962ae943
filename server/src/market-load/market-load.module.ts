import { Module } from '@nestjs/common';
import { AlertChecksModule } from '../alerts/alert-checks.module';
import { PricesModule } from '../prices/prices.module';
import { RecognitionModule } from '../recognition/recognition.module';
import { ValuationModule } from '../valuation/valuation.module';
import { MarketLoadService } from './market-load.service';

@Module({
  imports: [
    PricesModule,
    RecognitionModule,
    ValuationModule,
    AlertChecksModule,
  ],
  providers: [MarketLoadService],
  exports: [MarketLoadService],
})
export class MarketLoadModule {}
