import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { AccountClaims, Provider } from 'oidc-provider';
import { LOGIN_PAGE, RETURN_PAGE } from './identity-provider-pages';

const PROVIDER_SETTINGS = {
  id: 'local',
  name: 'Local ID',
  clientId: 'foilworth',
  clientSecret: 'development-only-client-secret',
};
const LIFETIME_SECONDS = 600;

export interface LocalIdentityProvider {
  /** The server settings that name this provider. */
  environment: { OIDC_PROVIDERS: string; PUBLIC_URL: string };
  /** The SIGN_IN_RETURN_URL for the app in a browser. */
  browserReturnUrl: string;
  close(): Promise<void>;
}

const claimsByAccountId = new Map<string, AccountClaims>();

async function createProvider(
  issuer: string,
  serverUrl: string,
): Promise<Provider> {
  const oidc = await import('oidc-provider');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new oidc.Provider(issuer, {
    clients: [
      {
        client_id: PROVIDER_SETTINGS.clientId,
        client_secret: PROVIDER_SETTINGS.clientSecret,
        redirect_uris: [
          `${serverUrl}/auth/social/${PROVIDER_SETTINGS.id}/callback`,
        ],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => claimsByAccountId.get(accountId)!,
    }),
    pkce: { required: () => true },
    jwks: { keys: [{ ...privateKey.export({ format: 'jwk' }) }] },
    cookies: { keys: [randomUUID()] },
    // The library's own pages load a font from the internet.
    features: { devInteractions: { enabled: false } },
    renderError: (context, errorResponse) => {
      context.body = errorResponse;
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  });
}

async function finishLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const form = new URLSearchParams(await text(request));
  if (form.has('isDenied')) {
    return provider.interactionFinished(request, response, {
      error: 'access_denied',
    });
  }
  const accountId = form.get('email') ?? '';
  claimsByAccountId.set(accountId, {
    sub: accountId,
    email: accountId,
    email_verified: form.has('isVerified'),
  });
  const grant = new provider.Grant({
    accountId,
    clientId: PROVIDER_SETTINGS.clientId,
  });
  grant.addOIDCScope('openid email');
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

async function routeRequest(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const isLogin = request.url?.startsWith('/interaction/');
  if (isLogin && request.method === 'POST') {
    await finishLogin(provider, request, response);
  } else if (isLogin) {
    response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE);
  } else if (request.url?.startsWith('/return?')) {
    response.setHeader('Content-Type', 'text/html').end(RETURN_PAGE);
  } else {
    await provider.callback()(request, response);
  }
}

/** Starts an OpenID Connect provider on loopback, whose one client is the server at `serverUrl`. */
export async function startIdentityProvider(
  serverUrl: string,
): Promise<LocalIdentityProvider> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  // Most runs never use the provider, so the first request loads it.
  let pendingProvider: Promise<Provider> | undefined;
  server.on('request', (request, response) => {
    pendingProvider ??= createProvider(issuer, serverUrl);
    pendingProvider
      .then(provider => routeRequest(provider, request, response))
      .catch(error => response.writeHead(500).end(String(error)));
  });
  return {
    environment: {
      OIDC_PROVIDERS: JSON.stringify([{ ...PROVIDER_SETTINGS, issuer }]),
      PUBLIC_URL: serverUrl,
    },
    browserReturnUrl: `${issuer}/return`,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
