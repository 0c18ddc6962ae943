import type { TFunction } from 'i18next';
import type { ItemFigures, VaultItem } from '../types/vault';
import type { Formatter } from './Formatter';
import { formatPriceCaveat, markEstimate, NO_FIGURE } from './priceLabels';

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
  separator = ' · ',
): string {
  if (profitEur === null) {
    return NO_FIGURE;
  }
  const percentText =
    profitPercent === null
      ? NO_FIGURE
      : formatter.formatPercent(Math.abs(profitPercent));
  return markEstimate(
    `${formatter.formatSignedEuros(profitEur)}${separator}${percentText}`,
    isEstimated,
  );
}

export function getProfitLabel(t: TFunction, profitEur: string | null): string {
  return t(Number(profitEur) < 0 ? 'vault.loss' : 'vault.profit');
}

/** Says when an item was sold or opened, or else that its price is missing, estimated or old. */
export function formatItemStatus(
  t: TFunction,
  formatter: Formatter,
  { state, disposedAt, price }: VaultItem,
): string | undefined {
  if (!disposedAt) {
    return formatPriceCaveat(t, formatter, price);
  }
  return t(state === 'sold' ? 'vault.soldOn' : 'vault.openedOn', {
    date: formatter.formatDate(disposedAt),
  });
}
