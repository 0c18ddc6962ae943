import path from 'node:path';
import { TypeOverrides, types } from 'pg';
import { DataSource } from 'typeorm';
import { SnakeCaseNamingStrategy } from './naming-strategy';

const SOURCE_EXTENSION = path.extname(__filename);
const CONNECT_TIMEOUT_MS = 30_000;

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
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'foilworth',
    // gen_random_uuid() is built into PostgreSQL 13 and later, so no extension is needed.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: [path.join(__dirname, `../**/*.entity${SOURCE_EXTENSION}`)],
    migrations: [path.join(__dirname, `migrations/*${SOURCE_EXTENSION}`)],
    extra: { types: createTypeParsers() },
  });
}
