import type { Database } from './database';

/**
 * Analyzes those of `tableNames` that have doubled in size since their statistics were taken.
 * Autovacuum does not see the rows of an open transaction, so its queries would be planned blind.
 */
export async function refreshStatistics(
  database: Database,
  tableNames: readonly string[],
): Promise<void> {
  const tables = await database.query<{ name: string }>(
    `SELECT relname AS name FROM pg_class WHERE oid = ANY($1::regclass[])
       AND pg_relation_size(oid) > 2 * relpages * current_setting('block_size')::bigint`,
    [tableNames],
  );
  for (const { name } of tables) {
    await database.query(`ANALYZE ${name}`);
  }
}
