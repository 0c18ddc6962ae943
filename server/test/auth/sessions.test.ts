import { SessionService } from '../../src/auth/session.service';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

async function createSession() {
  const user = await server.createUser();
  return server.app.get(SessionService).createSession(user.id);
}

function refreshTokens(refreshToken: string, headers = {}) {
  return server.anonymous
    .post('/auth/refresh')
    .set(headers)
    .send({ refreshToken });
}

async function getAccountStatus(accessToken: string) {
  return (
    await server.anonymous.get('/me').auth(accessToken, { type: 'bearer' })
  ).status;
}

test('a route needs a token by default', async () => {
  expect((await server.anonymous.get('/me')).body).toMatchObject({
    statusCode: 401,
    code: 'unauthorized',
  });
});

test('a malformed access token is refused', async () => {
  expect(await getAccountStatus('not.a.token')).toBe(401);
});

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await createSession();
  await server.setTime('2026-08-22T10:17:00Z');

  expect(await getAccountStatus(accessToken)).toBe(401);
});

test('a refresh returns a new, working token pair', async () => {
  const { refreshToken } = await createSession();

  const { body } = await refreshTokens(refreshToken).expect(200);

  expect(body.refreshToken).not.toBe(refreshToken);
  expect(await getAccountStatus(body.accessToken)).toBe(200);
});

test('a refresh retried with its Idempotency-Key returns the same refresh token', async () => {
  const { refreshToken } = await createSession();

  const first = await refreshTokens(refreshToken, {
    'Idempotency-Key': 'key',
  }).expect(200);
  const retry = await refreshTokens(refreshToken, {
    'Idempotency-Key': 'key',
  }).expect(200);

  expect(retry.body.refreshToken).toBe(first.body.refreshToken);
});

test('reuse of a rotated refresh token ends the session', async () => {
  const { refreshToken } = await createSession();
  const { body } = await refreshTokens(refreshToken);

  await refreshTokens(refreshToken).expect(401);

  expect(await getAccountStatus(body.accessToken)).toBe(401);
});

test('a forged refresh token does not end the session that it names', async () => {
  const { accessToken, refreshToken } = await createSession();
  const [sessionId] = refreshToken.split('.');

  await refreshTokens(`${sessionId}.forged.signature`).expect(401);

  expect(await getAccountStatus(accessToken)).toBe(200);
});

test('a refresh token expires after 90 unused days', async () => {
  const { refreshToken } = await createSession();
  await server.setTime('2026-11-21T10:00:00Z');

  expect((await refreshTokens(refreshToken)).status).toBe(401);
});

test('signing out revokes the access token at once', async () => {
  const { accessToken } = await createSession();

  await server.anonymous
    .post('/auth/logout')
    .auth(accessToken, { type: 'bearer' })
    .expect(204);

  expect(await getAccountStatus(accessToken)).toBe(401);
});
