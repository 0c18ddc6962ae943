import { runOperator } from '../support/operator';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

test("grant-pro sets Pro until the end of the date in the profile's time zone", async () => {
  const { api, email } = await server.createUser({
    timezone: 'Europe/Helsinki',
  });

  await runOperator(
    server,
    'grant-pro',
    email.toUpperCase(),
    '--until',
    '2026-12-31',
  );

  expect((await api.get('/me')).body).toMatchObject({
    plan: 'pro',
    planExpiresAt: '2026-12-31T21:59:59.999Z',
  });
});

test('grant-pro with a past date ends the plan', async () => {
  const { api, email } = await server.createUser({ plan: 'pro' });

  await runOperator(server, 'grant-pro', email, '--until', '2026-01-01');

  expect((await api.get('/me')).body.plan).toBe('free');
});

test.each([
  [
    'an unknown address',
    '2026-12-31',
    'No account has email "nobody@example.com"',
  ],
  ['an invalid date', '31.12.2026', '--until must be a date as YYYY-MM-DD'],
])('grant-pro fails on %s', async (_name, date, message) => {
  await expect(
    runOperator(server, 'grant-pro', 'nobody@example.com', '--until', date),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
