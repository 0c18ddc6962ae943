import { Module } from '@nestjs/common';
import { PlanService } from './plan.service';
import { PlansController } from './plans.controller';
import { ReceiptService } from './receipt.service';

@Module({
  controllers: [PlansController],
  providers: [PlanService, ReceiptService],
  exports: [PlanService],
})
export class PlansModule {}
