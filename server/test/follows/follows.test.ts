import { addHours } from 'date-fns/addHours';
import {
  approveFollow,
  createFollower,
  createPublicUser,
  listField,
  requestFollow,
} from '../support/social-fixture';
import {
  setUpTestServer,
  TEST_START_TIME,
  type TestUser,
} from '../support/test-server';

const server = setUpTestServer();
let owner: TestUser;
let requester: TestUser;

beforeEach(async () => {
  owner = await server.createUser();
  requester = await server.createUser();
});

const blockUser = (blocker: TestUser, blocked: TestUser) =>
  blocker.api.post(`/profiles/${blocked.handle}/block`).expect(204);
const advanceHours = (hourCount: number) =>
  server.setTime(addHours(TEST_START_TIME, hourCount));

test('following a public profile needs no approval', async () => {
  await requestFollow(requester, await createPublicUser(server)).expect({
    status: 'accepted',
  });
});

test('following a private profile creates a request', async () => {
  await requestFollow(requester, owner).expect({ status: 'pending' });

  expect(await listField(owner, '/me/follow-requests', 'handle')).toEqual([
    requester.handle,
  ]);
});

test('following again keeps an approval', async () => {
  const follower = await createFollower(server, owner);

  await requestFollow(follower, owner).expect({ status: 'accepted' });
});

test('a user cannot follow their own profile', async () => {
  await requestFollow(owner, owner).expect(400);
});

test('an approval with no request is refused', async () => {
  await approveFollow(requester, owner).expect(404);
});

test('unfollowing withdraws a request', async () => {
  await requestFollow(requester, owner);

  await requester.api.delete(`/profiles/${owner.handle}/follow`).expect(204);

  expect(await listField(owner, '/me/follow-requests', 'handle')).toEqual([]);
});

test('only accepted follows are counted', async () => {
  await createFollower(server, owner);
  await requestFollow(requester, owner);
  await requestFollow(owner, requester);

  const { body } = await owner.api.get(`/profiles/${owner.handle}`);

  expect(body).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    followRequestCount: 1,
  });
});

describe.each([
  [
    'denied',
    () => owner.api.post(`/me/follow-requests/${requester.handle}/deny`),
  ],
  [
    'removed',
    async () => {
      await approveFollow(requester, owner);
      await owner.api.delete(`/me/followers/${requester.handle}`);
    },
  ],
  ['blocked', () => blockUser(owner, requester)],
])('a %s follower', (_, refuseFollower) => {
  beforeEach(async () => {
    await requestFollow(requester, owner);
    await refuseFollower();
  });

  test('cannot ask again within 7 days', async () => {
    await advanceHours(7 * 24 - 1);

    const { body } = await requestFollow(requester, owner).expect(409);

    expect(body).toMatchObject({
      code: 'follow_cooldown',
      details: { remainingDays: 1 },
    });
  });

  test('can ask again after 7 days', async () => {
    await advanceHours(7 * 24 + 1);

    await requestFollow(requester, owner).expect({ status: 'pending' });
  });

  test('cannot end the cooldown by unfollowing or by blocking in return', async () => {
    await requester.api.delete(`/profiles/${owner.handle}/follow`);
    await blockUser(requester, owner);
    await requester.api.delete(`/profiles/${owner.handle}/block`);

    const { body } = await requestFollow(requester, owner);

    expect(body.code).toBe('follow_cooldown');
  });
});

describe('a block whose cooldown has ended', () => {
  beforeEach(async () => {
    owner = await createPublicUser(server);
    requester = await createPublicUser(server, {
      displayName: 'Insult',
      bio: 'Insult',
    });
    await requestFollow(owner, requester);
    await blockUser(owner, requester);
    await advanceHours(8 * 24);
  });

  test('keeps a follow of a public profile pending', async () => {
    await requestFollow(requester, owner).expect({ status: 'pending' });
  });

  test('hides the request from the blocker', async () => {
    await requestFollow(requester, owner);

    expect(await listField(owner, '/me/follow-requests', 'handle')).toEqual([]);
  });

  test('reveals the request once it is lifted', async () => {
    await requestFollow(requester, owner);

    await owner.api.delete(`/profiles/${requester.handle}/block`).expect(204);

    expect(await listField(owner, '/me/follow-requests', 'handle')).toEqual([
      requester.handle,
    ]);
  });

  test("has ended the blocker's own follow", async () => {
    expect(await listField(owner, '/me/following', 'handle')).toEqual([]);
  });

  test('shows the blocker no text of the blocked user', async () => {
    const { text } = await owner.api
      .get(`/profiles/${requester.handle}`)
      .expect(200);

    expect(text).not.toContain('Insult');
  });

  test('keeps the blocked user out of search results', async () => {
    expect(
      await listField(owner, `/profiles?q=${requester.handle}`, 'handle'),
    ).toEqual([]);
  });
});

test('a block that races a follow leaves no follower', async () => {
  const blocker = await createPublicUser(server);

  await Promise.all([
    requestFollow(requester, blocker),
    blockUser(blocker, requester),
  ]);

  expect(await listField(blocker, '/me/followers', 'handle')).toEqual([]);
});
