import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';

@Module({
  imports: [PlansModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
