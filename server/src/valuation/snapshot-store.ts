import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { Database } from '../database/database';
import type { DayRange } from '../prices/series-encoding';
import { ColumnSet } from './column-set';
import type { DailyValue } from './value-history';
import { ValueSnapshot } from './value-snapshot.entity';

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

export interface SnapshotUpdate {
  ownerId: string;
  /** The stored days that are still valid. All other days are deleted. */
  validRange: DayRange;
  dailyValues: DailyValue[];
}

function toSnapshots(
  ownerId: string,
  dailyValues: DailyValue[],
): ValueSnapshot[] {
  return dailyValues
    .filter(value => AMOUNT_COLUMNS.some(name => value[name] !== 0))
    .map(value => ({ ownerId, ...value }));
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

  async replaceSnapshots(updates: SnapshotUpdate[]): Promise<void> {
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
    await this.insertSnapshots(
      updates.flatMap(update =>
        toSnapshots(update.ownerId, update.dailyValues),
      ),
    );
  }

  /** Adds each figure of `differences` to the stored figure of the same day. */
  async addDifferences(
    ownerId: string,
    differences: DailyValue[],
  ): Promise<void> {
    const assignments = this.createColumnSet(AMOUNT_COLUMNS).formatList(
      name => `${name} = value_snapshots.${name} + excluded.${name}`,
    );
    await this.insertSnapshots(
      toSnapshots(ownerId, differences),
      `ON CONFLICT (owner_id, date) DO UPDATE SET ${assignments}`,
    );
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

  private async insertSnapshots(
    snapshots: ValueSnapshot[],
    conflictClause = '',
  ): Promise<void> {
    const columns = this.createColumnSet([
      'ownerId',
      'date',
      ...AMOUNT_COLUMNS,
    ]);
    await this.database.query(
      `INSERT INTO value_snapshots (${columns.nameList})
       SELECT * FROM ${columns.inputTable} ${conflictClause}`,
      columns.toParameters(snapshots),
    );
  }

  private createColumnSet(
    names: readonly (keyof ValueSnapshot)[],
  ): ColumnSet<ValueSnapshot> {
    return new ColumnSet(this.dataSource, ValueSnapshot, names);
  }
}
