import type { Camera } from '../../../src/services/Camera';
import type { PermissionStatus } from '../../../src/services/PermissionStatus';
import { showSystemNotice } from '../services/systemNotice';
import BrowserCameraPreview from './BrowserCameraPreview';
import { getImageUrl, showNextSample } from './cameraSource';
import { closeWebcam, hasWebcam, openWebcam } from './webcam';

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

export const browserCamera: Camera = {
  async getPermission() {
    if (!getImageUrl() && !(await hasWebcam())) {
      showNextSample();
    }
    if (getImageUrl()) {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted') {
      showSystemNotice(
        'No webcam needed: tap here to scan sample cards.',
        showNextSample,
      );
    }
    return STATUS_BY_STATE[state];
  },
  async requestPermission() {
    try {
      closeWebcam(await openWebcam());
      return 'granted';
    } catch {
      // A sample card may have been chosen while the browser's prompt was open.
      return getImageUrl() ? 'granted' : 'denied';
    }
  },
  Preview: BrowserCameraPreview,
};
