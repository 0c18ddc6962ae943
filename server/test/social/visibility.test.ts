import {
  approveFollow,
  createPost,
  listField,
  requestFollow,
  uploadImage,
} from '../support/social-fixture';
import { setUpTestServer, type TestUser } from '../support/test-server';
import { createCard } from '../support/vault-fixture';

const server = setUpTestServer();
let refId: string;
let owner: TestUser;
let viewer: TestUser;
let post: { id: string; imageUrl: string };
let avatarUrl: string;

beforeAll(async () => {
  refId = await createCard(server, { raw_NM: { 0: 10 } });
});

beforeEach(async () => {
  owner = await server.createUser();
  viewer = await server.createUser();
  post = await createPost(owner, refId, { quantity: 2 });
  avatarUrl = await uploadImage(owner);
  await owner.api.patch('/me').send({ avatarUrl, showVaultValue: true });
});

const STEPS = {
  publish: () => owner.api.patch('/me').send({ isPrivate: false }),
  unpublish: () => owner.api.patch('/me').send({ isPrivate: true }),
  request: () => requestFollow(viewer, owner),
  approve: () => approveFollow(viewer, owner),
  deny: () => owner.api.post(`/me/follow-requests/${viewer.handle}/deny`),
  remove: () => owner.api.delete(`/me/followers/${viewer.handle}`),
  unfollow: () => viewer.api.delete(`/profiles/${owner.handle}/follow`),
  blockViewer: () => owner.api.post(`/profiles/${viewer.handle}/block`),
  blockOwner: () => viewer.api.post(`/profiles/${owner.handle}/block`),
};

type Scenario = [name: string, steps: Array<keyof typeof STEPS>];

async function readOwnerContent(steps: Scenario[1]) {
  for (const step of steps) {
    expect((await STEPS[step]()).ok).toBe(true);
  }
  const { body } = await viewer.api.get(`/profiles/${owner.handle}`);
  return {
    vaultValueEur: body.vaultValueEur,
    avatarUrl: body.avatarUrl,
    postIds: await listField(viewer, `/profiles/${owner.handle}/posts`, 'id'),
    imageStatus: (await viewer.api.get(post.imageUrl)).status,
    avatarStatus: (await viewer.api.get(avatarUrl)).status,
  };
}

test.each<Scenario>([
  ['a stranger to a public profile', ['publish']],
  ['an accepted follower', ['request', 'approve']],
  [
    'a follower from when the profile was public',
    ['publish', 'request', 'unpublish'],
  ],
])('%s sees the posts, images and vault value', async (_, steps) => {
  expect(await readOwnerContent(steps)).toEqual({
    vaultValueEur: '20.00',
    avatarUrl,
    postIds: [post.id],
    imageStatus: 200,
    avatarStatus: 200,
  });
});

test.each<Scenario>([
  ['a stranger', []],
  ['a pending follower', ['request']],
  ['a denied follower', ['request', 'deny']],
  ['a removed follower', ['request', 'approve', 'remove']],
  ['a follower who unfollowed', ['request', 'approve', 'unfollow']],
  [
    'a blocked follower of a public profile',
    ['publish', 'request', 'blockViewer'],
  ],
  ['the blocker of a public profile', ['publish', 'request', 'blockOwner']],
])('%s sees no post, image or vault value', async (_, steps) => {
  expect(await readOwnerContent(steps)).toEqual({
    vaultValueEur: null,
    avatarUrl: null,
    postIds: [],
    imageStatus: 404,
    avatarStatus: 404,
  });
  expect(await listField(viewer, '/feed', 'id')).toEqual([]);
});

test('a follower sees no vault value unless the owner shows it', async () => {
  await owner.api.patch('/me').send({ showVaultValue: false });

  const { vaultValueEur } = await readOwnerContent(['request', 'approve']);

  expect(vaultValueEur).toBeNull();
});
