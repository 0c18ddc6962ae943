import { Logger, runMigrations } from 'graphile-worker';
import { createDataSource } from './data-source';

/** Migrates the job queue's schema and ours. Returns the names of our migrations that ran. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({
    connectionString: databaseUrl,
    logger: new Logger(() => () => undefined),
  });
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    const migrations = await dataSource.runMigrations({ transaction: 'all' });
    return migrations.map(migration => migration.name);
  } finally {
    await dataSource.destroy();
  }
}
