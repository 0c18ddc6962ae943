import { createHash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { getMarketKey } from '../catalog/ref-id';
import { splitIntoBatches } from '../common/collections';
import { SETTINGS, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { RevisionService } from '../revisions/revision.service';
import type { ReferenceImage } from './artwork/artwork-index';
import { buildCardIndex } from './cards/card-index';
import { convertCatalog } from './cards/catalog-conversion';
import type { IndexedCard } from './cards/indexed-card';
import { addTranslations } from './cards/printings';
import { readFingerprint, writeArrayFile } from './indexing/array-file';
import {
  indexArtwork,
  type ProgressListener,
} from './indexing/artwork-indexing';
import { getIndexPaths, type IndexPaths } from './indexing/index-paths';
import type * as IndexWorker from './indexing/index.worker';
import { WorkerPoolFactory } from './worker-pool';

/** The rows of the whole catalog at once would set a load's peak memory. */
const CARD_BATCH_SIZE = 2000;
const MAX_THREAD_COUNT = 8;
/** Starting a thread takes about as long as indexing this many images. */
const MIN_IMAGES_PER_THREAD = 50;

export interface IndexSummary {
  imageCount: number;
  /** The images whose features this update extracted. */
  indexedCount: number;
}

function computeFingerprint(inputs: unknown): string {
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

@Injectable()
export class RecognitionIndexer {
  private readonly paths: IndexPaths;

  constructor(
    private readonly revisions: RevisionService,
    private readonly catalog: CatalogService,
    private readonly database: Database,
    private readonly poolFactory: WorkerPoolFactory,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    this.paths = getIndexPaths(settings.MEDIA_DIR);
  }

  /** Brings the index files up to date with the committed catalog. */
  updateIndex(onProgress?: ProgressListener): Promise<IndexSummary> {
    return this.database.runInTransaction(async () => {
      // Only one process may write the files at a time.
      await this.database.query(
        `SELECT pg_advisory_xact_lock(hashtext('recognition_index'))`,
      );
      await mkdir(this.paths.featureDirectory, { recursive: true });
      const images = await this.listImages();
      // Cards come first: until the artwork is indexed, scans find them by their text.
      await this.updateCardFile(images);
      const indexedCount = await this.updateArtworkFile(images, onProgress);
      return { imageCount: images.length, indexedCount };
    });
  }

  /** Lists one image per card, English if there is one: its translations have the same artwork. */
  private async listImages(): Promise<ReferenceImage[]> {
    const imagesByMarketKey = new Map<string, ReferenceImage>();
    for (const {
      refId,
      absolutePath,
    } of await this.catalog.listReferenceImages()) {
      const marketKey = getMarketKey(refId);
      if (refId === marketKey || !imagesByMarketKey.has(marketKey)) {
        const relativePath = path.relative(
          this.settings.MEDIA_DIR,
          absolutePath,
        );
        imagesByMarketKey.set(marketKey, { refId, path: relativePath });
      }
    }
    return [...imagesByMarketKey.values()];
  }

  private async updateCardFile(images: ReferenceImage[]): Promise<void> {
    const { catalogRevision: revision } = await this.revisions.getRevisions();
    const sets = await this.catalog.listSets();
    const fingerprint = computeFingerprint([revision, sets, images]);
    if (fingerprint !== (await readFingerprint(this.paths.cardFile))) {
      const cards: IndexedCard[] = [];
      for (const marketKeys of splitIntoBatches(
        await this.catalog.listCardKeys(),
        CARD_BATCH_SIZE,
      )) {
        cards.push(
          ...convertCatalog(
            await this.catalog.listCards(marketKeys),
            sets,
            images,
          ),
        );
      }
      addTranslations(cards);
      await writeArrayFile(
        this.paths.cardFile,
        fingerprint,
        buildCardIndex(cards),
      );
    }
  }

  private async updateArtworkFile(
    images: ReferenceImage[],
    onProgress?: ProgressListener,
  ): Promise<number> {
    const fingerprint = computeFingerprint(images);
    if (fingerprint === (await readFingerprint(this.paths.artworkFile))) {
      return 0;
    }
    const usefulThreadCount =
      1 + Math.floor(images.length / MIN_IMAGES_PER_THREAD);
    const pool = this.poolFactory.createPool<typeof IndexWorker>(
      require.resolve('./indexing/index.worker'),
      Math.min(availableParallelism(), usefulThreadCount, MAX_THREAD_COUNT),
    );
    try {
      const { index, extractedCount } = await indexArtwork(
        pool,
        this.settings.MEDIA_DIR,
        images,
        onProgress,
      );
      await writeArrayFile(this.paths.artworkFile, fingerprint, index);
      return extractedCount;
    } finally {
      await pool.stopThreads();
    }
  }
}
