import { Body, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { PLAN_LIMITS } from './plan-limits';
import { PlansDto, ReceiptDto } from './plans.dto';
import { ReceiptService } from './receipt.service';

@ApiController()
export class PlansController {
  constructor(private readonly receipts: ReceiptService) {}

  @Get('plans')
  @ApiOkResponse({ type: PlansDto })
  getPlans(): PlansDto {
    return PLAN_LIMITS;
  }

  @Post('receipts')
  @HttpCode(204)
  redeemReceipt(
    @CurrentProfile() profile: Profile,
    @Body() { receipt }: ReceiptDto,
  ): Promise<void> {
    return this.receipts.redeemReceipt(profile, receipt);
  }
}
