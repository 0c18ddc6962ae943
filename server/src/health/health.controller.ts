import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../auth/auth.guard';
import { ApiError } from '../common/api-error';
import { toCalendarDate } from '../common/calendar';
import { PriceService } from '../prices/price.service';
import { HealthDto } from './health.dto';

@Controller('health')
export class HealthController {
  constructor(private readonly prices: PriceService) {}

  @Get()
  @Public()
  @SkipThrottle()
  @ApiOkResponse({ type: HealthDto })
  async getHealth(): Promise<HealthDto> {
    const { newestMarketDay } = await this.prices.getState().catch(() => {
      throw new ApiError(503, 'server_error', 'The database is unreachable.');
    });
    return {
      status: 'ok',
      newestMarketDay:
        newestMarketDay === null ? null : toCalendarDate(newestMarketDay),
    };
  }
}
