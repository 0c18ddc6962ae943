import { type EpochDay, toCalendarDate } from '../common/calendar';
import { type Cents, formatEuros } from '../common/money';
import type { PriceQuoteDto } from './price-quote.dto';
import type { PriceOrigin, PriceSeries } from './price-series';

const MAX_FRESH_AGE_DAYS = 7;

export interface PriceQuote extends PriceOrigin {
  cents: Cents;
  day: EpochDay;
  isOld: boolean;
}

export function isOldPrice(
  observedDay: EpochDay,
  newestMarketDay: EpochDay | null,
): boolean {
  return (newestMarketDay ?? observedDay) - observedDay > MAX_FRESH_AGE_DAYS;
}

export function getCurrentQuote(
  series: PriceSeries,
  newestMarketDay: EpochDay | null,
): PriceQuote {
  const lastIndex = series.days.length - 1;
  return {
    cents: series.cents[lastIndex],
    day: series.lastObservedDay,
    isOld: isOldPrice(series.lastObservedDay, newestMarketDay),
    ...series.origins[lastIndex],
  };
}

export function toPriceQuoteDto(quote: PriceQuote): PriceQuoteDto {
  return {
    valueEur: formatEuros(quote.cents),
    tier: quote.tier,
    estimateReason: quote.estimateReason,
    source: quote.source,
    basis: quote.basis,
    isSharedAcrossLanguages: quote.isSharedAcrossLanguages,
    date: toCalendarDate(quote.day),
    isOld: quote.isOld,
  };
}
