import { addCalendarDays, getLocalDate } from '../../src/common/calendar';

test.each([
  ['Europe/Lisbon', '2026-08-14'],
  ['Europe/Berlin', '2026-08-15'],
])('22:30 UTC in %s is on %s', (timezone, expected) => {
  expect(getLocalDate(new Date('2026-08-14T22:30:00Z'), timezone)).toBe(
    expected,
  );
});

test('the local date follows a change to summer time at midnight', () => {
  const dates = ['2026-03-29T00:59:59Z', '2026-03-29T01:00:00Z'].map(time =>
    getLocalDate(new Date(time), 'America/Nuuk'),
  );

  expect(dates).toEqual(['2026-03-28', '2026-03-29']);
});

test('addCalendarDays counts a leap day', () => {
  expect(addCalendarDays('2028-03-01', -1)).toBe('2028-02-29');
});
