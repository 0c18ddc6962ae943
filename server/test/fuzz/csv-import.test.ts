import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { setUpImportTests, uploadCsv } from '../imports/import-fixture';
import {
  corruptBytes,
  invalidCell,
  replaceOneValue,
} from './support/invalid-values';
import {
  getRunParameters,
  PROPERTY_TIMEOUT_MS,
} from './support/run-parameters';

const VALID_ROW = {
  Name: 'Emberfox',
  Set: 'Ash & Ember',
  'Set code': 'AEM',
  Number: '1/100',
  Language: 'English',
  Finish: 'Reverse Holo',
  Quantity: '2',
  Condition: 'NM',
  Grader: 'PSA',
  Grade: '9',
  'Purchase price': '12.50',
  Currency: 'USD',
  'Purchase date': '2026-08-21',
  Note: 'A note',
  'Card ID': 'en:tst-1',
  idProduct: '101',
  'TCGplayer Product ID': '501',
  Playset: 'no',
  Rarity: 'Common',
  Game: 'Pokemon',
};
const ROWS_PER_FILE = 30;

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const { server } = setUpImportTests();

/** Returns the highest status of the upload and, if that is accepted, of each later step. */
async function getHighestImportStatus(content: Buffer | string) {
  const user = await server.createUser({ plan: 'pro' });
  const upload = await uploadCsv(user, content);
  if (!upload.ok) {
    return upload.status;
  }
  const responses = [
    await user.api.post(`/imports/${upload.body.id}/confirm`).send({}),
    await user.api.get('/vault/history'),
    await user.api.get('/vault/export'),
  ];
  return Math.max(...responses.map(response => response.status));
}

test('a file with an invalid cell in each row can be confirmed', async () => {
  const rows = fc.array(replaceOneValue(fc.constant(VALID_ROW), invalidCell), {
    minLength: ROWS_PER_FILE,
    maxLength: ROWS_PER_FILE,
  });
  const columns = fc.shuffledSubarray(Object.keys(VALID_ROW), { minLength: 8 });

  await fc.assert(
    fc.asyncProperty(rows, columns, async (records, columnNames) => {
      const content = stringify(records, {
        header: true,
        columns: columnNames,
      });
      expect(await getHighestImportStatus(content)).toBe(200);
    }),
    getRunParameters(40),
  );
});

test('a corrupt file gives no 5xx', async () => {
  const validFile = Buffer.from(
    stringify([VALID_ROW, VALID_ROW], { header: true, quoted: true }),
  );

  await fc.assert(
    fc.asyncProperty(corruptBytes(validFile), async content => {
      expect(await getHighestImportStatus(content)).toBeLessThan(500);
    }),
    getRunParameters(60),
  );
});
