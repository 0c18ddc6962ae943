import { Get, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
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
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, () =>
      this.insights.getInsights(profile),
    );
  }
}
