import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { CalendarDate } from './calendar';
import { InputError, quoteValue } from './input-error';

export type DayMonthOrder = 'day_first' | 'month_first';

type DateParts = [year: number, month: number, day: number];

const TIME_SUFFIX = /(T|,? )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/;
const OTHER_FORMATS = [
  'd MMMM yyyy',
  'MMMM d, yyyy',
  'd-MMM-yy',
  'd-MMM-yyyy',
  'yyyyMMdd',
];

// Two-digit years are read as 1990 to 2089: within 50 years of this date.
const REFERENCE_DATE = new Date(2040, 0, 1);

function readDateParts(
  text: string,
  dayMonthOrder?: DayMonthOrder,
): DateParts | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (!yearLast) {
    const date = OTHER_FORMATS.map(format =>
      parse(text, format, REFERENCE_DATE),
    ).find(isValid);
    return date && [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  }
  const [, firstText, separator, secondText, yearText] = yearLast;
  const first = Number(firstText);
  const second = Number(secondText);
  const year =
    yearText.length === 2
      ? parse(yearText, 'yy', REFERENCE_DATE).getFullYear()
      : Number(yearText);
  if (separator === '.' || first > 12 || first === second) {
    return [year, second, first];
  }
  if (second > 12 || dayMonthOrder === 'month_first') {
    return [year, first, second];
  }
  if (dayMonthOrder === 'day_first') {
    return [year, second, first];
  }
  throw new InputError(
    `${quoteValue(text)} is ambiguous: the day or the month may come first. Write it as YYYY-MM-DD.`,
  );
}

/**
 * Reads a date as people and spreadsheets write it, and ignores a time after it.
 * `dayMonthOrder` is used only where `text` has two readings, as `01/02/2024` has.
 */
export function parseDate(
  text: string,
  dayMonthOrder?: DayMonthOrder,
): CalendarDate {
  const [year, month, day] = readDateParts(
    text.trim().replace(TIME_SUFFIX, ''),
    dayMonthOrder,
  ) ?? [0, 0, 0];
  if (year < 1000 || !isExists(year, month - 1, day)) {
    throw new InputError(
      `${quoteValue(text)} is not a date. Write it as YYYY-MM-DD.`,
    );
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
