import supertest from 'supertest';
import {
  type LocalIdentityProvider,
  startIdentityProvider,
} from '../../../dev/server/identity-provider';
import { parseSettings } from '../../src/config/settings';
import { submitLoginForm } from '../support/provider-login';
import { startTestServer, type TestServer } from '../support/test-server';

// Never contacted: the tests send the redirect's path to the test server.
const PUBLIC_URL = 'https://api.foilworth.test';

let provider: LocalIdentityProvider;
let server: TestServer;

beforeAll(async () => {
  provider = await startIdentityProvider(PUBLIC_URL);
  // The first request loads the provider, which can take longer than the server's timeout.
  await supertest(provider.browserReturnUrl).get('');
  server = await startTestServer({
    environment: { ...provider.environment, LOG_LEVEL: 'error' },
  });
});

afterAll(async () => {
  await server.close();
  await provider.close();
});

async function startFlow() {
  const { body } = await server.anonymous
    .post('/auth/social/local/flows')
    .expect(201);
  return body;
}

/** Acts as the system browser: submits `loginForm`, and follows redirects up to the deep link. */
async function authorizeFlow(loginForm: Record<string, string>) {
  const { authorizationUrl, flowSecret } = await startFlow();
  const { pathname, search } = await submitLoginForm(
    authorizationUrl,
    loginForm,
  );
  const toApp = await server.anonymous.get(pathname + search).expect(303);
  return { callbackUrl: toApp.headers.location, flowSecret };
}

const authorizeVerified = (email: string) =>
  authorizeFlow({ email, isVerified: 'on' });
const finishFlow = (body: object) =>
  server.anonymous.post('/auth/social').send(body);

test('the provider list holds no client secret', async () => {
  await server.anonymous
    .get('/auth/social/providers')
    .expect({ items: [{ id: 'local', name: 'Local ID' }] });
});

test('the authorization request uses PKCE, state and nonce', async () => {
  const { searchParams } = new URL((await startFlow()).authorizationUrl);

  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge_method: 'S256',
    state: expect.stringMatching(/.{43}/),
    nonce: expect.stringMatching(/.{43}/),
  });
});

test('the server forwards the response to the deep link', async () => {
  const { callbackUrl } = await authorizeVerified('link@example.com');

  expect(callbackUrl).toMatch(/^foilworth:\/\/sign-in\?code=/);
});

test('the server forwards a form_post response', async () => {
  await server.anonymous
    .post('/auth/social/local/callback')
    .type('form')
    .send({ code: 'a b', state: 'c', user: 'dropped' })
    .expect('Location', 'foilworth://sign-in?code=a+b&state=c&provider=local');
});

test('a first sign-in creates a profile', async () => {
  const flow = await authorizeVerified('new@example.com');

  const { body: tokens } = await finishFlow({
    ...flow,
    timezone: 'Europe/Lisbon',
  }).expect(200);

  const { body } = await server.anonymous
    .get('/me')
    .auth(tokens.accessToken, { type: 'bearer' });
  expect(body).toMatchObject({
    email: 'new@example.com',
    timezone: 'Europe/Lisbon',
  });
});

test('a verified address signs in to its existing account', async () => {
  const user = await server.createUser();

  const { body } = await finishFlow(
    await authorizeVerified(user.email.toUpperCase()),
  );

  expect(body.profileId).toBe(user.id);
});

test('an unverified address is refused', async () => {
  const { email } = await server.createUser();

  const { body } = await finishFlow(await authorizeFlow({ email }));

  expect(body.code).toBe('email_unverified');
});

test('a non-ASCII address that lower-cases to an existing one is refused', async () => {
  await server.createUser({ email: 'k@example.com' });

  await finishFlow(await authorizeVerified('\u212a@example.com')).expect(403);
});

test('a code is useless with another flow’s secret and state', async () => {
  const callbackUrl = new URL(
    (await authorizeVerified('a@example.com')).callbackUrl,
  );
  const { authorizationUrl, flowSecret } = await startFlow();
  callbackUrl.searchParams.set(
    'state',
    new URL(authorizationUrl).searchParams.get('state')!,
  );

  await finishFlow({ callbackUrl, flowSecret }).expect(401);
});

test('a link with a changed state is refused', async () => {
  const { callbackUrl, flowSecret } = await authorizeVerified('a@example.com');

  await finishFlow({
    callbackUrl: callbackUrl.replace('state=', 'state=x'),
    flowSecret,
  }).expect(401);
});

test('a link works once', async () => {
  const flow = await authorizeVerified('a@example.com');
  await finishFlow(flow).expect(200);

  await finishFlow(flow).expect(401);
});

test('a provider that the settings do not name is refused', async () => {
  await server.anonymous.post('/auth/social/other/flows').expect(404);
});

test.each([
  [{ PUBLIC_URL: '' }, 'Setting PUBLIC_URL is missing'],
  [
    { PUBLIC_URL: 'http://api.foilworth.test' },
    'Setting PUBLIC_URL is invalid',
  ],
  [
    { OIDC_PROVIDERS: '[{' },
    'Setting OIDC_PROVIDERS is invalid: must be a JSON array',
  ],
])('the server refuses to start with %j', (changes, expectedMessage) => {
  expect(() => parseSettings({ ...server.environment, ...changes })).toThrow(
    expectedMessage,
  );
});
