import { createImage } from './image-fixture';
import type { TestServer, TestUser } from './test-server';
import { createVaultClient } from './vault-fixture';

export async function createPublicUser(
  server: TestServer,
  fields: object = {},
) {
  const user = await server.createUser();
  const { body } = await user.api
    .patch('/me')
    .send({ isPrivate: false, ...fields })
    .expect(200);
  return { ...user, handle: body.handle as string };
}

export async function uploadImage(user: TestUser): Promise<string> {
  const { body } = await user.api
    .post('/media')
    .attach('file', await createImage().png().toBuffer(), 'pull.png')
    .expect(201);
  return body.url;
}

/** Adds `refId` to the user's vault with `itemFields`, and posts that item. */
export async function createPost(
  user: TestUser,
  refId: string,
  itemFields?: object,
  caption = '',
) {
  const item = await createVaultClient(user).addItem(refId, itemFields);
  const { body } = await user.api
    .post('/posts')
    .send({ vaultItemId: item.id, imageUrl: await uploadImage(user), caption })
    .expect(201);
  return { ...body, itemId: item.id };
}

export function requestFollow(follower: TestUser, followee: TestUser) {
  return follower.api.post(`/profiles/${followee.handle}/follow`);
}

export function approveFollow(follower: TestUser, followee: TestUser) {
  return followee.api.post(`/me/follow-requests/${follower.handle}/approve`);
}

export async function createFollower(server: TestServer, followee: TestUser) {
  const follower = await server.createUser({ plan: 'pro' });
  await requestFollow(follower, followee).expect(201);
  await approveFollow(follower, followee).expect(204);
  return follower;
}

/** Returns the `field` of each item in the list at `path`. */
export async function listField(
  user: TestUser,
  path: string,
  field: string,
): Promise<string[]> {
  const { body } = await user.api.get(path).expect(200);
  return body.items.map((item: Record<string, string>) => item[field]);
}
