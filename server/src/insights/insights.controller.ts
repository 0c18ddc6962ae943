import { Get, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { VaultResponseCache } from '../vault/response-cache';
import { InsightsDto } from './insights.dto';
import { InsightsService } from './insights.service';

@ApiController('insights')
export class InsightsController {
  constructor(
    private readonly responses: VaultResponseCache,
    private readonly insights: InsightsService,
  ) {}

  @Get()
  @ApiOkResponse({ type: InsightsDto })
  getInsights(
    @CurrentProfile() profile: Profile,
    @Res() response: Response,
  ): Promise<void> {
    return this.responses.sendJson(response, profile, () =>
      this.insights.getInsights(profile),
    );
  }
}
