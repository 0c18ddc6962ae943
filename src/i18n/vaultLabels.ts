import type { ItemFigures } from '../types/vault';
import type { Formatter } from './Formatter';

export const NO_FIGURE = '–';

function markEstimate(text: string, isEstimated: boolean): string {
  return isEstimated ? `≈\u00a0${text}` : text;
}

/** Returns the value of an owned item, or the proceeds of a sold one. */
export function formatItemValue(
  formatter: Formatter,
  { valueEur, proceedsEur, isEstimated }: ItemFigures,
): string {
  if (valueEur !== null) {
    return markEstimate(formatter.formatEuros(valueEur), isEstimated);
  }
  return proceedsEur === null ? NO_FIGURE : formatter.formatEuros(proceedsEur);
}

/** Returns `+€730.45 · 25.2%`. A cost of €0 has a dash for its percentage. */
export function formatProfit(
  formatter: Formatter,
  {
    profitEur,
    profitPercent,
    isEstimated,
  }: Pick<ItemFigures, 'profitEur' | 'profitPercent' | 'isEstimated'>,
): string {
  if (profitEur === null) {
    return NO_FIGURE;
  }
  const percentText =
    profitPercent === null
      ? NO_FIGURE
      : formatter.formatPercent(Math.abs(profitPercent));
  return markEstimate(
    `${formatter.formatSignedEuros(profitEur)} · ${percentText}`,
    isEstimated,
  );
}
