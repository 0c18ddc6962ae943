import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from './database';

/** An object or array, other than a Buffer or Date, is written as JSON. */
export type CopyValue = string | number | boolean | object | null;
export type CopyRows = Iterable<CopyValue[]> | AsyncIterable<CopyValue[]>;

const CHUNK_LENGTH = 65_536;
const ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

function encodeValue(value: CopyValue): string {
  if (value === null) {
    return '\\N';
  }
  if (typeof value === 'number' || typeof value === 'boolean') {
    return String(value);
  }
  if (Buffer.isBuffer(value)) {
    return `\\\\x${value.toString('hex')}`;
  }
  if (value instanceof Date) {
    return value.toISOString();
  }
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.replace(/[\\\t\n\r]/g, character => ESCAPES[character]);
}

/** Encodes one line of COPY's text format. */
export function encodeCopyRow(row: CopyValue[]): string {
  return `${row.map(encodeValue).join('\t')}\n`;
}

async function* encodeChunks(rows: CopyRows): AsyncGenerator<string> {
  let chunk = '';
  for await (const row of rows) {
    chunk += encodeCopyRow(row);
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Sends `chunks` of encoded rows to `tableName` in the current transaction. */
export async function copyEncodedRows(
  database: Database,
  tableName: string,
  columnNames: readonly string[],
  chunks: Iterable<string | Buffer> | AsyncIterable<string>,
): Promise<void> {
  const { queryRunner } = database.manager;
  if (!queryRunner || queryRunner.isReleased) {
    throw new Error(`COPY into ${tableName} needs an open transaction.`);
  }
  const client: PoolClient = await queryRunner.connect();
  await pipeline(
    chunks,
    client.query(
      copyFrom(`COPY ${tableName} (${columnNames.join(', ')}) FROM STDIN`),
    ),
  );
}

/** Inserts `rows` with COPY in the current transaction. */
export function copyRows(
  database: Database,
  tableName: string,
  columnNames: readonly string[],
  rows: CopyRows,
): Promise<void> {
  return copyEncodedRows(database, tableName, columnNames, encodeChunks(rows));
}
