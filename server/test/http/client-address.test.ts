import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer({
  environment: {
    TRUSTED_PROXY_COUNT: '1',
    RATE_LIMIT_FACTOR: '1',
    RATE_LIMIT_AUTH_PER_MINUTE: '1',
  },
});

async function getLoginStatus(forwardedFor: string) {
  const { status } = await server.anonymous
    .post('/auth/login')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: 'user@example.com', code: '000000' });
  return status;
}

test.each([
  [
    'two clients behind the proxy have separate limits',
    '192.0.2.1',
    '192.0.2.2',
    401,
  ],
  [
    'an address that the client itself sent is ignored',
    '192.0.2.3',
    '192.0.2.4, 192.0.2.3',
    429,
  ],
  [
    'the addresses of one IPv6 network share a limit',
    '2001:db8::1',
    '2001:db8::2',
    429,
  ],
])('%s', async (_, firstAddress, secondAddress, expectedStatus) => {
  await getLoginStatus(firstAddress);

  expect(await getLoginStatus(secondAddress)).toBe(expectedStatus);
});
