import Big from 'big.js';
import { parseAmount } from '../../common/amount-parsing';
import type { CalendarDate } from '../../common/calendar';
import { parseDate } from '../../common/date-parsing';
import { type Cents, formatEuros } from '../../common/money';
import { EARLIEST_DATE, eurosInputSchema } from '../../common/schemas';
import type { EuroConverter } from '../../prices/euro-converter';
import type { FileConventions } from '../file-conventions';
import { SkippedRowError } from '../skip-reasons';
import type { RowFields } from '../table/row-fields';
import { getStatedCurrency, splitAmount } from './currencies';
import { tryParse } from './try-parse';

export function parsePurchaseDate(
  text: string,
  { dayMonthOrder }: FileConventions,
  today: CalendarDate,
): CalendarDate {
  const date = text ? tryParse(() => parseDate(text, dayMonthOrder)) : today;
  if (!date || date < EARLIEST_DATE || date > today) {
    throw new SkippedRowError('invalid_date', text);
  }
  return date;
}

/** Returns the unit cost in euro cents at the rate of `date`, or null if none was entered. */
export function parsePurchasePrice(
  fields: RowFields,
  date: CalendarDate,
  conventions: FileConventions,
  converter: EuroConverter,
): Cents | null {
  if (!fields.price) {
    return null;
  }
  const amount = tryParse(() =>
    parseAmount(
      splitAmount(fields.price).numberText,
      conventions.decimalSeparator,
    ),
  );
  if (amount === undefined || Number(amount) > Number.MAX_SAFE_INTEGER) {
    throw new SkippedRowError('invalid_price', fields.price);
  }
  if (Number(amount) === 0) {
    return conventions.isZeroPriceCost ? 0 : null;
  }
  const currency = getStatedCurrency(fields) || conventions.currency;
  const cents = converter.convertToCents(
    conventions.isPriceInCents ? new Big(amount).div(100).toFixed() : amount,
    currency,
    date,
  );
  if (cents === null) {
    throw new SkippedRowError('no_exchange_rate', currency);
  }
  if (!eurosInputSchema.safeParse(formatEuros(cents)).success) {
    throw new SkippedRowError('invalid_price', fields.price);
  }
  return cents;
}
