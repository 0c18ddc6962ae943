import { createImage } from '../support/image-fixture';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

async function postBatch(json: string) {
  const { api } = await server.createUser();
  return api
    .post('/vault/items/batch')
    .set('Idempotency-Key', 'key')
    .type('json')
    .send(json);
}

test('deeply nested JSON is a 400', async () => {
  const { status } = await postBatch('['.repeat(40_000) + ']'.repeat(40_000));

  expect(status).toBe(400);
});

test('thousands of invalid elements give a short error', async () => {
  const { status, text } = await postBatch(
    JSON.stringify({ items: Array(34_000).fill({}) }),
  );

  expect(status).toBe(400);
  expect(text.length).toBeLessThan(2000);
});

test.each(['a[4294967294]', 'a[b][c]'])(
  'the structured multipart field %s is a 400',
  async fieldName => {
    const { api } = await server.createUser();

    const { status } = await api
      .post('/media')
      .field(fieldName, 'text')
      .attach('file', await createImage().png().toBuffer(), 'photo.png');

    expect(status).toBe(400);
  },
);
