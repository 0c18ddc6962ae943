import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { getErrorMessage } from '../../server/src/common/error-message';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/foilworth';

/** Returns DATABASE_URL with `suffix` appended to its database name. */
export function getDatabaseUrl(suffix: string = ''): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += suffix;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `sql` in the maintenance database, `postgres`. */
export async function runAdminQuery(
  sql: string,
  parameters: unknown[] = [],
): Promise<unknown[]> {
  const url = new URL(getDatabaseUrl());
  url.pathname = '/postgres';
  const client = new Client(url.href);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${getErrorMessage(error)}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/foilworth`,
    );
  }
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function assertDatabaseServerReachable(): Promise<void> {
  await runAdminQuery('SELECT 1');
}

/** Creates the database unless it exists: empty, or as a copy of `templateUrl`. */
export async function ensureDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const matches = await runAdminQuery(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (matches.length === 0) {
    const templateName = templateUrl
      ? getDatabaseName(templateUrl)
      : 'template0';
    await runAdminQuery(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

/** Creates a database with a unique name and returns its URL. The caller drops it. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const databaseUrl = getDatabaseUrl(`_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
