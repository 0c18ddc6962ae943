import type { CardLanguage } from '../catalog/catalog-entry.dto';
import {
  type CatalogSnapshot,
  getSetKey,
  type SnapshotCard,
} from '../catalog/catalog-snapshot';
import type { SearchSet } from './search.dto';

function toSearchSet(key: string, card: SnapshotCard): SearchSet {
  return {
    key,
    name: card.set?.name ?? card.setName,
    code: card.set?.abbreviation ?? card.setId,
    isJapanese: card.language === 'ja',
    releaseDate: card.set?.releaseDate ?? null,
  };
}

/** Lists the sets that have cards: western before Japanese, and the newest first. */
export function listSearchSets(
  snapshot: CatalogSnapshot,
  preferredLanguage: CardLanguage,
): SearchSet[] {
  const setsByKey = new Map<string, SearchSet>();
  for (const printings of snapshot.cardsByMarketKey.values()) {
    const key = getSetKey(printings[0].language, printings[0].setId);
    if (!setsByKey.has(key)) {
      const card =
        printings.find(({ language }) => language === preferredLanguage) ??
        printings.find(({ language }) => language === 'en') ??
        printings[0];
      setsByKey.set(key, toSearchSet(key, card));
    }
  }
  return [...setsByKey.values()].sort(
    (first, second) =>
      Number(first.isJapanese) - Number(second.isJapanese) ||
      (second.releaseDate ?? '').localeCompare(first.releaseDate ?? ''),
  );
}
