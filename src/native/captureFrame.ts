import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { MAX_UPLOAD_DIMENSION } from '../services/Camera';
import type { LocalFile } from '../services/Files';
import { createTemporaryPath, toFileUri } from './paths';

const FILE_NAME = 'frame.jpg';
const JPEG_QUALITY_PERCENT = 85;

async function saveScaledImage(image: Image, path: string): Promise<void> {
  const scale = Math.min(
    1,
    MAX_UPLOAD_DIMENSION / Math.max(image.width, image.height),
  );
  const scaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  await scaledImage
    .saveToFileAsync(path, 'jpg', JPEG_QUALITY_PERCENT)
    .finally(() => scaledImage.dispose());
}

/** Disposes each native buffer itself: a stack of shots would outrun the garbage collector. */
export async function captureFrame(
  photoOutput: CameraPhotoOutput,
): Promise<LocalFile> {
  const path = await createTemporaryPath(FILE_NAME);
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  // The conversion applies the sensor's orientation.
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  // On Android, an image scaled by 1 shares its bitmap with `image`, so that is disposed last.
  await saveScaledImage(image, path).finally(() => image.dispose());
  return { uri: toFileUri(path), name: FILE_NAME, mimeType: 'image/jpeg' };
}
