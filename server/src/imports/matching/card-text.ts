import { foldText } from '../../catalog/fold-text';

/** Bracketed text: attacks, a finish, a language or an artwork note. */
export const QUALIFIER = /\([^()]*\)|\[[^[\]]*\]/g;

// Marks that one source prints as a symbol, another spells out and a third leaves off.
const OPTIONAL_WORDS =
  /^(basic|full art) | (δ|delta species|prism star|gold star|star|holo)$/g;

/** Returns a card's name as space-separated words, without the parts that sources disagree on. */
export function toCardNameKey(name: string): string {
  return foldText(name.replace(QUALIFIER, ' ')).replace(OPTIONAL_WORDS, '');
}

/** Removes case, spacing and leading zeros: `TG 05` gives `tg5`. */
export function toNumberKey(number: string): string {
  return number
    .toLowerCase()
    .replace(/^(#|no\.)|\s/g, '')
    .replace(/(?<!\d)0+(?=\d)/g, '');
}
