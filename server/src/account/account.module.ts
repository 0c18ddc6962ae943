import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { PlansModule } from '../plans/plans.module';
import { SocialModule } from '../social/social.module';
import { AccountDeletionService } from './account-deletion.service';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { TimezonesController } from './timezones.controller';

@Module({
  imports: [MediaModule, PlansModule, SocialModule],
  controllers: [AccountController, TimezonesController],
  providers: [AccountDeletionService, AccountService],
})
export class AccountModule {}
