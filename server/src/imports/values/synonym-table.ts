import { foldText } from '../../catalog/fold-text';

/** Builds a lookup that ignores case, accents and spacing, from comma-separated synonyms by value. */
export function createSynonymLookup<Value extends string>(
  synonymsByValue: Record<Value, string>,
): (text: string) => Value | undefined {
  const toKey = (text: string): string => foldText(text).replaceAll(' ', '');
  const valuesByKey = new Map(
    Object.entries<string>(synonymsByValue).flatMap(([value, synonyms]) =>
      synonyms
        .split(',')
        .map(synonym => [toKey(synonym), value as Value] as const),
    ),
  );
  return text => (text ? valuesByKey.get(toKey(text)) : undefined);
}
