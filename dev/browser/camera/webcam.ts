import { MAX_UPLOAD_DIMENSION } from '../../../src/services/Camera';

// Without `resizeMode`, Chromium crops a portrait source to the requested size.
const VIDEO_CONSTRAINTS = {
  facingMode: 'environment',
  width: { ideal: MAX_UPLOAD_DIMENSION },
  resizeMode: 'none',
};

export function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
}

export function closeWebcam(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export async function hasWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'videoinput');
}
