import type { Cents } from '../common/money';
import type { SearchDocument } from './search-index';

export interface MarketValues {
  priceRevision: number;
  centsByMarketKey: Map<string, Cents>;
}

/** Cards before sealed products, and the most valuable first. */
export class ValueOrder {
  readonly priceRevision: number;
  readonly documentIndexes: readonly number[];
  /** The inverse of `documentIndexes`. */
  private readonly ranks: Uint32Array;

  constructor(
    documents: readonly SearchDocument[],
    { priceRevision, centsByMarketKey }: MarketValues,
  ) {
    const sealedFlags = documents.map(({ productType }) =>
      productType ? 1 : 0,
    );
    const values = documents.map(
      ({ marketKey }) => centsByMarketKey.get(marketKey) ?? 0,
    );
    this.priceRevision = priceRevision;
    this.documentIndexes = [...documents.keys()].sort(
      (first, second) =>
        sealedFlags[first] - sealedFlags[second] ||
        values[second] - values[first],
    );
    this.ranks = new Uint32Array(documents.length);
    this.documentIndexes.forEach((documentIndex, rank) => {
      this.ranks[documentIndex] = rank;
    });
  }

  sortDocuments(documentIndexes: readonly number[]): number[] {
    const ranks = new Uint32Array(
      documentIndexes.map(index => this.ranks[index]),
    );
    return Array.from(ranks.sort(), rank => this.documentIndexes[rank]);
  }
}
