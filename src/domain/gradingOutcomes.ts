import type { PriceQuote } from '../types/prices';
import { toAmountEur, toCents } from './money';

export interface GradingOutcome {
  price: PriceQuote;
  /** The graded price less the raw price and the fee. Negative for a loss. */
  gainEur: string;
}

export function listGradingOutcomes(
  gradedPrices: readonly PriceQuote[],
  rawEur: string,
  feeEur: string,
): GradingOutcome[] {
  const costCents = toCents(rawEur) + toCents(feeEur);
  return gradedPrices.map(price => ({
    price,
    gainEur: toAmountEur(toCents(price.valueEur) - costCents),
  }));
}

/** `outcomes` are those of one grader, from its highest grade to its lowest. */
export function findLowestProfitableTier(
  outcomes: readonly GradingOutcome[],
): string | undefined {
  return outcomes.filter(({ gainEur }) => Number(gainEur) > 0).pop()?.price
    .tier;
}
