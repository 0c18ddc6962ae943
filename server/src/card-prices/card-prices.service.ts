import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { CatalogService } from '../catalog/catalog.service';
import { resolveFinish } from '../catalog/resolve-finish';
import { NotFoundError } from '../common/api-error';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { Database } from '../database/database';
import { MarketActivityService } from '../prices/market-activity.service';
import { PriceService } from '../prices/price.service';
import { CARD_TIERS, type Tier } from '../prices/tier';
import type { CardPricesDto, TierPrice } from './card-prices.dto';
import { TIER_FALLBACKS, toTierPrice } from './tier-price';

@Injectable()
export class CardPricesService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
    private readonly activities: MarketActivityService,
  ) {}

  /** Reads in one transaction, so that a concurrent load cannot mix two market days. */
  getCardPrices(
    refId: string,
    requestedFinish?: string,
  ): Promise<CardPricesDto> {
    return this.database.runInTransaction(async () => {
      const entry = await this.catalog.findEntry(refId);
      if (!entry) {
        throw new NotFoundError('Card or product', refId);
      }
      const finish = resolveFinish(entry, requestedFinish);
      const printings = await this.catalog.listPrintings(refId);
      const { newestMarketDay: marketDay } = await this.prices.getState();
      return {
        entry,
        finish,
        printings: printings.map(printing => ({
          refId: printing.refId,
          language: printing.language,
        })),
        marketDate: marketDay === null ? null : toCalendarDate(marketDay),
        tiers:
          marketDay === null
            ? []
            : await this.listTierPrices(entry, finish, marketDay),
        fallbacks: TIER_FALLBACKS,
      };
    }, 'REPEATABLE READ');
  }

  private async listTierPrices(
    { refId, refType }: CatalogEntry,
    finish: string | null,
    marketDay: EpochDay,
  ): Promise<TierPrice[]> {
    const tiers: readonly Tier[] =
      refType === 'sealed' ? ['sealed'] : CARD_TIERS;
    const tierSeries = await this.prices.loadSeries(
      tiers.map(tier => ({ refId, finish, tiers: [tier] })),
    );
    const activityByTier = await this.activities.getActivity(refId, finish);
    const rawCents = tierSeries[tiers.indexOf('raw_NM')]?.cents.at(-1);
    return tiers.flatMap((tier, index) => {
      const series = tierSeries[index];
      return series
        ? [toTierPrice(series, activityByTier.get(tier), rawCents, marketDay)]
        : [];
    });
  }
}
