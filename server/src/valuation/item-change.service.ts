import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { Database } from '../database/database';
import { getItemLabels } from './item-columns';
import { getItemFigures, type PricedItem } from './item-figures';
import { ItemStore } from './item-store';
import { ItemValuer, toValuedItem, type ValuedItem } from './item-valuer';
import { SnapshotStore } from './snapshot-store';
import { getSnapshotRange, type ValuationContext } from './valuation-context';
import { computeDailyValues } from './value-history';
import type { ItemFields } from './vault-item.entity';

export interface ItemChange {
  ownerId: string;
  /** The affected items as stored. One that is not in `updatedItems` is erased. */
  previousItems?: ItemFields[];
  updatedItems?: ItemFields[];
  insertedItems?: ItemFields[];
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
      previousItems = [],
      updatedItems = [],
      insertedItems = [],
    } = change;
    const items = [...insertedItems, ...updatedItems];
    const subtractions = previousItems.map(item => ({
      ...item,
      quantity: -item.quantity,
    }));
    const entries = knownEntries ?? (await this.valuer.loadEntries(items));
    const pricedItems = await this.valuer.loadPrices([
      ...items,
      ...subtractions,
    ]);
    const valuedItems = pricedItems
      .slice(0, items.length)
      .map(pricedItem => toValuedItem(pricedItem, entries, context));
    const rows = valuedItems.map(({ item, entry }, index) => ({
      ...item,
      ...getItemFigures(pricedItems[index], context),
      ...getItemLabels(item, entry),
    }));

    await this.items.insertRows(rows.slice(0, insertedItems.length));
    await this.items.updateRows(rows.slice(insertedItems.length));
    await this.items.deleteRows(
      previousItems
        .map(item => item.id)
        .filter(id => !updatedItems.some(item => item.id === id)),
    );
    await this.addToSnapshots(change.ownerId, pricedItems, context);
    return valuedItems;
  }

  private async addToSnapshots(
    ownerId: string,
    pricedItems: PricedItem[],
    context: ValuationContext,
  ): Promise<void> {
    const differences = computeDailyValues(
      pricedItems.filter(({ item }) => item.state !== 'deleted'),
      getSnapshotRange(context),
    );
    await this.snapshots.addDifferences(ownerId, differences);
    // While an item's date holds the vault ahead of the local day, a write can move its last day.
    await this.database.query(
      'DELETE FROM vault_caches WHERE owner_id = $1 AND last_day > local_day',
      [ownerId],
    );
  }
}
