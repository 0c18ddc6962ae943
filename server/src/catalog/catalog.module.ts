import { Module } from '@nestjs/common';
import { CatalogService } from './catalog.service';
import { ImagesController } from './images.controller';

@Module({
  controllers: [ImagesController],
  providers: [CatalogService],
  exports: [CatalogService],
})
export class CatalogModule {}
