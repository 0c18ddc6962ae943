import { Formatter } from '../../src/i18n/Formatter';

test.each([
  ['en-GB', '€12,345.60'],
  ['de-DE', '12.345,60\u00a0€'],
  ['fr-FR', '12\u202f345,60\u00a0€'],
])('%s writes euros as %s', (locale, expected) => {
  expect(new Formatter(locale).formatEuros('12345.60')).toBe(expected);
});

test.each([
  ['5.00', '+€5.00'],
  ['-5.00', '−€5.00'],
  ['0.00', '€0.00'],
])('the change %s is %s', (amount, expected) => {
  expect(new Formatter('en-GB').formatSignedEuros(amount)).toBe(expected);
});

test('a date of another year includes the year', () => {
  expect(new Formatter('en-GB').formatDate('2020-08-15')).toBe(
    '15\u00a0Aug\u00a02020',
  );
});

test('an amount for editing has the local decimal mark and no grouping', () => {
  expect(new Formatter('de-DE').formatAmountInput('1234.50')).toBe('1234,50');
});
