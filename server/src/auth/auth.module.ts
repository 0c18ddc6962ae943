import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { AuthController } from './auth.controller';
import { IdentityProviderRegistry } from './identity-provider-registry';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';
import { SocialSignInController } from './social-sign-in.controller';
import { SocialSignInService } from './social-sign-in.service';
import { TokenService } from './token.service';

@Module({
  imports: [MailModule],
  controllers: [AuthController, SocialSignInController],
  providers: [
    IdentityProviderRegistry,
    SessionService,
    SignInCodeService,
    SocialSignInService,
    TokenService,
  ],
  exports: [SessionService, TokenService],
})
export class AuthModule {}
