import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import type { CalendarDate } from '../../server/src/common/calendar';
import { createCatalogFiles, createProductFiles } from './files/catalog-files';
import { writeImages } from './files/image-files';
import {
  createPriceFiles,
  createRateFiles,
  createSaleFiles,
} from './files/price-files';
import { syncDirectory } from './files/sync-directory';

export { renderSampleCard } from './art/render';
export { SAMPLE_CARDS, SAMPLE_PRODUCTS } from './catalog';

/** Marks a directory as generated, and holds the source hash of its images. */
const MARKER_FILE_NAME = '.sample-market';

/**
 * Writes a market directory with at least a year of prices up to `today`.
 * Files that are already current are not rewritten. Because stale files are
 * deleted, `outputDirectory` must be absent, empty or an earlier output.
 */
export async function generateSampleMarket(
  outputDirectory: string,
  today: CalendarDate,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const existingNames = await readdir(outputDirectory);
  if (existingNames.length > 0 && !existingNames.includes(MARKER_FILE_NAME)) {
    throw new Error(
      `outputDirectory "${outputDirectory}" is not empty and is not a sample market`,
    );
  }
  const resolvePath = (name: string): string =>
    path.join(outputDirectory, name);
  await writeImages(resolvePath('images'), resolvePath(MARKER_FILE_NAME));
  await syncDirectory(resolvePath('catalog'), createCatalogFiles());
  await syncDirectory(resolvePath('products'), createProductFiles());
  await syncDirectory(resolvePath('rates'), createRateFiles(today));
  await syncDirectory(resolvePath('prices'), createPriceFiles(today));
  await syncDirectory(resolvePath('sales'), createSaleFiles(today));
}
