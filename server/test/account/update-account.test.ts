import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

test('a user edits their profile', async () => {
  const { api } = await server.createUser();

  await api
    .patch('/me')
    .send({ handle: 'Holo_Fan', isPrivate: false })
    .expect(200);

  expect((await api.get('/me')).body).toMatchObject({
    handle: 'holo_fan',
    isPrivate: false,
  });
});

test('a handle that is in use is refused', async () => {
  const owner = await server.createUser();
  const { api } = await server.createUser();

  expect(
    (await api.patch('/me').send({ handle: owner.handle })).body.code,
  ).toBe('handle_taken');
});

test('the client cannot set the plan', async () => {
  const { api } = await server.createUser();

  await api.patch('/me').send({ plan: 'pro' }).expect(400);

  expect((await api.get('/me')).body.plan).toBe('free');
});

test('quiet hours need a start and an end', async () => {
  const { api } = await server.createUser();

  expect((await api.patch('/me').send({ quietStart: '22:00' })).status).toBe(
    400,
  );
});
