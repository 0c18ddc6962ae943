import { foldText } from '../../catalog/fold-text';

/** The finishes that a card-level product prices, in order of preference as the default. */
const BASE_FINISHES = ['normal', 'holo', 'reverse'];

const FIRST_EDITION_SUFFIX = '-1st-edition';

/** TCGdex translates variant words. An empty string drops the word from the key. */
const ENGLISH_WORDS = new Map([
  ['normale', 'normal'],
  ['basico', 'normal'],
  ['olografica', 'holo'],
  ['reversa', 'reverse'],
  ['unlimited', ''],
  ['standard', ''],
  ['estandar', ''],
  ['padrao', ''],
]);

interface VariantWords {
  type: string;
  subtype?: string | null;
  foil?: string | null;
  stamp?: string[] | null;
  size?: string | null;
}

/** Returns a key such as `holo`, `reverse-masterball` or `holo-shadowless-1st-edition`. */
export function getFinishKey({
  type,
  subtype,
  foil,
  stamp,
  size,
}: VariantWords): string {
  return [type, subtype, foil, ...(stamp ?? []), size]
    .map(word => (word ? foldText(word).replaceAll(' ', '-') : ''))
    .map(word => ENGLISH_WORDS.get(word) ?? word)
    .filter(Boolean)
    .join('-');
}

export function isBaseFinish(finish: string): boolean {
  return BASE_FINISHES.includes(finish);
}

export function isReverseFinish(finish: string): boolean {
  return finish.startsWith('reverse');
}

export function isFirstEdition(finish: string): boolean {
  return finish.includes(FIRST_EDITION_SUFFIX);
}

/** A card-level product prices the base finishes and, as an estimate, their first editions. */
export function acceptsCardProduct(finish: string): boolean {
  return isBaseFinish(finish.replace(FIRST_EDITION_SUFFIX, ''));
}

/** Returns the distinct `finishes` with the default one first. A card with none is `normal`. */
export function sortDefaultFirst(finishes: readonly string[]): string[] {
  const defaultFinish =
    BASE_FINISHES.find(finish => finishes.includes(finish)) ??
    finishes[0] ??
    'normal';
  return [...new Set([defaultFinish, ...finishes])];
}
