import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import type { Profile } from '../profiles/profile.entity';

export type QuietHours = Pick<Profile, 'quietStart' | 'quietEnd' | 'timezone'>;

/** Returns the wall-clock time of `instant` in `timezone`, as `HH:mm`. */
function getLocalTime(instant: Date, timezone: string): string {
  return addMinutes(instant, tzOffset(timezone, instant))
    .toISOString()
    .slice(11, 16);
}

/** The period includes `quietStart` and excludes `quietEnd`. It may span midnight. */
export function isQuietTime(
  { quietStart, quietEnd, timezone }: QuietHours,
  instant: Date,
): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  const localTime = getLocalTime(instant, timezone);
  return quietStart <= quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
}
