import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { AuthController } from './auth.controller';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';
import { TokenService } from './token.service';

@Module({
  imports: [MailModule],
  controllers: [AuthController],
  providers: [SessionService, SignInCodeService, TokenService],
  exports: [SessionService, TokenService],
})
export class AuthModule {}
