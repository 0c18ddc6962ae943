import { Injectable } from '@nestjs/common';
import type { EpochDay } from '../common/calendar';
import { groupBy } from '../common/collections';
import { Database } from '../database/database';
import type { DayRange } from '../prices/series-encoding';
import { type DailyValue, repeatBalances } from './daily-value';
import {
  decodeSnapshot,
  type EncodedSnapshot,
  encodeSnapshot,
  getSnapshotDay,
  getSnapshotSegment,
  hasFigures,
  sumByDay,
} from './snapshot-encoding';
import type { SnapshotSegment } from './snapshot-segment.entity';
import type { ValueHistory } from './value-history';

export interface SnapshotUpdate {
  ownerId: string;
  /** The stored days that are still valid. */
  validRange: DayRange;
  /** The days after `validRange`. */
  history: ValueHistory;
}

interface OwnerSnapshots {
  ownerId: string;
  /** In order of days. */
  snapshots: EncodedSnapshot[];
}

function filterByRange(
  snapshots: EncodedSnapshot[],
  { firstDay, lastDay }: DayRange,
): EncodedSnapshot[] {
  return snapshots.filter(snapshot => {
    const day = getSnapshotDay(snapshot);
    return day >= firstDay && day <= lastDay;
  });
}

/** Reads and writes rows of snapshot_segments. A writer holds the owner's profile lock. */
@Injectable()
export class SnapshotStore {
  constructor(private readonly database: Database) {}

  async listSnapshots(ownerId: string, range: DayRange): Promise<DailyValue[]> {
    const snapshots = await this.readSegments(ownerId, range);
    return filterByRange(snapshots, range).map(decodeSnapshot);
  }

  async replaceSnapshots(updates: readonly SnapshotUpdate[]): Promise<void> {
    // The segment of the first invalid day is returned, because its earlier days stay valid.
    const partialSegments = await this.database.query<SnapshotSegment>(
      `WITH deleted AS (
         DELETE FROM snapshot_segments
         USING unnest($1::uuid[], $2::smallint[], $3::smallint[]) AS owner (id, first_segment, partial_segment)
         WHERE owner_id = ANY($1) AND owner_id = owner.id
           AND (segment < first_segment OR segment >= partial_segment)
         RETURNING owner_id, segment, snapshots, partial_segment)
       SELECT owner_id AS "ownerId", segment, snapshots FROM deleted WHERE segment = partial_segment`,
      [
        updates.map(update => update.ownerId),
        updates.map(update => getSnapshotSegment(update.validRange.firstDay)),
        updates.map(update =>
          getSnapshotSegment(update.validRange.lastDay + 1),
        ),
      ],
    );
    const deletedByOwner = new Map(
      partialSegments.map(row => [row.ownerId, row.snapshots]),
    );
    await this.writeSegments(
      updates.map(({ ownerId, validRange, history }) => ({
        ownerId,
        snapshots: [
          ...filterByRange(deletedByOwner.get(ownerId) ?? [], validRange),
          ...history.getDailyValues().map(encodeSnapshot),
        ],
      })),
    );
  }

  /** Adds `differences`, which are in order of days, to the stored figures of the same days. */
  async addDifferences(
    ownerId: string,
    differences: readonly DailyValue[],
  ): Promise<void> {
    if (differences.length === 0) {
      return;
    }
    const storedSnapshots = await this.readSegments(ownerId, {
      firstDay: differences[0].day,
      lastDay: differences[differences.length - 1].day,
    });
    const snapshots = sumByDay([
      ...storedSnapshots,
      ...differences.map(encodeSnapshot),
    ]);
    await this.writeSegments([{ ownerId, snapshots }]);
  }

  /** Repeats the balances of the last stored day, `sourceDay`, on each later day up to `lastDay`. */
  async carryForward(
    ownerId: string,
    sourceDay: EpochDay,
    lastDay: EpochDay,
  ): Promise<void> {
    const [source] = await this.listSnapshots(ownerId, {
      firstDay: sourceDay,
      lastDay: sourceDay,
    });
    if (source) {
      await this.addDifferences(
        ownerId,
        Array.from({ length: lastDay - sourceDay }, (_, index) =>
          repeatBalances(source, sourceDay + 1 + index),
        ),
      );
    }
  }

  /** Returns every snapshot of the segments that overlap `range`. */
  private async readSegments(
    ownerId: string,
    range: DayRange,
  ): Promise<EncodedSnapshot[]> {
    const rows = await this.database.query<Pick<SnapshotSegment, 'snapshots'>>(
      `SELECT snapshots FROM snapshot_segments
       WHERE owner_id = $1 AND segment BETWEEN $2 AND $3 ORDER BY segment`,
      [
        ownerId,
        getSnapshotSegment(range.firstDay),
        getSnapshotSegment(range.lastDay),
      ],
    );
    return rows.flatMap(row => row.snapshots);
  }

  /** Overwrites each segment in which a vault has a snapshot. */
  private async writeSegments(vaults: OwnerSnapshots[]): Promise<void> {
    const rows = vaults.flatMap(({ ownerId, snapshots }) =>
      Array.from(
        groupBy(snapshots, snapshot =>
          getSnapshotSegment(getSnapshotDay(snapshot)),
        ),
        ([segment, segmentSnapshots]): SnapshotSegment => ({
          ownerId,
          segment,
          snapshots: segmentSnapshots.filter(hasFigures),
        }),
      ),
    );
    await this.database.query(
      `INSERT INTO snapshot_segments (owner_id, segment, snapshots)
       SELECT * FROM unnest($1::uuid[], $2::smallint[], $3::json[])
       ON CONFLICT (owner_id, segment) DO UPDATE SET snapshots = excluded.snapshots`,
      [
        rows.map(row => row.ownerId),
        rows.map(row => row.segment),
        rows.map(row => JSON.stringify(row.snapshots)),
      ],
    );
  }
}
