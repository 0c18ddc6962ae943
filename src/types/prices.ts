import type { Schemas } from './api';

export type PriceQuote = Schemas['PriceQuoteDto'];
export type TierPrice = Schemas['TierPriceDto'];

export interface CardPrices extends Omit<
  Schemas['CardPricesDto'],
  'fallbacks'
> {
  /** Absent from a response that release 1.0.0 cached. */
  fallbacks?: Schemas['TierFallbackDto'][];
}
