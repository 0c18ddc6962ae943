import { type FileHandle, open, rename, writeFile } from 'node:fs/promises';

/** The file starts with a JSON header, padded to this many bytes. The arrays follow in order. */
const HEADER_SIZE = 1024;

export type NamedArrays = Record<string, Int32Array>;

interface Header {
  /** Identifies the inputs from which the arrays were computed. */
  fingerprint: string;
  lengths: Record<string, number>;
}

/** Replaces the file atomically: a reader never sees a partial one. */
export async function writeArrayFile(
  filePath: string,
  fingerprint: string,
  arrays: NamedArrays,
): Promise<void> {
  const lengths = Object.fromEntries(
    Object.entries(arrays).map(([name, array]) => [name, array.length]),
  );
  const header: Header = { fingerprint, lengths };
  const chunks = [
    Buffer.from(JSON.stringify(header).padEnd(HEADER_SIZE)),
    ...Object.values(arrays).map(array =>
      Buffer.from(array.buffer, array.byteOffset, array.byteLength),
    ),
  ];
  const temporaryPath = `${filePath}.tmp`;
  await writeFile(temporaryPath, chunks, { flush: true });
  await rename(temporaryPath, filePath);
}

function countArrayBytes({ lengths }: Header): number {
  return Object.values(lengths).reduce(
    (sum, length) => sum + length * Int32Array.BYTES_PER_ELEMENT,
    0,
  );
}

/** Returns null if the file is shorter than its header says, as after an interrupted copy. */
async function readHeader(file: FileHandle): Promise<Header | null> {
  const { size } = await file.stat();
  if (size < HEADER_SIZE) {
    return null;
  }
  const { buffer } = await file.read(Buffer.alloc(HEADER_SIZE));
  const header: Header = JSON.parse(buffer.toString());
  return size === HEADER_SIZE + countArrayBytes(header) ? header : null;
}

/** Returns null if the file is absent or truncated. */
async function openArrayFile<Result>(
  filePath: string,
  readContent: (header: Header, file: FileHandle) => Promise<Result>,
): Promise<Result | null> {
  const file = await open(filePath).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
  });
  if (!file) {
    return null;
  }
  try {
    const header = await readHeader(file);
    return header && (await readContent(header, file));
  } finally {
    await file.close();
  }
}

export function readFingerprint(filePath: string): Promise<string | null> {
  return openArrayFile(filePath, async header => header.fingerprint);
}

/** Reads the arrays straight into shared memory: a buffer of at least `byteCount` bytes. */
export function readArrayFile<Arrays extends NamedArrays>(
  filePath: string,
  getBuffer = (byteCount: number) => new SharedArrayBuffer(byteCount),
): Promise<Arrays | null> {
  return openArrayFile(filePath, async (header, file) => {
    const buffer = getBuffer(countArrayBytes(header));
    const arrays: NamedArrays = {};
    let byteOffset = 0;
    for (const [name, length] of Object.entries(header.lengths)) {
      arrays[name] = new Int32Array(buffer, byteOffset, length);
      const { byteLength } = arrays[name];
      const { bytesRead } = await file.read(
        Buffer.from(buffer, byteOffset, byteLength),
      );
      if (bytesRead !== byteLength) {
        throw new Error(
          `Array "${name}" of ${filePath} has ${bytesRead} bytes; expected ${byteLength}.`,
        );
      }
      byteOffset += byteLength;
    }
    return arrays as Arrays;
  });
}
