import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError, NotFoundError } from '../common/api-error';
import { Database } from '../database/database';
import { isUniqueViolation } from '../database/sql-state';
import { ColumnSet, toColumnArrays } from './column-set';
import {
  FIELD_COLUMNS,
  FIGURE_COLUMNS,
  HOLDING_COLUMNS,
  type ItemFigures,
  type ItemLabels,
  LABEL_COLUMNS,
  type MarketHolding,
  SOURCE_COLUMNS,
  type SourceFields,
} from './item-columns';
import { type ItemFields, VaultItem } from './vault-item.entity';

export interface ItemRow {
  item: ItemFields;
  figures: ItemFigures;
  labels: ItemLabels;
}

interface CachedColumns {
  id: string;
  figures: ItemFigures;
  /** Set in all rows of an update, or in none to keep the stored labels. */
  labels: ItemLabels | undefined;
}

type HoldingArrays = { ownerId: string } & {
  [Name in keyof MarketHolding]: MarketHolding[Name][];
};

const ROW_COLUMNS = [...FIELD_COLUMNS, ...FIGURE_COLUMNS, ...LABEL_COLUMNS];

function toRowArrays(rows: readonly ItemRow[]): unknown[] {
  const items = rows.map(row => row.item);
  const figures = rows.map(row => row.figures);
  const labels = rows.map(row => row.labels);
  return [
    ...toColumnArrays(items, FIELD_COLUMNS),
    ...toColumnArrays(figures, FIGURE_COLUMNS),
    ...toColumnArrays(labels, LABEL_COLUMNS),
  ];
}

function toHoldings(arrays: HoldingArrays): MarketHolding[] {
  return arrays.refId.map((refId, index) => ({
    refId,
    finish: arrays.finish[index],
    tier: arrays.tier[index],
    quantity: arrays.quantity[index],
    purchasePriceCents: arrays.purchasePriceCents[index],
    acquiredAt: arrays.acquiredAt[index],
    disposedAt: arrays.disposedAt[index],
  }));
}

/** Reads and writes rows of vault_items. */
@Injectable()
export class ItemStore {
  /** The SELECT list that gives `ItemFields`. */
  readonly selectList = this.createColumnSet(FIELD_COLUMNS).selectList;
  private readonly rowColumns = this.createColumnSet(ROW_COLUMNS);

  constructor(
    private readonly database: Database,
    private readonly dataSource: DataSource,
  ) {}

  /** Finds a deleted item too. */
  async findItem(ownerId: string, id: string): Promise<ItemFields | undefined> {
    const [item] = await this.database.query<ItemFields>(
      `SELECT ${this.selectList} FROM vault_items WHERE id = $1`,
      [id],
    );
    return item?.ownerId === ownerId ? item : undefined;
  }

  async getItem(ownerId: string, id: string): Promise<ItemFields> {
    const item = await this.findItem(ownerId, id);
    if (!item || item.state === 'deleted') {
      throw new NotFoundError('Vault item', id);
    }
    return item;
  }

  /** Lists the owned items, in the order of insertion. */
  listOwnedItems(ownerId: string): Promise<ItemFields[]> {
    return this.database.query(
      `SELECT ${this.selectList} FROM vault_items
       WHERE owner_id = $1 AND state = 'owned' ORDER BY sequence`,
      [ownerId],
    );
  }

  /** Lists the items that are not deleted. */
  listSourceFields(ownerId: string): Promise<SourceFields[]> {
    return this.database.query(
      `SELECT ${this.createColumnSet(SOURCE_COLUMNS).selectList} FROM vault_items
       WHERE owner_id = $1 AND state <> 'deleted'`,
      [ownerId],
    );
  }

  /** Returns the items that are not deleted, by owner id. */
  async listHoldings(
    ownerIds: string[],
  ): Promise<Map<string, MarketHolding[]>> {
    // A JSON array for each column parses several times faster than a row for each item.
    const aggregates = this.createColumnSet(HOLDING_COLUMNS).formatList(
      (name, index) => `json_agg(${name}) AS "${HOLDING_COLUMNS[index]}"`,
    );
    const rows = await this.database.query<HoldingArrays>(
      `SELECT owner.id AS "ownerId", items.* FROM unnest($1::uuid[]) AS owner (id), LATERAL (
         SELECT ${aggregates} FROM vault_items
         WHERE owner_id = owner.id AND state <> 'deleted' HAVING count(*) > 0
       ) AS items`,
      [ownerIds],
    );
    return new Map(rows.map(row => [row.ownerId, toHoldings(row)]));
  }

  async countOwnedUnits(ownerId: string): Promise<number> {
    const [{ unitCount }] = await this.database.query<{ unitCount: number }>(
      `SELECT coalesce(sum(quantity), 0) AS "unitCount" FROM vault_items
       WHERE owner_id = $1 AND state = 'owned'`,
      [ownerId],
    );
    return unitCount;
  }

  async insertRows(rows: readonly ItemRow[]): Promise<void> {
    if (rows.length === 0) {
      return;
    }
    const columns = this.rowColumns;
    try {
      await this.database.query(
        `INSERT INTO vault_items (${columns.nameList}) SELECT * FROM ${columns.inputTable}`,
        toRowArrays(rows),
      );
    } catch (error) {
      if (isUniqueViolation(error)) {
        throw new ApiError(409, 'item_exists', 'An item id is already in use.');
      }
      throw error;
    }
  }

  async updateRows(rows: readonly ItemRow[]): Promise<void> {
    if (rows.length > 0) {
      await this.updateColumns(ROW_COLUMNS, toRowArrays(rows));
    }
  }

  updateCachedColumns(rows: readonly CachedColumns[]): Promise<void> {
    const figures = rows.map(row => row.figures);
    const labels = rows.flatMap(row => row.labels ?? []);
    const labelColumns = labels.length > 0 ? LABEL_COLUMNS : [];
    return this.updateColumns(
      ['id', ...FIGURE_COLUMNS, ...labelColumns],
      [
        ...toColumnArrays(rows, ['id']),
        ...toColumnArrays(figures, FIGURE_COLUMNS),
        ...toColumnArrays(labels, labelColumns),
      ],
    );
  }

  async deleteRows(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.database.manager.delete(VaultItem, ids);
    }
  }

  /** Skips the rows whose values are unchanged. `names` includes `id`. */
  private async updateColumns(
    names: readonly (keyof VaultItem)[],
    columnArrays: unknown[],
  ): Promise<void> {
    const columns = this.createColumnSet(names);
    const storedValues = columns.formatList(name => `vault_items.${name}`);
    const inputValues = columns.formatList(name => `input.${name}`);
    await this.database.query(
      `UPDATE vault_items SET (${columns.nameList}) = (${inputValues}) FROM ${columns.inputTable}
       WHERE vault_items.id = input.id AND (${storedValues}) IS DISTINCT FROM (${inputValues})`,
      columnArrays,
    );
  }

  private createColumnSet(names: readonly (keyof VaultItem)[]): ColumnSet {
    return new ColumnSet(this.dataSource, VaultItem, names);
  }
}
