import html2canvas from 'html2canvas-pro';
import type { ViewCapture } from '../../../src/services/ViewCapture';
import { encodeUploadImage } from './blobFiles';

const PHONE_PIXEL_RATIO = 3;

export const browserViewCapture: ViewCapture = {
  async captureView(view) {
    // In react-native-web, a View's ref is its DOM element.
    const canvas = await html2canvas(view as unknown as HTMLElement, {
      scale: PHONE_PIXEL_RATIO,
      logging: false,
    });
    return encodeUploadImage(canvas, canvas.width, canvas.height);
  },
};
