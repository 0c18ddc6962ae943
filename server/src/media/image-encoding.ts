import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../common/api-error';

const MAX_MEGAPIXELS = 50;
const MAX_PIXEL_COUNT = MAX_MEGAPIXELS * 1_000_000;
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff'];
const JPEG_QUALITY = 88;

function createUnsupportedError(cause: string): ApiError {
  return new ApiError(
    415,
    'image_unsupported',
    `${cause} Expected a JPEG, PNG, WebP, AVIF, GIF or TIFF image.`,
  );
}

function createDamagedError(): ApiError {
  return new ApiError(
    400,
    'image_damaged',
    'The image is truncated or corrupt and cannot be decoded.',
  );
}

async function readHeader(image: Buffer): Promise<Metadata> {
  try {
    return await sharp(image, { limitInputPixels: false }).metadata();
  } catch (error) {
    throw String(error).includes('unsupported image format')
      ? createUnsupportedError('The file is not an image.')
      : createDamagedError();
  }
}

/** Reads only the header, so that an oversized image is refused before any pixel is decoded. */
async function assertSupportedImage(image: Buffer): Promise<void> {
  const { format, compression, width, height } = await readHeader(image);
  const isAvif = format === 'heif' && compression === 'av1';
  if (!RASTER_FORMATS.includes(format) && !isAvif) {
    throw createUnsupportedError(`Image format "${format}" is not supported.`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'image_too_large',
      `The image has ${width} × ${height} pixels: the limit is ${MAX_MEGAPIXELS} megapixels.`,
      { maxMegapixels: MAX_MEGAPIXELS },
    );
  }
}

/**
 * Returns an uploaded `image` as an upright sRGB JPEG with no metadata and no side longer than
 * `maxSidePixels`. Throws a 4xx ApiError that names the cause if `image` cannot be used.
 */
export async function reencodeImage(
  image: Buffer,
  maxSidePixels: number,
): Promise<Buffer> {
  await assertSupportedImage(image);
  try {
    // Some phone cameras write JPEG files that decode correctly but raise warnings.
    return await sharp(image, { failOn: 'error', autoOrient: true })
      .resize(maxSidePixels, maxSidePixels, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw createDamagedError();
  }
}
