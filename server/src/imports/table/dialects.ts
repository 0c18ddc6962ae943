import type { DayMonthOrder } from '../../common/date-parsing';
import type { ConditionScale } from '../values/conditions';
import type { Currency } from '../values/currencies';
import type { ImportField } from './header-synonyms';

/** What one source's files mean but do not say. */
export interface Dialect {
  /** A header key that only this source writes. */
  signature: string;
  /** Header keys that have this meaning only in this source. */
  headers?: Partial<Record<ImportField, string>>;
  isPlainPriceMarketPrice?: boolean;
  isZeroPriceCost?: boolean;
  conditionScale?: ConditionScale;
  dayMonthOrder?: DayMonthOrder;
  /** The preview still asks, with this answer selected. */
  likelyCurrency?: Currency;
}

const DIALECTS: Record<string, Dialect> = {
  foilworth: {
    signature: 'estimatereason',
    isZeroPriceCost: true,
    conditionScale: 'american',
  },
  tcgplayer: {
    signature: 'simplename',
    headers: { tcgplayerId: 'productid' },
    isPlainPriceMarketPrice: true,
    conditionScale: 'american',
  },
  tcgCollector: { signature: 'tcgregion', isPlainPriceMarketPrice: true },
  dex: {
    signature: 'locale',
    headers: { listType: 'type' },
    isPlainPriceMarketPrice: true,
  },
  priceCharting: {
    signature: 'consolename',
    isPlainPriceMarketPrice: true,
    likelyCurrency: 'USD',
  },
  psa: {
    signature: 'gradeissuer',
    dayMonthOrder: 'month_first',
    likelyCurrency: 'USD',
  },
  dragonShield: { signature: 'tradequantity', conditionScale: 'cardmarket' },
  sorted: { signature: 'parentlisttype', conditionScale: 'cardmarket' },
  cardmarketStock: {
    signature: 'idarticle',
    isPlainPriceMarketPrice: true,
    conditionScale: 'cardmarket',
  },
  cardmarketShipment: { signature: 'groupcount', conditionScale: 'cardmarket' },
  cardmarketPurchases: {
    signature: 'shipmentnr',
    headers: { cardmarketId: 'productid' },
  },
  powerTools: {
    signature: 'isplayset',
    isPlainPriceMarketPrice: true,
    conditionScale: 'cardmarket',
  },
};

export function findDialect(headerKeys: readonly string[]): Partial<Dialect> {
  return (
    Object.values(DIALECTS).find(({ signature }) =>
      headerKeys.includes(signature),
    ) ?? {}
  );
}
