import { parse } from 'csv-parse/sync';
import { createItemBody } from '../support/vault-fixture';
import { setUpImportTests } from './import-fixture';

const { server, importCsv } = setUpImportTests();

const MIXED_ITEMS = [
  createItemBody('de:tst-1', {
    finish: 'reverse',
    quantity: 3,
    condition: 'LP',
    purchasePriceEur: '0.00',
    note: 'a, "b"; é\nc',
  }),
  createItemBody('en:tst-1', {
    finish: 'reverse-masterball',
    acquiredAt: '2020-01-02',
    note: "'=1+1",
  }),
  createItemBody('it:tst-2', {
    grader: 'BGS',
    grade: 9.5,
    purchasePriceEur: '1234.50',
    note: '=HYPERLINK("x")',
  }),
  createItemBody('en:tst-4', { note: '-' }),
  createItemBody('ja:JP1-001', { note: '日本語' }),
  createItemBody('sealed:900', { quantity: 2 }),
];

async function exportItems(items: object[]) {
  const { api } = await server.createUser();
  await api.post('/vault/items/batch').send({ items }).expect(201);
  const { text } = await api
    .get('/vault/export')
    .expect('Content-Type', 'text/csv; charset=utf-8');
  return { api, text, rows: parse(text, { bom: true, columns: true }) };
}

test('an export that is imported into an empty vault exports the same file', async () => {
  const { text } = await exportItems(MIXED_ITEMS);

  const { user, preview } = await importCsv(text);

  expect(preview.questions).toEqual({});
  expect((await user.api.get('/vault/export')).text).toBe(text);
});

test("the exported values sum to the vault's total", async () => {
  const { api, rows } = await exportItems(MIXED_ITEMS);

  expect(rows.map(row => row.value_eur)).toEqual([
    '5.58',
    '',
    '80.00',
    '',
    '',
    '280.00',
  ]);
  expect((await api.get('/vault/summary')).body.totalEur).toBe('365.58');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the note %s is exported as text',
  async note => {
    const { rows } = await exportItems([createItemBody('en:tst-1', { note })]);

    expect(rows[0].note).toBe(`'${note}`);
  },
);
