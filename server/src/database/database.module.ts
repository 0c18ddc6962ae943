import { Global, Module } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { getErrorMessage } from '../common/error-message';
import { SETTINGS, type Settings } from '../config/settings';
import { createDataSource } from './data-source';
import { Database } from './database';

async function connectDataSource(settings: Settings): Promise<DataSource> {
  const dataSource = createDataSource(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
  );
  try {
    await dataSource.initialize();
  } catch (cause) {
    throw new Error(`Cannot open DATABASE_URL: ${getErrorMessage(cause)}`, {
      cause,
    });
  }
  const [{ server_encoding: encoding }] = await dataSource.query(
    'SHOW server_encoding',
  );
  if (encoding !== 'UTF8') {
    await dataSource.destroy();
    throw new Error(
      `The database at DATABASE_URL has encoding ${encoding}; expected UTF8.`,
    );
  }
  return dataSource;
}

@Global()
@Module({
  providers: [
    { provide: DataSource, inject: [SETTINGS], useFactory: connectDataSource },
    Database,
  ],
  exports: [DataSource, Database],
})
export class DatabaseModule {}
