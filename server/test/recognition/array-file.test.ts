import { mkdtemp, rm, stat, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  readArrayFile,
  writeArrayFile,
} from '../../src/recognition/indexing/array-file';
import { IndexFileCache } from '../../src/recognition/indexing/index-file-cache';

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

test('the cache reads an unchanged file once', async () => {
  const cache = new IndexFileCache(filePath);
  expect(await cache.getContent()).toBe(await cache.getContent());
});

test('the cache notices a replaced file', async () => {
  const cache = new IndexFileCache(filePath);
  await cache.getContent();
  await writeArrayFile(filePath, 'second', { values: Int32Array.of(4) });
  expect([...(await cache.getContent())!.values]).toEqual([4]);
});
