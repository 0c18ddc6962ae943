import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer({
  environment: { RATE_LIMIT_FACTOR: '2', RATE_LIMIT_REQUESTS_PER_MINUTE: '3' },
});

describe('error shape', () => {
  test('a validation error names the field', async () => {
    const { body } = await server.anonymous
      .post('/auth/code')
      .send({ email: 'no-at-sign' });

    expect(body).toEqual({
      statusCode: 400,
      code: 'invalid_request',
      message: 'email: Expected an e-mail address',
      details: { field: 'email' },
    });
  });

  test('malformed JSON is a 400', async () => {
    const { body } = await server.anonymous
      .post('/auth/code')
      .type('json')
      .send('{"email":');

    expect(body).toMatchObject({ statusCode: 400, code: 'invalid_request' });
  });

  test('an oversized JSON body is a 413', async () => {
    const { body } = await server.anonymous
      .post('/auth/code')
      .send({ email: 'a'.repeat(200_000) });

    expect(body).toMatchObject({ statusCode: 413, code: 'request_too_large' });
  });

  test('an unknown route is a 404', async () => {
    expect((await server.anonymous.get('/unknown')).body).toMatchObject({
      statusCode: 404,
      code: 'not_found',
    });
  });

  test.each(['a\u0000b', 'a\ud800b'])(
    'unstorable text %j is a 400',
    async bio => {
      const { api } = await server.createUser();

      expect((await api.patch('/me').send({ bio })).body).toMatchObject({
        statusCode: 400,
        details: { field: 'bio' },
      });
    },
  );
});

describe('Idempotency-Key', () => {
  test('a repeated write returns the first response and does not act again', async () => {
    const { api } = await server.createUser();
    const first = await api
      .patch('/me')
      .set('Idempotency-Key', 'key')
      .send({ bio: 'first' });
    await api.patch('/me').send({ bio: 'second' });

    const retry = await api
      .patch('/me')
      .set('Idempotency-Key', 'key')
      .send({ bio: 'first' });

    expect(retry.body).toEqual(first.body);
    expect((await api.get('/me')).body.bio).toBe('second');
  });

  test('a key reused for a different request is refused', async () => {
    const { api } = await server.createUser();
    await api.patch('/me').set('Idempotency-Key', 'key').send({ bio: 'first' });

    const response = await api
      .patch('/me')
      .set('Idempotency-Key', 'key')
      .send({ bio: 'second' });

    expect(response.status).toBe(422);
  });

  test('keys are scoped to one user', async () => {
    const firstUser = await server.createUser();
    const secondUser = await server.createUser();
    await firstUser.api.patch('/me').set('Idempotency-Key', 'key').send({});

    const { body } = await secondUser.api
      .patch('/me')
      .set('Idempotency-Key', 'key')
      .send({});

    expect(body.id).toBe(secondUser.id);
  });
});

test('RATE_LIMIT_FACTOR multiplies the per-user limit', async () => {
  const { api } = await server.createUser();

  const responses = await Promise.all(
    Array.from({ length: 7 }, () => api.get('/me')),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    200, 200, 200, 200, 200, 200, 429,
  ]);
});
