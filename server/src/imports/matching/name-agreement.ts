import { distance } from 'fastest-levenshtein';
import type { CardIndex, IndexedCard } from './card-index';
import { toCardNameKey } from './card-text';

const MAX_TYPO_SHARE = 0.2;

export function containsWords(text: string, part: string): boolean {
  const words = text.split(' ');
  return part.split(' ').every(word => words.includes(word));
}

/** The catalog has only Japanese names, so a western name is checked through the species. */
function agreesWithJapaneseCard(
  index: CardIndex,
  card: IndexedCard,
  nameKey: string,
): boolean {
  const speciesNames = index.speciesNames.listWesternNames(card.printings[0]);
  if (speciesNames.length > 0) {
    return speciesNames.some(name =>
      containsWords(nameKey, toCardNameKey(name)),
    );
  }
  // With no species to compare, the name must belong to a western card with the same illustrator and HP.
  const [{ hp, illustrator }] = card.printings;
  return index.byName
    .getValues(nameKey)
    .some(
      ({ isJapanese, printings: [namesake] }) =>
        !isJapanese &&
        namesake.hp === hp &&
        illustrator !== null &&
        namesake.illustrator === illustrator,
    );
}

/** Whether `nameKey` can be a name of `card`: equal, shortened, extended or slightly misspelt. */
export function agreesWithName(
  index: CardIndex,
  card: IndexedCard,
  nameKey: string,
): boolean {
  if (!nameKey || card.nameKeys.includes(nameKey)) {
    return true;
  }
  const namesakes = index.byName.getValues(nameKey);
  // "Pikachu" is short for "Pikachu ex" only if the set has no plain Pikachu.
  if (namesakes.some(namesake => namesake.setKey === card.setKey)) {
    return false;
  }
  if (card.isJapanese) {
    return agreesWithJapaneseCard(index, card, nameKey);
  }
  // A real name is neither a typo (Latias for Latios) nor an extension (Dark Charizard for
  // Charizard). The exception is "LV.X", which the catalog leaves off many names.
  if (namesakes.length > 0) {
    return card.nameKeys.some(
      key => containsWords(key, nameKey) || nameKey === `${key} lv x`,
    );
  }
  const maxDistance = nameKey.length * MAX_TYPO_SHARE;
  return card.nameKeys.some(
    key =>
      containsWords(key, nameKey) ||
      containsWords(nameKey, key) ||
      distance(key, nameKey) <= maxDistance,
  );
}
