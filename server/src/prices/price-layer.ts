import type { Market } from '../catalog/market.entity';
import { splitRefId } from '../catalog/ref-id';
import { getFileTiers, isGradedTier, isPooledTier, type Tier } from './tier';

const CARDMARKET_SOURCE = 'Cardmarket';
export const PRICECHARTING_SOURCE = 'PriceCharting';
export const PRICECHARTING_KEY_PREFIX = 'pricecharting:';

/** SQL: a price's `market_key` is that of a row of `markets`, or of its PriceCharting product. */
export const IS_KEY_OF_MARKET = `market_key IN (markets.market_key, '${PRICECHARTING_KEY_PREFIX}' || markets.pricecharting_id)`;

/** The `language` of a price that is not restricted to one language. */
export const ALL_LANGUAGES = '';

/** A sold average is the value only if it covers this many sales. */
export const MIN_SALES_FOR_AVERAGE = 3;

/** In order of precedence on one day. */
const PRICE_KINDS = [
  'csv_average',
  'sales_average',
  'csv_trend',
  'cardmarket',
  'pricecharting',
  'sales_median',
] as const;
export type PriceKind = (typeof PRICE_KINDS)[number];

/** Identifies what one source says about one tier of a market. */
export interface PriceLayer {
  language: string;
  /** A tier, or `ANY_<grade>`. */
  tier: string;
  kind: PriceKind;
  source: string;
}

/** The part of a market that decides which layers price it. */
export type MarketLinks = Pick<
  Market,
  | 'marketKey'
  | 'cardmarketId'
  | 'pricechartingId'
  | 'usesHoloFields'
  | 'isSharedFirstEdition'
>;

export function getBaseTier(refId: string): Tier {
  return refId.startsWith('sealed:') ? 'sealed' : 'raw_NM';
}

export function getPricechartingKey(productId: number): string {
  return `${PRICECHARTING_KEY_PREFIX}${productId}`;
}

export function createCardmarketLayer(market: MarketLinks): PriceLayer {
  return {
    language: ALL_LANGUAGES,
    tier: getBaseTier(market.marketKey),
    kind: 'cardmarket',
    source: CARDMARKET_SOURCE,
  };
}

export function formatSource({
  tier,
  source,
}: Pick<PriceLayer, 'tier' | 'source'>): string {
  return isPooledTier(tier) ? `${source} (all graders)` : source;
}

/** Sorts layers by precedence on one day. A median of sales yields to any file's trend. */
function compareLayers(first: PriceLayer, second: PriceLayer): number {
  return (
    Number(first.kind === 'sales_median') -
      Number(second.kind === 'sales_median') ||
    Number(isPooledTier(first.tier)) - Number(isPooledTier(second.tier)) ||
    PRICE_KINDS.indexOf(first.kind) - PRICE_KINDS.indexOf(second.kind) ||
    first.source.localeCompare(second.source, 'en')
  );
}

/** Returns the `language` values that can price `refId`, the preferred one first. */
export function getPriceLanguages(refId: string): string[] {
  return [splitRefId(refId).prefix, ALL_LANGUAGES];
}

/** Returns the layers that price `tier` of `market` in `language`, by precedence. */
export function selectLayers<Layer extends PriceLayer>(
  layers: readonly Layer[],
  market: MarketLinks,
  tier: Tier,
  language: string,
): Layer[] {
  const fileTiers = getFileTiers(tier);
  const allowsPricecharting =
    isGradedTier(tier) || market.cardmarketId === null;
  return layers
    .filter(
      layer =>
        layer.language === language &&
        fileTiers.includes(layer.tier) &&
        (allowsPricecharting || layer.kind !== 'pricecharting'),
    )
    .sort(compareLayers);
}
