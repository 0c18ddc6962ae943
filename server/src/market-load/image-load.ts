import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { CatalogImage } from '../catalog/catalog-image.entity';
import { getMarketKey, isCardLanguage } from '../catalog/ref-id';
import { splitIntoBatches } from '../common/collections';
import { getErrorMessage } from '../common/error-message';
import { upsertRows } from '../database/staged-rows';
import type { MarketFile } from './files/market-files';
import type { LoadContext } from './load-context';
import { FileReport } from './load-report';

const IMAGE_NAME = /^images\/([^/]+)\/([^/]+)\.(?:webp|jpe?g|png)$/i;
const IMAGE_FORMATS = ['webp', 'jpeg', 'png'];
const THUMBNAIL_WIDTH = 240;
const PROGRESS_INTERVAL = 2000;
const FILES_PER_CORE = 4;

interface ImageFile {
  fileName: string;
  bytes: Buffer;
}

async function decodeImage<Result>(
  bytes: Buffer,
  readSource: (source: Sharp) => Promise<Result>,
): Promise<Result> {
  try {
    // Scanners and editors write JPEGs that decode whole, but with a warning.
    return await readSource(sharp(bytes, { failOn: 'error' }));
  } catch (cause) {
    // libvips has one error buffer, so its message may be about an image decoded in parallel.
    throw new Error(
      'The file is truncated, corrupt, too large or not an image.',
      { cause },
    );
  }
}

/** Returns the image and its thumbnail. An image that is small enough is its own thumbnail. */
async function readImage(file: MarketFile): Promise<[ImageFile, ImageFile]> {
  const bytes = await readFile(file.absolutePath);
  const { format, width } = await decodeImage(bytes, source =>
    source.metadata(),
  );
  if (!IMAGE_FORMATS.includes(format)) {
    throw new Error(`Expected ${IMAGE_FORMATS.join(', ')}; found ${format}.`);
  }
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  const image = { fileName: `${hash}.${format}`, bytes };
  if (width <= THUMBNAIL_WIDTH) {
    // Only decoding reveals a truncated image.
    await decodeImage(bytes, source => source.raw().toBuffer());
    return [image, image];
  }
  const thumbnailBytes = await decodeImage(bytes, source =>
    source.autoOrient().resize(THUMBNAIL_WIDTH).webp().toBuffer(),
  );
  return [
    image,
    { fileName: `${hash}-${THUMBNAIL_WIDTH}.webp`, bytes: thumbnailBytes },
  ];
}

/** Renames a complete file into place, so that a reader never gets part of one. */
async function writeImage(
  outputDirectory: string,
  { fileName, bytes }: ImageFile,
): Promise<void> {
  const temporaryPath = path.join(outputDirectory, `.${randomUUID()}`);
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, path.join(outputDirectory, fileName));
}

function groupFilesByRefId(
  files: readonly MarketFile[],
  report: FileReport,
): Map<string, MarketFile> {
  const filesByRefId = new Map<string, MarketFile>();
  // Of two formats of one image, the file modified last holds.
  for (const file of files.toSorted(
    (left, right) => left.modifiedAt.getTime() - right.modifiedAt.getTime(),
  )) {
    const [, prefix = '', id] = IMAGE_NAME.exec(file.name) ?? [];
    if (prefix === 'sealed' || isCardLanguage(prefix)) {
      filesByRefId.set(`${prefix}:${id}`, file);
    } else {
      report.skipRow(
        file.name,
        'Expected images/<language or "sealed">/<id>.<webp, jpg or png>.',
      );
    }
  }
  return filesByRefId;
}

/** Returns the source version of each stored image whose files are still in `outputDirectory`. */
async function queryStoredVersions(
  { database }: LoadContext,
  outputDirectory: string,
): Promise<Map<string, string>> {
  const images = await database.query<CatalogImage>(
    `SELECT ${database.getSelectList(CatalogImage)} FROM catalog_images`,
  );
  const fileNames = new Set(await readdir(outputDirectory).catch(() => []));
  return new Map(
    images
      .filter(
        image =>
          fileNames.has(image.fileName) &&
          fileNames.has(image.thumbnailFileName),
      )
      .map(image => [image.refId, image.sourceVersion]),
  );
}

/** Copies new and changed images to `outputDirectory`, each with a thumbnail. */
export async function loadImages(
  files: readonly MarketFile[],
  outputDirectory: string,
  context: LoadContext,
): Promise<FileReport> {
  const report = new FileReport('images');
  report.rowCount = files.length;
  const storedVersions = await queryStoredVersions(context, outputDirectory);
  const changedFiles = [...groupFilesByRefId(files, report)].filter(
    ([refId, file]) => storedVersions.get(refId) !== file.version,
  );
  const images: CatalogImage[] = [];

  async function storeImage([refId, file]: [
    string,
    MarketFile,
  ]): Promise<void> {
    const imageFiles = await readImage(file).catch(error =>
      report.skipRow(file.name, getErrorMessage(error)),
    );
    if (!imageFiles) {
      return;
    }
    for (const imageFile of context.isDryRun ? [] : new Set(imageFiles)) {
      await writeImage(outputDirectory, imageFile);
    }
    images.push({
      refId,
      marketKey: getMarketKey(refId),
      fileName: imageFiles[0].fileName,
      thumbnailFileName: imageFiles[1].fileName,
      sourceVersion: file.version,
    });
    if (images.length % PROGRESS_INTERVAL === 0) {
      context.reportProgress(
        `Read ${images.length} of ${changedFiles.length} images`,
      );
    }
  }

  if (!context.isDryRun) {
    await mkdir(outputDirectory, { recursive: true });
  }
  for (const batch of splitIntoBatches(
    changedFiles,
    availableParallelism() * FILES_PER_CORE,
  )) {
    await Promise.all(batch.map(storeImage));
  }
  report.changedRowCount = await upsertRows(
    context.database,
    CatalogImage,
    images,
  );
  context.changes.hasCatalogAdditions ||= report.changedRowCount > 0;
  if (report.changedRowCount + report.skippedRowCount === 0) {
    report.status = 'unchanged';
  }
  return report;
}
