// A plain day-by-day valuation. It shares no code with the server, so it can check the server.

export interface ReferenceItem {
  id: string;
  refId: string;
  tier: string;
  quantity: number;
  purchaseCents: number | null;
  acquiredDay: number;
  disposedDay: number | null;
  saleCents: number | null;
  isDeleted: boolean;
}

export interface ReferencePrice {
  refId: string;
  tier: string;
  day: number;
  cents: number;
  source: 'csv' | 'guide';
}

export function formatDay(day: number) {
  return new Date(day * 86_400_000).toISOString().slice(0, 10);
}

export function formatCents(cents: number) {
  return (cents / 100).toFixed(2);
}

/** On one day the price CSV outranks the guide, and a correction outranks its original. */
function findTierPrice(
  prices: ReferencePrice[],
  refId: string,
  tier: string,
  day: number,
) {
  let newestPrice: ReferencePrice | undefined;
  for (const price of prices) {
    const isNewer =
      !newestPrice ||
      price.day > newestPrice.day ||
      (price.day === newestPrice.day && price.source === 'csv');
    if (
      price.refId === refId &&
      price.tier === tier &&
      price.day <= day &&
      isNewer
    ) {
      newestPrice = price;
    }
  }
  return newestPrice;
}

function findPrice(prices: ReferencePrice[], item: ReferenceItem, day: number) {
  return (
    findTierPrice(prices, item.refId, item.tier, day) ??
    findTierPrice(prices, item.refId, 'raw_NM', day)
  );
}

function findUnitCost(
  prices: ReferencePrice[],
  item: ReferenceItem,
  day: number,
) {
  const currentPrice = findPrice(prices, item, day);
  if (item.purchaseCents !== null || !currentPrice) {
    return item.purchaseCents;
  }
  const { refId, tier } = currentPrice;
  const tierDays = prices
    .filter(price => price.refId === refId && price.tier === tier)
    .map(price => price.day);
  const costDay = Math.max(item.acquiredDay, Math.min(...tierDays));
  return findTierPrice(prices, refId, tier, costDay)!.cents;
}

function isCounted(item: ReferenceItem, day: number) {
  return (
    !item.isDeleted &&
    item.acquiredDay <= day &&
    day < (item.disposedDay ?? Infinity)
  );
}

export function valueDay(
  items: ReferenceItem[],
  prices: ReferencePrice[],
  day: number,
) {
  const sums = {
    total: 0,
    cost: 0,
    marketMove: 0,
    moveBase: 0,
    added: 0,
    removed: 0,
    newlyPriced: 0,
  };
  for (const item of items) {
    const price = findPrice(prices, item, day);
    const previousPrice = findPrice(prices, item, day - 1);
    const value = (price?.cents ?? 0) * item.quantity;
    const previousValue = (previousPrice?.cents ?? 0) * item.quantity;
    const isSameMarket =
      price &&
      previousPrice &&
      price.tier === previousPrice.tier &&
      price.source === previousPrice.source &&
      price.day - previousPrice.day <= 30;

    if (isCounted(item, day) && price) {
      sums.total += value;
      sums.cost += findUnitCost(prices, item, day)! * item.quantity;
    }
    if (isCounted(item, day) && isCounted(item, day - 1)) {
      sums[isSameMarket ? 'marketMove' : 'newlyPriced'] +=
        value - previousValue;
      sums.moveBase += isSameMarket ? previousValue : 0;
    } else if (isCounted(item, day)) {
      sums.added += value;
    } else if (isCounted(item, day - 1)) {
      sums.removed += previousValue;
    }
  }
  return sums;
}

export function getRealizedProfit(
  items: ReferenceItem[],
  prices: ReferencePrice[],
) {
  let profit = 0;
  for (const item of items) {
    if (
      !item.isDeleted &&
      item.disposedDay !== null &&
      item.saleCents !== null
    ) {
      const unitCost = findUnitCost(prices, item, item.disposedDay);
      profit +=
        unitCost === null ? 0 : (item.saleCents - unitCost) * item.quantity;
    }
  }
  return profit;
}

/** Returns the 7-day move of each item that was owned for all 7 days and moved, highest first. */
export function listWeekMoves(
  items: ReferenceItem[],
  prices: ReferencePrice[],
  endDay: number,
) {
  return items
    .filter(item => isCounted(item, endDay - 7) && isCounted(item, endDay))
    .map(item => getWeekChange([item], prices, endDay).move)
    .filter(move => move !== 0)
    .sort((left, right) => right - left);
}

export function getWeekChange(
  items: ReferenceItem[],
  prices: ReferencePrice[],
  endDay: number,
) {
  let move = 0;
  let growth = 1;
  for (let day = endDay - 6; day <= endDay; day++) {
    const { marketMove, moveBase } = valueDay(items, prices, day);
    move += marketMove;
    growth *= moveBase > 0 ? 1 + marketMove / moveBase : 1;
  }
  return { move, percent: (growth - 1) * 100 };
}
