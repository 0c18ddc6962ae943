import { lightFormat } from 'date-fns/lightFormat';

/** Returns the device-local calendar date of `date` as `YYYY-MM-DD`. `parseISO` is its inverse. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns today's date as `YYYY-MM-DD` in the IANA zone `timeZone`, or else the device's. */
export function getToday(timeZone?: string): string {
  // A numeric en-US date is formatted alike by Hermes on Android and iOS.
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(new Date())
    .split('/');
  return `${year}-${month}-${day}`;
}
