import { Injectable } from '@nestjs/common';
import type { CardLanguage } from '../catalog/catalog-entry.dto';
import { CatalogService } from '../catalog/catalog.service';
import { toPriceQuoteDto } from '../prices/price-quote';
import { PriceService } from '../prices/price.service';
import type { Revisions } from '../revisions/revision.service';
import { selectRefIds } from './printing-selection';
import { rankDocuments } from './ranking';
import { SearchIndexService } from './search-index.service';
import type { SearchPageDto, SearchQueryDto, SearchSet } from './search.dto';
import { listSearchSets } from './set-list';

@Injectable()
export class SearchService {
  constructor(
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
    private readonly indexes: SearchIndexService,
  ) {}

  async searchCatalog(
    query: SearchQueryDto,
    preferredLanguage: CardLanguage,
    revisions: Revisions,
  ): Promise<SearchPageDto> {
    const state = await this.indexes.getState(revisions);
    const { documentIndexes, queryMatches, isPartialMatch } = rankDocuments(
      { filters: query, ...state },
      query.q,
    );
    const totalCount = documentIndexes.length;
    const startOffset = Number(query.cursor ?? 0);
    const endOffset = startOffset + query.limit;
    const refIds = selectRefIds(
      state.index,
      documentIndexes.slice(startOffset, endOffset),
      queryMatches,
      { language: query.language, preferredLanguage },
    );
    return {
      items: await this.loadResults(refIds, revisions),
      totalCount,
      isPartialMatch,
      nextCursor: endOffset < totalCount ? String(endOffset) : null,
    };
  }

  async listSets(preferredLanguage: CardLanguage): Promise<SearchSet[]> {
    return listSearchSets(await this.catalog.getSnapshot(), preferredLanguage);
  }

  private async loadResults(
    refIds: string[],
    revisions: Revisions,
  ): Promise<SearchPageDto['items']> {
    const [entries, quotes] = await Promise.all([
      this.catalog.getEntries(refIds, revisions),
      this.prices.getDefaultQuotes(refIds, revisions),
    ]);
    return refIds.flatMap(refId => {
      const entry = entries.get(refId);
      const quote = quotes.get(refId);
      const price = quote ? toPriceQuoteDto(quote) : null;
      return entry ? [{ refId, entry, price }] : [];
    });
  }
}
