import { useToday } from '../../src/hooks/useToday';
import { mockServer } from '../support/mockServer';
import { renderAppHook } from '../support/renderAppHook';

jest.useFakeTimers();

/** The server's date is 22 August when the device's clock reads `fetchTime`. */
async function getTodayAt(fetchTime: string, renderTime: string) {
  mockServer(() => ({
    status: 200,
    data: { today: '2026-08-22', timezone: 'Europe/Berlin' },
  }));
  jest.setSystemTime(new Date(fetchTime));
  const { result, rerender } = await renderAppHook(useToday);
  jest.setSystemTime(new Date(renderTime));
  rerender(undefined);
  return result.current;
}

test("the date advances at midnight in the profile's time zone", async () => {
  expect(await getTodayAt('2026-08-22T21:50Z', '2026-08-22T22:10Z')).toBe(
    '2026-08-23',
  );
});

test("a wrong device date does not replace the server's", async () => {
  expect(await getTodayAt('2030-01-01T10:00Z', '2030-01-01T11:00Z')).toBe(
    '2026-08-22',
  );
});
