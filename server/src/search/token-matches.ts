import { FIELD_KINDS } from './search-fields';
import type { ListMatches, SearchIndex } from './search-index';
import { isWholeWordMatch, MATCH_QUALITY } from './term-matching';

/** "MEW 025" is card 25 of the set MEW before it is a Mew with the number 25. */
const SET_CODE_AND_NUMBER_BONUS = 400;

/** What one token of a query matches. */
export interface TokenMatches {
  lists: ListMatches;
  documentIndexes: number[];
  /** By document index. A token counts once, in the field where it scores highest. */
  scores: Uint16Array;
  /** By document index: the kinds of field in which the token is a whole word, not a prefix. */
  fieldKinds: Uint8Array;
}

export function createTokenMatches(
  { documents }: SearchIndex,
  lists: ListMatches,
): TokenMatches {
  const documentIndexes: number[] = [];
  const scores = new Uint16Array(documents.length);
  const fieldKinds = new Uint8Array(documents.length);
  for (const [list, quality] of lists) {
    const score =
      quality === MATCH_QUALITY.exact
        ? list.exactMatchScore
        : Math.round(list.field.weight * quality);
    const fieldKind = isWholeWordMatch(quality) ? list.field.kind : 0;
    for (const documentIndex of list.documentIndexes) {
      if (scores[documentIndex] === 0) {
        documentIndexes.push(documentIndex);
      }
      scores[documentIndex] = Math.max(scores[documentIndex], score);
      fieldKinds[documentIndex] |= fieldKind;
    }
  }
  return { lists, documentIndexes, scores, fieldKinds };
}

export function hasWordIn(
  queryMatches: TokenMatches[],
  documentIndex: number,
  fieldKind: number,
): boolean {
  return queryMatches.some(
    ({ fieldKinds }) => (fieldKinds[documentIndex] & fieldKind) !== 0,
  );
}

export function getDocumentScore(
  queryMatches: TokenMatches[],
  documentIndex: number,
): number {
  const isIdentifiedByCode =
    hasWordIn(queryMatches, documentIndex, FIELD_KINDS.setCode) &&
    hasWordIn(queryMatches, documentIndex, FIELD_KINDS.number) &&
    !hasWordIn(queryMatches, documentIndex, FIELD_KINDS.name);
  return queryMatches.reduce(
    (sum, { scores }) => sum + scores[documentIndex],
    isIdentifiedByCode ? SET_CODE_AND_NUMBER_BONUS : 0,
  );
}
