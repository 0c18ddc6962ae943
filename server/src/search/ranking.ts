import { isWesternLanguage, splitRefId } from '../catalog/ref-id';
import { groupBy } from '../common/collections';
import { DocumentScores } from './document-scores';
import { FIELD_KINDS } from './search-fields';
import type { SearchDocument, SearchIndex, TokenMatches } from './search-index';
import type { SearchQueryDto } from './search.dto';
import { createLiteralMatcher, createTypoMatcher } from './term-matching';
import { tokenizeQuery } from './tokenizer';

export type SearchCriteria = Pick<
  SearchQueryDto,
  'q' | 'setKey' | 'language' | 'type'
>;

export interface Ranking {
  /** The best match is first. */
  documentIndexes: number[];
  isPartialMatch: boolean;
  queryMatches: TokenMatches[];
}

function isAvailableIn(document: SearchDocument, language: string): boolean {
  const { languages, productType, setKey } = document;
  if (languages.length === 0) {
    // A product that names no language is sold in all languages of its set.
    const isJapaneseSet = splitRefId(setKey ?? '').prefix === 'ja';
    return isJapaneseSet === (language === 'ja');
  }
  const hasDerivedPrintings = !productType && languages.includes('en');
  return (
    languages.some(candidate => candidate === language) ||
    (hasDerivedPrintings && isWesternLanguage(language))
  );
}

function passesFilters(
  document: SearchDocument,
  { setKey, language, type }: SearchCriteria,
): boolean {
  const refType = document.productType ? 'sealed' : 'card';
  return (
    (!setKey || setKey === document.setKey) &&
    (!type || type === refType || type === document.productType) &&
    (!language || isAvailableIn(document, language))
  );
}

/** Splits "mew25" into "mew" and "25", unless it begins a term such as the set id "swsh12". */
function splitUnknownToken(index: SearchIndex, token: string): string[] {
  const parts = /^([a-z]{2,})(\d+)$/.exec(token)?.slice(1);
  return parts && index.findMatches(createLiteralMatcher(token)).size === 0
    ? parts
    : [token];
}

/** A stable bucket sort: thousands of documents share a few distinct scores. */
function sortByScore(indexes: number[], scores: DocumentScores): number[] {
  const buckets = [...groupBy(indexes, index => scores.getScore(index))]
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .map(([, bucket]) => bucket);
  return ([] as number[]).concat(...buckets);
}

/** Selects the documents that match by name and on the most tokens, at least half of them. */
function selectPartialMatches(
  candidates: readonly number[],
  scores: DocumentScores,
  tokenCount: number,
): number[] {
  const nameMatches = candidates.filter(index =>
    scores.hasMatchIn(index, FIELD_KINDS.name),
  );
  const requiredCount = nameMatches.reduce(
    (count, index) => Math.max(count, scores.getMatchedTokenCount(index)),
    Math.ceil(tokenCount / 2),
  );
  return nameMatches.filter(
    index => scores.getMatchedTokenCount(index) === requiredCount,
  );
}

function rankCandidates(
  index: SearchIndex,
  candidates: readonly number[],
  queryMatches: TokenMatches[],
): Ranking {
  const tokenCount = queryMatches.length;
  const scores = new DocumentScores(index.documents.length, queryMatches);
  const fullMatches = candidates.filter(
    candidate => scores.getMatchedTokenCount(candidate) === tokenCount,
  );
  const isPartialMatch = fullMatches.length === 0;
  const matches = isPartialMatch
    ? selectPartialMatches(candidates, scores, tokenCount)
    : fullMatches;
  return {
    documentIndexes: sortByScore(matches, scores),
    isPartialMatch,
    queryMatches,
  };
}

/**
 * Ranks documents by relevance, and equally relevant ones as in `defaultOrder`. Typos are
 * considered only when nothing matches the query as typed.
 */
export function rankDocuments(
  index: SearchIndex,
  defaultOrder: readonly number[],
  criteria: SearchCriteria,
): Ranking {
  const hasFilters = criteria.setKey || criteria.language || criteria.type;
  const candidates = hasFilters
    ? defaultOrder.filter(documentIndex =>
        passesFilters(index.documents[documentIndex], criteria),
      )
    : defaultOrder;
  const tokens = tokenizeQuery(criteria.q).flatMap(token =>
    splitUnknownToken(index, token),
  );
  if (tokens.length === 0 && criteria.q.trim() !== '') {
    return { documentIndexes: [], isPartialMatch: false, queryMatches: [] };
  }
  const literalRanking = rankCandidates(
    index,
    candidates,
    tokens.map(token => index.findMatches(createLiteralMatcher(token))),
  );
  if (!literalRanking.isPartialMatch) {
    return literalRanking;
  }
  return rankCandidates(
    index,
    candidates,
    tokens.map(token => index.findMatches(createTypoMatcher(token))),
  );
}
