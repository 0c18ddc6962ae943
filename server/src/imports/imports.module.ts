import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PricesModule } from '../prices/prices.module';
import { ValuationModule } from '../valuation/valuation.module';
import { ExportController } from './export.controller';
import { FileAnalysisService } from './file-analysis.service';
import { ImportPreviewService } from './import-preview.service';
import { ImportService } from './import.service';
import { ImportsController } from './imports.controller';

@Module({
  imports: [CatalogModule, PricesModule, ValuationModule],
  controllers: [ImportsController, ExportController],
  providers: [FileAnalysisService, ImportPreviewService, ImportService],
})
export class ImportsModule {}
