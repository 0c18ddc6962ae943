import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer({
  environment: { RATE_LIMIT_FACTOR: '1', RATE_LIMIT_AUTH_PER_MINUTE: '1000' },
});
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function requestCode(body = {}) {
  await server.anonymous
    .post('/auth/code')
    .send({ email, ...body })
    .expect(204);
  await server.runJobs();
  const mail = server.mail.messages.findLast(message => message.to === email)!;
  return { mail, code: mail.subject.match(/\d{6}/)![0] };
}

function submitCode(code: string, body = {}) {
  return server.anonymous.post('/auth/login').send({ email, code, ...body });
}

test('first sign-in creates a private profile in the device time zone', async () => {
  const { code } = await requestCode();
  const { body: tokens } = await submitCode(code, {
    timezone: 'Europe/Lisbon',
  }).expect(200);

  const { body } = await server.anonymous
    .get('/me')
    .auth(tokens.accessToken, { type: 'bearer' });

  expect(body).toMatchObject({
    email,
    timezone: 'Europe/Lisbon',
    plan: 'free',
    isPrivate: true,
    showVaultValue: false,
  });
});

test('an address in another letter case signs in to the same account', async () => {
  const user = await server.createUser({ email });
  const { code } = await requestCode({ email: ` ${email.toUpperCase()} ` });
  const { body: tokens } = await submitCode(code);

  const { body } = await server.anonymous
    .get('/me')
    .auth(tokens.accessToken, { type: 'bearer' });

  expect(body.id).toBe(user.id);
});

test('known and unknown addresses get the same response', async () => {
  const user = await server.createUser();

  const known = await server.anonymous
    .post('/auth/code')
    .send({ email: user.email });
  const unknown = await server.anonymous.post('/auth/code').send({ email });

  expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
});

test('the mail is in the requested language', async () => {
  const { mail, code } = await requestCode({ language: 'de' });

  expect(mail.subject).toBe(`${code} ist dein Foilworth-Code`);
});

test('the code is stored only as a hash', async () => {
  const { code } = await requestCode();

  const [row] = await server.database.query<{ code_hash: string }>(
    'SELECT code_hash FROM sign_in_codes WHERE email = $1',
    [email],
  );

  expect(row.code_hash).toHaveLength(43);
  expect(row.code_hash).not.toContain(code);
});

test('a code works once under parallel use', async () => {
  const { code } = await requestCode();

  const responses = await Promise.all([
    submitCode(code),
    submitCode(code),
    submitCode(code),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([
    200, 401, 401,
  ]);
});

test('a code expires after 10 minutes', async () => {
  const { code } = await requestCode();
  await server.setTime('2026-08-22T10:12:00Z');

  expect((await submitCode(code)).body.code).toBe('code_invalid');
});

test('five wrong attempts invalidate the code', async () => {
  const { code } = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: 5 }, () => submitCode(wrongCode)));

  expect((await submitCode(code)).status).toBe(401);
});

test('a new request invalidates the previous code', async () => {
  const { code } = await requestCode();
  await server.anonymous.post('/auth/code').send({ email });

  expect((await submitCode(code)).status).toBe(401);
});

test('an address gets five codes per hour under parallel requests', async () => {
  const responses = await Promise.all(
    Array.from({ length: 8 }, () =>
      server.anonymous.post('/auth/code').send({ email }),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    204, 204, 204, 204, 204, 429, 429, 429,
  ]);
});
