import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PlansModule } from '../plans/plans.module';
import { PricesModule } from '../prices/prices.module';
import { RecognitionModule } from '../recognition/recognition.module';
import { ScanCompletionService } from './scan-completion.service';
import { ScanJobService } from './scan-job.service';
import { ScanService } from './scan.service';
import { ScannedCardService } from './scanned-card.service';
import { ScansController } from './scans.controller';

@Module({
  imports: [CatalogModule, PlansModule, PricesModule, RecognitionModule],
  controllers: [ScansController],
  providers: [
    ScanCompletionService,
    ScanJobService,
    ScannedCardService,
    ScanService,
  ],
})
export class ScansModule {}
