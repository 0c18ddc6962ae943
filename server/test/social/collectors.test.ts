import {
  createPost,
  createPublicUser,
  listField,
  requestFollow,
} from '../support/social-fixture';
import { setUpTestServer, type TestUser } from '../support/test-server';
import { createCard } from '../support/vault-fixture';

const server = setUpTestServer();
let viewer: TestUser;

beforeEach(async () => {
  await server.database.query('DELETE FROM profiles');
  viewer = await createPublicUser(server);
});

const searchHandles = (query: string) =>
  listField(viewer, `/profiles?q=${encodeURIComponent(query)}`, 'handle');
const listSuggestions = () => listField(viewer, '/me/suggestions', 'handle');

test.each([
  [' @HOLO ', ['holo', 'holo_hunter', 'holofan']],
  ['holo_', ['holo_hunter']],
  ['%', []],
  ['@', []],
])(
  'a search for "%s" matches the start of a handle',
  async (query, expected) => {
    for (const handle of ['holofan', 'holo_hunter', 'holo', 'reverse_holo']) {
      await createPublicUser(server, { handle });
    }

    expect(await searchHandles(query)).toEqual(expected);
  },
);

test('a private profile can be found by handle', async () => {
  const { handle } = await server.createUser();

  expect(await searchHandles(handle)).toEqual([handle]);
});

test('a search for an e-mail address finds nobody', async () => {
  const { email } = await createPublicUser(server);

  expect(await searchHandles(email)).toEqual([]);
});

test('suggestions put recent posters first', async () => {
  const nonPoster = await createPublicUser(server, { handle: 'aaa' });
  const poster = await createPublicUser(server, { handle: 'zzz' });
  await createPost(poster, await createCard(server));

  expect(await listSuggestions()).toEqual([poster.handle, nonPoster.handle]);
});

test('suggestions omit private, followed, blocked and blocking profiles', async () => {
  await createPost(await server.createUser(), await createCard(server));
  await requestFollow(viewer, await createPublicUser(server));
  await viewer.api.post(
    `/profiles/${(await createPublicUser(server)).handle}/block`,
  );
  await (
    await createPublicUser(server)
  ).api.post(`/profiles/${viewer.handle}/block`);

  expect(await listSuggestions()).toEqual([]);
});

test('a list of followers continues after its cursor', async () => {
  const expectedHandles = [];
  for (let index = 0; index < 52; index++) {
    const follower = await server.createUser();
    await requestFollow(follower, viewer);
    expectedHandles.push(follower.handle);
  }

  const { body } = await viewer.api.get('/me/followers');

  expect(
    await listField(
      viewer,
      `/me/followers?cursor=${body.nextCursor}`,
      'handle',
    ),
  ).toEqual(expectedHandles.sort().slice(50));
});
