import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
} from 'react-native-fs';
import type { ImageStore } from '../services/ImageStore';
import { removePath, TEMPORARY_DIRECTORY, toFileUri } from './paths';

// The system may empty the caches directory at any time, but never this one.
const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/images`;

function getImagePath(key: string): string {
  return `${IMAGE_DIRECTORY}/${key}.jpg`;
}

export const nativeImageStore: ImageStore = {
  async save(key, image) {
    await mkdir(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // On iOS, copyFile takes a decoded path and does not overwrite.
    await removePath(getImagePath(key));
    await copyFile(decodeURI(image.uri), getImagePath(key));
  },
  async load(key) {
    const path = getImagePath(key);
    return (await exists(path))
      ? { uri: toFileUri(path), name: `${key}.jpg`, mimeType: 'image/jpeg' }
      : null;
  },
  remove: key => removePath(getImagePath(key)),
  async clear() {
    await removePath(IMAGE_DIRECTORY);
    // It holds the originals of stored frames, and exported vaults.
    await removePath(TEMPORARY_DIRECTORY);
  },
};
