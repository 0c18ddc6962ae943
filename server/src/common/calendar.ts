import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type CalendarDate = string;

/** A calendar date as days since 1970-01-01, for arithmetic and array indexing. */
export type EpochDay = number;

export function toEpochDay(date: CalendarDate): EpochDay {
  return Date.parse(date) / millisecondsInDay;
}

// Every chart and snapshot formats the same recent days.
const datesByDay = new LRUCache<EpochDay, CalendarDate>({
  max: 1000,
  memoMethod: day =>
    new Date(day * millisecondsInDay).toISOString().slice(0, 10),
});

export function toCalendarDate(day: EpochDay): CalendarDate {
  return datesByDay.memo(day);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(toEpochDay(date) + dayCount);
}

// Most requests ask for the current offset, which takes a slow Intl call. It holds for a whole minute.
const offsetsByZoneAndMinute = new LRUCache<string, number>({ max: 1000 });

function getOffsetMinutes(instant: Date, timezone: string): number {
  const key = `${timezone}|${Math.floor(instant.getTime() / millisecondsInMinute)}`;
  const offset = offsetsByZoneAndMinute.get(key) ?? tzOffset(timezone, instant);
  offsetsByZoneAndMinute.set(key, offset);
  return offset;
}

/** Returns the calendar date of `instant` in the IANA zone `timezone`. */
export function getLocalDate(instant: Date, timezone: string): CalendarDate {
  const localTime =
    instant.getTime() +
    getOffsetMinutes(instant, timezone) * millisecondsInMinute;
  return toCalendarDate(Math.floor(localTime / millisecondsInDay));
}

export function isValidTimezone(timezone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}
