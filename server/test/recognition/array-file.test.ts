import { mkdtemp, rm, stat, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  readArrayFile,
  writeArrayFile,
} from '../../src/recognition/indexing/array-file';
import { IndexFileCache } from '../../src/recognition/indexing/index-file-cache';
import {
  createRecordTable,
  readRecord,
  type RecordTable,
} from '../../src/recognition/shared-arrays';

let filePath: string;
beforeEach(async () => {
  filePath = path.join(
    await mkdtemp(path.join(tmpdir(), 'foilworth-arrays-')),
    'arrays.bin',
  );
  await writeArrayFile(filePath, 'first', {
    empty: new Int32Array(),
    values: Int32Array.of(1, -2, 3),
  });
});
afterEach(() => rm(path.dirname(filePath), { recursive: true }));

test('arrays are read back into shared memory', async () => {
  const { values } = (await readArrayFile(filePath))!;
  expect([...values]).toEqual([1, -2, 3]);
  expect(values.buffer).toBeInstanceOf(SharedArrayBuffer);
});

test('a truncated file counts as absent, so that the next load rebuilds it', async () => {
  await truncate(filePath, (await stat(filePath)).size - 1);
  expect(await readArrayFile(filePath)).toBeNull();
});

test('records are read back from behind another array', async () => {
  await writeArrayFile(
    filePath,
    'records',
    createRecordTable(['Évoli', 'Mew']),
  );
  const table = await readArrayFile<RecordTable>(filePath);
  expect(readRecord(table!, 1)).toBe('Mew');
});

describe('IndexFileCache', () => {
  let cache: IndexFileCache<{ values: Int32Array }>;
  beforeEach(() => {
    cache = new IndexFileCache(filePath);
  });

  function readValues() {
    return cache.runWithContent(async content => content!.values);
  }

  function replaceFile(values: number[]) {
    return writeArrayFile(filePath, 'second', {
      values: Int32Array.from(values),
    });
  }

  test('reads an unchanged file once', async () => {
    expect(await readValues()).toBe(await readValues());
  });

  test.each([1, 100])('notices a replacement with %d values', async length => {
    await readValues();
    await replaceFile(Array(length).fill(4));
    expect([...(await readValues())]).toEqual(Array(length).fill(4));
  });

  test('reads a slightly larger replacement into the same memory', async () => {
    const { buffer } = await readValues();
    await replaceFile([4, 5, 6, 7]);
    expect((await readValues()).buffer).toBe(buffer);
  });

  test('keeps the content of a running operation until it ends', async () => {
    let laterRead;
    const values = await cache.runWithContent(async content => {
      await replaceFile([4, 5, 6]);
      laterRead = readValues();
      await Promise.race([laterRead, sleep(100)]);
      return [...content!.values];
    });
    await laterRead;
    expect(values).toEqual([1, -2, 3]);
  });

  test('starts an operation while another is running', async () => {
    expect(await cache.runWithContent(readValues)).toHaveLength(3);
  });

  test('replaces its content after an operation has failed', async () => {
    await expect(
      cache.runWithContent(() => Promise.reject(new Error('Failed'))),
    ).rejects.toThrow('Failed');
    await replaceFile([4]);
    expect([...(await readValues())]).toEqual([4]);
  });
});
