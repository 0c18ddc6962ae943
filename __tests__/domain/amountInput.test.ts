import { parseAmountInput } from '../../src/domain/amountInput';

test.each([
  ['5,50', '5.50'],
  ['5.50', '5.50'],
  ['5', '5.00'],
  [',5', '0.50'],
  ['0', '0.00'],
  ['€ 1 200', '1200.00'],
  ['1.234,50', '1234.50'],
  ['1,055.48', '1055.48'],
])('%j is %s', (input, expected) => {
  expect(parseAmountInput(input)).toBe(expected);
});

test.each(['', ',', 'abc', '-5', '3.000', '1,2,3', '12345678'])(
  '%j is invalid',
  input => {
    expect(parseAmountInput(input)).toBeNull();
  },
);
