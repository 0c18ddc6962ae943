import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { CatalogService } from '../catalog/catalog.service';
import { resolveFinish } from '../catalog/resolve-finish';
import { NotFoundError } from '../common/api-error';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { findTierActivity } from '../prices/market-activity';
import { MarketActivityService } from '../prices/market-activity.service';
import { PriceService } from '../prices/price.service';
import { CARD_TIERS, type Tier } from '../prices/tier';
import { RevisionService } from '../revisions/revision.service';
import type { CardPricesDto, TierPrice } from './card-prices.dto';
import { TIER_FALLBACKS, toTierPrice } from './tier-price';

@Injectable()
export class CardPricesService {
  constructor(
    private readonly revisions: RevisionService,
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
    private readonly activities: MarketActivityService,
  ) {}

  getCardPrices(
    refId: string,
    requestedFinish?: string,
  ): Promise<CardPricesDto> {
    return this.revisions.readConsistently(async revisions => {
      const marketDay = revisions.newestMarketDay;
      const entry = await this.catalog.findEntry(refId, revisions);
      if (!entry) {
        throw new NotFoundError('Card or product', refId);
      }
      const finish = resolveFinish(entry, requestedFinish);
      const [printings, tiers] = await Promise.all([
        this.catalog.listPrintings(refId),
        marketDay === null ? [] : this.listTierPrices(entry, finish, marketDay),
      ]);
      return {
        entry,
        finish,
        printings: printings.map(printing => ({
          refId: printing.refId,
          language: printing.language,
        })),
        marketDate: marketDay === null ? null : toCalendarDate(marketDay),
        tiers,
        fallbacks: TIER_FALLBACKS,
      };
    });
  }

  private async listTierPrices(
    { refId, refType }: CatalogEntry,
    finish: string | null,
    marketDay: EpochDay,
  ): Promise<TierPrice[]> {
    const tiers: readonly Tier[] =
      refType === 'sealed' ? ['sealed'] : CARD_TIERS;
    const [tierSeries, records] = await Promise.all([
      this.prices.loadSeries(
        tiers.map(tier => ({ refId, finish, tiers: [tier] })),
      ),
      this.activities.findRecords(refId, finish, marketDay),
    ]);
    const rawCents = tierSeries[tiers.indexOf('raw_NM')]?.cents.at(-1);
    return tiers.flatMap((tier, index) => {
      const series = tierSeries[index];
      return series && records
        ? [
            toTierPrice(
              series,
              findTierActivity(records, tier),
              rawCents,
              marketDay,
            ),
          ]
        : [];
    });
  }
}
