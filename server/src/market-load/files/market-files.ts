import type { Stats } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { getErrorMessage } from '../../common/error-message';
import { InputError } from '../../common/input-error';
import { decodeText } from '../../common/text-decoding';

const MAX_FILE_MEGABYTES = 256;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const SIZE_MESSAGE = `The file holds more than ${MAX_FILE_MEGABYTES} MB of text. Split it.`;

const MARKET_SUBDIRECTORIES = [
  'catalog',
  'products',
  'rates',
  'prices',
  'sales',
  'images',
];

export interface MarketFile {
  /** Relative to the market directory, with forward slashes. */
  name: string;
  absolutePath: string;
  byteCount: number;
  modifiedAt: Date;
  /** Changes when the file is written or replaced. */
  version: string;
}

function getVersion(stats: Stats): string {
  return `${stats.size}:${stats.mtimeMs}:${stats.ctimeMs}`;
}

async function listFiles(
  directory: string,
  name: string,
): Promise<MarketFile[]> {
  const absolutePath = path.resolve(directory, name);
  const stats = await stat(absolutePath);
  if (!stats.isDirectory()) {
    return [
      {
        name,
        absolutePath,
        byteCount: stats.size,
        modifiedAt: new Date(stats.mtimeMs),
        version: getVersion(stats),
      },
    ];
  }
  const entryNames = (await readdir(absolutePath)).filter(
    entryName => !entryName.startsWith('.'),
  );
  const files = await Promise.all(
    entryNames
      .sort()
      .map(entryName => listFiles(directory, `${name}/${entryName}`)),
  );
  return files.flat();
}

/** Lists the files in the known subdirectories of `directory`, each sorted by name. */
export async function listMarketFiles(
  directory: string,
): Promise<MarketFile[]> {
  const entryNames = await readdir(directory).catch(error => {
    throw new InputError(
      `Cannot read the market directory: ${getErrorMessage(error)}`,
    );
  });
  const subdirectories = MARKET_SUBDIRECTORIES.filter(name =>
    entryNames.includes(name),
  );
  if (subdirectories.length === 0 && entryNames.length > 0) {
    throw new InputError(
      `"${directory}" is not a market directory: it has none of ${MARKET_SUBDIRECTORIES.join(', ')}.`,
    );
  }
  const files = await Promise.all(
    subdirectories.map(name => listFiles(directory, name)),
  );
  return files.flat();
}

function decompressBytes(bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    throw new InputError(
      (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE'
        ? SIZE_MESSAGE
        : `The gzip data is corrupt or truncated: ${getErrorMessage(error)}`,
    );
  }
}

/** Rejects a file that has changed since it was listed, or does so before it is `minAgeMs` old. */
export async function assertFileUnchanged(
  file: MarketFile,
  minAgeMs: number,
): Promise<void> {
  // File times follow the system clock, not the injected one.
  const ageMs = Math.abs(Date.now() - file.modifiedAt.getTime());
  if (ageMs < minAgeMs) {
    await sleep(minAgeMs - ageMs);
  }
  const version = await stat(file.absolutePath).then(getVersion, () => null);
  if (version !== file.version) {
    throw new InputError(
      'The file changed during the load, so it may be incomplete. Load again once it is written.',
    );
  }
}

export async function readMarketText(file: MarketFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new InputError(SIZE_MESSAGE);
  }
  const bytes = await readFile(file.absolutePath).catch(error => {
    throw new InputError(getErrorMessage(error));
  });
  const text = decodeText(
    /\.gz$/i.test(file.name) ? decompressBytes(bytes) : bytes,
  );
  if (!/\S/.test(text)) {
    throw new InputError('The file is empty.');
  }
  return text;
}
