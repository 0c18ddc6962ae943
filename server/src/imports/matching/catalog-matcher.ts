import { LRUCache } from 'lru-cache';
import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import type { CatalogSnapshot } from '../../catalog/catalog-snapshot';
import type { RowFields } from '../table/row-fields';
import { CardIndex, type IndexedCard } from './card-index';
import { type CardQuery, createCardQuery } from './card-query';
import { readFinishRequest } from './finish-request';
import { matchCard } from './match-card';
import { matchFinish } from './match-finish';
import { containsWords } from './name-agreement';
import { SealedIndex, type SealedMatch } from './sealed-index';
import { SetIndex } from './set-index';

export const MAX_CANDIDATE_COUNT = 12;
const SET_CACHE_SIZE = 2000;

export interface Candidate {
  refId: string;
  /** Null for a sealed product. */
  finish: string | null;
}

export interface RowMatch {
  /** A western card has its English refId until the file's language is known. */
  candidates: Candidate[];
  isCertain: boolean;
  /** The row's stated language, or else every language in which the card has the row's name. */
  languages: CardLanguage[];
}

function listCandidates(
  index: CardIndex,
  card: IndexedCard,
  query: CardQuery,
): { candidates: Candidate[]; hasFinish: boolean } {
  const matchedFinish = matchFinish(
    card,
    query.fields,
    readFinishRequest(index, card, query),
  );
  const finishes = matchedFinish
    ? [matchedFinish]
    : card.markets.map(market => market.finish);
  return {
    candidates: finishes.map(finish => ({ refId: card.marketKey, finish })),
    hasFinish: Boolean(matchedFinish),
  };
}

function listLanguages(
  { printings, nameKeys }: IndexedCard,
  { language, nameKey }: CardQuery,
): CardLanguage[] {
  return language
    ? [language]
    : printings
        .filter((_, index) => containsWords(nameKeys[index], nameKey))
        .map(printing => printing.language);
}

function toRowMatch({ refIds, isCertain }: SealedMatch): RowMatch {
  return {
    candidates: refIds
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(refId => ({ refId, finish: null })),
    isCertain,
    languages: [],
  };
}

/** Matches rows against one revision of the catalog. */
export class CatalogMatcher {
  private readonly setKeyCache: LRUCache<string, readonly string[]>;

  private constructor(
    private readonly cards: CardIndex,
    private readonly sealedProducts: SealedIndex,
    sets: SetIndex,
  ) {
    this.setKeyCache = new LRUCache({
      max: SET_CACHE_SIZE,
      memoMethod: text => sets.findSetKeys(text),
    });
  }

  static async fromSnapshot(
    snapshot: CatalogSnapshot,
  ): Promise<CatalogMatcher> {
    return new CatalogMatcher(
      await CardIndex.fromSnapshot(snapshot),
      new SealedIndex([...snapshot.sealedProductsByRefId.values()]),
      new SetIndex(snapshot),
    );
  }

  matchRow(fields: RowFields): RowMatch {
    const query = createCardQuery(fields, text => this.setKeyCache.memo(text));
    const sealedRefId = this.sealedProducts.findById(query);
    if (sealedRefId) {
      return toRowMatch({ refIds: [sealedRefId], isCertain: true });
    }
    const { cards, isCertain } = matchCard(this.cards, query);
    if (cards.length === 0) {
      return toRowMatch(this.sealedProducts.matchName(query));
    }
    const finishMatches = cards
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(card => listCandidates(this.cards, card, query));
    return {
      candidates: finishMatches
        .flatMap(match => match.candidates)
        .slice(0, MAX_CANDIDATE_COUNT),
      isCertain: isCertain && finishMatches[0].hasFinish,
      languages: listLanguages(cards[0], query),
    };
  }
}
