import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PlansModule } from '../plans/plans.module';
import { PricesModule } from '../prices/prices.module';
import { ItemChangeService } from './item-change.service';
import { ItemRemovalService } from './item-removal.service';
import { ItemStore } from './item-store';
import { ItemValuer } from './item-valuer';
import { ItemWriteService } from './item-write.service';
import { SeriesCache } from './series-cache';
import { SnapshotJobService } from './snapshot-job.service';
import { SnapshotStore } from './snapshot-store';
import { SnapshotUpdater } from './snapshot-updater';
import { ValuationService } from './valuation.service';
import { VaultCacheService } from './vault-cache.service';

const EXPORTED_PROVIDERS = [
  ItemRemovalService,
  ItemStore,
  ItemValuer,
  ItemWriteService,
  SnapshotJobService,
  SnapshotStore,
  ValuationService,
  VaultCacheService,
];

@Module({
  imports: [PlansModule, CatalogModule, PricesModule],
  providers: [
    ...EXPORTED_PROVIDERS,
    ItemChangeService,
    SeriesCache,
    SnapshotUpdater,
  ],
  exports: EXPORTED_PROVIDERS,
})
export class ValuationModule {}
