import { Inject, Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import {
  allowInsecureRequests,
  type Configuration,
  discovery,
} from 'openid-client';
import { ApiError, NotFoundError } from '../common/api-error';
import { getErrorMessage } from '../common/error-message';
import type { IdentityProvider } from '../config/identity-providers';
import { SETTINGS, type Settings } from '../config/settings';

const REQUEST_TIMEOUT_SECONDS = 10;
const MAX_CACHED_PROVIDER_COUNT = 100;

function discoverConfiguration({
  issuer,
  clientId,
  clientSecret,
}: IdentityProvider): Promise<Configuration> {
  const issuerUrl = new URL(issuer);
  return discovery(issuerUrl, clientId, clientSecret, undefined, {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // The settings accept http only for loopback.
    execute: issuerUrl.protocol === 'http:' ? [allowInsecureRequests] : [],
  });
}

/** The providers named in the settings. Discovery is lazy, so an outage cannot stop start-up. */
@Injectable()
export class IdentityProviderRegistry {
  private readonly configurations = new LRUCache({
    max: MAX_CACHED_PROVIDER_COUNT,
    ttl: millisecondsInDay,
    fetchMethod: discoverConfiguration,
  });

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  listProviders(): IdentityProvider[] {
    return this.settings.OIDC_PROVIDERS;
  }

  getProvider(providerId: string): IdentityProvider {
    const provider = this.listProviders().find(({ id }) => id === providerId);
    if (!provider) {
      throw new NotFoundError('Identity provider', providerId);
    }
    return provider;
  }

  /** Each provider has its own, so that one provider's response cannot pass for another's. */
  getRedirectUri(provider: IdentityProvider): string {
    const baseUrl = this.settings.PUBLIC_URL!.replace(/\/$/, '');
    return `${baseUrl}/auth/social/${provider.id}/callback`;
  }

  async getConfiguration(provider: IdentityProvider): Promise<Configuration> {
    try {
      return await this.configurations.forceFetch(provider);
    } catch (error) {
      throw new ApiError(
        503,
        'provider_unavailable',
        `Discovery of provider "${provider.id}" failed: ${getErrorMessage(error)}.`,
      );
    }
  }
}
