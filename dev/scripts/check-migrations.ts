// Fails, and prints the missing SQL, if the entities differ from the migrated schema.
import { exitWithError } from '../../server/src/common/error-message';
import { createDataSource } from '../../server/src/database/data-source';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createTemporaryDatabase, dropDatabase } from '../server/databases';

async function main(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase();
  try {
    await migrateDatabase(databaseUrl);
    const dataSource = await createDataSource(databaseUrl).initialize();
    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
    await dataSource.destroy();
    if (upQueries.length > 0) {
      const statements = upQueries.map(({ query }) => `${query};`).join('\n');
      throw new Error(`The entities need a migration with:\n${statements}`);
    }
    console.log('The migrations match the entities.');
  } finally {
    await dropDatabase(databaseUrl);
  }
}

main().catch(exitWithError);
