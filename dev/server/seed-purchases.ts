import type { INestApplication } from '@nestjs/common';
import { CatalogService } from '../../server/src/catalog/catalog.service';
import {
  type EpochDay,
  toCalendarDate,
} from '../../server/src/common/calendar';
import {
  getPriceOnDay,
  type PriceSeries,
} from '../../server/src/prices/price-series';
import { PriceService } from '../../server/src/prices/price.service';
import type { Tier } from '../../server/src/prices/tier';
import type { ItemInput } from '../../server/src/valuation/item-rules';

const MIN_PRICE_RATIO = 0.002;
// Purchases take their ages and price ratios from these lists in turn.
const AGES_IN_DAYS = [
  364, 290, 205, 71, 22, 340, 9, 150, 255, 48, 118, 3, 312, 180, 96, 16, 231,
];
// A null ratio is a pull from a pack, which has no purchase price.
const PRICE_RATIOS = [0.85, 0.92, 1.04, 0.78, null, 0.97, 1.1];

export interface VaultShape {
  rawCount: number;
  gradedCount: number;
  sealedCount: number;
  /** The highest current price of one unit. */
  maxCents: number;
}

interface Candidate {
  refId: string;
  series: PriceSeries | null;
  /** The current price, or 0 for none. */
  cents: number;
}

/** Returns the candidates in order of falling price. */
async function loadCandidates(
  app: INestApplication,
  refIds: string[],
  tier: Tier,
): Promise<Candidate[]> {
  const seriesList = await app
    .get(PriceService)
    .loadSeries(refIds.map(refId => ({ refId, finish: null, tiers: [tier] })));
  return seriesList
    .map((series, index) => ({
      refId: refIds[index],
      series,
      cents: series?.cents.at(-1) ?? 0,
    }))
    .sort((left, right) => right.cents - left.cents);
}

/** Picks up to `count` candidates at even intervals of those within the price range. */
function pickCandidates(
  candidates: Candidate[],
  count: number,
  maxCents: number,
): Candidate[] {
  const inRange = candidates.filter(
    ({ cents }) => cents >= maxCents * MIN_PRICE_RATIO && cents <= maxCents,
  );
  const interval = Math.max(1, Math.floor(inRange.length / count));
  return inRange.filter((_, index) => index % interval === 0).slice(0, count);
}

/** Returns the English cards that have an image, or all of them if none has. */
async function listCardIds(catalog: CatalogService): Promise<string[]> {
  const images = await catalog.listReferenceImages();
  const cards = images.length > 0 ? images : await catalog.listCards();
  return cards.map(card => card.refId).filter(id => id.startsWith('en:'));
}

/** Returns a year of purchases near each day's market price, with an estimated and an unpriced card. */
export async function createPurchases(
  app: INestApplication,
  { rawCount, gradedCount, sealedCount, maxCents }: VaultShape,
  today: EpochDay,
): Promise<ItemInput[]> {
  const catalog = app.get(CatalogService);
  const cardIds = await listCardIds(catalog);
  const productIds = await catalog.listSealedRefIds();
  const rawCards = await loadCandidates(app, cardIds, 'raw_NM');
  const gradedCards = await loadCandidates(app, cardIds, 'PSA_10');
  const products = await loadCandidates(app, productIds, 'sealed');

  const purchases: ItemInput[] = [];
  function addPurchases(picks: Candidate[], fields?: Partial<ItemInput>): void {
    for (const { refId, series } of picks) {
      const day = today - AGES_IN_DAYS[purchases.length % AGES_IN_DAYS.length];
      const ratio = PRICE_RATIOS[purchases.length % PRICE_RATIOS.length];
      const cents = series && (getPriceOnDay(series, day) ?? series.cents[0]);
      purchases.push({
        refId,
        quantity: 1,
        acquiredAt: toCalendarDate(day),
        purchasePriceCents: cents && ratio && Math.round(cents * ratio),
        ...fields,
      });
    }
  }

  addPurchases(pickCandidates(gradedCards, gradedCount, maxCents), {
    grader: 'PSA',
    grade: 10,
  });
  addPurchases(pickCandidates(products, sealedCount, maxCents), {
    quantity: 2,
  });
  // Markets rarely price this grade, so its value is estimated from raw.
  addPurchases(pickCandidates(rawCards, 1, maxCents / 4), {
    grader: 'CGC',
    grade: 6.5,
  });
  addPurchases(pickCandidates(rawCards, rawCount, maxCents));
  addPurchases(rawCards.filter(card => !card.series).slice(0, 1));
  return purchases;
}
