import type { Cents } from '../common/money';
import { getPercentOf } from '../common/percent';
import type { InsightsDto } from './insights.dto';

const POINTS_PER_WEEKLY_SALE = 10;
const MAX_SCORE = 100;

export interface SalesSubtotal {
  /** Null means unknown, which is not zero. */
  weeklySalesCount: number | null;
  valueCents: Cents;
}

/** Averages by value, over only the items whose sales count is known. */
export function getLiquidity(
  subtotals: readonly SalesSubtotal[],
): InsightsDto['liquidity'] {
  let totalCents = 0;
  let coveredCents = 0;
  let weightedSales = 0;
  let weightedScore = 0;
  for (const { weeklySalesCount, valueCents } of subtotals) {
    totalCents += valueCents;
    if (weeklySalesCount !== null) {
      const points = weeklySalesCount * POINTS_PER_WEEKLY_SALE;
      coveredCents += valueCents;
      weightedSales += valueCents * weeklySalesCount;
      weightedScore += valueCents * Math.min(points, MAX_SCORE);
    }
  }
  const coveragePercent = getPercentOf(coveredCents, totalCents);
  if (coveredCents === 0) {
    return { score: null, salesPerWeek: null, coveragePercent };
  }
  return {
    score: Math.round(weightedScore / coveredCents),
    salesPerWeek: Math.round((weightedSales / coveredCents) * 10) / 10,
    coveragePercent,
  };
}
