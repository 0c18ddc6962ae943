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
  ['a set name with other spacing', 'Emberfox,DeepTide,7', 'en:two-7'],
  [
    'an unknown code before the set name',
    'Emberfox,DT01: Deep Tide,7',
    'en:two-7',
  ],
  [
    "a gallery's number under its parent set",
    'M Orca EX,Deep Tide,GG01',
    'en:twogg-GG1',
  ],
  ['"Mega" for "M"', 'Mega Orca EX,,', 'en:twogg-GG1'],
  ['a set name that both regions use', 'Zapling,Black Bolt,5', 'en:sv10.5b-5'],
  [
    'a Japanese code before that name',
    'Zapling,SV11B: Black Bolt,5',
    'ja:SV11B-005',
  ],
  ['a language code in the name', 'Emberfox (DE),AEM,1', 'de:tst-1'],
  ['a letter in square brackets', 'Glyph [B],DTD,', 'en:two-12'],
  [
    'a shortened English name that equals the German one',
    'Spikelet,DTD,13',
    'en:two-13',
  ],
  [
    'an umlaut after the letters of a language code',
    'Kräutergeist,DTD,11',
    'de:two-11',
  ],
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
  [
    'an unknown word beside a known finish',
    'Voltias,AEM,2,Crosshatch Holo',
    ['en:tst-2'],
  ],
  [
    'an unknown print in square brackets',
    'Voltias [Toy Fair] #2,AEM,,',
    ['en:tst-2'],
  ],
  ['the longer name of another card', 'Dark Tidewyrm,DTD,9,', ['en:two-9']],
  [
    'the set size of a reprint',
    'Tidewyrm,Deep Tide,9/70,',
    ['en:two-9', 'en:two2-9'],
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
  ['Emberfox Reverse Holo,AEM,1,', 'reverse'],
  ['Emberfox [Ball] #1,AEM,,', 'reverse-masterball'],
  ['Emberfox (Rhino Forme),AEM,1,', 'normal'],
  ['Tidewyrm Holo,DTD,9,', 'holo'],
  ['Tidewyrm 1st Edition,DTD,9,', 'holo-shadowless-1st-edition'],
  ['Tidewyrm,DTD,9,Holo 1st', 'holo-shadowless-1st-edition'],
  [
    'Tidewyrm,Deep Tide (1st Edition & Shadowless),9,Unlimited Holofoil',
    'holo-shadowless',
  ],
  ['Tidewyrm (Red Cheeks),DTD,9,', 'normal-red-cheek'],
  ['Tidewyrm,DTD,9,Japanese Back', 'normal-japanese-back'],
  ['Mossback,ex99,1,Reverse Holofoil', 'normal-set-logo'],
])('the row %s has finish %s', async (row, finish) => {
  const { items } = await importCsv(`Name,Set,Number,Variant\n${row}`);

  expect(items).toMatchObject([{ finish }]);
});

test.each([
  [
    'Name,Set,Edition',
    'Tidewyrm,DTD,1. Edition',
    'holo-shadowless-1st-edition',
  ],
  ['Name,Set,Reverse', 'Emberfox,AEM,✓', 'reverse'],
  ['Name,Set,Rarity', 'Emberfox,AEM,Reverse Holo', 'reverse'],
])('columns %s with %s give finish %s', async (header, row, finish) => {
  const { items } = await importCsv(`${header}\n${row}`);

  expect(items).toMatchObject([{ finish }]);
});

test('an attack in a Cardmarket name is not a finish', async () => {
  const { items } = await importCsv(
    'idProduct,Name\n101,Emberfox [Reverse Thrust]',
  );

  expect(items).toMatchObject([{ finish: 'normal' }]);
});

test('bars between attacks are not the delimiter of a two-column file', async () => {
  const { items } = await importCsv(
    'idProduct,Name\n101,Emberfox\n101,Emberfox [Bite | Ember | Growl]',
  );

  expect(items).toHaveLength(2);
});

test('a name with a product id that the catalog lacks is ambiguous', async () => {
  const { result } = await importCsv('idProduct,Name\n999,Voltias');

  expect(result.errors).toMatchObject([{ code: 'ambiguous' }]);
});

test('a grade in the name is kept', async () => {
  const { items } = await importCsv('Name,Set\nVoltias PSA 10,AEM');

  expect(items).toMatchObject([{ grader: 'PSA', grade: 10 }]);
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
