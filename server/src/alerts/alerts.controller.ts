import { Body, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentProfile, CurrentSessionId } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import {
  AcknowledgeAlertsDto,
  AlertPageDto,
  DeviceDto,
  DueAlertsDto,
} from './alert.dto';
import { InboxService } from './inbox.service';
import { SequencePageQueryDto } from './watch.dto';

@ApiController()
export class AlertsController {
  constructor(private readonly inbox: InboxService) {}

  @Get('alerts')
  @ApiOkResponse({ type: AlertPageDto })
  listAlerts(
    @CurrentProfile() profile: Profile,
    @Query() { cursor }: SequencePageQueryDto,
  ): Promise<AlertPageDto> {
    return this.inbox.listAlerts(profile.id, cursor);
  }

  @Get('alerts/due')
  @ApiOkResponse({ type: DueAlertsDto })
  listDueAlerts(@CurrentProfile() profile: Profile): Promise<DueAlertsDto> {
    return this.inbox.listDueAlerts(profile);
  }

  @Post('alerts/acknowledgement')
  @HttpCode(204)
  acknowledgeAlerts(
    @CurrentProfile() profile: Profile,
    @Body() { lastShownAlertId }: AcknowledgeAlertsDto,
  ): Promise<void> {
    return this.inbox.acknowledgeAlerts(profile.id, lastShownAlertId);
  }

  @Put('me/device')
  @HttpCode(204)
  registerDevice(
    @CurrentSessionId() sessionId: string,
    @Body() { token }: DeviceDto,
  ): Promise<void> {
    return this.inbox.registerDevice(sessionId, token);
  }
}
