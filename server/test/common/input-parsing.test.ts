import { parseAmount } from '../../src/common/amount-parsing';
import { readCsvRows } from '../../src/common/csv';
import { parseDate } from '../../src/common/date-parsing';

describe('parseAmount', () => {
  test.each([
    ['$1,234.56', '1234.56'],
    ['1.234,56 €', '1234.56'],
    ['1\u202f234,5', '1234.5'],
    ["1'234.50", '1234.50'],
    ['1.234.567', '1234567'],
    ['0.125', '0.125'],
    [',5', '0.5'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each(['', '-1', '1e3', '1,2,3', '12.', 'abc'])('rejects "%s"', text => {
    expect(() => parseAmount(text)).toThrow('is not an amount');
  });

  test('rejects an amount with two readings', () => {
    expect(() => parseAmount('1.234')).toThrow('ambiguous');
  });

  test('uses decimalSeparator to choose between two readings', () => {
    expect(parseAmount('1.234', ',')).toBe('1234');
  });
});

describe('parseDate', () => {
  test.each([
    '2026-04-13',
    '2026/4/13',
    '13.04.26',
    '13/04/2026',
    '4/13/2026',
    '13 April 2026',
    'Apr 13, 2026',
    '2026-04-13T23:30:00Z',
  ])('reads %s', text => {
    expect(parseDate(text)).toBe('2026-04-13');
  });

  test.each(['', '2026-02-30', '13/13/2026', 'yesterday'])(
    'rejects "%s"',
    text => {
      expect(() => parseDate(text)).toThrow('is not a date');
    },
  );

  test('uses dayMonthOrder to choose between two readings', () => {
    expect(parseDate('01/02/2026', 'day_first')).toBe('2026-02-01');
  });
});

test('readCsvRows numbers rows by their first line, after a separator hint and a multi-line cell', async () => {
  const rows = [];
  for await (const row of readCsvRows('sep=;\r\na;"b\r\nc"\r\n\r\n d ;1,5')) {
    rows.push(row);
  }

  expect(rows).toEqual([
    { line: 2, rowNumber: 1, cells: ['a', 'b\r\nc'] },
    { line: 5, rowNumber: 3, cells: ['d', '1,5'] },
  ]);
});
