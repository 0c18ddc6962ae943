import { Injectable } from '@nestjs/common';
import { findCatalogEntry, listCardPrintings } from '../catalog/catalog-entry';
import { CatalogService } from '../catalog/catalog.service';
import { resolveFinish } from '../catalog/resolve-finish';
import { NotFoundError } from '../common/api-error';
import { toCalendarDate } from '../common/calendar';
import { findTierActivity } from '../prices/market-activity';
import {
  type MarketOverview,
  MarketOverviewService,
} from '../prices/market-overview.service';
import { type Revisions, RevisionService } from '../revisions/revision.service';
import type { CardPricesDto, TierPrice } from './card-prices.dto';
import { TIER_FALLBACKS, toTierPrice } from './tier-price';

function listTierPrices(overview: MarketOverview): TierPrice[] {
  const rawCents = overview.seriesByTier.get('raw_NM')?.cents.at(-1);
  return Array.from(overview.seriesByTier, ([tier, series]) =>
    toTierPrice(
      series,
      findTierActivity(overview, tier),
      rawCents,
      overview.newestMarketDay,
    ),
  );
}

@Injectable()
export class CardPricesService {
  constructor(
    private readonly revisions: RevisionService,
    private readonly catalog: CatalogService,
    private readonly overviews: MarketOverviewService,
  ) {}

  /** Reads again if a load changes the catalog meanwhile, so the entry and the prices agree. */
  async getCardPrices(
    refId: string,
    requestedFinish: string | undefined,
    knownRevisions: Revisions,
  ): Promise<CardPricesDto> {
    const catalog = await this.catalog.getSubset([refId], knownRevisions);
    const entry = findCatalogEntry(catalog, refId);
    if (!entry) {
      throw new NotFoundError('Card or product', refId);
    }
    const finish = resolveFinish(entry, requestedFinish);
    const overview = await this.overviews.findOverview(refId, finish);
    const revisions =
      overview?.revisions ?? (await this.revisions.getRevisions());
    if (revisions.catalogRevision !== knownRevisions.catalogRevision) {
      return this.getCardPrices(refId, requestedFinish, revisions);
    }
    const marketDay = revisions.newestMarketDay;
    return {
      entry,
      finish,
      printings: listCardPrintings(catalog, refId),
      marketDate: marketDay === null ? null : toCalendarDate(marketDay),
      tiers: overview ? listTierPrices(overview) : [],
      fallbacks: TIER_FALLBACKS,
    };
  }
}
