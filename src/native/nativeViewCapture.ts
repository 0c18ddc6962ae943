import { copyFile } from 'react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from '../services/ViewCapture';
import { createTemporaryPath, toFileUri } from './paths';

const FILE_NAME = 'foilworth.jpg';

export const nativeViewCapture: ViewCapture = {
  async captureView(view) {
    const location = await captureRef(view, {
      format: 'jpg',
      quality: 0.92,
      result: 'tmpfile',
    });
    // Android may write the capture to the external cache, which the share sheet cannot expose.
    const path = await createTemporaryPath(FILE_NAME);
    await copyFile(location, path);
    releaseCapture(location);
    return { uri: toFileUri(path), name: FILE_NAME, mimeType: 'image/jpeg' };
  },
};
