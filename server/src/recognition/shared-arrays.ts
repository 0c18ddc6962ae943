/** Allocates an array that worker threads receive by reference instead of as a copy. */
export function createSharedArray(length: number): Int32Array {
  return new Int32Array(
    new SharedArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT),
  );
}

/** JSON values in shared memory. Record `i` is the UTF-8 bytes `offsets[i]` to `offsets[i + 1]`. */
export type RecordTable = {
  recordOffsets: Int32Array;
  recordData: Int32Array;
};

export function createRecordTable(records: unknown[]): RecordTable {
  const texts = records.map(record => JSON.stringify(record));
  const recordOffsets = createSharedArray(texts.length + 1);
  texts.forEach((text, index) => {
    recordOffsets[index + 1] = recordOffsets[index] + Buffer.byteLength(text);
  });
  const recordData = createSharedArray(
    Math.ceil(recordOffsets[texts.length] / Int32Array.BYTES_PER_ELEMENT),
  );
  const bytes = Buffer.from(recordData.buffer);
  texts.forEach((text, index) => bytes.write(text, recordOffsets[index]));
  return { recordOffsets, recordData };
}

export function countRecords(table: RecordTable): number {
  return table.recordOffsets.length - 1;
}

export function readRecord<Value>(table: RecordTable, index: number): Value {
  const [start, end] = table.recordOffsets.subarray(index, index + 2);
  const { buffer, byteOffset } = table.recordData;
  const bytes = Buffer.from(buffer, byteOffset + start, end - start);
  return JSON.parse(bytes.toString());
}

/**
 * Counting sort. Item `i`, whose key is `keys[i]`, belongs at `positions[i]`; the items with
 * key `k` then occupy `offsets[k]` to `offsets[k + 1]`.
 */
export function sortByKey(
  keys: ArrayLike<number>,
  keyCount: number,
): { offsets: Int32Array; positions: Int32Array } {
  const offsets = createSharedArray(keyCount + 1);
  for (let index = 0; index < keys.length; index++) {
    offsets[keys[index] + 1]++;
  }
  for (let key = 0; key < keyCount; key++) {
    offsets[key + 1] += offsets[key];
  }
  const nextPositions = offsets.slice();
  const positions = createSharedArray(keys.length);
  for (let index = 0; index < keys.length; index++) {
    positions[index] = nextPositions[keys[index]]++;
  }
  return { offsets, positions };
}
