import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { writeFile } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_UPLOAD_DIMENSION } from '../services/Camera';
import type { Files, LocalFile } from '../services/Files';
import { createTemporaryPath, toFileUri } from './paths';

async function pickCsv(): Promise<LocalFile | null> {
  try {
    // Android's document providers label CSV files with many different MIME types.
    const [document] = await pick({ type: [types.allFiles] });
    const name = document.name ?? 'collection.csv';
    // A content:// URI of a cloud provider has no reliable length, which an upload needs.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`Cannot copy document "${name}": ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name,
      mimeType: 'text/csv',
      byteCount: document.size ?? undefined,
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** The system photo picker needs no storage or photo library permission. */
async function pickPhoto(): Promise<LocalFile | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_UPLOAD_DIMENSION,
    maxHeight: MAX_UPLOAD_DIMENSION,
    quality: 0.9,
    // Converts HEIC, which the server does not decode, to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(
      `The photo picker failed with ${errorCode}: ${errorMessage}`,
    );
  }
  const {
    uri,
    type = 'image/jpeg',
    fileName = 'photo.jpg',
  } = assets?.[0] ?? {};
  return uri ? { uri, name: fileName, mimeType: type } : null;
}

export const nativeFiles: Files = {
  pickCsv,
  pickPhoto,
  async writeText(name, mimeType, text) {
    const path = await createTemporaryPath(name);
    await writeFile(path, text, 'utf8');
    return { uri: toFileUri(path), name, mimeType };
  },
  // The native networking layer streams the file, so its bytes never pass through JavaScript.
  appendToForm: async (form, fieldName, { uri, name, mimeType }) =>
    form.append(fieldName, { uri, name, type: mimeType }),
};
