import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/ViewCapture';
import { toFileUri } from './paths';

export const nativeViewCapture: ViewCapture = {
  async captureView(view) {
    // The result is a URI on Android and a path on iOS.
    const location = await captureRef(view, {
      format: 'jpg',
      quality: 0.92,
      result: 'tmpfile',
    });
    return {
      uri: toFileUri(location),
      name: 'foilworth.jpg',
      mimeType: 'image/jpeg',
    };
  },
};
