import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PricesModule } from '../prices/prices.module';
import { CardPricesController } from './card-prices.controller';
import { CardPricesService } from './card-prices.service';

@Module({
  imports: [CatalogModule, PricesModule],
  controllers: [CardPricesController],
  providers: [CardPricesService],
})
export class CardPricesModule {}
