import { type EpochDay, toEpochDay } from '../common/calendar';
import type { Cents } from '../common/money';
import {
  findStepIndex,
  getPriceChange,
  type PriceChange,
  type PriceSeries,
} from '../prices/price-series';
import type { Tier } from '../prices/tier';
import type { ItemFields } from './vault-item.entity';

export const COST_SOURCES = [
  'purchase_price',
  'price_when_acquired',
  'first_price',
] as const;
export type CostSource = (typeof COST_SOURCES)[number];

/** The fields of an item that its history depends on. */
export type Holding = Pick<
  ItemFields,
  'quantity' | 'purchasePriceCents' | 'acquiredAt' | 'disposedAt'
>;

/** The part of a `PriceSeries` that history depends on. */
export interface PriceSteps {
  days: ArrayLike<EpochDay>;
  cents: ArrayLike<Cents>;
  isNewlyPriced: ArrayLike<boolean>;
  origins: ArrayLike<{ tier: Tier }>;
}

interface UnitCost {
  cents: Cents;
  source: CostSource;
}

/** Amounts cover the item's whole quantity. */
export interface ItemValue {
  /** Null if the item has no price, or was sold or opened. */
  valueCents: Cents | null;
  costCents: Cents | null;
  costSource: CostSource | null;
  proceedsCents: Cents | null;
  /** Unrealised for an owned item, realised for a sold one. */
  profitCents: Cents | null;
  isEstimated: boolean;
}

/** Returns the cost of one unit while the step at `stepIndex` (0 or more) values the item. */
export function getUnitCost(
  holding: Holding,
  series: PriceSteps,
  stepIndex: number,
): UnitCost {
  if (holding.purchasePriceCents !== null) {
    return { cents: holding.purchasePriceCents, source: 'purchase_price' };
  }
  const acquiredIndex = findStepIndex(series, toEpochDay(holding.acquiredAt));
  const { tier } = series.origins[stepIndex];
  // A price of another tier is no cost: a graded value against a raw cost would show a gain.
  let costIndex = Math.max(acquiredIndex, 0);
  while (costIndex < stepIndex && series.origins[costIndex].tier !== tier) {
    costIndex++;
  }
  return {
    cents: series.cents[costIndex],
    source: costIndex === acquiredIndex ? 'price_when_acquired' : 'first_price',
  };
}

/** Values an item on `day`, which is on or after its dates. A disposal fixes its cost. */
export function valueItem(
  item: Holding & Pick<ItemFields, 'salePriceCents'>,
  series: PriceSeries | null,
  day: EpochDay,
): ItemValue {
  const { quantity, purchasePriceCents, disposedAt, salePriceCents } = item;
  const value: ItemValue = {
    valueCents: null,
    costCents: null,
    costSource: null,
    proceedsCents: salePriceCents === null ? null : salePriceCents * quantity,
    profitCents: null,
    isEstimated: false,
  };
  const stepIndex = series
    ? findStepIndex(series, disposedAt ? toEpochDay(disposedAt) : day)
    : -1;

  if (series && stepIndex >= 0) {
    const unitCost = getUnitCost(item, series, stepIndex);
    const dependsOnPrice = !disposedAt || purchasePriceCents === null;
    value.valueCents = disposedAt ? null : series.cents[stepIndex] * quantity;
    value.costCents = unitCost.cents * quantity;
    value.costSource = unitCost.source;
    value.isEstimated =
      dependsOnPrice && series.origins[stepIndex].estimateReason !== null;
  } else if (purchasePriceCents !== null) {
    value.costCents = purchasePriceCents * quantity;
    value.costSource = 'purchase_price';
  }

  const returnCents = value.valueCents ?? value.proceedsCents;
  if (returnCents !== null && value.costCents !== null) {
    value.profitCents = returnCents - value.costCents;
  }
  return value;
}

/**
 * Returns the item's market move over the `dayCount` days that end on `endDay`, or null unless
 * it was owned for the whole period.
 */
export function getPeriodMove(
  holding: Holding,
  series: PriceSeries | null,
  endDay: EpochDay,
  dayCount: number,
): PriceChange | null {
  const startDay = endDay - dayCount;
  const isOwnedThroughout =
    toEpochDay(holding.acquiredAt) <= startDay &&
    (!holding.disposedAt || toEpochDay(holding.disposedAt) > endDay);
  if (!series || !isOwnedThroughout) {
    return null;
  }
  const { cents, ratio } = getPriceChange(series, startDay, endDay);
  return { cents: cents * holding.quantity, ratio };
}
