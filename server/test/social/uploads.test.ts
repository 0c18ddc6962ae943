import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { addHours } from 'date-fns/addHours';
import sharp from 'sharp';
import {
  MAX_UPLOAD_COUNT,
  UploadService,
} from '../../src/social/upload.service';
import { createImage } from '../support/image-fixture';
import {
  createFollower,
  createPost,
  uploadImage,
} from '../support/social-fixture';
import {
  setUpTestServer,
  TEST_START_TIME,
  type TestUser,
} from '../support/test-server';
import { createCard } from '../support/vault-fixture';

const server = setUpTestServer();
let refId: string;
let user: TestUser;

beforeAll(async () => {
  refId = await createCard(server);
});

beforeEach(async () => {
  user = await server.createUser();
});

const setAvatar = (avatarUrl: string | null) =>
  user.api.patch('/me').send({ avatarUrl });

async function listStoredUrls() {
  await server.runJobs();
  const names = await readdir(
    path.join(server.settings.MEDIA_DIR, 'users', user.id, 'uploads'),
  );
  return names.map(name => `/media/${path.parse(name).name}`).sort();
}

test('an upload is served as a re-encoded JPEG', async () => {
  const { body } = await user.api
    .get(await uploadImage(user))
    .expect('Content-Type', 'image/jpeg');

  expect((await sharp(body).metadata()).format).toBe('jpeg');
});

test('an avatar is stored at 400 pixels', async () => {
  const { body: upload } = await user.api
    .post('/media?purpose=avatar')
    .attach('file', await createImage(1600, 1200).jpeg().toBuffer(), 'me.jpg');

  const { body } = await user.api.get(upload.url);

  expect((await sharp(body).metadata()).width).toBe(400);
});

test('no HTTP cache may store an upload', async () => {
  await user.api
    .get(await uploadImage(user))
    .expect('Cache-Control', 'no-store');
});

test('a file that is not an image is refused whatever its name', async () => {
  const { body } = await user.api
    .post('/media')
    .attach('file', Buffer.from('<html></html>'), 'pull.jpg');

  expect(body.code).toBe('image_unsupported');
});

test('a file over 15 MB is refused', async () => {
  const { body } = await user.api
    .post('/media')
    .attach('file', Buffer.alloc(16 * 1024 * 1024), 'pull.jpg');

  expect(body.code).toBe('file_too_large');
});

test('an upload past the limit per account is refused', async () => {
  await server.database.query(
    `INSERT INTO uploads SELECT gen_random_uuid(), $1, '2100-01-01' FROM generate_series(2, $2)`,
    [user.id, MAX_UPLOAD_COUNT],
  );
  await uploadImage(user);

  await expect(uploadImage(user)).rejects.toThrow('409');
});

test('a follower cannot read an upload that nothing uses', async () => {
  const follower = await createFollower(server, user);

  await follower.api.get(await uploadImage(user)).expect(404);
});

test.each([
  ['another user’s upload', async () => uploadImage(await server.createUser())],
  ['an external URL', async () => 'https://example.com/avatar.jpg'],
  ['an empty string', async () => ''],
])('an avatar cannot be %s', async (_, createUrl) => {
  const { body } = await setAvatar(await createUrl()).expect(400);

  expect(body.details.field).toBe('avatarUrl');
});

test('replacing the avatar deletes the old file', async () => {
  await setAvatar(await uploadImage(user));
  const newUrl = await uploadImage(user);

  await setAvatar(newUrl).expect(200);

  expect(await listStoredUrls()).toEqual([newUrl]);
});

test('deleting a post deletes its file', async () => {
  const post = await createPost(user, refId);

  await user.api.delete(`/posts/${post.id}`);

  expect(await listStoredUrls()).toEqual([]);
});

test('deleting a post keeps a file that is also the avatar', async () => {
  const post = await createPost(user, refId);
  await setAvatar(post.imageUrl);

  await user.api.delete(`/posts/${post.id}`).expect(204);

  expect(await listStoredUrls()).toEqual([post.imageUrl]);
});

test('the cleanup job deletes only unused uploads older than a day', async () => {
  await uploadImage(user);
  const { imageUrl } = await createPost(user, refId);
  const avatarUrl = await uploadImage(user);
  await setAvatar(avatarUrl);
  await server.setTime(addHours(TEST_START_TIME, 25));
  const recentUrl = await uploadImage(user);

  await server.app.get(UploadService).deleteAbandonedUploads();

  expect(await listStoredUrls()).toEqual(
    [imageUrl, avatarUrl, recentUrl].sort(),
  );
});
