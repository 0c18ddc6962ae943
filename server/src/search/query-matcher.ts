import { LRUCache } from 'lru-cache';
import type { SearchIndex } from './search-index';
import {
  allowsTypos,
  createExactMatcher,
  createLiteralMatcher,
  createTypoMatcher,
} from './term-matching';
import { createTokenMatches, type TokenMatches } from './token-matches';
import { tokenizeQuery } from './tokenizer';

const MIN_BROAD_LIST_COUNT = 1000;
// About 20 MB.
const MAX_BROAD_TOKEN_COUNT = 50;

/** Matches the tokens of queries against one index. */
export class QueryMatcher {
  /** A first letter, "ex" and "V" recur in many queries and match thousands of texts. */
  private readonly matchesByBroadToken = new LRUCache<string, TokenMatches>({
    max: MAX_BROAD_TOKEN_COUNT,
  });

  constructor(private readonly index: SearchIndex) {}

  /** Tokenizes `query`. "mew25" becomes "mew" and "25", but the set id "swsh12" stays whole. */
  parseQuery(query: string): string[] {
    return tokenizeQuery(query).flatMap(token => {
      const parts = /^([a-z]{2,})(\d+)$/.exec(token)?.slice(1);
      return parts && this.matchPrefix(token).lists.size === 0
        ? parts
        : [token];
    });
  }

  findLiteralMatches(tokens: string[]): TokenMatches[] {
    return tokens.map((token, tokenIndex) => {
      // The 4 of "4/102" is complete, and no prefix of 42.
      const isCompleteNumber =
        /\d$/.test(token) && tokenIndex < tokens.length - 1;
      return isCompleteNumber ? this.matchWord(token) : this.matchPrefix(token);
    });
  }

  findTypoMatches(
    tokens: string[],
    literalMatches: TokenMatches[],
  ): TokenMatches[] {
    return tokens.map((token, tokenIndex) => {
      if (!allowsTypos(token)) {
        return literalMatches[tokenIndex];
      }
      const matchTerm = createTypoMatcher(token);
      // Only an unknown word is worth the full scan that finds a wrong first letter.
      const lists =
        literalMatches[tokenIndex].lists.size === 0
          ? this.index.findMatchesInAllTerms(matchTerm)
          : this.index.findMatchesWithInitial(token, matchTerm);
      return createTokenMatches(this.index, lists);
    });
  }

  private matchWord(token: string): TokenMatches {
    const lists = this.index.findMatches(token, createExactMatcher(token));
    return createTokenMatches(this.index, lists);
  }

  private matchPrefix(token: string): TokenMatches {
    const cachedMatches = this.matchesByBroadToken.get(token);
    if (cachedMatches) {
      return cachedMatches;
    }
    const lists = this.index.findMatches(token, createLiteralMatcher(token));
    const matches = createTokenMatches(this.index, lists);
    if (lists.size >= MIN_BROAD_LIST_COUNT) {
      this.matchesByBroadToken.set(token, matches);
    }
    return matches;
  }
}
