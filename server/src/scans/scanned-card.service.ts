import { Injectable } from '@nestjs/common';
import { findCatalogEntry, listCardPrintings } from '../catalog/catalog-entry';
import { CatalogService } from '../catalog/catalog.service';
import { NotFoundError } from '../common/api-error';
import { toPriceQuoteDto } from '../prices/price-quote';
import { PriceService } from '../prices/price.service';
import { getFallbackTiers, type Tier } from '../prices/tier';
import type { Recognition } from '../recognition/recognition';
import type { ScanDto, ScannedCardDto, ScannedCardQueryDto } from './scan.dto';

/** Joins recognised cards with their catalog entries and current prices. */
@Injectable()
export class ScannedCardService {
  constructor(
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
  ) {}

  async listCandidates({
    candidates,
    slab,
  }: Recognition): Promise<ScanDto['candidates']> {
    const cardsByRefId = await this.loadCards(
      candidates.map(({ refId }) => refId),
      slab ? `${slab.grader}_${slab.grade}` : 'raw_NM',
    );
    return candidates.flatMap(({ refId, confidence }) => {
      const card = cardsByRefId.get(refId);
      return card ? [{ ...card, confidence }] : [];
    });
  }

  async getCard({
    refId,
    tier,
    finish,
  }: ScannedCardQueryDto): Promise<ScannedCardDto> {
    const card = (await this.loadCards([refId], tier, finish)).get(refId);
    if (!card) {
      throw new NotFoundError('Card', refId);
    }
    if (!card.entry.finishes.includes(card.finish)) {
      throw new NotFoundError('Finish', card.finish);
    }
    return card;
  }

  private async loadCards(
    refIds: string[],
    tier: Tier,
    finish: string | null = null,
  ): Promise<Map<string, ScannedCardDto>> {
    const catalog = await this.catalog.getSubset(refIds);
    const entries = refIds
      .flatMap(refId => findCatalogEntry(catalog, refId) ?? [])
      .filter(entry => entry.refType === 'card');
    const quotes = await this.prices.getQuotes(
      entries.flatMap(({ refId }) => [
        { refId, finish, tiers: getFallbackTiers(tier) },
        { refId, finish, tiers: getFallbackTiers('raw_NM') },
      ]),
    );
    const cardsByRefId = new Map<string, ScannedCardDto>();
    for (const [index, entry] of entries.entries()) {
      const [quote, rawQuote] = quotes.slice(2 * index);
      cardsByRefId.set(entry.refId, {
        refId: entry.refId,
        entry,
        finish: finish ?? entry.finishes[0],
        tier,
        price: quote && toPriceQuoteDto(quote),
        rawPrice:
          rawQuote && quote?.tier !== 'raw_NM'
            ? toPriceQuoteDto(rawQuote)
            : null,
        printings: listCardPrintings(catalog, entry.refId),
      });
    }
    return cardsByRefId;
  }
}
