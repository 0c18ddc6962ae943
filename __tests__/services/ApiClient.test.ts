import { ApiClient } from '../../src/services/ApiClient';
import {
  createMemoryServices,
  INITIAL_TOKENS,
} from '../support/memoryServices';
import {
  API_URL,
  createErrorResponse,
  mockServer,
  NO_RESPONSE,
} from '../support/mockServer';

const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');
const ROTATED_TOKENS = {
  profileId: 'profile-1',
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
};

async function createClient(services = createMemoryServices(API_URL)) {
  const onSessionExpired = jest.fn();
  const client = new ApiClient(services, onSessionExpired);
  await client.tokenManager.loadTokens();
  return { client, services, onSessionExpired };
}

function mockExpiredAccessToken(refreshResponse: {
  status: number;
  data?: unknown;
}) {
  return mockServer(({ url, headers }) => {
    if (url === '/auth/refresh') {
      return refreshResponse;
    }
    return headers.Authorization === 'Bearer access-2'
      ? { status: 200, data: url }
      : UNAUTHORIZED;
  });
}

test('parallel 401s share one refresh', async () => {
  const requests = mockExpiredAccessToken({
    status: 200,
    data: ROTATED_TOKENS,
  });
  const { client } = await createClient();

  const bodies = await Promise.all(
    ['/a', '/b', '/c'].map(url => client.sendRequest({ url })),
  );

  expect(bodies).toEqual(['/a', '/b', '/c']);
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  mockExpiredAccessToken(UNAUTHORIZED);
  const { client, services, onSessionExpired } = await createClient();

  await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({
    statusCode: 401,
  });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(await services.tokenStore.load()).toBeNull();
});

test.each([
  ['a timeout', NO_RESPONSE],
  ['a 5xx', createErrorResponse(500, 'server_error')],
  ['a 401 page from a proxy', { status: 401, data: '<html>' }],
])('%s on refresh keeps the session', async (_name, refreshResponse) => {
  mockExpiredAccessToken(refreshResponse);
  const { client, services } = await createClient();

  await expect(client.sendRequest({ url: '/me' })).rejects.toBeDefined();

  expect(await services.tokenStore.load()).toEqual(INITIAL_TOKENS);
});

test('a refresh that is retried after a restart reuses its Idempotency-Key', async () => {
  const requests = mockExpiredAccessToken(NO_RESPONSE);
  const { client, services } = await createClient();
  await client.sendRequest({ url: '/me' }).catch(() => undefined);

  const restarted = await createClient(services);
  await restarted.client.sendRequest({ url: '/me' }).catch(() => undefined);

  const refreshRequests = requests.filter(({ url }) => url === '/auth/refresh');
  expect(
    refreshRequests.map(({ headers }) => headers['Idempotency-Key']),
  ).toEqual(['key-1', 'key-1']);
});

test('a write with a lost response is retried with the same Idempotency-Key', async () => {
  const responses = [NO_RESPONSE, { status: 201 }];
  const requests = mockServer(() => responses.shift()!);
  const { client } = await createClient();

  await client.sendRequest({ url: '/vault/items', method: 'POST' });

  const [firstKey, retryKey] = requests.map(
    ({ headers }) => headers['Idempotency-Key'],
  );
  expect(firstKey).toEqual(expect.any(String));
  expect(retryKey).toBe(firstKey);
});

test('a refused write is not retried', async () => {
  const requests = mockServer(() => createErrorResponse(403, 'plan_limit'));
  const { client } = await createClient();

  await expect(
    client.sendRequest({ url: '/vault/items', method: 'POST' }),
  ).rejects.toMatchObject({ code: 'plan_limit' });

  expect(requests).toHaveLength(1);
});

test('a write is not retried as another user', async () => {
  const requests = mockServer(() => NO_RESPONSE);
  const { client } = await createClient();

  const write = client.sendRequest({ url: '/vault/items', method: 'POST' });
  await client.tokenManager.saveTokens({
    ...ROTATED_TOKENS,
    profileId: 'profile-2',
  });

  await expect(write).rejects.toMatchObject({ code: 'unauthorized' });
  expect(requests).toHaveLength(1);
});
