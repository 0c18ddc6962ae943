import { EuroConverter } from '../../src/prices/euro-converter';

const converter = new EuroConverter([
  { date: '2026-04-10', rates: { USD: '1.1711', GBP: '0.8' } },
  { date: '2026-04-20', rates: { USD: '2' } },
]);

test.each([
  ['divides by the rate of the date', '4251.62', 'USD', '2026-04-10', 363045],
  ['rounds half up', '2.01', 'USD', '2026-04-20', 101],
  ['takes a rate that is 7 days old', '8', 'GBP', '2026-04-17', 1000],
  ['refuses a rate that is 8 days old', '8', 'GBP', '2026-04-18', null],
  ['never takes a later rate', '8', 'GBP', '2026-04-09', null],
  ['needs no rate for euros', '1.005', 'EUR', '2000-01-01', 101],
])('convertToCents %s', (_, amount, currency, date, expected) => {
  expect(converter.convertToCents(amount, currency, date)).toBe(expected);
});
