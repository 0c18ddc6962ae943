import { Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.guard';
import { ApiError } from '../common/api-error';
import { toCalendarDate } from '../common/calendar';
import { ApiController } from '../http/api-controller';
import { RateLimit } from '../http/rate-limit';
import { RevisionService } from '../revisions/revision.service';
import { HealthDto } from './health.dto';

@ApiController('health')
export class HealthController {
  constructor(private readonly revisions: RevisionService) {}

  @Get()
  @Public()
  @RateLimit('unlimited')
  @ApiOkResponse({ type: HealthDto })
  async getHealth(): Promise<HealthDto> {
    const { newestMarketDay } = await this.revisions
      .getRevisions()
      .catch(() => {
        throw new ApiError(503, 'server_error', 'The database is unreachable.');
      });
    return {
      status: 'ok',
      newestMarketDay:
        newestMarketDay === null ? null : toCalendarDate(newestMarketDay),
    };
  }
}
