import { Global, Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { HeartbeatService } from './heartbeat.service';
import { JobHandlerRegistry } from './job-handler-registry';
import { JobQueue } from './job-queue';
import { JobRunner } from './job-runner';

@Global()
@Module({
  imports: [DiscoveryModule],
  providers: [HeartbeatService, JobHandlerRegistry, JobQueue, JobRunner],
  exports: [JobQueue, JobRunner],
})
export class JobsModule {}
