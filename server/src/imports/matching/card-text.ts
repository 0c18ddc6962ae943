import { foldText } from '../../catalog/fold-text';

/** Bracketed text: attacks, a finish, a language or an artwork note, but not the letter of `Unown [A]`. */
export const QUALIFIER = /\([^()]*\)|\[[^[\]]{2,}\]/g;

// Marks that one source prints as a symbol, another spells out and a third leaves off.
const OPTIONAL_WORDS =
  /^(basic|full art) | (δ|delta species|prism star|gold star|star|holo)$/g;

/** Returns a card's name as space-separated words, without the parts that sources disagree on. */
export function toCardNameKey(name: string): string {
  return foldText(name.replace(QUALIFIER, ' '))
    .replace(OPTIONAL_WORDS, '')
    .replace(/^m /, 'mega ');
}

/** Removes case, spacing and padding zeros: `TG 05` gives `tg5`, and `4.0` gives `4`. */
export function toNumberKey(number: string): string {
  return number
    .toLowerCase()
    .replace(/^(#|no\.)|\s|[.,]0+$/g, '')
    .replace(/(?<!\d)0+(?=\d)/g, '');
}
