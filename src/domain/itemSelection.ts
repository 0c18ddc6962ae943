import type { CatalogSelection } from '../types/routes';
import type { VaultItem } from '../types/vault';

/** Returns the route parameters that open an item's card at the item's own finish and tier. */
export function getItemSelection(item: VaultItem): CatalogSelection {
  return {
    refId: item.refId,
    finish: item.finish ?? undefined,
    tier: item.tier,
  };
}
