import sharp from 'sharp';
import type { Size } from './geometry';
import type { Bitmap } from './opencv';

/** Decodes to upright RGB pixels with at most `maxSide` on the longer side. */
export async function decodePhoto(
  image: Uint8Array,
  maxSide: number,
): Promise<Bitmap> {
  const { data, info } = await sharp(image, { failOn: 'error' })
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Decodes a reference image to upright grayscale pixels of exactly the given size. */
export async function decodeReference(
  source: string | Uint8Array,
  { width, height }: Size,
): Promise<Bitmap> {
  const data = await sharp(source, { failOn: 'error' })
    .autoOrient()
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer();
  return { data, width, height };
}
