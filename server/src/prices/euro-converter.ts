import Big from 'big.js';
import { addCalendarDays, type CalendarDate } from '../common/calendar';
import { type Cents, toCents } from '../common/money';
import type { DailyRates } from './daily-rates.entity';

const MAX_RATE_AGE_DAYS = 7;

/** Rounds a quotient to a whole number, half up. */
const WholeBig = Big();
WholeBig.DP = 0;
WholeBig.RM = Big.roundHalfUp;

export class EuroConverter {
  private readonly ratesByDate: Map<CalendarDate, DailyRates['rates']>;

  constructor(days: readonly DailyRates[]) {
    this.ratesByDate = new Map(days.map(({ date, rates }) => [date, rates]));
  }

  /** Returns null if `currency` has no rate on `date` or in the 7 days before it. */
  convertToCents(
    amount: string,
    currency: string,
    date: CalendarDate,
  ): Cents | null {
    if (currency === 'EUR') {
      return toCents(amount);
    }
    for (let ageDays = 0; ageDays <= MAX_RATE_AGE_DAYS; ageDays++) {
      const rates = this.ratesByDate.get(addCalendarDays(date, -ageDays));
      if (rates && Object.hasOwn(rates, currency)) {
        return new WholeBig(amount).times(100).div(rates[currency]).toNumber();
      }
    }
    return null;
  }
}
