import { FIELD_KINDS } from './search-fields';
import type { TokenMatches } from './search-index';
import { isWholeWordMatch, MATCH_QUALITY } from './term-matching';

/** "MEW 025" is card 25 of the set MEW before it is a Mew with the number 25. */
const SET_CODE_AND_NUMBER_BONUS = 400;

/** The relevance of every document to one query, by document index. */
export class DocumentScores {
  private readonly scores: Uint16Array;
  private readonly matchedTokenCounts: Uint8Array;
  private readonly matchedFieldKinds: Uint8Array;

  constructor(documentCount: number, queryMatches: TokenMatches[]) {
    this.scores = new Uint16Array(documentCount);
    this.matchedTokenCounts = new Uint8Array(documentCount);
    this.matchedFieldKinds = new Uint8Array(documentCount);
    queryMatches.forEach(tokenMatches => this.addToken(tokenMatches));
  }

  getMatchedTokenCount(documentIndex: number): number {
    return this.matchedTokenCounts[documentIndex];
  }

  /** Tells whether a token matched a whole word, not a prefix, in a field of `fieldKind`. */
  hasWordIn(documentIndex: number, fieldKind: number): boolean {
    return (this.matchedFieldKinds[documentIndex] & fieldKind) !== 0;
  }

  getScore(documentIndex: number): number {
    const isIdentifiedByCode =
      this.hasWordIn(documentIndex, FIELD_KINDS.setCode) &&
      this.hasWordIn(documentIndex, FIELD_KINDS.number) &&
      !this.hasWordIn(documentIndex, FIELD_KINDS.name);
    const bonus = isIdentifiedByCode ? SET_CODE_AND_NUMBER_BONUS : 0;
    return this.scores[documentIndex] + bonus;
  }

  /** A token counts once for a document, in the field where it scores highest. */
  private addToken(tokenMatches: TokenMatches): void {
    const bestScores = new Uint16Array(this.scores.length);
    for (const [list, quality] of tokenMatches) {
      const score =
        quality === MATCH_QUALITY.exact
          ? list.exactMatchScore
          : Math.round(list.field.weight * quality);
      const fieldKind = isWholeWordMatch(quality) ? list.field.kind : 0;
      for (const documentIndex of list.documentIndexes) {
        bestScores[documentIndex] = Math.max(bestScores[documentIndex], score);
        this.matchedFieldKinds[documentIndex] |= fieldKind;
      }
    }
    for (let index = 0; index < bestScores.length; index++) {
      if (bestScores[index] > 0) {
        this.scores[index] += bestScores[index];
        this.matchedTokenCounts[index] += 1;
      }
    }
  }
}
