import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { VaultCacheService } from '../valuation/vault-cache.service';
import { HistoryService } from './history.service';
import { ItemReadService } from './item-read.service';
import { PreviewQueryDto } from './item-request.dto';
import { ItemPreviewDto, VaultSetsDto } from './item.dto';
import { RankingService } from './ranking.service';
import {
  AllPsa10Dto,
  HistoryQueryDto,
  MoversDto,
  MoversQueryDto,
  VaultHistoryDto,
  VaultSummaryDto,
} from './report.dto';
import { SummaryService } from './summary.service';

@Controller('vault')
export class VaultController {
  constructor(
    private readonly caches: VaultCacheService,
    private readonly summaries: SummaryService,
    private readonly histories: HistoryService,
    private readonly rankings: RankingService,
    private readonly reads: ItemReadService,
  ) {}

  @Get('summary')
  @ApiOkResponse({ type: VaultSummaryDto })
  getSummary(@CurrentProfile() profile: Profile): Promise<VaultSummaryDto> {
    return this.summaries.getSummary(profile);
  }

  @Get('history')
  @ApiOkResponse({ type: VaultHistoryDto })
  getHistory(
    @CurrentProfile() profile: Profile,
    @Query() { range }: HistoryQueryDto,
  ): Promise<VaultHistoryDto> {
    return this.histories.getHistory(profile, range);
  }

  @Get('movers')
  @ApiOkResponse({ type: MoversDto })
  async getMovers(
    @CurrentProfile() profile: Profile,
    @Query() query: MoversQueryDto,
  ): Promise<MoversDto> {
    const context = await this.caches.refreshVault(profile);
    return this.rankings.getMovers(profile.id, context, query);
  }

  @Get('all-psa10')
  @ApiOkResponse({ type: AllPsa10Dto })
  getAllPsa10(@CurrentProfile() profile: Profile): Promise<AllPsa10Dto> {
    return this.summaries.getAllPsa10(profile);
  }

  @Get('sets')
  @ApiOkResponse({ type: VaultSetsDto })
  listSets(@CurrentProfile() profile: Profile): Promise<VaultSetsDto> {
    return this.reads.listSets(profile);
  }

  @Get('preview')
  @ApiOkResponse({ type: ItemPreviewDto })
  previewItem(
    @CurrentProfile() profile: Profile,
    @Query() query: PreviewQueryDto,
  ): Promise<ItemPreviewDto> {
    return this.reads.previewItem(profile, query);
  }
}
