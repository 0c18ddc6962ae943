import { type IndexedCard, isJapaneseCard } from './indexed-card';

/** A western set follows its Japanese original within this many years. */
const MAX_TRANSLATION_DELAY = 1;

/** Two cards that may share artwork have one of these keys in common. */
export function listArtworkKeys(card: IndexedCard): string[] {
  const subjectKey = `subject:${card.dexIds.join() || card.name}:${card.hp}`;
  return card.illustrator
    ? [subjectKey, `illustrator:${card.illustrator}:${card.hp}`]
    : [subjectKey];
}

/** Tells from catalog data alone whether one card may be a reprint or translation of another. */
export function mayShareArtwork(
  first: IndexedCard,
  second: IndexedCard,
): boolean {
  const areIllustratorsKnown = Boolean(first.illustrator && second.illustrator);
  if (
    first.hp !== second.hp ||
    (areIllustratorsKnown && first.illustrator !== second.illustrator)
  ) {
    return false;
  }
  const haveSameDamages = first.damages.join() === second.damages.join();
  if (isJapaneseCard(first) === isJapaneseCard(second)) {
    return first.name === second.name && haveSameDamages;
  }
  const delay = Math.abs((first.year ?? 0) - (second.year ?? 0));
  const areContemporary = delay <= MAX_TRANSLATION_DELAY;
  if (first.dexIds.length === 0 || second.dexIds.length === 0) {
    return haveSameDamages && areContemporary;
  }
  return (
    second.dexIds.includes(first.dexIds[0]) &&
    (areIllustratorsKnown || areContemporary)
  );
}
