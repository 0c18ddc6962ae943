import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns the device-local calendar date of `date` as `YYYY-MM-DD`. `parseISO` is its inverse. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function getDateInZone(timestamp: number, timeZone?: string): string {
  // A numeric en-US date is formatted alike by Hermes on Android and iOS.
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(timestamp)
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns today's date as `YYYY-MM-DD` in the IANA zone `timeZone`, or else the device's. */
export function getToday(timeZone?: string): string {
  return getDateInZone(Date.now(), timeZone);
}

/** Adds a day to `date` for each midnight in `timeZone` since the device's `startTimestamp`. */
export function advanceDate(
  date: string,
  startTimestamp: number,
  timeZone: string,
): string {
  const elapsedDayCount = differenceInCalendarDays(
    parseISO(getToday(timeZone)),
    parseISO(getDateInZone(startTimestamp, timeZone)),
  );
  return toCalendarDate(addDays(parseISO(date), Math.max(0, elapsedDayCount)));
}
