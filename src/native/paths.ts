import { nanoid } from '@reduxjs/toolkit';
import { CachesDirectoryPath, exists, mkdir, unlink } from 'react-native-fs';

// Under the caches directory, the only private one that react-native-share exposes on Android.
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

/** Image, FormData and the share sheet need a URI, but some libraries return a bare path. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/')
    ? `file://${encodeURI(pathOrUri)}`
    : pathOrUri;
}

export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${nanoid()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

/** Removes a file or a directory tree. `unlink` alone rejects if `path` is missing. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
