import type { SearchIndex, TokenMatches } from './search-index';
import {
  allowsTypos,
  createExactMatcher,
  createLiteralMatcher,
  createTypoMatcher,
} from './term-matching';
import { tokenizeQuery } from './tokenizer';

/** Tokenizes `query`. "mew25" becomes "mew" and "25", but the set id "swsh12" stays whole. */
export function parseQuery(index: SearchIndex, query: string): string[] {
  return tokenizeQuery(query).flatMap(token => {
    const parts = /^([a-z]{2,})(\d+)$/.exec(token)?.slice(1);
    return parts &&
      index.findMatches(token, createLiteralMatcher(token)).size === 0
      ? parts
      : [token];
  });
}

export function findLiteralMatches(
  index: SearchIndex,
  tokens: string[],
): TokenMatches[] {
  return tokens.map((token, tokenIndex) => {
    // The 4 of "4/102" is complete, and no prefix of 42.
    const isCompleteNumber =
      /\d$/.test(token) && tokenIndex < tokens.length - 1;
    const createMatcher = isCompleteNumber
      ? createExactMatcher
      : createLiteralMatcher;
    return index.findMatches(token, createMatcher(token));
  });
}

export function findTypoMatches(
  index: SearchIndex,
  tokens: string[],
  literalMatches: TokenMatches[],
): TokenMatches[] {
  return tokens.map((token, tokenIndex) => {
    if (!allowsTypos(token)) {
      return literalMatches[tokenIndex];
    }
    const matchTerm = createTypoMatcher(token);
    // Only an unknown word is worth the full scan that finds a wrong first letter.
    return literalMatches[tokenIndex].size === 0
      ? index.findMatchesInAllTerms(matchTerm)
      : index.findMatches(token, matchTerm);
  });
}
