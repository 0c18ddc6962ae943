import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../auth/auth.guard';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { HealthDto } from './health.dto';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @SkipThrottle()
  @ApiOkResponse({ type: HealthDto })
  async getHealth(): Promise<HealthDto> {
    try {
      await this.database.query('SELECT 1');
    } catch {
      throw new ApiError(503, 'server_error', 'The database is unreachable.');
    }
    return { status: 'ok' };
  }
}
