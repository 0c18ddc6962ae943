import { Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { ApiController } from '../http/api-controller';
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
import { VaultResponseCache } from './response-cache';
import { SummaryService } from './summary.service';

@ApiController('vault')
export class VaultController {
  constructor(
    private readonly responses: VaultResponseCache,
    private readonly caches: VaultCacheService,
    private readonly summaries: SummaryService,
    private readonly histories: HistoryService,
    private readonly rankings: RankingService,
    private readonly reads: ItemReadService,
  ) {}

  @Get('summary')
  @ApiOkResponse({ type: VaultSummaryDto })
  getSummary(
    @CurrentProfile() profile: Profile,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, () =>
      this.summaries.getSummary(profile),
    );
  }

  @Get('history')
  @ApiOkResponse({ type: VaultHistoryDto })
  getHistory(
    @CurrentProfile() profile: Profile,
    @Query() { range }: HistoryQueryDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, () =>
      this.histories.getHistory(profile, range),
    );
  }

  @Get('movers')
  @ApiOkResponse({ type: MoversDto })
  getMovers(
    @CurrentProfile() profile: Profile,
    @Query() query: MoversQueryDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, async () => {
      const context = await this.caches.refreshVault(profile);
      return this.rankings.getMovers(profile.id, context, query);
    });
  }

  @Get('all-psa10')
  @ApiOkResponse({ type: AllPsa10Dto })
  getAllPsa10(
    @CurrentProfile() profile: Profile,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, () =>
      this.summaries.getAllPsa10(profile),
    );
  }

  @Get('sets')
  @ApiOkResponse({ type: VaultSetsDto })
  listSets(
    @CurrentProfile() profile: Profile,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, () =>
      this.reads.listSets(profile),
    );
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
