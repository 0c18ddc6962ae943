import { parseISO } from 'date-fns/parseISO';

const MINUS_SIGN = '−';

/** A decimal string from the API, or a number. */
type Decimal = string | number;

// Hermes on iOS ignores Intl's `signDisplay`.
function getSign(value: Decimal): string {
  if (Number(value) === 0) {
    return '';
  }
  return Number(value) > 0 ? '+' : MINUS_SIGN;
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Writes amounts and dates in the conventions of one locale. */
export class Formatter {
  private readonly euroFormat: Intl.NumberFormat;
  private readonly wholeEuroFormat: Intl.NumberFormat;
  private readonly percentFormat: Intl.NumberFormat;
  private readonly numberFormat: Intl.NumberFormat;
  private readonly dayFormat: Intl.DateTimeFormat;
  private readonly fullDateFormat: Intl.DateTimeFormat;
  private readonly timeFormat: Intl.DateTimeFormat;

  constructor(locale: string) {
    const euroOptions = { style: 'currency', currency: 'EUR' } as const;
    const dayOptions = { day: 'numeric', month: 'short' } as const;
    this.euroFormat = new Intl.NumberFormat(locale, euroOptions);
    this.wholeEuroFormat = new Intl.NumberFormat(locale, {
      ...euroOptions,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    this.percentFormat = new Intl.NumberFormat(locale, {
      style: 'percent',
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    this.numberFormat = new Intl.NumberFormat(locale, {
      maximumFractionDigits: 1,
    });
    this.dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
    this.fullDateFormat = new Intl.DateTimeFormat(locale, {
      ...dayOptions,
      year: 'numeric',
    });
    this.timeFormat = new Intl.DateTimeFormat(locale, {
      hour: '2-digit',
      minute: '2-digit',
    });
  }

  formatEuros(amount: Decimal): string {
    return this.euroFormat.format(Number(amount));
  }

  formatSignedEuros(amount: Decimal): string {
    return getSign(amount) + this.formatEuros(Math.abs(Number(amount)));
  }

  formatWholeEuros(amount: Decimal): string {
    return this.wholeEuroFormat.format(Number(amount));
  }

  /** Writes an API amount for a text field: the locale's decimal mark, and no grouping or symbol. */
  formatAmountInput(amount: string): string {
    return this.formatNumber(0.5).includes(',')
      ? amount.replace('.', ',')
      : amount;
  }

  /** `percent` is in percentage points: 2.5 gives "2.5%". */
  formatPercent(percent: Decimal): string {
    return this.percentFormat.format(Number(percent) / 100);
  }

  formatSignedPercent(percent: Decimal): string {
    return getSign(percent) + this.formatPercent(Math.abs(Number(percent)));
  }

  formatNumber(value: Decimal): string {
    return this.numberFormat.format(Number(value));
  }

  /** Formats an ISO date or timestamp, with its year unless that is the current year. */
  formatDate(isoDate: string): string {
    const date = parseISO(isoDate);
    const isCurrentYear = date.getFullYear() === new Date().getFullYear();
    const dateFormat = isCurrentYear ? this.dayFormat : this.fullDateFormat;
    return preventLineBreaks(dateFormat.format(date));
  }

  formatFullDate(isoDate: string): string {
    return preventLineBreaks(this.fullDateFormat.format(parseISO(isoDate)));
  }

  formatTime(time: Date): string {
    return this.timeFormat.format(time);
  }

  formatDateTime(timestamp: string | number): string {
    const time = new Date(timestamp);
    return `${this.formatDate(time.toISOString())}, ${this.formatTime(time)}`;
  }
}
