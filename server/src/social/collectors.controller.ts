import { Body, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { HandleParamsDto } from '../follows/follow.dto';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import {
  CollectorPageDto,
  CollectorPageQueryDto,
  CollectorProfileDto,
  CollectorsDto,
  CollectorSearchQueryDto,
  CreateReportDto,
} from './collector.dto';
import { CollectorService } from './collector.service';
import { ReportService } from './report.service';

@ApiController()
export class CollectorsController {
  constructor(
    private readonly collectors: CollectorService,
    private readonly reports: ReportService,
  ) {}

  @Get('profiles')
  @ApiOkResponse({ type: CollectorsDto })
  async searchCollectors(
    @CurrentProfile() profile: Profile,
    @Query() { q }: CollectorSearchQueryDto,
  ): Promise<CollectorsDto> {
    return { items: await this.collectors.searchCollectors(profile.id, q) };
  }

  @Get('profiles/:handle')
  @ApiOkResponse({ type: CollectorProfileDto })
  getProfile(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<CollectorProfileDto> {
    return this.collectors.getProfile(profile.id, handle);
  }

  @Post('profiles/:handle/reports')
  @HttpCode(204)
  createReport(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
    @Body() body: CreateReportDto,
  ): Promise<void> {
    return this.reports.createReport(profile, handle, body);
  }

  @Get('me/suggestions')
  @ApiOkResponse({ type: CollectorsDto })
  async listSuggestions(
    @CurrentProfile() profile: Profile,
  ): Promise<CollectorsDto> {
    return { items: await this.collectors.listSuggestions(profile.id) };
  }

  @Get('me/followers')
  @ApiOkResponse({ type: CollectorPageDto })
  listFollowers(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: CollectorPageQueryDto,
  ): Promise<CollectorPageDto> {
    return this.collectors.listCollectors(profile.id, 'followers', cursor);
  }

  @Get('me/following')
  @ApiOkResponse({ type: CollectorPageDto })
  listFollowing(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: CollectorPageQueryDto,
  ): Promise<CollectorPageDto> {
    return this.collectors.listCollectors(profile.id, 'following', cursor);
  }

  @Get('me/follow-requests')
  @ApiOkResponse({ type: CollectorPageDto })
  listFollowRequests(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: CollectorPageQueryDto,
  ): Promise<CollectorPageDto> {
    return this.collectors.listCollectors(profile.id, 'requests', cursor);
  }

  @Get('me/blocks')
  @ApiOkResponse({ type: CollectorPageDto })
  listBlocks(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: CollectorPageQueryDto,
  ): Promise<CollectorPageDto> {
    return this.collectors.listCollectors(profile.id, 'blocks', cursor);
  }
}
