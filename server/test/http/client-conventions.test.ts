import { SessionService } from '../../src/auth/session.service';
import { createPublicUser } from '../support/social-fixture';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const LARGE_TEXT = 'a'.repeat(30_000_000);

function createLargeUpload() {
  const form = new FormData();
  form.append('image', new Blob([LARGE_TEXT]), 'photo.jpg');
  return form;
}

async function createAuthorization() {
  const { id } = await server.createUser();
  const { accessToken } = await server.app
    .get(SessionService)
    .createSession(id);
  return { Authorization: `Bearer ${accessToken}` };
}

async function getPostStatus(path: string, options: RequestInit) {
  return (await fetch(server.url + path, { method: 'POST', ...options }))
    .status;
}

test('a write may have a JSON content type and no body', async () => {
  const { handle } = await createPublicUser(server);
  const { api } = await server.createUser();

  const { status } = await api.post(`/profiles/${handle}/follow`).type('json');

  expect(status).toBe(201);
});

test('a path may end in a slash', async () => {
  expect((await server.anonymous.get('/health/')).status).toBe(200);
});

test('an invalid escape in a path gives the common error shape', async () => {
  const { body } = await server.anonymous.get('/cards/%ff/prices');

  expect(body).toMatchObject({ statusCode: 400, code: 'invalid_request' });
});

test('the answer to oversized headers says that the connection closes', async () => {
  const response = await server.anonymous.get(`/health?${'a'.repeat(20_000)}`);

  expect(response).toMatchObject({
    status: 431,
    headers: { connection: 'close' },
  });
});

test('a private response is neither cached nor sniffed', async () => {
  const { api } = await server.createUser();

  expect((await api.get('/vault/summary')).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/json; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
});

describe('a client that is still sending receives the refusal', () => {
  test('of oversized JSON', async () => {
    const status = await getPostStatus('/auth/code', {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: LARGE_TEXT }),
    });

    expect(status).toBe(413);
  });

  test('of an oversized upload', async () => {
    const status = await getPostStatus('/scans', {
      headers: await createAuthorization(),
      body: createLargeUpload(),
    });

    expect(status).toBe(413);
  });

  test('of an upload with no token', async () => {
    expect(await getPostStatus('/scans', { body: createLargeUpload() })).toBe(
      401,
    );
  });
});
