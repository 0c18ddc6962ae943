import path from 'node:path';
import { TypeOverrides, types } from 'pg';
import { DataSource } from 'typeorm';
import { getErrorMessage } from '../common/error-message';
import { CONNECTION_OPTIONS, ignoreErrorEvents } from './connection-options';
import { SnakeCaseNamingStrategy } from './naming-strategy';

const SOURCE_EXTENSION = path.extname(__filename);

/** Makes raw queries return `date` as `YYYY-MM-DD` and `bigint` (cents, counts) as a number. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.INT8, Number);
  return parsers;
}

export function createDataSource(url: string, poolSize?: number): DataSource {
  return new DataSource({
    type: 'postgres',
    url,
    poolSize,
    // gen_random_uuid() is built into PostgreSQL 13 and later, so no extension is needed.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: [path.join(__dirname, `../**/*.entity${SOURCE_EXTENSION}`)],
    migrations: [path.join(__dirname, `migrations/*${SOURCE_EXTENSION}`)],
    extra: {
      ...CONNECTION_OPTIONS,
      onConnect: ignoreErrorEvents,
      types: createTypeParsers(),
    },
  });
}

export async function connectDataSource(
  url: string,
  poolSize?: number,
): Promise<DataSource> {
  const dataSource = createDataSource(url, poolSize);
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
