import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { InsightsDto } from './insights.dto';
import { InsightsService } from './insights.service';

@Controller('insights')
export class InsightsController {
  constructor(private readonly insights: InsightsService) {}

  @Get()
  @ApiOkResponse({ type: InsightsDto })
  getInsights(@CurrentProfile() profile: Profile): Promise<InsightsDto> {
    return this.insights.getInsights(profile);
  }
}
