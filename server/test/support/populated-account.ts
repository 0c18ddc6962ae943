import { randomUUID } from 'node:crypto';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { listAllRows, subtractRows } from './database-rows';
import { createImage } from './image-fixture';
import {
  approveFollow,
  createPost,
  createPublicUser,
  requestFollow,
  uploadImage,
} from './social-fixture';
import type { TestServer, TestUser } from './test-server';
import { createCard } from './vault-fixture';

const NOTE = 'owner-only note';
const PURCHASE_PRICE = '4321.09';
const CAPTION = 'followers-only caption';
const UNIT_PRICE = 111.11;
const QUANTITY = 7;
const VAULT_VALUE = '777.77';

export type PopulatedAccount = Awaited<
  ReturnType<typeof createPopulatedAccount>
>;

async function addRelationships(
  user: TestUser,
  follower: TestUser,
  blockedUser: TestUser,
  postId: string,
) {
  await requestFollow(user, follower).expect(201);
  await requestFollow(follower, user).expect(201);
  await approveFollow(follower, user).expect(204);
  await follower.api
    .post(`/profiles/${user.handle}/reports`)
    .send({ reason: 'spam', postId })
    .expect(204);
  await user.api
    .post(`/profiles/${blockedUser.handle}/reports`)
    .send({ reason: 'spam' })
    .expect(204);
  await user.api.post(`/profiles/${blockedUser.handle}/block`).expect(204);
}

async function addQueuedScan(server: TestServer, user: TestUser) {
  jest
    .spyOn(server.app.get(RecognitionService), 'hasIdleCapacity')
    .mockReturnValueOnce(false);
  await user.api
    .post('/scans')
    .attach('image', await createImage().jpeg().toBuffer(), 'frame.jpg')
    .expect(202);
}

/** Creates a private Pro account that has used every feature. A new user table needs a step here. */
export async function createPopulatedAccount(server: TestServer) {
  const refId = await createCard(server, { raw_NM: { 0: UNIT_PRICE } });
  const follower = await createPublicUser(server);
  const blockedUser = await server.createUser();
  const earlierRows = await listAllRows(server);

  const user = await server.createUser({ plan: 'pro' });
  await server.anonymous
    .post('/auth/code')
    .send({ email: user.email })
    .expect(204);
  const post = await createPost(
    user,
    refId,
    { quantity: QUANTITY, purchasePriceEur: PURCHASE_PRICE, note: NOTE },
    CAPTION,
  );
  await user.api
    .patch('/me')
    .set('Idempotency-Key', randomUUID())
    .send({ avatarUrl: await uploadImage(user), showVaultValue: true })
    .expect(200);
  await addRelationships(user, follower, blockedUser, post.id);
  await addQueuedScan(server, user);

  return {
    ...user,
    refId,
    post,
    rows: subtractRows(await listAllRows(server), earlierRows),
    earlierRows,
    ownerOnlyTexts: [user.email, NOTE, PURCHASE_PRICE],
    followerOnlyTexts: [CAPTION, VAULT_VALUE],
  };
}
