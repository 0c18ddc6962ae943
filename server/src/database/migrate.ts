import { Logger, runMigrations } from 'graphile-worker';
import { connectDataSource } from './data-source';

/** Migrates the job queue's schema and ours. Returns the names of our migrations that ran. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const dataSource = await connectDataSource(databaseUrl);
  try {
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => undefined),
    });
    const migrations = await dataSource.runMigrations({ transaction: 'all' });
    return migrations.map(migration => migration.name);
  } finally {
    await dataSource.destroy();
  }
}
