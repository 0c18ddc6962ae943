import type { TFunction } from 'i18next';
import type { CatalogEntry } from '../types/catalog';

// Finish keys join their parts with "-", and these parts contain one themselves.
const FINISH_PART = /1st-edition|cracked-ice|pre-release|set-logo|[^-]+/g;

/** Returns the short label of a tier: `NM`, `PSA 10` or `Sealed`. */
export function formatTier(t: TFunction, tier: string): string {
  return tier === 'sealed'
    ? t('catalog.sealed')
    : tier.replace('raw_', '').replace('_', ' ');
}

/** Returns the label of a finish key: `reverse-masterball` is `Reverse Master Ball`. */
export function formatFinish(t: TFunction, finish: string): string {
  return (finish.match(FINISH_PART) ?? [])
    .map(part =>
      t(`catalog.finishParts.${part}`, {
        defaultValue: part[0].toUpperCase() + part.slice(1),
      }),
    )
    .join(' ');
}

/** Returns `Base Set 4/102 · EN · Holo`. The finish is named only if the card has several. */
export function formatEntrySubtitle(
  t: TFunction,
  entry: CatalogEntry,
  finish?: string | null,
): string {
  return [
    [entry.setName, entry.printedNumber].filter(Boolean).join(' '),
    entry.productType &&
      (entry.productType !== 'other' || !entry.setName) &&
      t(`catalog.productTypes.${entry.productType}`),
    entry.language?.toUpperCase(),
    finish && entry.finishes.length > 1 && formatFinish(t, finish),
  ]
    .filter(Boolean)
    .join(' · ');
}
