import { setUpImportTests } from './import-fixture';

const { importCsv } = setUpImportTests();

test.each([
  [
    'a set name and padded number',
    'Emberfox,Ash and Ember,001/100',
    'en:tst-1',
  ],
  ['a number formatted as a decimal', 'Emberfox,AEM,1.0', 'en:tst-1'],
  ['a TCGdex set id', 'Emberfox,two,7', 'en:two-7'],
  ['a series prefix', 'Emberfox - 7/50,SV04: Deep Tide,', 'en:two-7'],
  ['a number and set size alone', 'Emberfox,,7/50', 'en:two-7'],
  ['a name that is unique in its set', 'Emberfox,Deep Tide,', 'en:two-7'],
  ['a misspelt name', 'Embrfox,AEM,1', 'en:tst-1'],
  ['a German name', 'Glutfuchs,AEM,1', 'de:tst-1'],
  ['a Japanese name', 'ヒノコギツネ,JP1,1', 'ja:JP1-001'],
  [
    'a product name without its set',
    'Booster Box,Pokemon Deep Tide,',
    'sealed:900',
  ],
])('a row with %s is matched', async (_case, row, refId) => {
  const { items } = await importCsv(`Name,Set,Number\n${row}`);

  expect(items).toMatchObject([{ refId }]);
});

test.each([
  ['a number of another card', 'Emberfox,AEM,2,', ['en:tst-2', 'en:tst-1']],
  [
    'a number of a card whose name is one letter away',
    'Voltias,AEM,3,',
    ['en:tst-3', 'en:tst-2'],
  ],
  ['a name that two sets have', 'Emberfox,,,', ['en:tst-1', 'en:two-7']],
  ['a set of special prints', 'Emberfox,Deck Exclusives,7/50,', ['en:two-7']],
  [
    'a finish that the card lacks',
    'Voltias,AEM,2,1st Edition Holofoil',
    ['en:tst-2'],
  ],
  ['an unknown finish', 'Voltias,AEM,2,Glitter', ['en:tst-2']],
])('a row with %s is ambiguous and skipped', async (_case, row, refIds) => {
  const { preview, result } = await importCsv(
    `Name,Set,Number,Variant\n${row}`,
  );

  expect(
    preview.preview.ambiguous.items[0].candidates.map(
      candidate => candidate.entry.refId,
    ),
  ).toEqual(refIds);
  expect(result).toMatchObject({
    rowsAdded: 0,
    errors: [{ row: 2, code: 'ambiguous' }],
  });
});

test('the chosen candidate of an ambiguous row is added', async () => {
  const { items } = await importCsv('Name\nEmberfox', {
    choices: [{ row: 2, candidateIndex: 1 }],
  });

  expect(items).toMatchObject([{ refId: 'en:two-7' }]);
});

test.each([
  ['Emberfox,AEM,1,Reverse Holofoil', 'reverse'],
  ['Emberfox [Reverse Holo] #1,AEM,,', 'reverse'],
  ['Emberfox (Master Ball Pattern),AEM,1,Holofoil', 'reverse-masterball'],
  ['Emberfox,AEM,1,Non-holo', 'normal'],
  ['Voltias,AEM,2,Normal', 'holo'],
])('the row %s has finish %s', async (row, finish) => {
  const { items } = await importCsv(`Name,Set,Number,Variant\n${row}`);

  expect(items).toMatchObject([{ finish }]);
});

test('a name that several languages share takes the language of the other rows', async () => {
  const { items } = await importCsv('Name,Set\nGlutfuchs,AEM\nVoltias,AEM');

  expect(items.map(item => item.refId)).toEqual(['de:tst-1', 'de:tst-2']);
});

test('a language column outranks the language of the name', async () => {
  const { items } = await importCsv('Name,Set,Language\nEmberfox,AEM,French');

  expect(items).toMatchObject([{ refId: 'fr:tst-1' }]);
});

test('a Japanese row never becomes the western card', async () => {
  const { result } = await importCsv(
    'Name,Set,Number\nEmberfox (JP),AEM,1/100',
  );

  expect(result.errors).toMatchObject([{ code: 'not_found' }]);
});

test("Cardmarket's ids give the card, language, condition and finish", async () => {
  const { items } = await importCsv(
    'idProduct;groupCount;price;idLanguage;condition;isReverseHolo\n101;3;0.5;3;3;1',
  );

  expect(items).toMatchObject([
    {
      refId: 'de:tst-1',
      quantity: 3,
      condition: 'LP',
      finish: 'reverse',
      purchasePriceEur: '0.50',
    },
  ]);
});
