import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from '../../src/common/collections';
import { listAllRows } from '../support/database-rows';
import type { TestServer } from '../support/test-server';

export const RELEASE_DIRECTORY = path.join(__dirname, 'releases');
const MIGRATION_DIRECTORY = path.join(
  __dirname,
  '../../src/database/migrations',
);

/** Signs the session in each release's database. */
export const FIXTURE_JWT_SECRET = 'release-fixture-secret-for-tests-only';

/** The content of `releases/<version>.json`, which describes the database in `<version>.sql`. */
export interface Release {
  version: string;
  migrationHashes: Record<string, string>;
  rowCounts: Record<string, number>;
  refreshToken: string;
  responsesByPath: Record<string, object>;
}

export function listReleases(): Release[] {
  return readdirSync(RELEASE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName =>
      JSON.parse(readFileSync(path.join(RELEASE_DIRECTORY, fileName), 'utf8')),
    );
}

/** Hashes each migration file by name. Indentation and line endings do not count. */
export function hashMigrations() {
  return Object.fromEntries(
    readdirSync(MIGRATION_DIRECTORY).map(fileName => {
      const source = readFileSync(
        path.join(MIGRATION_DIRECTORY, fileName),
        'utf8',
      );
      return [
        fileName,
        createHash('sha256').update(source.replace(/\s+/g, ' ')).digest('hex'),
      ];
    }),
  );
}

/** Counts the rows of each table that has any. */
export async function countRowsByTable(server: TestServer) {
  const rowsByTable = groupBy(await listAllRows(server), row => row.table);
  return Object.fromEntries(
    [...rowsByTable].map(([table, rows]) => [table, rows.length]),
  );
}
