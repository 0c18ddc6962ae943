import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { copyRows, type CopyValue } from '../database/copy';
import { Database } from '../database/database';
import type { DayRange } from '../prices/series-encoding';
import { ColumnSet, toColumnArrays } from './column-set';
import type { ValueHistory } from './value-history';
import { type DailyValue, ValueSnapshot } from './value-snapshot.entity';

const AMOUNT_COLUMNS = [
  'totalCents',
  'costCents',
  'marketMoveCents',
  'moveBaseCents',
  'addedCents',
  'removedCents',
  'newlyPricedCents',
  'unitCount',
  'addedUnitCount',
  'removedUnitCount',
] as const;
const ROW_COLUMNS = ['ownerId', 'date', ...AMOUNT_COLUMNS] as const;

export interface SnapshotUpdate {
  ownerId: string;
  /** The stored days that are still valid. All other days are deleted. */
  validRange: DayRange;
  /** The days after `validRange`. */
  history: ValueHistory;
}

function toSnapshots(ownerId: string, history: ValueHistory): ValueSnapshot[] {
  return history
    .getDailyValues()
    .filter(value => AMOUNT_COLUMNS.some(name => value[name] !== 0))
    .map(value => ({ ownerId, ...value }));
}

function* listCopyRows(
  updates: readonly SnapshotUpdate[],
): Generator<CopyValue[]> {
  for (const { ownerId, history } of updates) {
    for (const snapshot of toSnapshots(ownerId, history)) {
      yield ROW_COLUMNS.map(name => snapshot[name]);
    }
  }
}

/** Reads and writes rows of value_snapshots. A writer holds the owner's profile lock. */
@Injectable()
export class SnapshotStore {
  constructor(
    private readonly database: Database,
    private readonly dataSource: DataSource,
  ) {}

  listSnapshots(ownerId: string, range: DayRange): Promise<DailyValue[]> {
    return this.database.query(
      `SELECT date, ${this.createColumnSet(AMOUNT_COLUMNS).selectList} FROM value_snapshots
       WHERE owner_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
      [ownerId, toCalendarDate(range.firstDay), toCalendarDate(range.lastDay)],
    );
  }

  async replaceSnapshots(updates: readonly SnapshotUpdate[]): Promise<void> {
    const ownerIds = updates.map(update => update.ownerId);
    const validRanges = updates.map(update => update.validRange);
    // Two statements, so that each is an index range scan that skips the valid days.
    await this.database.query(
      `DELETE FROM value_snapshots USING unnest($1::uuid[], $2::date[]) AS valid (id, first_date)
       WHERE owner_id = valid.id AND date < first_date`,
      [ownerIds, validRanges.map(range => toCalendarDate(range.firstDay))],
    );
    await this.database.query(
      `DELETE FROM value_snapshots USING unnest($1::uuid[], $2::date[]) AS valid (id, last_date)
       WHERE owner_id = valid.id AND date > last_date`,
      [ownerIds, validRanges.map(range => toCalendarDate(range.lastDay))],
    );
    await copyRows(
      this.database,
      'value_snapshots',
      this.createColumnSet(ROW_COLUMNS).columnNames,
      listCopyRows(updates),
    );
  }

  /** Adds each figure of `differences` to the stored figure of the same day. */
  async addDifferences(
    ownerId: string,
    differences: ValueHistory,
  ): Promise<void> {
    const assignments = this.createColumnSet(AMOUNT_COLUMNS).formatList(
      name => `${name} = value_snapshots.${name} + excluded.${name}`,
    );
    const columns = this.createColumnSet(ROW_COLUMNS);
    await this.database.query(
      `INSERT INTO value_snapshots (${columns.nameList}) SELECT * FROM ${columns.inputTable}
       ON CONFLICT (owner_id, date) DO UPDATE SET ${assignments}`,
      toColumnArrays(toSnapshots(ownerId, differences), ROW_COLUMNS),
    );
  }

  /** A day on which the vault was empty has no row. */
  async deleteEmptyDays(ownerId: string): Promise<void> {
    await this.database.query(
      `DELETE FROM value_snapshots
       WHERE owner_id = $1 AND unit_count = 0 AND added_unit_count = 0 AND removed_unit_count = 0`,
      [ownerId],
    );
  }

  /** Repeats the balances of `sourceDay`, with no change, on each later day up to `lastDay`. */
  async carryForward(
    ownerId: string,
    sourceDay: EpochDay,
    lastDay: EpochDay,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO value_snapshots (owner_id, date, total_cents, cost_cents, unit_count,
         move_base_cents, market_move_cents, added_cents, removed_cents, newly_priced_cents,
         added_unit_count, removed_unit_count)
       SELECT owner_id, date + day_offset, total_cents, cost_cents, unit_count,
         total_cents, 0, 0, 0, 0, 0, 0
       FROM value_snapshots, generate_series(1, $3::integer) AS day_offset
       WHERE owner_id = $1 AND date = $2`,
      [ownerId, toCalendarDate(sourceDay), lastDay - sourceDay],
    );
  }

  private createColumnSet(names: readonly (keyof ValueSnapshot)[]): ColumnSet {
    return new ColumnSet(this.dataSource, ValueSnapshot, names);
  }
}
