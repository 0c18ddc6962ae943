import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { toEpochDay } from '../common/calendar';
import { Database } from '../database/database';
import type { DayRange } from '../prices/series-encoding';
import { getItemLabels } from './item-columns';
import { getItemFigures } from './item-figures';
import { ItemStore } from './item-store';
import { ItemValuer, toValuedItem, type ValuedItem } from './item-valuer';
import { SnapshotStore } from './snapshot-store';
import {
  getSnapshotRange,
  getValuationDay,
  type ValuationContext,
} from './valuation-context';
import { ValueHistory } from './value-history';
import { VaultCache } from './vault-cache.entity';
import type { ItemFields } from './vault-item.entity';

export interface ItemChange {
  ownerId: string;
  /** The affected items as stored. One that is not in `updatedItems` is erased. */
  previousItems?: ItemFields[];
  updatedItems?: ItemFields[];
  insertedItems?: ItemFields[];
}

/** An item does not affect the snapshots before its `acquiredAt`. */
function getAffectedRange(
  items: readonly ItemFields[],
  context: ValuationContext,
): DayRange {
  const { firstDay, lastDay } = getSnapshotRange(context);
  const firstAcquiredDay = items.reduce(
    (day, item) => Math.min(day, toEpochDay(item.acquiredAt)),
    lastDay,
  );
  return { firstDay: Math.max(firstDay, firstAcquiredDay), lastDay };
}

/** Stores a change of items together with its effect on the cached figures and the snapshots. */
@Injectable()
export class ItemChangeService {
  constructor(
    private readonly database: Database,
    private readonly items: ItemStore,
    private readonly valuer: ItemValuer,
    private readonly snapshots: SnapshotStore,
  ) {}

  /** The caller holds the profile lock. Returns the inserted items, then the updated ones. */
  async applyChange(
    change: ItemChange,
    context: ValuationContext,
    knownEntries?: Map<string, CatalogEntry>,
  ): Promise<ValuedItem[]> {
    const {
      ownerId,
      previousItems = [],
      updatedItems = [],
      insertedItems = [],
    } = change;
    const items = [...insertedItems, ...updatedItems];
    const entries =
      knownEntries ?? (await this.valuer.loadEntries(items, context));
    const differences = new ValueHistory(
      getAffectedRange([...previousItems, ...items], context),
    );
    const subtractions = previousItems
      .filter(item => item.state !== 'deleted')
      .map(item => ({ ...item, quantity: -item.quantity }));
    const subtractionSeries = await this.valuer.loadSeries(subtractions);
    subtractions.forEach((item, index) =>
      differences.addItem(item, subtractionSeries[index]),
    );
    const rows = await this.valuer.mapPricedItems(
      items,
      context,
      pricedItem => {
        const { item, entry, value } = toValuedItem(
          pricedItem,
          entries,
          context,
        );
        if (item.state !== 'deleted') {
          differences.addItem(item, pricedItem.series);
        }
        const figures = getItemFigures(pricedItem, context);
        const labels = getItemLabels(item, entry);
        return { item, entry, value, figures, labels };
      },
    );

    await this.items.insertRows(rows.slice(0, insertedItems.length));
    await this.items.updateRows(rows.slice(insertedItems.length));
    await this.items.deleteRows(
      previousItems
        .map(item => item.id)
        .filter(id => !updatedItems.some(item => item.id === id)),
    );
    await this.snapshots.addDifferences(ownerId, differences.getDailyValues());
    // While an item's date holds the vault ahead of the local day, a write can move its last day.
    if (getValuationDay(items, context.day) > context.localDay) {
      await this.database.manager.delete(VaultCache, ownerId);
    }
    return rows;
  }
}
