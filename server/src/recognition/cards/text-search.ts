import { countRecords, readRecord } from '../shared-arrays';
import { type CardIndex, listTrigrams, readPostings } from './card-index';
import type { IndexedCard } from './indexed-card';

const MIN_TRIGRAM_COVERAGE = 0.4;
/** A term with fewer trigrams than this often occurs by chance, and counts for less. */
const RELIABLE_TRIGRAM_COUNT = 5;

/** Finds the cards whose printed terms occur in the lines read so far. */
export class TextSearch {
  private readonly scoresByTerm = new Map<number, number>();
  private readonly scoresByCard = new Map<number, number>();

  constructor(private readonly index: CardIndex) {}

  addText(text: string): void {
    const hitCounts = new Map<number, number>();
    for (const trigram of listTrigrams(text)) {
      for (const term of readPostings(this.index.termsByTrigram, trigram)) {
        hitCounts.set(term, (hitCounts.get(term) ?? 0) + 1);
      }
    }
    // A card's translations resemble each other, so only its best term in a line counts.
    const gainsByCard = new Map<number, number>();
    for (const [term, hitCount] of hitCounts) {
      const score = this.scoreTerm(term, hitCount);
      const gain = score - (this.scoresByTerm.get(term) ?? 0);
      if (gain > 0) {
        this.scoresByTerm.set(term, score);
        for (const card of readPostings(this.index.cardsByTerm, term)) {
          gainsByCard.set(card, Math.max(gain, gainsByCard.get(card) ?? 0));
        }
      }
    }
    for (const [card, gain] of gainsByCard) {
      this.scoresByCard.set(card, (this.scoresByCard.get(card) ?? 0) + gain);
    }
  }

  listBestCards(maxCount: number): IndexedCard[] {
    return [...this.scoresByCard]
      .sort(([, first], [, second]) => second - first)
      .slice(0, maxCount)
      .map(([card]) => readRecord<IndexedCard>(this.index, card));
  }

  private scoreTerm(term: number, hitCount: number): number {
    const trigramCount = this.index.termTrigramCounts[term];
    const coverage = hitCount / trigramCount;
    if (coverage < MIN_TRIGRAM_COVERAGE) {
      return 0;
    }
    const cardCount = readPostings(this.index.cardsByTerm, term).length;
    const rarity = Math.log(1 + countRecords(this.index) / cardCount);
    const reliability = Math.min(1, trigramCount / RELIABLE_TRIGRAM_COUNT);
    return coverage ** 2 * rarity * reliability;
  }
}
