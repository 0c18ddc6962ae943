import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderSampleCard } from '../../../../dev/sample-market';
import { createCatalogFiles } from '../../../../dev/sample-market/files/catalog-files';
import { syncDirectory } from '../../../../dev/sample-market/files/sync-directory';
import { assertLoadSucceeded } from '../../../src/market-load/load-report';
import { MarketLoadService } from '../../../src/market-load/market-load.service';
import { RecognitionIndexer } from '../../../src/recognition/recognition-indexer';
import type { TestServer } from '../../support/test-server';

const REFERENCE_WIDTH = 240;

/** Stores the whole sample catalog and the English images of `cardIds`, without indexing. */
export async function storeSampleCatalog(
  server: TestServer,
  cardIds: string[],
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  try {
    await syncDirectory(path.join(directory, 'catalog'), createCatalogFiles());
    await mkdir(path.join(directory, 'images/en'), { recursive: true });
    for (const cardId of cardIds) {
      await writeFile(
        path.join(directory, `images/en/${cardId}.png`),
        await renderSampleCard(`en:${cardId}`, REFERENCE_WIDTH),
      );
    }
    assertLoadSucceeded(
      await server.app.get(MarketLoadService).loadFiles(directory),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function indexSampleCatalog(
  server: TestServer,
  cardIds: string[],
) {
  await storeSampleCatalog(server, cardIds);
  return server.app.get(RecognitionIndexer).updateIndex();
}
