import { MAX_UPLOAD_DIMENSION } from '../../../src/services/Camera';
import type { LocalFile } from '../../../src/services/Files';

const JPEG_QUALITY = 0.85;

export function toLocalFile(blob: Blob, name: string): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mimeType: blob.type,
    byteCount: blob.size,
  };
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

/** Encodes an image of `width` × `height` as a JPEG that fits MAX_UPLOAD_DIMENSION. */
export async function encodeUploadImage(
  image: CanvasImageSource,
  width: number,
  height: number,
): Promise<LocalFile> {
  const scale = Math.min(1, MAX_UPLOAD_DIMENSION / Math.max(width, height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * scale,
    height: height * scale,
  });
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  // `toBlob` waits for idle time, which can take a second.
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return toLocalFile(await response.blob(), 'image.jpg');
}
