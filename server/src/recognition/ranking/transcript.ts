import { matchTerm } from '../ocr/term-matching';
import type { TextLine } from '../ocr/text-line';

/** A term this long is unlikely to match by chance. Shorter ones count in proportion. */
const DISTINCTIVE_TERM_LENGTH = 6;

/** The lines read so far from one part of a photo. */
export class Transcript {
  readonly lines: TextLine[] = [];
  private readonly cache = new Map<
    string,
    { lineCount: number; score: number }
  >();

  addLine(line: TextLine): void {
    this.lines.push(line);
  }

  /** Scores from 0 to 1 the best occurrence of a normalized term in any line. */
  matchTerm(term: string | null): number {
    if (!term) {
      return 0;
    }
    const cached = this.cache.get(term) ?? { lineCount: 0, score: 0 };
    for (; cached.lineCount < this.lines.length; cached.lineCount++) {
      const score = matchTerm(this.lines[cached.lineCount], term);
      cached.score = Math.max(cached.score, score);
    }
    this.cache.set(term, cached);
    return cached.score;
  }

  /** Like `matchTerm`, discounted for a short term. */
  weighTerm(term: string | null): number {
    const length = Math.min(term?.length ?? 0, DISTINCTIVE_TERM_LENGTH);
    return (this.matchTerm(term) * length) / DISTINCTIVE_TERM_LENGTH;
  }
}
