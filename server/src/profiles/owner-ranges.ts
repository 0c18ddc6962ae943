import type { Database } from '../database/database';

/** A batch of users for one job. Both ends are included. */
export interface OwnerRange {
  firstOwnerId: string;
  lastOwnerId: string;
}

/** A batch holds its owners' profile locks, so its size bounds how long a user's write can wait. */
export interface BatchSize {
  rowCount: number;
  ownerCount: number;
}

/** Splits the owners of the rows in `tableName` into ranges of about `batchSize`. */
export function listOwnerRanges(
  database: Database,
  tableName: string,
  batchSize: BatchSize,
): Promise<OwnerRange[]> {
  return database.query(
    `SELECT min(owner_id) AS "firstOwnerId", max(owner_id) AS "lastOwnerId"
     FROM (
       SELECT owner_id::text COLLATE "C",
         div(sum(greatest(count(*), $1)) OVER (ORDER BY owner_id), $2) AS batch_index
       FROM ${tableName} GROUP BY ${tableName}.owner_id
     ) AS owners
     GROUP BY batch_index`,
    [batchSize.rowCount / batchSize.ownerCount, batchSize.rowCount],
  );
}
