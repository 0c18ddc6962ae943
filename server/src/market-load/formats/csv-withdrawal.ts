import type { EpochDay } from '../../common/calendar';
import type { FileContext } from '../load-context';

export interface MarketChange {
  marketKey: string;
  firstDay: EpochDay;
  rowCount: number;
}

/** The conditions are SQL over a `stored` row of the table and a `staged` row of the file. */
interface MergeTarget {
  tableName: string;
  /** True if both rows have the same primary key. */
  keyCondition: string;
  /** True if both rows belong to the same price series. */
  seriesCondition: string;
}

/** Returns the modification time of the file's last loaded version, if the two share a date. */
async function findPreviousVersion(
  { database, fileId }: FileContext,
  tableName: string,
): Promise<Date | undefined> {
  const [version] = await database.query<{ modifiedAt: Date }>(
    `SELECT (SELECT max(file_modified_at) FROM ${tableName} WHERE file_id = $1) AS "modifiedAt"
     WHERE EXISTS (
       SELECT FROM ${tableName} WHERE file_id = $1 AND date IN (SELECT date FROM staged_rows))`,
    [fileId],
  );
  return version?.modifiedAt;
}

/** Parameters: the file id, the previous version's modification time, and the skipped lines. */
function createDeleteQuery({
  tableName,
  keyCondition,
  seriesCondition,
}: MergeTarget): string {
  const wasInPreviousVersion =
    'stored.file_id = $1 AND stored.file_modified_at = $2';
  const isInFile = `EXISTS (SELECT FROM staged_rows AS staged WHERE ${keyCondition})`;
  const isDateInFile = 'stored.date IN (SELECT date FROM staged_rows)';
  const versionsShareCard = `EXISTS (
    SELECT FROM ${tableName} AS stored
    WHERE ${wasInPreviousVersion} AND market_key IN (SELECT market_key FROM staged_rows))`;
  // A row beyond the file's new end may be missing because the file is truncated.
  const isBeforeFileEnd = `stored.line <= (
    SELECT max(greatest(staged.line, stored.line)) FROM staged_rows AS staged
    LEFT JOIN ${tableName} AS stored ON ${keyCondition} AND ${wasInPreviousVersion})`;
  const isLineInvalid = 'stored.line = ANY($3::integer[])';
  // An export of each card's latest prices or sales drops its oldest rows as it gains new ones.
  const hasLeftRollingWindow = `(
    NOT EXISTS (
      SELECT FROM staged_rows AS staged WHERE ${seriesCondition} AND staged.date < stored.date)
    AND EXISTS (
      SELECT FROM staged_rows AS staged WHERE ${seriesCondition} AND staged.date > stored.date
        AND NOT EXISTS (
          SELECT FROM ${tableName} AS stored WHERE ${keyCondition} AND ${wasInPreviousVersion})))`;
  return `
    DELETE FROM ${tableName} AS stored
    WHERE ${wasInPreviousVersion} AND NOT ${isInFile}
      AND ${isDateInFile} AND ${versionsShareCard} AND ${isBeforeFileEnd}
      AND NOT ${isLineInvalid} AND NOT ${hasLeftRollingWindow}
    RETURNING market_key AS "marketKey", date - DATE 'epoch' AS "firstDay", 1 AS "rowCount"`;
}

/** Deletes the stored rows that an edit removed from the staged file. */
export async function deleteWithdrawnRows(
  context: FileContext,
  target: MergeTarget,
): Promise<MarketChange[]> {
  const { database, fileId, report } = context;
  const previousVersion = await findPreviousVersion(context, target.tableName);
  if (!previousVersion) {
    return [];
  }
  // Without an index, the subqueries would scan the whole file for each missing row.
  await database.query('CREATE INDEX ON staged_rows (market_key)');
  return database.query(createDeleteQuery(target), [
    fileId,
    previousVersion,
    report.skippedLines,
  ]);
}
