import { randomBytes } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import {
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  fetchUserInfo,
  ResponseBodyError,
} from 'openid-client';
import { z } from 'zod';
import { ApiError } from '../common/api-error';
import { getErrorMessage } from '../common/error-message';
import type { IdentityProvider } from '../config/identity-providers';
import { SETTINGS, type Settings } from '../config/settings';
import { emailSchema } from './auth.dto';
import { IdentityProviderRegistry } from './identity-provider-registry';
import type {
  AuthorizationResponseDto,
  SignInFlowDto,
} from './social-sign-in.dto';
import { TokenService } from './token.service';

const FLOW_SECRET_BYTES = 32;

const verifiedClaimsSchema = z.object({
  // ASCII is required before lower-casing, which would turn the Kelvin sign into "k".
  email: z.string().regex(z.regexes.html5Email).pipe(emailSchema),
  // Some providers send the boolean as a string.
  email_verified: z.literal([true, 'true']),
});

interface FlowChecks {
  pkceCodeVerifier: string;
  expectedState: string;
  expectedNonce: string;
}

/**
 * The OpenID Connect authorization code flow. The PKCE verifier, state and nonce derive from
 * `flowSecret`, which never enters the browser, so an intercepted link cannot be redeemed.
 */
@Injectable()
export class SocialSignInService {
  private readonly logger = new Logger(SocialSignInService.name);

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly registry: IdentityProviderRegistry,
    private readonly tokens: TokenService,
  ) {}

  async startFlow(providerId: string): Promise<SignInFlowDto> {
    const provider = this.registry.getProvider(providerId);
    const configuration = await this.registry.getConfiguration(provider);
    const flowSecret = randomBytes(FLOW_SECRET_BYTES).toString('base64url');
    const checks = this.deriveChecks(provider, flowSecret);
    const authorizationUrl = buildAuthorizationUrl(configuration, {
      redirect_uri: this.registry.getRedirectUri(provider),
      response_mode: provider.responseMode,
      scope: 'openid email',
      // Without a prompt, another app that claims our URL scheme could sign in unnoticed.
      prompt: 'consent',
      state: checks.expectedState,
      nonce: checks.expectedNonce,
      code_challenge: await calculatePKCECodeChallenge(checks.pkceCodeVerifier),
      code_challenge_method: 'S256',
    });
    return {
      authorizationUrl: authorizationUrl.href,
      returnUrl: this.settings.SIGN_IN_RETURN_URL,
      flowSecret,
    };
  }

  /** Returns the link that carries the provider's `response` into the app. */
  buildAppLink(providerId: string, response: AuthorizationResponseDto): string {
    const { id } = this.registry.getProvider(providerId);
    const query = new URLSearchParams({ ...response, provider: id });
    return `${this.settings.SIGN_IN_RETURN_URL}?${query}`;
  }

  /** Redeems the code in `callbackUrl`, and returns the address that the provider has verified. */
  async getVerifiedEmail(
    callbackUrl: string,
    flowSecret: string,
  ): Promise<string> {
    const { searchParams } = new URL(callbackUrl);
    const provider = this.registry.getProvider(
      searchParams.get('provider') ?? '',
    );
    const claims = verifiedClaimsSchema.safeParse(
      await this.fetchClaims(provider, searchParams, flowSecret),
    );
    if (!claims.success) {
      throw new ApiError(
        403,
        'email_unverified',
        `Provider "${provider.id}" returned no verified e-mail address.`,
      );
    }
    return claims.data.email;
  }

  private async fetchClaims(
    provider: IdentityProvider,
    response: URLSearchParams,
    flowSecret: string,
  ): Promise<unknown> {
    const configuration = await this.registry.getConfiguration(provider);
    try {
      const tokens = await authorizationCodeGrant(
        configuration,
        new URL(`${this.registry.getRedirectUri(provider)}?${response}`),
        this.deriveChecks(provider, flowSecret),
      );
      const claims = tokens.claims()!;
      return claims.email
        ? claims
        : await fetchUserInfo(configuration, tokens.access_token, claims.sub);
    } catch (error) {
      const cause =
        error instanceof ResponseBodyError
          ? error.error
          : getErrorMessage(error);
      const message = `Sign-in with provider "${provider.id}" failed: ${cause}.`;
      this.logger.warn(message);
      throw new ApiError(401, 'social_sign_in_failed', message);
    }
  }

  private deriveChecks(
    { id }: IdentityProvider,
    flowSecret: string,
  ): FlowChecks {
    return {
      pkceCodeVerifier: this.tokens.hashValues('oidc-verifier', id, flowSecret),
      expectedState: this.tokens.hashValues('oidc-state', id, flowSecret),
      expectedNonce: this.tokens.hashValues('oidc-nonce', id, flowSecret),
    };
  }
}
