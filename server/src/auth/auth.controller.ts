import { Body, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { RateLimit } from '../http/rate-limit';
import { CurrentSessionId, IdempotencyKey } from '../http/request-context';
import { ProfileService } from '../profiles/profile.service';
import { LoginDto, RefreshDto, RequestCodeDto, TokensDto } from './auth.dto';
import { Public } from './auth.guard';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';

@ApiController('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodeService,
    private readonly sessions: SessionService,
    private readonly profiles: ProfileService,
  ) {}

  @Post('code')
  @Public()
  @RateLimit('RATE_LIMIT_AUTH_PER_MINUTE')
  @HttpCode(204)
  requestCode(@Body() body: RequestCodeDto): Promise<void> {
    return this.codes.requestCode(body.email, body.language ?? 'en');
  }

  @Post('login')
  @Public()
  @RateLimit('RATE_LIMIT_AUTH_PER_MINUTE')
  @HttpCode(200)
  @ApiOkResponse({ type: TokensDto })
  async createSession(
    @Body() { email, code, ...locale }: LoginDto,
  ): Promise<TokensDto> {
    await this.codes.consumeCode(email, code);
    const profile = await this.profiles.findOrCreateProfile(email, locale);
    return this.sessions.createSession(profile.id);
  }

  @Post('refresh')
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ type: TokensDto })
  refreshTokens(
    @Body() body: RefreshDto,
    @IdempotencyKey() idempotencyKey?: string,
  ): Promise<TokensDto> {
    return this.sessions.rotateTokens(body.refreshToken, idempotencyKey);
  }

  @Post('logout')
  @HttpCode(204)
  deleteSession(@CurrentSessionId() sessionId: string): Promise<void> {
    return this.sessions.deleteSession(sessionId);
  }
}
