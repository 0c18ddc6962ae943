import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import {
  addCardText,
  renderCardBackground,
  renderProduct,
} from '../art/render';
import { SAMPLE_CARDS, SAMPLE_PRODUCTS } from '../catalog';
import type { SampleCard } from '../types';
import { hasContent } from './sync-directory';

const IMAGE_WIDTH = 600;

/** Hashes the generator's source, so that an edit to it invalidates the images. */
async function hashSourceFiles(): Promise<string> {
  const entries = await readdir(path.join(__dirname, '..'), {
    recursive: true,
    withFileTypes: true,
  });
  const hash = createHash('sha256');
  for (const entry of entries.filter(candidate => candidate.isFile())) {
    hash.update(await readFile(path.join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex');
}

async function writeImage(image: Sharp, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.toFile(filePath);
}

async function writeCardImages(
  card: SampleCard,
  imageDirectory: string,
): Promise<void> {
  const background = await renderCardBackground(card, IMAGE_WIDTH);
  for (const language of card.set.languages) {
    const image = addCardText(background, card, language)
      .removeAlpha()
      .jpeg({ quality: 90, optimiseCoding: false });
    await writeImage(
      image,
      path.join(imageDirectory, language, `${card.id}.jpg`),
    );
  }
}

/** Renders every image, unless `hashPath` shows that this source already did. */
export async function writeImages(
  imageDirectory: string,
  hashPath: string,
): Promise<void> {
  const sourceHash = await hashSourceFiles();
  if (existsSync(imageDirectory) && (await hasContent(hashPath, sourceHash))) {
    return;
  }
  await writeFile(hashPath, '');
  await rm(imageDirectory, { recursive: true, force: true });
  await Promise.all([
    ...SAMPLE_PRODUCTS.map(product =>
      writeImage(
        renderProduct(product, IMAGE_WIDTH).webp({ quality: 88, effort: 1 }),
        path.join(imageDirectory, 'sealed', `${product.productId}.webp`),
      ),
    ),
    ...SAMPLE_CARDS.filter(card => card.hasImage).map(card =>
      writeCardImages(card, imageDirectory),
    ),
  ]);
  await writeFile(hashPath, sourceHash);
}
