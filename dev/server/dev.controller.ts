import { Body, Get, Inject, Param, Post, Put } from '@nestjs/common';
import { Public } from '../../server/src/auth/auth.guard';
import { ApiController } from '../../server/src/http/api-controller';
import { JobQueue } from '../../server/src/jobs/job-queue';
import { assertLoadSucceeded } from '../../server/src/market-load/load-report';
import { MarketLoadService } from '../../server/src/market-load/market-load.service';
import type { CaughtMail, MailCatcher } from './mail-catcher';
import { SettableClock } from './settable-clock';

export const MAIL_CATCHER = Symbol('MAIL_CATCHER');

/** Lets the dev panel and the browser tests control the stand-ins and act as the operator. */
@ApiController('dev')
export class DevController {
  constructor(
    @Inject(MAIL_CATCHER) private readonly mailCatcher: MailCatcher,
    private readonly clock: SettableClock,
    private readonly jobs: JobQueue,
    private readonly marketLoader: MarketLoadService,
  ) {}

  @Get('mail')
  @Public()
  listMail(): CaughtMail[] {
    return this.mailCatcher.messages;
  }

  @Put('clock')
  @Public()
  setTime(@Body('time') time: string): void {
    this.clock.setTime(time);
  }

  /** Queues a scheduled job now, since the queue's schedule does not follow the dev clock. */
  @Post('jobs/:name')
  @Public()
  enqueueJob(@Param('name') name: string): Promise<void> {
    return this.jobs.enqueue(name, {});
  }

  @Post('market-loads')
  @Public()
  async loadMarket(@Body('directory') directory: string): Promise<void> {
    assertLoadSucceeded(
      await this.marketLoader.loadDirectory(directory, { isForced: true }),
    );
  }
}
