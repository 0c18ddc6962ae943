import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from '../../server/src/auth/auth.module';
import { MarketLoadModule } from '../../server/src/market-load/market-load.module';
import { PlansModule } from '../../server/src/plans/plans.module';
import { DevController, MAIL_CATCHER } from './dev.controller';
import type { MailCatcher } from './mail-catcher';
import { SamplePhotoController } from './sample-photo.controller';
import { SettableClock } from './settable-clock';
import { TestLoginController } from './test-login.controller';

@Module({
  imports: [AuthModule, MarketLoadModule, PlansModule],
  controllers: [DevController, SamplePhotoController, TestLoginController],
})
export class DevModule {
  static forRoot(
    mailCatcher: MailCatcher,
    clock: SettableClock,
  ): DynamicModule {
    return {
      module: DevModule,
      providers: [
        { provide: MAIL_CATCHER, useValue: mailCatcher },
        { provide: SettableClock, useValue: clock },
      ],
    };
  }
}
