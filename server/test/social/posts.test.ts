import {
  createFollower,
  createPost,
  createPublicUser,
  listField,
  requestFollow,
  uploadImage,
} from '../support/social-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import { createCard, createVault } from '../support/vault-fixture';

const server = setUpTestServer();
let refId: string;

beforeAll(async () => {
  refId = await createCard(server, { raw_NM: { 0: 10 }, PSA_10: { 0: 80 } });
});

test('the server sets the value to the unit price at the item’s tier', async () => {
  const vault = await createVault(server);
  const item = await vault.addItem(refId, {
    grader: 'PSA',
    grade: 10,
    quantity: 3,
  });

  const { body } = await vault.api.post('/posts').send({
    vaultItemId: item.id,
    imageUrl: await uploadImage(vault),
    valueEur: '9999.00',
  });

  expect(body).toMatchObject({
    valueEur: '80.00',
    tier: 'PSA_10',
    isEstimated: false,
    priceDate: TEST_TODAY,
  });
});

test('a grade valued from the raw price is marked as an estimate', async () => {
  const post = await createPost(await server.createUser(), refId, {
    grader: 'PSA',
    grade: 7,
  });

  expect(post).toMatchObject({ valueEur: '10.00', isEstimated: true });
});

test('a card with no price is posted with no value', async () => {
  const post = await createPost(
    await server.createUser(),
    await createCard(server),
  );

  expect(post.valueEur).toBeNull();
});

test('another user’s item cannot be posted', async () => {
  const item = await (await createVault(server)).addItem(refId);
  const user = await server.createUser();

  await user.api
    .post('/posts')
    .send({ vaultItemId: item.id, imageUrl: await uploadImage(user) })
    .expect(404);
});

test('another user’s upload cannot be posted', async () => {
  const imageUrl = await uploadImage(await createPublicUser(server));
  const vault = await createVault(server);
  const item = await vault.addItem(refId);

  const { body } = await vault.api
    .post('/posts')
    .send({ vaultItemId: item.id, imageUrl });

  expect(body.code).toBe('unknown_upload');
});

test('a post outlives the sale of its item', async () => {
  const vault = await createVault(server);
  const post = await createPost(vault, refId);

  await vault.sellItem(post.itemId);

  expect(
    await listField(vault, `/profiles/${vault.handle}/posts`, 'valueEur'),
  ).toEqual(['10.00']);
});

test('a deleted post leaves the feed', async () => {
  const author = await server.createUser();
  const follower = await createFollower(server, author);
  const post = await createPost(author, refId);

  await author.api.delete(`/posts/${post.id}`).expect(204);

  expect(await listField(follower, '/feed', 'id')).toEqual([]);
});

test('feed pages hold every followed post once, newest first', async () => {
  const viewer = await server.createUser();
  const authors = [];
  for (let index = 0; index < 25; index++) {
    authors.push(await createPublicUser(server));
    await requestFollow(viewer, authors[index]);
  }
  const expectedIds = [];
  for (const author of [...authors, ...Array(22).fill(authors[3])]) {
    expectedIds.unshift((await createPost(author, refId)).id);
  }
  await createPost(await createPublicUser(server), refId);

  const actualIds = [];
  let cursor: string | undefined;
  do {
    const { body } = await viewer.api.get('/feed').query({ cursor });
    actualIds.push(...body.items.map((post: { id: string }) => post.id));
    cursor = body.nextCursor;
  } while (cursor);

  expect(actualIds).toEqual(expectedIds);
});

test('the feed finds a post behind thousands of newer posts by strangers', async () => {
  const author = await server.createUser();
  const follower = await createFollower(server, author);
  const post = await createPost(author, refId);
  const strangerPost = await createPost(await server.createUser(), refId);
  await server.database.query(
    `INSERT INTO posts (id, author_id, upload_id, caption, ref_id, tier, is_estimated, created_at)
     SELECT gen_random_uuid(), author_id, upload_id, caption, ref_id, tier, is_estimated, created_at
     FROM posts, generate_series(1, 4000) WHERE id = $1`,
    [strangerPost.id],
  );

  expect(await listField(follower, '/feed', 'id')).toEqual([post.id]);
});

describe('reports', () => {
  async function reportNewPost() {
    const author = await createPublicUser(server);
    const reporter = await server.createUser();
    const post = await createPost(author, refId, {}, 'Buy followers');
    const sendReport = () =>
      reporter.api
        .post(`/profiles/${author.handle}/reports`)
        .send({ reason: 'spam', postId: post.id })
        .expect(204);
    const listReports = () =>
      server.database.query(
        'SELECT reason, reported_text FROM reports WHERE reported_id = $1',
        [author.id],
      );
    await sendReport();
    return { author, post, sendReport, listReports };
  }

  test('a report keeps the caption after the post is deleted', async () => {
    const { author, post, listReports } = await reportNewPost();

    await author.api.delete(`/posts/${post.id}`).expect(204);

    expect(await listReports()).toEqual([
      { reason: 'spam', reported_text: 'Buy followers' },
    ]);
  });

  test('a repeated report is stored once', async () => {
    const { sendReport, listReports } = await reportNewPost();

    await sendReport();

    expect(await listReports()).toHaveLength(1);
  });

  test('a post that the reporter cannot see cannot be reported', async () => {
    const author = await server.createUser();
    const post = await createPost(author, refId);
    const stranger = await server.createUser();

    await stranger.api
      .post(`/profiles/${author.handle}/reports`)
      .send({ reason: 'spam', postId: post.id })
      .expect(404);
  });
});
