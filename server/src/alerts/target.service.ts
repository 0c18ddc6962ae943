import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { CatalogService } from '../catalog/catalog.service';
import type { EpochDay } from '../common/calendar';
import { getCurrentQuote, toPriceQuoteDto } from '../prices/price-quote';
import type { PriceSeries } from '../prices/price-series';
import { PriceService } from '../prices/price.service';
import { InvalidFieldError } from '../valuation/invalid-field-error';
import { resolveIdentity } from '../valuation/item-identity';
import { toPriceTarget } from '../valuation/item-valuer';
import { RevisionService } from '../revisions/revision.service';
import type { PricedTargetDto, TargetInputDto } from './watch.dto';
import type { AlertTarget } from './watch.entity';

export interface TargetDetails<Target> {
  target: Target;
  series: PriceSeries | null;
  newestMarketDay: EpochDay | null;
  dto: PricedTargetDto;
}

/** Validates, names and prices the targets of watches, rules and alerts. */
@Injectable()
export class TargetService {
  constructor(
    private readonly revisions: RevisionService,
    private readonly catalog: CatalogService,
    private readonly prices: PriceService,
  ) {}

  /** Checks `input` against the catalog, and fills in the default finish and tier. */
  async resolveTarget(input: TargetInputDto): Promise<AlertTarget> {
    const {
      refId,
      refType,
      finish,
      tier: defaultTier,
    } = resolveIdentity(input, await this.catalog.findEntry(input.refId));
    const tier = input.tier ?? defaultTier;
    if ((tier === 'sealed') !== (refType === 'sealed')) {
      throw new InvalidFieldError(
        'invalid_request',
        'tier',
        `"${refId}" has no tier "${tier}".`,
      );
    }
    return { refId, finish, tier };
  }

  async attachEntries<Target extends AlertTarget>(
    targets: readonly Target[],
  ): Promise<(Target & { entry: CatalogEntry })[]> {
    const entries = await this.catalog.getEntries(
      targets.map(target => target.refId),
    );
    return targets.flatMap(target => {
      const entry = entries.get(target.refId);
      return entry ? [{ ...target, entry }] : [];
    });
  }

  async loadDetails<Target extends AlertTarget>(
    targets: readonly Target[],
  ): Promise<TargetDetails<Target>[]> {
    const namedTargets = await this.attachEntries(targets);
    const seriesList = await this.prices.loadSeries(
      namedTargets.map(toPriceTarget),
    );
    const { newestMarketDay } = await this.revisions.getRevisions();
    return namedTargets.map((target, index) => {
      const { entry, finish, tier } = target;
      const series = seriesList[index];
      const price =
        series && toPriceQuoteDto(getCurrentQuote(series, newestMarketDay));
      return {
        target,
        series,
        newestMarketDay,
        dto: { entry, finish, tier, price },
      };
    });
  }
}
