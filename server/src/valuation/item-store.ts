import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError, NotFoundError } from '../common/api-error';
import { Database } from '../database/database';
import { isUniqueViolation } from '../database/sql-state';
import { ColumnSet } from './column-set';
import {
  FIELD_COLUMNS,
  FIGURE_COLUMNS,
  HOLDING_COLUMNS,
  LABEL_COLUMNS,
  type OwnerHolding,
} from './item-columns';
import { type ItemFields, VaultItem } from './vault-item.entity';

export type ItemRow = Omit<VaultItem, 'sequence'>;

const ROW_COLUMNS = [...FIELD_COLUMNS, ...FIGURE_COLUMNS, ...LABEL_COLUMNS];

/** Reads and writes rows of vault_items. */
@Injectable()
export class ItemStore {
  constructor(
    private readonly database: Database,
    private readonly dataSource: DataSource,
  ) {}

  /** Returns the SELECT list that gives `ItemFields`. */
  getSelectList(): string {
    return this.createColumnSet(FIELD_COLUMNS).selectList;
  }

  /** Finds a deleted item too. */
  async findItem(ownerId: string, id: string): Promise<ItemFields | undefined> {
    const [item] = await this.database.query<ItemFields>(
      `SELECT ${this.getSelectList()} FROM vault_items WHERE id = $1`,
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

  /** Lists the items that are not deleted, in the order of insertion. */
  listItems(ownerId: string): Promise<ItemFields[]> {
    return this.database.query(
      `SELECT ${this.getSelectList()} FROM vault_items
       WHERE owner_id = $1 AND state <> 'deleted' ORDER BY sequence`,
      [ownerId],
    );
  }

  listHoldings(ownerIds: string[]): Promise<OwnerHolding[]> {
    return this.database.query(
      `SELECT ${this.createColumnSet(HOLDING_COLUMNS).selectList} FROM vault_items
       WHERE owner_id = ANY($1) AND state <> 'deleted'`,
      [ownerIds],
    );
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
    const columns = this.createColumnSet(ROW_COLUMNS);
    try {
      await this.database.query(
        `INSERT INTO vault_items (${columns.nameList}) SELECT * FROM ${columns.inputTable}`,
        columns.toParameters(rows),
      );
    } catch (error) {
      if (isUniqueViolation(error)) {
        throw new ApiError(409, 'item_exists', 'An item id is already in use.');
      }
      throw error;
    }
  }

  updateRows(rows: readonly ItemRow[]): Promise<void> {
    return this.updateColumns(ROW_COLUMNS, rows);
  }

  /** Skips the rows whose values are unchanged. */
  async updateColumns<Name extends keyof ItemRow>(
    names: readonly Name[],
    rows: readonly Pick<ItemRow, Name | 'id'>[],
  ): Promise<void> {
    if (rows.length === 0) {
      return;
    }
    const columns = this.createColumnSet([
      ...new Set<Name | 'id'>(['id', ...names]),
    ]);
    const storedValues = columns.formatList(name => `vault_items.${name}`);
    const inputValues = columns.formatList(name => `input.${name}`);
    await this.database.query(
      `UPDATE vault_items SET (${columns.nameList}) = (${inputValues}) FROM ${columns.inputTable}
       WHERE vault_items.id = input.id AND (${storedValues}) IS DISTINCT FROM (${inputValues})`,
      columns.toParameters(rows),
    );
  }

  async deleteRows(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.database.manager.delete(VaultItem, ids);
    }
  }

  private createColumnSet<Name extends keyof ItemRow>(
    names: readonly Name[],
  ): ColumnSet<Pick<ItemRow, Name>> {
    return new ColumnSet<Pick<ItemRow, Name>>(
      this.dataSource,
      VaultItem,
      names,
    );
  }
}
