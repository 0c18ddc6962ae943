import type { CardLanguage } from '../../catalog/catalog-entry.dto';

/** Keeps the items that pass `predicate`, or all of them if none does. */
export function filterOrKeepAll<Item>(
  items: readonly Item[],
  predicate: (item: Item) => unknown,
): readonly Item[] {
  const passingItems = items.filter(predicate);
  return passingItems.length > 0 ? passingItems : items;
}

/** A western language only prefers western items, since some apps label Japanese sets English. */
export function filterByRegion<Item>(
  items: readonly Item[],
  language: CardLanguage | undefined,
  isJapanese: (item: Item) => boolean,
): readonly Item[] {
  return language === 'ja'
    ? items.filter(isJapanese)
    : filterOrKeepAll(items, item => !isJapanese(item));
}
