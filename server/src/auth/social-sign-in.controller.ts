import {
  Body,
  Get,
  HttpCode,
  type HttpRedirectResponse,
  HttpStatus,
  Param,
  Post,
  Query,
  Redirect,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiConsumes,
  ApiOkResponse,
  ApiSeeOtherResponse,
} from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { RateLimit } from '../http/rate-limit';
import { ProfileService } from '../profiles/profile.service';
import { TokensDto } from './auth.dto';
import { Public } from './auth.guard';
import { IdentityProviderRegistry } from './identity-provider-registry';
import { SessionService } from './session.service';
import {
  AuthorizationResponseDto,
  ProviderParamsDto,
  ProvidersDto,
  SignInFlowDto,
  SocialLoginDto,
} from './social-sign-in.dto';
import { SocialSignInService } from './social-sign-in.service';

@ApiController('auth/social')
export class SocialSignInController {
  constructor(
    private readonly registry: IdentityProviderRegistry,
    private readonly signIn: SocialSignInService,
    private readonly profiles: ProfileService,
    private readonly sessions: SessionService,
  ) {}

  @Get('providers')
  @Public()
  @ApiOkResponse({ type: ProvidersDto })
  listProviders(): ProvidersDto {
    return {
      items: this.registry
        .listProviders()
        .map(({ id, name }) => ({ id, name })),
    };
  }

  @Post(':providerId/flows')
  @Public()
  @RateLimit('RATE_LIMIT_AUTH_PER_MINUTE')
  @ApiCreatedResponse({ type: SignInFlowDto })
  startFlow(
    @Param() { providerId }: ProviderParamsDto,
  ): Promise<SignInFlowDto> {
    return this.signIn.startFlow(providerId);
  }

  /** Providers accept only an https redirect URI, so the server forwards to the app's deep link. */
  @Get(':providerId/callback')
  @Public()
  @Redirect()
  @ApiSeeOtherResponse()
  forwardResponse(
    @Param() { providerId }: ProviderParamsDto,
    @Query() response: AuthorizationResponseDto,
  ): HttpRedirectResponse {
    return {
      statusCode: HttpStatus.SEE_OTHER,
      url: this.signIn.buildAppLink(providerId, response),
    };
  }

  @Post(':providerId/callback')
  @Public()
  @Redirect()
  @ApiConsumes('application/x-www-form-urlencoded')
  @ApiSeeOtherResponse()
  forwardFormResponse(
    @Param() params: ProviderParamsDto,
    @Body() response: AuthorizationResponseDto,
  ): HttpRedirectResponse {
    return this.forwardResponse(params, response);
  }

  @Post()
  @Public()
  @RateLimit('RATE_LIMIT_AUTH_PER_MINUTE')
  @HttpCode(200)
  @ApiOkResponse({ type: TokensDto })
  async createSession(
    @Body() { callbackUrl, flowSecret, ...locale }: SocialLoginDto,
  ): Promise<TokensDto> {
    const email = await this.signIn.getVerifiedEmail(callbackUrl, flowSecret);
    const profile = await this.profiles.findOrCreateProfile(email, locale);
    return this.sessions.createSession(profile.id);
  }
}
