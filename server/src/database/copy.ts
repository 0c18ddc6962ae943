import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from './database';

/** An object or array, other than a Buffer or Date, is written as JSON. */
export type CopyValue = string | number | boolean | object | null;

const CHUNK_LENGTH = 65_536;
const ESCAPED_CHARACTER = /[\\\t\n\r]/g;
const ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

/** All the rows of a file share one timestamp, and formatting it costs more than the rest of a row. */
const timestampTexts = new WeakMap<Date, string>();

function encodeTimestamp(time: Date): string {
  let text = timestampTexts.get(time);
  if (text === undefined) {
    text = time.toISOString();
    timestampTexts.set(time, text);
  }
  return text;
}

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
    return encodeTimestamp(value);
  }
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.search(ESCAPED_CHARACTER) < 0
    ? text
    : text.replace(ESCAPED_CHARACTER, character => ESCAPES[character]);
}

/** Encodes one line of COPY's text format. */
export function encodeCopyRow(row: CopyValue[]): string {
  return `${row.map(encodeValue).join('\t')}\n`;
}

export function* encodeChunks(rows: Iterable<CopyValue[]>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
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
  rows: Iterable<CopyValue[]>,
): Promise<void> {
  return copyEncodedRows(database, tableName, columnNames, encodeChunks(rows));
}
