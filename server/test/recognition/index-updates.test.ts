import { rm, stat } from 'node:fs/promises';
import sharp from 'sharp';
import { renderSampleCard } from '../../../dev/sample-market';
import { renderSamplePhoto } from '../../../dev/sample-market/photo/sample-photo';
import { getIndexPaths } from '../../src/recognition/indexing/index-paths';
import { RecognitionIndexer } from '../../src/recognition/recognition-indexer';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { setUpTestServer } from '../support/test-server';
import {
  indexSampleCatalog,
  storeSampleCatalog,
} from './support/sample-catalog';

const server = setUpTestServer({ environment: { SCAN_WORKER_COUNT: '1' } });
beforeEach(async () => {
  await server.database.query('DELETE FROM catalog_images');
  const { directory } = getIndexPaths(server.settings.MEDIA_DIR);
  await rm(directory, { recursive: true, force: true });
});

function recognizeImage(image: Buffer) {
  return server.app.get(RecognitionService).recognizeImage(image);
}

function updateIndex(
  onProgress?: (doneCount: number, totalCount: number) => void,
) {
  return server.app.get(RecognitionIndexer).updateIndex(onProgress);
}

/** Renders the illustration alone, so that no text can identify the card. */
async function renderArtwork(refId: string) {
  return sharp(await renderSampleCard(refId, 630))
    .extract({ left: 0, top: 110, width: 630, height: 320 })
    .extend({ top: 200, bottom: 500, left: 100, right: 100 })
    .jpeg()
    .toBuffer();
}

test('a scan before the first load has no candidates', async () => {
  const recognition = await recognizeImage(
    await renderSamplePhoto('en:fw01-003'),
  );
  expect(recognition).toEqual({ candidates: [], slab: null });
});

test('a running server recognizes artwork that a later load adds', async () => {
  const artwork = await renderArtwork('en:fw01-015');
  await indexSampleCatalog(server, ['fw01-003']);
  expect((await recognizeImage(artwork)).candidates).toEqual([]);

  await indexSampleCatalog(server, ['fw01-015']);
  expect((await recognizeImage(artwork)).candidates[0].refId).toBe(
    'en:fw01-015',
  );
});

test('an update extracts only the new images, and reports its progress', async () => {
  await indexSampleCatalog(server, ['fw01-003']);
  await storeSampleCatalog(server, ['fw01-010', 'fw01-015']);
  const onProgress = jest.fn();
  expect(await updateIndex(onProgress)).toEqual({
    imageCount: 3,
    indexedCount: 2,
  });
  expect(onProgress).toHaveBeenLastCalledWith(2, 2);
});

test('an update with an unchanged catalog writes no file', async () => {
  await indexSampleCatalog(server, ['fw01-003']);
  const { directory } = getIndexPaths(server.settings.MEDIA_DIR);
  const { mtimeMs } = await stat(directory);
  await updateIndex();
  expect((await stat(directory)).mtimeMs).toBe(mtimeMs);
});

test('an interrupted update resumes from its stored features', async () => {
  await storeSampleCatalog(server, ['fw01-003', 'fw01-015']);
  const interruptedUpdate = updateIndex(() => {
    throw new Error('Interrupted');
  });
  await expect(interruptedUpdate).rejects.toThrow('Interrupted');
  expect(await updateIndex()).toEqual({ imageCount: 2, indexedCount: 0 });
});

test('two concurrent updates extract each image once', async () => {
  await storeSampleCatalog(server, ['fw01-003', 'fw01-015']);
  const summaries = await Promise.all([updateIndex(), updateIndex()]);
  expect(summaries.map(summary => summary.indexedCount).sort()).toEqual([0, 2]);
});

test('a card is recognized while its artwork is not indexed yet', async () => {
  await indexSampleCatalog(server, ['fw01-003']);
  await rm(getIndexPaths(server.settings.MEDIA_DIR).artworkFile);
  const { candidates } = await recognizeImage(
    await renderSamplePhoto('de:fw01-003'),
  );
  expect(candidates[0].refId).toBe('de:fw01-003');
});
