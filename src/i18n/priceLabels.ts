import type { TFunction } from 'i18next';
import type { PriceQuote } from '../types/prices';
import type { Formatter } from './Formatter';

export const NO_FIGURE = '–';

export function markEstimate(text: string, isEstimated: boolean): string {
  return isEstimated ? `≈\u00a0${text}` : text;
}

/** Returns `€5.50`, `≈ €5.50` for an estimate, or a dash for no price. */
export function formatPriceAmount(
  formatter: Formatter,
  price: Pick<PriceQuote, 'valueEur' | 'estimateReason'> | null,
): string {
  return price
    ? markEstimate(
        formatter.formatEuros(price.valueEur),
        price.estimateReason !== null,
      )
    : NO_FIGURE;
}

/** Returns what must be said beside an amount: that it is missing, estimated or old. */
export function formatPriceCaveat(
  t: TFunction,
  formatter: Formatter,
  price: PriceQuote | null,
): string | undefined {
  if (!price) {
    return t('catalog.noPrice');
  }
  const caveats = [
    price.estimateReason && t(`price.estimateReasons.${price.estimateReason}`),
    price.isOld && t('price.old', { date: formatter.formatDate(price.date) }),
  ];
  return caveats.filter(Boolean).join(' · ') || undefined;
}

/** Returns `Cardmarket trend, all languages · 22 Aug`. */
export function formatPriceSource(
  t: TFunction,
  formatter: Formatter,
  price: PriceQuote,
): string {
  const source = t(`price.bases.${price.basis}`, { source: price.source });
  const date = formatter.formatDate(price.date);
  return [
    price.isSharedAcrossLanguages
      ? t('price.allLanguages', { source })
      : source,
    price.isOld ? t('price.old', { date }) : date,
  ].join(' · ');
}
