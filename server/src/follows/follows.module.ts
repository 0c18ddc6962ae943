import { Module } from '@nestjs/common';
import { FollowService } from './follow.service';
import { FollowsController } from './follows.controller';

@Module({
  controllers: [FollowsController],
  providers: [FollowService],
  exports: [FollowService],
})
export class FollowsModule {}
