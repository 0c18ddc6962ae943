import type { EntityTarget, ObjectLiteral } from 'typeorm';
import { copyRows, type CopyValue } from './copy';
import type { Database } from './database';

type Rows<Row> = Iterable<Row> | AsyncIterable<Row>;

/** Copies `rows` to the temporary table `staged_rows`, which has the columns of `entity`. */
export async function stageRows<Row extends ObjectLiteral>(
  database: Database,
  entity: EntityTarget<Row>,
  rows: Rows<Row>,
): Promise<void> {
  const { tableName, columns } =
    database.manager.getRepository(entity).metadata;
  async function* listValues(): AsyncGenerator<CopyValue[]> {
    for await (const row of rows) {
      yield columns.map(column => row[column.propertyName]);
    }
  }
  await database.query('DROP TABLE IF EXISTS pg_temp.staged_rows');
  await database.query(
    `CREATE TEMPORARY TABLE staged_rows (LIKE ${tableName}, row_index serial) ON COMMIT DROP`,
  );
  await copyRows(
    database,
    'staged_rows',
    columns.map(column => column.databaseName),
    listValues(),
  );
  await database.query('ANALYZE staged_rows');
}

/**
 * Inserts the staged rows into the table of `entity`, and returns the number of rows written.
 * Of staged rows with one key, the last holds. A stored row is replaced if it differs and
 * `replaceCondition`, an SQL expression over `stored` and `excluded`, is true.
 */
export async function upsertStagedRows(
  database: Database,
  entity: EntityTarget<ObjectLiteral>,
  replaceCondition: string = 'true',
): Promise<number> {
  const { tableName, columns, primaryColumns } =
    database.manager.getRepository(entity).metadata;
  const keyList = primaryColumns.map(column => column.databaseName).join(', ');
  const listColumns = (prefix: string): string =>
    columns.map(column => `${prefix}${column.databaseName}`).join(', ');
  const [{ rowCount }] = await database.query<{ rowCount: number }>(
    `WITH written AS (
       INSERT INTO ${tableName} AS stored (${listColumns('')})
       SELECT DISTINCT ON (${keyList}) ${listColumns('')} FROM staged_rows
       ORDER BY ${keyList}, row_index DESC
       ON CONFLICT (${keyList}) DO UPDATE SET (${listColumns('')}) = (${listColumns('excluded.')})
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
