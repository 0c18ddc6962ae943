import { Body, Delete, Get, HttpCode, Param, Put, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { IdParamsDto } from '../common/id-params.dto';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import {
  AlertRuleDto,
  AlertRulePageDto,
  AlertTargetDto,
  AlertTargetQueryDto,
  SaveAlertRuleDto,
} from './alert-rule.dto';
import { AlertRuleService } from './alert-rule.service';
import { SequencePageQueryDto } from './watch.dto';

@ApiController('alert-rules')
export class AlertRulesController {
  constructor(private readonly rules: AlertRuleService) {}

  @Get()
  @ApiOkResponse({ type: AlertRulePageDto })
  listRules(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: SequencePageQueryDto,
  ): Promise<AlertRulePageDto> {
    return this.rules.listRules(profile.id, cursor);
  }

  @Get('target')
  @ApiOkResponse({ type: AlertTargetDto })
  getTarget(
    @CurrentProfile() profile: Profile,
    @Query() query: AlertTargetQueryDto,
  ): Promise<AlertTargetDto> {
    return this.rules.getTarget(profile.id, query);
  }

  @Put()
  @ApiOkResponse({ type: AlertRuleDto })
  saveRule(
    @CurrentProfile() profile: Profile,
    @Body() body: SaveAlertRuleDto,
  ): Promise<AlertRuleDto> {
    return this.rules.saveRule(profile, body);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteRule(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<void> {
    return this.rules.deleteRule(profile.id, id);
  }
}
