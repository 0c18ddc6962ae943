import { Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { TimezonesDto } from './account.dto';

@ApiController('timezones')
export class TimezonesController {
  /** The phone's JavaScript engine cannot list time zones. */
  @Get()
  @ApiOkResponse({ type: TimezonesDto })
  listTimezones(): TimezonesDto {
    return { items: Intl.supportedValuesOf('timeZone') };
  }
}
