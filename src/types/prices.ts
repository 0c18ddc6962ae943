import type { Schemas } from './api';

export type PriceQuote = Schemas['PriceQuoteDto'];
export type TierPrice = Schemas['TierPriceDto'];
export type CardPrices = Schemas['CardPricesDto'];
