import type { TestServer } from './test-server';

export interface DatabaseRow {
  table: string;
  json: string;
}

/** Reads every row of every table in `schema`. */
export async function listAllRows({ database }: TestServer, schema = 'public') {
  const tables = await database.query<{ name: string }>(
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = $1 AND table_type = 'BASE TABLE'`,
    [schema],
  );
  const selects = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS table, to_json(row)::text AS json FROM ${schema}."${name}" AS row`,
  );
  return database.query<DatabaseRow>(selects.join(' UNION ALL '));
}

export function subtractRows(rows: DatabaseRow[], otherRows: DatabaseRow[]) {
  const otherKeys = new Set(otherRows.map(({ table, json }) => table + json));
  return rows.filter(({ table, json }) => !otherKeys.has(table + json));
}

/** Lists the tables that have a foreign key path to `profiles`. */
export async function listUserTables({ database }: TestServer) {
  const tables = await database.query<{ name: string }>(
    `WITH RECURSIVE user_tables (oid) AS (
       SELECT 'profiles'::regclass::oid
       UNION SELECT conrelid FROM pg_constraint JOIN user_tables ON confrelid = user_tables.oid
     )
     SELECT oid::regclass::text AS name FROM user_tables`,
  );
  return tables.map(({ name }) => name);
}
