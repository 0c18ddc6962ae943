import { groupBy } from '../common/collections';
import type { QueryMatcher } from './query-matcher';
import { FIELD_KINDS } from './search-fields';
import { filterDocuments, type SearchFilters } from './search-filters';
import type { SearchIndex } from './search-index';
import { isWholeWordMatch } from './term-matching';
import {
  createTokenMatches,
  getDocumentScore,
  hasWordIn,
  type TokenMatches,
} from './token-matches';
import type { ValueOrder } from './value-order';

export interface IndexState {
  index: SearchIndex;
  matcher: QueryMatcher;
  valueOrder: ValueOrder;
}

interface SearchScope extends IndexState {
  filters: SearchFilters;
}

export interface Ranking {
  /** The best match is first. */
  documentIndexes: readonly number[];
  isPartialMatch: boolean;
  queryMatches: TokenMatches[];
}

/** Filters `documentIndexes`, and sorts them by score and then by value. */
function rankMatches(
  { index, valueOrder, filters }: SearchScope,
  documentIndexes: number[],
  queryMatches: TokenMatches[],
): number[] {
  // A stable bucket sort: thousands of documents share a few distinct scores.
  const bucketsByScore = groupBy(
    valueOrder.sortDocuments(filterDocuments(index, documentIndexes, filters)),
    documentIndex => getDocumentScore(queryMatches, documentIndex),
  );
  const buckets = [...bucketsByScore]
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .map(([, bucket]) => bucket);
  return ([] as number[]).concat(...buckets);
}

function rankFullMatches(
  scope: SearchScope,
  queryMatches: TokenMatches[],
): Ranking {
  const [rarestToken] = queryMatches.toSorted(
    (first, second) =>
      first.documentIndexes.length - second.documentIndexes.length,
  );
  const matches = rarestToken.documentIndexes.filter(candidate =>
    queryMatches.every(({ scores }) => scores[candidate] > 0),
  );
  const documentIndexes = rankMatches(scope, matches, queryMatches);
  return { documentIndexes, isPartialMatch: false, queryMatches };
}

/** Ranks the documents whose name has a whole word of the query, as for "lugia alt art". */
function rankPartialMatches(
  scope: SearchScope,
  allMatches: TokenMatches[],
): Ranking {
  const queryMatches = allMatches.map(({ lists }) =>
    createTokenMatches(
      scope.index,
      new Map([...lists].filter(([, quality]) => isWholeWordMatch(quality))),
    ),
  );
  const candidates = new Set(
    queryMatches.flatMap(token => token.documentIndexes),
  );
  const matches = [...candidates].filter(candidate =>
    hasWordIn(queryMatches, candidate, FIELD_KINDS.name),
  );
  const documentIndexes = rankMatches(scope, matches, queryMatches);
  return { documentIndexes, isPartialMatch: matches.length > 0, queryMatches };
}

/** Tries every word as typed, then every word with typos, then any word of a name. */
export function rankDocuments(scope: SearchScope, query: string): Ranking {
  const { index, matcher, valueOrder, filters } = scope;
  const tokens = matcher.parseQuery(query);
  if (tokens.length === 0) {
    const documentIndexes =
      query.trim() === ''
        ? filterDocuments(index, valueOrder.documentIndexes, filters)
        : [];
    return { documentIndexes, isPartialMatch: false, queryMatches: [] };
  }
  const literalMatches = matcher.findLiteralMatches(tokens);
  const literalRanking = rankFullMatches(scope, literalMatches);
  if (literalRanking.documentIndexes.length > 0) {
    return literalRanking;
  }
  const typoMatches = matcher.findTypoMatches(tokens, literalMatches);
  const typoRanking = rankFullMatches(scope, typoMatches);
  return typoRanking.documentIndexes.length > 0
    ? typoRanking
    : rankPartialMatches(scope, typoMatches);
}
