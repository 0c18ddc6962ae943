import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';

// The length of the calendar day on which daylight saving time starts.
const MIN_DAY_LENGTH_HOURS = 23;

/**
 * Returns the end of the scan day that contains `now`: the next midnight in `timezone`.
 * It is at least a day after `previousDayEnd`, so changing time zone cannot shorten a day.
 */
export function getScanDayEnd(
  now: Date,
  timezone: string,
  previousDayEnd: Date | null,
): Date {
  const nextMidnight = startOfDay(addDays(now, 1, { in: tz(timezone) }));
  const earliestEnd = previousDayEnd
    ? addHours(previousDayEnd, MIN_DAY_LENGTH_HOURS)
    : now;
  return new Date(Math.max(nextMidnight.getTime(), earliestEnd.getTime()));
}
