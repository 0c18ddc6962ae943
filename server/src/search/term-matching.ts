import { distance } from 'fastest-levenshtein';
import { isJapaneseText } from './tokenizer';

/** The share of a field's weight that each kind of match earns. */
export const MATCH_QUALITY = {
  exact: 1,
  prefix: 0.8,
  typo: 0.6,
  prefixWithTypo: 0.5,
  twoTypos: 0.4,
  none: 0,
};

const MIN_LENGTH_FOR_TYPO = 4;
const MIN_LENGTH_FOR_PREFIX_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** Returns a value of MATCH_QUALITY. */
export type TermMatcher = (term: string) => number;

export function isWholeWordMatch(quality: number): boolean {
  return quality === MATCH_QUALITY.exact || quality === MATCH_QUALITY.typo;
}

export function createExactMatcher(token: string): TermMatcher {
  return term => (term === token ? MATCH_QUALITY.exact : MATCH_QUALITY.none);
}

export function createLiteralMatcher(token: string): TermMatcher {
  // Japanese has no spaces, so a word can start anywhere in a term.
  const matchesSubstrings = isJapaneseText(token) && token.length > 1;
  return term => {
    if (term === token) {
      return MATCH_QUALITY.exact;
    }
    const isMatch = matchesSubstrings
      ? term.includes(token)
      : term.startsWith(token);
    return isMatch ? MATCH_QUALITY.prefix : MATCH_QUALITY.none;
  };
}

/** Lists `token` with each pair of adjacent letters swapped, which Levenshtein counts as two edits. */
function listTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) =>
      token.slice(0, index) +
      token[index + 1] +
      token[index] +
      token.slice(index + 2),
  );
}

function isPrefixWithTypo(token: string, term: string): boolean {
  return (
    token.length >= MIN_LENGTH_FOR_PREFIX_TYPO &&
    token[0] === term[0] &&
    [token.length - 1, token.length, token.length + 1].some(
      prefixLength => distance(token, term.slice(0, prefixLength)) === 1,
    )
  );
}

/** One edit turns a short token, or one with digits, into that of another card. */
export function allowsTypos(token: string): boolean {
  return token.length >= MIN_LENGTH_FOR_TYPO && !/\d/.test(token);
}

export function createTypoMatcher(token: string): TermMatcher {
  const matchLiterally = createLiteralMatcher(token);
  const maxEditCount = token.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  const lastLetter = token.slice(-1);
  const transpositions = new Set(listTranspositions(token));
  return term => {
    const literalQuality = matchLiterally(term);
    if (literalQuality !== MATCH_QUALITY.none) {
      return literalQuality;
    }
    // Skips most of the vocabulary: typos are rarely at both ends of a word.
    if (term[0] !== token[0] && !term.endsWith(lastLetter)) {
      return MATCH_QUALITY.none;
    }
    const editCount =
      Math.abs(term.length - token.length) <= maxEditCount
        ? distance(token, term)
        : Infinity;
    if (editCount === 1 || transpositions.has(term)) {
      return MATCH_QUALITY.typo;
    }
    if (isPrefixWithTypo(token, term)) {
      return MATCH_QUALITY.prefixWithTypo;
    }
    return editCount <= maxEditCount
      ? MATCH_QUALITY.twoTypos
      : MATCH_QUALITY.none;
  };
}
