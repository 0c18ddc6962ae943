import { TEST_TODAY } from '../support/test-server';
import { setUpImportTests } from './import-fixture';

const { importCsv } = setUpImportTests();

/** Imports one row of the card Voltias for each of `rows`. */
function importColumns(header: string, rows: string[], confirmation?: object) {
  return importCsv(
    [`Name,${header}`, ...rows.map(row => `Voltias,${row}`)].join('\n'),
    confirmation,
  );
}

test.each([
  [
    'Grade,Condition',
    'CGC 9.5 Mint+,Near Mint',
    { grader: 'CGC', grade: 9.5, condition: null },
  ],
  ['Grader,Grade', 'Beckett,"9,5"', { grader: 'BGS', grade: 9.5 }],
  ['Condition', 'PSA 10', { grader: 'PSA', grade: 10 }],
  [
    'Grade,Condition',
    'Ungraded,Moderately Played',
    { grader: null, condition: 'MP' },
  ],
  ['Date', '', { acquiredAt: TEST_TODAY, quantity: 1, condition: 'NM' }],
  ['Price', 'n/a', { purchasePriceEur: null }],
  ['Average Cost Paid', '0.0000', { purchasePriceEur: null }],
  ['Market Price (As of 2026-08-01)', '9.99', { purchasePriceEur: null }],
  [
    'Simple Name,Price,Price Each',
    'Voltias,$2.00,$2.00',
    { purchasePriceEur: null },
  ],
  ['Price,Currency,Date', '10,USD,2026-04-12', { purchasePriceEur: '8.00' }],
  ['Price', '$10.00', { purchasePriceEur: '5.00' }],
  ['Cost (USD)', '10', { purchasePriceEur: '5.00' }],
  ['console-name,cost-basis-in-pennies', ',1000', { purchasePriceEur: '5.00' }],
])('columns %s with %j give %j', async (header, row, expected) => {
  const { items } = await importColumns(header, [row]);

  expect(items).toMatchObject([expected]);
});

test.each([
  ['Category', 'One Piece', 'other_game'],
  ['Watchlist,Quantity', 'true,', 'not_owned'],
  ['Quantity', '0', 'not_owned'],
  ['Quantity', '1.5', 'invalid_quantity'],
  ['Language', 'Korean', 'unsupported_language'],
  ['Grade', 'TAG 10.0 GEM MINT', 'unsupported_grade'],
  ['Grade', 'PSA 9.5', 'unsupported_grade'],
  ['Condition', 'shiny', 'invalid_condition'],
  ['Price', '-5', 'invalid_price'],
  ['Date', '2026-08-23', 'invalid_date'],
  ['Price,Date', '$5,2020-01-01', 'no_exchange_rate'],
  ['Note', 'a'.repeat(501), 'text_too_long'],
])('a bad %s is reported (%#)', async (header, row, code) => {
  const { result } = await importColumns(header, [row]);

  expect(result).toMatchObject({
    rowsAdded: 0,
    errors: [{ row: 2, code, reason: expect.any(String) }],
  });
});

test('repeated rows are further copies', async () => {
  const { items } = await importColumns('Quantity', ['1', '1']);

  expect(items).toHaveLength(2);
});

test("LP beside EX is Cardmarket's, and the note keeps the original", async () => {
  const { items } = await importColumns('Condition', ['LP', 'EX']);

  expect(items).toMatchObject([
    { condition: 'HP', note: '(Cardmarket: LP)' },
    { condition: 'LP', note: '(Cardmarket: EX)' },
  ]);
});

test.each([
  [
    'Date',
    '01/02/2026',
    { dayMonthOrder: 'month_first' },
    { acquiredAt: '2026-01-02' },
  ],
  [
    'Price EUR',
    '3.000',
    { decimalSeparator: '.' },
    { purchasePriceEur: '3.00' },
  ],
  ['Price', '10', { currency: 'USD' }, { purchasePriceEur: '5.00' }],
  ['Condition', 'LP', { conditionScale: 'cardmarket' }, { condition: 'HP' }],
  [
    'Type,Locale',
    'standard,International',
    { includesCustomLists: true },
    { quantity: 1 },
  ],
])(
  'the preview asks about %s %s, and the answer applies',
  async (header, row, answers, expected) => {
    const { preview, items } = await importColumns(header, [row], { answers });

    expect(Object.keys(preview.questions)).toEqual(Object.keys(answers));
    expect(items).toMatchObject([expected]);
  },
);

test('one unambiguous date settles the order for the file', async () => {
  const { preview, items } = await importColumns('Date', [
    '01/02/2026',
    '04/21/2026',
  ]);

  expect(preview.questions).toEqual({});
  expect(items[0].acquiredAt).toBe('2026-01-02');
});
