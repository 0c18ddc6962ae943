import { randomUUID } from 'node:crypto';
import { Purchase } from '../../src/plans/purchase.entity';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { RULE_SETTINGS } from './alert-fixture';
import { listAllRows, subtractRows } from './database-rows';
import { createImage } from './image-fixture';
import {
  approveFollow,
  createPost,
  createPublicUser,
  requestFollow,
  uploadImage,
} from './social-fixture';
import { TEST_TODAY, type TestServer, type TestUser } from './test-server';
import { createCard } from './vault-fixture';

const NOTE = 'owner-only note';
const PURCHASE_PRICE = '4321.09';
const ALERT_SOURCE = 'owner-only alert';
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

async function addAlerts(server: TestServer, user: TestUser, refId: string) {
  const { body: watch } = await user.api
    .post('/watches')
    .send({ refId })
    .expect(201);
  await user.api
    .put('/alert-rules')
    .send({ ...RULE_SETTINGS, targetType: 'watch', targetId: watch.id })
    .expect(200);
  await user.api.put('/me/device').send({ token: randomUUID() });
  // Inserted, because firing a rule needs a market load, which adds rows that no user owns.
  await server.database.query(
    `INSERT INTO alerts (owner_id, ref_id, tier, base_cents, price_cents, price_date, source, delivered_at)
     VALUES ($1, $2, 'raw_NM', 100, 200, $3, $4, $5)`,
    [user.id, refId, TEST_TODAY, ALERT_SOURCE, server.clock.now()],
  );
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
  await addAlerts(server, user, refId);
  await user.api
    .post('/imports')
    .attach('file', Buffer.from(`name\n${NOTE}`), 'cards.csv')
    .expect(201);
  await server.database.manager.insert(Purchase, {
    id: randomUUID(),
    profileId: user.id,
  });

  return {
    ...user,
    refId,
    post,
    rows: subtractRows(await listAllRows(server), earlierRows),
    earlierRows,
    ownerOnlyTexts: [user.email, NOTE, PURCHASE_PRICE, ALERT_SOURCE],
    followerOnlyTexts: [CAPTION, VAULT_VALUE],
  };
}
