import { getScanDayEnd } from '../../src/plans/scan-day';

test('a scan day ends at local midnight', () => {
  expect(
    getScanDayEnd(new Date('2026-08-22T10:00Z'), 'Europe/Berlin', null),
  ).toEqual(new Date('2026-08-22T22:00Z'));
});

test('a scan day with a clock change ends at local midnight', () => {
  const previousDayEnd = new Date('2026-03-28T23:00Z');

  expect(
    getScanDayEnd(
      new Date('2026-03-29T10:00Z'),
      'Europe/Berlin',
      previousDayEnd,
    ),
  ).toEqual(new Date('2026-03-29T22:00Z'));
});

test('moving one time zone west after midnight does not give a one-hour day', () => {
  const berlinMidnight = new Date('2026-08-22T22:00Z');

  expect(
    getScanDayEnd(
      new Date('2026-08-22T22:05Z'),
      'Europe/Lisbon',
      berlinMidnight,
    ),
  ).toEqual(new Date('2026-08-23T21:00Z'));
});
