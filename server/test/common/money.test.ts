import { formatEuros, toCents } from '../../src/common/money';

test.each([
  ['5', 500],
  ['1.005', 101],
  [1.005, 101],
  ['0.004', 0],
])('toCents(%j) is %i', (amount, expected) => {
  expect(toCents(amount)).toBe(expected);
});

test.each([
  [0, '0.00'],
  [-0, '0.00'],
  [-5, '-0.05'],
  [363045, '3630.45'],
])('formatEuros(%i) is %s', (cents, expected) => {
  expect(formatEuros(cents)).toBe(expected);
});
