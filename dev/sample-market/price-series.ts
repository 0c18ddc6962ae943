import { crc32 } from 'node:zlib';
import type { EpochDay } from '../../server/src/common/calendar';
import type { Tier } from '../../server/src/prices/tier';
import { SAMPLE_CARDS, SAMPLE_PRODUCTS } from './catalog';
import { getNoise } from './random';
import type { Finish, SampleCard, SampleProduct } from './types';

interface TierProfile {
  tier: Tier;
  /** The tier's price as a multiple of the near-mint price. */
  factor: number;
  currency: 'EUR' | 'USD';
  intervalDays: number;
}

export interface PriceSeries extends Omit<TierProfile, 'factor'> {
  refId: string;
  finish: Finish | '';
  basePriceEur: number;
  volatility: number;
  /** Shared by the series of one card, so that its tiers move together. */
  marketSeed: number;
  seriesSeed: number;
}

const NEAR_MINT: TierProfile = {
  tier: 'raw_NM',
  factor: 1,
  currency: 'EUR',
  intervalDays: 1,
};

const PLAYED_TIERS: TierProfile[] = [
  { tier: 'raw_LP', factor: 0.78, currency: 'EUR', intervalDays: 7 },
  { tier: 'raw_MP', factor: 0.55, currency: 'EUR', intervalDays: 7 },
];

const GRADED_TIERS: TierProfile[] = [
  { tier: 'PSA_10', factor: 3.8, currency: 'EUR', intervalDays: 1 },
  { tier: 'PSA_9', factor: 1.55, currency: 'EUR', intervalDays: 4 },
  { tier: 'PSA_8', factor: 1.12, currency: 'EUR', intervalDays: 7 },
  { tier: 'BGS_10', factor: 5.2, currency: 'USD', intervalDays: 7 },
  { tier: 'BGS_9.5', factor: 2.3, currency: 'USD', intervalDays: 7 },
  { tier: 'CGC_10', factor: 2.7, currency: 'USD', intervalDays: 7 },
  { tier: 'CGC_9', factor: 1.3, currency: 'USD', intervalDays: 7 },
];

const MINIMUM_PLAYED_PRICE_EUR = 15;
const MINIMUM_GRADED_PRICE_EUR = 30;
const FINISH_FACTORS: Record<Finish, number> = {
  normal: 1,
  holo: 1,
  reverse: 1.9,
  'holo-cosmos': 7,
};

/** Noise octaves of the log price, from a seasonal trend to daily jitter. */
const OCTAVES = [
  { periodDays: 170, amplitude: 0.26 },
  { periodDays: 41, amplitude: 0.12 },
  { periodDays: 9, amplitude: 0.06 },
  { periodDays: 2, amplitude: 0.012 },
];

function createCardSeries(card: SampleCard): PriceSeries[] {
  const { basePriceEur } = card;
  if (basePriceEur === null) {
    return [];
  }
  const createSeries = (
    finish: Finish,
    { factor, ...profile }: TierProfile,
  ): PriceSeries => ({
    ...profile,
    refId: `en:${card.id}`,
    finish,
    basePriceEur: basePriceEur * factor * FINISH_FACTORS[finish],
    volatility: 1,
    marketSeed: crc32(card.id),
    seriesSeed: crc32(`${card.id} ${finish} ${profile.tier}`),
  });
  const [defaultFinish, ...otherFinishes] = card.finishes;
  const profiles = [
    NEAR_MINT,
    ...(basePriceEur >= MINIMUM_PLAYED_PRICE_EUR ? PLAYED_TIERS : []),
    ...(basePriceEur >= MINIMUM_GRADED_PRICE_EUR ? GRADED_TIERS : []),
  ];
  return [
    ...profiles.map(profile => createSeries(defaultFinish, profile)),
    ...otherFinishes.map(finish =>
      createSeries(finish, { ...NEAR_MINT, intervalDays: 5 }),
    ),
  ];
}

function createProductSeries(product: SampleProduct): PriceSeries {
  return {
    refId: `sealed:${product.productId}`,
    finish: '',
    tier: 'sealed',
    currency: 'EUR',
    intervalDays: 1,
    basePriceEur: product.basePriceEur,
    volatility: 0.5,
    marketSeed: crc32(product.set.id),
    seriesSeed: product.productId,
  };
}

export const PRICE_SERIES: PriceSeries[] = [
  ...SAMPLE_CARDS.flatMap(createCardSeries),
  ...SAMPLE_PRODUCTS.map(createProductSeries),
];

export function getUsdPerEuro(day: EpochDay): number {
  return 1.12 + 0.04 * getNoise(crc32('USD'), day / 45);
}

/** Returns the trend in the series' currency. It depends on `day` alone. */
export function getTrend(series: PriceSeries, day: EpochDay): number {
  // The offset keeps different markets from changing direction on the same days.
  const offsetDay = day + (series.marketSeed % 365);
  let logChange = 0.03 * getNoise(series.seriesSeed, offsetDay / 13);
  for (const { periodDays, amplitude } of OCTAVES) {
    logChange +=
      amplitude *
      getNoise(series.marketSeed + periodDays, offsetDay / periodDays);
  }
  const priceEur =
    series.basePriceEur * Math.exp(series.volatility * logChange);
  return series.currency === 'USD' ? priceEur * getUsdPerEuro(day) : priceEur;
}
