import type { EntityMetadata, EntityTarget, ObjectLiteral } from 'typeorm';
import { copyEncodedRows, type CopyValue, encodeChunks } from './copy';
import type { Database } from './database';

/** An asynchronous source yields batches, since a promise for each row is slow. */
type Rows<Row> = Iterable<Row> | AsyncIterable<Row[]>;

/** Copies `rows` to the temporary table `staged_rows`, which has the columns of `entity`. */
export async function stageRows<Row extends ObjectLiteral>(
  database: Database,
  entity: EntityTarget<Row>,
  rows: Rows<Row>,
): Promise<void> {
  const { tableName, columns } =
    database.manager.getRepository(entity).metadata;
  function* listValues(batch: Iterable<Row>): Generator<CopyValue[]> {
    for (const row of batch) {
      yield columns.map(column => row[column.propertyName]);
    }
  }
  async function* encodeRows(): AsyncGenerator<string> {
    for await (const batch of Symbol.asyncIterator in rows ? rows : [rows]) {
      yield* encodeChunks(listValues(batch));
    }
  }
  await database.query('DROP TABLE IF EXISTS pg_temp.staged_rows');
  await database.query(
    `CREATE TEMPORARY TABLE staged_rows (LIKE ${tableName}, row_index serial) ON COMMIT DROP`,
  );
  await copyEncodedRows(
    database,
    'staged_rows',
    columns.map(column => column.databaseName),
    encodeRows(),
  );
  await database.query('ANALYZE staged_rows');
}

/** Selects the columns of `entity` from the staged rows. Of rows with one key, the last holds. */
function createStagedRowsQuery({
  columns,
  primaryColumns,
}: EntityMetadata): string {
  const keyList = primaryColumns.map(column => column.databaseName).join(', ');
  return `SELECT DISTINCT ON (${keyList}) ${columns.map(column => column.databaseName).join(', ')}
    FROM staged_rows ORDER BY ${keyList}, row_index DESC`;
}

/** Faster than {@link upsertStagedRows}, for rows whose keys are all new. */
export async function insertStagedRows(
  database: Database,
  entity: EntityTarget<ObjectLiteral>,
): Promise<void> {
  const { metadata } = database.manager.getRepository(entity);
  const columnNames = metadata.columns.map(column => column.databaseName);
  await database.query(
    `INSERT INTO ${metadata.tableName} (${columnNames.join(', ')}) ${createStagedRowsQuery(metadata)}`,
  );
}

/**
 * Inserts the staged rows into the table of `entity`, and returns the number of rows written.
 * A stored row is replaced if it differs and `replaceCondition`, an SQL expression over `stored`
 * and `excluded`, is true.
 */
export async function upsertStagedRows(
  database: Database,
  entity: EntityTarget<ObjectLiteral>,
  replaceCondition: string = 'true',
): Promise<number> {
  const { metadata } = database.manager.getRepository(entity);
  const { tableName, columns } = metadata;
  const listColumns = (prefix: string): string =>
    columns.map(column => `${prefix}${column.databaseName}`).join(', ');
  const [{ rowCount }] = await database.query<{ rowCount: number }>(
    `WITH written AS (
       INSERT INTO ${tableName} AS stored (${listColumns('')})
       ${createStagedRowsQuery(metadata)}
       ON CONFLICT ON CONSTRAINT ${tableName}_pkey
       DO UPDATE SET (${listColumns('')}) = (${listColumns('excluded.')})
       WHERE (${listColumns('stored.')}) IS DISTINCT FROM (${listColumns('excluded.')})
         AND (${replaceCondition})
       RETURNING 1
     ) SELECT count(*) AS "rowCount" FROM written`,
  );
  return rowCount;
}

/** Inserts or updates `rows` in bulk, and returns the number of rows that changed. */
export async function upsertRows<Row extends ObjectLiteral>(
  database: Database,
  entity: EntityTarget<Row>,
  rows: Rows<Row>,
  replaceCondition?: string,
): Promise<number> {
  await stageRows(database, entity, rows);
  return upsertStagedRows(database, entity, replaceCondition);
}
