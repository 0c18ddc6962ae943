import { listItems, setUpImportTests, uploadCsv } from './import-fixture';

const { server, importCsv } = setUpImportTests();

async function createPreview(content: string) {
  const user = await server.createUser();
  const { body } = await uploadCsv(user, content);
  return { user, path: `/imports/${body.id}`, preview: body };
}

test('the preview decodes a file name that a phone has percent-encoded', async () => {
  const user = await server.createUser();

  const { body } = await user.api
    .post('/imports')
    .attach('file', Buffer.from('Name\nVoltias'), 'Pok%C3%A9mon%20cards.csv');

  expect(body.fileName).toBe('Pokémon cards.csv');
});

test('parallel confirmations add the rows once', async () => {
  const { user, path } = await createPreview('Name\nVoltias');

  const responses = await Promise.all(
    [1, 2, 3].map(() => user.api.post(`${path}/confirm`).send({})),
  );

  expect(responses.map(response => response.body.rowsAdded)).toEqual([1, 1, 1]);
  expect(await listItems(user)).toHaveLength(1);
});

test('a full vault stops the import and reports the remaining rows', async () => {
  const { result } = await importCsv(
    'Name,Quantity\nVoltias,299\nVoltias,2\nVoltios,1',
  );

  expect(result).toMatchObject({
    rowsAdded: 1,
    errors: [
      { row: 3, code: 'vault_full' },
      { row: 4, code: 'vault_full' },
    ],
  });
});

test('a file that was imported before is flagged', async () => {
  const { user, preview } = await importCsv('Name\nVoltias');

  const { body } = await uploadCsv(user, 'Name\nVoltias');

  expect([preview.previouslyImportedAt, body.previouslyImportedAt]).toEqual([
    null,
    expect.stringMatching(/^2026-08-22T/),
  ]);
});

test('a changed mapping applies to the confirmation', async () => {
  const { user, path } = await createPreview('A,B\nVoltias,4');

  await user.api
    .patch(path)
    .send({ mapping: { name: 0, quantity: 1 } })
    .expect(200);
  await user.api.post(`${path}/confirm`).send({});

  expect(await listItems(user)).toMatchObject([
    { refId: 'en:tst-2', quantity: 4 },
  ]);
});

test('the rows of a preview are paged', async () => {
  const { user, path, preview } = await createPreview(
    `Name\n${'Voltias\n'.repeat(26)}`,
  );

  const { body } = await user.api
    .get(`${path}/rows`)
    .query({ status: 'matched', cursor: preview.preview.matched.nextCursor });

  expect(body).toMatchObject({ items: [{ row: 27 }], nextCursor: null });
});

test('another user cannot confirm an import', async () => {
  const { path } = await createPreview('Name\nVoltias');
  const stranger = await server.createUser();

  expect((await stranger.api.post(`${path}/confirm`).send({})).status).toBe(
    404,
  );
});
