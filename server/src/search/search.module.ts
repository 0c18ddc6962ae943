import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PricesModule } from '../prices/prices.module';
import { SearchIndexService } from './search-index.service';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';

@Module({
  imports: [CatalogModule, PricesModule],
  controllers: [SearchController],
  providers: [SearchIndexService, SearchService],
})
export class SearchModule {}
