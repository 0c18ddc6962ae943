import type { TFunction } from 'i18next';
import { CONDITIONS, getTier } from '../../domain/grading';
import { formatTier } from '../../i18n/catalogLabels';

/** Returns the full name of a tier: `Near Mint`, `PSA 10` or `Sealed`. */
export function formatTierName(t: TFunction, tier: string): string {
  const condition = CONDITIONS.find(
    name => getTier({ condition: name }) === tier,
  );
  return condition ? t(`catalog.conditions.${condition}`) : formatTier(t, tier);
}
