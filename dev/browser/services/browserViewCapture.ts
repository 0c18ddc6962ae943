import html2canvas from 'html2canvas-pro';
import type { ViewCapture } from '../../../src/services/ViewCapture';
import { encodeUploadImage } from './blobFiles';

const PHONE_PIXEL_RATIO = 3;

/** react-native-web draws an Image as a CSS background, which html2canvas renders blurred. */
function showImageElements(element: HTMLElement): void {
  element.querySelectorAll('img').forEach(image => {
    const background = image.previousElementSibling!;
    image.style.objectFit = getComputedStyle(background).backgroundSize;
    image.style.opacity = '1';
    background.remove();
  });
}

export const browserViewCapture: ViewCapture = {
  async captureView(view) {
    // In react-native-web, a View's ref is its DOM element.
    const canvas = await html2canvas(view as unknown as HTMLElement, {
      scale: PHONE_PIXEL_RATIO,
      logging: false,
      onclone: (_document, element) => showImageElements(element),
    });
    return encodeUploadImage(canvas, canvas.width, canvas.height);
  },
};
