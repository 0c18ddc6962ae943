import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { FollowsModule } from '../follows/follows.module';
import { MediaModule } from '../media/media.module';
import { ValuationModule } from '../valuation/valuation.module';
import { CollectorService } from './collector.service';
import { CollectorsController } from './collectors.controller';
import { PostReadService } from './post-read.service';
import { PostWriteService } from './post-write.service';
import { PostsController } from './posts.controller';
import { ReportService } from './report.service';
import { UploadService } from './upload.service';
import { UploadsController } from './uploads.controller';

@Module({
  imports: [CatalogModule, FollowsModule, MediaModule, ValuationModule],
  controllers: [CollectorsController, PostsController, UploadsController],
  providers: [
    CollectorService,
    PostReadService,
    PostWriteService,
    ReportService,
    UploadService,
  ],
  exports: [UploadService],
})
export class SocialModule {}
