import { Module } from '@nestjs/common';
import { PlansController } from './plans.controller';
import { PlansModule } from './plans.module';
import { ReceiptService } from './receipt.service';

/** Separate from PlansModule, which operator commands load without the HTTP layer. */
@Module({
  imports: [PlansModule],
  controllers: [PlansController],
  providers: [ReceiptService],
})
export class PlansHttpModule {}
