import { Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentProfile, CurrentRevisions } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import type { Revisions } from '../revisions/revision.service';
import {
  SearchPageDto,
  SearchQueryDto,
  SearchSetsDto,
  SearchSetsQueryDto,
} from './search.dto';
import { SearchService } from './search.service';

@ApiController('search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get()
  @ApiOkResponse({ type: SearchPageDto })
  searchCatalog(
    @CurrentProfile() profile: Profile,
    @CurrentRevisions() revisions: Revisions,
    @Query() query: SearchQueryDto,
  ): Promise<SearchPageDto> {
    const language = query.preferredLanguage ?? profile.language;
    return this.search.searchCatalog(query, language, revisions);
  }

  @Get('sets')
  @ApiOkResponse({ type: SearchSetsDto })
  async listSets(
    @CurrentProfile() profile: Profile,
    @Query() query: SearchSetsQueryDto,
  ): Promise<SearchSetsDto> {
    const language = query.preferredLanguage ?? profile.language;
    return { sets: await this.search.listSets(language) };
  }
}
