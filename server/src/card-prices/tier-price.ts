import { type EpochDay, toCalendarDate } from '../common/calendar';
import { type Cents, formatEuros } from '../common/money';
import { toPercent } from '../common/percent';
import type { TierActivity } from '../prices/market-activity';
import { getCurrentQuote, toPriceQuoteDto } from '../prices/price-quote';
import {
  getLastNewlyPricedDay,
  getPriceChange,
  getPriceOnDay,
  type PriceSeries,
} from '../prices/price-series';
import { getRawFallbackReason } from '../prices/series-resolution';
import { getFallbackTiers, GRADERS, type Tier } from '../prices/tier';
import type { SourcedAmount, TierFallback, TierPrice } from './card-prices.dto';

const CHANGE_DAY_COUNT = 7;
const CHART_DAY_COUNT = 30;

function getTierFallback(tier: Tier): TierFallback {
  return {
    tierPrefix: `${tier.split('_')[0]}_`,
    fallbackTier: getFallbackTiers(tier)[1],
    estimateReason: getRawFallbackReason(tier),
  };
}

/** All tiers with one prefix fall back alike, so one tier represents each prefix. */
export const TIER_FALLBACKS = [
  getTierFallback('raw_LP'),
  ...GRADERS.map(grader => getTierFallback(`${grader}_10`)),
];

export function getWeeklyChange(
  series: PriceSeries,
  marketDay: EpochDay,
): TierPrice['change7d'] {
  const startDay = marketDay - CHANGE_DAY_COUNT;
  const { cents, ratio } = getPriceChange(series, startDay, marketDay);
  // A price that was only carried forward, or observed once, is not known to be unchanged.
  const hasComparablePrices =
    series.lastObservedDay > Math.max(startDay, getLastNewlyPricedDay(series));
  return cents !== 0 || hasComparablePrices
    ? { amountEur: formatEuros(cents), percent: toPercent(ratio) }
    : null;
}

function listChartPoints(
  series: PriceSeries,
  marketDay: EpochDay,
): TierPrice['points'] {
  const points: TierPrice['points'] = [];
  for (let day = marketDay - CHART_DAY_COUNT + 1; day <= marketDay; day++) {
    const cents = getPriceOnDay(series, day);
    if (cents !== null) {
      points.push({ date: toCalendarDate(day), valueEur: formatEuros(cents) });
    }
  }
  return points;
}

function toSourcedAmount(
  cents: Cents,
  day: EpochDay,
  source: string,
): SourcedAmount {
  return { amountEur: formatEuros(cents), date: toCalendarDate(day), source };
}

/** `rawCents` is the current `raw_NM` value of the same finish, if it has one. */
export function toTierPrice(
  series: PriceSeries,
  activity: TierActivity | undefined,
  rawCents: Cents | undefined,
  marketDay: EpochDay,
): TierPrice {
  const quote = getCurrentQuote(series, marketDay);
  const point = activity?.latestPoint;
  return {
    multipleOfRaw:
      rawCents && quote.tier !== 'raw_NM'
        ? Math.round((quote.cents / rawCents) * 100) / 100
        : null,
    change7d: getWeeklyChange(series, marketDay),
    points: listChartPoints(series, marketDay),
    lowestAsk: point?.askLowCents
      ? toSourcedAmount(point.askLowCents, point.day, point.source)
      : null,
    soldAverage: point?.soldAverageCents
      ? toSourcedAmount(
          point.soldAverageCents,
          point.day,
          point.soldAverageSource,
        )
      : null,
    salesCount7d: point?.salesCount7d ?? null,
    recentSales: (activity?.recentSales ?? []).map(sale =>
      toSourcedAmount(sale.cents, sale.day, sale.source),
    ),
    ...toPriceQuoteDto(quote),
  };
}
