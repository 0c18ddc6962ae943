import { setUpImportTests, uploadCsv } from './import-fixture';

const { server, importCsv } = setUpImportTests();

const HEADER = 'Name,Set code,Number,Quantity,Price,Date';
const ROW = 'Emberfox,AEM,1,2,1234.50,2026-08-15';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EUROPEAN_ROW = 'Emberfox;AEM;1;2;1.234,50;15/08/2026';

test.each([
  ['commas', CLEAN_FILE],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['a UTF-8 BOM and CRLF', `\ufeff${CLEAN_FILE.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
  ['a quoted sep= line', `"sep=,"\n${CLEAN_FILE}`],
  ['title and empty rows', `My cards\n,,,\n\n${HEADER}\n\n${ROW}\n,,,,,`],
  ['upper case', CLEAN_FILE.toUpperCase()],
  ['a grouped amount', CLEAN_FILE.replace('1234.50', '"€1,234.50"')],
  [
    'German headers',
    `Kartenname;Set-Kürzel;Nummer;Anzahl;Kaufpreis (€);Kaufdatum\n${EUROPEAN_ROW}`,
  ],
  [
    'French headers',
    `Nom;Extension;Numéro;Quantité;Prix d'achat;Date d'achat\n${EUROPEAN_ROW}`,
  ],
  [
    'Italian headers',
    `Nome;Espansione;Numero;Quantità;Prezzo;Data\n${EUROPEAN_ROW}`,
  ],
  [
    'Spanish headers',
    `Nombre;Expansión;Número;Cantidad;Precio;Fecha\n${EUROPEAN_ROW}`,
  ],
])('a file with %s gives the same item', async (_form, content) => {
  const { items, result } = await importCsv(content);

  expect(result).toMatchObject({ rowsAdded: 1, rowsSkipped: 0 });
  expect(items).toMatchObject([
    {
      refId: 'en:tst-1',
      quantity: 2,
      purchasePriceEur: '1234.50',
      acquiredAt: '2026-08-15',
    },
  ]);
});

test('row numbers are those that a spreadsheet shows', async () => {
  const { result } = await importCsv(
    'sep=,\nMy cards\nName,Note\nVoltias,"two\nlines"\n\nUnknown,',
  );

  expect(result.errors).toMatchObject([{ row: 5, code: 'not_found' }]);
});

test('an unquoted decimal comma is reported, not read as two cells', async () => {
  const { result } = await importCsv('Name,Price,Quantity\nVoltias,5,50,1');

  expect(result.errors).toMatchObject([{ code: 'extra_cells' }]);
});

test.each([
  ['import_encoding', Buffer.from('Name\nCafé', 'latin1')],
  ['import_archive', 'PK\x03\x04workbook'],
  ['import_malformed', 'Name\n"Emberfox'],
  ['import_no_rows', 'Name,Number\n'],
  ['import_too_many_rows', `Name\n${'Voltias\n'.repeat(10_001)}`],
  ['file_too_large', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
  ['file_empty', ''],
])('an unreadable file is refused with %s', async (code, content) => {
  const response = await uploadCsv(await server.createUser(), content);

  expect([response.clientError, response.body.code]).toEqual([true, code]);
});
