import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { RecognitionIndexer } from './recognition-indexer';
import { RecognitionService } from './recognition.service';
import { WorkerPoolFactory } from './worker-pool';

@Module({
  imports: [CatalogModule],
  providers: [RecognitionService, RecognitionIndexer, WorkerPoolFactory],
  exports: [RecognitionService, RecognitionIndexer],
})
export class RecognitionModule {}
