import {
  Body,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { IdParamsDto } from '../common/id-params.dto';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import {
  SequencePageQueryDto,
  TargetInputDto,
  WatchDto,
  WatchPageDto,
} from './watch.dto';
import { WatchService } from './watch.service';

@ApiController('watches')
export class WatchesController {
  constructor(private readonly watches: WatchService) {}

  @Get()
  @ApiOkResponse({ type: WatchPageDto })
  listWatches(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: SequencePageQueryDto,
  ): Promise<WatchPageDto> {
    return this.watches.listWatches(profile.id, cursor);
  }

  @Post()
  @ApiCreatedResponse({ type: WatchDto })
  addWatch(
    @CurrentProfile() profile: Profile,
    @Body() body: TargetInputDto,
  ): Promise<WatchDto> {
    return this.watches.addWatch(profile.id, body);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteWatch(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<void> {
    return this.watches.deleteWatch(profile.id, id);
  }
}
