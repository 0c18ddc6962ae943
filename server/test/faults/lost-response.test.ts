import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import supertest from 'supertest';
import { SessionService } from '../../src/auth/session.service';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createItemBody,
  createVault,
} from '../support/vault-fixture';
import { NO_RESPONSE, sendRequest } from './support/scenarios';

const server = setUpTestServer();

// Forwards a request to the server, and closes both connections at the first byte of the response.
const lossyProxy = createServer(clientSocket => {
  const serverSocket = connect(Number(new URL(server.url).port), '127.0.0.1');
  clientSocket.pipe(serverSocket);
  serverSocket.once('data', () => {
    clientSocket.destroy();
    serverSocket.destroy();
  });
});

beforeAll(() => once(lossyProxy.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(lossyProxy.close(), 'close'));

async function createSignedInVault() {
  const vault = await createVault(server);
  return {
    vault,
    ...(await server.app.get(SessionService).createSession(vault.id)),
  };
}

/** Posts `body`, loses the response, and returns the response to a retry with the same key. */
async function retryAfterLostResponse(
  path: string,
  body: object,
  accessToken = '',
) {
  const createRequest = (url: string) =>
    supertest(url)
      .post(path)
      .auth(accessToken, { type: 'bearer' })
      .set('Idempotency-Key', 'key')
      .send(body);
  const { port } = lossyProxy.address() as AddressInfo;
  expect(await sendRequest(createRequest(`http://127.0.0.1:${port}`))).toBe(
    NO_RESPONSE,
  );
  return createRequest(server.url);
}

test('a retried add stores one item', async () => {
  const { vault, accessToken } = await createSignedInVault();
  const itemBody = createItemBody(await createCard(server));

  const { body: item } = await retryAfterLostResponse(
    '/vault/items',
    itemBody,
    accessToken,
  );

  expect(await vault.listItems()).toMatchObject([{ id: item.id }]);
});

test('a retried partial sale sells its units once', async () => {
  const { vault, accessToken } = await createSignedInVault();
  const { id } = await vault.addItem(await createCard(server), { quantity: 5 });

  await retryAfterLostResponse(
    `/vault/items/${id}/sale`,
    { quantity: 2, disposedAt: TEST_TODAY },
    accessToken,
  );

  expect(await vault.getItem(id)).toMatchObject({ quantity: 3 });
});

test('a retried token refresh keeps the session', async () => {
  const { refreshToken } = await createSignedInVault();

  const { body: tokens } = await retryAfterLostResponse('/auth/refresh', {
    refreshToken,
  });

  const { status } = await server.anonymous
    .post('/auth/refresh')
    .send({ refreshToken: tokens.refreshToken });
  expect(status).toBe(200);
});
