import { groupBy } from '../common/collections';
import { DocumentScores } from './document-scores';
import {
  findLiteralMatches,
  findTypoMatches,
  parseQuery,
} from './query-matching';
import { FIELD_KINDS } from './search-fields';
import type { DocumentSelector } from './search-filters';
import type { SearchIndex, TokenMatches } from './search-index';
import { isWholeWordMatch } from './term-matching';

export interface Ranking {
  /** The best match is first. */
  documentIndexes: number[];
  isPartialMatch: boolean;
  queryMatches: TokenMatches[];
}

/** A stable bucket sort: thousands of documents share a few distinct scores. */
function sortByScore(indexes: number[], scores: DocumentScores): number[] {
  const buckets = [...groupBy(indexes, index => scores.getScore(index))]
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .map(([, bucket]) => bucket);
  return ([] as number[]).concat(...buckets);
}

function rankFullMatches(
  index: SearchIndex,
  selectDocuments: DocumentSelector,
  queryMatches: TokenMatches[],
): Ranking {
  const scores = new DocumentScores(index.documents.length, queryMatches);
  const matches = selectDocuments(
    candidate => scores.getMatchedTokenCount(candidate) === queryMatches.length,
  );
  const documentIndexes = sortByScore(matches, scores);
  return { documentIndexes, isPartialMatch: false, queryMatches };
}

/** Ranks the documents whose name has a whole word of the query, as for "lugia alt art". */
function rankPartialMatches(
  index: SearchIndex,
  selectDocuments: DocumentSelector,
  allMatches: TokenMatches[],
): Ranking {
  const queryMatches = allMatches.map(
    matches =>
      new Map([...matches].filter(([, quality]) => isWholeWordMatch(quality))),
  );
  const scores = new DocumentScores(index.documents.length, queryMatches);
  const matches = selectDocuments(candidate =>
    scores.hasWordIn(candidate, FIELD_KINDS.name),
  );
  const documentIndexes = sortByScore(matches, scores);
  return { documentIndexes, isPartialMatch: matches.length > 0, queryMatches };
}

/**
 * Ranks documents by relevance, and keeps the order of `selectDocuments` among equals. It
 * tries every word as typed, then every word with typos, then any word of a name.
 */
export function rankDocuments(
  index: SearchIndex,
  selectDocuments: DocumentSelector,
  query: string,
): Ranking {
  const tokens = parseQuery(index, query);
  if (tokens.length === 0) {
    const documentIndexes =
      query.trim() === '' ? selectDocuments(() => true) : [];
    return { documentIndexes, isPartialMatch: false, queryMatches: [] };
  }
  const literalMatches = findLiteralMatches(index, tokens);
  const literalRanking = rankFullMatches(
    index,
    selectDocuments,
    literalMatches,
  );
  if (literalRanking.documentIndexes.length > 0) {
    return literalRanking;
  }
  const typoMatches = findTypoMatches(index, tokens, literalMatches);
  const typoRanking = rankFullMatches(index, selectDocuments, typoMatches);
  return typoRanking.documentIndexes.length > 0
    ? typoRanking
    : rankPartialMatches(index, selectDocuments, typoMatches);
}
